package store

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

const (
	// DigestDelay is how long a notification stays unread before it is sent by e-mail.
	DigestDelay = 15 * time.Minute
	// DigestInterval is the minimum time between two digests to one user.
	DigestInterval = 12 * time.Hour
)

// Digest is the content of one e-mail about unread notifications.
type Digest struct {
	Email         string
	PartnerName   string
	Notifications []Notification
}

// ListDigestRecipients returns the users for whom a digest is due.
func (s *Store) ListDigestRecipients(ctx context.Context) ([]User, error) {
	now := s.now()
	return gorm.G[User](s.db).
		Where("id IN (SELECT user_id FROM notifications WHERE is_digest_pending AND created_at <= ?)", now.Add(-DigestDelay)).
		Where("notify_email AND (digest_sent_at IS NULL OR digest_sent_at <= ?)", now.Add(-DigestInterval)).
		Find(ctx)
}

// DeliverDigest calls send for a user from ListDigestRecipients, unless another worker has done so.
// The digest is claimed first, so no lock is held during send. If send fails, it is due again.
func (s *Store) DeliverDigest(ctx context.Context, recipient User, send func(Digest) error) error {
	now := s.now()
	claimCount, err := gorm.G[User](s.db).
		Where("id = ? AND notify_email AND digest_sent_at IS NOT DISTINCT FROM ?", recipient.ID, recipient.DigestSentAt).
		Update(ctx, "digest_sent_at", now)
	if err != nil || claimCount == 0 {
		return err
	}
	digest, err := s.findDigest(ctx, recipient, now)
	if digest != nil {
		err = send(*digest)
	}
	// The outcome is recorded even if ctx ended during send.
	ctx = context.WithoutCancel(ctx)
	if digest == nil || err != nil {
		_, releaseErr := gorm.G[User](s.db).Where("id = ?", recipient.ID).Update(ctx, "digest_sent_at", recipient.DigestSentAt)
		return errors.Join(err, releaseErr)
	}
	return clearPendingDigest(ctx, s.db, recipient.ID, now)
}

// findDigest returns nil if the notifications have been read or the couple has been dissolved.
func (s *Store) findDigest(ctx context.Context, recipient User, now time.Time) (*Digest, error) {
	partner, err := findOne(ctx, gorm.G[User](s.db).Where("couple_id = ? AND id <> ?", recipient.CoupleID, recipient.ID))
	if partner == nil {
		return nil, err
	}
	notifications, err := filterPendingDigest(s.db, recipient.ID, now).Order("created_at, iso2").Find(ctx)
	if len(notifications) == 0 {
		return nil, err
	}
	return &Digest{Email: recipient.Email, PartnerName: partner.DisplayName, Notifications: notifications}, nil
}

func filterPendingDigest(db *gorm.DB, userID uuid.UUID, createdUntil time.Time) gorm.ChainInterface[Notification] {
	return gorm.G[Notification](db).Where("user_id = ? AND is_digest_pending AND created_at <= ?", userID, createdUntil)
}

func clearPendingDigest(ctx context.Context, db *gorm.DB, userID uuid.UUID, createdUntil time.Time) error {
	_, err := filterPendingDigest(db, userID, createdUntil).Update(ctx, "is_digest_pending", false)
	return err
}
