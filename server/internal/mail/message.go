// Package mail queues sign-in codes in Redis and delivers them by SMTP.
package mail

import (
	"embed"
	"errors"
	htmltemplate "html/template"
	texttemplate "text/template"
	"time"

	gomail "github.com/wneessen/go-mail"
)

var (
	//go:embed templates
	templateFiles embed.FS

	textTemplate = texttemplate.Must(texttemplate.ParseFS(templateFiles, "templates/code.txt"))
	htmlTemplate = htmltemplate.Must(htmltemplate.ParseFS(templateFiles, "templates/code.html"))
)

// CodeMessage is a sign-in code for one recipient. It is not delivered after its lifetime.
type CodeMessage struct {
	Recipient string
	Code      string
	CreatedAt time.Time
	Lifetime  time.Duration
}

func buildMessage(from string, message CodeMessage) (*gomail.Msg, error) {
	data := map[string]any{"Code": message.Code, "LifetimeMinutes": int(message.Lifetime.Minutes())}
	result := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
	// The code comes first, so that it shows in a notification.
	result.Subject(message.Code + " is your Congress Agenda sign-in code")
	result.SetGenHeader("Auto-Submitted", "auto-generated")
	return result, errors.Join(
		result.From(from),
		result.To(message.Recipient),
		result.SetBodyTextTemplate(textTemplate, data),
		result.AddAlternativeHTMLTemplate(htmlTemplate, data),
	)
}
