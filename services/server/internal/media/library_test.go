package media_test

import (
	"bytes"
	"context"
	"crypto/sha256"
	"image/color"
	"io"
	"io/fs"
	"os"
	"path/filepath"
	"testing"
	"testing/iotest"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"duvak/server/internal/apperror"
	"duvak/server/internal/media"
	"duvak/server/internal/media/mediatest"
)

func TestReceiveReportsChecksumAndByteCount(t *testing.T) {
	t.Parallel()
	data := mediatest.EncodeJPEG(t, mediatest.Options{})

	upload, err := newTestLibrary(t).Receive(t.Context(), iotest.OneByteReader(bytes.NewReader(data)))

	require.NoError(t, err)
	expected := sha256.Sum256(data)
	assert.Equal(t, expected[:], upload.SHA256)
	assert.EqualValues(t, len(data), upload.ByteCount)
}

func TestInterruptedUploadIsAnIOFailureAndLeavesNoFile(t *testing.T) {
	t.Parallel()
	library := newTestLibrary(t)
	data := mediatest.EncodeJPEG(t, mediatest.Options{})

	_, err := library.Receive(t.Context(),
		io.MultiReader(bytes.NewReader(data), iotest.ErrReader(io.ErrUnexpectedEOF)))

	assert.ErrorIs(t, err, io.ErrUnexpectedEOF)
	assert.Empty(t, apperror.GetCode(err))
	assert.Empty(t, library.listFiles())
}

func TestDiscardRemovesAnUnstoredUpload(t *testing.T) {
	t.Parallel()
	library := newTestLibrary(t)
	upload := library.receiveJPEG()

	require.NoError(t, upload.Discard())

	assert.Empty(t, library.listFiles())
}

func TestDiscardKeepsAStoredImage(t *testing.T) {
	t.Parallel()
	library, key := newTestLibrary(t), newKey()
	upload := library.receiveJPEG()
	_, err := library.Store(t.Context(), upload, key)
	require.NoError(t, err)

	require.NoError(t, upload.Discard())

	original := storedImage{library: library, key: key}.readVariant(media.VariantOriginal)
	assert.Len(t, original, int(upload.ByteCount))
}

func TestCancelledStoreLeavesNoFile(t *testing.T) {
	t.Parallel()
	library := newTestLibrary(t)
	upload := library.receiveJPEG()
	ctx, cancel := context.WithCancel(t.Context())
	cancel()

	_, err := library.Store(ctx, upload, newKey())

	assert.ErrorIs(t, err, context.Canceled)
	assert.Empty(t, library.listFiles())
}

func TestStoreDoesNotOverwriteAUsedKey(t *testing.T) {
	t.Parallel()
	expected := mediatest.EncodeJPEG(t, mediatest.Options{Width: 10})
	stored := storeImage(t, expected)

	_, err := stored.library.Store(t.Context(), stored.library.receiveJPEG(), stored.key)

	assert.ErrorIs(t, err, fs.ErrExist)
	assert.Equal(t, expected, stored.readVariant(media.VariantOriginal))
}

func TestConcurrentUploadsKeepTheirOwnPixels(t *testing.T) {
	t.Parallel()
	library, ownerID := newTestLibrary(t), uuid.New()
	colours := map[media.Key]color.RGBA{}
	var group errgroup.Group
	for index := range uint8(8) {
		key := media.Key{OwnerID: ownerID, MediaID: uuid.New()}
		colours[key] = color.RGBA{R: index * 30, G: 240 - index*30, B: 90}
		data := mediatest.EncodeJPEG(t, mediatest.Options{Color: colours[key]})
		group.Go(func() error {
			_, err := library.ingest(data, key)
			return err
		})
	}

	require.NoError(t, group.Wait())

	for key, expected := range colours {
		stored := storedImage{library: library, key: key}
		assertColour(t, expected, stored.decodeVariant(media.VariantThumbnail).At(0, 0))
	}
}

func TestDeleteRemovesEveryVariant(t *testing.T) {
	t.Parallel()
	stored := storeImage(t, mediatest.EncodeJPEG(t, mediatest.Options{}))
	stored.readVariant(media.VariantFull)

	require.NoError(t, stored.library.Delete(stored.key))

	_, err := stored.library.Open(t.Context(), stored.key, media.VariantFull)
	assert.ErrorIs(t, err, fs.ErrNotExist)
	assert.Empty(t, stored.library.listFiles())
}

func TestDeleteOwnerKeepsTheImagesOfOtherOwners(t *testing.T) {
	t.Parallel()
	data := mediatest.EncodeJPEG(t, mediatest.Options{})
	kept, deletedKey := storeImage(t, data), newKey()
	expected := kept.library.listFiles()
	_, err := kept.library.ingest(data, deletedKey)
	require.NoError(t, err)

	require.NoError(t, kept.library.DeleteOwner(deletedKey.OwnerID))

	assert.Equal(t, expected, kept.library.listFiles())
}

func TestNewLibraryRemovesOnlyStaleUploads(t *testing.T) {
	t.Parallel()
	library := newTestLibrary(t)
	library.receiveJPEG()
	stalePath, staleTime := library.listFiles()[0], time.Unix(0, 0)
	require.NoError(t, os.Chtimes(filepath.Dir(stalePath), staleTime, staleTime))
	library.receiveJPEG()

	_, err := media.NewLibrary(library.directory, studioZone)

	require.NoError(t, err)
	assert.NoFileExists(t, stalePath)
	assert.Len(t, library.listFiles(), 1)
}

func TestCheckWritableFailsOnceTheDirectoryIsGone(t *testing.T) {
	t.Parallel()
	library := newTestLibrary(t)
	require.NoError(t, library.CheckWritable())

	require.NoError(t, os.RemoveAll(library.directory))

	assert.ErrorIs(t, library.CheckWritable(), fs.ErrNotExist)
}

func (l testLibrary) receiveJPEG() *media.Upload {
	l.t.Helper()
	upload, err := l.Receive(l.t.Context(), bytes.NewReader(mediatest.EncodeJPEG(l.t, mediatest.Options{})))
	require.NoError(l.t, err)
	return upload
}
