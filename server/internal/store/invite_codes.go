package store

import (
	"cmp"
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"twofoil/server/internal/apperror"
)

// InviteCodeLifetime is how long an invite code can be used.
const InviteCodeLifetime = 48 * time.Hour

const (
	inviteCodeAlphabet = "ABCDEFGHJKLMNPQRSTUVWXYZ"
	inviteCodeLength   = 8
)

var (
	errAlreadyPaired = apperror.New(apperror.AlreadyPaired, "caller already has an active couple")
	errInvalidCode   = apperror.New(apperror.InvalidCode, "code is unknown, expired or used")
	errOwnCode       = apperror.New(apperror.OwnCode, "code was created by the caller")
)

// InviteCode lets one user join its creator.
type InviteCode struct {
	Code      string `gorm:"primaryKey"`
	CoupleID  uuid.UUID
	CreatedBy uuid.UUID
	ExpiresAt time.Time
	UsedAt    *time.Time
}

// CreateInviteCode replaces the caller's invite code.
func (s *Store) CreateInviteCode(ctx context.Context, caller Caller) (InviteCode, error) {
	var invite InviteCode
	err := s.runInTransaction(ctx, func(tx *transaction) error {
		couple, err := tx.lockOrCreateOwnCouple(ctx, caller.UserID)
		if err != nil {
			return err
		}
		if couple.isActive() {
			return errAlreadyPaired
		}
		if _, err := gorm.G[InviteCode](tx.db).Where("created_by = ?", caller.UserID).Delete(ctx); err != nil {
			return err
		}
		invite = InviteCode{CoupleID: couple.ID, CreatedBy: caller.UserID, ExpiresAt: tx.now.Add(InviteCodeLifetime)}
		return tx.insertWithUniqueCode(&invite)
	})
	return invite, err
}

func (tx *transaction) insertWithUniqueCode(invite *InviteCode) (err error) {
	for {
		if invite.Code, err = generateRandomCode(inviteCodeAlphabet, inviteCodeLength); err != nil {
			return err
		}
		result := tx.db.Clauses(ignoreOnConflict).Create(invite)
		if result.Error != nil || result.RowsAffected > 0 {
			return result.Error
		}
	}
}

// JoinCouple pairs the caller with the creator of a normalized code.
func (s *Store) JoinCouple(ctx context.Context, caller Caller, code string) error {
	var invite *InviteCode
	err := s.runInTransaction(ctx, func(tx *transaction) error {
		users, err := tx.lockJoinerAndInviter(ctx, caller.UserID, code)
		if err != nil {
			return err
		}
		joinerCouple, err := tx.lockOwnCouple(ctx, users[caller.UserID])
		if err != nil {
			return err
		}
		if joinerCouple.isActive() {
			return errAlreadyPaired
		}
		if err := s.checkRateLimit(ctx, tx.db, inviteFailureLimit, caller.UserID.String()); err != nil {
			return err
		}
		if invite, err = tx.findUsableInvite(ctx, code); err != nil {
			return err
		}
		if invite == nil {
			// errInvalidCode is not returned from here, because that would roll the counter back.
			return s.consumeRateLimit(ctx, tx.db, inviteFailureLimit, caller.UserID.String())
		}
		if invite.CreatedBy == caller.UserID {
			return errOwnCode
		}
		return tx.activateCouple(ctx, *invite, caller.UserID, joinerCouple)
	})
	if err == nil && invite == nil {
		return errInvalidCode
	}
	return err
}

func (tx *transaction) findUsableInvite(ctx context.Context, code string) (*InviteCode, error) {
	return findOne(ctx, gorm.G[InviteCode](tx.db).Where("code = ? AND used_at IS NULL AND expires_at > ?", code, tx.now))
}

// lockJoinerAndInviter reads the invite only to learn whom to lock. It may change until then.
func (tx *transaction) lockJoinerAndInviter(ctx context.Context, joinerID uuid.UUID, code string) (map[uuid.UUID]User, error) {
	invite, err := tx.findUsableInvite(ctx, code)
	if err != nil {
		return nil, err
	}
	userIDs := []uuid.UUID{joinerID}
	if invite != nil {
		userIDs = append(userIDs, invite.CreatedBy)
	}
	users, err := tx.lockUsers(ctx, userIDs)
	if _, exists := users[joinerID]; err == nil && !exists {
		return nil, errSessionNotValid
	}
	return users, err
}

// activateCouple restores the two users' dissolved couple if it is inside RetentionPeriod, and
// otherwise activates the inviter's pending couple. Their other pending couples are deleted.
func (tx *transaction) activateCouple(ctx context.Context, invite InviteCode, joinerID uuid.UUID, joinerCouple *Couple) error {
	memberIDs := []uuid.UUID{invite.CreatedBy, joinerID}
	inviterCouple, err := gorm.G[Couple](tx.db, rowLock).Where("id = ?", invite.CoupleID).Take(ctx)
	if err != nil {
		return err
	}
	couple, err := findOne(ctx, gorm.G[Couple](tx.db, rowLock).Where(
		"member_a IN ? AND member_b IN ? AND dissolved_at > ?", memberIDs, memberIDs, tx.now.Add(-RetentionPeriod)))
	if err != nil {
		return err
	}
	if couple == nil {
		couple = &Couple{ID: inviterCouple.ID, MemberA: inviterCouple.MemberA, MemberB: &joinerID, CreatedAt: tx.now}
	}
	couple.Status, couple.DissolvedAt, couple.DissolvedBy = CoupleActive, nil, nil
	couple.Anniversary = cmp.Or(couple.Anniversary, inviterCouple.Anniversary)
	if joinerCouple != nil {
		couple.Anniversary = cmp.Or(couple.Anniversary, joinerCouple.Anniversary)
	}
	if err := tx.db.Select("*").Updates(couple).Error; err != nil {
		return err
	}
	if err := tx.db.Model(&invite).Update("used_at", tx.now).Error; err != nil {
		return err
	}
	if _, err := gorm.G[User](tx.db).Where("id IN ?", memberIDs).Update(ctx, "couple_id", couple.ID); err != nil {
		return err
	}
	tx.invalidateResources(memberIDs, ResourceMe)
	_, err = gorm.G[Couple](tx.db).Where("member_a IN ? AND status = 'pending'", memberIDs).Delete(ctx)
	return err
}
