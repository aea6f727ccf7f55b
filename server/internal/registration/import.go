package registration

import (
	"cmp"
	"context"
	"slices"

	"gorm.io/gorm"

	"congressagenda/internal/apperror"
)

// List is a parsed registration list.
type List struct {
	// Sheet is the sheet name for errors and warnings.
	Sheet string
	// ColumnNames maps a field to its header for errors and warnings. A missing entry has the standard header.
	ColumnNames map[Field]string
	// Records holds one record per registration ID. An empty category or badge code, whether its cell is blank or its
	// column absent, leaves the stored value unchanged; a new registration gets the default.
	Records []Record
	// HasProductsColumn makes empty Products an error. Without the column, stored products are left unchanged and a
	// new registration is for the congress.
	HasProductsColumn bool
	// RowErrors holds the parser's errors for rows that it left out of Records.
	RowErrors []apperror.Detail
	// Warnings holds the parser's warnings, which the report includes.
	Warnings []apperror.Detail
}

// The standard column headers of a registration list.
const (
	ColumnRegistrationID = "Registration ID"
	ColumnFullName       = "Full name"
	ColumnEmail          = "Email"
	ColumnCategory       = "Category"
	ColumnProducts       = "Products"
	ColumnStatus         = "Status"
	ColumnBadgeCode      = "Badge code"
)

var standardColumnNames = map[Field]string{
	FieldRegistrationID: ColumnRegistrationID,
	FieldFullName:       ColumnFullName,
	FieldEmail:          ColumnEmail,
	FieldCategory:       ColumnCategory,
	FieldProducts:       ColumnProducts,
	FieldStatus:         ColumnStatus,
	FieldBadgeCode:      ColumnBadgeCode,
}

// locateDetail converts a detail whose Path is a Field into one that names a cell.
func (l List) locateDetail(rowNumber int, detail apperror.Detail) apperror.Detail {
	field := Field(detail.Path)
	return apperror.Detail{
		Message: detail.Message, Sheet: l.Sheet, Row: rowNumber,
		Column: cmp.Or(l.ColumnNames[field], standardColumnNames[field]),
	}
}

// ImportOptions controls Import.
type ImportOptions struct {
	// DryRun computes the report and stores nothing.
	DryRun bool
	// SkipInvalidRows imports the valid rows and reports the others, instead of returning ErrInvalidList.
	SkipInvalidRows bool
}

// Import adds and updates the registrations of list in one transaction, with the merge rule of Put. It never deletes
// a registration or changes attendance. An invalid row gives ErrInvalidList with details, unless options skips it.
func (s *Service) Import(ctx context.Context, list List, options ImportOptions) (ImportReport, error) {
	var report ImportReport
	err := s.runWriteTransaction(ctx, func(tx *gorm.DB) error {
		var storedRows []*registrationRow
		if err := tx.Order("sequence").Find(&storedRows).Error; err != nil {
			return err
		}
		plan := s.planImport(list, storedRows)
		if len(plan.rowErrors) > 0 && !options.SkipInvalidRows {
			return ErrInvalidList.WithDetails(plan.rowErrors...)
		}
		report = plan.buildReport()
		if options.DryRun {
			return nil
		}
		return upsertRows(tx, plan.listModifiedRows())
	})
	if err != nil {
		return ImportReport{}, err
	}
	return report, nil
}

func sortDetailsByRow(details []apperror.Detail) {
	slices.SortStableFunc(details, func(a, b apperror.Detail) int { return cmp.Compare(a.Row, b.Row) })
}
