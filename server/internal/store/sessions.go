package store

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"twofoil/server/internal/apperror"
)

// SessionLifetime is how long a session lasts after its creation or latest refresh.
const SessionLifetime = 180 * 24 * time.Hour

var (
	errCoupleRequired = apperror.New(apperror.CoupleRequired, "caller has no active couple")
	errCoupleMismatch = apperror.New(apperror.CoupleMismatch, "coupleId is not the caller's active couple")
)

// Session is one signed-in device.
type Session struct {
	ID        uuid.UUID
	UserID    uuid.UUID
	ExpiresAt time.Time
}

// Caller is the user of a request, as of its authentication.
type Caller struct {
	SessionID      uuid.UUID
	UserID         uuid.UUID
	ActiveCoupleID *uuid.UUID
	IsMemberA      bool
}

// CheckCouple fails unless coupleID, which a client sent, is the caller's active couple.
func (c Caller) CheckCouple(coupleID uuid.UUID) error {
	activeCoupleID, err := c.requireCoupleID()
	if err == nil && activeCoupleID != coupleID {
		return errCoupleMismatch
	}
	return err
}

func (c Caller) requireCoupleID() (uuid.UUID, error) {
	if c.ActiveCoupleID == nil {
		return uuid.Nil, errCoupleRequired
	}
	return *c.ActiveCoupleID, nil
}

// CreateSession signs a verified email in, and creates its user on the first sign-in.
func (s *Store) CreateSession(ctx context.Context, email string) (Session, error) {
	var session Session
	err := s.runInTransaction(ctx, func(tx *transaction) error {
		userID, err := tx.upsertUser(ctx, email)
		if err != nil {
			return err
		}
		session = Session{ID: uuid.New(), UserID: userID, ExpiresAt: tx.now.Add(SessionLifetime)}
		return gorm.G[Session](tx.db).Create(ctx, &session)
	})
	return session, err
}

// GetCaller looks up a session that is neither expired nor revoked.
func (s *Store) GetCaller(ctx context.Context, sessionID uuid.UUID) (Caller, error) {
	row := getConnection(s.db).QueryRowContext(ctx, `
		SELECT sessions.id AS session_id, users.id AS user_id, couples.id AS active_couple_id,
			couples.member_a IS NOT DISTINCT FROM users.id AS is_member_a
		FROM sessions
		JOIN users ON users.id = sessions.user_id
		LEFT JOIN couples ON couples.id = users.couple_id AND couples.status = 'active'
		WHERE sessions.id = $1 AND sessions.expires_at > $2`, sessionID, s.now())
	var caller Caller
	err := scanRequiredRow(row, errSessionNotValid, &caller.SessionID, &caller.UserID, &caller.ActiveCoupleID, &caller.IsMemberA)
	return caller, err
}

// RefreshSession restarts the lifetime of the caller's session.
func (s *Store) RefreshSession(ctx context.Context, caller Caller) (Session, error) {
	return requireOne(ctx, gorm.G[Session](s.db).Raw(
		"UPDATE sessions SET expires_at = ? WHERE id = ? RETURNING *",
		s.now().Add(SessionLifetime), caller.SessionID), errSessionNotValid)
}

// DeleteSession revokes the caller's session. It also clears the push token, so that a phone that
// has signed out gets no notifications.
func (s *Store) DeleteSession(ctx context.Context, caller Caller) error {
	return s.runInTransaction(ctx, func(tx *transaction) error {
		if err := tx.db.Model(&User{ID: caller.UserID}).Update("push_token", nil).Error; err != nil {
			return err
		}
		tx.addEvent(RevocationEvent{UserID: caller.UserID, SessionID: &caller.SessionID})
		return tx.db.Delete(&Session{ID: caller.SessionID}).Error
	})
}
