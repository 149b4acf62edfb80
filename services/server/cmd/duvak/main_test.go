package main

import (
	"bytes"
	"io"
	"net/http"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"duvak/server/internal/apitest"
	"duvak/server/internal/testdb"
)

func runCommand(t *testing.T, databaseURL string, args ...string) (stdout string, err error) {
	t.Helper()
	command := newRootCommand(map[string]string{
		"DATABASE_URL": databaseURL,
		"MEDIA_DIR":    t.TempDir(),
		"JWT_SECRET":   strings.Repeat("s", 32),
		"STUDIO_NAME":  "Test Studio",
		"STUDIO_PHONE": "+902125550102",
		"LISTEN_ADDR":  "127.0.0.1:0",
	})
	var output bytes.Buffer
	command.SetOut(&output)
	command.SetErr(io.Discard)
	command.SetArgs(args)
	err = command.ExecuteContext(t.Context())
	return output.String(), err
}

func runStaffCommand(t *testing.T, server *apitest.Server, args ...string) string {
	t.Helper()
	stdout, err := runCommand(t, server.Settings.Database.URL, append([]string{"staff"}, args...)...)
	require.NoError(t, err)
	return stdout
}

func TestServeRefusesAnOutdatedSchema(t *testing.T) {
	t.Parallel()
	_, err := runCommand(t, testdb.CreateEmpty(t), "serve")

	assert.ErrorContains(t, err, "run `duvak migrate`")
}

func TestUnreachableDatabaseIsNamed(t *testing.T) {
	t.Parallel()
	socketDirectory := filepath.Join(t.TempDir(), "missing")

	_, err := runCommand(t, "postgres:///duvak?host="+socketDirectory, "migrate")

	assert.ErrorContains(t, err, "cannot connect to PostgreSQL")
}

func TestMigrateIsRepeatable(t *testing.T) {
	t.Parallel()
	databaseURL := testdb.CreateEmpty(t)

	for range 2 {
		_, err := runCommand(t, databaseURL, "migrate")
		require.NoError(t, err)
	}

	assert.NoError(t, testdb.OpenStore(t, databaseURL).CheckSchema(t.Context()))
}

func TestStaffCreatePrintsOnlyAWorkingPassword(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)

	stdout := runStaffCommand(t, server, "create", "--phone", "0533 111 22 33", "--name", "Ayşe")

	assert.Regexp(t, `^\w{12}\n$`, stdout)
	server.SignIn("+905331112233", stdout).Get("/couples").RequireStatus(http.StatusOK)
}

func TestStaffDisableRevokesSessionsAndPreventsSignIn(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)

	runStaffCommand(t, server, "disable", "--phone", apitest.StaffPhone)

	server.Staff.Get("/couples").RequireStatus(http.StatusUnauthorized)
	server.AttemptSignIn(apitest.StaffPhone, apitest.StaffPassword).RequireStatus(http.StatusUnauthorized)
}

func TestStaffResetEnablesADisabledAccountWithANewPassword(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	runStaffCommand(t, server, "disable", "--phone", apitest.StaffPhone)

	password := runStaffCommand(t, server, "reset", "--phone", apitest.StaffPhone)

	server.AttemptSignIn(apitest.StaffPhone, apitest.StaffPassword).RequireStatus(http.StatusUnauthorized)
	server.AttemptSignIn(apitest.StaffPhone, password).RequireStatus(http.StatusOK)
}

func TestStaffResetRefusesACoupleAccount(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	couple := server.CreateCouple()

	_, err := runCommand(t, server.Settings.Database.URL, "staff", "reset", "--phone", couple.PhoneE164)

	assert.ErrorContains(t, err, "no staff account")
}

func TestStaffDisableClosesTheAccountsSocket(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	socket := server.StartInstance().Connect(server.Staff)

	runStaffCommand(t, server, "disable", "--phone", apitest.StaffPhone)

	socket.RequireClose(4401)
}
