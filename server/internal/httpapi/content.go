package httpapi

import (
	"strconv"
	"strings"

	"github.com/gofiber/fiber/v2"
)

const gzipEncoding = "gzip"

// encodeContentVersion returns the body of GET /content/version, which is also the WebSocket message.
func encodeContentVersion(version int64) []byte {
	return []byte(`{"contentVersion":` + strconv.FormatInt(version, 10) + `}`)
}

func (a *api) getContentVersion(c *fiber.Ctx) error {
	snapshot, err := a.Content.GetSnapshot()
	if err != nil {
		return err
	}
	c.Set(fiber.HeaderCacheControl, cacheControlNoStore)
	c.Response().Header.SetContentType(fiber.MIMEApplicationJSON)
	return c.Send(encodeContentVersion(snapshot.Version))
}

func (a *api) getContent(c *fiber.Ctx) error {
	snapshot, err := a.Content.GetSnapshot()
	if err != nil {
		return err
	}

	// The ETag is weak because the plain and the gzipped body share it.
	opaqueTag := `"` + strconv.FormatInt(snapshot.Version, 10) + `"`
	c.Set(fiber.HeaderETag, "W/"+opaqueTag)
	c.Set(fiber.HeaderCacheControl, "no-cache")
	c.Vary(fiber.HeaderAcceptEncoding)
	if strings.Contains(c.Get(fiber.HeaderIfNoneMatch), opaqueTag) {
		return c.SendStatus(fiber.StatusNotModified)
	}

	c.Response().Header.SetContentType(fiber.MIMEApplicationJSONCharsetUTF8)
	// AcceptsEncodings accepts every offer when the header is absent.
	if c.Get(fiber.HeaderAcceptEncoding) != "" && c.AcceptsEncodings(gzipEncoding) != "" {
		c.Set(fiber.HeaderContentEncoding, gzipEncoding)
		return c.Send(snapshot.Gzip)
	}
	return c.Send(snapshot.JSON)
}
