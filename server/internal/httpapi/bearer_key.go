package httpapi

import (
	"bytes"
	"crypto/sha256"
	"crypto/subtle"

	"github.com/gofiber/fiber/v2"
	"github.com/valyala/fasthttp"
)

// bearerKey is the hash of an API key. The time to compare hashes reveals neither the key nor its length.
type bearerKey [sha256.Size]byte

func newBearerKey(key string) bearerKey {
	return sha256.Sum256([]byte(key))
}

// isPresentIn reports whether the Authorization field of header holds the key.
func (k bearerKey) isPresentIn(header *fasthttp.RequestHeader) bool {
	scheme, credentials, _ := bytes.Cut(header.Peek(fiber.HeaderAuthorization), []byte(" "))
	actualHash := sha256.Sum256(credentials)
	return bytes.EqualFold(scheme, []byte("Bearer")) && subtle.ConstantTimeCompare(k[:], actualHash[:]) == 1
}

func requireBearerKey(key string) fiber.Handler {
	expectedKey := newBearerKey(key)
	return func(c *fiber.Ctx) error {
		if !expectedKey.isPresentIn(&c.Request().Header) {
			return errUnauthorized
		}
		return c.Next()
	}
}
