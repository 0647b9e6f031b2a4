package store

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"twofoil/server/internal/apperror"
	"twofoil/server/internal/countries"
)

// CountryState is both partners' activity in one country, as one of them sees it.
type CountryState struct {
	Iso2              string
	MyProgress        float64
	MyFinishedAt      *time.Time
	Revision          int32
	IsCelebrated      bool
	PartnerProgress   float64
	PartnerFinishedAt *time.Time
	AskedAt           *time.Time
}

// IsOpen reports whether both partners have finished.
func (c CountryState) IsOpen() bool {
	return c.MyFinishedAt != nil && c.PartnerFinishedAt != nil
}

// GetOpenedAt returns the later of the two finish times, or nil while the country is not open.
func (c CountryState) GetOpenedAt() *time.Time {
	if !c.IsOpen() {
		return nil
	}
	if c.MyFinishedAt.After(*c.PartnerFinishedAt) {
		return c.MyFinishedAt
	}
	return c.PartnerFinishedAt
}

// GetNextAskAt returns when the latest ask stops blocking another, or nil without an ask.
func (c CountryState) GetNextAskAt() *time.Time {
	if c.AskedAt == nil {
		return nil
	}
	return new(c.AskedAt.Add(AskInterval))
}

// ListCountryStates returns the countries with any activity, and none without an active couple.
func (s *Store) ListCountryStates(ctx context.Context, caller Caller) ([]CountryState, error) {
	if caller.ActiveCoupleID == nil {
		return nil, nil
	}
	return queryCountryStates(s.db, caller.UserID, gorm.Expr("couple_id = ?", caller.ActiveCoupleID)).Find(ctx)
}

func queryCountryStates(db *gorm.DB, userID uuid.UUID, condition any) gorm.ExecInterface[CountryState] {
	return gorm.G[CountryState](db).Raw(`
		SELECT iso2,
			coalesce(mine.progress, 0) AS my_progress, mine.finished_at AS my_finished_at,
			coalesce(mine.revision, 0) AS revision, coalesce(mine.is_celebrated, false) AS is_celebrated,
			coalesce(partner.progress, 0) AS partner_progress, partner.finished_at AS partner_finished_at,
			ask.sent_at AS asked_at
		FROM (SELECT * FROM scratches WHERE ? AND user_id = ?) AS mine
		FULL JOIN (SELECT * FROM scratches WHERE ? AND user_id <> ?) AS partner USING (iso2)
		FULL JOIN (SELECT * FROM ask_requests WHERE ? AND from_user = ?) AS ask USING (iso2)
		ORDER BY iso2`, condition, userID, condition, userID, condition, userID)
}

func (tx coupleTransaction) getCountryState(ctx context.Context, iso2 string) (CountryState, error) {
	condition := gorm.Expr("couple_id = ? AND iso2 = ?", tx.coupleID, iso2)
	state, err := findOne(ctx, queryCountryStates(tx.db, tx.caller.UserID, condition))
	if state == nil {
		return CountryState{Iso2: iso2}, err
	}
	return *state, nil
}

// updateCountryState passes a country's state to update under the couple's lock, and returns it.
func (s *Store) updateCountryState(
	ctx context.Context, caller Caller, iso2 string, update func(coupleTransaction, *CountryState) error,
) (CountryState, error) {
	var state CountryState
	if err := checkCountry(iso2); err != nil {
		return state, err
	}
	err := s.runInCoupleTransaction(ctx, caller, func(tx coupleTransaction) (err error) {
		if state, err = tx.getCountryState(ctx, iso2); err != nil {
			return err
		}
		return update(tx, &state)
	})
	return state, err
}

func (tx coupleTransaction) checkCountryOpen(ctx context.Context, iso2 string) error {
	if err := checkCountry(iso2); err != nil {
		return err
	}
	state, err := tx.getCountryState(ctx, iso2)
	if err == nil && !state.IsOpen() {
		return apperror.New(apperror.CountryNotOpen, "iso2 %s is not open", iso2)
	}
	return err
}

func checkCountry(iso2 string) error {
	if !countries.IsKnown(iso2) {
		return apperror.New(apperror.InvalidRequest, "iso2: %s is not a known country", iso2)
	}
	return nil
}

// filterByCountry restricts a query to a couple and, unless iso2 is nil, to one country.
func filterByCountry[T any](db *gorm.DB, caller Caller, iso2 *string) (gorm.ChainInterface[T], error) {
	coupleID, err := caller.requireCoupleID()
	if err != nil {
		return nil, err
	}
	query := gorm.G[T](db).Where("couple_id = ?", coupleID)
	if iso2 == nil {
		return query, nil
	}
	return query.Where("iso2 = ?", *iso2), checkCountry(*iso2)
}
