package mail

import (
	"context"
	"errors"
	"fmt"
	"net"
	"net/url"
	"strconv"
	"time"

	gomail "github.com/wneessen/go-mail"
)

const (
	smtpTimeout = 15 * time.Second
	// minPermanentReplyCode is the lowest SMTP reply code that a retry cannot change.
	minPermanentReplyCode = 500
)

// errUndeliverable marks a failure that a retry cannot change.
var errUndeliverable = errors.New("message is undeliverable")

type smtpSender struct {
	host    string
	options []gomail.Option
	from    string
}

// newSMTPSender parses smtpURL. smtps:// is implicit TLS; smtp:// requires STARTTLS, except to a loopback host.
func newSMTPSender(smtpURL, from string) (*smtpSender, error) {
	parsed, err := url.Parse(smtpURL)
	if err != nil || parsed.Hostname() == "" || (parsed.Scheme != "smtp" && parsed.Scheme != "smtps") {
		// The error of url.Parse would include the password.
		return nil, errors.New("SMTP_URL must have the form smtp[s]://[user:password@]host[:port]")
	}
	if err := gomail.NewMsg().From(from); err != nil {
		return nil, fmt.Errorf("parse MAIL_FROM: %w", err)
	}

	port, security, authType := gomail.DefaultPortTLS, gomail.WithTLSPolicy(gomail.TLSMandatory), gomail.SMTPAuthAutoDiscover
	if parsed.Scheme == "smtps" {
		port, security = gomail.DefaultPortSSL, gomail.WithSSL()
	} else if isLoopbackHost(parsed.Hostname()) {
		security, authType = gomail.WithTLSPolicy(gomail.NoTLS), gomail.SMTPAuthPlainNoEnc
	}
	if parsed.Port() != "" {
		if port, err = strconv.Atoi(parsed.Port()); err != nil {
			return nil, fmt.Errorf("parse the port of SMTP_URL: %w", err)
		}
	}

	options := []gomail.Option{security, gomail.WithPort(port), gomail.WithTimeout(smtpTimeout)}
	if parsed.User != nil {
		password, _ := parsed.User.Password()
		options = append(options, gomail.WithSMTPAuth(authType), gomail.WithUsername(parsed.User.Username()),
			gomail.WithPassword(password))
	}
	sender := &smtpSender{host: parsed.Hostname(), options: options, from: from}
	if _, err := sender.newClient(); err != nil {
		return nil, fmt.Errorf("apply SMTP_URL: %w", err)
	}
	return sender, nil
}

func isLoopbackHost(host string) bool {
	return host == "localhost" || net.ParseIP(host).IsLoopback()
}

func (s *smtpSender) newClient() (*gomail.Client, error) {
	return gomail.NewClient(s.host, s.options...)
}

// sendCode delivers message over a new connection. Its error never contains the recipient or the code.
func (s *smtpSender) sendCode(ctx context.Context, message CodeMessage) error {
	built, err := buildMessage(s.from, message)
	if err != nil {
		return fmt.Errorf("%w: it cannot be built for this recipient", errUndeliverable)
	}
	client, err := s.newClient()
	if err != nil {
		return err
	}
	connection, err := client.DialToSMTPClientWithContext(ctx)
	if err != nil {
		return fmt.Errorf("connect to SMTP server: %w", err)
	}
	// A failed QUIT does not undo the delivery, so it must not cause a retry.
	defer func() { _ = client.CloseWithSMTPClient(connection) }()

	if err := client.SendWithSMTPClient(connection, built); err != nil && !built.IsDelivered() {
		return redactSendError(err)
	}
	return nil
}

// redactSendError keeps only the step and the reply code, because the text of a SendError contains the recipient.
func redactSendError(err error) error {
	sendError, ok := errors.AsType[*gomail.SendError](err)
	if !ok {
		return errors.New("SMTP transaction failed")
	}
	if sendError.Reason == gomail.ErrSMTPRcptTo && sendError.ErrorCode() >= minPermanentReplyCode {
		return fmt.Errorf("%w: SMTP reply code %d to RCPT TO", errUndeliverable, sendError.ErrorCode())
	}
	return fmt.Errorf("SMTP reply code %d while %s", sendError.ErrorCode(), sendError.Reason)
}
