package table

import (
	"cmp"
	"slices"

	"congressagenda/internal/apperror"
)

// The errors of an import. Each has details that name the cause.
var (
	ErrInvalid = apperror.New(apperror.KindInvalid, "invalid_spreadsheet",
		"The file has errors, so nothing was imported.")
	ErrUnreadable = apperror.New(apperror.KindInvalid, "unreadable_spreadsheet", "The file could not be read.")
	ErrTooLarge   = apperror.New(apperror.KindTooLarge, "spreadsheet_too_large",
		"This file holds too much data to import. Copy only the cells that you need into a new workbook.")
)

// Location identifies a cell. Row is 0 and Column is "" for a whole sheet or row.
type Location struct {
	Sheet  string
	Row    int
	Column string
}

// NewDetail returns message located at the cell.
func (location Location) NewDetail(message string) apperror.Detail {
	return apperror.Detail{Message: message, Sheet: location.Sheet, Row: location.Row, Column: location.Column}
}

// Report collects the errors and warnings of one file. The zero value is ready to use.
type Report struct {
	Errors   []apperror.Detail
	Warnings []apperror.Detail
}

// AddError records a reason to refuse the file or the row.
func (report *Report) AddError(location Location, message string) {
	report.Errors = append(report.Errors, location.NewDetail(message))
}

// AddWarning records something that the organiser should check.
func (report *Report) AddWarning(location Location, message string) {
	report.Warnings = append(report.Warnings, location.NewDetail(message))
}

// Err returns ErrInvalid with the errors in sheet and row order, or nil if there are none.
func (report *Report) Err() error {
	if len(report.Errors) == 0 {
		return nil
	}
	SortDetails(report.Errors)
	return ErrInvalid.WithDetails(report.Errors...)
}

// SortDetails orders details by sheet, in order of first occurrence, and then by row.
func SortDetails(details []apperror.Detail) {
	ranksBySheet := map[string]int{}
	for _, detail := range details {
		if _, isRanked := ranksBySheet[detail.Sheet]; !isRanked {
			ranksBySheet[detail.Sheet] = len(ranksBySheet)
		}
	}
	slices.SortStableFunc(details, func(a, b apperror.Detail) int {
		return cmp.Or(cmp.Compare(ranksBySheet[a.Sheet], ranksBySheet[b.Sheet]), cmp.Compare(a.Row, b.Row))
	})
}

// newUnreadableError returns ErrUnreadable with message as both its own message and its only detail.
func newUnreadableError(location Location, message string) error {
	err := ErrUnreadable.WithDetails(location.NewDetail(message))
	err.Message = message
	return err
}

func newDamagedError() error {
	return newUnreadableError(Location{}, "This file is damaged or is not an .xlsx workbook. "+
		"Open it in Excel and choose Save As, then “Excel Workbook (.xlsx)”.")
}
