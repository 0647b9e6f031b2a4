// Command dev runs the API for development, with fake SMTP, object storage and push.
package main

import (
	"context"
	"fmt"
	"log/slog"
	"os"
	"os/signal"
	"syscall"
	"time"

	"github.com/gin-contrib/cors"
	"github.com/gin-gonic/gin"

	"twofoil/server/dev/fake"
	"twofoil/server/internal/app"
	"twofoil/server/internal/mail"
)

func main() {
	if err := runServer(); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runServer() error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()

	settings, err := loadConfig()
	if err != nil {
		return err
	}
	if err := prepareDatabase(ctx, settings.App.DatabaseURL); err != nil {
		return err
	}
	if err := checkRedis(ctx, settings.App.RedisURL); err != nil {
		return err
	}
	storageServer, err := startStorage(ctx, settings)
	if err != nil {
		return err
	}
	defer storageServer.Close()

	mailSender := &fake.MailSender{}
	mailSender.OnSend = func(message mail.Message) { fmt.Printf("E-mail to %s: %s\n", message.To, message.Subject) }
	server, err := app.New(ctx, settings.App, app.Dependencies{
		MailSender: mailSender,
		PushSender: &fake.PushSender{},
		Logger:     slog.New(slog.NewTextHandler(os.Stdout, &slog.HandlerOptions{Level: settings.LogLevel})),
		Now:        time.Now,
		Middleware: []gin.HandlerFunc{newCORSMiddleware()},
	})
	if err != nil {
		return err
	}
	defer server.Close()
	registerDevRoutes(server, mailSender)

	listener, err := app.Listen(ctx, settings.getListenHost(), settings.Port)
	if err != nil {
		return fmt.Errorf("port %d is not available: set PORT (%w)", settings.Port, err)
	}
	fmt.Printf("API listening on %s\n", settings.App.API.PublicURL)
	return server.Run(ctx, listener)
}

// newCORSMiddleware lets the browser preview call the API from its own origin.
func newCORSMiddleware() gin.HandlerFunc {
	corsConfig := cors.DefaultConfig()
	corsConfig.AllowAllOrigins = true
	corsConfig.AddAllowHeaders("Authorization")
	corsConfig.AddExposeHeaders("Retry-After")
	return cors.New(corsConfig)
}
