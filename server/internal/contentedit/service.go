// Package contentedit publishes small edits of the latest content: one session, or a set of pictures.
package contentedit

import (
	"context"

	"congressagenda/internal/content"
)

// Service applies edits through a content.Service.
type Service struct {
	content *content.Service
}

// NewService returns a Service.
func NewService(contentService *content.Service) *Service {
	return &Service{content: contentService}
}

// publishEdit is content.Service.PublishEdit, except that it returns content.ErrNotPublished before the first publish.
func (s *Service) publishEdit(
	ctx context.Context, publishedBy string, edit func(*content.Document) error,
) (content.PublishReport, error) {
	return s.content.PublishEdit(ctx, content.PublishOptions{PublishedBy: publishedBy}, func(document *content.Document) error {
		if document.Event.ContentVersion == 0 {
			return content.ErrNotPublished
		}
		return edit(document)
	})
}
