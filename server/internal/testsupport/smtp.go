package testsupport

import (
	"bytes"
	"fmt"
	"net"
	"net/mail"
	"net/textproto"
	"regexp"
	"slices"
	"strings"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/require"
)

var codePattern = regexp.MustCompile(`\b\d{6}\b`)

// SMTPServer is a loopback SMTP server without TLS that keeps the messages that it receives.
type SMTPServer struct {
	// URL is the value for SMTP_URL.
	URL string

	t                  testing.TB
	isUnavailable      atomic.Bool
	recipientReplyCode atomic.Int32
	refusalCount       atomic.Int32

	mutex               sync.Mutex
	messagesByRecipient map[string][][]byte
}

// StartSMTP starts an SMTPServer on a free port, and stops it when the test ends.
func StartSMTP(t testing.TB) *SMTPServer {
	t.Helper()
	listener := ListenOnLoopback(t)
	t.Cleanup(func() { require.NoError(t, listener.Close()) })

	server := &SMTPServer{URL: "smtp://" + listener.Addr().String(), t: t, messagesByRecipient: map[string][][]byte{}}
	go func() {
		for {
			connection, err := listener.Accept()
			if err != nil {
				return
			}
			go server.serveConnection(connection)
		}
	}()
	return server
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
	session := textproto.NewConn(connection)
	defer func() { _ = session.Close() }()
	if s.isUnavailable.Load() {
		s.refusalCount.Add(1)
		return
	}

	var recipient string
	for reply := "220 localhost"; session.PrintfLine("%s", reply) == nil; {
		line, err := session.ReadLine()
		if err != nil {
			return
		}
		command, argument, _ := strings.Cut(line, " ")
		switch command {
		case "RCPT":
			recipient = strings.Trim(strings.TrimPrefix(argument, "TO:"), "<>")
			reply = s.answerRecipient(recipient)
		case "DATA":
			reply = s.receiveMessage(session, recipient)
		case "QUIT":
			reply = "221 Bye"
		default:
			reply = "250 OK"
		}
	}
}

func (s *SMTPServer) answerRecipient(recipient string) string {
	replyCode := s.recipientReplyCode.Load()
	if replyCode == 0 {
		return "250 OK"
	}
	s.refusalCount.Add(1)
	return fmt.Sprintf("%d %s is refused", replyCode, recipient)
}

func (s *SMTPServer) receiveMessage(session *textproto.Conn, recipient string) (reply string) {
	const failureReply = "451 The message is incomplete"
	if session.PrintfLine("354 Send the message") != nil {
		return failureReply
	}
	data, err := session.ReadDotBytes()
	if err != nil {
		return failureReply
	}
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.messagesByRecipient[recipient] = append(s.messagesByRecipient[recipient], data)
	return "250 OK"
}
