package console

import (
	"context"

	"github.com/gofiber/fiber/v2"

	"congressagenda/internal/content"
	"congressagenda/internal/httpapi"
	"congressagenda/internal/spreadsheet"
	"congressagenda/internal/spreadsheet/programme"
)

var programmePage = parsePage("programme", sectionProgramme)

type programmeOverview struct {
	Document content.Document
	// LatestVersion is nil before the first publish.
	LatestVersion *content.VersionInfo
	SheetOptions  []option
}

func (h *console) loadProgrammeOverview(ctx context.Context, selectedSheet string) (programmeOverview, error) {
	overview := programmeOverview{SheetOptions: []option{newOption("", "Choose a sheet")}}
	for _, name := range programme.ListSheetNames() {
		overview.SheetOptions = append(overview.SheetOptions, newOption(name, name, selectedSheet))
	}
	versions, err := h.listVersions(ctx)
	if err != nil || len(versions) == 0 {
		return overview, err
	}
	overview.LatestVersion = &versions[0]
	overview.Document, err = h.Content.GetVersion(ctx, versions[0].Version)
	return overview, err
}

func (h *console) showProgramme(c *fiber.Ctx) error {
	overview, err := h.loadProgrammeOverview(c.UserContext(), "")
	if err != nil {
		return err
	}
	return h.render(c, programmePage, overview)
}

func (h *console) uploadProgramme(c *fiber.Ctx) error {
	preview, uploadErr := h.readProgrammeUpload(c)
	if uploadErr == nil {
		return h.openProgrammePreview(c, preview)
	}
	overview, err := h.loadProgrammeOverview(c.UserContext(), c.FormValue("sheet"))
	if err != nil {
		return err
	}
	return renderWithError(c, programmePage, overview, uploadErr)
}

func (h *console) readProgrammeUpload(c *fiber.Ctx) (programmePreview, error) {
	fileName, data, err := httpapi.ReadUpload(c)
	if err != nil {
		return programmePreview{}, err
	}
	result, err := h.Spreadsheets.PreviewProgramme(c.UserContext(), spreadsheet.File{Data: data, Sheet: c.FormValue("sheet")})
	preview := programmePreview{SourceName: fileName, Document: result.Document, BaseVersion: result.BaseVersion}
	for _, warning := range result.Warnings {
		preview.Warnings = append(preview.Warnings, warning.FormatLocation()+": "+warning.Message)
	}
	return preview, err
}

func (h *console) downloadProgrammeTemplate(c *fiber.Ctx) error {
	workbook, err := h.Spreadsheets.ExportProgrammeTemplate()
	if err != nil {
		return err
	}
	return httpapi.SendWorkbook(c, "programme-template.xlsx", workbook)
}

func (h *console) downloadProgramme(c *fiber.Ctx) error {
	workbook, err := h.Spreadsheets.ExportProgramme(c.UserContext())
	if err != nil {
		return err
	}
	return httpapi.SendWorkbook(c, "programme.xlsx", workbook)
}
