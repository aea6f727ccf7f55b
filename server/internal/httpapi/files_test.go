package httpapi_test

import (
	"bytes"
	"image"
	"image/png"
	"net/http"
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestUploadedImageIsServedAsImmutable(t *testing.T) {
	server := startServer(t)
	var upload bytes.Buffer
	require.NoError(t, png.Encode(&upload, image.NewGray(image.Rect(0, 0, 16, 16))))
	uploaded := server.uploadAsAdmin("/admin/files", "portrait.png", upload.Bytes(), nil).requireStatus(http.StatusOK)

	result := server.get(decodeBody[struct{ URL string }](uploaded).URL).requireStatus(http.StatusOK)

	assert.Equal(t, "image/jpeg", result.header.Get("Content-Type"))
	assert.Contains(t, result.header.Get("Cache-Control"), "immutable")
}

func TestUploadThatIsNotAnImageIsInvalid(t *testing.T) {
	startServer(t).uploadAsAdmin("/admin/files", "portrait.jpg", []byte("%PDF-1.7"), nil).
		requireError(http.StatusUnprocessableEntity, "invalid_image")
}

func TestUploadAboveTenMegabytesIsTooLarge(t *testing.T) {
	startServer(t).uploadAsAdmin("/admin/files", "portrait.jpg", make([]byte, 10<<20+1), nil).
		requireError(http.StatusRequestEntityTooLarge, "request_too_large")
}

func TestUploadWithoutAFileIsMalformed(t *testing.T) {
	startServer(t).sendAsAdmin(http.MethodPost, "/admin/files", []byte("{}")).
		requireError(http.StatusBadRequest, "malformed_request")
}

func TestOnlyStoredImagesAreServed(t *testing.T) {
	server := startServer(t)
	require.NoError(t, os.WriteFile(filepath.Join(server.Files.Directory(), "notes.txt"), []byte("private"), 0o600))

	for _, name := range []string{"notes.txt", strings.Repeat("0", 32) + ".jpg"} {
		result := server.get("/files/" + name)

		result.requireError(http.StatusNotFound, "not_found")
		assert.Equal(t, "no-store", result.header.Get("Cache-Control"))
	}
}
