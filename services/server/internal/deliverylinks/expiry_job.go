package deliverylinks

import (
	"context"

	"github.com/riverqueue/river"
)

// ExpiryArgs is the job that marks the links past their last valid day as expired. Reads evaluate
// the date themselves, so a late run exposes no link.
type ExpiryArgs struct{}

// Kind implements river.JobArgs.
func (ExpiryArgs) Kind() string { return "delivery_link_expiry" }

// RunExpiryJob works an ExpiryArgs job.
func (s *Service) RunExpiryJob(ctx context.Context, _ *river.Job[ExpiryArgs]) error {
	return s.Store.MarkExpiredDeliveryLinks(ctx, s.getToday())
}
