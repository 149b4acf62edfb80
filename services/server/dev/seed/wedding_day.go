package seed

import (
	"bytes"
	"time"

	"github.com/h2non/bimg"

	"duvak/server/internal/media/jpegfile"
)

const (
	sceneDuration  = 2 * time.Hour
	exifTimeLayout = "2006:01:02 15:04:05"
	jpegSignature  = "\xff\xd8\xff"
)

var weddingScenes = []struct {
	name      text
	startHour int
}{
	{text{"en": "Getting ready", "tr": "Hazırlık"}, 11},
	{text{"en": "Portraits", "tr": "Dış çekim"}, 14},
	{text{"en": "Ceremony", "tr": "Nikâh"}, 17},
	{text{"en": "Reception", "tr": "Düğün gecesi"}, 20},
}

// scheduleSources splits the photo sources, in order, into scenes of equal size, and gives each a
// capture time on weddingDate.
func (s *seeder) scheduleSources(weddingDate time.Time) []photoSource {
	sourceCount := len(s.photoSources)
	year, month, day := weddingDate.Date()
	scheduled := make([]photoSource, sourceCount)
	for index, source := range s.photoSources {
		position := index * len(weddingScenes)
		scene := weddingScenes[position/sourceCount]
		elapsed := sceneDuration * time.Duration(position%sourceCount) / time.Duration(sourceCount)
		capturedAt := time.Date(year, month, day, scene.startHour, 0, 0, 0, weddingDate.Location()).Add(elapsed)

		scheduled[index] = source
		scheduled[index].scene = scene.name[s.language]
		scheduled[index].read = func() ([]byte, error) {
			content, err := source.read()
			return setCaptureTime(content, capturedAt), err
		}
	}
	return scheduled
}

// setCaptureTime puts an EXIF segment before any that a JPEG file has. Other files are unchanged.
func setCaptureTime(content []byte, capturedAt time.Time) []byte {
	if !bytes.HasPrefix(content, []byte(jpegSignature)) {
		return content
	}
	metadata, err := bimg.Metadata(content)
	if err != nil {
		return content // The upload rejects this file.
	}
	return jpegfile.Insert(content, jpegfile.NewEXIFSegment(
		jpegfile.NewShortField(jpegfile.TagOrientation, metadata.Orientation),
		jpegfile.NewDirectoryField(jpegfile.TagEXIFDirectory,
			jpegfile.NewTextField(jpegfile.TagDateTimeOriginal, capturedAt.Format(exifTimeLayout))),
	))
}
