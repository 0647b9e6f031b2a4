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
	options, err := redis.ParseURL(servertest.GetRedisURL())
	require.NoError(t, err)
	client := redis.NewClient(options)
	defer client.Close()
	queueName := "test-" + uuid.NewString()
	defer func() { assert.NoError(t, asynq.NewInspectorFromRedisClient(client).DeleteQueue(queueName, true)) }()

	var runCount atomic.Int32
	failingJob := jobs.Job{Interval: time.Second, Run: func(context.Context) error {
		runCount.Add(1)
		return errors.New("storage is down")
	}}
	worker := jobs.Worker{
		RedisOptions: *options,
		QueueName:    queueName,
		Jobs:         map[string]jobs.Job{"failing_job": failingJob},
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
