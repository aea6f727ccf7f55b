package config_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"congressagenda/internal/config"
)

var requiredEntries = []string{
	"DATABASE_URL=postgres://localhost/congress",
	"REDIS_URL=redis://localhost:6379/1",
	"SMTP_URL=smtps://user:password@mail.example.com",
	"MAIL_FROM=Congress <team@example.com>",
	"TOKEN_SECRET=" + strings.Repeat("t", 32),
	"BADGE_SECRET=" + strings.Repeat("b", 32),
	"ADMIN_API_KEY=" + strings.Repeat("a", 32),
	"CHECK_IN_API_KEY=" + strings.Repeat("c", 32),
	"FILES_DIRECTORY=/srv/files",
}

func loadWith(entries ...string) (config.Config, error) {
	return config.Load(append(append([]string{}, requiredEntries...), entries...))
}

func TestDefaultsAdmitNobodyAndListenOnLoopback(t *testing.T) {
	actual, err := loadWith()

	require.NoError(t, err)
	assert.Equal(t, "127.0.0.1:8080", actual.ListenAddress)
	assert.Empty(t, actual.OrganiserEmails)
	assert.Empty(t, actual.CheckInStaffEmails)
	assert.Empty(t, actual.CORSOrigins)
}

func TestEmailListsAreNormalized(t *testing.T) {
	actual, err := loadWith("ORGANISER_EMAILS= Mona@Example.com , omar@example.com,")

	require.NoError(t, err)
	assert.Equal(t, []string{"mona@example.com", "omar@example.com"}, actual.OrganiserEmails)
}

func TestEveryMissingSettingIsNamed(t *testing.T) {
	_, err := config.Load([]string{"LANG=C"})

	for _, entry := range requiredEntries {
		name, _, _ := strings.Cut(entry, "=")
		assert.ErrorContains(t, err, name)
	}
}

func TestMalformedSettingIsNamedWithoutItsValue(t *testing.T) {
	for name, value := range map[string]string{
		"DATABASE_URL":          "postgres://user:hunter2@localhost:port/congress",
		"REDIS_URL":             "localhost:6379",
		"SMTP_URL":              "https://mail.example.com",
		"MAIL_FROM":             "the team",
		"TOKEN_SECRET":          strings.Repeat("t", 31),
		"BADGE_SECRET":          "short",
		"ADMIN_API_KEY":         "short",
		"CHECK_IN_API_KEY":      strings.Repeat("a", 32),
		"LISTEN_ADDRESS":        "localhost:99999",
		"ORGANISER_EMAILS":      "mona@example.com;omar@example.com",
		"CHECK_IN_STAFF_EMAILS": "omar",
		"CORS_ORIGINS":          "https://preview.example.com/path",
	} {
		t.Run(name, func(t *testing.T) {
			_, err := loadWith(name + "=" + value)

			require.ErrorContains(t, err, name)
			assert.NotContains(t, err.Error(), value)
		})
	}
}

func TestAPIKeyThatEqualsASecretIsRefused(t *testing.T) {
	value := strings.Repeat("s", 32)
	for _, keyName := range []string{"ADMIN_API_KEY", "CHECK_IN_API_KEY"} {
		for _, secretName := range []string{"TOKEN_SECRET", "BADGE_SECRET"} {
			_, err := loadWith(keyName+"="+value, secretName+"="+value)

			assert.ErrorContains(t, err, keyName+" must be different from", secretName)
		}
	}
}
