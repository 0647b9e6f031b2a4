// Package app wires the server together for the production entry, the dev entry and the tests.
package app

import (
	"context"
	"crypto/hkdf"
	"crypto/sha256"
	"database/sql"
	"errors"
	"log/slog"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/redis/go-redis/v9"

	"twofoil/server/internal/api"
	"twofoil/server/internal/jobs"
	"twofoil/server/internal/mail"
	"twofoil/server/internal/media"
	"twofoil/server/internal/push"
	"twofoil/server/internal/realtime"
	"twofoil/server/internal/store"
	"twofoil/server/internal/token"
	"twofoil/server/migrations"
)

// Dependencies holds what differs between the entries.
type Dependencies struct {
	MailSender mail.Sender
	PushSender push.Sender
	Logger     *slog.Logger
	Now        func() time.Time
	Middleware []gin.HandlerFunc
}

// App is one server instance.
type App struct {
	Router   *gin.Engine
	Database *sql.DB
	Redis    *redis.Client
	Hub      *realtime.Hub
	Jobs     map[string]jobs.Job
	Registry *prometheus.Registry

	redisOptions redis.Options
	broker       *realtime.Broker
	logger       *slog.Logger
}

// New connects to PostgreSQL and migrates it. Redis, the storage and SMTP may be down at this time.
func New(ctx context.Context, config Config, dependencies Dependencies) (*App, error) {
	if err := config.validate(); err != nil {
		return nil, err
	}
	redisOptions, err := redis.ParseURL(config.RedisURL)
	if err != nil {
		// The parser's message can contain the password.
		return nil, errors.New("REDIS_URL must be a redis:// or rediss:// URL")
	}
	redisOptions.ContextTimeoutEnabled = true
	database, err := openDatabase(config)
	if err != nil {
		return nil, err
	}

	app := &App{
		Database:     database,
		Redis:        redis.NewClient(redisOptions),
		Hub:          realtime.NewHub(config.SocketsPerUser),
		Registry:     prometheus.NewRegistry(),
		redisOptions: *redisOptions,
		logger:       dependencies.Logger,
	}
	app.broker = realtime.NewBroker(app.Redis, app.Hub, app.logger)
	app.registerCollectors()
	if err := migrations.Apply(ctx, database); err != nil {
		return nil, errors.Join(err, app.Close())
	}
	if err := app.wireComponents(config, dependencies); err != nil {
		return nil, errors.Join(err, app.Close())
	}
	return app, nil
}

// Close releases the connections to PostgreSQL and Redis.
func (a *App) Close() error {
	return errors.Join(a.Database.Close(), a.Redis.Close())
}

func (a *App) wireComponents(config Config, dependencies Dependencies) error {
	hashKey, err := deriveKey(config.SecretKey, "hashes")
	if err != nil {
		return err
	}
	signer, err := NewSigner(config.SecretKey, dependencies.Now)
	if err != nil {
		return err
	}
	dispatcher := api.EventDispatcher{Broker: a.broker, PushSender: dependencies.PushSender, Logger: a.logger}
	dataStore, err := store.New(a.Database, store.Options{Config: config.Store, HashKey: hashKey, Now: dependencies.Now, Dispatch: dispatcher.Dispatch})
	if err != nil {
		return err
	}
	storage := media.NewStorage(config.Storage)
	a.Jobs = jobs.ListJobs(dataStore, storage, dependencies.MailSender)
	a.Router, err = api.NewRouter(config.API, api.Dependencies{
		Store:      dataStore,
		Storage:    storage,
		MailSender: dependencies.MailSender,
		Hub:        a.Hub,
		Signer:     signer,
		Now:        dependencies.Now,
		Logger:     a.logger,
		Registerer: a.Registry,
		Middleware: dependencies.Middleware,
	})
	return err
}

func (a *App) registerCollectors() {
	a.Registry.MustRegister(
		collectors.NewGoCollector(),
		collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}),
		collectors.NewDBStatsCollector(a.Database, "twofoil"),
		prometheus.NewGaugeFunc(
			prometheus.GaugeOpts{Name: "twofoil_sockets", Help: "Authenticated WebSocket connections."},
			func() float64 { return float64(a.Hub.CountSockets()) }),
	)
}

// NewSigner returns the token signer of a server whose SECRET_KEY is secretKey.
func NewSigner(secretKey string, now func() time.Time) (token.Signer, error) {
	key, err := deriveKey(secretKey, "tokens")
	return token.Signer{Key: key, Now: now}, err
}

func deriveKey(secretKey, purpose string) ([]byte, error) {
	return hkdf.Key(sha256.New, []byte(secretKey), nil, purpose, sha256.Size)
}
