package api_test

import (
	"errors"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"twofoil/server/internal/jobs"
	"twofoil/server/internal/mail"
	"twofoil/server/internal/servertest"
)

// sendDigestsAfter advances the clock, runs the job and returns the e-mails that it sent.
func sendDigestsAfter(server *servertest.Server, delay time.Duration) []mail.Message {
	previousCount := len(server.Mail.ListMessages())
	server.Clock.Advance(delay)
	server.RunJobs(jobs.SendDigests)
	return server.Mail.ListMessages()[previousCount:]
}

func startServerWithUnreadNotification(t *testing.T) (server *servertest.Server, sender, recipient *servertest.Client) {
	server = startServer(t)
	sender, recipient = server.CreateActiveCouple()
	sender.FinishScratch("IT")
	return server, sender, recipient
}

func TestNotificationsUnreadFor15MinutesBecomeOneDigest(t *testing.T) {
	server, ana, ben := startServerWithUnreadNotification(t)
	ana.FinishScratch("FR")
	assert.Empty(t, sendDigestsAfter(server, 15*time.Minute-time.Second))
	digests := sendDigestsAfter(server, time.Second)
	require.Len(t, digests, 1)
	assert.Equal(t, ben.Email, digests[0].To)
	assert.Contains(t, digests[0].Text, "France and Italy")
}

func TestReadNotificationIsNotMailed(t *testing.T) {
	server, _, ben := startServerWithUnreadNotification(t)
	ben.MarkNotificationsRead(ben.ListNotifications())
	assert.Empty(t, sendDigestsAfter(server, time.Hour))
}

func TestNextDigestWaits12HoursAndHasOnlyNewNotifications(t *testing.T) {
	server, ana, _ := startServerWithUnreadNotification(t)
	require.Len(t, sendDigestsAfter(server, time.Hour), 1)
	ana.FinishScratch("FR")
	assert.Empty(t, sendDigestsAfter(server, 12*time.Hour-time.Second))
	digests := sendDigestsAfter(server, time.Second)
	require.Len(t, digests, 1)
	assert.Equal(t, "Your turn in France", digests[0].Subject)
}

func TestMailedNotificationStaysUnreadInApp(t *testing.T) {
	server, _, ben := startServerWithUnreadNotification(t)
	require.Len(t, sendDigestsAfter(server, time.Hour), 1)
	assert.Len(t, ben.ListNotifications(), 1)
}

func TestEmailToggleSuppressesDigest(t *testing.T) {
	server, ana, ben := startServerWithUnreadNotification(t)
	ben.UpdateMe(JSON{"notifyPrefs": JSON{"email": false}}).RequireSuccess()
	ana.FinishScratch("FR")
	assert.Empty(t, sendDigestsAfter(server, time.Hour))
}

func TestNoDigestFollowsUnpairing(t *testing.T) {
	server, ana, ben := startServerWithUnreadNotification(t)
	ana.DissolveCouple().RequireSuccess()
	assert.Empty(t, ben.ListNotifications())
	assert.Empty(t, sendDigestsAfter(server, time.Hour))
}

func TestDigestQuotesNoComment(t *testing.T) {
	server := startServer(t)
	ana, ben := server.CreateCoupleWithItaly()
	ben.CreateComment(ana.CreatePhoto(nil).ID, "private words")
	digests := sendDigestsAfter(server, time.Hour)
	require.Len(t, digests, 1)
	assert.Contains(t, digests[0].Subject, "commented")
	assert.NotContains(t, digests[0].Subject+digests[0].Text+digests[0].HTML, "private words")
}

func TestFailedDigestIsSentByNextRun(t *testing.T) {
	server, _, _ := startServerWithUnreadNotification(t)
	server.Clock.Advance(time.Hour)
	server.Mail.SetFailure(errors.New("connection refused"))
	require.Error(t, server.Jobs[jobs.SendDigests].Run(t.Context()))
	server.Mail.SetFailure(nil)
	assert.Len(t, sendDigestsAfter(server, time.Minute), 1)
}

func TestDigestToRejectedAddressIsNotRetried(t *testing.T) {
	server, _, _ := startServerWithUnreadNotification(t)
	server.Mail.SetFailure(mail.ErrRecipientRejected)
	sendDigestsAfter(server, time.Hour)
	server.Mail.SetFailure(nil)
	assert.Empty(t, sendDigestsAfter(server, day))
}

func TestConcurrentWorkersSendOneDigest(t *testing.T) {
	server, _, _ := startServerWithUnreadNotification(t)
	previousCount := len(server.Mail.ListMessages())
	server.Clock.Advance(time.Hour)
	var workers errgroup.Group
	for range 5 {
		workers.Go(func() error { return server.Jobs[jobs.SendDigests].Run(t.Context()) })
	}
	require.NoError(t, workers.Wait())
	assert.Len(t, server.Mail.ListMessages(), previousCount+1)
}
