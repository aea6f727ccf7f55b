package consolestore

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"congressagenda/internal/apperror"
)

// PreviewLifetime is the time within which a preview can be confirmed.
const PreviewLifetime = 2 * time.Hour

// ErrPreviewNotFound is the error for a preview that has expired, was deleted or never existed.
var ErrPreviewNotFound = apperror.New(apperror.KindNotFound, "preview_not_found",
	"This preview is no longer open: it was confirmed or discarded, or it is over two hours old.")

// Payload is the JSON-encodable content of a preview.
type Payload interface {
	// GetKind returns a name that is unique to the implementing type.
	GetKind() string
}

// consolePreview is a row of console_previews.
type consolePreview struct {
	ID        string
	Kind      string
	Payload   string
	ExpiresAt time.Time
}

// SavePreview stores payload for PreviewLifetime and returns its random ID.
func (s *Store) SavePreview(ctx context.Context, payload Payload) (string, error) {
	encoded, err := json.Marshal(payload)
	if err != nil {
		return "", fmt.Errorf("encode %s preview: %w", payload.GetKind(), err)
	}
	row := consolePreview{
		ID: uuid.NewString(), Kind: payload.GetKind(), Payload: string(encoded), ExpiresAt: s.now().Add(PreviewLifetime),
	}
	return row.ID, s.db.WithContext(ctx).Create(&row).Error
}

// LoadPreview decodes the preview id into the pointer payload, or returns ErrPreviewNotFound.
func (s *Store) LoadPreview(ctx context.Context, id string, payload Payload) error {
	var row consolePreview
	err := s.selectPreview(ctx, id).Where("kind = ? AND expires_at > ?", payload.GetKind(), s.now()).Take(&row).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return ErrPreviewNotFound
	}
	if err != nil {
		return err
	}
	return json.Unmarshal([]byte(row.Payload), payload)
}

// DeletePreview deletes the preview id if it exists.
func (s *Store) DeletePreview(ctx context.Context, id string) error {
	return s.selectPreview(ctx, id).Delete(&consolePreview{}).Error
}

// selectPreview selects no row if id is not a UUID.
func (s *Store) selectPreview(ctx context.Context, id string) *gorm.DB {
	parsedID, err := uuid.Parse(id)
	return s.db.WithContext(ctx).Where("id = ?", uuid.NullUUID{UUID: parsedID, Valid: err == nil})
}
