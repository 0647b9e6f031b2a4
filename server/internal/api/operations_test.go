package api_test

import (
	"fmt"
	"path"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"twofoil/server/internal/api"
	"twofoil/server/internal/app"
	"twofoil/server/internal/servertest"
)

func TestHealthNeedsNoSession(t *testing.T) {
	startServer(t).NewClient().Send("GET", "/health", nil).RequireSuccess()
}

func TestRequestRateIsLimitedPerUser(t *testing.T) {
	server := startServer(t, func(config *app.Config) { config.API.RequestsPerSecond, config.API.RequestBurst = 1, 5 })
	ana, ben := server.CreateUser(), server.CreateUser()
	server.Clock.Advance(time.Minute)
	request := func() Response { return ana.Send("GET", "/me", nil) }
	assert.Equal(t, map[int]int{200: 5, 429: 2}, countStatuses(repeatConcurrently(7, request)))
	ben.Send("GET", "/me", nil).RequireSuccess()
	server.Clock.Advance(time.Second)
	request().RequireSuccess()
}

func TestAnonymousRequestRateIsLimited(t *testing.T) {
	client := startServer(t, func(config *app.Config) { config.API.RequestBurst = 1 }).NewClient()
	client.Send("GET", "/health", nil).RequireSuccess()
	client.Send("GET", "/health", nil).RequireError(429, api.ErrorCodeRateLimited)
}

func TestRequestIsLoggedWithIDOfItsResponse(t *testing.T) {
	server := startServer(t)
	requestID := server.NewClient().Send("GET", "/health", nil).Header.Get("X-Request-Id")
	server.Stop()
	assert.Contains(t, server.Logs.String(), fmt.Sprintf(`"request_id":%q,"route":"GET /health","status":200`, requestID))
}

func TestLogsHoldNoAddressTokenTextOrSignedURL(t *testing.T) {
	server := startServer(t)
	ana, ben := server.CreateCoupleWithItaly()
	createPrivateData(ana, ben)
	ana.UpdateMe(JSON{"displayName": strings.Repeat(privateText, 9)})
	exportURL := ana.CreateExport().URL
	servertest.Download(t, exportURL).RequireSuccess()
	server.Stop()
	for _, secret := range []string{ana.Email, ana.Token, privateText, path.Base(exportURL), "X-Amz-Signature"} {
		assert.NotContains(t, server.Logs.String(), secret)
	}
}

func TestMetricsAreServedOnlyOnTheirOwnPort(t *testing.T) {
	server := startServer(t)
	server.CreateUser().ConnectSocket()
	listener, err := app.Listen(t.Context(), "127.0.0.1", 0)
	require.NoError(t, err)
	go func() { _ = server.ServeMetrics(t.Context(), listener) }()

	metrics := string(servertest.Download(t, "http://"+listener.Addr().String()+"/metrics").Body)
	assert.Contains(t, metrics, `twofoil_http_request_duration_seconds_count{route="POST /auth/code",status="204"} 1`)
	assert.Contains(t, metrics, "twofoil_sockets 1")
	servertest.Download(t, server.URL+"/metrics").RequireError(404, api.ErrorCodeNotFound)
}

func TestShutdownFinishesRunningRequestAndPublishesItsEvents(t *testing.T) {
	server := startServer(t)
	ana, ben := server.CreateActiveCouple()
	ben.Server = server.AddInstance()
	socket := ben.ConnectSocket()
	servertest.WaitUntil(t, server.Hub.IsOnline)
	coupleLock := server.LockRows("couples")
	scratched := make(chan Response)
	go func() { scratched <- ana.PutScratch("IT", 1) }()
	server.WaitForBlockedQueries(1)

	go server.Stop()
	servertest.WaitUntil(t, func() bool { return !server.Hub.IsOnline() })
	require.NoError(t, coupleLock.Rollback())
	(<-scratched).RequireSuccess()
	assert.Equal(t, api.NotificationTypeYourTurn, socket.ReadEvent(api.ServerEventTypeNotification).Notification.Type)
}
