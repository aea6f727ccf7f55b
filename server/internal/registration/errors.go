package registration

import "congressagenda/internal/apperror"

// The errors of this package. Compare with errors.Is; apperror.As gives the details.
var (
	ErrNotFound = apperror.New(apperror.KindNotFound, "registration_not_found",
		"No registration was found.")
	ErrInvalid = apperror.New(apperror.KindInvalid, "invalid_registration",
		"The registration has errors, so nothing was saved.")
	ErrInvalidList = apperror.New(apperror.KindInvalid, "invalid_registration_list",
		"The registration list has errors, so nothing was imported.")
	ErrAlreadyExists = apperror.New(apperror.KindConflict, "registration_exists",
		"Another registration already has this ID, so nothing was saved.")
	ErrBadgeCodeConflict = apperror.New(apperror.KindConflict, "badge_code_conflict",
		"Another person already has this badge code, so nothing was saved.")
)
