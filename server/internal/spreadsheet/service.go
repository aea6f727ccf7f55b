// Package spreadsheet imports and exports the programme and the registration list for the API and the console.
package spreadsheet

import (
	"context"

	"congressagenda/internal/apperror"
	"congressagenda/internal/content"
	"congressagenda/internal/registration"
	"congressagenda/internal/spreadsheet/programme"
	"congressagenda/internal/spreadsheet/registrationlist"
	"congressagenda/internal/spreadsheet/table"
)

// ContentType is the media type of every export.
const ContentType = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"

// File is an uploaded workbook or CSV file. For a programme CSV, Sheet is one of programme.ListSheetNames.
type File = table.File

// Service connects spreadsheets to the content and registration services.
type Service struct {
	content       *content.Service
	registrations *registration.Service
}

// NewService returns a Service.
func NewService(contentService *content.Service, registrationService *registration.Service) *Service {
	return &Service{content: contentService, registrations: registrationService}
}

// Preview is the result of applying a file to the latest version. To publish it later, pass Document to
// content.Service.Publish with BaseVersion.
type Preview struct {
	programme.Draft
	// BaseVersion is 0 before the first publish.
	BaseVersion int64
	Changes     []content.Change
}

// PreviewProgramme applies file to the latest version and stores nothing.
func (s *Service) PreviewProgramme(ctx context.Context, file File) (Preview, error) {
	draft, report, err := s.publishFile(ctx, file, content.PublishOptions{DryRun: true})
	return Preview{Draft: draft, BaseVersion: report.ContentVersion, Changes: report.Changes}, err
}

// ImportProgramme applies file to the latest version and publishes the result.
func (s *Service) ImportProgramme(ctx context.Context, file File, options content.PublishOptions) (content.PublishReport, error) {
	draft, report, err := s.publishFile(ctx, file, options)
	if err != nil {
		return content.PublishReport{}, err
	}
	report.Warnings = make([]apperror.Detail, len(draft.Warnings))
	for index, warning := range draft.Warnings {
		report.Warnings[index] = warning.ToDetail()
	}
	return report, nil
}

// publishFile publishes file as an edit of the latest version, so the sheets that file lacks never revert.
func (s *Service) publishFile(ctx context.Context, file File, options content.PublishOptions) (programme.Draft, content.PublishReport, error) {
	var draft programme.Draft
	report, err := s.content.PublishEdit(ctx, options, func(document *content.Document) (err error) {
		draft, err = programme.Import(file, *document)
		*document = draft.Document
		return err
	})
	return draft, report, err
}

// ExportProgramme returns the latest version as a workbook, or the empty template before the first publish.
func (s *Service) ExportProgramme(ctx context.Context) ([]byte, error) {
	published, err := s.content.LoadLatest(ctx)
	if err != nil {
		return nil, err
	}
	return programme.Export(published)
}

// ExportProgrammeTemplate returns the programme workbook with headers only.
func (s *Service) ExportProgrammeTemplate() ([]byte, error) {
	return programme.Export(content.Document{})
}

// ImportRegistrations adds and updates the registrations of file in one transaction.
func (s *Service) ImportRegistrations(ctx context.Context, file File, options registration.ImportOptions) (registration.ImportReport, error) {
	published, err := s.content.LoadLatest(ctx)
	if err != nil {
		return registration.ImportReport{}, err
	}
	list, err := registrationlist.Parse(file, published.Products)
	if err != nil {
		return registration.ImportReport{}, err
	}
	return s.registrations.Import(ctx, list, options)
}

// ExportRegistrations returns every registration as a workbook. With none, it is the list's empty template.
func (s *Service) ExportRegistrations(ctx context.Context, includeBadgeCodes bool) ([]byte, error) {
	registrations, err := s.registrations.ListRegistrations(ctx)
	if err != nil {
		return nil, err
	}
	return registrationlist.Export(registrations, includeBadgeCodes)
}
