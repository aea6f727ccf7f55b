// Package contentedit publishes small edits of the latest content: one session, or a set of pictures.
package contentedit

import (
	"context"
	"errors"

	"congressagenda/internal/content"
)

// maxAttemptCount limits the retries of an edit that other publishes keep outdating.
const maxAttemptCount = 5

// Service applies edits through a content.Service.
type Service struct {
	content *content.Service
}

// NewService returns a Service.
func NewService(contentService *content.Service) *Service {
	return &Service{content: contentService}
}

// publishEdit applies edit to the latest document and publishes the result. If another publish intervenes, it applies
// edit to that version instead, so no publish is reverted.
func (s *Service) publishEdit(
	ctx context.Context, publishedBy string, edit func(*content.Document) error,
) (content.PublishReport, error) {
	for range maxAttemptCount {
		document, err := s.content.LoadLatest(ctx)
		if err != nil {
			return content.PublishReport{}, err
		}
		baseVersion := document.Event.ContentVersion
		if baseVersion == 0 {
			return content.PublishReport{}, content.ErrNotPublished
		}
		if err := edit(&document); err != nil {
			return content.PublishReport{}, err
		}
		report, err := s.content.Publish(ctx, document, content.PublishOptions{BaseVersion: &baseVersion, PublishedBy: publishedBy})
		if !errors.Is(err, content.ErrVersionConflict) {
			return report, err
		}
	}
	return content.PublishReport{}, content.ErrVersionConflict
}
