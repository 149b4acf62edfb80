// Package deliverylinks implements the download links of a couple's photos, film and clips.
package deliverylinks

import (
	"context"
	"time"

	"github.com/google/uuid"

	"duvak/server/internal/apperror"
	"duvak/server/internal/clock"
	"duvak/server/internal/events"
	"duvak/server/internal/notifications"
	"duvak/server/internal/store"
	"duvak/server/internal/weburl"
)

var errExpiryInPast = apperror.NewInvalid("expiresAt", "expiry_in_past", "expiresAt is before today")

// Service manages delivery links. It notifies the couple whenever a link becomes open.
type Service struct {
	Store         *store.Store
	Clock         clock.Clock
	TimeZone      *time.Location
	Notifications *notifications.Service
}

// ListLinks returns a couple's links, newest first. Only staff receive hidden links and the URLs of
// expired ones.
func (s *Service) ListLinks(ctx context.Context, coupleID uuid.UUID, isStaff bool) ([]Link, error) {
	if _, err := s.Store.GetCouple(ctx, coupleID); err != nil {
		return nil, err
	}
	records, err := s.Store.ListDeliveryLinks(ctx, coupleID, isStaff)
	if err != nil {
		return nil, err
	}
	links, today := make([]Link, len(records)), s.getToday()
	for index, record := range records {
		links[index] = evaluateLink(record, today)
		if !isStaff && links[index].State == StateExpired {
			links[index].URL = ""
		}
	}
	return links, nil
}

// CreateLink adds a link. details.URL is as pasted.
func (s *Service) CreateLink(ctx context.Context, coupleID uuid.UUID, details store.DeliveryLinkDetails, isPublished bool) (Link, error) {
	var err error
	if details.URL, err = weburl.ParseHTTPS("url", details.URL); err != nil {
		return Link{}, err
	}
	record := store.DeliveryLink{DeliveryLinkDetails: details, ID: store.NewID(), CoupleID: coupleID}
	if isPublished {
		record.PublishedAt = new(s.Clock.Now())
	}
	return store.ChangeCouple(ctx, s.Store, coupleID, func(tx *store.Tx, _ store.Couple) (Link, error) {
		return s.saveLink(ctx, tx, record, StateHidden)
	})
}

// UpdateLink replaces a link's details. An expired link stays expired unless its date changes.
func (s *Service) UpdateLink(ctx context.Context, linkID uuid.UUID, details store.DeliveryLinkDetails) (Link, error) {
	var err error
	if details.URL, err = weburl.ParseHTTPS("url", details.URL); err != nil {
		return Link{}, err
	}
	return s.changeLink(ctx, linkID, func(link *Link) error {
		link.IsMarkedExpired = link.IsMarkedExpired && isSameDate(link.ExpiresAt, details.ExpiresAt)
		link.DeliveryLinkDetails = details
		return nil
	})
}

// PublishLink shows a hidden link to the couple. It has no effect on a published link.
func (s *Service) PublishLink(ctx context.Context, linkID uuid.UUID) (Link, error) {
	return s.changeLink(ctx, linkID, func(link *Link) error {
		if link.State != StateHidden {
			return nil
		}
		if isPast(link.ExpiresAt, s.getToday()) {
			return errExpiryInPast
		}
		link.PublishedAt = new(s.Clock.Now())
		return nil
	})
}

// ExtendLink sets the last valid day, which opens an expired link again.
func (s *Service) ExtendLink(ctx context.Context, linkID uuid.UUID, expiresAt time.Time) (Link, error) {
	if expiresAt.Before(s.getToday()) {
		return Link{}, errExpiryInPast
	}
	return s.changeLink(ctx, linkID, func(link *Link) error {
		link.ExpiresAt, link.IsMarkedExpired = &expiresAt, false
		return nil
	})
}

// ExpireLink expires an open link now, with today as its expiry date.
func (s *Service) ExpireLink(ctx context.Context, linkID uuid.UUID) (Link, error) {
	return s.changeLink(ctx, linkID, func(link *Link) error {
		if link.State == StateHidden {
			return apperror.NewConflict("link_not_published", "a hidden link cannot expire: link_id=%s", linkID)
		}
		if link.State == StateOpen {
			link.ExpiresAt, link.IsMarkedExpired = new(s.getToday()), true
		}
		return nil
	})
}

// DeleteLink deletes one link.
func (s *Service) DeleteLink(ctx context.Context, linkID uuid.UUID) error {
	return s.Store.RunInTransaction(ctx, func(tx *store.Tx) error {
		record, err := tx.LockDeliveryLink(ctx, linkID)
		if err != nil {
			return err
		}
		if err := tx.DeleteDeliveryLink(ctx, linkID); err != nil {
			return err
		}
		return publishChange(ctx, tx, record)
	})
}

// changeLink locks a link, lets change edit its stored fields, and saves it.
func (s *Service) changeLink(ctx context.Context, linkID uuid.UUID, change func(*Link) error) (Link, error) {
	var link Link
	err := s.Store.RunInTransaction(ctx, func(tx *store.Tx) error {
		record, err := tx.LockDeliveryLink(ctx, linkID)
		if err != nil {
			return err
		}
		link = evaluateLink(record, s.getToday())
		if err := change(&link); err != nil {
			return err
		}
		link, err = s.saveLink(ctx, tx, link.DeliveryLink, link.State)
		return err
	})
	return link, err
}

func (s *Service) saveLink(ctx context.Context, tx *store.Tx, record store.DeliveryLink, previousState State) (Link, error) {
	if err := tx.SaveDeliveryLink(ctx, record); err != nil {
		return Link{}, err
	}
	if err := publishChange(ctx, tx, record); err != nil {
		return Link{}, err
	}
	link := evaluateLink(record, s.getToday())
	if link.State != StateOpen || previousState == StateOpen {
		return link, nil
	}
	return link, s.Notifications.NotifyCouple(ctx, tx, notifications.Event{
		Type: store.NotificationLinksOpen, CoupleID: link.CoupleID, RefID: link.ID,
	})
}

// publishChange tells a couple nothing about a hidden link.
func publishChange(ctx context.Context, tx *store.Tx, record store.DeliveryLink) error {
	subject := events.Subject{CoupleID: &record.CoupleID, IsStaffOnly: record.PublishedAt == nil}
	return events.Publish(ctx, tx, subject, events.TypeDeliveryLinks)
}

func (s *Service) getToday() time.Time {
	return clock.ToDate(s.Clock.Now(), s.TimeZone)
}
