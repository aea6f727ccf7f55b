package spreadsheettest

import (
	"fmt"

	"github.com/stretchr/testify/require"

	"congressagenda/internal/apperror"
)

// GetDetails returns the details of err, which must be an *apperror.Error.
func GetDetails(t require.TestingT, err error) []apperror.Detail {
	appError, isAppError := apperror.As(err)
	require.True(t, isAppError, "expected an *apperror.Error, received %v", err)
	return appError.Details
}

// FormatLocations returns "sheet:row:column" for each detail.
func FormatLocations(details []apperror.Detail) []string {
	var locations []string
	for _, detail := range details {
		locations = append(locations, fmt.Sprintf("%s:%d:%s", detail.Sheet, detail.Row, detail.Column))
	}
	return locations
}
