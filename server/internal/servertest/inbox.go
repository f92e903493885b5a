package servertest

import (
	"io"
	"mime/quotedprintable"
	netmail "net/mail"
	"testing"
	"time"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"

	"wetside/server/internal/mail"
)

const inboxCapacity = 100

// Inbox is an SMTP server that keeps what it receives.
type Inbox struct {
	url      string
	messages chan mail.Message
	t        testing.TB
}

func startInbox(t testing.TB) *Inbox {
	listener := openListener(t)
	inbox := &Inbox{url: "smtp://" + listener.Addr().String() + "?tls=none", messages: make(chan mail.Message, inboxCapacity), t: t}
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &smtpSession{messages: inbox.messages}, nil
	}))
	go func() { _ = server.Serve(listener) }()
	t.Cleanup(func() { _ = listener.Close() })
	return inbox
}

// WaitForMessage returns the next mail.
func (i *Inbox) WaitForMessage() mail.Message {
	i.t.Helper()
	select {
	case message := <-i.messages:
		return message
	case <-time.After(Timeout):
		require.FailNow(i.t, "no mail arrived", "timeout %s", Timeout)
		return mail.Message{}
	}
}

type smtpSession struct {
	messages  chan<- mail.Message
	recipient string
}

func (*smtpSession) Reset()                               {}
func (*smtpSession) Logout() error                        { return nil }
func (*smtpSession) Mail(string, *smtp.MailOptions) error { return nil }

func (s *smtpSession) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	s.recipient = recipient
	return nil
}

func (s *smtpSession) Data(content io.Reader) error {
	message, err := netmail.ReadMessage(content)
	if err != nil {
		return err
	}
	body, err := io.ReadAll(quotedprintable.NewReader(message.Body))
	s.messages <- mail.Message{To: s.recipient, Subject: message.Header.Get("Subject"), Body: string(body)}
	return err
}
