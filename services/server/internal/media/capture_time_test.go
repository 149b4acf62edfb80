package media_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"duvak/server/internal/media"
	"duvak/server/internal/media/jpegfile"
	"duvak/server/internal/media/mediatest"
)

func TestCaptureTimeIsReadWithSubSecondsAndOffset(t *testing.T) {
	t.Parallel()
	const evening = "2027:06:12 18:42:00"
	cases := map[string]struct{ captureTime, subSeconds, offset, expected string }{
		"no offset means the studio's zone": {evening, "", "", "2027-06-12T18:42:00+03:00"},
		"own offset":                        {evening, "", "-04:30", "2027-06-12T18:42:00-04:30"},
		"blank offset":                      {evening, "", "   :  ", "2027-06-12T18:42:00+03:00"},
		"one sub-second digit":              {evening, "5", "", "2027-06-12T18:42:00.5+03:00"},
		"leading zeros":                     {evening, "005", "", "2027-06-12T18:42:00.005+03:00"},
		"padded sub-seconds":                {evening, "25  ", "", "2027-06-12T18:42:00.25+03:00"},
		"invalid sub-seconds":               {evening, "n/a", "", "2027-06-12T18:42:00+03:00"},
		"camera clock not set":              {"0000:00:00 00:00:00", "", "", "none"},
		"no EXIF":                           {"", "", "", "none"},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			options := mediatest.Options{
				CaptureTime: testCase.captureTime, SubSeconds: testCase.subSeconds, Offset: testCase.offset,
			}

			stored := storeImage(t, mediatest.EncodeJPEG(t, options))

			assert.Equal(t, testCase.expected, formatTime(stored.CapturedAt))
		})
	}
}

func TestImageWithDamagedEXIFIsAccepted(t *testing.T) {
	t.Parallel()
	damaged := jpegfile.NewSegment(jpegfile.KindEXIF, []byte("MM\x00*\x00\x00\x00\x08\x7f\xffdamaged directory"))

	stored := storeImage(t, jpegfile.Insert(mediatest.EncodeJPEG(t, mediatest.Options{Color: red}), damaged))

	assert.Nil(t, stored.CapturedAt)
	assertColour(t, red, stored.decodeVariant(media.VariantPreview).At(0, 0))
}
