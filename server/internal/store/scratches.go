package store

import (
	"context"

	"twofoil/server/internal/apperror"
)

// FinishThreshold is the progress at which a scratch is finished.
const FinishThreshold = 0.7

// PutScratch keeps the caller's highest progress. A write with an older revision changes nothing.
func (s *Store) PutScratch(ctx context.Context, caller Caller, iso2 string, progress float64, revision int32) (CountryState, error) {
	return s.updateCountryState(ctx, caller, iso2, func(tx coupleTransaction, state *CountryState) error {
		if revision < state.Revision || progress <= state.MyProgress {
			return nil
		}
		state.MyProgress = progress
		isNewlyFinished := state.MyFinishedAt == nil && progress >= FinishThreshold
		if isNewlyFinished {
			state.MyFinishedAt = &tx.now
		}
		if err := tx.saveScratch(ctx, *state); err != nil || !isNewlyFinished {
			return err
		}
		return tx.notifyFinish(ctx, *state)
	})
}

// DeleteScratch undoes the caller's scratch. The row stays, so that its revision outdates earlier writes.
func (s *Store) DeleteScratch(ctx context.Context, caller Caller, iso2 string) (CountryState, error) {
	return s.updateCountryState(ctx, caller, iso2, func(tx coupleTransaction, state *CountryState) error {
		if state.IsOpen() {
			return apperror.New(apperror.CountryOpen, "iso2 %s is open and cannot be undone", iso2)
		}
		state.MyProgress, state.MyFinishedAt = 0, nil
		state.Revision++
		if err := tx.saveScratch(ctx, *state); err != nil {
			return err
		}
		return tx.deleteNotifications(ctx, tx.partnerID, iso2, NotificationYourTurn)
	})
}

// MarkCountriesCelebrated records that the caller has seen the opening of the open countries in iso2s.
func (s *Store) MarkCountriesCelebrated(ctx context.Context, caller Caller, iso2s []string) error {
	return s.runInCoupleTransaction(ctx, caller, func(tx coupleTransaction) error {
		return tx.db.Exec(`
			UPDATE scratches SET is_celebrated = true
			WHERE couple_id = ? AND user_id = ? AND finished_at IS NOT NULL AND iso2 IN (
				SELECT iso2 FROM scratches
				WHERE couple_id = ? AND user_id = ? AND finished_at IS NOT NULL AND iso2 IN ?)`,
			tx.coupleID, caller.UserID, tx.coupleID, tx.partnerID, iso2s).Error
	})
}

func (tx coupleTransaction) saveScratch(ctx context.Context, state CountryState) error {
	tx.invalidateForCouple(ResourceStates)
	_, err := getConnection(tx.db).ExecContext(ctx, `
		INSERT INTO scratches (couple_id, iso2, user_id, progress, finished_at, revision, is_celebrated)
		VALUES ($1, $2, $3, $4, $5, $6, false)
		ON CONFLICT (couple_id, iso2, user_id) DO UPDATE
		SET progress = excluded.progress, finished_at = excluded.finished_at, revision = excluded.revision`,
		tx.coupleID, state.Iso2, tx.caller.UserID, state.MyProgress, state.MyFinishedAt, state.Revision)
	return err
}

func (tx coupleTransaction) notifyFinish(ctx context.Context, state CountryState) error {
	// The caller has done what these asked for, so they must not reach a banner or a digest.
	err := tx.deleteNotifications(ctx, tx.caller.UserID, state.Iso2, NotificationYourTurn, NotificationAskScratch)
	if err != nil {
		return err
	}
	if !state.IsOpen() {
		return tx.notifyUsers(ctx, Notification{Type: NotificationYourTurn, Iso2: state.Iso2}, tx.partnerID)
	}
	return tx.notifyUsers(ctx, Notification{Type: NotificationOpened, Iso2: state.Iso2}, tx.partnerID, tx.caller.UserID)
}
