package store

import (
	"context"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

const maxDisplayNameLength = 30

// NotifyPrefs holds a user's notification toggles.
type NotifyPrefs struct {
	AskScratch bool
	YourTurn   bool
	Opened     bool
	Comment    bool
	Email      bool
}

// Profile holds the fields that a user edits.
type Profile struct {
	DisplayName   string
	HasChosenName bool
	AvatarKey     *uuid.UUID
	PushToken     *string
	NotifyPrefs   NotifyPrefs `gorm:"embedded;embeddedPrefix:notify_"`
}

// User is an account.
type User struct {
	ID    uuid.UUID
	Email string
	Profile
	// CoupleID is the user's pending or active couple.
	CoupleID     *uuid.UUID
	DigestSentAt *time.Time
	CreatedAt    time.Time
}

// UpdateProfile applies a change to the caller's profile, and deletes an avatar that it replaces.
func (s *Store) UpdateProfile(ctx context.Context, caller Caller, applyChange func(*Profile)) error {
	return s.runInTransaction(ctx, func(tx *transaction) error {
		user, err := tx.lockUser(ctx, caller.UserID)
		if err != nil {
			return err
		}
		previous := user.Profile
		applyChange(&user.Profile)
		isAvatarChanged := !areIDsEqual(previous.AvatarKey, user.AvatarKey)
		if isAvatarChanged {
			if err := tx.replaceAvatar(ctx, user, previous.AvatarKey); err != nil {
				return err
			}
		}
		if previous.NotifyPrefs.Email && !user.NotifyPrefs.Email {
			if err := clearPendingDigest(ctx, tx.db, user.ID, tx.now); err != nil {
				return err
			}
		}
		if err := tx.db.Select("*").Updates(&user).Error; err != nil {
			return err
		}
		if !isAvatarChanged && previous.DisplayName == user.DisplayName {
			return nil
		}
		memberIDs, err := tx.listUserAndPartnerIDs(ctx, user.ID)
		tx.invalidateResources(memberIDs, ResourceMe)
		return err
	})
}

func (tx *transaction) replaceAvatar(ctx context.Context, user User, previousKey *uuid.UUID) error {
	if user.AvatarKey != nil {
		avatar := Upload{Key: *user.AvatarKey, UserID: user.ID, Kind: KindAvatar}
		if err := tx.attachUpload(ctx, avatar, "avatarKey"); err != nil {
			return err
		}
	}
	if previousKey == nil {
		return nil
	}
	return tx.db.Delete(&Upload{Key: *previousKey}).Error
}

// upsertUser returns the id of the email's user, whose row stays locked against deletion.
func (tx *transaction) upsertUser(ctx context.Context, email string) (uuid.UUID, error) {
	localPart, _, _ := strings.Cut(email, "@")
	nameRunes := []rune(localPart)
	user := User{ID: uuid.New(), Email: email, CreatedAt: tx.now, Profile: Profile{
		DisplayName: string(nameRunes[:min(len(nameRunes), maxDisplayNameLength)]),
		NotifyPrefs: NotifyPrefs{AskScratch: true, YourTurn: true, Opened: true, Comment: true, Email: true},
	}}
	lockOnConflict := clause.OnConflict{
		Columns:   []clause.Column{{Name: "email"}},
		DoUpdates: clause.Assignments(map[string]any{"created_at": gorm.Expr("users.created_at")}),
	}
	returningID := clause.Returning{Columns: []clause.Column{{Name: "id"}}}
	err := gorm.G[User](tx.db, lockOnConflict, returningID).Create(ctx, &user)
	return user.ID, err
}

func (tx *transaction) lockUser(ctx context.Context, id uuid.UUID) (User, error) {
	return requireOne(ctx, gorm.G[User](tx.db, rowLock).Where("id = ?", id), errSessionNotValid)
}

// lockUsers locks in id order, and leaves out users who no longer exist.
func (tx *transaction) lockUsers(ctx context.Context, ids []uuid.UUID) (map[uuid.UUID]User, error) {
	users, err := gorm.G[User](tx.db, rowLock).Where("id IN ?", ids).Order("id").Find(ctx)
	usersByID := make(map[uuid.UUID]User, len(users))
	for _, user := range users {
		usersByID[user.ID] = user
	}
	return usersByID, err
}

// listUserAndPartnerIDs returns userID and, if there is one, the active partner's id, in id order.
func (tx *transaction) listUserAndPartnerIDs(ctx context.Context, userID uuid.UUID) ([]uuid.UUID, error) {
	var ids []uuid.UUID
	err := tx.db.WithContext(ctx).Model(&User{}).
		Where("id = ? OR couple_id = (SELECT couple_id FROM users WHERE id = ?)", userID, userID).
		Order("id").Pluck("id", &ids).Error
	return ids, err
}

func areIDsEqual(first, second *uuid.UUID) bool {
	if first == nil || second == nil {
		return first == second
	}
	return *first == *second
}
