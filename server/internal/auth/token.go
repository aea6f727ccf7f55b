package auth

import (
	"context"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
)

// The token lifetimes.
const (
	AttendeeTokenLifetime = 90 * 24 * time.Hour
	ConsoleTokenLifetime  = 72 * time.Hour
)

// The audiences keep an attendee token out of the console, and a console token out of the app's routes.
const (
	attendeeAudience = "attendee"
	consoleAudience  = "console"
)

var signingMethod = jwt.SigningMethodHS256

// SignInAttendee exchanges a code for an attendee token, whether or not the address is registered.
// It returns ErrInvalidEmail, ErrInvalidCode or ErrTooManyAttempts.
func (s *Service) SignInAttendee(ctx context.Context, email, code string) (string, error) {
	email, err := s.verifyCode(ctx, email, code)
	if err != nil {
		return "", err
	}
	return s.signToken(email, attendeeAudience, AttendeeTokenLifetime)
}

// SignInStaff exchanges a code for a console token. It returns the errors of SignInAttendee, or ErrNotStaff after the
// code has proved the ownership of the address.
func (s *Service) SignInStaff(ctx context.Context, email, code string) (string, error) {
	email, err := s.verifyCode(ctx, email, code)
	if err != nil {
		return "", err
	}
	if _, isStaff := s.staff.GetRole(email); !isStaff {
		return "", ErrNotStaff
	}
	return s.signToken(email, consoleAudience, ConsoleTokenLifetime)
}

// AuthenticateStaff returns the holder of a console token, or ErrInvalidToken. The role comes from the current Staff,
// so removing an address ends its access.
func (s *Service) AuthenticateStaff(signedToken string) (StaffMember, error) {
	token, err := jwt.Parse(signedToken, s.GetVerificationKey)
	if err != nil {
		return StaffMember{}, ErrInvalidToken
	}
	email, err := getSubject(token, consoleAudience)
	if err != nil {
		return StaffMember{}, err
	}
	role, isStaff := s.staff.GetRole(email)
	if !isStaff {
		return StaffMember{}, ErrInvalidToken
	}
	return StaffMember{Email: email, Role: role}, nil
}

// GetVerificationKey is the jwt.Keyfunc of this service's tokens. It pins the algorithm.
func (s *Service) GetVerificationKey(token *jwt.Token) (any, error) {
	if token.Method != signingMethod {
		return nil, fmt.Errorf("token algorithm is %s, expected %s", token.Method.Alg(), signingMethod.Alg())
	}
	return s.secret, nil
}

// GetAttendeeEmail returns the email of a token whose signature is verified, or ErrInvalidToken unless it is an
// unexpired attendee token.
func GetAttendeeEmail(token *jwt.Token) (string, error) {
	return getSubject(token, attendeeAudience)
}

func getSubject(token *jwt.Token, audience string) (string, error) {
	if err := jwt.NewValidator(jwt.WithAudience(audience), jwt.WithExpirationRequired()).Validate(token.Claims); err != nil {
		return "", ErrInvalidToken
	}
	subject, err := token.Claims.GetSubject()
	if err != nil || subject == "" {
		return "", ErrInvalidToken
	}
	return subject, nil
}

func (s *Service) signToken(email, audience string, lifetime time.Duration) (string, error) {
	now := time.Now()
	return jwt.NewWithClaims(signingMethod, jwt.RegisteredClaims{
		Subject:   email,
		Audience:  jwt.ClaimStrings{audience},
		IssuedAt:  jwt.NewNumericDate(now),
		ExpiresAt: jwt.NewNumericDate(now.Add(lifetime)),
	}).SignedString(s.secret)
}
