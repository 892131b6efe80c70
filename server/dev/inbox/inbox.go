// Package inbox is a loopback SMTP server that keeps mail in memory, for development and tests.
package inbox

import (
	"fmt"
	"net"
	"net/netip"
	"slices"
	"strings"
	"sync"
	"time"

	"github.com/emersion/go-smtp"

	"sideout/internal/config"
)

const maxMessageCount = 5000

// Message is one received e-mail, with its subject and body decoded.
type Message struct {
	Recipient  string    `json:"recipient"`
	Subject    string    `json:"subject"`
	Body       string    `json:"body"`
	ReceivedAt time.Time `json:"receivedAt"`
}

// Inbox accepts mail for any recipient and keeps the latest maxMessageCount messages.
type Inbox struct {
	server   *smtp.Server
	listener net.Listener
	address  netip.AddrPort

	mutex    sync.Mutex
	messages []Message
}

// Start listens on a free loopback port.
func Start() (*Inbox, error) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	if err != nil {
		return nil, fmt.Errorf("listen for SMTP: %w", err)
	}
	inbox := &Inbox{listener: listener, address: netip.MustParseAddrPort(listener.Addr().String())}
	inbox.server = smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &smtpSession{inbox: inbox}, nil
	}))
	inbox.server.EnableSMTPUTF8 = true
	// Serve returns only when Close has closed the listener.
	go func() { _ = inbox.server.Serve(listener) }()
	return inbox, nil
}

// SMTPConfig returns the settings with which a sender reaches this inbox.
func (i *Inbox) SMTPConfig() config.SMTP {
	return config.SMTP{
		Host: i.address.Addr().String(),
		Port: int(i.address.Port()),
		From: "Sideout <hello@sideout.test>",
		TLS:  config.TLSModeNone,
	}
}

// ListMessages returns the recipient's messages, newest first. An empty recipient selects all messages.
func (i *Inbox) ListMessages(recipient string) []Message {
	i.mutex.Lock()
	defer i.mutex.Unlock()
	messages := []Message{}
	for _, message := range slices.Backward(i.messages) {
		if recipient == "" || strings.EqualFold(message.Recipient, recipient) {
			messages = append(messages, message)
		}
	}
	return messages
}

// Close stops accepting mail. It may be called more than once, and received messages stay readable.
func (i *Inbox) Close() {
	// The server knows its listener only once Serve has run, so the listener is closed here too.
	_ = i.server.Close()
	_ = i.listener.Close()
}

func (i *Inbox) storeMessage(message Message) {
	i.mutex.Lock()
	defer i.mutex.Unlock()
	i.messages = append(i.messages, message)
	if len(i.messages) > maxMessageCount {
		i.messages = i.messages[1:]
	}
}
