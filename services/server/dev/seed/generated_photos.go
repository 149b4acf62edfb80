package seed

import (
	"bytes"
	"context"
	"fmt"
	"image"
	"image/color"
	"image/draw"
	"image/jpeg"

	"github.com/google/uuid"

	"duvak/server/internal/photos"
)

// templateImages has a prime length, so that rows of a gallery do not repeat.
var templateImages = []struct {
	width, height int
	color         color.RGBA
}{
	{720, 480, color.RGBA{214, 178, 150, 255}},
	{480, 720, color.RGBA{142, 160, 134, 255}},
	{720, 480, color.RGBA{120, 140, 170, 255}},
	{480, 480, color.RGBA{226, 200, 196, 255}},
	{854, 480, color.RGBA{74, 70, 96, 255}},
	{480, 600, color.RGBA{232, 218, 190, 255}},
	{640, 480, color.RGBA{176, 112, 96, 255}},
}

// GeneratePhotos publishes photoCount further photos of mixed aspect ratios, for tests of large
// galleries. Only the first few are uploaded. The rest are rows that share those photos' files.
func GeneratePhotos(ctx context.Context, service *photos.Service, coupleID uuid.UUID, photoCount int) error {
	batch, err := service.OpenBatch(ctx, coupleID)
	if err != nil {
		return err
	}
	sources := make([]photoSource, min(photoCount, len(templateImages)))
	for index := range sources {
		sources[index] = photoSource{
			name: fmt.Sprintf("GEN_%05d.jpg", index+1),
			read: func() ([]byte, error) { return encodeTemplateImage(index) },
		}
	}
	templateIDs, err := uploadPhotos(ctx, service, batch.ID, sources)
	if err != nil {
		return err
	}

	// Each copy sorts after the templates, by its number.
	_, err = service.Store.Pool.Exec(ctx, `
		WITH copies AS (
			INSERT INTO photos (id, couple_id, batch_id, media_id, sha256, filename, filename_sort_key,
				scene, width, height, placeholder, uploaded_at)
			SELECT gen_random_uuid(), couple_id, batch_id, media_id, sha256(sha256 || int4send(number)),
				'GEN_' || to_char(number, 'FM00000') || '.jpg', 'gen_x'::bytea || int4send(number),
				scene, width, height, placeholder, uploaded_at
			FROM generate_series(cardinality($2::uuid[]) + 1, $3::integer) AS number
			JOIN photos ON photos.id = $2[(number - 1) % cardinality($2) + 1]
			RETURNING id
		)
		UPDATE photo_batches SET photo_count = photo_count + (SELECT count(*) FROM copies) WHERE id = $1`,
		batch.ID, templateIDs, photoCount)
	if err != nil {
		return fmt.Errorf("copy photos: couple_id=%s: %w", coupleID, err)
	}
	_, err = service.PublishBatch(ctx, batch.ID)
	return err
}

func encodeTemplateImage(index int) ([]byte, error) {
	template := templateImages[index]
	pixels := image.NewRGBA(image.Rect(0, 0, template.width, template.height))
	draw.Draw(pixels, pixels.Bounds(), image.NewUniform(template.color), image.Point{}, draw.Src)
	var encoded bytes.Buffer
	err := jpeg.Encode(&encoded, pixels, nil)
	// Trailing data keeps the file from being a duplicate of one from an earlier call.
	encoded.WriteString(uuid.NewString())
	return encoded.Bytes(), err
}
