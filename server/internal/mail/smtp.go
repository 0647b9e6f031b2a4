package mail

import (
	"context"
	"crypto/tls"
	"errors"
	"fmt"
	"io"
	"net"
	netmail "net/mail"
	"net/smtp"
	"net/textproto"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"
	"gopkg.in/gomail.v2"
)

const (
	sendTimeout = 10 * time.Second
	// policyStatusPrefix starts the enhanced status code of a refusal to relay or to trust the sender (RFC 3463).
	policyStatusPrefix = "5.7."
)

// badAddressCodes are the replies to RCPT for a malformed or unknown address.
var badAddressCodes = []int{501, 550, 551, 553}

// The values of SMTP_SECURITY.
const (
	SecurityStartTLS = "starttls"
	SecurityTLS      = "tls"
	SecurityNone     = "none"
)

// ErrRecipientRejected reports that the SMTP server refuses the recipient permanently.
var ErrRecipientRejected = errors.New("SMTP server rejected the recipient")

// SMTPConfig locates an SMTP server.
type SMTPConfig struct {
	Address  string `env:"SMTP_ADDRESS,notEmpty"`
	From     string `env:"SMTP_FROM,notEmpty"`
	Security string `env:"SMTP_SECURITY" envDefault:"starttls"`
	Username string `env:"SMTP_USERNAME"`
	Password string `env:"SMTP_PASSWORD"`
}

// SMTPSender composes with gomail and sends with net/smtp, because gomail's dialer can neither
// require STARTTLS nor time out after connecting.
type SMTPSender struct {
	config    SMTPConfig
	from      *netmail.Address
	tlsConfig *tls.Config
}

// NewSMTPSender validates config without contacting the server.
func NewSMTPSender(config SMTPConfig) (*SMTPSender, error) {
	host, _, err := net.SplitHostPort(config.Address)
	if err != nil {
		return nil, fmt.Errorf("SMTP_ADDRESS must be host:port: %w", err)
	}
	from, err := netmail.ParseAddress(config.From)
	if err != nil {
		return nil, fmt.Errorf("SMTP_FROM must be an e-mail address: %w", err)
	}
	if config.Security != SecurityStartTLS && config.Security != SecurityTLS && config.Security != SecurityNone {
		return nil, fmt.Errorf("SMTP_SECURITY must be starttls, tls or none, not %q", config.Security)
	}
	return &SMTPSender{config: config, from: from, tlsConfig: &tls.Config{ServerName: host, MinVersion: tls.VersionTLS12}}, nil
}

// Send delivers one message over a new connection, within sendTimeout.
func (s *SMTPSender) Send(ctx context.Context, message Message) error {
	ctx, cancel := context.WithTimeout(ctx, sendTimeout)
	defer cancel()
	composed := gomail.NewMessage()
	composed.SetAddressHeader("From", s.from.Address, s.from.Name)
	composed.SetAddressHeader("To", message.To, "")
	composed.SetHeader("Subject", message.Subject)
	composed.SetHeader("Message-ID", fmt.Sprintf("<%s@%s>", uuid.New(), s.tlsConfig.ServerName))
	composed.SetHeader("Auto-Submitted", "auto-generated")
	composed.SetBody("text/plain", message.Text)
	composed.AddAlternative("text/html", message.HTML)

	err := s.transmitMessage(ctx, message.To, composed)
	// The text of a reply often repeats the recipient's address, which must stay out of logs.
	if reply, isReply := errors.AsType[*textproto.Error](err); isReply {
		return fmt.Errorf("SMTP server replied with code %d", reply.Code)
	}
	return err
}

func (s *SMTPSender) transmitMessage(ctx context.Context, to string, content io.WriterTo) error {
	connection, err := new(net.Dialer).DialContext(ctx, "tcp", s.config.Address)
	if err != nil {
		return err
	}
	// Send cancels ctx on return, so this closes the connection after a success too.
	context.AfterFunc(ctx, func() { _ = connection.Close() })
	client, err := s.startSession(connection)
	if err != nil {
		return err
	}
	if err := client.Mail(s.from.Address); err != nil {
		return err
	}
	if err := client.Rcpt(to); err != nil {
		if reply, isReply := errors.AsType[*textproto.Error](err); isReply && isBadAddressReply(reply) {
			return fmt.Errorf("%w with code %d", ErrRecipientRejected, reply.Code)
		}
		return err
	}
	writer, err := client.Data()
	if err != nil {
		return err
	}
	if _, err := content.WriteTo(writer); err != nil {
		return err
	}
	if err := writer.Close(); err != nil {
		return err
	}
	// The server has accepted the message, so a failed QUIT is not a failed delivery.
	_ = client.Quit()
	return nil
}

// isBadAddressReply is false for a permanent failure that the operator has to fix, such as missing credentials.
func isBadAddressReply(reply *textproto.Error) bool {
	return slices.Contains(badAddressCodes, reply.Code) && !strings.HasPrefix(reply.Msg, policyStatusPrefix)
}

func (s *SMTPSender) startSession(connection net.Conn) (*smtp.Client, error) {
	if s.config.Security == SecurityTLS {
		connection = tls.Client(connection, s.tlsConfig)
	}
	client, err := smtp.NewClient(connection, s.tlsConfig.ServerName)
	if err != nil {
		return nil, err
	}
	if s.config.Security == SecurityStartTLS {
		if err := client.StartTLS(s.tlsConfig); err != nil {
			return nil, err
		}
	}
	if s.config.Username == "" {
		return client, nil
	}
	return client, client.Auth(smtp.PlainAuth("", s.config.Username, s.config.Password, s.tlsConfig.ServerName))
}
