package console

import (
	"errors"
	"time"

	"github.com/gofiber/fiber/v2"

	"congressagenda/internal/apperror"
	"congressagenda/internal/auth"
	"congressagenda/internal/consolestore"
)

// sessionCookieName has the __Host- prefix, so that a sibling subdomain cannot set the cookie.
const sessionCookieName = "__Host-console_session"

var errNotOrganiser = apperror.New(apperror.KindForbidden, "not_organiser",
	"This page is for organisers. Your email address opens Check-in only.")

// signIn is the authenticated state of a request. It is the zero value before requireSession has succeeded.
type signIn struct {
	auth.StaffMember
	token string
	flash *consolestore.Flash
}

type signInKey struct{}

func getSignIn(c *fiber.Ctx) signIn {
	current, _ := c.Locals(signInKey{}).(signIn)
	return current
}

// authenticate returns auth.ErrInvalidToken unless the cookie holds a staff member's token that has a session.
func (h *console) authenticate(c *fiber.Ctx) (signIn, error) {
	token := c.Cookies(sessionCookieName)
	member, err := h.Auth.AuthenticateStaff(token)
	if err != nil {
		return signIn{}, err
	}
	flash, err := h.store.LoadSession(c.UserContext(), token)
	return signIn{StaffMember: member, token: token, flash: flash}, err
}

func (h *console) requireSession(c *fiber.Ctx) error {
	current, err := h.authenticate(c)
	if errors.Is(err, auth.ErrInvalidToken) && !c.XHR() {
		return redirect(c, getSignInURL(c))
	}
	if err != nil {
		return err
	}
	c.Locals(signInKey{}, current)
	return c.Next()
}

// getSignInURL returns the redirect target of a request that has no session.
func getSignInURL(c *fiber.Ctx) string {
	switch {
	case c.Path() == checkInPath:
		return signInPath + "?next=" + checkInPath
	case !fiber.IsMethodSafe(c.Method()) && c.Path() != logOutPath:
		return signInPath + "?unsaved=true"
	default:
		return signInPath
	}
}

func requireOrganiser(c *fiber.Ctx) error {
	if getSignIn(c).Role != auth.RoleOrganiser {
		return errNotOrganiser
	}
	return c.Next()
}

func redirectToStartPage(c *fiber.Ctx) error {
	if getSignIn(c).Role == auth.RoleOrganiser {
		return redirect(c, programmePath)
	}
	return redirect(c, checkInPath)
}

// setSessionCookie deletes the cookie if lifetime is negative.
func setSessionCookie(c *fiber.Ctx, token string, lifetime time.Duration) {
	c.Cookie(&fiber.Cookie{
		Name: sessionCookieName, Value: token, Path: "/", MaxAge: int(lifetime.Seconds()),
		Secure: true, HTTPOnly: true, SameSite: fiber.CookieSameSiteLaxMode,
	})
}
