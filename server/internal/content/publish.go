package content

import (
	"context"
	"fmt"

	"gorm.io/gorm"

	"congressagenda/internal/apperror"
)

// PublishOptions controls Publish and Restore.
type PublishOptions struct {
	// DryRun computes the report and stores nothing.
	DryRun bool
	// BaseVersion, if not nil, must equal the latest version (0 before the first publish), or the result is
	// ErrVersionConflict.
	BaseVersion *int64
	// PublishedBy identifies the publisher in the history.
	PublishedBy string
}

// PublishReport is the result of Publish and Restore.
type PublishReport struct {
	// ContentVersion is the latest version after the call. For a dry run it is the version that the changes are
	// relative to, which is the BaseVersion for the publish that follows.
	ContentVersion int64             `json:"contentVersion"`
	Changes        []Change          `json:"changes"`
	Warnings       []apperror.Detail `json:"warnings"`
}

// Publish validates document and stores it as a new version, unless it equals the latest version.
// It returns ErrInvalid with details, ErrVersionConflict or ErrTooLarge.
func (s *Service) Publish(ctx context.Context, document Document, options PublishOptions) (PublishReport, error) {
	return s.publish(ctx, publication{document: Normalize(document), PublishOptions: options})
}

// Restore publishes the document of an earlier version, as a new version even if it equals the latest one.
func (s *Service) Restore(ctx context.Context, version int64, options PublishOptions) (PublishReport, error) {
	document, err := s.GetVersion(ctx, version)
	if err != nil {
		return PublishReport{}, err
	}
	return s.publish(ctx, publication{document: Normalize(document), PublishOptions: options, storesUnchanged: true})
}

type publication struct {
	PublishOptions
	document        Document
	storesUnchanged bool
}

func (s *Service) publish(ctx context.Context, request publication) (PublishReport, error) {
	if details := findErrors(request.document); len(details) > 0 {
		return PublishReport{}, ErrInvalid.WithDetails(details...)
	}

	var report PublishReport
	var stored []byte
	err := s.publishLock.RunTransaction(ctx, s.db, func(tx *gorm.DB) (err error) {
		report, stored, err = s.storeVersion(tx, request)
		return err
	})
	if err != nil {
		return PublishReport{}, err
	}
	report.Warnings = findWarnings(request.document)

	// This instance serves the reported version before the caller receives the report.
	if stored != nil {
		return report, s.advanceSnapshot(report.ContentVersion, stored)
	}
	return report, s.Refresh(ctx)
}

// storeVersion returns the report and the encoded document, which is nil if no row was inserted.
func (s *Service) storeVersion(tx *gorm.DB, request publication) (PublishReport, []byte, error) {
	previous, err := loadLatestDocument(tx)
	if err != nil {
		return PublishReport{}, nil, err
	}
	previousVersion := previous.Event.ContentVersion
	if request.BaseVersion != nil && *request.BaseVersion != previousVersion {
		return PublishReport{}, nil, ErrVersionConflict
	}

	// Phones download only a greater version, so the clock keeps it rising after a database restore.
	now, highestVersion := s.now(), s.highestVersion.Load()
	version := max(previousVersion+1, highestVersion+1, now.Unix())
	deriveFields(&request.document, previous, version, now)
	encoded, err := encodeDocument(request.document)
	if err != nil {
		return PublishReport{}, nil, err
	}

	changes := Diff(previous, request.document)
	// Phones that have a version which the database lost need a new one, even for the content that it kept.
	needsVersion := len(changes) > 0 || request.storesUnchanged || highestVersion > previousVersion
	if request.DryRun || !needsVersion {
		return PublishReport{ContentVersion: previousVersion, Changes: changes}, nil, nil
	}
	row := contentVersion{Version: version, Document: string(encoded), PublishedAt: now, PublishedBy: request.PublishedBy}
	if err := tx.Create(&row).Error; err != nil {
		return PublishReport{}, nil, fmt.Errorf("insert content version %d: %w", version, err)
	}
	return PublishReport{ContentVersion: version, Changes: changes}, encoded, nil
}
