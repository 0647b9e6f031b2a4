package store

import (
	"context"
	"crypto/hmac"
	"errors"
	"time"

	"gorm.io/gorm"

	"twofoil/server/internal/apperror"
)

// PasscodeLifetime is how long a passcode can be used.
const PasscodeLifetime = 10 * time.Minute

const (
	passcodeAlphabet    = "0123456789"
	passcodeLength      = 6
	maxPasscodeAttempts = 5
)

var errInvalidPasscode = apperror.New(apperror.InvalidPasscode, "code is incorrect or expired")

type passcode struct {
	EmailHash    string `gorm:"primaryKey"`
	CodeHash     string
	AttemptCount int
	ExpiresAt    time.Time
}

// DeliverPasscode passes a new passcode for a normalized email to send, and then replaces any earlier
// one. If send fails, the earlier passcode stays valid and the attempt counts only against the IP limit.
func (s *Store) DeliverPasscode(ctx context.Context, email, clientNetwork string, send func(code string) error) error {
	ipLimit := rateLimit{action: "passcodes per IP address", maxCount: s.options.PasscodeSendsPerIP, window: time.Hour}
	if err := s.consumeRateLimit(ctx, s.db, ipLimit, clientNetwork); err != nil {
		return err
	}
	emailLimit := rateLimit{action: "passcodes per email", maxCount: s.options.PasscodeSendsPerEmail, window: time.Hour}
	if err := s.consumeRateLimit(ctx, s.db, emailLimit, email); err != nil {
		return err
	}
	code, err := generateRandomCode(passcodeAlphabet, passcodeLength)
	if err != nil {
		return err
	}
	if err := send(code); err != nil {
		return errors.Join(err, s.refundRateLimit(ctx, emailLimit, email))
	}
	return gorm.G[passcode](s.db, replaceOnConflict).Create(ctx, &passcode{
		EmailHash: s.computeHash(email),
		CodeHash:  s.computePasscodeHash(email, code),
		ExpiresAt: s.now().Add(PasscodeLifetime),
	})
}

// ConsumePasscode deletes the email's passcode if code matches it, and otherwise counts a failure.
func (s *Store) ConsumePasscode(ctx context.Context, email, code string) error {
	var isMatch bool
	err := s.runInTransaction(ctx, func(tx *transaction) error {
		stored, err := findOne(ctx, gorm.G[passcode](tx.db, rowLock).Where("email_hash = ?", s.computeHash(email)))
		if err != nil {
			return err
		}
		if err := s.checkRateLimit(ctx, tx.db, passcodeFailureLimit, email); err != nil {
			return err
		}
		if stored == nil || stored.AttemptCount >= maxPasscodeAttempts || !stored.ExpiresAt.After(tx.now) {
			return errInvalidPasscode
		}
		isMatch = hmac.Equal([]byte(stored.CodeHash), []byte(s.computePasscodeHash(email, code)))
		if isMatch {
			return tx.db.Delete(stored).Error
		}
		// A mismatch is not returned from here, because that would roll the counters back.
		if err := tx.db.Model(stored).Update("attempt_count", stored.AttemptCount+1).Error; err != nil {
			return err
		}
		return s.consumeRateLimit(ctx, tx.db, passcodeFailureLimit, email)
	})
	if err == nil && !isMatch {
		return errInvalidPasscode
	}
	return err
}

func (s *Store) computePasscodeHash(email, code string) string {
	return s.computeHash(email + " " + code)
}
