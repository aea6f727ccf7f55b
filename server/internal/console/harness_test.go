package console_test

import (
	"context"
	"log/slog"
	"net/http"
	"net/url"
	"sync"
	"testing"
	"time"

	"github.com/gofiber/fiber/v2"
	"github.com/stretchr/testify/require"

	"congressagenda/internal/auth"
	"congressagenda/internal/checkin"
	"congressagenda/internal/console"
	"congressagenda/internal/consolestore"
	"congressagenda/internal/content"
	"congressagenda/internal/content/contenttest"
	"congressagenda/internal/files"
	"congressagenda/internal/httpapi"
	"congressagenda/internal/mail"
	"congressagenda/internal/registration"
	"congressagenda/internal/registration/registrationtest"
	"congressagenda/internal/spreadsheet"
	"congressagenda/internal/testsupport"
)

// The people in these tests are fictional.
const (
	organiserEmail = "organiser@example.com"
	doorEmail      = "door@example.com"
	attendeeEmail  = "nadia@example.com"
	secret         = "secret-for-console-tests-0123456789"
)

var defaultStaff = auth.Staff{OrganiserEmails: []string{organiserEmail}, CheckInStaffEmails: []string{doorEmail}}

// recordingMailer keeps the last code of each recipient. The browser tests use real delivery.
type recordingMailer struct {
	codesByRecipient sync.Map
}

func (m *recordingMailer) EnqueueCode(_ context.Context, message mail.CodeMessage) error {
	m.codesByRecipient.Store(message.Recipient, message.Code)
	return nil
}

func (*recordingMailer) Ping(context.Context) error {
	return nil
}

// instance is the API and the console with real services. Its clock starts on Day 1 at 08:42.
type instance struct {
	httpapi.Dependencies
	t           *testing.T
	app         *fiber.App
	databaseURL string
	clock       *testsupport.Clock
	mailer      *recordingMailer
	logs        *testsupport.LogBuffer
}

func startEmptyInstance(t *testing.T) *instance {
	t.Helper()
	clock := testsupport.NewClock(contenttest.GetEventTime(1, 8, 42))
	return (&instance{t: t, databaseURL: testsupport.CreateEmptyDatabase(t), clock: clock}).startPeer(defaultStaff)
}

// startInstance publishes contenttest.NewDocument.
func startInstance(t *testing.T) *instance {
	t.Helper()
	server := startEmptyInstance(t)
	server.publish(contenttest.NewDocument())
	return server
}

// startPeer returns another instance on the same database and clock.
func (s *instance) startPeer(staff auth.Staff) *instance {
	s.t.Helper()
	peer := &instance{t: s.t, databaseURL: s.databaseURL, clock: s.clock, mailer: &recordingMailer{}, logs: &testsupport.LogBuffer{}}
	db, now := testsupport.OpenDatabase(s.t, s.databaseURL), s.clock.Now
	fileService, err := files.NewService(s.t.TempDir())
	require.NoError(s.t, err)
	contentService := content.NewService(db, now)
	require.NoError(s.t, contentService.Refresh(s.t.Context()))
	registrations := registration.NewService(db, contentService, registrationtest.BadgeSecret)

	peer.Dependencies = httpapi.Dependencies{
		Logger: slog.New(slog.NewJSONHandler(peer.logs, nil)), AdminAPIKey: secret, CheckInAPIKey: secret,
		Content: contentService, Files: fileService, Registrations: registrations,
		Spreadsheets: spreadsheet.NewService(contentService, registrations),
		CheckIns:     checkin.NewService(db, registrations, now),
		Auth: auth.NewService(auth.Options{
			DB: db, Mailer: peer.mailer, Registrations: registrations, Staff: staff, Secret: secret, Now: now,
		}),
	}
	peer.app = httpapi.New(peer.Dependencies)
	console.RegisterRoutes(peer.app, peer.Dependencies, consolestore.New(db, now), now)
	return peer
}

func (s *instance) publish(document content.Document) {
	s.t.Helper()
	_, err := s.Content.Publish(s.t.Context(), document, content.PublishOptions{PublishedBy: "colleague@example.com"})
	require.NoError(s.t, err)
}

// publishEdit publishes an edit of the latest content as another organiser.
func (s *instance) publishEdit(edit func(*content.Document)) {
	s.t.Helper()
	document := s.loadContent()
	edit(&document)
	s.publish(document)
}

func (s *instance) loadContent() content.Document {
	s.t.Helper()
	document, err := s.Content.LoadLatest(s.t.Context())
	require.NoError(s.t, err)
	return document
}

// putAttendee stores a confirmed registration R-1 of Dr Nadia Hassan after each edit has changed its fields.
func (s *instance) putAttendee(edits ...func(*registration.Fields)) registration.Registration {
	s.t.Helper()
	fields := registrationtest.NewFields("Dr Nadia Hassan", attendeeEmail)
	for _, edit := range edits {
		edit(&fields)
	}
	return registrationtest.Put(s.t, s.Registrations, "R-1", fields)
}

func (s *instance) loadAttendee() registration.Registration {
	s.t.Helper()
	stored, err := s.Registrations.Get(s.t.Context(), "R-1")
	require.NoError(s.t, err)
	return stored
}

func (s *instance) getLastCode(email string) string {
	s.t.Helper()
	code, isMailed := s.mailer.codesByRecipient.Load(email)
	require.True(s.t, isMailed, "no code was mailed to %s", email)
	return code.(string)
}

func (s *instance) newBrowser() *browser {
	return &browser{server: s, header: http.Header{}}
}

// signIn returns a browser that has signed in through the forms and opened its start page.
func (s *instance) signIn(email string) *browser {
	s.t.Helper()
	client := s.newBrowser()
	client.post("/console/sign-in", url.Values{"email": {email}}).requireStatus(http.StatusOK)
	client.post("/console/sign-in/code", url.Values{"email": {email}, "code": {s.getLastCode(email)}}).requireStatus(http.StatusOK)
	require.NotEmpty(s.t, client.csrfToken)
	return client
}

func formatClock(instant time.Time) string {
	return instant.Format("2 Jan 15:04")
}
