// Package fake replaces SMTP, object storage and push for the dev entry and the tests.
package fake

import (
	"context"
	"regexp"
	"slices"
	"sync"

	"twofoil/server/internal/mail"
	"twofoil/server/internal/push"
)

var passcodePattern = regexp.MustCompile(`^(\d{6}) is your Twofoil passcode$`)

// Sender records messages in memory.
type Sender[Message any] struct {
	// OnSend, if set, is called with each recorded message.
	OnSend func(Message)

	mutex    sync.Mutex
	messages []Message
	failure  error
}

// PushSender is a push.Sender.
type PushSender = Sender[push.Message]

// MailSender is a mail.Sender.
type MailSender struct {
	Sender[mail.Message]
}

// Send records the message, or returns the error given to SetFailure.
func (s *Sender[Message]) Send(_ context.Context, message Message) error {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if s.failure != nil {
		return s.failure
	}
	s.messages = append(s.messages, message)
	if s.OnSend != nil {
		s.OnSend(message)
	}
	return nil
}

// SetFailure makes Send fail with err, or succeed again if err is nil.
func (s *Sender[Message]) SetFailure(err error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.failure = err
}

// ListMessages returns the recorded messages, oldest first.
func (s *Sender[Message]) ListMessages() []Message {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return slices.Clone(s.messages)
}

// FindPasscode returns the latest passcode that was sent to a normalized email.
func (s *MailSender) FindPasscode(email string) (string, bool) {
	for _, message := range slices.Backward(s.ListMessages()) {
		if match := passcodePattern.FindStringSubmatch(message.Subject); match != nil && message.To == email {
			return match[1], true
		}
	}
	return "", false
}
