package content

import (
	"context"
	"errors"
	"fmt"
	"time"

	"gorm.io/gorm"
)

// VersionInfo is one entry of the publish history.
type VersionInfo struct {
	Version     int64     `json:"contentVersion"`
	PublishedAt time.Time `json:"publishedAt"`
	PublishedBy string    `json:"publishedBy"`
}

// contentVersion is a row of content_versions.
type contentVersion struct {
	Version     int64 `gorm:"primaryKey;autoIncrement:false"`
	Document    string
	PublishedAt time.Time
	PublishedBy string
}

// ListVersions returns the publish history, newest first.
func (s *Service) ListVersions(ctx context.Context) ([]VersionInfo, error) {
	versions := []VersionInfo{}
	if err := s.db.WithContext(ctx).Model(&contentVersion{}).Order("version DESC").Find(&versions).Error; err != nil {
		return nil, fmt.Errorf("list content versions: %w", err)
	}
	for index := range versions {
		versions[index].PublishedAt = versions[index].PublishedAt.UTC()
	}
	return versions, nil
}

// GetVersion returns the document that was published as version, or ErrVersionNotFound.
func (s *Service) GetVersion(ctx context.Context, version int64) (Document, error) {
	return loadDocument(s.db.WithContext(ctx), version)
}

// loadLatestVersion returns the greatest stored version, or 0 before the first publish.
func loadLatestVersion(db *gorm.DB) (int64, error) {
	var version int64
	if err := db.Model(&contentVersion{}).Select("COALESCE(MAX(version), 0)").Scan(&version).Error; err != nil {
		return 0, fmt.Errorf("load latest content version: %w", err)
	}
	return version, nil
}

// loadLatestDocument returns the latest stored document, or the zero Document before the first publish.
func loadLatestDocument(db *gorm.DB) (Document, error) {
	version, err := loadLatestVersion(db)
	if err != nil || version == 0 {
		return Document{}, err
	}
	return loadDocument(db, version)
}

func loadDocument(db *gorm.DB, version int64) (Document, error) {
	encoded, err := loadEncodedDocument(db, version)
	if err != nil {
		return Document{}, err
	}
	return decodeStoredDocument(encoded)
}

func loadEncodedDocument(db *gorm.DB, version int64) ([]byte, error) {
	var row contentVersion
	err := db.Where("version = ?", version).Take(&row).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return nil, ErrVersionNotFound
	}
	if err != nil {
		return nil, fmt.Errorf("load content version %d: %w", version, err)
	}
	return []byte(row.Document), nil
}
