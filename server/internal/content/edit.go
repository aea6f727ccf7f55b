package content

import (
	"context"
	"errors"
)

// maxEditAttemptCount limits the attempts of an edit that conflicts with concurrent publishes.
const maxEditAttemptCount = 5

// PublishEdit applies edit to the latest document, which is the zero Document before the first publish, and publishes
// the result. After a concurrent publish it applies edit to that version instead, so no publish is reverted. If
// options.BaseVersion is not the latest version, it returns ErrVersionConflict.
func (s *Service) PublishEdit(ctx context.Context, options PublishOptions, edit func(*Document) error) (PublishReport, error) {
	requiredVersion := options.BaseVersion
	for range maxEditAttemptCount {
		document, err := s.LoadLatest(ctx)
		if err != nil {
			return PublishReport{}, err
		}
		latestVersion := document.Event.ContentVersion
		if requiredVersion != nil && *requiredVersion != latestVersion {
			return PublishReport{}, ErrVersionConflict
		}
		if err := edit(&document); err != nil {
			return PublishReport{}, err
		}
		options.BaseVersion = &latestVersion
		if report, err := s.Publish(ctx, document, options); !errors.Is(err, ErrVersionConflict) {
			return report, err
		}
	}
	return PublishReport{}, ErrVersionConflict
}
