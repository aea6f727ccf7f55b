package httpapi

import (
	"bytes"
	"slices"
	"time"

	"github.com/valyala/fasthttp"
)

const (
	defaultBodyLimit = 4 << 10
	// MaxUploadSize is the limit in bytes of one uploaded file.
	MaxUploadSize = 10 << 20
	// uploadBodyLimit allows for the multipart framing around a file of MaxUploadSize.
	uploadBodyLimit   = MaxUploadSize + 64<<10
	uploadReadTimeout = 2 * time.Minute

	adminPathPrefix = "/admin/"
	// chunkedContentLength is the ContentLength that fasthttp reports for a chunked body.
	chunkedContentLength = -1
)

// uploadPathPrefixes lists the paths that take uploadBodyLimit and uploadReadTimeout.
var uploadPathPrefixes = []string{adminPathPrefix, "/console/programme/", "/console/registrations/"}

func isUploadPath(requestURI []byte) bool {
	return slices.ContainsFunc(uploadPathPrefixes, func(prefix string) bool {
		return bytes.HasPrefix(requestURI, []byte(prefix))
	})
}

// newHeaderHook returns the function that selects a request's limits before its body is read, and so before routing.
func newHeaderHook(adminKey bearerKey) func(*fasthttp.RequestHeader) fasthttp.RequestConfig {
	return func(header *fasthttp.RequestHeader) fasthttp.RequestConfig {
		isAdminPath := bytes.HasPrefix(header.RequestURI(), []byte(adminPathPrefix))
		if isAdminPath && !adminKey.isPresentIn(header) {
			skipRequestBody(header)
		} else if isUploadPath(header.RequestURI()) {
			return fasthttp.RequestConfig{MaxRequestBodySize: uploadBodyLimit, ReadTimeout: uploadReadTimeout}
		}
		return fasthttp.RequestConfig{}
	}
}

// skipRequestBody makes the server route a request without reading its body, so that the response is 401 and not 413.
// The connection closes after the response, because the unread body would be parsed as the next request.
func skipRequestBody(header *fasthttp.RequestHeader) {
	if length := header.ContentLength(); length > 0 || length == chunkedContentLength {
		header.SetContentLength(0)
		header.Del(fasthttp.HeaderExpect)
		header.SetConnectionClose()
	}
}
