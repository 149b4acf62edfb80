package media

import (
	"errors"
	"os"
)

const (
	directoryMode = 0o750
	fileMode      = 0o640
)

// syncPaths flushes files and directories to the disk. Syncing a directory makes the creation and
// renaming of its entries durable.
func syncPaths(paths ...string) error {
	for _, path := range paths {
		file, err := os.Open(path)
		if err != nil {
			return err
		}
		if err := errors.Join(file.Sync(), file.Close()); err != nil {
			return err
		}
	}
	return nil
}
