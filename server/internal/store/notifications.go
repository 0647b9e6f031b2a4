package store

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// maxListedNotifications equals the number of ids that one POST /notifications/read accepts.
const maxListedNotifications = 1000

// NotificationType is the reason for a notification.
type NotificationType string

// The values of Notification.type in openapi.yaml.
const (
	NotificationAskScratch NotificationType = "askScratch"
	NotificationYourTurn   NotificationType = "yourTurn"
	NotificationOpened     NotificationType = "opened"
	NotificationComment    NotificationType = "comment"
)

// Notification is stored until its recipient has read it.
type Notification struct {
	ID              uuid.UUID
	UserID          uuid.UUID
	Type            NotificationType
	Iso2            string
	MemoryID        *uuid.UUID
	CommentID       *uuid.UUID
	IsDigestPending bool
	CreatedAt       time.Time
}

// ListNotifications returns the caller's unread notifications, oldest first.
func (s *Store) ListNotifications(ctx context.Context, caller Caller) ([]Notification, error) {
	return gorm.G[Notification](s.db).Where("user_id = ?", caller.UserID).
		Order("created_at, id").Limit(maxListedNotifications).Find(ctx)
}

// MarkNotificationsRead deletes those of ids that are the caller's.
func (s *Store) MarkNotificationsRead(ctx context.Context, caller Caller, ids []uuid.UUID) error {
	_, err := gorm.G[Notification](s.db).Where("user_id = ? AND id IN ?", caller.UserID, ids).Delete(ctx)
	return err
}

func (p NotifyPrefs) isEnabled(notificationType NotificationType) bool {
	switch notificationType {
	case NotificationAskScratch:
		return p.AskScratch
	case NotificationYourTurn:
		return p.YourTurn
	case NotificationOpened:
		return p.Opened
	case NotificationComment:
		return p.Comment
	}
	return false
}

// notifyUsers stores a copy of template for each recipient whose toggle is on.
func (tx *transaction) notifyUsers(ctx context.Context, template Notification, recipientIDs ...uuid.UUID) error {
	recipients, err := gorm.G[User](tx.db).Where("id IN ?", recipientIDs).Find(ctx)
	if err != nil {
		return err
	}
	var notifications []Notification
	for _, recipient := range recipients {
		if !recipient.NotifyPrefs.isEnabled(template.Type) {
			continue
		}
		notification := template
		notification.ID, notification.UserID, notification.CreatedAt = uuid.New(), recipient.ID, tx.now
		notification.IsDigestPending = recipient.NotifyPrefs.Email
		notifications = append(notifications, notification)
		tx.addEvent(NotificationEvent{Notification: notification, PushToken: recipient.PushToken})
	}
	if len(notifications) == 0 {
		return nil
	}
	return tx.db.Create(&notifications).Error
}

func (tx *transaction) deleteNotifications(ctx context.Context, userID uuid.UUID, iso2 string, types ...NotificationType) error {
	_, err := gorm.G[Notification](tx.db).Where("user_id = ? AND iso2 = ? AND type IN ?", userID, iso2, types).Delete(ctx)
	return err
}
