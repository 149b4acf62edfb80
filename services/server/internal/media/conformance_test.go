package media_test

import (
	"encoding/csv"
	"fmt"
	"os"
	"path/filepath"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"duvak/server/internal/media"
)

// TestCameraFilesMatchTheirManifest runs on files that are not part of the repository.
// docs/architecture/image-pipeline.md describes the manifest.
func TestCameraFilesMatchTheirManifest(t *testing.T) {
	t.Parallel()
	directory := os.Getenv("TEST_PHOTO_FORMATS_DIR")
	if directory == "" {
		t.Skip("TEST_PHOTO_FORMATS_DIR is not set")
	}
	for _, row := range readManifest(t, filepath.Join(directory, "MANIFEST.tsv")) {
		t.Run(filepath.Base(row.file), func(t *testing.T) {
			t.Parallel()
			data, err := os.ReadFile(filepath.Join(directory, row.file))
			require.NoError(t, err)

			stored := storeImage(t, data)

			assert.Equal(t, row.expectedSize, fmt.Sprintf("%dx%d", stored.Width, stored.Height))
			assert.Equal(t, normalizeTime(t, row.expectedCaptureTime), formatTime(stored.CapturedAt))
			preview := stored.decodeVariant(media.VariantPreview).Bounds()
			assert.InEpsilon(t, float64(stored.Width)/float64(stored.Height),
				float64(preview.Dx())/float64(preview.Dy()), 0.001, "aspect ratio of the preview")
		})
	}
}

type manifestRow struct{ file, expectedSize, expectedCaptureTime string }

func readManifest(t *testing.T, path string) []manifestRow {
	t.Helper()
	file, err := os.Open(path)
	require.NoError(t, err)
	defer func() { assert.NoError(t, file.Close()) }()
	reader := csv.NewReader(file)
	reader.Comma, reader.LazyQuotes = '\t', true
	records, err := reader.ReadAll()
	require.NoError(t, err)
	require.Greater(t, len(records), 1, "manifest has no rows")

	var rows []manifestRow
	for _, record := range records[1:] {
		getColumn := func(name string) string { return record[slices.Index(records[0], name)] }
		rows = append(rows, manifestRow{
			getColumn("file"), getColumn("expected_display_size"), getColumn("expected_capture_time"),
		})
	}
	return rows
}

// normalizeTime converts a manifest time, whose offset is optional, to the output of formatTime.
func normalizeTime(t *testing.T, text string) string {
	t.Helper()
	if text == "none" {
		return text
	}
	parsed, err := time.Parse(time.RFC3339, text)
	if err != nil {
		parsed, err = time.ParseInLocation("2006-01-02T15:04:05", text, studioZone)
	}
	require.NoError(t, err)
	return formatTime(&parsed)
}

func formatTime(instant *time.Time) string {
	if instant == nil {
		return "none"
	}
	return instant.Format(time.RFC3339Nano)
}
