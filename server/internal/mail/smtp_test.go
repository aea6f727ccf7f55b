package mail

import (
	"crypto/tls"
	"crypto/x509"
	"fmt"
	"net/http/httptest"
	"net/url"
	"runtime/debug"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"congressagenda/internal/testsupport"
)

var (
	testMessage = CodeMessage{Recipient: "nadia@example.com", Code: "048213"}
	// The credentials have characters that SMTP_URL must percent-encode.
	testCredentials = url.UserPassword("codes@example.com", "hunter2:/@%")

	securitiesByName = map[string]transportSecurity{
		"STARTTLS": securityStartTLS, "implicit TLS": securityImplicitTLS, "no TLS": securityNone,
	}
)

// startServerAndSender returns a server that requires security and AUTH, and a sender that trusts its certificate.
// The server is on loopback, so the sender's security is set to what another host's URL would give.
func startServerAndSender(t *testing.T, security transportSecurity, authMechanisms ...string) (*testsupport.SMTPServer, *smtpSender) {
	t.Helper()
	// httptest supplies a self-signed certificate for 127.0.0.1.
	certificateSource := httptest.NewTLSServer(nil)
	certificateSource.Close()

	requirements := testsupport.SMTPSecurity{
		IsImplicitTLS: security == securityImplicitTLS, Credentials: testCredentials, AuthMechanisms: authMechanisms,
	}
	if security != securityNone {
		requirements.TLSConfig = &tls.Config{Certificates: certificateSource.TLS.Certificates}
	}
	server := testsupport.StartSecureSMTP(t, requirements)

	sender, err := newSMTPSender(server.URL, "codes@example.com")
	require.NoError(t, err)
	sender.endpoint.security = security
	sender.tlsConfig.RootCAs = x509.NewCertPool()
	sender.tlsConfig.RootCAs.AddCert(certificateSource.Certificate())
	return server, sender
}

// requireRetryableFailure also requires that server received no message.
func requireRetryableFailure(t *testing.T, server *testsupport.SMTPServer, err error, expectedText string) {
	t.Helper()
	require.ErrorContains(t, err, expectedText)
	require.NotErrorIs(t, err, errUndeliverable)
	require.Empty(t, server.ListMessages(testMessage.Recipient))
}

func TestSMTPURLSelectsPortAndSecurity(t *testing.T) {
	for smtpURL, expected := range map[string]smtpEndpoint{
		"smtps://mail.example.com":     {host: "mail.example.com", port: 465, security: securityImplicitTLS},
		"smtps://localhost":            {host: "localhost", port: 465, security: securityImplicitTLS},
		"smtp://mail.example.com":      {host: "mail.example.com", port: 587, security: securityStartTLS},
		"smtp://192.0.2.1:2525":        {host: "192.0.2.1", port: 2525, security: securityStartTLS},
		"smtp://localhost.example.com": {host: "localhost.example.com", port: 587, security: securityStartTLS},
		"smtp://localhost:1025":        {host: "localhost", port: 1025, security: securityNone},
		"smtp://127.0.0.1:1025":        {host: "127.0.0.1", port: 1025, security: securityNone},
		"smtp://[::1]:1025":            {host: "::1", port: 1025, security: securityNone},
	} {
		actual, err := parseSMTPURL(smtpURL)

		require.NoError(t, err)
		assert.Equal(t, expected, actual, smtpURL)
	}
}

func TestCodeIsDeliveredWithEachSecurityAndAuthMechanism(t *testing.T) {
	for name, security := range securitiesByName {
		for _, mechanisms := range [][]string{{"PLAIN"}, {"LOGIN"}, {"NTLM", "CRAM-MD5", "LOGIN"}} {
			t.Run(fmt.Sprint(name, mechanisms), func(t *testing.T) {
				server, sender := startServerAndSender(t, security, mechanisms...)

				require.NoError(t, sender.sendCode(t.Context(), testMessage))

				assert.Equal(t, testMessage.Code, server.WaitForCode(testMessage.Recipient))
			})
		}
	}
}

func TestUntrustedCertificateGetsNoCode(t *testing.T) {
	for _, security := range []transportSecurity{securityStartTLS, securityImplicitTLS} {
		server, sender := startServerAndSender(t, security, "PLAIN")
		sender.tlsConfig.RootCAs = x509.NewCertPool()

		requireRetryableFailure(t, server, sender.sendCode(t.Context(), testMessage), "unknown authority")
	}
}

func TestServerWithoutTLSGetsNoCodeWhenTLSIsRequired(t *testing.T) {
	for _, security := range []transportSecurity{securityStartTLS, securityImplicitTLS} {
		server, sender := startServerAndSender(t, securityNone, "PLAIN")
		sender.endpoint.security = security

		requireRetryableFailure(t, server, sender.sendCode(t.Context(), testMessage), "TLS")
	}
}

func TestWrongPasswordIsReportedWithoutItsValue(t *testing.T) {
	server, sender := startServerAndSender(t, securityStartTLS, "PLAIN")
	sender.endpoint.credentials = url.UserPassword(testCredentials.Username(), "wrong-password")

	err := sender.sendCode(t.Context(), testMessage)

	requireRetryableFailure(t, server, err, "535")
	assert.NotContains(t, err.Error(), "wrong-password")
}

func TestFailedHandshakeClosesItsConnection(t *testing.T) {
	// The garbage collector would also close a leaked connection.
	defer debug.SetGCPercent(debug.SetGCPercent(-1))
	server, sender := startServerAndSender(t, securityNone, "PLAIN")
	sender.endpoint.security = securityStartTLS

	require.Error(t, sender.sendCode(t.Context(), testMessage))

	testsupport.WaitUntil(t, "the connection is closed", func() bool { return server.GetConnectionCount() == 0 })
}
