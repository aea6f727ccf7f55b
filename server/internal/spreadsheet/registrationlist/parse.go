// Package registrationlist converts between a registration spreadsheet and the records of package registration.
package registrationlist

import (
	"cmp"
	"fmt"
	"slices"

	"congressagenda/internal/content"
	"congressagenda/internal/normalize"
	"congressagenda/internal/registration"
	"congressagenda/internal/spreadsheet/cell"
	"congressagenda/internal/spreadsheet/table"
)

// Parse reads file into a list with one record for each registration ID. It returns an error only if the file or its
// header is unusable. An unknown status or product stays in its record as typed, so that registration's Import
// reports it together with the row's other errors.
func Parse(file table.File, publishedProducts []content.Product) (registration.List, error) {
	var report table.Report
	sheet, err := table.ReadList(file, importSchema, &report)
	if err != nil {
		return registration.List{}, err
	}
	if !sheet.IsReadable {
		return registration.List{}, report.Err()
	}

	products := newProductParser(publishedProducts)
	records := make([]registration.Record, 0, len(sheet.Rows))
	indexesByID := make(map[string]int, len(sheet.Rows))
	for _, row := range sheet.Rows {
		record := readRecord(sheet, row, products)
		if !row.IsValid() {
			continue
		}
		if index, isRepeated := indexesByID[record.RegistrationID]; isRepeated && hasKnownValues(record) {
			mergeRecord(&records[index], record, sheet, row)
			continue
		}
		if record.RegistrationID != "" && hasKnownValues(record) {
			indexesByID[record.RegistrationID] = len(records)
		}
		records = append(records, record)
	}

	return registration.List{
		Sheet:             sheet.Name,
		ColumnNames:       mapColumnNames(sheet),
		Records:           records,
		HasProductsColumn: sheet.HasColumn(columnProducts),
		RowErrors:         report.Errors,
		Warnings:          report.Warnings,
	}, nil
}

func hasKnownValues(record registration.Record) bool {
	return slices.Contains(registration.Statuses, record.Status) && !slices.ContainsFunc(record.Products, registration.IsUnknownProduct)
}

// mergeRecord adds the products of a repeated registration ID to its first record, or reports a conflict in row.
func mergeRecord(first *registration.Record, repeated registration.Record, sheet *table.Table, row *table.Row) {
	if normalize.PersonNameKey(first.FullName) != normalize.PersonNameKey(repeated.FullName) || first.Status != repeated.Status {
		row.AddError(columnID, fmt.Sprintf("%s is also in row %d, with another name or status. "+
			"Give each person an ID of their own, or delete the outdated row.", cell.Quote(first.RegistrationID), first.Row))
		return
	}
	for _, kind := range repeated.Products {
		if !slices.Contains(first.Products, kind) {
			first.Products = append(slices.Clip(first.Products), kind)
		}
	}
	mergeText := func(column, firstText, repeatedText string) string {
		if firstText != "" && repeatedText != "" && firstText != repeatedText {
			row.AddWarning(column, fmt.Sprintf("Row %d has the same ID and another value here. That one was kept.", first.Row))
		}
		return cmp.Or(firstText, repeatedText)
	}
	first.Email = mergeText(selectColumn(sheet, columnAttendeeEmail, columnEmail), first.Email, repeated.Email)
	first.Category = mergeText(columnCategory, first.Category, repeated.Category)
	first.BadgeCode = mergeText(columnBadgeCode, first.BadgeCode, repeated.BadgeCode)
}

func mapColumnNames(sheet *table.Table) map[registration.Field]string {
	return map[registration.Field]string{
		registration.FieldRegistrationID: sheet.GetHeader(columnID),
		registration.FieldFullName:       sheet.GetHeader(selectColumn(sheet, columnFullName, columnFirstName)),
		registration.FieldEmail:          sheet.GetHeader(selectColumn(sheet, columnAttendeeEmail, columnEmail)),
		registration.FieldCategory:       sheet.GetHeader(columnCategory),
		registration.FieldProducts:       sheet.GetHeader(columnProducts),
		registration.FieldStatus:         sheet.GetHeader(selectColumn(sheet, columnStatus, columnPaymentStatus)),
		registration.FieldBadgeCode:      sheet.GetHeader(columnBadgeCode),
	}
}

// selectColumn returns preferred if sheet has that column, and otherwise fallback.
func selectColumn(sheet *table.Table, preferred, fallback string) string {
	if sheet.HasColumn(preferred) {
		return preferred
	}
	return fallback
}
