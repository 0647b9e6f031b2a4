package app

import (
	"context"
	"errors"
	"net"
	"net/http"
	"strconv"
	"sync"
	"time"

	"github.com/prometheus/client_golang/prometheus/promhttp"
	"golang.org/x/sync/errgroup"

	"twofoil/server/internal/jobs"
)

const (
	readHeaderTimeout = 5 * time.Second
	readTimeout       = 15 * time.Second
	writeTimeout      = 30 * time.Second
	idleTimeout       = 2 * time.Minute
	shutdownTimeout   = 20 * time.Second
	maxHeaderBytes    = 16 << 10
	jobQueueName      = "twofoil"
)

// Listen opens a TCP port. An empty host means every interface.
func Listen(ctx context.Context, host string, port int) (net.Listener, error) {
	return new(net.ListenConfig).Listen(ctx, "tcp", net.JoinHostPort(host, strconv.Itoa(port)))
}

// Run serves the API and works on jobs until ctx ends or one of them fails.
func (a *App) Run(ctx context.Context, listener net.Listener) error {
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return a.ServeAPI(ctx, listener) })
	group.Go(func() error {
		return jobs.Worker{RedisOptions: a.redisOptions, QueueName: jobQueueName, Jobs: a.Jobs, Logger: a.logger, Registerer: a.Registry}.Run(ctx)
	})
	return group.Wait()
}

// ServeAPI serves until ctx ends. It then closes the sockets, lets running requests finish, and
// publishes their events for the other instances.
func (a *App) ServeAPI(ctx context.Context, listener net.Listener) error {
	subscriberCtx, stopSubscriber := context.WithCancel(ctx)
	publisherCtx, stopPublisher := context.WithCancel(context.WithoutCancel(ctx))
	var workers sync.WaitGroup
	workers.Go(func() { a.broker.RunSubscriber(subscriberCtx) })
	workers.Go(func() { a.broker.RunPublisher(publisherCtx) })

	err := serveUntilDone(ctx, listener, a.Router)
	stopSubscriber()
	stopPublisher()
	workers.Wait()
	return err
}

// ServeMetrics serves GET /metrics until ctx ends.
func (a *App) ServeMetrics(ctx context.Context, listener net.Listener) error {
	mux := http.NewServeMux()
	mux.Handle("GET /metrics", promhttp.HandlerFor(a.Registry, promhttp.HandlerOpts{}))
	return serveUntilDone(ctx, listener, mux)
}

func serveUntilDone(ctx context.Context, listener net.Listener, handler http.Handler) error {
	server := &http.Server{
		Handler:           handler,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       readTimeout,
		WriteTimeout:      writeTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
	}
	serveResult := make(chan error, 1)
	go func() { serveResult <- server.Serve(listener) }()
	select {
	case err := <-serveResult:
		return err
	case <-ctx.Done():
	}
	shutdownCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
	defer cancel()
	err := server.Shutdown(shutdownCtx)
	// Only an export outlasts shutdownTimeout. Its client sees a broken connection.
	if errors.Is(err, context.DeadlineExceeded) {
		return server.Close()
	}
	return err
}
