package faulttest

import (
	"bytes"
	"encoding/binary"
	"image"
	"image/jpeg"
	"io"
	"net/http"
	"os"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const (
	maxAnonymousBodySize = 4 << 10
	maxUploadSize        = 10 << 20
	maxContentSize       = 1_500_000
	maxRowCount          = 50_000
)

// newPaddedCodeRequest returns a valid code request whose body has size bytes.
func newPaddedCodeRequest(size int) request {
	const body = `{"email": "nadia@example.com"}`
	return request{method: http.MethodPost, path: "/auth/request-code", body: strings.NewReader(body + strings.Repeat(" ", size-len(body)))}
}

// newImageRequest returns the upload of a one-pixel JPEG whose header declares width and height, padded to minSize bytes.
func newImageRequest(t *testing.T, width, height uint16, minSize int) request {
	t.Helper()
	var encoded bytes.Buffer
	require.NoError(t, jpeg.Encode(&encoded, image.NewGray(image.Rect(0, 0, 1, 1)), nil))
	// After the SOF0 marker, the height and the width are at offsets 3 and 5.
	_, frameHeader, _ := bytes.Cut(encoded.Bytes(), []byte{0xff, 0xc0})
	binary.BigEndian.PutUint16(frameHeader[3:], height)
	binary.BigEndian.PutUint16(frameHeader[5:], width)
	encoded.Write(make([]byte, max(0, minSize-encoded.Len())))
	return request{http.MethodPost, "/admin/files", adminKey, upload(encoded.Bytes())}
}

// newSizedPublishRequest returns a publish whose content has size bytes as served. It replaces the served content.
func (s *server) newSizedPublishRequest(size int) request {
	s.t.Helper()
	s.publishContent("a")
	sizeWithoutName := len(s.requireResponse(contentRequest, http.StatusOK)) - 1
	return newPublishRequest(strings.Repeat("a", size-sizeWithoutName))
}

func TestInputAtASizeLimitIsAccepted(t *testing.T) {
	server := newDeployment(t).startServer()

	server.requireResponse(newPaddedCodeRequest(maxAnonymousBodySize), http.StatusAccepted)
	server.requireResponse(newImageRequest(t, 1, 1, maxUploadSize), http.StatusOK)
	server.requireResponse(server.newSizedPublishRequest(maxContentSize), http.StatusOK)

	assert.Len(t, server.requireResponse(contentRequest, http.StatusOK), maxContentSize)
}

func TestInputPastASizeLimitIsRefusedAndChangesNothing(t *testing.T) {
	deployment := newDeployment(t)
	server := deployment.startServer()
	chunkedRequest := newPaddedCodeRequest(maxAnonymousBodySize + 1)
	chunkedRequest.body = io.MultiReader(chunkedRequest.body.(io.Reader))
	const tooLarge = http.StatusRequestEntityTooLarge
	scenarios := map[string]struct {
		request        request
		expectedStatus int
		expectedText   string
	}{
		"body":         {newPaddedCodeRequest(maxAnonymousBodySize + 1), tooLarge, "request_too_large"},
		"chunked body": {chunkedRequest, tooLarge, "request_too_large"},
		"upload":       {newImageRequest(t, 1, 1, maxUploadSize+1), tooLarge, "request_too_large"},
		"pixels":       {newImageRequest(t, 8000, 5001, 0), tooLarge, "image_too_large"},
		"content":      {server.newSizedPublishRequest(maxContentSize + 1), tooLarge, "content_too_large"},
		"rows":         {newImportRequest(maxRowCount+1, "Fictional Attendee"), http.StatusUnprocessableEntity, "50,000"},
		"headers": {
			newGetRegistrationRequest(strings.Repeat("a", 16<<10)),
			http.StatusRequestHeaderFieldsTooLarge, "headers_too_large",
		},
	}

	for name, scenario := range scenarios {
		actual, err := server.trySend(scenario.request)

		require.NoError(t, err, name)
		assert.Equal(t, scenario.expectedStatus, actual.status, name)
		assert.Contains(t, actual.body, scenario.expectedText, name)
	}
	assert.Equal(t, 1, server.countVersions())
	assert.Zero(t, server.countRegistrations(""))
	storedFiles, err := os.ReadDir(deployment.settings["FILES_DIRECTORY"])
	require.NoError(t, err)
	assert.Empty(t, storedFiles)
}
