package systemtest

import (
	"context"
	"encoding/json"
	"log/slog"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"twofoil/server/internal/api"
	"twofoil/server/internal/realtime"
	"twofoil/server/internal/servertest"
)

// Together these exceed the kernel's socket buffers and the socket's send queue.
const (
	fillerEventCount = 160
	fillerEventBytes = 128 << 10
)

// fillSocketBuffers uses large events, because it would take about 100,000 real ones.
func fillSocketBuffers(t *testing.T, client *servertest.Client) {
	broker := realtime.NewBroker(client.Server.Redis, realtime.NewHub(0), slog.New(slog.DiscardHandler))
	canceledCtx, cancel := context.WithCancel(t.Context())
	cancel()
	payload := json.RawMessage(`"` + strings.Repeat("a", fillerEventBytes) + `"`)
	for range fillerEventCount {
		broker.Publish(realtime.Envelope{UserIDs: []uuid.UUID{client.UserID}, Payload: payload})
		broker.RunPublisher(canceledCtx) // It flushes the queue and returns.
	}
}

func TestSocketThatNeverReadsIsDroppedAndNoNotificationIsLost(t *testing.T) {
	t.Parallel()
	server := servertest.New(t, withRedis(startRedis(t)))
	ana, ben := server.CreateActiveCouple()
	anaSocket := ana.ConnectSocket()
	ben.ConnectSocket()

	fillSocketBuffers(t, ben)
	ana.FinishScratch("IT")
	ben.FinishScratch("FR")
	assert.Equal(t, api.NotificationTypeYourTurn, anaSocket.ReadEvent(api.ServerEventTypeNotification).Notification.Type)

	servertest.WaitUntil(t, func() bool { return server.Hub.CountSockets() == 1 })
	assert.Equal(t, []string{"yourTurn IT"}, ben.SummarizeNotifications())
}
