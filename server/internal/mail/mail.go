// Package mail sends plain-text email over SMTP.
package mail

import (
	"context"
	"errors"
	"fmt"

	gomail "github.com/wneessen/go-mail"
)

// Message is a plain-text email to one recipient.
type Message struct {
	To      string `json:"to"`
	Subject string `json:"subject"`
	Text    string `json:"text"`
}

// Sender delivers messages. Its errors hold no recipient address.
type Sender interface {
	Send(ctx context.Context, message Message) error
}

// Security selects how the SMTP connection is encrypted.
type Security string

// The values of Security.
const (
	SecuritySTARTTLS Security = "starttls"
	SecurityTLS      Security = "tls"
	SecurityNone     Security = "none"
)

// SMTPConfig names a relay. An empty Username disables authentication.
type SMTPConfig struct {
	Host     string
	Port     int
	Security Security
	Username string
	Password string
	From     string
}

// SMTPSender opens one connection per message.
type SMTPSender struct {
	client *gomail.Client
	from   string
}

// NewSMTPSender makes no connection, so the server starts while the relay is down.
func NewSMTPSender(config SMTPConfig) (*SMTPSender, error) {
	options := []gomail.Option{gomail.WithPort(config.Port)}
	switch config.Security {
	case SecuritySTARTTLS:
		options = append(options, gomail.WithTLSPolicy(gomail.TLSMandatory))
	case SecurityTLS:
		options = append(options, gomail.WithSSL())
	case SecurityNone:
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
	default:
		return nil, fmt.Errorf("SMTP security is %q, expected starttls, tls or none", config.Security)
	}
	if config.Username != "" {
		options = append(options, gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(config.Username), gomail.WithPassword(config.Password))
	}
	client, err := gomail.NewClient(config.Host, options...)
	if err != nil {
		return nil, fmt.Errorf("create SMTP client: %w", err)
	}
	return &SMTPSender{client: client, from: config.From}, nil
}

// Send implements Sender.
func (s *SMTPSender) Send(ctx context.Context, message Message) error {
	email := gomail.NewMsg()
	if err := email.From(s.from); err != nil {
		return fmt.Errorf("set sender: %w", err)
	}
	if email.To(message.To) != nil {
		return errors.New("recipient is not a valid address")
	}
	email.Subject(message.Subject)
	email.SetBodyString(gomail.TypeTextPlain, message.Text)

	err := s.client.DialAndSendWithContext(ctx, email)
	// The text of a SendError names the recipient.
	if sendError, ok := errors.AsType[*gomail.SendError](err); ok {
		return fmt.Errorf("%s: SMTP status %d", sendError.Reason, sendError.ErrorCode())
	}
	return err
}
