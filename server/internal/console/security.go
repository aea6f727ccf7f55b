package console

import (
	"crypto/hmac"
	"crypto/sha256"
	"encoding/hex"
	"net/http"
	"net/url"

	"github.com/gofiber/fiber/v2"

	"congressagenda/internal/apperror"
)

const (
	contentSecurityPolicy = "default-src 'none'; script-src 'self'; style-src 'self'; font-src 'self'; img-src 'self'; " +
		"connect-src 'self'; form-action 'self'; frame-ancestors 'none'; base-uri 'none'"
	csrfFieldName  = "csrfToken"
	csrfHeaderName = "X-CSRF-Token"
)

var errForgedRequest = apperror.New(apperror.KindForbidden, "forged_request",
	"This form is from an earlier sign-in or from another website, so nothing was changed. Open the page again.")

var crossOriginProtection = http.NewCrossOriginProtection()

func setSecurityHeaders(c *fiber.Ctx) error {
	c.Set(fiber.HeaderContentSecurityPolicy, contentSecurityPolicy)
	c.Set(fiber.HeaderXContentTypeOptions, "nosniff")
	c.Set(fiber.HeaderReferrerPolicy, "same-origin")
	c.Set(fiber.HeaderXRobotsTag, "noindex")
	return c.Next()
}

// rejectCrossOriginRequest also protects the sign-in forms, which have no CSRF token. It compares no scheme, so it is
// unaffected by a proxy that terminates TLS.
func rejectCrossOriginRequest(c *fiber.Ctx) error {
	request := &http.Request{
		Method: c.Method(),
		Host:   c.Hostname(),
		URL:    &url.URL{Path: c.Path()},
		Header: http.Header(c.GetReqHeaders()),
	}
	if err := crossOriginProtection.Check(request); err != nil {
		return errForgedRequest.WithCause(err)
	}
	return c.Next()
}

// deriveCSRFToken needs no storage, so every instance computes the same token for a session.
func deriveCSRFToken(sessionToken string) string {
	mac := hmac.New(sha256.New, []byte(sessionToken))
	mac.Write([]byte(csrfFieldName))
	return hex.EncodeToString(mac.Sum(nil))
}

func requireCSRFToken(c *fiber.Ctx) error {
	if fiber.IsMethodSafe(c.Method()) {
		return c.Next()
	}
	actualToken := c.Get(csrfHeaderName)
	if actualToken == "" {
		actualToken = c.FormValue(csrfFieldName)
	}
	if !hmac.Equal([]byte(actualToken), []byte(deriveCSRFToken(getSignIn(c).token))) {
		return errForgedRequest
	}
	return c.Next()
}
