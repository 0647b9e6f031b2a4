// Package api implements openapi.yaml on Gin.
package api

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"
	"github.com/prometheus/client_golang/prometheus"

	"twofoil/server/internal/apperror"
	"twofoil/server/internal/mail"
	"twofoil/server/internal/media"
	"twofoil/server/internal/realtime"
	"twofoil/server/internal/store"
	"twofoil/server/internal/token"
)

//go:generate go tool oapi-codegen -config oapi-codegen.yaml ../../openapi.yaml

// Config holds the HTTP settings that an operator may change.
type Config struct {
	// PublicURL is the address of this API that phones use.
	PublicURL         string   `env:"PUBLIC_URL,notEmpty"`
	TrustedProxies    []string `env:"TRUSTED_PROXIES"`
	RequestsPerSecond int      `env:"REQUESTS_PER_SECOND" envDefault:"30"`
	RequestBurst      int      `env:"REQUEST_BURST" envDefault:"300"`
}

// Dependencies holds what the handlers call.
type Dependencies struct {
	Store      *store.Store
	Storage    *media.Storage
	MailSender mail.Sender
	Hub        *realtime.Hub
	Signer     token.Signer
	Now        func() time.Time
	Logger     *slog.Logger
	Registerer prometheus.Registerer
	// Middleware runs before authentication, on unknown routes too.
	Middleware []gin.HandlerFunc
}

type handlers struct {
	Dependencies
	config  Config
	limiter *requestLimiter
}

func init() {
	gin.SetMode(gin.ReleaseMode)
}

// NewRouter returns the router of every operation and of GET /events.
func NewRouter(config Config, dependencies Dependencies) (*gin.Engine, error) {
	operations, err := loadOperations()
	if err != nil {
		return nil, err
	}
	limiter, err := newRequestLimiter(config, dependencies.Now)
	if err != nil {
		return nil, err
	}
	h := &handlers{Dependencies: dependencies, config: config, limiter: limiter}

	router := gin.New()
	router.ContextWithFallback = true
	router.RedirectTrailingSlash = false
	if err := router.SetTrustedProxies(config.TrustedProxies); err != nil {
		return nil, fmt.Errorf("parse TRUSTED_PROXIES: %w", err)
	}
	router.Use(newRequestObserver(h.Logger, h.Registerer), recoverFromPanic, setResponseHeaders, limitRequestDuration)
	router.Use(dependencies.Middleware...)
	router.NoRoute(func(c *gin.Context) { abortWithError(c, apperror.New(apperror.NotFound, "no such operation")) })
	router.GET("/events", h.limitByClientNetwork, gin.WrapH(realtime.Handler{Hub: h.Hub, Signer: h.Signer, CheckSession: h.checkSession}))

	strictHandler := NewStrictHandlerWithOptions(h, []StrictMiddlewareFunc{copyGinContext}, StrictGinServerOptions{
		RequestErrorHandlerFunc:  abortWithBindingError,
		HandlerErrorFunc:         abortWithError,
		ResponseErrorHandlerFunc: abortConnection,
	})
	RegisterHandlersWithOptions(router.Group("", h.newAuthenticator(operations), checkRequestBody, operations.validateRequest), strictHandler, GinServerOptions{
		ErrorHandler: func(c *gin.Context, err error, _ int) { abortWithBindingError(c, err) },
	})
	return router, nil
}

func (h *handlers) checkSession(ctx context.Context, sessionID uuid.UUID) error {
	_, err := h.Store.GetCaller(ctx, sessionID)
	return err
}

func (h *handlers) GetHealth(ctx context.Context, _ GetHealthRequestObject) (GetHealthResponseObject, error) {
	return GetHealth200Response{}, h.Store.Ping(ctx)
}
