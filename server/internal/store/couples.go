package store

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"twofoil/server/internal/apperror"
)

// RetentionPeriod is how long a dissolved couple can be restored.
const RetentionPeriod = 30 * 24 * time.Hour

// CoupleStatus is the stage of a couple.
type CoupleStatus string

// The stages of a couple. A pending couple has only MemberA.
const (
	CouplePending   CoupleStatus = "pending"
	CoupleActive    CoupleStatus = "active"
	CoupleDissolved CoupleStatus = "dissolved"
)

var errCoupleNotFound = apperror.New(apperror.NotFound, "coupleId does not identify a couple of the caller")

// Couple owns a map and an album. A member is nil once their account is deleted.
type Couple struct {
	ID          uuid.UUID
	MemberA     *uuid.UUID
	MemberB     *uuid.UUID
	Status      CoupleStatus
	Anniversary *time.Time
	CreatedAt   time.Time
	DissolvedAt *time.Time
	DissolvedBy *uuid.UUID
}

func (c *Couple) isActive() bool {
	return c != nil && c.Status == CoupleActive
}

func (c *Couple) getPartnerID(userID uuid.UUID) *uuid.UUID {
	if areIDsEqual(c.MemberA, &userID) {
		return c.MemberB
	}
	return c.MemberA
}

func (c *Couple) listMemberIDs() []uuid.UUID {
	var ids []uuid.UUID
	for _, id := range []*uuid.UUID{c.MemberA, c.MemberB} {
		if id != nil {
			ids = append(ids, *id)
		}
	}
	return ids
}

// coupleTransaction holds the lock of the caller's active couple.
type coupleTransaction struct {
	*transaction
	caller    Caller
	coupleID  uuid.UUID
	partnerID uuid.UUID
}

// runInCoupleTransaction serializes a couple's writes. It rechecks membership under the lock,
// because the couple may have been dissolved since the caller was authenticated.
func (s *Store) runInCoupleTransaction(ctx context.Context, caller Caller, run func(coupleTransaction) error) error {
	coupleID, err := caller.requireCoupleID()
	if err != nil {
		return err
	}
	return s.runInTransaction(ctx, func(tx *transaction) error {
		row := getConnection(tx.db).QueryRowContext(ctx, `
			SELECT member_a, member_b FROM couples
			WHERE id = $1 AND status = 'active' AND $2 IN (member_a, member_b)
			FOR NO KEY UPDATE`, coupleID, caller.UserID)
		var couple Couple
		if err := scanRequiredRow(row, errCoupleRequired, &couple.MemberA, &couple.MemberB); err != nil {
			return err
		}
		partnerID := *couple.getPartnerID(caller.UserID)
		return run(coupleTransaction{transaction: tx, caller: caller, coupleID: coupleID, partnerID: partnerID})
	})
}

func (tx coupleTransaction) invalidateForCouple(resources ...Resource) {
	tx.invalidateResources([]uuid.UUID{tx.caller.UserID, tx.partnerID}, resources...)
}

// SetAnniversary sets or clears the date on the caller's active or pending couple.
func (s *Store) SetAnniversary(ctx context.Context, caller Caller, anniversary *time.Time) error {
	if anniversary != nil && anniversary.After(getLatestCurrentDate(s.now())) {
		return apperror.New(apperror.FutureAnniversary, "anniversary must not be after today")
	}
	return s.runInTransaction(ctx, func(tx *transaction) error {
		couple, err := tx.lockOrCreateOwnCouple(ctx, caller.UserID)
		if err != nil {
			return err
		}
		tx.invalidateResources(couple.listMemberIDs(), ResourceMe)
		return tx.db.Model(couple).Update("anniversary", anniversary).Error
	})
}

// DissolveCouple ends both members' access to a couple. Repeating it changes nothing.
func (s *Store) DissolveCouple(ctx context.Context, caller Caller, coupleID uuid.UUID) error {
	const condition = "id = ? AND ? IN (member_a, member_b) AND status <> 'pending'"
	return s.runInTransaction(ctx, func(tx *transaction) error {
		couple, err := requireOne(ctx, gorm.G[Couple](tx.db).Where(condition, coupleID, caller.UserID), errCoupleNotFound)
		if err != nil {
			return err
		}
		if _, err := tx.lockUsers(ctx, couple.listMemberIDs()); err != nil {
			return err
		}
		couple, err = requireOne(ctx, gorm.G[Couple](tx.db, rowLock).Where(condition, coupleID, caller.UserID), errCoupleNotFound)
		if err != nil || !couple.isActive() {
			return err
		}
		return tx.dissolveCouple(ctx, couple, caller.UserID)
	})
}

// dissolveCouple requires the locks of both members and of the couple.
func (tx *transaction) dissolveCouple(ctx context.Context, couple Couple, dissolvedBy uuid.UUID) error {
	memberIDs := couple.listMemberIDs()
	_, err := gorm.G[Couple](tx.db).Where("id = ?", couple.ID).
		Updates(ctx, Couple{Status: CoupleDissolved, DissolvedAt: &tx.now, DissolvedBy: &dissolvedBy})
	if err != nil {
		return err
	}
	if _, err := gorm.G[User](tx.db).Where("id IN ?", memberIDs).Update(ctx, "couple_id", nil); err != nil {
		return err
	}
	tx.invalidateResources(memberIDs, ResourceMe)
	_, err = gorm.G[Notification](tx.db).Where("user_id IN ?", memberIDs).Delete(ctx)
	return err
}

// lockOwnCouple returns the locked user's pending or active couple, or nil.
func (tx *transaction) lockOwnCouple(ctx context.Context, user User) (*Couple, error) {
	return findOne(ctx, gorm.G[Couple](tx.db, rowLock).Where("id = ?", user.CoupleID))
}

func (tx *transaction) lockOrCreateOwnCouple(ctx context.Context, userID uuid.UUID) (*Couple, error) {
	user, err := tx.lockUser(ctx, userID)
	if err != nil {
		return nil, err
	}
	if user.CoupleID != nil {
		return tx.lockOwnCouple(ctx, user)
	}
	couple := &Couple{ID: uuid.New(), MemberA: &userID, Status: CouplePending, CreatedAt: tx.now}
	if err := gorm.G[Couple](tx.db).Create(ctx, couple); err != nil {
		return nil, err
	}
	return couple, tx.db.Model(&user).Update("couple_id", couple.ID).Error
}
