package photos_test

import (
	"bytes"
	"context"
	"io"
	"iter"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"duvak/server/internal/apitest"
	"duvak/server/internal/apperror"
	"duvak/server/internal/photos"
)

// callbackReader runs a function when it is read, and has no content.
type callbackReader func()

func (callback callbackReader) Read([]byte) (int, error) {
	callback()
	return 0, io.EOF
}

// interruptUpload yields one file, and calls interrupt in the middle of its content.
func interruptUpload(file apitest.File, interrupt func()) iter.Seq2[photos.File, error] {
	middleIndex := len(file.Content) / 2
	return func(yield func(photos.File, error) bool) {
		yield(photos.File{Name: file.Name, Content: io.MultiReader(
			bytes.NewReader(file.Content[:middleIndex]),
			callbackReader(interrupt),
			bytes.NewReader(file.Content[middleIndex:]),
		)}, nil)
	}
}

func TestCancelledUploadLeavesNoFile(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	batch := server.OpenBatch(server.CreateCouple())
	ctx, cancel := context.WithCancel(t.Context())

	_, err := server.App.Services.Photos.UploadPhotos(ctx, batch.ID, "", interruptUpload(server.NewJPEGs(1)[0], cancel))

	require.ErrorIs(t, err, context.Canceled)
	assert.Zero(t, server.CountMediaFiles())
}

func TestBatchThatClosesDuringAnUploadGainsNoPhotoOrFile(t *testing.T) {
	t.Parallel()
	for _, testCase := range []struct{ method, subpath, expectedCode string }{
		{http.MethodPost, "/publish", "batch_published"},
		{http.MethodDelete, "", "not_found"},
	} {
		t.Run(testCase.expectedCode, func(t *testing.T) {
			t.Parallel()
			server := apitest.StartServer(t)
			batch := server.OpenBatch(server.CreateCouple())
			files := interruptUpload(server.NewJPEGs(1)[0], func() {
				server.Staff.SendJSON(testCase.method, batch.Path+testCase.subpath, nil)
			})

			_, err := server.App.Services.Photos.UploadPhotos(t.Context(), batch.ID, "", files)

			assert.Equal(t, testCase.expectedCode, apperror.GetCode(err))
			assert.Zero(t, server.CountMediaFiles())
		})
	}
}
