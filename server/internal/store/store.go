// Package store holds the models, rules and transactions of the API.
//
// Transactions lock users in id order, then couples. Locks are FOR NO KEY UPDATE, which does not
// block the foreign key checks of concurrent inserts.
package store

import (
	"context"
	"crypto/hmac"
	"crypto/sha256"
	"database/sql"
	"encoding/hex"
	"errors"
	"fmt"
	"time"

	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
	"gorm.io/gorm/logger"

	"twofoil/server/internal/apperror"
)

// Config holds the store's limits that an operator may change.
type Config struct {
	PasscodeSendsPerEmail int   `env:"PASSCODE_SENDS_PER_EMAIL" envDefault:"5"`
	PasscodeSendsPerIP    int   `env:"PASSCODE_SENDS_PER_IP" envDefault:"300"`
	CoupleQuotaBytes      int64 `env:"COUPLE_QUOTA_BYTES" envDefault:"214748364800"`
}

// Options holds what a Store depends on besides its database.
type Options struct {
	Config
	HashKey []byte
	Now     func() time.Time
	// Dispatch receives each event after its transaction has committed. It must not block.
	Dispatch func(Event)
}

// Store reads and writes PostgreSQL.
type Store struct {
	db      *gorm.DB
	options Options
}

var (
	rowLock            = clause.Locking{Strength: "NO KEY UPDATE"}
	replaceOnConflict  = clause.OnConflict{UpdateAll: true}
	ignoreOnConflict   = clause.OnConflict{DoNothing: true}
	errSessionNotValid = apperror.New(apperror.Unauthorized, "session is expired or revoked")
)

// New returns a Store on a migrated database.
func New(database *sql.DB, options Options) (*Store, error) {
	store := &Store{options: options}
	db, err := gorm.Open(postgres.New(postgres.Config{Conn: database}), &gorm.Config{
		SkipDefaultTransaction: true,
		NowFunc:                store.now,
		// GORM's log lines can contain users' text. Callers log the returned errors instead.
		Logger: logger.Discard,
	})
	if err != nil {
		return nil, fmt.Errorf("open GORM: %w", err)
	}
	store.db = db
	return store, nil
}

// Ping checks that PostgreSQL answers.
func (s *Store) Ping(ctx context.Context) error {
	return s.db.WithContext(ctx).Exec("SELECT 1").Error
}

// now has PostgreSQL's precision, so a time is the same before and after it is stored.
func (s *Store) now() time.Time {
	return s.options.Now().UTC().Truncate(time.Microsecond)
}

func (s *Store) computeHash(value string) string {
	mac := hmac.New(sha256.New, s.options.HashKey)
	mac.Write([]byte(value))
	return hex.EncodeToString(mac.Sum(nil))
}

type transaction struct {
	db     *gorm.DB
	now    time.Time
	events []Event
}

func (s *Store) runInTransaction(ctx context.Context, run func(*transaction) error) error {
	tx := &transaction{now: s.now()}
	err := s.db.WithContext(ctx).Transaction(func(db *gorm.DB) error {
		tx.db = db
		return run(tx)
	})
	if err != nil {
		return err
	}
	for _, event := range tx.events {
		s.options.Dispatch(event)
	}
	return nil
}

// findOne returns the query's row, or nil if it has none.
func findOne[T any](ctx context.Context, query gorm.ExecInterface[T]) (*T, error) {
	rows, err := query.Find(ctx)
	if err != nil || len(rows) == 0 {
		return nil, err
	}
	return &rows[0], nil
}

// requireOne returns the query's row, or missingError if it has none.
func requireOne[T any](ctx context.Context, query gorm.ExecInterface[T], missingError error) (T, error) {
	row, err := query.Take(ctx)
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return row, missingError
	}
	return row, err
}

// getConnection returns db's pool or transaction. The statements of PUT /scratch run on it directly,
// because GORM's SQL builder and reflection take a fifth of that request's processor time.
func getConnection(db *gorm.DB) gorm.ConnPool {
	return db.Statement.ConnPool
}

// scanRequiredRow fills targets, or returns missingError if the query has no row.
func scanRequiredRow(row *sql.Row, missingError error, targets ...any) error {
	err := row.Scan(targets...)
	if errors.Is(err, sql.ErrNoRows) {
		return missingError
	}
	return err
}

// insertWithClientID inserts a row whose id the client chose, and refuses an id that is in use.
func insertWithClientID[T any](ctx context.Context, tx *transaction, row *T) error {
	result := gorm.WithResult()
	if err := gorm.G[T](tx.db, ignoreOnConflict, result).Create(ctx, row); err != nil {
		return err
	}
	if result.RowsAffected == 0 {
		return apperror.New(apperror.Conflict, "id is already in use")
	}
	return nil
}
