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
)

// uploadPathPrefixes lists the paths that take uploadBodyLimit and uploadReadTimeout.
var uploadPathPrefixes = []string{"/admin/", "/console/programme/", "/console/registrations/"}

func isUploadPath(requestURI []byte) bool {
	return slices.ContainsFunc(uploadPathPrefixes, func(prefix string) bool {
		return bytes.HasPrefix(requestURI, []byte(prefix))
	})
}

// getRequestLimits runs before the body is read, and so before routing and authentication.
func getRequestLimits(header *fasthttp.RequestHeader) fasthttp.RequestConfig {
	if isUploadPath(header.RequestURI()) {
		return fasthttp.RequestConfig{MaxRequestBodySize: uploadBodyLimit, ReadTimeout: uploadReadTimeout}
	}
	return fasthttp.RequestConfig{}
}
