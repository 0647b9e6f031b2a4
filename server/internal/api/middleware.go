package api

import (
	"context"
	"fmt"
	"log/slog"
	"net/http"
	"runtime/debug"
	"strconv"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"
)

const (
	requestTimeout = 15 * time.Second
	exportRoute    = "/exports/:token"
)

// newRequestObserver logs and times each request. It records the route's pattern and never the
// path, which can hold an export token.
func newRequestObserver(logger *slog.Logger, registerer prometheus.Registerer) gin.HandlerFunc {
	durations := promauto.With(registerer).NewHistogramVec(prometheus.HistogramOpts{
		Name: "twofoil_http_request_duration_seconds",
		Help: "Duration of HTTP requests.",
	}, []string{"route", "status"})

	return func(c *gin.Context) {
		startedAt, requestID := time.Now(), uuid.NewString()
		c.Header("X-Request-Id", requestID)
		// Deferred, so that an aborted export is recorded too.
		defer func() {
			duration, status, route := time.Since(startedAt), c.Writer.Status(), "unknown"
			if c.FullPath() != "" {
				route = c.Request.Method + " " + c.FullPath()
			}
			durations.WithLabelValues(route, strconv.Itoa(status)).Observe(duration.Seconds())
			level, attributes := slog.LevelInfo, []slog.Attr{
				slog.String("request_id", requestID),
				slog.String("route", route),
				slog.Int("status", status),
				slog.Float64("duration_ms", float64(duration.Microseconds())/1000),
			}
			if caller := getCaller(c); caller.UserID != uuid.Nil {
				attributes = append(attributes, slog.String("user_id", caller.UserID.String()))
			}
			if failure := c.Errors.Last(); failure != nil {
				level, attributes = slog.LevelError, append(attributes, slog.String("error", failure.Error()))
			}
			logger.LogAttrs(c.Request.Context(), level, "request", attributes...)
		}()
		c.Next()
	}
}

// recoverFromPanic replaces gin.Recovery, which ends the response normally on http.ErrAbortHandler.
func recoverFromPanic(c *gin.Context) {
	defer func() {
		switch value := recover(); value {
		case nil:
		case http.ErrAbortHandler:
			panic(value)
		default:
			abortWithError(c, fmt.Errorf("panic: %v\n%s", value, debug.Stack()))
		}
	}()
	c.Next()
}

func setResponseHeaders(c *gin.Context) {
	c.Header("Cache-Control", "no-store")
	c.Header("X-Content-Type-Options", "nosniff")
}

func limitRequestDuration(c *gin.Context) {
	if c.FullPath() == exportRoute {
		return
	}
	ctx, cancel := context.WithTimeout(c.Request.Context(), requestTimeout)
	defer cancel()
	c.Request = c.Request.WithContext(ctx)
	c.Next()
}

// copyGinContext is needed because Gin reuses a context when its request ends, while goroutines of
// database/sql and net/http may still read it.
func copyGinContext(next StrictHandlerFunc, _ string) StrictHandlerFunc {
	return func(c *gin.Context, request any) (any, error) { return next(c.Copy(), request) }
}
