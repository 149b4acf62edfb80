package api

import (
	"context"
	"net/http"
	"slices"
	"strings"

	"github.com/go-chi/chi/v5"

	"duvak/server/internal/apperror"
	"duvak/server/internal/auth"
)

// RoleAnonymous in x-roles allows an operation without a session.
const RoleAnonymous = "anonymous"

type identityKey struct{}

// getIdentity returns the caller of an operation that does not allow RoleAnonymous.
func getIdentity(ctx context.Context) auth.Identity {
	return ctx.Value(identityKey{}).(auth.Identity)
}

// authorizeRequest checks the caller's role, and that a {coupleId} path parameter is the calling
// couple's own. Every other record id is checked in SQL, with the identity's store.Scope. The
// returned request carries the identity.
func (s *Server) authorizeRequest(r *http.Request, operation Operation) (*http.Request, error) {
	if slices.Contains(operation.Roles, RoleAnonymous) {
		return r, nil
	}

	token := strings.TrimPrefix(r.Header.Get("Authorization"), "Bearer ")
	identity, err := s.Auth.Authenticate(r.Context(), token)
	if err != nil {
		return r, err
	}
	if !slices.Contains(operation.Roles, string(identity.Role)) {
		return r, apperror.New(apperror.KindForbidden, "forbidden",
			"operation is not allowed for role=%s", identity.Role)
	}
	coupleID := chi.URLParam(r, "coupleId")
	if coupleID != "" && !identity.IsStaff() && coupleID != identity.Scope.CoupleID.String() {
		return r, apperror.ErrNotFound
	}
	return r.WithContext(context.WithValue(r.Context(), identityKey{}, identity)), nil
}
