package jpegfile_test

import (
	"bytes"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"duvak/server/internal/media/jpegfile"
	"duvak/server/internal/media/mediatest"
)

func TestScanIncludesStuffedBytesRestartMarkersAndFillBytes(t *testing.T) {
	t.Parallel()
	expected := []jpegfile.Segment{
		[]byte("\xff\xd8"),
		[]byte("\xff\xda\x00\x02" + "\x12\xff\x00\x34\xff\xd0\x56\xff\xff"),
		[]byte("\xff\xd9"),
	}

	actual, trailer, err := jpegfile.Parse(append(slices.Concat(expected...), "trailer"...))

	require.NoError(t, err)
	assert.Equal(t, expected, actual)
	assert.Equal(t, "trailer", string(trailer))
}

func TestEveryPrefixOfAFileIsTruncated(t *testing.T) {
	t.Parallel()
	image := mediatest.EncodeJPEG(t, mediatest.Options{})
	data := jpegfile.Insert(image, jpegfile.NewSegment(jpegfile.KindEXIF, image))

	for length := range data {
		_, _, err := jpegfile.Parse(data[:length])

		require.ErrorIs(t, err, jpegfile.ErrTruncated, "length=%d", length)
	}
}

func FuzzSegmentsAndTrailerCoverTheFile(f *testing.F) {
	f.Add(mediatest.EncodeJPEG(f, mediatest.Options{Width: 8, Height: 8, HasGPS: true}))
	f.Add([]byte("\xff\xd8\xff\xe1\x00\x00\xff\xd9trailer"))
	f.Fuzz(func(t *testing.T, data []byte) {
		segments, trailer, err := jpegfile.Parse(data)
		if err != nil {
			require.ErrorIs(t, err, jpegfile.ErrTruncated)
			return
		}
		assert.True(t, bytes.HasSuffix(data, append(slices.Concat(segments...), trailer...)))
		for _, segment := range segments {
			assert.True(t, segment.IsMetadata() || !segment.HasKind(jpegfile.KindEXIF))
		}
	})
}
