package seed_test

import (
	"fmt"
	"log/slog"
	"net/http"
	"os"
	"path/filepath"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"duvak/server/dev/seed"
	"duvak/server/internal/api/openapi"
	"duvak/server/internal/apitest"
	"duvak/server/internal/app"
	"duvak/server/internal/media/mediatest"
)

// runSeed returns the seeded couples by the name of their first partner.
func runSeed(t *testing.T, server *apitest.Server, options seed.Options) (map[string]openapi.Couple, error) {
	t.Helper()
	// The seed creates its own staff account with this number.
	_, err := server.Store.Pool.Exec(t.Context(),
		`UPDATE accounts SET phone_e164 = '+905559999999' WHERE phone_e164 = $1`, apitest.StaffPhone)
	require.NoError(t, err)

	seedErr := seed.Run(t.Context(), server.Settings, app.Dependencies{
		Store:            server.Store,
		Logger:           slog.New(slog.DiscardHandler),
		Clock:            server.Clock,
		PasswordHashCost: bcrypt.MinCost,
	}, options)

	coupleByName := map[string]openapi.Couple{}
	for _, couple := range apitest.Decode[openapi.CouplePage](server.Staff.Get("/couples"), http.StatusOK).Items {
		coupleByName[couple.PartnerNames[0]] = couple
	}
	return coupleByName, seedErr
}

func TestDefaultSeedHasAnOpenASubmittedAndAnEmptyGallery(t *testing.T) {
	t.Parallel()
	couples, err := runSeed(t, apitest.StartServer(t), seed.Options{})

	require.NoError(t, err)
	assert.GreaterOrEqual(t, couples["Elif"].PhotoCount, 12)
	assert.Positive(t, couples["Elif"].FavouriteCount)
	assert.Equal(t, openapi.SelectionStatusOpen, couples["Elif"].SelectionStatus)
	assert.Equal(t, openapi.SelectionStatusSubmitted, couples["Işıl"].SelectionStatus)
	assert.NotEqual(t, couples["Elif"].CoverPhoto.Placeholder, couples["Zeynep"].CoverPhoto.Placeholder)
	assert.Zero(t, couples["Defne"].PhotoCount)
}

func TestPhotosDirReplacesTheScenesAndSkipsOtherFiles(t *testing.T) {
	t.Parallel()
	server, photosDir := apitest.StartServer(t), t.TempDir()
	for _, file := range append(server.NewJPEGs(2), apitest.File{Name: "notes.txt"}, apitest.File{Name: "empty.jpg"}) {
		require.NoError(t, os.WriteFile(filepath.Join(photosDir, file.Name), file.Content, 0o600))
	}

	couples, err := runSeed(t, server, seed.Options{PhotosDir: photosDir})

	require.NoError(t, err)
	assert.Equal(t, 2, couples["Elif"].PhotoCount)
}

func TestPhotosDirWithoutImagesIsAnError(t *testing.T) {
	t.Parallel()
	_, err := runSeed(t, apitest.StartServer(t), seed.Options{PhotosDir: t.TempDir()})

	assert.ErrorContains(t, err, "DEV_PHOTOS_DIR")
}

// runQuickSeed seeds with one small photo.
func runQuickSeed(t *testing.T, server *apitest.Server, language string) (map[string]openapi.Couple, error) {
	t.Helper()
	photosDir, file := t.TempDir(), server.NewJPEGs(1)[0]
	require.NoError(t, os.WriteFile(filepath.Join(photosDir, file.Name), file.Content, 0o600))
	return runSeed(t, server, seed.Options{PhotosDir: photosDir, Language: language})
}

func TestSeedHasACoupleAtEachStageWithAHistoryInThePast(t *testing.T) {
	t.Parallel()
	couples, err := runQuickSeed(t, apitest.StartServer(t), "")

	require.NoError(t, err)
	var stageCounts []int
	for _, couple := range couples {
		stageCounts = append(stageCounts, len(couple.Timeline))
		assert.True(t, couple.Timeline[len(couple.Timeline)-1].ReachedOn.Before(apitest.StartTime), couple.Stage)
	}
	assert.ElementsMatch(t, []int{1, 2, 3, 4, 5, 6, 7}, stageCounts)
}

func TestSeedContentCanBeTurkish(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	_, err := runQuickSeed(t, server, "tr")

	require.NoError(t, err)
	notes := apitest.Decode[openapi.GuideNoteList](server.Staff.Get("/guide-notes"), http.StatusOK).Items
	require.Len(t, notes, 6)
	assert.Equal(t, "Düğünden bir hafta önce", notes[0].Title)
	assert.Equal(t, "Keten, 30 × 30 cm", apitest.Decode[openapi.AlbumOptionList](server.Staff.Get("/album-options"), http.StatusOK).Items[0].Name)
}

func TestUnknownSeedLanguageIsAnError(t *testing.T) {
	t.Parallel()
	_, err := runQuickSeed(t, apitest.StartServer(t), "de")

	assert.ErrorContains(t, err, "DEV_SEED_LANGUAGE=de")
}

func TestSeedHasAThreadInEachStatusAndOneUnreadReply(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	couples, err := runQuickSeed(t, server, "")
	require.NoError(t, err)
	client := server.SignIn(couples["Elif"].PhoneE164, "duvak-demo")

	var statuses []openapi.ThreadStatus
	response := client.Get("/couples/" + couples["Elif"].ID.String() + "/threads")
	for _, thread := range apitest.Decode[openapi.ThreadPage](response, http.StatusOK).Items {
		statuses = append(statuses, thread.Status)
	}
	assert.Equal(t, []openapi.ThreadStatus{"answered", "open", "closed"}, statuses)
	assert.Equal(t, openapi.Badges{UnreadNotificationCount: 1, UnreadReplyCount: 1},
		apitest.Decode[openapi.Badges](client.Get("/badges"), http.StatusOK))
}

func TestPhotosAreSplitIntoScenesOnTheWeddingDayAndStayUpright(t *testing.T) {
	t.Parallel()
	server, photosDir := apitest.StartServer(t), t.TempDir()
	for index := range 4 {
		content := mediatest.EncodeJPEG(t, mediatest.Options{Orientation: 6, CaptureTime: "2020:01:01 10:00:00"})
		require.NoError(t, os.WriteFile(filepath.Join(photosDir, fmt.Sprintf("%d.jpg", index)), content, 0o600))
	}

	couples, err := runSeed(t, server, seed.Options{PhotosDir: photosDir})

	require.NoError(t, err)
	elif := couples["Elif"]
	var scenes []string
	for _, photo := range server.Staff.ListPhotos(apitest.Couple{Path: "/couples/" + elif.ID.String()}, "") {
		scenes = append(scenes, *photo.Scene)
		assert.Equal(t, elif.WeddingDate.String(), photo.CapturedAt.In(server.Settings.Studio.TimeZone).Format(time.DateOnly))
		assert.Equal(t, mediatest.DefaultHeight, photo.Width)
	}
	assert.Equal(t, []string{"Getting ready", "Portraits", "Ceremony", "Reception"}, scenes)
}

func TestSeedHasAnOrderInEachStatus(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	_, err := runQuickSeed(t, server, "")
	require.NoError(t, err)

	var statuses []openapi.OrderStatus
	for _, order := range apitest.Decode[openapi.OrderPage](server.Staff.Get("/orders"), http.StatusOK).Items {
		statuses = append(statuses, order.Status)
	}
	assert.Equal(t, []openapi.OrderStatus{"placed", "confirmed", "in_production", "shipped", "cancelled"}, statuses)
}
