// Package fake holds the stand-ins for the SMTP server, the identity providers and the app stores.
// The release binary does not import it.
package fake

import (
	"context"
	"fmt"
	"io"
	"net"
	"regexp"
	"slices"
	"sync"
	"time"

	"github.com/emersion/go-smtp"
)

const maxStoredMessages = 1000

var codePattern = regexp.MustCompile(`\b\d{6}\b`)

// Message is a received e-mail.
type Message struct {
	To         string    `json:"to"`
	Subject    string    `json:"subject"`
	Text       string    `json:"text"`
	Code       string    `json:"code"`
	ReceivedAt time.Time `json:"receivedAt"`
}

// Inbox is an SMTP server on a free loopback port that keeps the latest messages in memory.
type Inbox struct {
	server    *smtp.Server
	listener  net.Listener
	onMessage func(Message) error

	mutex    sync.Mutex
	messages []Message
}

// StartInbox starts an inbox. It calls onMessage, if not nil, before it accepts each message; an
// error refuses the message.
func StartInbox(ctx context.Context, onMessage func(Message) error) (*Inbox, error) {
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", "127.0.0.1:0")
	if err != nil {
		return nil, fmt.Errorf("listen for SMTP: %w", err)
	}
	inbox := &Inbox{listener: listener, onMessage: onMessage}
	inbox.server = smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &smtpSession{inbox: inbox}, nil
	}))
	inbox.server.EnableSMTPUTF8 = true
	go func() { _ = inbox.server.Serve(listener) }()
	return inbox, nil
}

// Address returns the host and port of the SMTP listener.
func (i *Inbox) Address() string { return i.listener.Addr().String() }

// Close stops the server.
func (i *Inbox) Close() {
	_ = i.server.Close()
	// The server knows the listener only once Serve has started.
	_ = i.listener.Close()
}

// ListMessages returns the messages, newest first.
func (i *Inbox) ListMessages() []Message {
	i.mutex.Lock()
	defer i.mutex.Unlock()
	return append([]Message{}, i.messages...)
}

// FindCode returns the latest code sent to recipient, or an empty string.
func (i *Inbox) FindCode(recipient string) string {
	i.mutex.Lock()
	defer i.mutex.Unlock()
	for _, message := range i.messages {
		if message.To == recipient {
			return message.Code
		}
	}
	return ""
}

func (i *Inbox) addMessage(message Message) error {
	if i.onMessage != nil {
		if err := i.onMessage(message); err != nil {
			return err
		}
	}
	i.mutex.Lock()
	defer i.mutex.Unlock()
	i.messages = slices.Insert(i.messages[:min(len(i.messages), maxStoredMessages-1)], 0, message)
	return nil
}

// smtpSession implements smtp.Session.
type smtpSession struct {
	inbox     *Inbox
	recipient string
}

func (s *smtpSession) Mail(string, *smtp.MailOptions) error { return nil }

func (s *smtpSession) Reset() {}

func (s *smtpSession) Logout() error { return nil }

func (s *smtpSession) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	s.recipient = recipient
	return nil
}

func (s *smtpSession) Data(reader io.Reader) error {
	subject, text, err := parseMessage(reader)
	if err != nil {
		return err
	}
	return s.inbox.addMessage(Message{
		To: s.recipient, Subject: subject, Text: text, Code: codePattern.FindString(text), ReceivedAt: time.Now().UTC(),
	})
}
