package media_test

import (
	"bytes"
	"image"
	"image/color"
	"image/jpeg"
	"io"
	"io/fs"
	"path/filepath"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"duvak/server/internal/media"
)

// colourTolerance is the largest accepted difference in one 8-bit channel. It covers the rounding
// of two JPEG encodings and a profile transform.
const colourTolerance = 4

var studioZone = time.FixedZone("studio", 3*60*60)

// testLibrary is a Library in a temporary directory.
type testLibrary struct {
	*media.Library
	t         *testing.T
	directory string
}

func newTestLibrary(t *testing.T) testLibrary {
	t.Helper()
	directory := t.TempDir()
	library, err := media.NewLibrary(directory, studioZone)
	require.NoError(t, err)
	return testLibrary{Library: library, t: t, directory: directory}
}

func newKey() media.Key {
	return media.Key{OwnerID: uuid.New(), MediaID: uuid.New()}
}

func (l testLibrary) ingest(data []byte, key media.Key) (media.Image, error) {
	upload, err := l.Receive(l.t.Context(), bytes.NewReader(data))
	if err != nil {
		return media.Image{}, err
	}
	return l.Store(l.t.Context(), upload, key)
}

func (l testLibrary) listFiles() []string {
	l.t.Helper()
	var paths []string
	err := filepath.WalkDir(l.directory, func(path string, entry fs.DirEntry, err error) error {
		if err == nil && !entry.IsDir() {
			paths = append(paths, path)
		}
		return err
	})
	require.NoError(l.t, err)
	return paths
}

// storedImage is an image in its own library.
type storedImage struct {
	media.Image
	library testLibrary
	key     media.Key
}

func storeImage(t *testing.T, data []byte) storedImage {
	t.Helper()
	library, key := newTestLibrary(t), newKey()
	stored, err := library.ingest(data, key)
	require.NoError(t, err)
	return storedImage{Image: stored, library: library, key: key}
}

func (s storedImage) openVariant(variant media.Variant) *media.File {
	t := s.library.t
	t.Helper()
	file, err := s.library.Open(t.Context(), s.key, variant)
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, file.Close()) })
	return file
}

func (s storedImage) readVariant(variant media.Variant) []byte {
	s.library.t.Helper()
	data, err := io.ReadAll(s.openVariant(variant))
	require.NoError(s.library.t, err)
	return data
}

func (s storedImage) decodeVariant(variant media.Variant) image.Image {
	s.library.t.Helper()
	decoded, err := jpeg.Decode(s.openVariant(variant))
	require.NoError(s.library.t, err)
	return decoded
}

func assertColour(t *testing.T, expected color.RGBA, actual color.Color) {
	t.Helper()
	converted := color.RGBAModel.Convert(actual).(color.RGBA)
	assert.InDeltaSlice(t,
		[]uint8{expected.R, expected.G, expected.B}, []uint8{converted.R, converted.G, converted.B},
		colourTolerance, "expected=%v actual=%v", expected, converted)
}
