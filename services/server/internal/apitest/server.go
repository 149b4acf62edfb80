// Package apitest runs the production wiring on an isolated database, with fakes, for tests that
// call the HTTP API.
package apitest

import (
	"fmt"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"duvak/server/dev/fakes"
	"duvak/server/internal/api/openapi"
	"duvak/server/internal/app"
	"duvak/server/internal/config"
	"duvak/server/internal/store"
	"duvak/server/internal/testdb"
)

// The login of Server.Staff.
const (
	StaffPhone    = "+905550000000"
	StaffPassword = "staff-password"
)

// StartTime is the initial value of Server.Clock.
var StartTime = time.Date(2027, time.June, 1, 9, 0, 0, 0, time.UTC)

// Server is a running API with one signed-in staff account. Jobs and event sockets need
// StartInstance.
type Server struct {
	App       *app.App
	Settings  config.Config
	Store     *store.Store
	Clock     *fakes.Clock
	Messages  *fakes.MessageSender
	Pushes    *fakes.PushSender
	URL       string
	Anonymous *Client
	Staff     *Client

	t           testing.TB
	coupleCount atomic.Int32
	fileCount   atomic.Int32
}

// Couple is a created couple with a signed-in client.
type Couple struct {
	openapi.Couple
	*Client
	Password string
	// Path is /couples/{coupleId}.
	Path string
}

// StartServer starts a server that is stopped when the test ends.
func StartServer(t testing.TB) *Server {
	t.Helper()
	settings, err := config.Load(map[string]string{
		"DATABASE_URL":    testdb.CreateMigrated(t),
		"MEDIA_DIR":       t.TempDir(),
		"JWT_SECRET":      "test-only-secret-0123456789abcdef",
		"STUDIO_NAME":     "Test Studio",
		"STUDIO_PHONE":    "+902125550102",
		"STUDIO_LANGUAGE": "en",
	})
	require.NoError(t, err)

	s := &Server{
		Settings: settings,
		Store:    testdb.OpenStore(t, settings.Database.URL),
		Clock:    fakes.NewClock(StartTime),
		Messages: &fakes.MessageSender{},
		Pushes:   &fakes.PushSender{},
		t:        t,
	}
	s.App = s.newApp()

	httpServer := httptest.NewServer(s.App.Router)
	t.Cleanup(httpServer.Close)
	s.URL = httpServer.URL
	s.Anonymous = s.NewClient("")

	password, err := s.App.Services.Auth.HashPassword(StaffPassword)
	require.NoError(t, err)
	require.NoError(t, s.App.Services.Auth.CreateStaff(t.Context(), StaffPhone, "Test Staff", password))
	s.Staff = s.SignIn(StaffPhone, StaffPassword)
	return s
}

func (s *Server) newApp() *app.App {
	s.t.Helper()
	wired, err := app.New(s.t.Context(), s.Settings, app.Dependencies{
		Store:            s.Store,
		Logger:           slog.New(slog.NewTextHandler(s.t.Output(), &slog.HandlerOptions{Level: slog.LevelWarn})),
		Clock:            s.Clock,
		MessageSender:    s.Messages,
		PushSender:       s.Pushes,
		PasswordHashCost: bcrypt.MinCost,
	})
	require.NoError(s.t, err)
	return wired
}

// NewClient returns a client that sends token, or no Authorization header if token is empty.
func (s *Server) NewClient(token string) *Client {
	return &Client{Token: token, server: s}
}

// AttemptSignIn returns the response to one sign-in request.
func (s *Server) AttemptSignIn(phone, password string) *Response {
	s.t.Helper()
	return s.Anonymous.Post("/auth/login", openapi.SignInInput{Phone: phone, Password: password})
}

// SignIn returns a client with a new session.
func (s *Server) SignIn(phone, password string) *Client {
	s.t.Helper()
	return s.NewClient(Decode[openapi.Session](s.AttemptSignIn(phone, password), http.StatusOK).Token)
}

// NewCoupleInput returns a valid POST /couples body with an unused phone number.
func (s *Server) NewCoupleInput() JSON {
	return JSON{
		"partnerNames": []string{"Elif", "Mert"},
		"phone":        fmt.Sprintf("+90532100%04d", s.coupleCount.Add(1)),
		"weddingDate":  "2027-06-12",
	}
}

// CreateCouple creates a couple and signs it in. Overrides replace fields of NewCoupleInput.
func (s *Server) CreateCouple(overrides ...JSON) Couple {
	s.t.Helper()
	input := s.NewCoupleInput()
	for _, override := range overrides {
		input = input.With(override)
	}
	created := Decode[openapi.CoupleWithCredentials](s.Staff.Post("/couples", input), http.StatusCreated)
	return Couple{
		Couple:   created.Couple,
		Client:   s.SignIn(created.Credentials.Username, created.Credentials.Password),
		Password: created.Credentials.Password,
		Path:     "/couples/" + created.Couple.ID.String(),
	}
}
