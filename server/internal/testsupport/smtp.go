package testsupport

import (
	"bytes"
	"fmt"
	"net"
	"net/mail"
	"net/textproto"
	"net/url"
	"regexp"
	"slices"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/require"
)

var codePattern = regexp.MustCompile(`\b\d{6}\b`)

// SMTPServer is a loopback SMTP server that keeps the messages that it receives.
type SMTPServer struct {
	// URL is the value for SMTP_URL.
	URL string

	t                  testing.TB
	security           SMTPSecurity
	connectionCount    atomic.Int32
	isUnavailable      atomic.Bool
	recipientReplyCode atomic.Int32
	refusalCount       atomic.Int32

	mutex               sync.Mutex
	messagesByRecipient map[string][][]byte
}

// StartSMTP starts an SMTPServer without TLS or authentication on a free port, and stops it when the test ends.
func StartSMTP(t testing.TB) *SMTPServer {
	t.Helper()
	return StartSecureSMTP(t, SMTPSecurity{})
}

// StartSecureSMTP is StartSMTP for a server that requires security.
func StartSecureSMTP(t testing.TB, security SMTPSecurity) *SMTPServer {
	t.Helper()
	listener := ListenOnLoopback(t)
	t.Cleanup(func() { require.NoError(t, listener.Close()) })

	serverURL := url.URL{Scheme: "smtp", Host: listener.Addr().String(), User: security.Credentials}
	if security.IsImplicitTLS {
		serverURL.Scheme = "smtps"
	}
	server := &SMTPServer{URL: serverURL.String(), t: t, security: security, messagesByRecipient: map[string][][]byte{}}
	go acceptConnections(listener, server.serveConnection)
	return server
}

// GetConnectionCount returns the number of open connections.
func (s *SMTPServer) GetConnectionCount() int {
	return int(s.connectionCount.Load())
}

// SetAvailable ends or starts an outage, during which the server closes each connection before its greeting.
func (s *SMTPServer) SetAvailable(isAvailable bool) {
	s.isUnavailable.Store(!isAvailable)
}

// RefuseRecipients answers RCPT TO with replyCode and the recipient's address. 0 accepts recipients again.
func (s *SMTPServer) RefuseRecipients(replyCode int32) {
	s.recipientReplyCode.Store(replyCode)
}

// GetRefusalCount returns the number of connections and recipients that the server refused.
func (s *SMTPServer) GetRefusalCount() int {
	return int(s.refusalCount.Load())
}

// ListMessages returns the raw messages for recipient, oldest first.
func (s *SMTPServer) ListMessages(recipient string) [][]byte {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return slices.Clone(s.messagesByRecipient[recipient])
}

// WaitForMessage removes and returns the oldest message for recipient.
func (s *SMTPServer) WaitForMessage(recipient string) *mail.Message {
	s.t.Helper()
	WaitUntil(s.t, "a message for "+recipient+" arrives", func() bool { return len(s.ListMessages(recipient)) > 0 })

	s.mutex.Lock()
	defer s.mutex.Unlock()
	messages := s.messagesByRecipient[recipient]
	s.messagesByRecipient[recipient] = messages[1:]
	message, err := mail.ReadMessage(bytes.NewReader(messages[0]))
	require.NoError(s.t, err)
	return message
}

// WaitForCode removes the oldest message for recipient and returns the sign-in code in its subject.
func (s *SMTPServer) WaitForCode(recipient string) string {
	s.t.Helper()
	code := codePattern.FindString(s.WaitForMessage(recipient).Header.Get("Subject"))
	require.NotEmpty(s.t, code, "the subject has no six-digit code")
	return code
}

func (s *SMTPServer) serveConnection(connection net.Conn) {
	s.connectionCount.Add(1)
	defer s.connectionCount.Add(-1)
	defer func() { _ = connection.Close() }()
	if s.isUnavailable.Load() {
		s.refusalCount.Add(1)
		return
	}
	session := &smtpSession{server: s, connection: connection, text: textproto.NewConn(connection)}
	session.run()
}

func (s *SMTPServer) answerRecipient(recipient string) string {
	replyCode := s.recipientReplyCode.Load()
	if replyCode == 0 {
		return "250 OK"
	}
	s.refusalCount.Add(1)
	return fmt.Sprintf("%d %s is refused", replyCode, recipient)
}

func (s *SMTPServer) storeMessage(recipient string, data []byte) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.messagesByRecipient[recipient] = append(s.messagesByRecipient[recipient], data)
}
