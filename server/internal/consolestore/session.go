package consolestore

import (
	"context"
	"crypto/sha256"
	"errors"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"congressagenda/internal/auth"
)

// Flash is the outcome of an action, which the next page shows once.
type Flash struct {
	Message  string   `json:"message"`
	Warnings []string `json:"warnings,omitempty"`
}

// consoleSession is a row of console_sessions.
type consoleSession struct {
	TokenHash []byte `gorm:"primaryKey"`
	Flash     *Flash `gorm:"serializer:json"`
	ExpiresAt time.Time
}

// CreateSession makes a console token valid for auth.ConsoleTokenLifetime.
func (s *Store) CreateSession(ctx context.Context, token string) error {
	row := consoleSession{TokenHash: hashToken(token), ExpiresAt: s.now().Add(auth.ConsoleTokenLifetime)}
	return s.db.WithContext(ctx).Clauses(clause.OnConflict{DoNothing: true}).Create(&row).Error
}

// LoadSession returns the session's flash, which may be nil. It returns auth.ErrInvalidToken if the session has
// expired or was deleted.
func (s *Store) LoadSession(ctx context.Context, token string) (*Flash, error) {
	var row consoleSession
	err := s.selectSession(ctx, token).Where("expires_at > ?", s.now()).Take(&row).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return nil, auth.ErrInvalidToken
	}
	return row.Flash, err
}

// SetFlash replaces the session's flash. A nil flash clears it.
func (s *Store) SetFlash(ctx context.Context, token string, flash *Flash) error {
	return s.selectSession(ctx, token).Select("flash").Updates(&consoleSession{Flash: flash}).Error
}

// DeleteSession ends the session of token.
func (s *Store) DeleteSession(ctx context.Context, token string) error {
	return s.selectSession(ctx, token).Delete(&consoleSession{}).Error
}

func (s *Store) selectSession(ctx context.Context, token string) *gorm.DB {
	return s.db.WithContext(ctx).Where("token_hash = ?", hashToken(token))
}

func hashToken(token string) []byte {
	hash := sha256.Sum256([]byte(token))
	return hash[:]
}
