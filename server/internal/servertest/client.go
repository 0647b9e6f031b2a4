package servertest

import (
	"bytes"
	"encoding/json"
	"io"
	"maps"
	"net/http"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/legacy"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"twofoil/server/internal/api"
)

var (
	httpClient     = &http.Client{}
	loadSpecRouter = sync.OnceValues(func() (routers.Router, error) {
		spec, err := api.GetSpec()
		if err != nil {
			return nil, err
		}
		return legacy.NewRouter(spec)
	})
)

// JSON is a request body.
type JSON = map[string]any

// Client calls the API as one device. Without a Token it is anonymous.
type Client struct {
	Server   *Server
	Token    string
	Email    string
	UserID   uuid.UUID
	CoupleID uuid.UUID
	// Headers are added to every request.
	Headers map[string]string
}

// Response is a completely read HTTP response.
type Response struct {
	Status int
	Header http.Header
	Body   []byte

	t testing.TB
}

// NewClient returns an anonymous Client.
func (s *Server) NewClient() *Client {
	return &Client{Server: s}
}

// Send makes a request and checks the response against openapi.yaml. A body of type string is sent
// as it is. Send may be called from any goroutine.
func (c *Client) Send(method, path string, body any) Response {
	t := c.Server.t
	t.Helper()
	var content []byte
	if text, isText := body.(string); isText {
		content = []byte(text)
	} else if body != nil {
		var err error
		content, err = json.Marshal(body)
		assert.NoError(t, err)
	}
	headers := map[string]string{"Content-Type": "application/json"}
	if c.Token != "" {
		headers["Authorization"] = "Bearer " + c.Token
	}
	maps.Copy(headers, c.Headers)
	response, err := SendRequest(t, method, c.Server.URL+path, headers, content)
	if assert.NoError(t, err) {
		assert.NoError(t, validateResponse(method, path, response), "%s %s does not follow openapi.yaml", method, path)
	}
	return response
}

// SendRequest makes a request to any URL, such as a signed one.
func SendRequest(t testing.TB, method, url string, headers map[string]string, content []byte) (Response, error) {
	request, err := http.NewRequestWithContext(t.Context(), method, url, bytes.NewReader(content))
	if err != nil {
		return Response{t: t}, err
	}
	for name, value := range headers {
		request.Header.Set(name, value)
	}
	response, err := httpClient.Do(request)
	if err != nil {
		return Response{t: t}, err
	}
	defer response.Body.Close()
	body, err := io.ReadAll(response.Body)
	return Response{Status: response.StatusCode, Header: response.Header, Body: body, t: t}, err
}

// Download makes a GET request to a URL that needs no credentials.
func Download(t testing.TB, url string) Response {
	t.Helper()
	response, err := SendRequest(t, http.MethodGet, url, nil, nil)
	require.NoError(t, err)
	return response
}

func validateResponse(method, path string, response Response) error {
	router, err := loadSpecRouter()
	if err != nil {
		return err
	}
	request, err := http.NewRequestWithContext(response.t.Context(), method, path, nil)
	if err != nil {
		return err
	}
	route, _, err := router.FindRoute(request)
	if err != nil {
		return err
	}
	return openapi3filter.ValidateResponse(request.Context(), &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, Route: route},
		Status:                 response.Status,
		Header:                 response.Header,
		Body:                   io.NopCloser(bytes.NewReader(response.Body)),
	})
}

// IsSuccess reports whether the status is 2xx.
func (r Response) IsSuccess() bool {
	return r.Status >= http.StatusOK && r.Status < http.StatusMultipleChoices
}

// RequireSuccess ends the test unless the status is 2xx.
func (r Response) RequireSuccess() Response {
	r.t.Helper()
	require.True(r.t, r.IsSuccess(), "status %d: %s", r.Status, r.Body)
	return r
}

// RequireError ends the test unless the response is this error, and returns its message.
func (r Response) RequireError(expectedStatus int, expectedCode api.ErrorCode) string {
	r.t.Helper()
	require.Equal(r.t, expectedStatus, r.Status, "body: %s", r.Body)
	var body api.Error
	require.NoError(r.t, json.Unmarshal(r.Body, &body))
	require.Equal(r.t, expectedCode, body.Code, body.Message)
	return body.Message
}

// Decode returns the JSON body of a successful response.
func Decode[T any](response Response) T {
	response.t.Helper()
	var body T
	require.NoError(response.t, json.Unmarshal(response.RequireSuccess().Body, &body))
	return body
}

// RunConcurrently starts the requests at the same moment, and returns their responses in order.
func RunConcurrently(requests ...func() Response) []Response {
	responses := make([]Response, len(requests))
	start := make(chan struct{})
	var group sync.WaitGroup
	for index, request := range requests {
		group.Go(func() {
			<-start
			responses[index] = request()
		})
	}
	close(start)
	group.Wait()
	return responses
}
