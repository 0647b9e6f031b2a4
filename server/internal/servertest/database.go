package servertest

import (
	"cmp"
	"context"
	"database/sql"
	"net/url"
	"os"
	"strconv"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/peterldowns/pgtestdb"
	"github.com/peterldowns/pgtestdb/migrators/common"
	"github.com/stretchr/testify/require"

	"twofoil/server/migrations"
)

type migrator struct{}

func (migrator) Hash() (string, error) {
	return common.HashDirs(migrations.Files, "*.sql", ".")
}

func (migrator) Migrate(ctx context.Context, database *sql.DB, _ pgtestdb.Config) error {
	return migrations.Apply(ctx, database)
}

// CreateDatabase returns the URL of a new, migrated database on the server of TEST_DATABASE_URL.
// It is dropped after a test that passes.
func CreateDatabase(t testing.TB) string {
	t.Helper()
	parsed, err := pgx.ParseConfig(cmp.Or(os.Getenv("TEST_DATABASE_URL"), "postgres:///postgres"))
	require.NoError(t, err)
	// pgtestdb formats its URL without escaping, and the host may be a socket directory.
	options := url.Values{"host": {parsed.Host}, "user": {parsed.User}, "password": {parsed.Password}}
	return pgtestdb.Custom(t, pgtestdb.Config{
		DriverName:                "pgx",
		Host:                      "localhost",
		Port:                      strconv.Itoa(int(parsed.Port)),
		Database:                  parsed.Database,
		Options:                   options.Encode(),
		TestRole:                  &pgtestdb.Role{Username: parsed.User},
		ForceTerminateConnections: true,
	}, migrator{}).URL()
}

// CountRows returns the number of rows in a table.
func (s *Server) CountRows(table string) int {
	s.t.Helper()
	return s.countRowsContaining(table, "")
}

// ListTablesContaining returns the tables in which any column contains text. Empty text matches every row.
func (s *Server) ListTablesContaining(text string) []string {
	s.t.Helper()
	rows, err := s.Database.QueryContext(s.t.Context(),
		"SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'goose_db_version' ORDER BY tablename")
	require.NoError(s.t, err)
	defer rows.Close()
	var tables []string
	for rows.Next() {
		var table string
		require.NoError(s.t, rows.Scan(&table))
		if s.countRowsContaining(table, text) > 0 {
			tables = append(tables, table)
		}
	}
	require.NoError(s.t, rows.Err())
	return tables
}

func (s *Server) countRowsContaining(table, text string) int {
	query := "SELECT count(*) FROM " + pgx.Identifier{table}.Sanitize() + " AS record WHERE strpos(record::text, $1) > 0"
	var rowCount int
	require.NoError(s.t, s.Database.QueryRowContext(s.t.Context(), query, text).Scan(&rowCount))
	return rowCount
}

// LockRows locks every row of a table until the returned transaction ends.
func (s *Server) LockRows(table string) *sql.Tx {
	s.t.Helper()
	tx, err := s.Database.BeginTx(s.t.Context(), nil)
	require.NoError(s.t, err)
	_, err = tx.ExecContext(s.t.Context(), "SELECT FROM "+pgx.Identifier{table}.Sanitize()+" FOR UPDATE")
	require.NoError(s.t, err)
	return tx
}

// WaitForBlockedQueries waits until expectedCount queries are waiting for a lock.
func (s *Server) WaitForBlockedQueries(expectedCount int) {
	s.t.Helper()
	WaitUntil(s.t, func() bool {
		var queryCount int
		err := s.Database.QueryRowContext(s.t.Context(),
			"SELECT count(*) FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'").Scan(&queryCount)
		return err == nil && queryCount == expectedCount
	})
}
