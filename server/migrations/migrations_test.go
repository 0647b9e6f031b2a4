package migrations_test

import (
	"testing"

	"github.com/pressly/goose/v3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"twofoil/server/internal/servertest"
	"twofoil/server/migrations"
)

func TestEveryForeignKeyLeadsAnIndex(t *testing.T) {
	var unindexedKeys string
	err := servertest.New(t).Database.QueryRowContext(t.Context(), `
		SELECT coalesce(string_agg(conname, ', '), '') FROM pg_constraint
		WHERE contype = 'f' AND NOT EXISTS (SELECT FROM pg_index WHERE indrelid = conrelid AND indkey[0] = conkey[1])`,
	).Scan(&unindexedKeys)
	require.NoError(t, err)
	assert.Empty(t, unindexedKeys)
}

func TestMigrationsCanBeRolledBackAndAppliedAgain(t *testing.T) {
	database := servertest.New(t).Database
	provider, err := goose.NewProvider(goose.DialectPostgres, database, migrations.Files)
	require.NoError(t, err)
	_, err = provider.DownTo(t.Context(), 0)
	require.NoError(t, err)
	assert.NoError(t, migrations.Apply(t.Context(), database))
}
