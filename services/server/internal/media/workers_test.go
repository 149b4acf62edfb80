package media

import (
	"os"
	"sync/atomic"
	"testing"
	"testing/synctest"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"duvak/server/internal/media/mediatest"
)

// countConcurrentCalls queues more copies of data than there are workers, and returns how many are
// processed at once. Its callers are not parallel, because the semaphores belong to the process.
func countConcurrentCalls(t *testing.T, data []byte) (callCount int) {
	t.Helper()
	directory := t.TempDir()
	require.NoError(t, os.WriteFile(VariantOriginal.getPath(directory), data, fileMode))

	synctest.Test(t, func(t *testing.T) {
		var startedCount atomic.Int64
		var group errgroup.Group
		release := make(chan struct{})
		for range CountWorkers() + 2 {
			group.Go(func() error {
				return processOriginal(t.Context(), directory, func(*source) error {
					startedCount.Add(1)
					<-release
					return nil
				})
			})
		}
		synctest.Wait()
		callCount = int(startedCount.Load())
		close(release)
		require.NoError(t, group.Wait())
	})
	return callCount
}

func TestEachWorkerProcessesOneImage(t *testing.T) {
	actual := countConcurrentCalls(t, mediatest.EncodeJPEGHeader(t, 6000, 4000))

	assert.Equal(t, CountWorkers(), actual)
}

func TestLargeImagesTakeTheSharesOfSeveralWorkers(t *testing.T) {
	const sharesPerImage = 2

	actual := countConcurrentCalls(t, mediatest.EncodeJPEGHeader(t, 12_000, 6000))

	assert.Equal(t, max(1, CountWorkers()/sharesPerImage), actual)
}

func TestImageAtThePixelLimitIsProcessedWhateverTheBudget(t *testing.T) {
	assert.Positive(t, countConcurrentCalls(t, mediatest.EncodeJPEGHeader(t, 20_000, 10_000)))
}
