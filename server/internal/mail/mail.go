// Package mail sends plain-text mail over SMTP.
package mail

import (
	"context"
	"errors"
	"fmt"
	"net/url"
	"strconv"

	gomail "github.com/wneessen/go-mail"
)

// JobType is the job that delivers a Message.
const JobType = "mail:send"

// Message is a plain-text mail to one recipient.
type Message struct {
	To      string
	Subject string
	Body    string
}

// Sender delivers messages through one SMTP server.
type Sender struct {
	client *gomail.Client
	from   string
}

// NewSender configures delivery from smtpURL. The scheme smtp requires
// STARTTLS unless the query is tls=none; smtps uses implicit TLS.
func NewSender(smtpURL, from string) (*Sender, error) {
	address, err := url.Parse(smtpURL)
	if err != nil || (address.Scheme != "smtp" && address.Scheme != "smtps") {
		return nil, errors.New("SMTP_URL must have the form smtp[s]://[user:password@]host:port")
	}
	port, err := strconv.Atoi(address.Port())
	if err != nil {
		return nil, errors.New("SMTP_URL has no port")
	}
	if err := gomail.NewMsg().From(from); err != nil {
		return nil, fmt.Errorf("parse MAIL_FROM: %w", err)
	}

	options := []gomail.Option{gomail.WithPort(port)}
	if address.Scheme == "smtps" {
		options = append(options, gomail.WithSSL())
	}
	if address.Query().Get("tls") == "none" {
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
	}
	if password, hasPassword := address.User.Password(); hasPassword {
		options = append(options,
			gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(address.User.Username()),
			gomail.WithPassword(password))
	}
	client, err := gomail.NewClient(address.Hostname(), options...)
	if err != nil {
		return nil, fmt.Errorf("configure SMTP client: %w", err)
	}
	return &Sender{client: client, from: from}, nil
}

// Send delivers message on a connection of its own.
func (s *Sender) Send(ctx context.Context, message Message) error {
	outgoing := gomail.NewMsg()
	if err := errors.Join(outgoing.From(s.from), outgoing.To(message.To)); err != nil {
		return fmt.Errorf("address mail: %w", err)
	}
	outgoing.Subject(message.Subject)
	outgoing.SetBodyString(gomail.TypeTextPlain, message.Body)
	return s.client.DialAndSendWithContext(ctx, outgoing)
}
