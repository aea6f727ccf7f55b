package console

import (
	"context"
	"fmt"

	"github.com/gofiber/fiber/v2"

	"congressagenda/internal/apperror"
	"congressagenda/internal/httpapi"
	"congressagenda/internal/registration"
	"congressagenda/internal/spreadsheet"
)

const registrationFilesPath = registrationsPath + "/files"

var (
	registrationFilesPage   = parsePage("registration_files", sectionRegistrations)
	registrationPreviewPage = parsePage("registration_preview", sectionRegistrations)
)

// previewImportOptions reports the invalid rows beside the valid ones, so that the organiser can decide.
var previewImportOptions = registration.ImportOptions{DryRun: true, SkipInvalidRows: true}

// registrationPreview is an uploaded list. It is compared again on each view, because registrations have no version.
type registrationPreview struct {
	FileName string
	Data     []byte
}

func (registrationPreview) GetKind() string { return "registrations" }

type registrationReview struct {
	registration.ImportReport
	FileName        string
	URL             string
	Rows            []changeRow
	InvalidRowCount int
	// RowErrors holds the first apperror.MaxDetailCount of SkippedRows.
	RowErrors []apperror.Detail
}

func getRegistrationPreviewURL(previewID string) string {
	return registrationsPath + "/previews/" + previewID
}

func (h *console) showRegistrationFiles(c *fiber.Ctx) error {
	return h.render(c, registrationFilesPage, nil)
}

func (h *console) uploadRegistrations(c *fiber.Ctx) error {
	fileName, data, err := httpapi.ReadUpload(c)
	if err == nil {
		_, err = h.Spreadsheets.ImportRegistrations(c.UserContext(), spreadsheet.File{Data: data}, previewImportOptions)
	}
	if err != nil {
		return renderWithError(c, registrationFilesPage, nil, err)
	}
	previewID, err := h.store.SavePreview(c.UserContext(), registrationPreview{FileName: fileName, Data: data})
	if err != nil {
		return err
	}
	return redirect(c, getRegistrationPreviewURL(previewID))
}

func (h *console) importPreview(
	ctx context.Context, previewID string, options registration.ImportOptions,
) (fileName string, report registration.ImportReport, err error) {
	var preview registrationPreview
	if err := h.store.LoadPreview(ctx, previewID, &preview); err != nil {
		return "", registration.ImportReport{}, err
	}
	report, err = h.Spreadsheets.ImportRegistrations(ctx, spreadsheet.File{Data: preview.Data}, options)
	return preview.FileName, report, err
}

func (h *console) showRegistrationPreview(c *fiber.Ctx) error {
	fileName, report, err := h.importPreview(c.UserContext(), c.Params("previewId"), previewImportOptions)
	if err != nil {
		return err
	}
	review := registrationReview{
		ImportReport: report, FileName: fileName, URL: getRegistrationPreviewURL(c.Params("previewId")),
		InvalidRowCount: countRows(report.SkippedRows),
		RowErrors:       report.SkippedRows[:min(len(report.SkippedRows), apperror.MaxDetailCount)],
	}
	for _, change := range report.Changes {
		review.Rows = append(review.Rows, describeRegistrationChange(change))
	}
	return h.render(c, registrationPreviewPage, review)
}

func (h *console) importRegistrationPreview(c *fiber.Ctx) error {
	options := registration.ImportOptions{SkipInvalidRows: c.QueryBool("skipInvalidRows")}
	_, report, err := h.importPreview(c.UserContext(), c.Params("previewId"), options)
	if err != nil {
		return err
	}
	if err := h.store.DeletePreview(c.UserContext(), c.Params("previewId")); err != nil {
		return err
	}
	var warnings []string
	if rowCount := countRows(report.SkippedRows); rowCount > 0 {
		warnings = append(warnings, "Left out because of errors: "+formatCount(rowCount, "row")+".")
	}
	message := fmt.Sprintf("Imported: %s added, %s updated.", formatNumber(report.AddedCount), formatNumber(report.UpdatedCount))
	return h.redirectWithFlash(c, registrationsPath, message, warnings...)
}

func (h *console) downloadRegistrations(c *fiber.Ctx) error {
	workbook, err := h.Spreadsheets.ExportRegistrations(c.UserContext(), c.QueryBool("includeBadgeCodes"))
	if err != nil {
		return err
	}
	return httpapi.SendWorkbook(c, "registrations.xlsx", workbook)
}

func countRows(details []apperror.Detail) int {
	rowNumbers := map[int]bool{}
	for _, detail := range details {
		rowNumbers[detail.Row] = true
	}
	return len(rowNumbers)
}

func describeRegistrationChange(change registration.Change) changeRow {
	label, formatValue := "Email", func(value string) string { return value }
	switch change.Field {
	case registration.FieldStatus:
		label, formatValue = "Status", func(value string) string { return statusTags[registration.Status(value)].Label }
	case registration.FieldProducts:
		label, formatValue = "Products", func(value string) string {
			var products registration.Products
			_ = products.Scan(value) // Scan fails only for a value that is not a string.
			return formatProducts(products)
		}
	}
	return changeRow{
		Tag: tag{label, toneWarning}, Subject: change.FullName, Caption: change.RegistrationID,
		Before: formatValue(change.OldValue), After: formatValue(change.NewValue),
	}
}
