package mail

import (
	"errors"
	"fmt"
	"net"
	"net/url"
	"strconv"

	gomail "github.com/wneessen/go-mail"
)

type transportSecurity int

const (
	securityStartTLS transportSecurity = iota
	securityImplicitTLS
	securityNone
)

// smtpEndpoint is a parsed SMTP_URL.
type smtpEndpoint struct {
	host     string
	port     int
	security transportSecurity
	// credentials is nil if the server needs no authentication.
	credentials *url.Userinfo
}

// IsValidSMTPURL reports whether smtpURL is an smtp:// or smtps:// URL with a host.
func IsValidSMTPURL(smtpURL string) bool {
	_, err := parseSMTPURL(smtpURL)
	return err == nil
}

// parseSMTPURL reads smtps:// as implicit TLS. smtp:// requires STARTTLS, except to a loopback host.
func parseSMTPURL(smtpURL string) (smtpEndpoint, error) {
	parsed, err := url.Parse(smtpURL)
	if err != nil || parsed.Hostname() == "" || (parsed.Scheme != "smtp" && parsed.Scheme != "smtps") {
		// The error of url.Parse would include the password.
		return smtpEndpoint{}, errors.New("SMTP_URL must have the form smtp[s]://[user:password@]host[:port]")
	}

	endpoint := smtpEndpoint{host: parsed.Hostname(), port: gomail.DefaultPortTLS, security: securityStartTLS, credentials: parsed.User}
	if parsed.Scheme == "smtps" {
		endpoint.port, endpoint.security = gomail.DefaultPortSSL, securityImplicitTLS
	} else if endpoint.host == "localhost" || net.ParseIP(endpoint.host).IsLoopback() {
		endpoint.security = securityNone
	}
	if parsed.Port() != "" {
		if endpoint.port, err = strconv.Atoi(parsed.Port()); err != nil {
			return smtpEndpoint{}, fmt.Errorf("parse the port of SMTP_URL: %w", err)
		}
	}
	return endpoint, nil
}

func (e smtpEndpoint) listClientOptions() []gomail.Option {
	// Servers also advertise NTLM or CRAM-MD5 to accounts that cannot use them, and go-mail would prefer those.
	security, mechanisms := gomail.WithTLSPolicy(gomail.TLSMandatory), []gomail.SMTPAuthType{gomail.SMTPAuthPlain, gomail.SMTPAuthLogin}
	switch e.security {
	case securityImplicitTLS:
		security = gomail.WithSSL()
	case securityNone:
		security, mechanisms = gomail.WithTLSPolicy(gomail.NoTLS), []gomail.SMTPAuthType{gomail.SMTPAuthPlainNoEnc, gomail.SMTPAuthLoginNoEnc}
	}

	options := []gomail.Option{security, gomail.WithPort(e.port)}
	if e.credentials != nil {
		password, _ := e.credentials.Password()
		options = append(options, gomail.WithOpportunisticSMTPAuth(mechanisms...),
			gomail.WithUsername(e.credentials.Username()), gomail.WithPassword(password))
	}
	return options
}
