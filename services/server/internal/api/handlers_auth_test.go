package api_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"duvak/server/internal/api/openapi"
	"duvak/server/internal/apitest"
)

const sessionLifetime = 30 * 24 * time.Hour

func failSignIn(server *apitest.Server, phone string, attemptCount int) []int {
	statuses := make([]int, attemptCount)
	for index := range statuses {
		statuses[index] = server.AttemptSignIn(phone, "incorrect").Status
	}
	return statuses
}

func TestSignInReturnsTheAccountAndA30DaySession(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	couple := server.CreateCouple()

	session := apitest.Decode[openapi.Session](server.AttemptSignIn(couple.PhoneE164, couple.Password), http.StatusOK)

	assert.Equal(t, openapi.RoleCouple, session.Account.Role)
	assert.Equal(t, &couple.ID, session.Account.CoupleID)
	assert.WithinDuration(t, apitest.StartTime.Add(sessionLifetime), session.ExpiresAt, 0)
}

func TestSignInAcceptsPastedCredentials(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)

	server.AttemptSignIn(" 0 (555) 000 00 00", apitest.StaffPassword+" \n").RequireStatus(http.StatusOK)
}

func TestSignInRejectsAnIncorrectPassword(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)

	server.AttemptSignIn(apitest.StaffPhone, "incorrect").RequireProblem(http.StatusUnauthorized, "invalid_credentials")
}

func TestFifthFailureLocksKnownAndUnknownNumbersAlike(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)

	for _, phone := range []string{apitest.StaffPhone, "+905329999999"} {
		assert.Equal(t, []int{401, 401, 401, 401, 429}, failSignIn(server, phone, 5), phone)
	}
}

func TestLockRefusesTheCorrectPasswordWithTheRemainingTime(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	failSignIn(server, apitest.StaffPhone, 5)
	server.Clock.Advance(4 * time.Minute)

	response := server.AttemptSignIn(apitest.StaffPhone, apitest.StaffPassword)

	problem := response.RequireProblem(http.StatusTooManyRequests, "sign_in_locked")
	assert.Equal(t, new(360), problem.RetryAfterSeconds)
	assert.Equal(t, "360", response.Header.Get("Retry-After"))
}

func TestAttemptsDoNotExtendTheLock(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	failSignIn(server, apitest.StaffPhone, 5)
	server.Clock.Advance(9 * time.Minute)
	failSignIn(server, apitest.StaffPhone, 5)
	server.Clock.Advance(time.Minute)

	server.AttemptSignIn(apitest.StaffPhone, apitest.StaffPassword).RequireStatus(http.StatusOK)
}

func TestFailuresOlderThan10MinutesAreNotCounted(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	failSignIn(server, apitest.StaffPhone, 4)
	server.Clock.Advance(10 * time.Minute)

	assert.Equal(t, []int{401, 401, 401, 401}, failSignIn(server, apitest.StaffPhone, 4))
}

func TestFailuresAreCountedPerNormalizedNumber(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	failSignIn(server, "0555 000 00 00", 4)

	assert.Equal(t, []int{429}, failSignIn(server, "+90 555 000 0000", 1))
}

func TestConcurrentFailuresAreCountedAtomically(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)

	countByStatus := apitest.SendConcurrently(20, func(int) *apitest.Response {
		return server.AttemptSignIn(apitest.StaffPhone, "incorrect")
	})

	assert.Equal(t, map[int]int{401: 4, 429: 16}, countByStatus)
}

func TestLockEndsNoSession(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	failSignIn(server, apitest.StaffPhone, 5)

	server.Staff.Get("/couples").RequireStatus(http.StatusOK)
}

func TestSessionExpiresAfter30Days(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)

	server.Clock.Advance(sessionLifetime - time.Second)
	server.Staff.Get("/couples").RequireStatus(http.StatusOK)
	server.Clock.Advance(time.Second)
	server.Staff.Get("/couples").RequireProblem(http.StatusUnauthorized, "unauthenticated")
}

func TestSignOutRevokesOnlyTheCallingSession(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	secondPhone := server.SignIn(apitest.StaffPhone, apitest.StaffPassword)

	server.Staff.Post("/auth/logout", nil).RequireStatus(http.StatusNoContent)

	server.Staff.Get("/couples").RequireProblem(http.StatusUnauthorized, "unauthenticated")
	secondPhone.Get("/couples").RequireStatus(http.StatusOK)
}

func TestTokenSignedWithAnotherSecretIsRefused(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	parsed, _, err := jwt.NewParser().ParseUnverified(server.Staff.Token, &jwt.RegisteredClaims{})
	require.NoError(t, err)
	token, err := parsed.SignedString([]byte("another-secret-0123456789abcdefgh"))
	require.NoError(t, err)

	server.NewClient(token).Get("/couples").RequireProblem(http.StatusUnauthorized, "unauthenticated")
}

func TestCleanupJobDeletesOnlyExpiredSessionsAndFailures(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	failSignIn(server, "+905329999991", 5)
	server.Clock.Advance(sessionLifetime)
	failSignIn(server, "+905329999992", 1)
	server.SignIn(apitest.StaffPhone, apitest.StaffPassword)

	require.NoError(t, server.App.Services.Auth.RunCleanupJob(t.Context(), nil))

	var sessionCount, failureCount int
	require.NoError(t, server.Store.Pool.QueryRow(t.Context(),
		`SELECT (SELECT count(*) FROM sessions), (SELECT count(*) FROM sign_in_failures)`,
	).Scan(&sessionCount, &failureCount))
	assert.Equal(t, 1, sessionCount)
	assert.Equal(t, 1, failureCount)
}
