package systemtest

import (
	"syscall"
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"twofoil/server/internal/api"
	"twofoil/server/internal/app"
	"twofoil/server/internal/servertest"
)

func TestKilledServerLosesNoAcknowledgedWrite(t *testing.T) {
	t.Parallel()
	server := startServerAtRealTime(t, withRedis(startRedis(t)))
	ana, ben := server.CreateCoupleWithItaly()
	environment := buildEnvironment(t, server.Config)
	binary := startBinary(t, environment)
	load := startWriteLoad(t, ana.SwitchServer(binary.server))

	assert.Equal(t, -1, binary.stopWithSignal(syscall.SIGKILL))
	load.running.Wait()

	load.checkRecovery(ana.SwitchServer(startBinary(t, environment).server))
	assert.Len(t, ben.ListNotifications(), server.CountRows("comments"), "one notification per comment")
}

func TestServerKilledInsideTransactionLeavesNoPartialWrite(t *testing.T) {
	t.Parallel()
	server := startServerAtRealTime(t, withRedis(startRedis(t)))
	ana, ben := server.CreateActiveCouple()
	binary := startBinary(t, buildEnvironment(t, server.Config))
	ben.AskPartner("IT").RequireSuccess()
	// A finish stores its scratch first, and then waits here to delete the ask's notification.
	notificationLock := server.LockRows("notifications")
	result := make(chan error)
	go func() {
		_, err := trySend(t, ana.SwitchServer(binary.server), "PUT", "/scratch/IT", servertest.JSON{"coupleId": ana.CoupleID, "progress": 1})
		result <- err
	}()
	server.WaitForBlockedQueries(1)

	binary.stopWithSignal(syscall.SIGKILL)
	assert.Error(t, <-result)
	assert.NoError(t, notificationLock.Rollback())

	assert.Empty(t, ana.GetStates())
	ana.FinishScratch("IT")
	assert.Equal(t, []string{"yourTurn IT"}, ben.SummarizeNotifications())
}

func TestPostgresRestartLosesNoAcknowledgedWrite(t *testing.T) {
	t.Parallel()
	for name, signal := range map[string]syscall.Signal{"fast shutdown": syscall.SIGINT, "crash recovery": syscall.SIGQUIT} {
		t.Run(name, func(t *testing.T) {
			postgres := startPostgres(t)
			server := servertest.New(t, func(config *app.Config) { config.DatabaseURL = postgres.url })
			ana, ben := server.CreateCoupleWithItaly()
			load := startWriteLoad(t, ana)

			postgres.stopWithSignal(signal)
			load.running.Wait()
			for _, writer := range load.writers {
				assert.Equal(t, 503, writer.lastResponse.Status, "%s write, with log:\n%s", writer.name, server.Logs)
			}
			// The pool discards a broken connection when a request uses it.
			for range server.Config.DatabaseMaxConnections {
				server.NewClient().Send("GET", "/health", nil).RequireError(503, api.ErrorCodeUnavailable)
			}

			postgres.startServer(t)
			load.checkRecovery(ana)
			assert.Len(t, ben.ListNotifications(), server.CountRows("comments"), "one notification per comment")
		})
	}
}

func TestPostgresWithoutFreeConnectionIsReportedAsUnavailable(t *testing.T) {
	t.Parallel()
	postgres := startPostgres(t)
	server := servertest.New(t, func(config *app.Config) { config.DatabaseURL = postgres.url })
	_, err := server.Database.ExecContext(t.Context(), "CREATE ROLE limited LOGIN CONNECTION LIMIT 1; GRANT ALL ON ALL TABLES IN SCHEMA public TO limited")
	require.NoError(t, err)
	server.Config.DatabaseURL += "&user=limited"
	instance := server.AddInstance()
	onlyConnection, err := instance.Database.Conn(t.Context())
	require.NoError(t, err)
	defer onlyConnection.Close()

	instance.NewClient().Send("GET", "/health", nil).RequireError(503, api.ErrorCodeUnavailable)
}

func TestRedisRestartLosesNoNotificationAndEventsResume(t *testing.T) {
	t.Parallel()
	redis := startRedis(t)
	server := servertest.New(t, withRedis(redis))
	ana, ben := server.CreateActiveCouple()
	ben = ben.SwitchServer(server.AddInstance())
	socket := ben.ConnectSocket()

	redis.stopWithSignal(syscall.SIGKILL)
	assert.Equal(t, websocket.CloseTryAgainLater, socket.ReadCloseCode())
	servertest.WaitUntil(t, func() bool { return !server.Hub.IsOnline() })
	ana.FinishScratch("IT")

	redis.startServer(t)
	socket = ben.ConnectSocket()
	servertest.WaitUntil(t, server.Hub.IsOnline)
	assert.Equal(t, []string{"yourTurn IT"}, ben.SummarizeNotifications())
	ana.SetAnniversary("2020-01-01").RequireSuccess()
	socket.WaitForInvalidation(api.ServerEventResourcesMe)
}
