package httpapi

import (
	"bytes"
	"slices"
	"time"

	"github.com/valyala/fasthttp"
)

const (
	defaultBodyLimit = 4 << 10
	maxUploadSize    = 10 << 20
	// uploadBodyLimit allows for the multipart framing around a file of maxUploadSize.
	uploadBodyLimit   = maxUploadSize + 64<<10
	uploadReadTimeout = 2 * time.Minute
)

// uploadPathPrefixes lists the paths that take uploadBodyLimit and the upload timeouts.
var uploadPathPrefixes = []string{"/admin/"}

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
