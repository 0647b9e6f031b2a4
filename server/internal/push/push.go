// Package push defines the hand-over of notifications to a push provider.
package push

import (
	"context"
	"log/slog"

	"github.com/google/uuid"
)

// Message is one notification for a user's device. DeviceToken is nil until the app registers one.
type Message struct {
	UserID      uuid.UUID
	DeviceToken *string
	Type        string
	Iso2        string
	MemoryID    *uuid.UUID
}

// Sender delivers messages. A failure is logged and never fails the action that caused the message.
type Sender interface {
	Send(ctx context.Context, message Message) error
}

// StubSender is the production Sender until a provider is chosen. It delivers nothing.
type StubSender struct {
	Logger *slog.Logger
}

// Send logs the message at debug level.
func (s StubSender) Send(ctx context.Context, message Message) error {
	s.Logger.DebugContext(ctx, "push not delivered: no provider", "user_id", message.UserID, "type", message.Type)
	return nil
}
