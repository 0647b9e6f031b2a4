package store

import (
	"context"
	"fmt"
	"time"

	"gorm.io/gorm"

	"twofoil/server/internal/apperror"
	"twofoil/server/internal/countries"
)

// countryStatesTemplate is formatted with a condition on the rows. $1 is the id of the user who sees them.
const countryStatesTemplate = `
	SELECT iso2,
		coalesce(mine.progress, 0) AS my_progress, mine.finished_at AS my_finished_at,
		coalesce(mine.revision, 0) AS revision, coalesce(mine.is_celebrated, false) AS is_celebrated,
		coalesce(partner.progress, 0) AS partner_progress, partner.finished_at AS partner_finished_at,
		ask.sent_at AS asked_at
	FROM (SELECT * FROM scratches WHERE %[1]s AND user_id = $1) AS mine
	FULL JOIN (SELECT * FROM scratches WHERE %[1]s AND user_id <> $1) AS partner USING (iso2)
	FULL JOIN (SELECT * FROM ask_requests WHERE %[1]s AND from_user = $1) AS ask USING (iso2)
	ORDER BY iso2`

var (
	allCountryStatesQuery = fmt.Sprintf(countryStatesTemplate, "couple_id = $2")
	oneCountryStateQuery  = fmt.Sprintf(countryStatesTemplate, "couple_id = $2 AND iso2 = $3")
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
	return queryCountryStates(ctx, s.db, allCountryStatesQuery, caller.UserID, caller.ActiveCoupleID)
}

func (tx coupleTransaction) getCountryState(ctx context.Context, iso2 string) (CountryState, error) {
	states, err := queryCountryStates(ctx, tx.db, oneCountryStateQuery, tx.caller.UserID, tx.coupleID, iso2)
	if len(states) == 0 {
		return CountryState{Iso2: iso2}, err
	}
	return states[0], err
}

func queryCountryStates(ctx context.Context, db *gorm.DB, query string, arguments ...any) ([]CountryState, error) {
	rows, err := getConnection(db).QueryContext(ctx, query, arguments...)
	if err != nil {
		return nil, err
	}
	defer rows.Close()
	var states []CountryState
	for rows.Next() {
		var state CountryState
		err := rows.Scan(&state.Iso2, &state.MyProgress, &state.MyFinishedAt, &state.Revision, &state.IsCelebrated,
			&state.PartnerProgress, &state.PartnerFinishedAt, &state.AskedAt)
		if err != nil {
			return nil, err
		}
		states = append(states, state)
	}
	return states, rows.Err()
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
