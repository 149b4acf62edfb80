package api

import (
	"context"

	"duvak/server/internal/api/openapi"
	"duvak/server/internal/store"
)

func (s *Server) ListNotifications(ctx context.Context, request openapi.ListNotificationsRequestObject) (openapi.ListNotificationsResponseObject, error) {
	pageRequest := toPageRequest(request.Params.Cursor, request.Params.Limit)
	page, err := s.Notifications.ListNotifications(ctx, getIdentity(ctx).AccountID, pageRequest)
	if err != nil {
		return nil, err
	}
	return openapi.ListNotifications200JSONResponse{
		Items:      convertAll(page.Items, toNotification),
		NextCursor: page.NextCursor,
	}, nil
}

func toNotification(notification store.Notification) openapi.Notification {
	return openapi.Notification{
		ID:       notification.ID,
		Type:     openapi.NotificationType(notification.Type),
		CoupleID: notification.CoupleID,
		RefID:    notification.RefID,
		SentAt:   notification.SentAt,
		Read:     notification.IsRead,
	}
}
