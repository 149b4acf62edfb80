package api_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"duvak/server/internal/apitest"
)

const chosenPassword = "lavanta-tarlası"

func putPassword(client *apitest.Client, currentPassword, newPassword string) *apitest.Response {
	return client.Put("/auth/password", apitest.JSON{"currentPassword": currentPassword, "newPassword": newPassword})
}

func TestChangedPasswordReplacesThePreviousOne(t *testing.T) {
	t.Parallel()
	server, couple := startWithCouple(t)
	putPassword(couple.Client, couple.Password, chosenPassword).RequireStatus(http.StatusNoContent)

	server.AttemptSignIn(couple.PhoneE164, chosenPassword).RequireStatus(http.StatusOK)
	server.AttemptSignIn(couple.PhoneE164, couple.Password).RequireStatus(http.StatusUnauthorized)
}

func TestPasswordChangeRevokesOnlyTheOtherSessions(t *testing.T) {
	t.Parallel()
	server, couple := startWithCouple(t)
	partner := server.SignIn(couple.PhoneE164, couple.Password)

	putPassword(couple.Client, couple.Password, chosenPassword).RequireStatus(http.StatusNoContent)

	couple.Get(couple.Path).RequireStatus(http.StatusOK)
	partner.Get(couple.Path).RequireStatus(http.StatusUnauthorized)
}

func TestWrongCurrentPasswordsCountTowardTheSignInLock(t *testing.T) {
	t.Parallel()
	server, couple := startWithCouple(t)
	for range 4 {
		problem := putPassword(couple.Client, "incorrect", chosenPassword).RequireProblem(http.StatusUnprocessableEntity, "incorrect_password")
		assert.Equal(t, new("currentPassword"), problem.Field)
	}

	server.AttemptSignIn(couple.PhoneE164, "incorrect").RequireStatus(http.StatusTooManyRequests)
	putPassword(couple.Client, couple.Password, chosenPassword).RequireProblem(http.StatusTooManyRequests, "sign_in_locked")
}

func TestNewPasswordIsFromTenCharactersToSeventyTwoBytes(t *testing.T) {
	t.Parallel()
	_, couple := startWithCouple(t)
	putPassword(couple.Client, couple.Password, strings.Repeat("ş", 9)).RequireProblem(http.StatusUnprocessableEntity, "validation_failed")
	putPassword(couple.Client, couple.Password, strings.Repeat("ş", 37)).RequireProblem(http.StatusUnprocessableEntity, "password_too_long")
	putPassword(couple.Client, couple.Password, strings.Repeat("ş", 36)).RequireStatus(http.StatusNoContent)
}
