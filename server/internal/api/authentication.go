package api

import (
	"context"
	"strings"

	"github.com/gin-gonic/gin"

	"twofoil/server/internal/store"
	"twofoil/server/internal/token"
)

const callerKey = "caller"

// newAuthenticator requires a session for each operation that openapi.yaml does not declare public.
func (h *handlers) newAuthenticator(operations operationIndex) gin.HandlerFunc {
	return func(c *gin.Context) {
		if operations.isPublic(c) {
			h.limitByClientNetwork(c)
			return
		}
		caller, err := h.authenticateCaller(c)
		if err != nil {
			abortWithError(c, err)
			return
		}
		c.Set(callerKey, caller)
	}
}

func (h *handlers) authenticateCaller(c *gin.Context) (store.Caller, error) {
	claims, err := h.Signer.Verify(token.SessionAudience, strings.TrimPrefix(c.GetHeader("Authorization"), "Bearer "))
	if err != nil {
		return store.Caller{}, err
	}
	if err := h.limiter.consumeToken(claims.UserID.String()); err != nil {
		return store.Caller{}, err
	}
	return h.Store.GetCaller(c.Request.Context(), claims.SessionID)
}

func (h *handlers) limitByClientNetwork(c *gin.Context) {
	if err := h.limiter.consumeToken(getClientNetwork(c)); err != nil {
		abortWithError(c, err)
	}
}

// getCaller returns the zero Caller in a public operation.
func getCaller(ctx context.Context) store.Caller {
	caller, _ := ctx.Value(callerKey).(store.Caller)
	return caller
}
