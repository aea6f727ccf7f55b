// Package consolestore keeps the console's sessions and previews in PostgreSQL, so that every instance shares them.
package consolestore

import (
	"context"
	"errors"
	"time"

	"gorm.io/gorm"
)

// Store reads and writes sessions and previews. An expired row is never returned.
type Store struct {
	db  *gorm.DB
	now func() time.Time
}

// New returns a Store that checks expiry against now. Call its DeleteExpired periodically.
func New(db *gorm.DB, now func() time.Time) *Store {
	return &Store{db: db, now: now}
}

// DeleteExpired deletes the expired sessions and previews.
func (s *Store) DeleteExpired(ctx context.Context) error {
	db, now := s.db.WithContext(ctx), s.now()
	return errors.Join(
		db.Where("expires_at <= ?", now).Delete(&consoleSession{}).Error,
		db.Where("expires_at <= ?", now).Delete(&consolePreview{}).Error,
	)
}
