// Package mail sends plain-text e-mail through an SMTP relay.
package mail

import (
	"context"
	"errors"
	"fmt"
	"time"

	gomail "github.com/wneessen/go-mail"

	"sideout/internal/config"
)

// smtpTimeout is short because a sign-in request waits for the relay.
const smtpTimeout = 8 * time.Second

// Sender opens one SMTP connection per message and is safe for concurrent use.
// Its errors never hold the recipient's address, so callers may log them.
type Sender struct {
	client *gomail.Client
	from   string
}

// NewSender validates settings without connecting to the relay.
func NewSender(settings config.SMTP) (*Sender, error) {
	client, err := gomail.NewClient(settings.Host, buildClientOptions(settings)...)
	if err != nil {
		return nil, fmt.Errorf("create SMTP client: %w", err)
	}
	return &Sender{client: client, from: settings.From}, nil
}

// Send returns once the relay has accepted the message.
func (s *Sender) Send(ctx context.Context, recipient, subject, body string) error {
	message := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
	if err := message.From(s.from); err != nil {
		return fmt.Errorf("set sender address: %w", err)
	}
	if message.To(recipient) != nil {
		return errors.New("recipient is not a valid e-mail address")
	}
	message.Subject(subject)
	message.SetBodyString(gomail.TypeTextPlain, body)

	err := s.client.DialAndSendWithContext(ctx, message)
	if sendError, ok := errors.AsType[*gomail.SendError](err); ok {
		// The text of a SendError lists the recipients, so only its reason and code are kept.
		return fmt.Errorf("send mail: %s failed with SMTP code %d", sendError.Reason, sendError.ErrorCode())
	}
	if err != nil {
		return fmt.Errorf("send mail: %w", err)
	}
	return nil
}

func buildClientOptions(settings config.SMTP) []gomail.Option {
	options := []gomail.Option{gomail.WithPort(settings.Port), gomail.WithTimeout(smtpTimeout)}
	switch settings.TLS {
	case config.TLSModeStartTLS:
		options = append(options, gomail.WithTLSPolicy(gomail.TLSMandatory))
	case config.TLSModeImplicit:
		options = append(options, gomail.WithSSL())
	case config.TLSModeNone:
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
	}
	if settings.Username != "" {
		options = append(options,
			gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(settings.Username),
			gomail.WithPassword(settings.Password),
		)
	}
	return options
}
