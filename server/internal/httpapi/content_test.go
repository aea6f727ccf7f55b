package httpapi_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"congressagenda/internal/content"
	"congressagenda/internal/content/contenttest"
)

func newRetitledDocument(title string) content.Document {
	document := contenttest.NewDocument()
	document.Sessions[0].Title = title
	return document
}

// publish returns the resulting version.
func (s *testServer) publish(document content.Document) int64 {
	s.t.Helper()
	result := s.sendAsAdmin(http.MethodPut, "/admin/content", document).requireStatus(http.StatusOK)
	return decodeBody[content.PublishReport](result).ContentVersion
}

func (s *testServer) getServedDocument() content.Document {
	s.t.Helper()
	return decodeBody[content.Document](s.get("/content").requireStatus(http.StatusOK))
}

func (s *testServer) getContentWithHeader(name, value string) response {
	s.t.Helper()
	return s.send(request{method: http.MethodGet, path: "/content", headers: map[string]string{name: value}})
}

func TestContentIsNotFoundBeforeTheFirstPublish(t *testing.T) {
	server := startServer(t)

	for _, path := range []string{"/content", "/content/version"} {
		result := server.get(path)

		result.requireError(http.StatusNotFound, "content_not_published")
		assert.Equal(t, "no-store", result.header.Get("Cache-Control"))
	}
}

func TestVersionIsServedImmediatelyAndNotCached(t *testing.T) {
	server := startServer(t)
	version := server.publish(contenttest.NewDocument())

	result := server.get("/content/version").requireStatus(http.StatusOK)

	assert.JSONEq(t, fmt.Sprintf(`{"contentVersion": %d}`, version), string(result.body))
	assert.Equal(t, "no-store", result.header.Get("Cache-Control"))
}

func TestContentIsGzippedOnlyWhenAccepted(t *testing.T) {
	server := startServer(t)
	server.publish(contenttest.NewDocument())
	plain := server.get("/content")

	for acceptEncoding, expected := range map[string]string{"": "", "br": "", "gzip;q=0": "", "deflate, gzip": "gzip"} {
		result := server.getContentWithHeader("Accept-Encoding", acceptEncoding)

		assert.Equal(t, expected, result.header.Get("Content-Encoding"), "Accept-Encoding: %s", acceptEncoding)
		assert.Contains(t, result.header.Get("Vary"), "Accept-Encoding")
		assert.Equal(t, plain.body, result.body)
	}
}

func TestETagMatchesUntilTheNextPublish(t *testing.T) {
	server := startServer(t)
	server.publish(contenttest.NewDocument())
	entityTag := server.get("/content").header.Get("ETag")
	server.getContentWithHeader("If-None-Match", entityTag).requireStatus(http.StatusNotModified)

	server.publish(newRetitledDocument("New title"))

	server.getContentWithHeader("If-None-Match", entityTag).requireStatus(http.StatusOK)
}

func TestEmptyListsAreServedAsArrays(t *testing.T) {
	server := startServer(t)
	full := contenttest.NewDocument()

	server.publish(content.Document{Event: full.Event, Venue: full.Venue}.Clone())

	assert.Contains(t, string(server.get("/content").body), `"sessions":[]`)
}
