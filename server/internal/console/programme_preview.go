package console

import (
	"context"
	"fmt"

	"github.com/gofiber/fiber/v2"

	"congressagenda/internal/content"
)

var programmePreviewPage = parsePage("programme_preview", sectionProgramme)

// programmePreview is an upload or a restore that has not been published yet.
type programmePreview struct {
	// SourceName is the file name, or a description of the restored version.
	SourceName  string
	Document    content.Document
	BaseVersion int64
	// RestoredVersion is 0 for an upload.
	RestoredVersion int64
	Warnings        []string
}

func (programmePreview) GetKind() string { return "programme" }

// programmeReview is a preview compared with its base version.
type programmeReview struct {
	programmePreview
	comparison
	URL string
}

func getProgrammePreviewURL(previewID string) string {
	return programmePath + "/previews/" + previewID
}

func (h *console) openProgrammePreview(c *fiber.Ctx, preview programmePreview) error {
	previewID, err := h.store.SavePreview(c.UserContext(), preview)
	if err != nil {
		return err
	}
	return redirect(c, getProgrammePreviewURL(previewID))
}

// loadProgrammeReview returns content.ErrVersionConflict if another publish has outdated the preview.
func (h *console) loadProgrammeReview(ctx context.Context, previewID string) (programmeReview, error) {
	var preview programmePreview
	if err := h.store.LoadPreview(ctx, previewID, &preview); err != nil {
		return programmeReview{}, err
	}
	published, err := h.Content.LoadLatest(ctx)
	if err != nil {
		return programmeReview{}, err
	}
	if published.Event.ContentVersion != preview.BaseVersion {
		return programmeReview{}, content.ErrVersionConflict
	}
	return programmeReview{
		programmePreview: preview, comparison: compareDocuments(published, preview.Document), URL: getProgrammePreviewURL(previewID),
	}, nil
}

func (h *console) showProgrammePreview(c *fiber.Ctx) error {
	review, err := h.loadProgrammeReview(c.UserContext(), c.Params("previewId"))
	if err != nil {
		return err
	}
	return h.render(c, programmePreviewPage, review)
}

func (h *console) publishProgrammePreview(c *fiber.Ctx) error {
	ctx, previewID := c.UserContext(), c.Params("previewId")
	review, err := h.loadProgrammeReview(ctx, previewID)
	if err != nil {
		return err
	}
	if review.IsBulkRemoval() && !c.QueryBool("isRemovalConfirmed") {
		return h.render(c, confirmationPage, describeBulkRemoval(review))
	}

	options := content.PublishOptions{BaseVersion: &review.BaseVersion, PublishedBy: getSignIn(c).Email}
	if review.RestoredVersion != 0 {
		_, err = h.Content.Restore(ctx, review.RestoredVersion, options)
	} else {
		_, err = h.Content.Publish(ctx, review.Document, options)
	}
	if err != nil {
		return err
	}
	if err := h.store.DeletePreview(ctx, previewID); err != nil {
		return err
	}
	return h.redirectWithFlash(c, programmePath, "Published. Attendees now see this programme.")
}

func describeBulkRemoval(review programmeReview) confirmation {
	removedCount := len(review.RemovedSessions)
	return confirmation{
		Title: fmt.Sprintf("Remove %s of %s?", formatNumber(removedCount), formatCount(review.PreviousSessionCount, "session")),
		Explanation: "That is more than a tenth of the programme, which can mean a wrong file or missing rows. " +
			"These sessions leave the app, and attendees lose their stars on them.",
		Items:       review.RemovedSessions,
		ActionURL:   review.URL + "/publish?isRemovalConfirmed=true",
		ActionLabel: "Remove " + formatCount(removedCount, "session") + " and publish",
		CancelURL:   review.URL,
	}
}
