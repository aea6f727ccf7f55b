package spreadsheet_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"congressagenda/internal/content"
	"congressagenda/internal/content/contenttest"
	"congressagenda/internal/registration"
	"congressagenda/internal/registration/registrationtest"
	"congressagenda/internal/spreadsheet"
	"congressagenda/internal/spreadsheet/spreadsheettest"
	"congressagenda/internal/testsupport"
)

var (
	attractionsFile = spreadsheet.File{Sheet: "Attractions", Data: []byte("Name,Description\nCitadel,On the hill\n")}
	contactsFile    = spreadsheet.File{Sheet: "Contacts", Data: []byte("Kind,Value,Label\nEmail,desk@example.com,Desk\n")}
)

// newServices returns services on a new database in which contenttest.NewDocument is published.
func newServices(t testing.TB) (*spreadsheet.Service, *content.Service) {
	db := testsupport.NewDatabase(t)
	contentService := content.NewService(db, func() time.Time { return contenttest.GetEventTime(1, 0, 0) })
	_, err := contentService.Publish(t.Context(), contenttest.NewDocument(), content.PublishOptions{})
	require.NoError(t, err)
	registrationService := registration.NewService(db, contentService, registrationtest.BadgeSecret)
	return spreadsheet.NewService(contentService, registrationService), contentService
}

func TestPreviewCanBePublishedLater(t *testing.T) {
	service, contentService := newServices(t)
	preview, err := service.PreviewProgramme(t.Context(), attractionsFile)
	require.NoError(t, err)

	report, err := contentService.Publish(t.Context(), preview.Document, content.PublishOptions{BaseVersion: &preview.BaseVersion})

	require.NoError(t, err)
	assert.Len(t, report.Changes, 2)
	assert.Equal(t, preview.Changes, report.Changes)
}

func TestConcurrentImportsOfDifferentSheetsBothApply(t *testing.T) {
	service, contentService := newServices(t)

	var group errgroup.Group
	for _, file := range []spreadsheet.File{attractionsFile, contactsFile} {
		group.Go(func() error {
			_, err := service.ImportProgramme(t.Context(), file, content.PublishOptions{})
			return err
		})
	}
	require.NoError(t, group.Wait())

	document, err := contentService.LoadLatest(t.Context())
	require.NoError(t, err)
	assert.Equal(t, "Citadel", document.Attractions[0].Name)
	assert.Equal(t, "Desk", document.ContactChannels[0].Label)
}

func TestEveryErrorOfARegistrationRowIsReported(t *testing.T) {
	service, _ := newServices(t)
	file := spreadsheet.File{Data: []byte("Order code,Name,Email,Product,Status\nA1,Mona,mona@,Gala dinner,maybe\n")}

	_, err := service.ImportRegistrations(t.Context(), file, registration.ImportOptions{})

	assert.Equal(t, []string{"Registrations:2:Email", "Registrations:2:Product", "Registrations:2:Status"},
		spreadsheettest.FormatLocations(spreadsheettest.GetDetails(t, err)))
}
