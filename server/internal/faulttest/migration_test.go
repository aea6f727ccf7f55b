package faulttest

import (
	"database/sql"
	"fmt"
	"net/http"
	"os"
	"testing"

	_ "github.com/jackc/pgx/v5/stdlib"
	"github.com/pressly/goose/v3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"congressagenda/internal/content/contenttest"
	"congressagenda/internal/registration"
	"congressagenda/internal/registration/registrationtest"
	"congressagenda/migrations"
)

// loadFixture migrates the empty database to schemaVersion and inserts that version's fixture. It returns the stored
// content document. A server that starts afterwards applies the remaining migrations.
func (d *deployment) loadFixture(schemaVersion int64) (document string) {
	d.t.Helper()
	pool, err := sql.Open("pgx", d.databaseURL)
	require.NoError(d.t, err)
	defer func() { require.NoError(d.t, pool.Close()) }()
	provider, err := goose.NewProvider(goose.DialectPostgres, pool, migrations.Files)
	require.NoError(d.t, err)
	_, err = provider.UpTo(d.t.Context(), schemaVersion)
	require.NoError(d.t, err)

	statements, err := os.ReadFile(fmt.Sprintf("testdata/schema_version_%d.sql", schemaVersion))
	require.NoError(d.t, err)
	_, err = pool.ExecContext(d.t.Context(), string(statements))
	require.NoError(d.t, err)
	require.NoError(d.t, pool.QueryRowContext(d.t.Context(), "SELECT document FROM content_versions").Scan(&document))
	return document
}

func startMigratedServer(t *testing.T) (*deployment, *server) {
	t.Helper()
	deployment := newDeployment(t)
	deployment.loadFixture(4)
	return deployment, deployment.startServer()
}

func TestMigrationKeepsContentAndItsHistory(t *testing.T) {
	deployment := newDeployment(t)
	expected := deployment.loadFixture(4)

	server := deployment.startServer()

	assert.JSONEq(t, expected, server.requireResponse(contentRequest, http.StatusOK))
	assert.Contains(t, server.requireResponse(newAdminGetRequest("/admin/content/versions"), http.StatusOK),
		`{"contentVersion":1796292000,"publishedAt":"2026-12-03T10:00:00Z","publishedBy":"organiser@example.com"}`)
	server.requireResponse(request{method: http.MethodPost, path: "/admin/content/versions/1796292000/restore", bearer: adminKey}, http.StatusOK)
}

func TestMigrationKeepsBadgeAndAttendance(t *testing.T) {
	deployment, server := startMigratedServer(t)
	const email = "nadia@example.com"

	server.requireResponse(newCodeRequest(email), http.StatusAccepted)
	token := server.verifyCode(email, deployment.smtp.WaitForCode(email))

	assert.JSONEq(t, `{
		"registrationId": "R-1", "fullName": "Dr Nadia Fahmy", "email": "nadia@example.com", "category": "Physician",
		"products": ["congress", "masterclass"], "status": "confirmed", "badgeCode": "630609170234470472674043",
		"attendance": [
			{"day": 1, "checkedInAt": "2026-12-04T08:30:00+02:00"}, {"day": 2, "checkedInAt": "2026-12-05T09:05:00+02:00"}
		]
	}`, server.requireResponse(newGetRegistrationRequest(token), http.StatusOK))
	assert.Equal(t, 2, server.countRegistrations("fahmy"))
}

func TestMigrationKeepsACorrectionAgainstAStaleList(t *testing.T) {
	_, server := startMigratedServer(t)
	staleFields := registrationtest.NewFields("منى رجب", "mona@example.com")
	staleFields.Status = registration.StatusPendingPayment

	actual := requireJSON[registration.Registration](server, request{http.MethodPut, "/admin/registrations/R-3", adminKey, staleFields})

	assert.Equal(t, registration.StatusConfirmed, actual.Status)
	assert.Equal(t, "0042", actual.BadgeCode)
}

func TestMigrationKeepsTheAnswersOfScans(t *testing.T) {
	_, server := startMigratedServer(t)
	const attendee = `"attendee": {"fullName": "منى رجب", "category": "Physician", "products": ["congress"]}`

	for scanID, expected := range map[string]string{
		"door-2": `{"result": "pending_payment", ` + attendee + `}`,
		"door-3": `{"result": "admitted", "checkedInAt": "2026-12-04T08:40:00+02:00", ` + attendee + `}`,
		"door-4": `{"result": "unknown_badge"}`,
		"new":    `{"result": "already_checked_in", "checkedInAt": "2026-12-04T08:40:00+02:00", ` + attendee + `}`,
	} {
		scan := map[string]any{"badgeCode": "0042", "scanId": scanID, "scannedAt": contenttest.GetEventTime(1, 12, 0)}

		assert.JSONEq(t, expected, server.requireResponse(request{http.MethodPost, "/check-ins", checkInKey, scan}, http.StatusOK))
	}
}
