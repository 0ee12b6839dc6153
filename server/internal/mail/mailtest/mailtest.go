// Package mailtest provides an SMTP server for tests.
package mailtest

import (
	"io"
	"mime/quotedprintable"
	"net"
	netmail "net/mail"
	"slices"
	"strings"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"

	"mealjot/server/internal/mail"
)

// Server is a mail.Sender connected to a local SMTP listener that records messages.
type Server struct {
	*mail.SMTPSender
	Config mail.SMTPConfig
	// IsFailing makes the listener refuse every recipient.
	IsFailing atomic.Bool

	mutex    sync.Mutex
	messages []mail.Message
}

// StartServer runs an SMTP server without TLS until the test ends.
func StartServer(t testing.TB) *Server {
	t.Helper()
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	server := &Server{Config: mail.SMTPConfig{
		Host: "127.0.0.1", Port: listener.Addr().(*net.TCPAddr).Port,
		Security: mail.SecurityNone, From: "Mealjot <no-reply@mealjot.test>",
	}}
	smtpServer := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &session{server: server}, nil
	}))
	go func() { _ = smtpServer.Serve(listener) }()
	t.Cleanup(func() { _ = listener.Close() })
	server.SMTPSender, err = mail.NewSMTPSender(server.Config)
	require.NoError(t, err)
	return server
}

// Messages returns the received messages, oldest first.
func (s *Server) Messages() []mail.Message {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return slices.Clone(s.messages)
}

type session struct {
	server    *Server
	recipient string
}

func (*session) Mail(string, *smtp.MailOptions) error { return nil }
func (*session) Reset()                               {}
func (*session) Logout() error                        { return nil }

func (s *session) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	if s.server.IsFailing.Load() {
		return &smtp.SMTPError{Code: 451, Message: "cannot deliver to " + recipient}
	}
	s.recipient = recipient
	return nil
}

func (s *session) Data(data io.Reader) error {
	parsed, err := netmail.ReadMessage(data)
	if err != nil {
		return err
	}
	body, err := io.ReadAll(quotedprintable.NewReader(parsed.Body))
	if err != nil {
		return err
	}
	s.server.mutex.Lock()
	defer s.server.mutex.Unlock()
	s.server.messages = append(s.server.messages, mail.Message{
		To: s.recipient, Subject: parsed.Header.Get("Subject"), Text: strings.TrimSpace(string(body)),
	})
	return nil
}
