package media

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"duvak/server/internal/apperror"
	"duvak/server/internal/media/mediatest"
)

func FuzzStructureChecksAcceptOrRejectWithACode(f *testing.F) {
	f.Add(mediatest.EncodeJPEG(f, mediatest.Options{Width: 8, Height: 8, HasGPS: true}))
	f.Add([]byte(pngSignature + "\x00\x00\x00\x01tEXta1234\x00\x00\x00\x00IEND1234"))
	f.Add([]byte("RIFF\x04\x00\x00\x00WEBP"))
	f.Add([]byte("II*\x00\x08\x00\x00\x00\x01\x00\x11\x01\x04\x00\x01\x00\x00\x00\x08\x00\x00\x00\x00\x00\x00\x00"))
	f.Add([]byte("\x00\x00\x00\x0cftypheic\x00\x00\x00\x01mdat\x00\x00\x00\x00\x00\x00\x00\x10"))
	f.Fuzz(func(t *testing.T, data []byte) {
		fileFormat, err := detectFormat(data)
		if err == nil {
			err = fileFormat.checkComplete(data)
		}
		if err != nil {
			assert.Contains(t, []string{"image_corrupt", "image_unsupported_format"}, apperror.GetCode(err))
		}
	})
}
