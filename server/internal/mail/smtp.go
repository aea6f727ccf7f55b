package mail

import (
	"context"
	"crypto/tls"
	"errors"
	"fmt"
	"net"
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
	endpoint  smtpEndpoint
	tlsConfig *tls.Config
	from      string
}

func newSMTPSender(smtpURL, from string) (*smtpSender, error) {
	endpoint, err := parseSMTPURL(smtpURL)
	if err != nil {
		return nil, err
	}
	if err := gomail.NewMsg().From(from); err != nil {
		return nil, fmt.Errorf("parse MAIL_FROM: %w", err)
	}
	sender := &smtpSender{endpoint: endpoint, tlsConfig: &tls.Config{ServerName: endpoint.host, MinVersion: tls.VersionTLS12}, from: from}
	if _, err := sender.newClient(context.Background()); err != nil {
		return nil, fmt.Errorf("apply SMTP_URL: %w", err)
	}
	return sender, nil
}

// newClient returns a client whose connection is closed when ctx ends. go-mail itself leaves the connection open
// after a failed STARTTLS, AUTH or QUIT, so retries would use up the SMTP server's connection limit.
func (s *smtpSender) newClient(ctx context.Context) (*gomail.Client, error) {
	dial := new(net.Dialer).DialContext
	if s.endpoint.security == securityImplicitTLS {
		dial = (&tls.Dialer{Config: s.tlsConfig}).DialContext
	}
	return gomail.NewClient(s.endpoint.host, append(s.endpoint.listClientOptions(),
		gomail.WithTLSConfig(s.tlsConfig),
		gomail.WithTimeout(smtpTimeout),
		gomail.WithDialContextFunc(func(dialContext context.Context, network, address string) (net.Conn, error) {
			connection, err := dial(dialContext, network, address)
			if err == nil {
				context.AfterFunc(ctx, func() { _ = connection.Close() })
			}
			return connection, err
		}),
	)...)
}

// sendCode delivers message over a new connection. Its error never contains the recipient or the code.
func (s *smtpSender) sendCode(ctx context.Context, message CodeMessage) error {
	built, err := buildMessage(s.from, message)
	if err != nil {
		return fmt.Errorf("%w: it cannot be built for this recipient", errUndeliverable)
	}
	ctx, cancel := context.WithCancel(ctx)
	defer cancel()
	client, err := s.newClient(ctx)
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
