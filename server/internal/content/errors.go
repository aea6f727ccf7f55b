package content

import "congressagenda/internal/apperror"

// The errors of this package. Compare with errors.Is; apperror.As gives the details of ErrInvalid.
var (
	ErrNotPublished = apperror.New(apperror.KindNotFound, "content_not_published",
		"The programme has not been published yet.")
	ErrVersionNotFound = apperror.New(apperror.KindNotFound, "content_version_not_found",
		"There is no such version of the programme.")
	ErrMalformed = apperror.New(apperror.KindMalformed, "malformed_request",
		"The request body is not a JSON object in UTF-8.")
	ErrInvalid = apperror.New(apperror.KindInvalid, "invalid_content",
		"The programme has errors, so nothing was published.")
	ErrVersionConflict = apperror.New(apperror.KindConflict, "content_version_conflict",
		"Someone else has published in the meantime, so nothing was published. Start again from the current programme.")
	ErrTooLarge = apperror.New(apperror.KindTooLarge, "content_too_large",
		"The programme is larger than the 1,500,000 bytes that phones can store. Shorten descriptions or biographies.")
)
