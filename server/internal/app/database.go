package app

import (
	"context"
	"database/sql"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"
	"github.com/jackc/pgx/v5/stdlib"
)

const connectionMaxLifetime = time.Hour

// openDatabase returns a pool without connecting.
func openDatabase(config Config) (*sql.DB, error) {
	connectionConfig, err := pgx.ParseConfig(config.DatabaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	database := stdlib.OpenDB(*connectionConfig, stdlib.OptionAfterConnect(registerTextUUIDCodec))
	database.SetMaxOpenConns(config.DatabaseMaxConnections)
	database.SetMaxIdleConns(config.DatabaseMaxConnections)
	database.SetConnMaxLifetime(connectionMaxLifetime)
	return database, nil
}

// registerTextUUIDCodec sends a uuid.UUID as the string that its Value method returns. By default,
// pgx fails to encode that string as binary, formats an error, parses the string and tries again.
func registerTextUUIDCodec(_ context.Context, connection *pgx.Conn) error {
	codec := &pgtype.TextFormatOnlyCodec{Codec: pgtype.UUIDCodec{}}
	connection.TypeMap().RegisterType(&pgtype.Type{Name: "uuid", OID: pgtype.UUIDOID, Codec: codec})
	return nil
}
