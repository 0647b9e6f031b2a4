// Command server is the production entry of the Twofoil API.
package main

import (
	"context"
	"fmt"
	"log/slog"
	"os"
	"os/signal"
	"runtime/debug"
	"syscall"
	"time"

	"github.com/caarlos0/env/v11"
	"github.com/redis/go-redis/v9"
	"golang.org/x/sync/errgroup"

	"twofoil/server/internal/app"
	"twofoil/server/internal/mail"
	"twofoil/server/internal/push"
)

type config struct {
	Port        int        `env:"PORT" envDefault:"8080"`
	MetricsPort int        `env:"METRICS_PORT" envDefault:"9090"`
	ListenHost  string     `env:"LISTEN_HOST"`
	LogLevel    slog.Level `env:"LOG_LEVEL" envDefault:"info"`
	// GCPercent is raised because the live heap is so small that Go's default of 100 collects
	// every few hundred requests.
	GCPercent int `env:"GOGC" envDefault:"400"`
	App       app.Config
	SMTP      mail.SMTPConfig
}

// redisLogger keeps go-redis from writing unstructured lines. It reports each failed dial, so its
// level is debug, and the broker warns of the outage.
type redisLogger struct{ logger *slog.Logger }

func (l redisLogger) Printf(ctx context.Context, format string, arguments ...any) {
	l.logger.DebugContext(ctx, fmt.Sprintf(format, arguments...))
}

func main() {
	var logLevel slog.LevelVar
	logger := slog.New(slog.NewJSONHandler(os.Stdout, &slog.HandlerOptions{Level: &logLevel}))
	slog.SetDefault(logger)
	redis.SetLogger(redisLogger{logger})
	if err := runServer(logger, &logLevel); err != nil {
		logger.Error("server failed", "error", err)
		os.Exit(1)
	}
}

func runServer(logger *slog.Logger, logLevel *slog.LevelVar) error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()

	settings, err := env.ParseAs[config]()
	if err != nil {
		return err
	}
	logLevel.Set(settings.LogLevel)
	debug.SetGCPercent(settings.GCPercent)
	mailSender, err := mail.NewSMTPSender(settings.SMTP)
	if err != nil {
		return err
	}
	server, err := app.New(ctx, settings.App, app.Dependencies{
		MailSender: mailSender,
		PushSender: push.StubSender{Logger: logger},
		Logger:     logger,
		Now:        time.Now,
	})
	if err != nil {
		return err
	}
	defer server.Close()

	apiListener, err := app.Listen(ctx, settings.ListenHost, settings.Port)
	if err != nil {
		return fmt.Errorf("listen on PORT: %w", err)
	}
	metricsListener, err := app.Listen(ctx, settings.ListenHost, settings.MetricsPort)
	if err != nil {
		return fmt.Errorf("listen on METRICS_PORT: %w", err)
	}
	logger.Info("server started", "address", apiListener.Addr().String(), "metrics_address", metricsListener.Addr().String())
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return server.Run(ctx, apiListener) })
	group.Go(func() error { return server.ServeMetrics(ctx, metricsListener) })
	return group.Wait()
}
