package api_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"duvak/server/internal/api/openapi"
	"duvak/server/internal/apitest"
)

func putStage(server *apitest.Server, couple apitest.Couple, stage string, isRollbackConfirmed bool) *apitest.Response {
	return server.Staff.Put(couple.Path+"/stage", apitest.JSON{"stage": stage, "isRollbackConfirmed": isRollbackConfirmed})
}

// moveOnNextDay advances the clock by one day and sets the stage, in either direction.
func moveOnNextDay(server *apitest.Server, couple apitest.Couple, stage string) {
	server.Clock.Advance(24 * time.Hour)
	putStage(server, couple, stage, true).RequireStatus(http.StatusOK)
}

func listTimeline(couple apitest.Couple) (entries []string) {
	for _, entry := range getCouple(couple.Client, couple).Timeline {
		entries = append(entries, fmt.Sprintf("%s %s", entry.Stage, entry.ReachedOn))
	}
	return entries
}

func TestTimelineOmitsSkippedStagesAndUsesTheStudioDate(t *testing.T) {
	t.Parallel()
	server, couple := startWithCouple(t)
	server.Clock.Set(time.Date(2027, time.June, 12, 21, 30, 0, 0, time.UTC))

	putStage(server, couple, "shot", false).RequireStatus(http.StatusOK)

	assert.Equal(t, []string{"agreement 2027-06-01", "shot 2027-06-13"}, listTimeline(couple))
}

func TestRepeatedStageChangeNotifiesOnce(t *testing.T) {
	t.Parallel()
	server, couple := startWithCouple(t)
	statuses := apitest.SendConcurrently(4, func(int) *apitest.Response { return putStage(server, couple, "shot", false) })

	assert.Equal(t, map[int]int{http.StatusOK: 4}, statuses)
	assert.Equal(t, []string{"stage_changed"}, couple.ListNotificationTypes())
}

func TestUnconfirmedRollbackIsRefused(t *testing.T) {
	t.Parallel()
	server, couple := startWithCouple(t)
	moveOnNextDay(server, couple, "editing")

	putStage(server, couple, "shot", false).RequireProblem(http.StatusConflict, "rollback_not_confirmed")

	assert.Equal(t, openapi.StageEditing, getCouple(couple.Client, couple).Stage)
}

func TestRollbackRemovesLaterStagesAndKeepsTheEarlierDate(t *testing.T) {
	t.Parallel()
	server, couple := startWithCouple(t)
	moveOnNextDay(server, couple, "shot")
	moveOnNextDay(server, couple, "editing")

	moveOnNextDay(server, couple, "shot")

	assert.Equal(t, []string{"agreement 2027-06-01", "shot 2027-06-02"}, listTimeline(couple))
	assert.Len(t, couple.ListNotificationTypes(), 3)
}

func TestRollbackToASkippedStageDatesIt(t *testing.T) {
	t.Parallel()
	server, couple := startWithCouple(t)
	moveOnNextDay(server, couple, "editing")

	moveOnNextDay(server, couple, "shot")

	assert.Equal(t, []string{"agreement 2027-06-01", "shot 2027-06-03"}, listTimeline(couple))
}

func TestSubmittedSelectionIsPendingUntilAlbumProduction(t *testing.T) {
	t.Parallel()
	server, couple := startWithCouple(t)
	submitFirstOfTwoPhotos(server, couple)
	assert.Equal(t, []openapi.PendingAction{"review_selection"}, getCouple(server.Staff, couple).PendingActions)

	moveOnNextDay(server, couple, "album_production")

	assert.Empty(t, getCouple(server.Staff, couple).PendingActions)
}
