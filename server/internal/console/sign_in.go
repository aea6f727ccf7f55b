package console

import (
	"errors"
	"time"

	"github.com/gofiber/fiber/v2"

	"congressagenda/internal/auth"
	"congressagenda/internal/normalize"
)

var (
	signInPage     = parsePage("sign_in", "")
	signInCodePage = parsePage("sign_in_code", "")
)

type signInForm struct {
	Email string
	Code  string
	// Next is the path to open after the sign-in.
	Next string
	// HasUnsavedChange is true after a form was refused because the session had ended.
	HasUnsavedChange bool
}

// readSignInForm accepts only the desk as Next, so the form cannot redirect to another site.
func readSignInForm(c *fiber.Ctx) signInForm {
	form := signInForm{Email: normalize.Email(c.FormValue("email")), Code: c.FormValue("code"), Next: rootPath}
	if c.FormValue("next") == checkInPath {
		form.Next = checkInPath
	}
	return form
}

func (h *console) showSignIn(c *fiber.Ctx) error {
	form := readSignInForm(c)
	if _, err := h.authenticate(c); err == nil {
		return redirect(c, form.Next)
	}
	form.HasUnsavedChange = c.QueryBool("unsaved")
	return h.render(c, signInPage, form)
}

func (h *console) requestCode(c *fiber.Ctx) error {
	form := readSignInForm(c)
	err := h.Auth.RequestCode(c.UserContext(), form.Email)
	switch {
	case errors.Is(err, auth.ErrTooManyRequests):
		// The code that was already sent is still usable.
		return renderWithError(c, signInCodePage, form, err)
	case err != nil:
		return renderWithError(c, signInPage, form, err)
	default:
		return h.render(c, signInCodePage, form)
	}
}

func (h *console) verifyCode(c *fiber.Ctx) error {
	form := readSignInForm(c)
	token, err := h.Auth.SignInStaff(c.UserContext(), form.Email, form.Code)
	if errors.Is(err, auth.ErrNotStaff) {
		return renderWithError(c, signInPage, form, err)
	}
	if err != nil {
		return renderWithError(c, signInCodePage, form, err)
	}
	if err := h.store.CreateSession(c.UserContext(), token); err != nil {
		return err
	}
	setSessionCookie(c, token, auth.ConsoleTokenLifetime)
	return redirect(c, form.Next)
}

func (h *console) logOut(c *fiber.Ctx) error {
	if err := h.store.DeleteSession(c.UserContext(), getSignIn(c).token); err != nil {
		return err
	}
	setSessionCookie(c, "", -time.Second)
	return redirect(c, signInPath)
}
