package store

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"twofoil/server/internal/apperror"
)

// AskInterval is the minimum time between two asks of one sender for one country.
const AskInterval = 12 * time.Hour

type askRequest struct {
	CoupleID uuid.UUID `gorm:"primaryKey"`
	Iso2     string    `gorm:"primaryKey"`
	FromUser uuid.UUID `gorm:"primaryKey"`
	SentAt   time.Time
}

// AskPartner asks the caller's partner to scratch a country.
func (s *Store) AskPartner(ctx context.Context, caller Caller, iso2 string) (CountryState, error) {
	return s.updateCountryState(ctx, caller, iso2, func(tx coupleTransaction, state *CountryState) error {
		if state.PartnerFinishedAt != nil {
			return apperror.New(apperror.PartnerFinished, "partner has already finished iso2 %s", iso2)
		}
		if nextAskAt := state.GetNextAskAt(); nextAskAt != nil && nextAskAt.After(tx.now) {
			err := apperror.New(apperror.AlreadyAsked, "iso2 %s was asked for less than %s ago", iso2, AskInterval)
			err.RetryAfter = nextAskAt.Sub(tx.now)
			return err
		}
		state.AskedAt = &tx.now
		request := askRequest{CoupleID: tx.coupleID, Iso2: iso2, FromUser: caller.UserID, SentAt: tx.now}
		if err := gorm.G[askRequest](tx.db, replaceOnConflict).Create(ctx, &request); err != nil {
			return err
		}
		tx.invalidateResources([]uuid.UUID{caller.UserID}, ResourceStates)
		return tx.notifyUsers(ctx, Notification{Type: NotificationAskScratch, Iso2: iso2}, tx.partnerID)
	})
}
