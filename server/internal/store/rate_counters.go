package store

import (
	"context"
	"time"

	"gorm.io/gorm"

	"twofoil/server/internal/apperror"
)

// rateLimit allows maxCount events in a window that starts with the first of them.
type rateLimit struct {
	action   string
	maxCount int
	window   time.Duration
}

var (
	passcodeFailureLimit = rateLimit{action: "passcode failures", maxCount: 20, window: 24 * time.Hour}
	inviteFailureLimit   = rateLimit{action: "invite code failures", maxCount: 10, window: time.Hour}
	avatarUploadLimit    = rateLimit{action: "avatar uploads", maxCount: 30, window: time.Hour}
	exportDownloadLimit  = rateLimit{action: "album downloads", maxCount: 20, window: time.Hour}
)

type rateCounter struct {
	EventCount int
	ExpiresAt  time.Time
}

func (limit rateLimit) newError(retryAfter time.Duration) error {
	err := apperror.New(apperror.RateLimited, "limit of %d %s in %s reached", limit.maxCount, limit.action, limit.window)
	err.RetryAfter = retryAfter
	return err
}

// checkRateLimit fails if the subject has no events left, and counts nothing.
func (s *Store) checkRateLimit(ctx context.Context, db *gorm.DB, limit rateLimit, subject string) error {
	now := s.now()
	counter, err := findOne(ctx, gorm.G[rateCounter](db).Where(
		"subject_hash = ? AND action = ? AND expires_at > ?", s.computeHash(subject), limit.action, now))
	if err != nil {
		return err
	}
	if counter != nil && counter.EventCount >= limit.maxCount {
		return limit.newError(counter.ExpiresAt.Sub(now))
	}
	return nil
}

// consumeRateLimit counts one event, and fails if it exceeds the limit.
func (s *Store) consumeRateLimit(ctx context.Context, db *gorm.DB, limit rateLimit, subject string) error {
	now := s.now()
	counter, err := gorm.G[rateCounter](db).Raw(`
		INSERT INTO rate_counters AS counter (subject_hash, action, event_count, expires_at)
		VALUES (?, ?, 1, ?)
		ON CONFLICT (subject_hash, action) DO UPDATE SET
			event_count = CASE WHEN counter.expires_at > ? THEN counter.event_count + 1 ELSE 1 END,
			expires_at = CASE WHEN counter.expires_at > ? THEN counter.expires_at ELSE excluded.expires_at END
		RETURNING event_count, expires_at`,
		s.computeHash(subject), limit.action, now.Add(limit.window), now, now).Take(ctx)
	if err != nil {
		return err
	}
	if counter.EventCount > limit.maxCount {
		return limit.newError(counter.ExpiresAt.Sub(now))
	}
	return nil
}

// refundRateLimit reverses one consumeRateLimit.
func (s *Store) refundRateLimit(ctx context.Context, limit rateLimit, subject string) error {
	_, err := gorm.G[rateCounter](s.db).
		Where("subject_hash = ? AND action = ? AND event_count > 0", s.computeHash(subject), limit.action).
		Update(ctx, "event_count", gorm.Expr("event_count - 1"))
	return err
}
