// Package config reads and validates the server's settings from the environment.
package config

import (
	"errors"
	"fmt"
	"net"
	netmail "net/mail"
	"net/url"
	"slices"
	"strconv"
	"strings"

	"github.com/caarlos0/env/v11"
	"github.com/jackc/pgx/v5"
	"github.com/redis/go-redis/v9"

	"congressagenda/internal/mail"
	"congressagenda/internal/normalize"
)

const minSecretLength = 32

// Config holds the validated settings. Lists are comma-separated in the environment.
type Config struct {
	DatabaseURL        string   `env:"DATABASE_URL,notEmpty"`
	RedisURL           string   `env:"REDIS_URL,notEmpty"`
	SMTPURL            string   `env:"SMTP_URL,notEmpty"`
	MailFrom           string   `env:"MAIL_FROM,notEmpty"`
	TokenSecret        string   `env:"TOKEN_SECRET,notEmpty"`
	BadgeSecret        string   `env:"BADGE_SECRET,notEmpty"`
	AdminAPIKey        string   `env:"ADMIN_API_KEY,notEmpty"`
	CheckInAPIKey      string   `env:"CHECK_IN_API_KEY,notEmpty"`
	FilesDirectory     string   `env:"FILES_DIRECTORY,notEmpty"`
	ListenAddress      string   `env:"LISTEN_ADDRESS" envDefault:"127.0.0.1:8080"`
	OrganiserEmails    []string `env:"ORGANISER_EMAILS"`
	CheckInStaffEmails []string `env:"CHECK_IN_STAFF_EMAILS"`
	CORSOrigins        []string `env:"CORS_ORIGINS"`
}

// Load parses environment, a list of NAME=value entries. The error names every missing or malformed setting
// and never contains a value, which may be a secret.
func Load(environment []string) (Config, error) {
	var config Config
	parseError := env.ParseWithOptions(&config, env.Options{Environment: env.ToMap(environment)})
	config.OrganiserEmails = normalizeList(config.OrganiserEmails, normalize.Email)
	config.CheckInStaffEmails = normalizeList(config.CheckInStaffEmails, normalize.Email)
	config.CORSOrigins = normalizeList(config.CORSOrigins, normalize.Trim)
	if err := errors.Join(parseError, config.validate()); err != nil {
		return Config{}, err
	}
	return config, nil
}

func (c Config) validate() error {
	secretRequirement := fmt.Sprintf("at least %d characters long", minSecretLength)
	const emailsRequirement = "a comma-separated list of email addresses"
	return errors.Join(
		checkSetting("DATABASE_URL", "a PostgreSQL connection URL", isDatabaseURL, c.DatabaseURL),
		checkSetting("REDIS_URL", "a redis:// or rediss:// URL", isRedisURL, c.RedisURL),
		checkSetting("SMTP_URL", "an smtp:// or smtps:// URL with a host", mail.IsValidSMTPURL, c.SMTPURL),
		checkSetting("MAIL_FROM", "an email address, with or without a display name", isMailbox, c.MailFrom),
		checkSetting("TOKEN_SECRET", secretRequirement, isLongSecret, c.TokenSecret),
		checkSetting("BADGE_SECRET", secretRequirement, isLongSecret, c.BadgeSecret),
		checkSetting("ADMIN_API_KEY", secretRequirement, isLongSecret, c.AdminAPIKey),
		checkSetting("CHECK_IN_API_KEY", secretRequirement, isLongSecret, c.CheckInAPIKey),
		checkSetting("ADMIN_API_KEY", "different from TOKEN_SECRET and BADGE_SECRET",
			newExclusionCheck(c.TokenSecret, c.BadgeSecret), c.AdminAPIKey),
		checkSetting("CHECK_IN_API_KEY", "different from TOKEN_SECRET, BADGE_SECRET and ADMIN_API_KEY",
			newExclusionCheck(c.TokenSecret, c.BadgeSecret, c.AdminAPIKey), c.CheckInAPIKey),
		checkSetting("LISTEN_ADDRESS", "a host and a port, such as 127.0.0.1:8080", isListenAddress, c.ListenAddress),
		checkSetting("ORGANISER_EMAILS", emailsRequirement, normalize.IsValidEmail, c.OrganiserEmails...),
		checkSetting("CHECK_IN_STAFF_EMAILS", emailsRequirement, normalize.IsValidEmail, c.CheckInStaffEmails...),
		checkSetting("CORS_ORIGINS", "a comma-separated list of origins, such as https://app.example.com",
			isOrigin, c.CORSOrigins...),
	)
}

// checkSetting skips empty values, which the env package reports for required settings.
func checkSetting(name, requirement string, isValid func(string) bool, values ...string) error {
	if slices.ContainsFunc(values, func(value string) bool { return value != "" && !isValid(value) }) {
		return fmt.Errorf("%s must be %s", name, requirement)
	}
	return nil
}

// newExclusionCheck returns a predicate that accepts every value except excludedValues.
func newExclusionCheck(excludedValues ...string) func(string) bool {
	return func(value string) bool { return !slices.Contains(excludedValues, value) }
}

func normalizeList(values []string, normalizeValue func(string) string) []string {
	var result []string
	for _, value := range values {
		if normalized := normalizeValue(value); normalized != "" {
			result = append(result, normalized)
		}
	}
	return result
}

func isDatabaseURL(value string) bool {
	_, err := pgx.ParseConfig(value)
	return err == nil
}

func isRedisURL(value string) bool {
	_, err := redis.ParseURL(value)
	return err == nil
}

func isMailbox(value string) bool {
	_, err := netmail.ParseAddress(value)
	return err == nil
}

func isLongSecret(value string) bool {
	return len(value) >= minSecretLength
}

func isListenAddress(value string) bool {
	_, port, err := net.SplitHostPort(value)
	if err != nil {
		return false
	}
	_, err = strconv.ParseUint(port, 10, 16)
	return err == nil
}

func isOrigin(value string) bool {
	parsed, err := url.Parse(value)
	if err != nil || parsed.Host == "" || strings.Contains(value, "*") {
		return false
	}
	origin := strings.TrimSuffix(value, "/")
	return origin == "http://"+parsed.Host || origin == "https://"+parsed.Host
}
