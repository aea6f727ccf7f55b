package programme

import (
	"fmt"

	"congressagenda/internal/apperror"
)

// Warning is a warning located by sheet, row and column. Row is 0 if it concerns a sheet that the file lacks.
type Warning struct {
	apperror.Detail
	// RelatedRow is the other row of a warning about two sessions, or 0.
	RelatedRow int `json:"relatedRow,omitempty"`
}

// FormatLocation returns "Sessions, rows 14 and 22", "Sessions, row 14" or "Sessions".
func (warning Warning) FormatLocation() string {
	if warning.RelatedRow != 0 {
		return fmt.Sprintf("%s, rows %d and %d", warning.Sheet,
			min(warning.Row, warning.RelatedRow), max(warning.Row, warning.RelatedRow))
	}
	return apperror.Detail{Sheet: warning.Sheet, Row: warning.Row}.FormatLocation()
}

// ToDetail returns the warning with its related row named in the message.
func (warning Warning) ToDetail() apperror.Detail {
	detail := warning.Detail
	if warning.RelatedRow != 0 {
		detail.Message += fmt.Sprintf(" The other one is in row %d.", warning.RelatedRow)
	}
	return detail
}
