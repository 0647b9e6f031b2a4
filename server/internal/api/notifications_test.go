package api_test

import (
	"errors"
	"maps"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"twofoil/server/internal/push"
	"twofoil/server/internal/servertest"
)

func waitForPushMessages(t *testing.T, server *servertest.Server, count int) []push.Message {
	servertest.WaitUntil(t, func() bool { return len(server.Push.ListMessages()) == count })
	return server.Push.ListMessages()
}

func TestFirstFinishNotifiesOnlyPartner(t *testing.T) {
	ana, ben := startServer(t).CreateActiveCouple()
	ana.FinishScratch("IT")
	assert.Empty(t, ana.ListNotifications())
	assert.Equal(t, []string{"yourTurn IT"}, ben.SummarizeNotifications())
}

func TestOpeningReplacesUnreadRequestsToScratch(t *testing.T) {
	ana, ben := startServer(t).CreateActiveCouple()
	ana.AskPartner("IT").RequireSuccess()
	servertest.OpenCountry(ana, ben, "IT")
	assert.Equal(t, []string{"opened IT"}, ana.SummarizeNotifications())
	assert.Equal(t, []string{"opened IT"}, ben.SummarizeNotifications())
}

func TestWritesAfterFinishSendNothing(t *testing.T) {
	ana, ben := startServer(t).CreateActiveCouple()
	for _, progress := range []float64{0.7, 0.7, 0.9} {
		ana.PutScratch("IT", progress).RequireSuccess()
	}
	assert.Len(t, ben.ListNotifications(), 1)
}

func TestEachToggleSuppressesOnlyItsNotification(t *testing.T) {
	server := startServer(t)
	summariesByToggle := map[string]string{"askScratch": "askScratch ES", "yourTurn": "yourTurn FR", "opened": "opened JP", "comment": "comment IT"}
	for toggle := range summariesByToggle {
		ana, ben := server.CreateCoupleWithItaly()
		ben.UpdateMe(JSON{"notifyPrefs": JSON{toggle: false}}).RequireSuccess()
		ana.AskPartner("ES").RequireSuccess()
		ana.FinishScratch("FR")
		servertest.OpenCountry(ben, ana, "JP")
		ana.CreateComment(ana.CreatePhoto(nil).ID, "Hello")

		expected := maps.Clone(summariesByToggle)
		delete(expected, toggle)
		assert.ElementsMatch(t, slices.Collect(maps.Values(expected)), ben.SummarizeNotifications(), toggle)
	}
}

func TestNotificationsAreListedOldestFirst(t *testing.T) {
	server := startServer(t)
	ana, ben := server.CreateActiveCouple()
	for _, iso2 := range []string{"PT", "ES", "FR"} {
		ana.FinishScratch(iso2)
		server.Clock.Advance(time.Second)
	}
	assert.Equal(t, []string{"yourTurn PT", "yourTurn ES", "yourTurn FR"}, ben.SummarizeNotifications())
}

func TestOnlyRecipientCanMarkNotificationRead(t *testing.T) {
	ana, ben := startServer(t).CreateActiveCouple()
	ana.FinishScratch("IT")
	ana.MarkNotificationsRead(ben.ListNotifications())
	require.Len(t, ben.ListNotifications(), 1)
	ben.MarkNotificationsRead(ben.ListNotifications())
	assert.Empty(t, ben.ListNotifications())
}

func TestNotificationReachesPushSenderWithDeviceToken(t *testing.T) {
	server := startServer(t)
	ana, ben := server.CreateActiveCouple()
	ben.UpdateMe(JSON{"pushToken": "device-token"}).RequireSuccess()
	ana.FinishScratch("IT")
	expected := push.Message{UserID: ben.UserID, DeviceToken: new("device-token"), Type: "yourTurn", Iso2: "IT"}
	assert.Equal(t, expected, waitForPushMessages(t, server, 1)[0])
}

func TestSignOutClearsDeviceToken(t *testing.T) {
	server := startServer(t)
	ana, ben := server.CreateActiveCouple()
	ben.UpdateMe(JSON{"pushToken": "device-token"}).RequireSuccess()
	ben.Send("DELETE", "/auth/session", nil).RequireSuccess()
	ana.FinishScratch("IT")
	assert.Nil(t, waitForPushMessages(t, server, 1)[0].DeviceToken)
}

func TestFailedPushDoesNotFailAction(t *testing.T) {
	server := startServer(t)
	ana, ben := server.CreateActiveCouple()
	server.Push.SetFailure(errors.New("provider is down"))
	ana.FinishScratch("IT")
	assert.Len(t, ben.ListNotifications(), 1)
}
