package media

import (
	"context"
	"os"
	"runtime"

	"golang.org/x/sync/semaphore"
)

// pixelCountPerWorker is each worker's share of the pixel budget. A larger image takes the shares
// of other workers, which wait until it is done.
const pixelCountPerWorker = 36_000_000

// CountWorkers returns the number of images that a process handles at once. One core is left for
// other requests.
func CountWorkers() int {
	return max(1, runtime.GOMAXPROCS(0)-1)
}

// The limits apply to the process, however many libraries it has.
var (
	pixelBudget     = int64(CountWorkers()) * pixelCountPerWorker
	pixelSemaphore  = semaphore.NewWeighted(pixelBudget)
	workerSemaphore = semaphore.NewWeighted(int64(CountWorkers()))
)

// processOriginal waits for a worker, validates the original in directory and passes it to process.
// A waiting call holds no image data in memory.
func processOriginal(ctx context.Context, directory string, process func(*source) error) error {
	if err := workerSemaphore.Acquire(ctx, 1); err != nil {
		return err
	}
	defer workerSemaphore.Release(1)

	data, err := os.ReadFile(VariantOriginal.getPath(directory))
	if err != nil {
		return err
	}
	original, err := inspectSource(data)
	if err != nil {
		return err
	}

	weight := min(original.size.countPixels(), pixelBudget)
	if err := pixelSemaphore.Acquire(ctx, weight); err != nil {
		return err
	}
	defer pixelSemaphore.Release(weight)
	return process(original)
}
