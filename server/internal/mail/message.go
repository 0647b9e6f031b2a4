// Package mail composes and sends the app's e-mails.
package mail

import (
	"context"
	"embed"
	"fmt"
	htmltemplate "html/template"
	"strings"
	texttemplate "text/template"
	"time"
)

//go:embed templates
var templateFiles embed.FS

var (
	htmlTemplates = htmltemplate.Must(htmltemplate.ParseFS(templateFiles, "templates/*.html"))
	textTemplates = texttemplate.Must(texttemplate.ParseFS(templateFiles, "templates/*.txt"))
)

// Message is an e-mail with a plain-text and an HTML part.
type Message struct {
	To      string
	Subject string
	Text    string
	HTML    string
}

// Sender delivers messages. Its errors never contain the recipient's address.
type Sender interface {
	Send(ctx context.Context, message Message) error
}

// ComposePasscode returns the sign-in e-mail.
func ComposePasscode(to, passcode string, lifetime time.Duration) (Message, error) {
	return renderMessage("passcode", to, passcode+" is your Twofoil passcode", map[string]any{
		"Passcode":        passcode,
		"LifetimeMinutes": int(lifetime.Minutes()),
	})
}

func renderMessage(templateName, to, subject string, data map[string]any) (Message, error) {
	data["Subject"] = subject
	var text, html strings.Builder
	if err := textTemplates.ExecuteTemplate(&text, templateName+".txt", data); err != nil {
		return Message{}, fmt.Errorf("render %s.txt: %w", templateName, err)
	}
	if err := htmlTemplates.ExecuteTemplate(&html, templateName+".html", data); err != nil {
		return Message{}, fmt.Errorf("render %s.html: %w", templateName, err)
	}
	return Message{To: to, Subject: subject, Text: text.String(), HTML: html.String()}, nil
}
