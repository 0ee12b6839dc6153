package mail_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"mealjot/server/internal/mail"
	"mealjot/server/internal/mail/mailtest"
)

var testMessage = mail.Message{To: "ann@example.com", Subject: "Your code", Text: "Crème brûlée = 123456"}

func TestSendDeliversMessage(t *testing.T) {
	server := mailtest.StartServer(t)

	err := server.Send(t.Context(), testMessage)

	require.NoError(t, err)
	require.Equal(t, []mail.Message{testMessage}, server.Messages())
}

func TestSendErrorOmitsRecipient(t *testing.T) {
	server := mailtest.StartServer(t)
	server.IsFailing.Store(true)

	err := server.Send(t.Context(), testMessage)

	require.ErrorContains(t, err, "SMTP status 451")
	require.NotContains(t, err.Error(), testMessage.To)
}

func TestSendRefusesHeaderInRecipient(t *testing.T) {
	server := mailtest.StartServer(t)

	err := server.Send(t.Context(), mail.Message{To: "ann@example.com\r\nBcc: bob@example.com"})

	require.EqualError(t, err, "recipient is not a valid address")
	require.Empty(t, server.Messages())
}

func TestSendWithSTARTTLSRefusesPlaintextRelay(t *testing.T) {
	server := mailtest.StartServer(t)
	server.Config.Security = mail.SecuritySTARTTLS
	sender, err := mail.NewSMTPSender(server.Config)
	require.NoError(t, err)

	err = sender.Send(t.Context(), testMessage)

	require.ErrorContains(t, err, "STARTTLS")
	require.Empty(t, server.Messages())
}
