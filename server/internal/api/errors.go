package api

import (
	"context"
	"database/sql/driver"
	"errors"
	"io"
	"math"
	"net"
	"net/http"
	"slices"
	"strconv"
	"strings"

	"github.com/gin-gonic/gin"
	"github.com/jackc/pgx/v5/pgconn"

	"twofoil/server/internal/apperror"
	"twofoil/server/internal/media"
)

// statusClientClosedRequest is nginx's status for a client that left before the response.
const statusClientClosedRequest = 499

// transientSQLStateClasses are connection exception, transaction rollback (a deadlock), insufficient
// resources (too many connections) and operator intervention (a shutdown).
var transientSQLStateClasses = []string{"08", "40", "53", "57"}

var errMailUnavailable = errors.New("e-mail delivery failed")

var statusesByCode = map[apperror.Code]int{
	apperror.InvalidRequest:    http.StatusBadRequest,
	apperror.InvalidPasscode:   http.StatusBadRequest,
	apperror.OwnCode:           http.StatusBadRequest,
	apperror.InvalidCode:       http.StatusBadRequest,
	apperror.FutureAnniversary: http.StatusBadRequest,
	apperror.Unauthorized:      http.StatusUnauthorized,
	apperror.Forbidden:         http.StatusForbidden,
	apperror.CoupleRequired:    http.StatusForbidden,
	apperror.NotFound:          http.StatusNotFound,
	apperror.Conflict:          http.StatusConflict,
	apperror.AlreadyPaired:     http.StatusConflict,
	apperror.CoupleMismatch:    http.StatusConflict,
	apperror.CountryOpen:       http.StatusConflict,
	apperror.CountryNotOpen:    http.StatusConflict,
	apperror.PartnerFinished:   http.StatusConflict,
	apperror.UploadMissing:     http.StatusConflict,
	apperror.TripMissing:       http.StatusConflict,
	apperror.BodyTooLarge:      http.StatusRequestEntityTooLarge,
	apperror.FileTooLarge:      http.StatusRequestEntityTooLarge,
	apperror.QuotaExceeded:     http.StatusRequestEntityTooLarge,
	apperror.RateLimited:       http.StatusTooManyRequests,
	apperror.AlreadyAsked:      http.StatusTooManyRequests,
	apperror.Internal:          http.StatusInternalServerError,
	apperror.Unavailable:       http.StatusServiceUnavailable,
}

// abortWithError writes every error response. Any error but an apperror.Error is logged, not returned.
func abortWithError(c *gin.Context, err error) {
	refusal, isRefusal := errors.AsType[*apperror.Error](err)
	if !isRefusal {
		if errors.Is(c.Request.Context().Err(), context.Canceled) {
			c.AbortWithStatus(statusClientClosedRequest)
			return
		}
		_ = c.Error(err)
		refusal = apperror.New(apperror.Internal, "internal server error")
		if isDependencyFailure(err) {
			refusal = apperror.New(apperror.Unavailable, "a service that the operation needs is unavailable")
		}
	}
	if refusal.RetryAfter > 0 {
		c.Header("Retry-After", strconv.Itoa(int(math.Ceil(refusal.RetryAfter.Seconds()))))
	}
	c.AbortWithStatusJSON(statusesByCode[refusal.Code], Error{Code: ErrorCode(refusal.Code), Message: refusal.Message})
}

// abortWithBindingError handles a value that passed validation but does not fit its Go type.
func abortWithBindingError(c *gin.Context, _ error) {
	abortWithError(c, apperror.New(apperror.InvalidRequest, "a parameter or field is outside the range of its type"))
}

// abortConnection handles a failure after the status may have been sent. Only a broken connection
// keeps the client from taking the partial response for a complete one.
func abortConnection(c *gin.Context, err error) {
	_ = c.Error(err)
	panic(http.ErrAbortHandler)
}

func isDependencyFailure(err error) bool {
	if postgresError, isPostgresError := errors.AsType[*pgconn.PgError](err); isPostgresError {
		return slices.ContainsFunc(transientSQLStateClasses, func(class string) bool { return strings.HasPrefix(postgresError.Code, class) })
	}
	// context.DeadlineExceeded is a net.Error too.
	_, isNetworkError := errors.AsType[net.Error](err)
	return isNetworkError || errors.Is(err, driver.ErrBadConn) || errors.Is(err, io.ErrUnexpectedEOF) ||
		errors.Is(err, pgconn.ErrConnClosed) || errors.Is(err, media.ErrUnavailable) || errors.Is(err, errMailUnavailable)
}
