package httpapi_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"congressagenda/internal/content/contenttest"
)

func TestMisspelledOptionIsRefused(t *testing.T) {
	server := startServer(t)

	for _, name := range []string{"dryrun", "dry_run", "Dry-Run", "base_version", "skipinvalidrows"} {
		query := "?" + name + "=1"
		for _, result := range []response{
			server.sendAsAdmin(http.MethodPut, "/admin/content"+query, contenttest.NewDocument()),
			server.importSessionsCSV(query, movedSessionsCSV),
			server.importRegistrationsCSV(query, registrationsCSV),
		} {
			assert.Equal(t, name, result.requireError(http.StatusBadRequest, "malformed_request")[0].Path)
		}
	}
	server.get("/content/version").requireStatus(http.StatusNotFound)
	assert.Zero(t, server.searchRegistrations("").TotalCount)
}

func TestOptionInMultipartFieldIsRefused(t *testing.T) {
	server := startServer(t)

	result := server.uploadAsAdmin("/admin/registrations/import", "list.csv", []byte(registrationsCSV), map[string]string{"dryRun": "true"})

	assert.Equal(t, "dryRun", result.requireError(http.StatusBadRequest, "malformed_request")[0].Path)
	assert.Zero(t, server.searchRegistrations("").TotalCount)
}

func TestOptionInURLEncodedFieldIsRefused(t *testing.T) {
	server := startServer(t)
	version := server.publish(contenttest.NewDocument())

	server.send(request{
		method: http.MethodPost, path: fmt.Sprintf("/admin/content/versions/%d/restore", version), bearer: adminKey,
		headers: map[string]string{"Content-Type": "application/x-www-form-urlencoded"}, body: []byte("dryRun=true"),
	}).requireError(http.StatusBadRequest, "malformed_request")

	assert.Equal(t, version, server.getServedDocument().Event.ContentVersion)
}

func TestUnrelatedParametersAreIgnored(t *testing.T) {
	server := startServer(t)

	server.uploadAsAdmin("/admin/registrations/import?source=website", "list.csv", []byte(registrationsCSV), map[string]string{"note": "x"}).
		requireStatus(http.StatusOK)

	assert.Equal(t, 1, server.searchRegistrations("").TotalCount)
}
