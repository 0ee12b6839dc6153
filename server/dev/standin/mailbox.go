package standin

import (
	"context"
	"fmt"
	"io"
	"sync"

	"mealjot/server/internal/mail"
)

// Mailbox implements mail.Sender. It prints each message and keeps the latest for each recipient.
type Mailbox struct {
	Output      io.Writer
	byRecipient sync.Map
}

// Send implements mail.Sender.
func (m *Mailbox) Send(_ context.Context, message mail.Message) error {
	m.byRecipient.Store(message.To, message)
	_, err := fmt.Fprintf(m.Output, "\nTo: %s\nSubject: %s\n\n%s\n\n", message.To, message.Subject, message.Text)
	return err
}

// FindLatest returns the last message sent to recipient.
func (m *Mailbox) FindLatest(recipient string) (mail.Message, bool) {
	stored, _ := m.byRecipient.Load(recipient)
	message, isFound := stored.(mail.Message)
	return message, isFound
}
