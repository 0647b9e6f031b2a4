package api_test

import (
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"twofoil/server/internal/api"
	"twofoil/server/internal/app"
	"twofoil/server/internal/servertest"
)

func withRedisDown(t *testing.T) servertest.Option {
	return func(config *app.Config) { config.RedisURL = "redis://" + servertest.StartClosingListener(t) }
}

func TestNotificationReachesPartnerOnAnotherInstance(t *testing.T) {
	server := startServer(t)
	ana, ben := server.CreateActiveCouple()
	ben.Server = server.AddInstance()
	socket := ben.ConnectSocket()
	ana.FinishScratch("IT")
	assert.Equal(t, ben.ListNotifications()[0].ID, socket.ReadEvent(api.ServerEventTypeNotification).Notification.ID)
}

func TestJoiningInvalidatesInvitersAccount(t *testing.T) {
	server := startServer(t)
	ana := server.CreateUser()
	socket := ana.ConnectSocket()
	servertest.PairUsers(ana, server.CreateUser())
	socket.WaitForInvalidation(api.ServerEventResourcesMe)
}

func TestEachChangeInvalidatesPartnersCopy(t *testing.T) {
	ana, ben := startServer(t).CreateCoupleWithItaly()
	trip, memory := ana.CreateTrip(nil), ana.CreatePhoto(nil)
	comment := ana.CreateComment(memory.ID, "Hello")
	socket := ben.ConnectSocket()
	for _, change := range []struct {
		send     func() Response
		resource api.ServerEventResources
	}{
		{func() Response { return ana.PutScratch("FR", 0.1) }, "states"},
		{func() Response { return ana.UpdateMe(JSON{"displayName": "Ana"}) }, "me"},
		{func() Response { return ana.Send("DELETE", "/scratch/FR", nil) }, "states"},
		{func() Response { return ana.SetAnniversary("2020-01-01") }, "me"},
		{func() Response { return ana.PostTrip(nil) }, "trips"},
		{func() Response { return ana.Send("PATCH", "/trips/"+trip.ID.String(), JSON{"title": "Rome"}) }, "trips"},
		{func() Response { return ana.Send("DELETE", "/trips/"+trip.ID.String(), nil) }, "trips"},
		{func() Response { return ana.PostComment(memory.ID, "Again") }, "comments"},
		{func() Response { return ana.Send("DELETE", "/comments/"+comment.ID.String(), nil) }, "comments"},
		{func() Response { return ana.PostMemory(ana.UploadFile("photo"), nil) }, "memories"},
		{func() Response { return ana.Send("PATCH", "/memories/"+memory.ID.String(), JSON{"caption": "Rome"}) }, "memories"},
		{func() Response { return ana.Send("DELETE", "/memories/"+memory.ID.String(), nil) }, "memories"},
		{ana.DissolveCouple, "me"},
		{ana.DeleteMe, "me"},
	} {
		change.send().RequireSuccess()
		socket.WaitForInvalidation(change.resource)
	}
}

func TestSocketGetsNoEventsOfAnotherCouple(t *testing.T) {
	server := startServer(t)
	ana, ben := server.CreateActiveCouple()
	stranger, _ := server.CreateActiveCouple()
	socket := ben.ConnectSocket()
	stranger.FinishScratch("FR")
	ana.FinishScratch("IT")
	assert.Equal(t, "IT", socket.ReadEvent(api.ServerEventTypeNotification).Notification.Payload.Iso2)
}

func TestSocketWithInvalidTokenIsClosed(t *testing.T) {
	assert.Equal(t, 4401, startServer(t).NewClient().DialSocket().ReadCloseCode())
}

func TestSocketWithRevokedTokenIsClosed(t *testing.T) {
	server := startServer(t)
	user := server.CreateUser()
	user.Send("DELETE", "/auth/session", nil).RequireSuccess()
	servertest.WaitUntil(t, server.Hub.IsOnline)
	assert.Equal(t, 4401, user.DialSocket().ReadCloseCode())
}

func TestSignOutClosesOnlyThatSessionsSockets(t *testing.T) {
	server := startServer(t)
	phone, tablet := server.SignIn(email), server.SignIn(email)
	phoneSocket, tabletSocket := phone.ConnectSocket(), tablet.ConnectSocket()
	phone.Send("DELETE", "/auth/session", nil).RequireSuccess()
	assert.Equal(t, 4401, phoneSocket.ReadCloseCode())
	tablet.UpdateMe(JSON{"displayName": "Ana"}).RequireSuccess()
	tabletSocket.WaitForInvalidation(api.ServerEventResourcesMe)
}

func TestAccountDeletionClosesSocketsOfEverySession(t *testing.T) {
	server := startServer(t)
	socket := server.SignIn(email).ConnectSocket()
	server.SignIn(email).DeleteMe().RequireSuccess()
	assert.Equal(t, 4401, socket.ReadCloseCode())
}

func TestSocketPastUsersLimitIsRefusedUntilOneCloses(t *testing.T) {
	server := startServer(t, func(config *app.Config) { config.SocketsPerUser = 1 })
	user := server.CreateUser()
	first := user.ConnectSocket()
	assert.Equal(t, 4429, user.DialSocket().ReadCloseCode())
	require.NoError(t, first.Connection.Close())
	servertest.WaitUntil(t, func() bool { return server.Hub.CountSockets() == 0 })
	user.ConnectSocket()
}

func TestShutdownTellsSocketsToReconnect(t *testing.T) {
	server := startServer(t)
	socket := server.CreateUser().ConnectSocket()
	server.Stop()
	assert.Equal(t, websocket.CloseTryAgainLater, socket.ReadCloseCode())
}

func TestActionsSucceedWhileRedisIsDown(t *testing.T) {
	ana, ben := startServer(t, withRedisDown(t)).CreateActiveCouple()
	servertest.OpenCountry(ana, ben, "IT")
	assert.Equal(t, []string{"opened IT"}, ana.SummarizeNotifications())
}

func TestSocketIsRefusedWhileRedisIsDown(t *testing.T) {
	user := startServer(t, withRedisDown(t)).CreateUser()
	assert.Equal(t, websocket.CloseTryAgainLater, user.DialSocket().ReadCloseCode())
}
