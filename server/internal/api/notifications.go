package api

import (
	"context"

	"twofoil/server/internal/store"
)

func (h *handlers) ListNotifications(ctx context.Context, _ ListNotificationsRequestObject) (ListNotificationsResponseObject, error) {
	notifications, err := h.Store.ListNotifications(ctx, getCaller(ctx))
	return ListNotifications200JSONResponse{Notifications: convertSlice(notifications, toNotification)}, err
}

func (h *handlers) MarkNotificationsRead(ctx context.Context, request MarkNotificationsReadRequestObject) (MarkNotificationsReadResponseObject, error) {
	return MarkNotificationsRead204Response{}, h.Store.MarkNotificationsRead(ctx, getCaller(ctx), request.Body.Ids)
}

func toNotification(stored store.Notification) Notification {
	notification := Notification{ID: stored.ID, Type: NotificationType(stored.Type), CreatedAt: stored.CreatedAt}
	notification.Payload.Iso2, notification.Payload.MemoryID = stored.Iso2, stored.MemoryID
	return notification
}
