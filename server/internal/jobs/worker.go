package jobs

import (
	"context"
	"fmt"
	"log/slog"

	"github.com/hibiken/asynq"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"
	"github.com/redis/go-redis/v9"
)

// Worker schedules jobs on an asynq queue and runs them.
type Worker struct {
	RedisOptions redis.Options
	QueueName    string
	Jobs         map[string]Job
	Logger       *slog.Logger
	Registerer   prometheus.Registerer
}

// Run works until ctx ends, and then waits briefly for running jobs.
func (w Worker) Run(ctx context.Context) error {
	logger, connector := asynqLogger{w.Logger}, redisConnector(w.RedisOptions)
	scheduler := asynq.NewScheduler(connector, &asynq.SchedulerOpts{Logger: logger, LogLevel: asynq.WarnLevel})
	server := asynq.NewServer(connector, asynq.Config{
		Concurrency: len(w.Jobs),
		Queues:      map[string]int{w.QueueName: 1},
		Logger:      logger,
		LogLevel:    asynq.WarnLevel,
	})
	runCounter := promauto.With(w.Registerer).NewCounterVec(prometheus.CounterOpts{
		Name: "twofoil_job_runs_total",
		Help: "Finished runs of periodic jobs.",
	}, []string{"job", "result"})

	mux := asynq.NewServeMux()
	for taskType, job := range w.Jobs {
		mux.HandleFunc(taskType, w.newHandler(job, runCounter))
		// The next scheduled run is the retry. Without the timeout, runs of a job whose service hangs
		// would overlap until they occupy every worker.
		task := asynq.NewTask(taskType, nil,
			asynq.Queue(w.QueueName), asynq.Unique(job.Interval), asynq.Timeout(job.Interval), asynq.MaxRetry(0))
		if _, err := scheduler.Register("@every "+job.Interval.String(), task); err != nil {
			return fmt.Errorf("schedule %s: %w", taskType, err)
		}
	}
	if err := server.Start(mux); err != nil {
		return fmt.Errorf("start asynq server: %w", err)
	}
	defer server.Shutdown()
	if err := scheduler.Start(); err != nil {
		return fmt.Errorf("start asynq scheduler: %w", err)
	}
	defer scheduler.Shutdown()
	<-ctx.Done()
	return nil
}

func (w Worker) newHandler(job Job, runCounter *prometheus.CounterVec) asynq.HandlerFunc {
	return func(ctx context.Context, task *asynq.Task) error {
		err := job.Run(ctx)
		result := "success"
		if err != nil {
			result = "failure"
			w.Logger.ErrorContext(ctx, "job failed", "job", task.Type(), "error", err)
		}
		runCounter.WithLabelValues(task.Type(), result).Inc()
		return err
	}
}

// redisConnector gives asynq clients of its own, because its scheduler closes the one it has.
type redisConnector redis.Options

func (c redisConnector) MakeRedisClient() any {
	return redis.NewClient(new(redis.Options(c)))
}

type asynqLogger struct{ logger *slog.Logger }

func (l asynqLogger) Debug(arguments ...any) { l.logger.Debug(fmt.Sprint(arguments...)) }
func (l asynqLogger) Info(arguments ...any)  { l.logger.Info(fmt.Sprint(arguments...)) }
func (l asynqLogger) Warn(arguments ...any)  { l.logger.Warn(fmt.Sprint(arguments...)) }
func (l asynqLogger) Error(arguments ...any) { l.logger.Error(fmt.Sprint(arguments...)) }
func (l asynqLogger) Fatal(arguments ...any) { l.logger.Error(fmt.Sprint(arguments...)) }
