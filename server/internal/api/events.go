package api

import (
	"context"
	"encoding/json"
	"log/slog"
	"time"

	"github.com/google/uuid"

	"twofoil/server/internal/push"
	"twofoil/server/internal/realtime"
	"twofoil/server/internal/store"
)

const pushTimeout = 10 * time.Second

// EventDispatcher passes the store's committed events to the sockets and the push sender.
type EventDispatcher struct {
	Broker     *realtime.Broker
	PushSender push.Sender
	Logger     *slog.Logger
}

// Dispatch never blocks, and a failed delivery is only logged.
func (d EventDispatcher) Dispatch(storeEvent store.Event) {
	switch event := storeEvent.(type) {
	case store.InvalidationEvent:
		resources := convertSlice(event.Resources, func(resource store.Resource) ServerEventResources { return ServerEventResources(resource) })
		d.publishEvent(event.UserIDs, ServerEvent{Type: ServerEventTypeInvalidate, Resources: &resources})
	case store.NotificationEvent:
		notification := toNotification(event.Notification)
		d.publishEvent([]uuid.UUID{event.Notification.UserID}, ServerEvent{Type: ServerEventTypeNotification, Notification: &notification})
		go d.sendPush(event)
	case store.RevocationEvent:
		d.Broker.Publish(realtime.Envelope{UserIDs: []uuid.UUID{event.UserID}, IsRevocation: true, SessionID: event.SessionID})
	}
}

func (d EventDispatcher) publishEvent(userIDs []uuid.UUID, event ServerEvent) {
	payload, err := json.Marshal(event)
	if err != nil {
		d.Logger.Error("event dropped: encoding failed", "type", event.Type, "error", err)
		return
	}
	d.Broker.Publish(realtime.Envelope{UserIDs: userIDs, Payload: payload})
}

func (d EventDispatcher) sendPush(event store.NotificationEvent) {
	ctx, cancel := context.WithTimeout(context.Background(), pushTimeout)
	defer cancel()
	notification := event.Notification
	err := d.PushSender.Send(ctx, push.Message{
		UserID:      notification.UserID,
		DeviceToken: event.PushToken,
		Type:        string(notification.Type),
		Iso2:        notification.Iso2,
		MemoryID:    notification.MemoryID,
	})
	if err != nil {
		d.Logger.Warn("push failed", "notification_id", notification.ID, "error", err)
	}
}
