package inbox

import (
	"fmt"
	"io"
	"mime"
	"mime/quotedprintable"
	"net/mail"
	"strings"
	"time"

	"github.com/emersion/go-smtp"
)

// smtpSession implements smtp.Session for one connection.
type smtpSession struct {
	inbox      *Inbox
	recipients []string
}

func (s *smtpSession) Mail(string, *smtp.MailOptions) error { return nil }

func (s *smtpSession) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	s.recipients = append(s.recipients, recipient)
	return nil
}

func (s *smtpSession) Data(reader io.Reader) error {
	message, err := decodeMessage(reader)
	if err != nil {
		return err
	}
	for _, recipient := range s.recipients {
		message.Recipient = recipient
		s.inbox.storeMessage(message)
	}
	return nil
}

func (s *smtpSession) Reset() { s.recipients = nil }

func (s *smtpSession) Logout() error { return nil }

func decodeMessage(reader io.Reader) (Message, error) {
	rawMessage, err := mail.ReadMessage(reader)
	if err != nil {
		return Message{}, fmt.Errorf("parse message: %w", err)
	}
	subject, err := new(mime.WordDecoder).DecodeHeader(rawMessage.Header.Get("Subject"))
	if err != nil {
		return Message{}, fmt.Errorf("decode subject: %w", err)
	}
	bodyReader := rawMessage.Body
	if strings.EqualFold(rawMessage.Header.Get("Content-Transfer-Encoding"), "quoted-printable") {
		bodyReader = quotedprintable.NewReader(bodyReader)
	}
	body, err := io.ReadAll(bodyReader)
	if err != nil {
		return Message{}, fmt.Errorf("decode body: %w", err)
	}
	return Message{
		Subject:    subject,
		Body:       strings.TrimSpace(strings.ReplaceAll(string(body), "\r\n", "\n")),
		ReceivedAt: time.Now(),
	}, nil
}
