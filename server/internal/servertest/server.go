// Package servertest runs the API for a test: real PostgreSQL and Redis, a database of its own,
// fake SMTP, storage and push, and a clock that only the test advances.
package servertest

import (
	"cmp"
	"context"
	"log/slog"
	"net"
	"net/http/httptest"
	"os"
	"testing"

	"github.com/caarlos0/env/v11"
	"github.com/johannesboyne/gofakes3"
	"github.com/johannesboyne/gofakes3/backend/s3mem"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"twofoil/server/dev/fake"
	"twofoil/server/internal/app"
)

// Server is one running instance of the API.
type Server struct {
	*app.App
	URL     string
	Config  app.Config
	Clock   *Clock
	Mail    *fake.MailSender
	Push    *fake.PushSender
	Objects *s3mem.Backend
	Logs    *LogBuffer
	// Stop shuts the instance down gracefully. The test's cleanup calls it too.
	Stop func()

	t testing.TB
}

// Option changes the configuration of a Server.
type Option func(*app.Config)

// GetRedisURL returns TEST_REDIS_URL, which defaults to a database that the dev entry does not use.
func GetRedisURL() string {
	return cmp.Or(os.Getenv("TEST_REDIS_URL"), "redis://localhost:6379/15")
}

// New starts a Server on an empty database.
func New(t testing.TB, options ...Option) *Server {
	t.Helper()
	objects := s3mem.New()
	storageHandler, err := fake.NewStorageHandler(objects)
	require.NoError(t, err)
	storageServer := httptest.NewServer(storageHandler)
	t.Cleanup(storageServer.Close)

	config, err := env.ParseAsWithOptions[app.Config](env.Options{Environment: map[string]string{
		"DATABASE_URL":             CreateDatabase(t),
		"DATABASE_MAX_CONNECTIONS": "5",
		"REDIS_URL":                GetRedisURL(),
		"SECRET_KEY":               "not-a-secret-for-the-server-tests",
		"PUBLIC_URL":               "http://replaced.invalid",
		// The clock stands still, so the token bucket is never refilled.
		"REQUEST_BURST":      "1000000",
		"S3_ENDPOINT":        storageServer.URL,
		"S3_PUBLIC_ENDPOINT": storageServer.URL,
		"S3_BUCKET":          fake.Bucket,
		"S3_ACCESS_KEY":      "test",
		"S3_SECRET_KEY":      "test",
	}})
	require.NoError(t, err)
	for _, applyOption := range options {
		applyOption(&config)
	}
	server := &Server{Config: config, Clock: &Clock{}, Mail: &fake.MailSender{}, Push: &fake.PushSender{}, Objects: objects, Logs: &LogBuffer{}, t: t}
	server.startApp()
	return server
}

// AddInstance starts a second instance that shares everything but its memory with s.
func (s *Server) AddInstance() *Server {
	instance := *s
	instance.startApp()
	return &instance
}

func (s *Server) startApp() {
	listener := listenOnLoopback(s.t)
	s.URL = "http://" + listener.Addr().String()
	s.Config.API.PublicURL = s.URL
	instance, err := app.New(s.t.Context(), s.Config, app.Dependencies{
		MailSender: s.Mail,
		PushSender: s.Push,
		Logger:     slog.New(slog.NewJSONHandler(s.Logs, nil)),
		Now:        s.Clock.Now,
	})
	require.NoError(s.t, err)
	s.App = instance

	ctx, cancel := context.WithCancel(context.Background())
	stopped := make(chan struct{})
	go func() {
		defer close(stopped)
		assert.NoError(s.t, instance.ServeAPI(ctx, listener))
	}()
	s.Stop = func() {
		cancel()
		<-stopped
	}
	s.t.Cleanup(func() {
		// Shutdown waits five seconds for a connection that was dialed and never used.
		httpClient.CloseIdleConnections()
		s.Stop()
		assert.NoError(s.t, instance.Close())
	})
}

// RunJobs runs the jobs of the given task types once, in order.
func (s *Server) RunJobs(taskTypes ...string) {
	s.t.Helper()
	for _, taskType := range taskTypes {
		require.NoError(s.t, s.Jobs[taskType].Run(s.t.Context()))
	}
}

// CountObjects returns the number of objects in the fake storage.
func (s *Server) CountObjects() int {
	s.t.Helper()
	objects, err := s.Objects.ListBucket(fake.Bucket, nil, gofakes3.ListBucketPage{})
	require.NoError(s.t, err)
	return len(objects.Contents)
}

// StartClosingListener returns the address of a server that closes every connection at once.
func StartClosingListener(t testing.TB) string {
	listener := listenOnLoopback(t)
	t.Cleanup(func() { _ = listener.Close() })
	go func() {
		for {
			connection, err := listener.Accept()
			if err != nil {
				return
			}
			_ = connection.Close()
		}
	}()
	return listener.Addr().String()
}

func listenOnLoopback(t testing.TB) net.Listener {
	listener, err := app.Listen(t.Context(), "127.0.0.1", 0)
	require.NoError(t, err)
	return listener
}
