package mail_test

import (
	"net"
	"net/textproto"
	"net/url"
	"os"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"twofoil/server/internal/mail"
	"twofoil/server/internal/servertest"
	"twofoil/server/internal/store"
)

type mailpitMessage struct {
	Subject string
	Text    string
	HTML    string
}

func createSender(t *testing.T, address, security string) *mail.SMTPSender {
	sender, err := mail.NewSMTPSender(mail.SMTPConfig{Address: address, From: "Twofoil <hello@example.com>", Security: security})
	require.NoError(t, err)
	return sender
}

// startScriptedServer greets one client, and answers each of its commands with the next reply.
func startScriptedServer(t *testing.T, replies ...string) string {
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { _ = listener.Close() })
	go func() {
		connection, err := listener.Accept()
		if err != nil {
			return
		}
		conversation := textproto.NewConn(connection)
		defer conversation.Close()
		for _, reply := range append([]string{"220 ready"}, replies...) {
			_ = conversation.PrintfLine("%s", reply)
			_, _ = conversation.ReadLine()
		}
	}()
	return listener.Addr().String()
}

func TestRealSMTPServerReceivesSubjectAndBothParts(t *testing.T) {
	address, mailpitURL := os.Getenv("TEST_SMTP_ADDRESS"), os.Getenv("TEST_MAILPIT_URL")
	if address == "" || mailpitURL == "" {
		t.Skip("set TEST_SMTP_ADDRESS and TEST_MAILPIT_URL to test against Mailpit")
	}
	sent := composeDigest(t, "Zoë 🌍", store.NotificationAskScratch, "ES")
	sent.To = uuid.NewString() + "@example.com"
	require.NoError(t, createSender(t, address, mail.SecurityNone).Send(t.Context(), sent))

	found := servertest.Decode[struct{ Messages []struct{ ID string } }](
		servertest.Download(t, mailpitURL+"/api/v1/search?query="+url.QueryEscape("to:"+sent.To)))
	require.Len(t, found.Messages, 1)
	received := servertest.Decode[mailpitMessage](servertest.Download(t, mailpitURL+"/api/v1/message/"+found.Messages[0].ID))
	assert.Equal(t, sent.Subject, received.Subject)
	assert.Equal(t, strings.Fields(sent.Text), strings.Fields(received.Text))
	assert.Equal(t, strings.Fields(sent.HTML), strings.Fields(received.HTML))
}

func TestServerWithoutSTARTTLSGetsNoMessage(t *testing.T) {
	sender := createSender(t, startScriptedServer(t, "250 hello", "502 not implemented"), mail.SecurityStartTLS)
	assert.EqualError(t, sender.Send(t.Context(), mail.Message{To: "ana@example.com"}), "SMTP server replied with code 502")
}

func TestPermanentRecipientFailureIsReportedWithoutAddress(t *testing.T) {
	sender := createSender(t, startScriptedServer(t, "250 hello", "250 sender ok", "550 ana@example.com is unknown"), mail.SecurityNone)
	err := sender.Send(t.Context(), mail.Message{To: "ana@example.com"})
	require.ErrorIs(t, err, mail.ErrRecipientRejected)
	assert.NotContains(t, err.Error(), "ana@example.com")
}

func TestTemporaryRecipientFailureIsNoRejection(t *testing.T) {
	sender := createSender(t, startScriptedServer(t, "250 hello", "250 sender ok", "450 ana@example.com is busy"), mail.SecurityNone)
	assert.EqualError(t, sender.Send(t.Context(), mail.Message{To: "ana@example.com"}), "SMTP server replied with code 450")
}

func TestRefusalToRelayIsNoRejectionOfRecipient(t *testing.T) {
	for _, reply := range []string{"530 authentication required", "554 5.7.1 relay access denied", "550 5.7.1 unable to relay"} {
		sender := createSender(t, startScriptedServer(t, "250 hello", "250 sender ok", reply), mail.SecurityNone)
		assert.EqualError(t, sender.Send(t.Context(), mail.Message{To: "ana@example.com"}), "SMTP server replied with code "+reply[:3])
	}
}

func TestUnknownSecurityModeIsRefused(t *testing.T) {
	_, err := mail.NewSMTPSender(mail.SMTPConfig{Address: "localhost:587", From: "hello@example.com", Security: "ssl"})
	assert.ErrorContains(t, err, "SMTP_SECURITY")
}
