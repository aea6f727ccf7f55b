// Package registrationtest provides a registration service and valid fields for tests. Its people are fictional.
package registrationtest

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"congressagenda/internal/content"
	"congressagenda/internal/content/contenttest"
	"congressagenda/internal/registration"
)

// BadgeSecret is the badge secret of the service that NewService returns.
const BadgeSecret = "badge-secret-for-tests-0123456789"

// NewService publishes contenttest.NewDocument in db and returns a registration service for that event.
func NewService(t testing.TB, db *gorm.DB) *registration.Service {
	t.Helper()
	contentService := content.NewService(db, func() time.Time { return contenttest.GetEventTime(1, 0, 0) })
	_, err := contentService.Publish(t.Context(), contenttest.NewDocument(), content.PublishOptions{})
	require.NoError(t, err)
	return registration.NewService(db, contentService, BadgeSecret)
}

// NewFields returns the fields of a confirmed congress registration.
func NewFields(fullName, email string) registration.Fields {
	return registration.Fields{
		FullName: fullName, Email: email, Category: "Physician",
		Products: registration.Products{content.ProductKindCongress}, Status: registration.StatusConfirmed,
	}
}

// Put stores a registration and fails the test on an error. One without an email is added as in the console.
func Put(t testing.TB, service *registration.Service, registrationID string, fields registration.Fields) registration.Registration {
	t.Helper()
	save := service.Put
	if fields.Email == "" {
		save = service.Add
	}
	stored, err := save(t.Context(), registrationID, fields)
	require.NoError(t, err)
	return stored
}
