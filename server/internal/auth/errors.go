package auth

import "congressagenda/internal/apperror"

// The errors of this package. Compare with errors.Is; apperror.As gives the RetryAfter of the two limits.
var (
	ErrInvalidEmail = apperror.New(apperror.KindInvalid, "invalid_email", "Enter a valid email address.").
			WithDetails(apperror.Detail{Path: "email", Message: "This is not an email address."})
	ErrInvalidCode = apperror.New(apperror.KindUnauthorized, "invalid_code",
		"That code is wrong, already used or expired.")
	ErrTooManyRequests = apperror.New(apperror.KindRateLimited, "too_many_code_requests",
		"A code was sent to this address a short while ago. Use it, or wait before asking for another.")
	ErrTooManyAttempts = apperror.New(apperror.KindRateLimited, "too_many_attempts",
		"Too many wrong codes were tried for this address. Try again later, or ask the organising team for help.")
	ErrMailUnavailable = apperror.New(apperror.KindUnavailable, "mail_unavailable",
		"A code cannot be sent right now. Try again in a moment.")
	ErrInvalidToken = apperror.New(apperror.KindUnauthorized, "invalid_token",
		"The sign-in is missing or has expired. Sign in again.")
	ErrNotStaff = apperror.New(apperror.KindForbidden, "not_staff",
		"This email address has no access to the console.")
)
