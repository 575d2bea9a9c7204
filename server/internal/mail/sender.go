// Package mail delivers sign-in codes over SMTP.
package mail

import (
	"context"
	"embed"
	"errors"
	"fmt"
	htmltemplate "html/template"
	"strings"
	texttemplate "text/template"

	gomail "github.com/wneessen/go-mail"

	"lammah/internal/config"
)

var (
	//go:embed templates
	templateFiles embed.FS
	textTemplate  = texttemplate.Must(texttemplate.ParseFS(templateFiles, "templates/sign_in_code.txt"))
	htmlTemplate  = htmltemplate.Must(htmltemplate.ParseFS(templateFiles, "templates/sign_in_code.html"))
)

// Sender opens one SMTP connection for each message.
type Sender struct {
	client *gomail.Client
	from   string
}

// NewSender validates config without connecting.
func NewSender(config config.SMTP) (*Sender, error) {
	if err := gomail.NewMsg().From(config.From); err != nil {
		return nil, fmt.Errorf("parse SMTP_FROM: %w", err)
	}
	options := []gomail.Option{gomail.WithPort(config.Port)}
	switch config.Security {
	case "tls":
		options = append(options, gomail.WithSSL())
	case "none":
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
	}
	if config.Username != "" {
		options = append(options,
			gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(config.Username),
			gomail.WithPassword(config.Password),
		)
	}
	client, err := gomail.NewClient(config.Host, options...)
	if err != nil {
		return nil, fmt.Errorf("create SMTP client: %w", err)
	}
	return &Sender{client: client, from: config.From}, nil
}

// SendSignInCode mails code to email. The code is not in the subject, which lock screens show.
func (s *Sender) SendSignInCode(ctx context.Context, email, code string) error {
	var subject strings.Builder
	message := gomail.NewMsg()
	if message.To(email) != nil {
		return errors.New("build sign-in mail: recipient address is invalid")
	}
	err := errors.Join(
		message.From(s.from),
		textTemplate.ExecuteTemplate(&subject, "subject", nil),
		message.SetBodyTextTemplate(textTemplate, code),
		message.AddAlternativeHTMLTemplate(htmlTemplate, code),
	)
	if err != nil {
		return fmt.Errorf("build sign-in mail: %w", err)
	}
	message.Subject(subject.String())

	err = s.client.DialAndSendWithContext(ctx, message)
	if sendError, isSendError := errors.AsType[*gomail.SendError](err); isSendError {
		// The text of a SendError names the recipient, which must stay out of the logs.
		return fmt.Errorf("send sign-in mail: %s: SMTP status %d", sendError.Reason, sendError.ErrorCode())
	}
	return err
}
