package store

import (
	"context"
	"database/sql"
	"errors"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

var (
	snapshotOptions   = &sql.TxOptions{Isolation: sql.LevelRepeatableRead, ReadOnly: true}
	errPartnerChanged = errors.New("partner changed before the users were locked")
)

// Account is a user with their current or most recent couple.
type Account struct {
	User User
	// Couple is pending or active.
	Couple     *Couple
	Partner    *User
	InviteCode *InviteCode
	// DissolvedCouple is the latest one inside RetentionPeriod, and nil beside an active couple.
	DissolvedCouple *Couple
	// FormerPartner is the other member of DissolvedCouple, and nil once their account is deleted.
	FormerPartner *User
}

// GetAccount reads a user's account from one snapshot.
func (s *Store) GetAccount(ctx context.Context, userID uuid.UUID) (Account, error) {
	var account Account
	err := s.db.WithContext(ctx).Transaction(func(db *gorm.DB) (err error) {
		account.User, err = requireOne(ctx, gorm.G[User](db).Where("id = ?", userID), errSessionNotValid)
		if err != nil {
			return err
		}
		account.Couple, err = findOne(ctx, gorm.G[Couple](db).Where("id = ?", account.User.CoupleID))
		if err != nil {
			return err
		}
		if account.Couple.isActive() {
			account.Partner, err = findPartner(ctx, db, account.Couple, userID)
			return err
		}
		return s.loadUnpairedAccount(ctx, db, &account)
	}, snapshotOptions)
	return account, err
}

func (s *Store) loadUnpairedAccount(ctx context.Context, db *gorm.DB, account *Account) (err error) {
	userID, now := account.User.ID, s.now()
	account.InviteCode, err = findOne(ctx, gorm.G[InviteCode](db).
		Where("created_by = ? AND used_at IS NULL AND expires_at > ?", userID, now))
	if err != nil {
		return err
	}
	account.DissolvedCouple, err = findOne(ctx, gorm.G[Couple](db).
		Where("? IN (member_a, member_b) AND dissolved_at > ?", userID, now.Add(-RetentionPeriod)).
		Order("dissolved_at DESC").Limit(1))
	if err != nil || account.DissolvedCouple == nil {
		return err
	}
	account.FormerPartner, err = findPartner(ctx, db, account.DissolvedCouple, userID)
	return err
}

func findPartner(ctx context.Context, db *gorm.DB, couple *Couple, userID uuid.UUID) (*User, error) {
	return findOne(ctx, gorm.G[User](db).Where("id = ?", couple.getPartnerID(userID)))
}

// DeleteAccount dissolves the caller's active couple and deletes the caller's records and media.
func (s *Store) DeleteAccount(ctx context.Context, caller Caller) error {
	for {
		err := s.runInTransaction(ctx, func(tx *transaction) error {
			user, err := tx.lockUserWithPartner(ctx, caller.UserID)
			if err != nil {
				return err
			}
			if err := tx.leaveAllCouples(ctx, user.ID); err != nil {
				return err
			}
			return s.deleteUser(tx, user)
		})
		if !errors.Is(err, errPartnerChanged) {
			return err
		}
	}
}

func (tx *transaction) lockUserWithPartner(ctx context.Context, userID uuid.UUID) (User, error) {
	expectedIDs, err := tx.listUserAndPartnerIDs(ctx, userID)
	if err != nil {
		return User{}, err
	}
	users, err := tx.lockUsers(ctx, expectedIDs)
	if err != nil {
		return User{}, err
	}
	user, exists := users[userID]
	if !exists {
		return User{}, errSessionNotValid
	}
	actualIDs, err := tx.listUserAndPartnerIDs(ctx, userID)
	if err == nil && !slices.Equal(expectedIDs, actualIDs) {
		return User{}, errPartnerChanged
	}
	return user, err
}

// leaveAllCouples dissolves the active couple, and deletes the couples that have no other member.
func (tx *transaction) leaveAllCouples(ctx context.Context, userID uuid.UUID) error {
	couples, err := gorm.G[Couple](tx.db, rowLock).Where("? IN (member_a, member_b)", userID).Order("id").Find(ctx)
	if err != nil {
		return err
	}
	for _, couple := range couples {
		switch partnerID := couple.getPartnerID(userID); {
		case partnerID == nil:
			err = tx.db.Delete(&couple).Error
		case couple.isActive():
			err = tx.dissolveCouple(ctx, couple, userID)
		default:
			tx.invalidateResources([]uuid.UUID{*partnerID}, ResourceMe)
		}
		if err != nil {
			return err
		}
	}
	return nil
}

// deleteUser relies on foreign keys for every table that has the user's id.
func (s *Store) deleteUser(tx *transaction, user User) error {
	if err := tx.detachMemoriesFromTrips("created_by = ?", user.ID); err != nil {
		return err
	}
	emailHash := s.computeHash(user.Email)
	if err := tx.db.Delete(&passcode{EmailHash: emailHash}).Error; err != nil {
		return err
	}
	subjectHashes := []string{emailHash, s.computeHash(user.ID.String())}
	if err := tx.db.Where("subject_hash IN ?", subjectHashes).Delete(&rateCounter{}).Error; err != nil {
		return err
	}
	tx.addEvent(RevocationEvent{UserID: user.ID})
	return tx.db.Delete(&user).Error
}
