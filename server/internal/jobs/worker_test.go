package jobs_test

import (
	"context"
	"errors"
	"log/slog"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"twofoil/server/internal/jobs"
	"twofoil/server/internal/servertest"
)

func TestWorkerKeepsRunningJobOnScheduleAfterFailure(t *testing.T) {
	waitForSecondRun(t, func(context.Context) error { return errors.New("storage is down") })
}

func TestHangingJobReleasesItsWorker(t *testing.T) {
	waitForSecondRun(t, func(ctx context.Context) error {
		<-ctx.Done()
		return ctx.Err()
	})
}

// waitForSecondRun schedules run on a Worker with a concurrency of 1.
func waitForSecondRun(t *testing.T, run func(context.Context) error) {
	t.Parallel()
	options, err := redis.ParseURL(servertest.GetRedisURL())
	require.NoError(t, err)
	client := redis.NewClient(options)
	defer client.Close()
	queueName := "test-" + uuid.NewString()
	defer func() { assert.NoError(t, asynq.NewInspectorFromRedisClient(client).DeleteQueue(queueName, true)) }()

	var runCount atomic.Int32
	job := jobs.Job{Interval: 2 * time.Second, Run: func(ctx context.Context) error {
		runCount.Add(1)
		return run(ctx)
	}}
	worker := jobs.Worker{
		RedisOptions: *options,
		QueueName:    queueName,
		Jobs:         map[string]jobs.Job{"test_job": job},
		Logger:       slog.New(slog.DiscardHandler),
		Registerer:   prometheus.NewRegistry(),
	}
	ctx, cancel := context.WithCancel(t.Context())
	result := make(chan error)
	go func() { result <- worker.Run(ctx) }()
	servertest.WaitUntil(t, func() bool { return runCount.Load() >= 2 })
	cancel()
	assert.NoError(t, <-result)
}
