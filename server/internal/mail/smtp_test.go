package mail

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	gomail "github.com/wneessen/go-mail"

	"congressagenda/internal/testsupport"
)

func TestSMTPURLSelectsPortAndTLSPolicy(t *testing.T) {
	scenarios := []struct {
		url, expectedAddress string
		expectedPolicy       gomail.TLSPolicy
	}{
		{"smtps://user:password@mail.example.com", "mail.example.com:465", gomail.TLSMandatory},
		{"smtp://mail.example.com", "mail.example.com:587", gomail.TLSMandatory},
		{"smtp://mail.example.com:2525", "mail.example.com:2525", gomail.TLSMandatory},
		{"smtp://localhost:1025", "localhost:1025", gomail.NoTLS},
		{"smtp://127.0.0.1:1025", "127.0.0.1:1025", gomail.NoTLS},
	}
	for _, scenario := range scenarios {
		sender, err := newSMTPSender(scenario.url, "codes@example.com")
		require.NoError(t, err)

		client, err := sender.newClient()

		require.NoError(t, err)
		assert.Equal(t, scenario.expectedAddress, client.ServerAddr())
		assert.Equal(t, scenario.expectedPolicy.String(), client.TLSPolicy())
	}
}

func TestImplicitTLSSendsNothingToPlainTextServer(t *testing.T) {
	server := testsupport.StartSMTP(t)
	sender, err := newSMTPSender(strings.Replace(server.URL, "smtp:", "smtps:", 1), "codes@example.com")
	require.NoError(t, err)

	err = sender.sendCode(t.Context(), CodeMessage{Recipient: "nadia@example.com", Code: "048213"})

	require.ErrorContains(t, err, "TLS")
	assert.Empty(t, server.ListMessages("nadia@example.com"))
}
