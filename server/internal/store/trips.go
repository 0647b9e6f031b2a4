package store

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"twofoil/server/internal/apperror"
)

var errTripNotFound = apperror.New(apperror.NotFound, "id does not identify a trip of the caller's couple")

// TripDetails holds the fields of a trip that either partner edits.
type TripDetails struct {
	Title     *string
	StartDate time.Time
	EndDate   *time.Time
	Note      *string
}

// Trip is a visit to an open country.
type Trip struct {
	ID       uuid.UUID
	CoupleID uuid.UUID
	Iso2     string
	TripDetails
	CreatedBy uuid.UUID
}

func (d TripDetails) checkDates() error {
	if d.EndDate != nil && d.EndDate.Before(d.StartDate) {
		return apperror.New(apperror.InvalidRequest, "endDate: must not be before startDate")
	}
	return nil
}

// ListTrips returns the couple's trips, latest start date first. A nil iso2 selects every country.
func (s *Store) ListTrips(ctx context.Context, caller Caller, iso2 *string) ([]Trip, error) {
	query, err := filterByCountry[Trip](s.db, caller, iso2)
	if err != nil {
		return nil, err
	}
	return query.Order("start_date DESC, id").Find(ctx)
}

// CreateTrip adds a trip to an open country. Repeating it returns the stored trip.
func (s *Store) CreateTrip(ctx context.Context, caller Caller, trip Trip) (Trip, error) {
	if err := trip.checkDates(); err != nil {
		return Trip{}, err
	}
	err := s.runInCoupleTransaction(ctx, caller, func(tx coupleTransaction) error {
		stored, err := findOne(ctx, tx.queryTrip(trip.ID))
		if err != nil {
			return err
		}
		if stored != nil {
			trip = *stored
			return nil
		}
		if err := tx.checkCountryOpen(ctx, trip.Iso2); err != nil {
			return err
		}
		trip.CoupleID, trip.CreatedBy = tx.coupleID, caller.UserID
		tx.invalidateForCouple(ResourceTrips)
		return insertWithClientID(ctx, tx.transaction, &trip)
	})
	return trip, err
}

// UpdateTrip applies a change to a trip, and moves its memories on the timeline.
func (s *Store) UpdateTrip(ctx context.Context, caller Caller, id uuid.UUID, applyChange func(*TripDetails)) (Trip, error) {
	var trip Trip
	err := s.runInCoupleTransaction(ctx, caller, func(tx coupleTransaction) (err error) {
		if trip, err = requireOne(ctx, tx.queryTrip(id), errTripNotFound); err != nil {
			return err
		}
		applyChange(&trip.TripDetails)
		if err := trip.checkDates(); err != nil {
			return err
		}
		if _, err := tx.queryTrip(id).Select("title", "start_date", "end_date", "note").Updates(ctx, trip); err != nil {
			return err
		}
		tx.invalidateForCouple(ResourceTrips, ResourceMemories)
		_, err = gorm.G[Memory](tx.db).Where("trip_id = ? AND timeline_date <> ?", id, trip.StartDate).
			Update(ctx, "timeline_date", trip.StartDate)
		return err
	})
	return trip, err
}

// DeleteTrip deletes a trip and keeps its memories.
func (s *Store) DeleteTrip(ctx context.Context, caller Caller, id uuid.UUID) error {
	return s.runInCoupleTransaction(ctx, caller, func(tx coupleTransaction) error {
		if _, err := requireOne(ctx, tx.queryTrip(id), errTripNotFound); err != nil {
			return err
		}
		if err := tx.detachMemoriesFromTrips("id = ?", id); err != nil {
			return err
		}
		tx.invalidateForCouple(ResourceTrips, ResourceMemories)
		_, err := tx.queryTrip(id).Delete(ctx)
		return err
	})
}

func (tx coupleTransaction) queryTrip(id uuid.UUID) gorm.ChainInterface[Trip] {
	return gorm.G[Trip](tx.db).Where("id = ? AND couple_id = ?", id, tx.coupleID)
}

// detachMemoriesFromTrips returns the memories of the matching trips to their posting dates.
func (tx *transaction) detachMemoriesFromTrips(tripCondition string, arguments ...any) error {
	return tx.db.Exec(`
		UPDATE memories SET trip_id = NULL, timeline_date = posted_on
		WHERE trip_id IN (SELECT id FROM trips WHERE ?)`, gorm.Expr(tripCondition, arguments...)).Error
}
