package main

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"strings"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/johannesboyne/gofakes3/backend/s3afero"
	"github.com/redis/go-redis/v9"
	"github.com/redis/go-redis/v9/logging"

	"twofoil/server/dev/fake"
	"twofoil/server/internal/app"
)

const (
	connectTimeout = 10 * time.Second
	// undefinedDatabaseCode is the SQLSTATE invalid_catalog_name.
	undefinedDatabaseCode = "3D000"
)

// newUnreachableError returns one line, although a driver's error may have several.
func newUnreachableError(service, variable string, cause error) error {
	return fmt.Errorf("%s is not reachable: start it or set %s (%s)", service, variable, strings.Join(strings.Fields(cause.Error()), " "))
}

func prepareDatabase(ctx context.Context, databaseURL string) error {
	ctx, cancel := context.WithTimeout(ctx, connectTimeout)
	defer cancel()
	if err := createDatabaseIfMissing(ctx, databaseURL); err != nil {
		return newUnreachableError("PostgreSQL", "DATABASE_URL", err)
	}
	return nil
}

func createDatabaseIfMissing(ctx context.Context, databaseURL string) error {
	connectionConfig, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return err
	}
	connection, err := pgx.ConnectConfig(ctx, connectionConfig)
	if err == nil {
		return connection.Close(ctx)
	}
	if postgresError, isPostgresError := errors.AsType[*pgconn.PgError](err); !isPostgresError || postgresError.Code != undefinedDatabaseCode {
		return err
	}
	databaseName := pgx.Identifier{connectionConfig.Database}
	connectionConfig.Database = "postgres"
	if connection, err = pgx.ConnectConfig(ctx, connectionConfig); err != nil {
		return err
	}
	defer connection.Close(ctx)
	_, err = connection.Exec(ctx, "CREATE DATABASE "+databaseName.Sanitize())
	return err
}

func checkRedis(ctx context.Context, redisURL string) error {
	// go-redis would print a line for each failed dial.
	logging.Disable()
	options, err := redis.ParseURL(redisURL)
	if err != nil {
		return newUnreachableError("Redis", "REDIS_URL", err)
	}
	client := redis.NewClient(options)
	defer client.Close()
	if err := client.Ping(ctx).Err(); err != nil {
		return newUnreachableError("Redis", "REDIS_URL", err)
	}
	return nil
}

// startStorage serves fake object storage from DEV_DATA_DIRECTORY until the server is closed.
func startStorage(ctx context.Context, settings config) (*http.Server, error) {
	fileSystem, err := s3afero.FsPath(settings.DataDirectory, s3afero.FsPathCreateAll)
	if err != nil {
		return nil, fmt.Errorf("open DEV_DATA_DIRECTORY: %w", err)
	}
	backend, err := s3afero.MultiBucket(fileSystem, s3afero.MultiFsFlags(s3afero.FsPathCreateAll))
	if err != nil {
		return nil, fmt.Errorf("open DEV_DATA_DIRECTORY: %w", err)
	}
	handler, err := fake.NewStorageHandler(backend)
	if err != nil {
		return nil, err
	}
	listener, err := app.Listen(ctx, settings.getListenHost(), settings.StoragePort)
	if err != nil {
		return nil, fmt.Errorf("port %d is not available: set DEV_STORAGE_PORT (%w)", settings.StoragePort, err)
	}
	server := &http.Server{Handler: handler, ReadHeaderTimeout: connectTimeout}
	go func() { _ = server.Serve(listener) }()
	return server, nil
}
