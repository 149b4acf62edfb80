package selectionexport

import (
	"fmt"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"duvak/server/internal/store"
)

func buildExport(favouriteFilenames []string, otherFilenames ...string) Export {
	var photos []store.ExportPhoto
	for index, filename := range append(favouriteFilenames, otherFilenames...) {
		photos = append(photos, store.ExportPhoto{ID: store.NewID(), Filename: filename, IsFavourite: index < len(favouriteFilenames)})
	}
	return Build(photos)
}

func TestLineDropsOnlyAnImageExtension(t *testing.T) {
	t.Parallel()
	export := buildExport([]string{"a.JPEG", "b.v2.tif", "CD.v2_0345", ".jpg", "e.heic"})

	assert.Equal(t, "a, b.v2, CD.v2_0345, .jpg, e", export.FormatLine())
}

func TestLineListsASharedNameOnce(t *testing.T) {
	t.Parallel()
	assert.Equal(t, "IMG_1", buildExport([]string{"IMG_1.jpg", "img_1.png"}).FormatLine())
}

func TestWarningNamesItsReasonAndTheOtherPhoto(t *testing.T) {
	t.Parallel()
	for _, testCase := range []struct {
		name, filename, otherFilename string
		expected                      *Warning
	}{
		{"distinct name", "IMG_12.jpg", "IMG_13.jpg", nil},
		{"other name is shorter", "IMG_12.jpg", "IMG_1.jpg", nil},
		{"case and extension differ", "IMG_1.jpg", "img_1.TIF", &Warning{ReasonDuplicateName, "img_1.TIF"}},
		{"Turkish case differs", "IŞIL_İ.jpg", "ışıl_i.jpg", &Warning{ReasonDuplicateName, "ışıl_i.jpg"}},
		{"prefix", "IMG_1.jpg", "img_12.jpg", &Warning{ReasonPartialMatch, "img_12.jpg"}},
		{"suffix", "0012.jpg", "B_0012.jpg", &Warning{ReasonPartialMatch, "B_0012.jpg"}},
		{"space", "Elif 1.jpg", "x.jpg", &Warning{Reason: ReasonFilterSyntax}},
		{"comma", "Elif,1.jpg", "x.jpg", &Warning{Reason: ReasonFilterSyntax}},
		{"leading operator", "!best.jpg", "x.jpg", &Warning{Reason: ReasonFilterSyntax}},
		{"trailing operator", "best+.jpg", "x.jpg", &Warning{Reason: ReasonFilterSyntax}},
	} {
		t.Run(testCase.name, func(t *testing.T) {
			t.Parallel()
			export := buildExport([]string{testCase.filename}, "first.jpg", testCase.otherFilename, "last.jpg")

			assert.Equal(t, testCase.expected, export[0].Warning)
		})
	}
}

func TestNameInsideAnotherFavouritesNameHasNoWarning(t *testing.T) {
	t.Parallel()
	assert.Nil(t, buildExport([]string{"IMG_1.jpg", "IMG_12.jpg"})[0].Warning)
}

func TestTurkishCSVHasAByteOrderMarkSemicolonsAndStudioTime(t *testing.T) {
	t.Parallel()
	export := buildExport([]string{"Çağrı_1.jpg"}, "Çağrı_12.jpg")
	export[0].Scene, export[0].CapturedAt = `Kına; "gece"`, new(time.Date(2027, time.June, 12, 21, 30, 0, 0, time.UTC))

	content, err := export.FormatCSV("tr", time.FixedZone("TRT", 3*60*60))

	require.NoError(t, err)
	assert.Equal(t, "\uFEFFDosya adı;Sahne;Çekim zamanı;Uyarı\r\n"+
		`Çağrı_1.jpg;"Kına; ""gece""";2027-06-13 00:30:00;Belirsiz ad. Lightroom şunu da bulur: Çağrı_12.jpg`+"\r\n", string(content))
}

func TestCSVEscapesFormulaPrefixes(t *testing.T) {
	t.Parallel()
	for _, prefix := range []string{"=", "+", "-", "@"} {
		export := Export{{ExportPhoto: store.ExportPhoto{Filename: prefix + "1.jpg", Scene: prefix + "A1"}}}

		content, err := export.FormatCSV("en", time.UTC)

		require.NoError(t, err)
		assert.Contains(t, string(content), fmt.Sprintf("\r\n'%[1]s1.jpg,'%[1]sA1,,\r\n", prefix))
	}
}
