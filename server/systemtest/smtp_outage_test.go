package systemtest

import (
	"log/slog"
	"net"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"twofoil/server/internal/api"
	"twofoil/server/internal/app"
	"twofoil/server/internal/jobs"
	"twofoil/server/internal/mail"
	"twofoil/server/internal/servertest"
	"twofoil/server/internal/store"
)

// startInstanceWithHangingSMTP adds an instance whose SMTP server never replies. acceptConnection
// waits for the instance to connect to it.
func startInstanceWithHangingSMTP(t *testing.T, server *servertest.Server) (instance *app.App, acceptConnection func() net.Conn) {
	listener, err := app.Listen(t.Context(), "127.0.0.1", 0)
	require.NoError(t, err)
	t.Cleanup(func() { _ = listener.Close() })
	sender, err := mail.NewSMTPSender(mail.SMTPConfig{Address: listener.Addr().String(), From: "hello@example.com", Security: mail.SecurityNone})
	require.NoError(t, err)
	instance, err = app.New(t.Context(), server.Config, app.Dependencies{
		MailSender: sender, PushSender: server.Push, Logger: slog.New(slog.DiscardHandler), Now: server.Clock.Now,
	})
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, instance.Close()) })
	return instance, func() net.Conn {
		connection, err := listener.Accept()
		require.NoError(t, err)
		return connection
	}
}

func TestHangingSMTPFailsPasscodeRequestAndKeepsEarlierPasscode(t *testing.T) {
	t.Parallel()
	const email = "ana@example.com"
	server := servertest.New(t)
	earlierPasscode := server.RequestPasscode(email)
	instance, acceptConnection := startInstanceWithHangingSMTP(t, server)
	httpServer := httptest.NewServer(instance.Router)
	defer httpServer.Close()
	client := servertest.NewRemote(t, httpServer.URL).NewClient()

	result := make(chan servertest.Response, 1)
	go func() { result <- client.Send("POST", "/auth/code", servertest.JSON{"email": email}) }()
	defer acceptConnection().Close()
	assert.Zero(t, instance.Database.Stats().InUse, "database connections held during the SMTP call")

	(<-result).RequireError(503, api.ErrorCodeUnavailable)
	server.VerifyPasscode(email, earlierPasscode).RequireSuccess()
}

func TestHangingSMTPBlocksNoWriteAndDigestIsSentLater(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	ana, ben := server.CreateActiveCouple()
	ana.FinishScratch("IT")
	server.Clock.Advance(store.DigestDelay)
	instance, acceptConnection := startInstanceWithHangingSMTP(t, server)

	result := make(chan error, 1)
	go func() { result <- instance.Jobs[jobs.SendDigests].Run(t.Context()) }()
	defer acceptConnection().Close()
	assert.Zero(t, instance.Database.Stats().InUse, "database connections held during the SMTP call")
	ben.UpdateMe(servertest.JSON{"displayName": "Ben"}).RequireSuccess()
	require.Error(t, <-result)

	server.RunJobs(jobs.SendDigests)
	messages := server.Mail.ListMessages()
	assert.Equal(t, "Your turn in Italy", messages[len(messages)-1].Subject)
}
