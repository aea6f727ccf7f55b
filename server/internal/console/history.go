package console

import (
	"context"
	"slices"

	"github.com/gofiber/fiber/v2"

	"congressagenda/internal/apperror"
	"congressagenda/internal/content"
)

var historyPage = parsePage("history", sectionProgramme)

// listVersions returns the history, newest first, with times in the event's time zone.
func (h *console) listVersions(ctx context.Context) ([]content.VersionInfo, error) {
	versions, err := h.Content.ListVersions(ctx)
	_, location := h.Registrations.GetEvent()
	for index := range versions {
		versions[index].PublishedAt = versions[index].PublishedAt.In(location)
	}
	return versions, err
}

func (h *console) showHistory(c *fiber.Ctx) error {
	versions, err := h.listVersions(c.UserContext())
	if err != nil {
		return err
	}
	return h.render(c, historyPage, versions)
}

// previewRestore opens the same review as an upload, so a restore has the same confirmations.
func (h *console) previewRestore(c *fiber.Ctx) error {
	version, err := parseVersion(c.Params("version"))
	if err != nil {
		return err
	}
	versions, err := h.listVersions(c.UserContext())
	if err != nil {
		return err
	}
	index := slices.IndexFunc(versions, func(info content.VersionInfo) bool { return info.Version == version })
	if index < 0 {
		return content.ErrVersionNotFound
	}
	document, err := h.Content.GetVersion(c.UserContext(), version)
	if err != nil {
		return err
	}
	return h.openProgrammePreview(c, programmePreview{
		SourceName: "The version of " + formatDateTime(versions[index].PublishedAt),
		Document:   document, BaseVersion: versions[0].Version, RestoredVersion: version,
		Warnings: listMessages(content.Validate(document).Warnings),
	})
}

func listMessages(details []apperror.Detail) []string {
	messages := make([]string, len(details))
	for index, detail := range details {
		messages[index] = detail.Message
	}
	return messages
}
