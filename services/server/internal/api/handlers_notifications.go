package api

import (
	"context"

	"duvak/server/internal/api/openapi"
	"duvak/server/internal/store"
)

func (s *Server) ListNotifications(ctx context.Context, request openapi.ListNotificationsRequestObject) (openapi.ListNotificationsResponseObject, error) {
	pageRequest := toPageRequest(request.Params.Cursor, request.Params.Limit)
	identity := getIdentity(ctx)
	page, err := s.Notifications.ListNotifications(ctx, identity.AccountID, pageRequest)
	if err != nil {
		return nil, err
	}
	return openapi.ListNotifications200JSONResponse{
		Items: convertAll(page.Items, func(notification store.Notification) openapi.Notification {
			return toNotification(notification, identity.IsStaff())
		}),
		NextCursor: page.NextCursor,
	}, nil
}

func (s *Server) MarkNotificationRead(ctx context.Context, request openapi.MarkNotificationReadRequestObject) (openapi.MarkNotificationReadResponseObject, error) {
	if err := s.Notifications.MarkRead(ctx, getIdentity(ctx).AccountID, request.NotificationID); err != nil {
		return nil, err
	}
	return openapi.MarkNotificationRead204Response{}, nil
}

func (s *Server) MarkAllNotificationsRead(ctx context.Context, _ openapi.MarkAllNotificationsReadRequestObject) (openapi.MarkAllNotificationsReadResponseObject, error) {
	if err := s.Notifications.MarkAllRead(ctx, getIdentity(ctx).AccountID); err != nil {
		return nil, err
	}
	return openapi.MarkAllNotificationsRead204Response{}, nil
}

func (s *Server) GetBadges(ctx context.Context, _ openapi.GetBadgesRequestObject) (openapi.GetBadgesResponseObject, error) {
	badges, err := s.Notifications.GetBadges(ctx, getIdentity(ctx).AccountID)
	if err != nil {
		return nil, err
	}
	return openapi.GetBadges200JSONResponse{
		UnreadNotificationCount: badges.UnreadNotificationCount,
		UnreadReplyCount:        badges.UnreadReplyCount,
		OpenThreadCount:         badges.OpenThreadCount,
		PlacedOrderCount:        badges.PlacedOrderCount,
	}, nil
}

func toNotification(notification store.Notification, isStaff bool) openapi.Notification {
	converted := openapi.Notification{
		ID:       notification.ID,
		Type:     openapi.NotificationType(notification.Type),
		CoupleID: notification.CoupleID,
		RefID:    notification.RefID,
		SentAt:   notification.SentAt,
		Read:     notification.IsRead,
	}
	if isStaff {
		converted.PartnerNames = &notification.PartnerNames
	}
	return converted
}
