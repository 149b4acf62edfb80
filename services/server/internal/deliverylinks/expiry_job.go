package deliverylinks

import (
	"context"

	"github.com/riverqueue/river"

	"duvak/server/internal/events"
	"duvak/server/internal/store"
)

// ExpiryArgs is the job that marks the links past their last valid day as expired. Reads evaluate
// the date themselves, so a late run exposes no link.
type ExpiryArgs struct{}

// Kind implements river.JobArgs.
func (ExpiryArgs) Kind() string { return "delivery_link_expiry" }

// RunExpiryJob works an ExpiryArgs job.
func (s *Service) RunExpiryJob(ctx context.Context, _ *river.Job[ExpiryArgs]) error {
	return s.Store.RunInTransaction(ctx, func(tx *store.Tx) error {
		coupleIDs, err := tx.MarkExpiredDeliveryLinks(ctx, s.getToday())
		if err != nil {
			return err
		}
		for _, coupleID := range coupleIDs {
			if err := events.PublishForCouple(ctx, tx, coupleID, events.TypeDeliveryLinks); err != nil {
				return err
			}
		}
		return nil
	})
}
