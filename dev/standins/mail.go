package main

import (
	"fmt"
	"io"
	"net"
	"net/http"
	"regexp"
	"time"

	"github.com/emersion/go-message/mail"
	"github.com/emersion/go-smtp"
)

var codePattern = regexp.MustCompile(`\b\d{6}\b`)

// serveMail accepts every message over SMTP and shows it over HTTP.
func serveMail(smtpAddress, httpAddress string) error {
	messages := &inbox{}
	// The SMTP port opens first, so an answer over HTTP means that both are ready.
	listener, err := net.Listen("tcp", smtpAddress)
	if err != nil {
		return err
	}
	failures := make(chan error)
	go func() { failures <- newSMTPServer(messages).Serve(listener) }()
	go func() { failures <- http.ListenAndServe(httpAddress, newInboxHandler(messages)) }()
	return <-failures
}

func newSMTPServer(messages *inbox) *smtp.Server {
	return smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &smtpSession{messages: messages}, nil
	}))
}

type smtpSession struct {
	messages   *inbox
	recipients []string
}

func (s *smtpSession) Mail(string, *smtp.MailOptions) error { return nil }
func (s *smtpSession) Logout() error                        { return nil }
func (s *smtpSession) Reset()                               { s.recipients = nil }

func (s *smtpSession) Rcpt(address string, _ *smtp.RcptOptions) error {
	s.recipients = append(s.recipients, address)
	return nil
}

// Data stores the subject and the first part, which is the plain text.
func (s *smtpSession) Data(content io.Reader) error {
	reader, err := mail.CreateReader(content)
	if err != nil {
		return fmt.Errorf("parse message: %w", err)
	}
	subject, err := reader.Header.Subject()
	if err != nil {
		return fmt.Errorf("decode subject: %w", err)
	}
	part, err := reader.NextPart()
	if err != nil {
		return fmt.Errorf("read first part: %w", err)
	}
	text, err := io.ReadAll(part.Body)
	if err != nil {
		return fmt.Errorf("read text: %w", err)
	}
	for _, recipient := range s.recipients {
		s.messages.add(message{
			To:         recipient,
			Subject:    subject,
			Text:       string(text),
			Code:       string(codePattern.Find(text)),
			ReceivedAt: time.Now(),
		})
	}
	return nil
}
