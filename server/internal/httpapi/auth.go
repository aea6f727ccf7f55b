package httpapi

import (
	jwtware "github.com/gofiber/contrib/jwt"
	"github.com/gofiber/fiber/v2"
	"github.com/golang-jwt/jwt/v5"

	"congressagenda/internal/auth"
)

// The keys of Ctx.Locals that requireAttendeeToken sets.
const (
	tokenLocal         = "token"
	attendeeEmailLocal = "attendeeEmail"
)

type emailRequest struct {
	Email string `json:"email"`
}

type verifyRequest struct {
	Email string `json:"email"`
	Code  string `json:"code"`
}

func (a *api) requestCode(c *fiber.Ctx) error {
	body, err := DecodeJSONBody[emailRequest](c)
	if err != nil {
		return err
	}
	if err := a.Auth.RequestCode(c.UserContext(), body.Email); err != nil {
		return err
	}
	// SendStatus would add the status text as a body.
	return c.Status(fiber.StatusAccepted).Send(nil)
}

func (a *api) verifyCode(c *fiber.Ctx) error {
	body, err := DecodeJSONBody[verifyRequest](c)
	if err != nil {
		return err
	}
	token, err := a.Auth.SignInAttendee(c.UserContext(), body.Email, body.Code)
	if err != nil {
		return err
	}
	return c.JSON(fiber.Map{"token": token})
}

func (a *api) resetSignInLimits(c *fiber.Ctx) error {
	body, err := DecodeJSONBody[emailRequest](c)
	if err != nil {
		return err
	}
	if err := a.Auth.ResetLimits(c.UserContext(), body.Email); err != nil {
		return err
	}
	return c.SendStatus(fiber.StatusNoContent)
}

func (a *api) requireAttendeeToken() fiber.Handler {
	return jwtware.New(jwtware.Config{
		KeyFunc:    a.Auth.GetVerificationKey,
		ContextKey: tokenLocal,
		// The middleware alone accepts any audience and a token without an expiry.
		SuccessHandler: func(c *fiber.Ctx) error {
			email, err := auth.GetAttendeeEmail(c.Locals(tokenLocal).(*jwt.Token))
			if err != nil {
				return errUnauthorized
			}
			c.Locals(attendeeEmailLocal, email)
			return c.Next()
		},
		ErrorHandler: func(*fiber.Ctx, error) error { return errUnauthorized },
	})
}
