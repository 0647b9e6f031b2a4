package api

import (
	"context"
	"fmt"
	"net/netip"
	"time"

	"github.com/gin-gonic/gin"
	lru "github.com/hashicorp/golang-lru/v2"
	"golang.org/x/time/rate"

	"twofoil/server/internal/apperror"
)

const (
	maxTrackedClients = 100_000
	// One IPv6 subscriber controls a whole /64.
	ipv6PrefixBits = 64
)

// requestLimiter keeps a token bucket per user or client network, in this instance's memory.
type requestLimiter struct {
	config  Config
	now     func() time.Time
	buckets *lru.Cache[string, *rate.Limiter]
}

func newRequestLimiter(config Config, now func() time.Time) (*requestLimiter, error) {
	buckets, err := lru.New[string, *rate.Limiter](maxTrackedClients)
	if err != nil {
		return nil, fmt.Errorf("create request limiter: %w", err)
	}
	return &requestLimiter{config: config, now: now, buckets: buckets}, nil
}

func (l *requestLimiter) consumeToken(clientKey string) error {
	bucket, exists := l.buckets.Get(clientKey)
	if !exists {
		bucket = rate.NewLimiter(rate.Limit(l.config.RequestsPerSecond), l.config.RequestBurst)
		l.buckets.Add(clientKey, bucket)
	}
	if bucket.AllowN(l.now(), 1) {
		return nil
	}
	err := apperror.New(apperror.RateLimited, "limit of %d requests per second reached", l.config.RequestsPerSecond)
	err.RetryAfter = time.Second
	return err
}

// getClientNetwork returns the client's IPv4 address or IPv6 prefix.
func getClientNetwork(ctx context.Context) string {
	clientIP := ctx.Value(gin.ContextKey).(*gin.Context).ClientIP()
	address, err := netip.ParseAddr(clientIP)
	if err != nil || address.Unmap().Is4() {
		return clientIP
	}
	return netip.PrefixFrom(address, ipv6PrefixBits).Masked().String()
}
