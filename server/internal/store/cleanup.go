package store

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

const (
	cleanupBatchSize = 1000
	// purgeBatchSize is 1 because one couple can cascade to tens of thousands of rows.
	purgeBatchSize = 1
)

type objectDeletion struct {
	Key             uuid.UUID `gorm:"primaryKey"`
	UploadCreatedAt time.Time
}

// DeleteExpiredRecords deletes expired passcodes, invite codes, sessions, counters and unused uploads.
func (s *Store) DeleteExpiredRecords(ctx context.Context) error {
	now := s.now()
	isExpired := gorm.Expr("expires_at <= ?", now)
	isAbandoned := gorm.Expr("NOT is_attached AND created_at <= ?", now.Add(-UnattachedUploadLifetime))
	return errors.Join(
		s.deleteInBatches(ctx, "passcodes", isExpired, cleanupBatchSize),
		s.deleteInBatches(ctx, "invite_codes", isExpired, cleanupBatchSize),
		s.deleteInBatches(ctx, "sessions", isExpired, cleanupBatchSize),
		s.deleteInBatches(ctx, "rate_counters", isExpired, cleanupBatchSize),
		s.deleteInBatches(ctx, "uploads", isAbandoned, cleanupBatchSize),
	)
}

// PurgeDissolvedCouples deletes the couples that were dissolved RetentionPeriod ago, with their data.
func (s *Store) PurgeDissolvedCouples(ctx context.Context) error {
	return s.deleteInBatches(ctx, "couples", gorm.Expr("dissolved_at <= ?", s.now().Add(-RetentionPeriod)), purgeBatchSize)
}

// deleteInBatches commits each batch. It skips rows that a request has locked, such as a couple that
// is being restored, and a later run checks them again.
func (s *Store) deleteInBatches(ctx context.Context, tableName string, condition clause.Expr, batchSize int) error {
	table := clause.Table{Name: tableName}
	for {
		result := s.db.WithContext(ctx).Exec(
			"DELETE FROM ? WHERE ctid = ANY (ARRAY (SELECT ctid FROM ? WHERE ? LIMIT ? FOR UPDATE SKIP LOCKED))",
			table, table, condition, batchSize)
		if result.Error != nil || result.RowsAffected < int64(batchSize) {
			return result.Error
		}
	}
}

// DrainObjectDeletions passes the keys of deleted uploads that are at least minAge old to
// deleteObjects. A key is forgotten only after deleteObjects has succeeded.
func (s *Store) DrainObjectDeletions(ctx context.Context, minAge time.Duration, deleteObjects func(context.Context, []uuid.UUID) error) error {
	for {
		var keys []uuid.UUID
		err := s.db.WithContext(ctx).Model(&objectDeletion{}).Where("upload_created_at <= ?", s.now().Add(-minAge)).
			Order("upload_created_at").Limit(cleanupBatchSize).Pluck("key", &keys).Error
		if err != nil || len(keys) == 0 {
			return err
		}
		if err := deleteObjects(ctx, keys); err != nil {
			return err
		}
		if _, err := gorm.G[objectDeletion](s.db).Where("key IN ?", keys).Delete(ctx); err != nil {
			return err
		}
	}
}
