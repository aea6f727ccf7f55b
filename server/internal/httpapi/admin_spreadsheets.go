package httpapi

import (
	"github.com/gofiber/fiber/v2"

	"congressagenda/internal/registration"
	"congressagenda/internal/spreadsheet"
)

const sheetFieldName = "sheet"

func (a *api) importContent(c *fiber.Ctx) error {
	options, err := parsePublishOptions(c)
	if err != nil {
		return err
	}
	_, upload, err := ReadUpload(c)
	if err != nil {
		return err
	}
	file := spreadsheet.File{Data: upload, Sheet: c.FormValue(sheetFieldName)}
	report, err := a.Spreadsheets.ImportProgramme(c.UserContext(), file, options)
	if err != nil {
		return err
	}
	return c.JSON(report)
}

func (a *api) exportContent(c *fiber.Ctx) error {
	workbook, err := a.Spreadsheets.ExportProgramme(c.UserContext())
	if err != nil {
		return err
	}
	return SendWorkbook(c, "programme.xlsx", workbook)
}

func (a *api) importRegistrations(c *fiber.Ctx) error {
	isDryRun, err := parseBooleanQuery(c, optionDryRun)
	if err != nil {
		return err
	}
	skipsInvalidRows, err := parseBooleanQuery(c, optionSkipInvalidRows)
	if err != nil {
		return err
	}
	_, upload, err := ReadUpload(c)
	if err != nil {
		return err
	}
	options := registration.ImportOptions{DryRun: isDryRun, SkipInvalidRows: skipsInvalidRows}
	report, err := a.Spreadsheets.ImportRegistrations(c.UserContext(), spreadsheet.File{Data: upload}, options)
	if err != nil {
		return err
	}
	return c.JSON(report)
}

func (a *api) exportRegistrations(c *fiber.Ctx) error {
	includesBadgeCodes, err := parseBooleanQuery(c, "includeBadgeCodes")
	if err != nil {
		return err
	}
	workbook, err := a.Spreadsheets.ExportRegistrations(c.UserContext(), includesBadgeCodes)
	if err != nil {
		return err
	}
	return SendWorkbook(c, "registrations.xlsx", workbook)
}

// SendWorkbook sends workbook as a download named fileName.
func SendWorkbook(c *fiber.Ctx, fileName string, workbook []byte) error {
	c.Attachment(fileName)
	c.Set(fiber.HeaderContentType, spreadsheet.ContentType)
	return c.Send(workbook)
}
