package api

import (
	"bytes"
	"encoding/json"
	"errors"
	"io"
	"net/http"
	"regexp"
	"slices"
	"unicode/utf8"

	"github.com/gin-gonic/gin"

	"twofoil/server/internal/apperror"
)

// MaxBodyBytes is the size limit of a request body.
const MaxBodyBytes = 64 << 10

// escapePattern matches a surrogate pair, a lone surrogate (its only group), or another JSON escape.
var escapePattern = regexp.MustCompile(`(?i)\\ud[89ab]..\\ud[c-f]..|(\\ud[89a-f]..)|\\.`)

// checkRequestBody refuses what the JSON decoder would silently alter: it ignores trailing data, and
// replaces invalid UTF-8 and lone surrogates with U+FFFD.
func checkRequestBody(c *gin.Context) {
	if c.Request.Body == http.NoBody {
		return
	}
	body, err := io.ReadAll(http.MaxBytesReader(c.Writer, c.Request.Body, MaxBodyBytes))
	c.Request.Body = io.NopCloser(bytes.NewReader(body))
	_, isTooLarge := errors.AsType[*http.MaxBytesError](err)
	switch {
	case isTooLarge:
		abortWithError(c, apperror.New(apperror.BodyTooLarge, "body: must be at most %d bytes", MaxBodyBytes))
	case err != nil || (len(body) > 0 && !json.Valid(body)):
		abortWithError(c, apperror.New(apperror.InvalidRequest, "body: must be one complete JSON value"))
	case !utf8.Valid(body) || hasLoneSurrogate(body):
		abortWithError(c, apperror.New(apperror.InvalidRequest, "body: must be valid UTF-8 without lone surrogates"))
	}
}

func hasLoneSurrogate(body []byte) bool {
	return slices.ContainsFunc(escapePattern.FindAllSubmatch(body, -1), func(match [][]byte) bool { return match[1] != nil })
}
