package testsupport

import (
	"crypto/tls"
	"encoding/base64"
	"net"
	"net/textproto"
	"net/url"
	"slices"
	"strings"
)

// SMTPSecurity is what an SMTPServer requires before it accepts a message.
type SMTPSecurity struct {
	// TLSConfig, if not nil, makes the server require TLS: by STARTTLS, unless IsImplicitTLS is set.
	TLSConfig     *tls.Config
	IsImplicitTLS bool
	// Credentials, if not nil, makes the server require AUTH.
	Credentials *url.Userinfo
	// AuthMechanisms are the advertised mechanisms. Only PLAIN and LOGIN can succeed.
	AuthMechanisms []string
}

type smtpSession struct {
	server          *SMTPServer
	connection      net.Conn
	text            *textproto.Conn
	isEncrypted     bool
	isAuthenticated bool
	recipient       string
}

func (s *smtpSession) run() {
	if s.server.security.IsImplicitTLS {
		s.startTLS()
	}
	for reply := "220 localhost"; ; {
		line, err := s.exchangeLine(reply)
		if err == nil && line == "STARTTLS" && s.needsTLS() {
			_ = s.text.PrintfLine("220 Ready") // A failure also fails the read that follows.
			s.startTLS()
			line, err = s.text.ReadLine()
		}
		if err != nil {
			return
		}
		reply = s.answerCommand(line)
	}
}

// exchangeLine sends reply and returns the client's next line.
func (s *smtpSession) exchangeLine(reply string) (string, error) {
	if err := s.text.PrintfLine("%s", reply); err != nil {
		return "", err
	}
	return s.text.ReadLine()
}

func (s *smtpSession) startTLS() {
	s.text = textproto.NewConn(tls.Server(s.connection, s.server.security.TLSConfig))
	s.isEncrypted = true
}

func (s *smtpSession) needsTLS() bool {
	return s.server.security.TLSConfig != nil && !s.isEncrypted
}

func (s *smtpSession) answerCommand(line string) (reply string) {
	command, argument, _ := strings.Cut(line, " ")
	switch {
	case command == "EHLO" && s.needsTLS():
		return "250-localhost\r\n250 STARTTLS"
	case command == "EHLO" && s.server.security.Credentials != nil:
		return "250-localhost\r\n250 AUTH " + strings.Join(s.server.security.AuthMechanisms, " ")
	case command == "QUIT":
		return "221 Bye"
	case s.needsTLS():
		return "530 Send STARTTLS first"
	case command == "AUTH":
		return s.authenticate(argument)
	case s.server.security.Credentials != nil && !s.isAuthenticated:
		return "530 Send AUTH first"
	case command == "RCPT":
		s.recipient = strings.Trim(strings.TrimPrefix(argument, "TO:"), "<>")
		return s.server.answerRecipient(s.recipient)
	case command == "DATA":
		return s.receiveMessage()
	default:
		return "250 OK"
	}
}

func (s *smtpSession) authenticate(argument string) (reply string) {
	encode := func(text string) string { return base64.StdEncoding.EncodeToString([]byte(text)) }
	security := s.server.security
	username := security.Credentials.Username()
	password, _ := security.Credentials.Password()

	mechanism, initialResponse, _ := strings.Cut(argument, " ")
	var isValid bool
	switch mechanism {
	case "PLAIN":
		isValid = initialResponse == encode("\x00"+username+"\x00"+password)
	case "LOGIN":
		// After an I/O error the line is empty, which matches no credentials.
		usernameLine, _ := s.exchangeLine("334 " + encode("Username:"))
		passwordLine, _ := s.exchangeLine("334 " + encode("Password:"))
		isValid = usernameLine == encode(username) && passwordLine == encode(password)
	}
	s.isAuthenticated = isValid && slices.Contains(security.AuthMechanisms, mechanism)
	if !s.isAuthenticated {
		return "535 Authentication failed"
	}
	return "235 OK"
}

func (s *smtpSession) receiveMessage() (reply string) {
	const failureReply = "451 The message is incomplete"
	if s.text.PrintfLine("354 Send the message") != nil {
		return failureReply
	}
	data, err := s.text.ReadDotBytes()
	if err != nil {
		return failureReply
	}
	s.server.storeMessage(s.recipient, data)
	return "250 OK"
}
