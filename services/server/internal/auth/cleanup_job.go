package auth

import (
	"context"

	"github.com/riverqueue/river"
)

// CleanupArgs is the job that deletes expired sessions and stale sign-in failures. Validity is
// evaluated on each request, so the job only reclaims storage.
type CleanupArgs struct{}

// Kind implements river.JobArgs.
func (CleanupArgs) Kind() string { return "auth_cleanup" }

// RunCleanupJob works a CleanupArgs job.
func (s *Service) RunCleanupJob(ctx context.Context, _ *river.Job[CleanupArgs]) error {
	now := s.Clock.Now()
	if err := s.Store.DeleteExpiredSessions(ctx, now); err != nil {
		return err
	}
	return s.Store.DeleteStaleSignInFailures(ctx, now.Add(-failureWindow))
}
