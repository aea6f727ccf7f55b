package content

import (
	"context"
	"log/slog"
	"sync"
	"sync/atomic"
	"time"

	"gorm.io/gorm"

	"congressagenda/internal/database"
)

const (
	pollInterval = 250 * time.Millisecond
	pollTimeout  = 5 * time.Second
)

// Service publishes content and keeps the current version in memory, so that reads cost no query and
// continue during a database outage.
type Service struct {
	db          *gorm.DB
	now         func() time.Time
	publishLock *database.Lock

	current atomic.Pointer[Snapshot]
	// highestVersion is the greatest version that this instance has served. It exceeds the current version
	// after the database is restored from a backup.
	highestVersion atomic.Int64

	// mutex serializes the replacement of current and guards listeners.
	mutex     sync.Mutex
	listeners []func(version int64)
}

// NewService returns a Service with no snapshot. Call Refresh to load the stored content.
func NewService(db *gorm.DB, now func() time.Time) *Service {
	return &Service{db: db, now: now, publishLock: database.NewLock("content_versions")}
}

// GetSnapshot returns the current version from memory, or ErrNotPublished.
func (s *Service) GetSnapshot() (*Snapshot, error) {
	snapshot := s.current.Load()
	if snapshot == nil {
		return nil, ErrNotPublished
	}
	return snapshot, nil
}

// LoadLatest returns the latest document from the database, for the caller to edit and publish with its
// Event.ContentVersion as BaseVersion. Before the first publish it is the zero Document, whose version is 0.
func (s *Service) LoadLatest(ctx context.Context) (Document, error) {
	return loadLatestDocument(s.db.WithContext(ctx))
}

// AddListener registers a function that is called with each version that becomes current. It must not block.
func (s *Service) AddListener(listener func(version int64)) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.listeners = append(s.listeners, listener)
}

// Refresh replaces the snapshot if the database's latest version differs from it. An empty table, as in the middle
// of a database restore, leaves the snapshot in place.
func (s *Service) Refresh(ctx context.Context) error {
	s.mutex.Lock()
	defer s.mutex.Unlock()

	db := s.db.WithContext(ctx)
	version, err := loadLatestVersion(db)
	if err != nil || version == 0 || version == s.getCurrentVersion() {
		return err
	}
	encoded, err := loadEncodedDocument(db, version)
	if err != nil {
		return err
	}
	return s.replaceSnapshot(encoded)
}

// Poll calls Refresh every pollInterval until ctx is cancelled, to pick up other instances' publishes.
// It logs only the start and the end of an outage.
func (s *Service) Poll(ctx context.Context, logger *slog.Logger) {
	ticker := time.NewTicker(pollInterval)
	defer ticker.Stop()
	wasFailing := false
	for {
		select {
		case <-ctx.Done():
			return
		case <-ticker.C:
		}
		refreshContext, cancel := context.WithTimeout(ctx, pollTimeout)
		err := s.Refresh(refreshContext)
		cancel()
		switch {
		case err != nil && !wasFailing && ctx.Err() == nil:
			logger.ErrorContext(ctx, "content refresh failed; serving the snapshot in memory", "error", err)
		case err == nil && wasFailing:
			logger.InfoContext(ctx, "content refresh recovered")
		}
		wasFailing = err != nil
	}
}

// advanceSnapshot makes a committed version current, unless a later one already is.
func (s *Service) advanceSnapshot(version int64, encoded []byte) error {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if version <= s.getCurrentVersion() {
		return nil
	}
	return s.replaceSnapshot(encoded)
}

// replaceSnapshot requires that the caller holds mutex.
func (s *Service) replaceSnapshot(encoded []byte) error {
	snapshot, err := newSnapshot(encoded)
	if err != nil {
		return err
	}
	s.current.Store(snapshot)
	s.highestVersion.Store(max(s.highestVersion.Load(), snapshot.Version))
	for _, listener := range s.listeners {
		listener(snapshot.Version)
	}
	return nil
}

func (s *Service) getCurrentVersion() int64 {
	if snapshot := s.current.Load(); snapshot != nil {
		return snapshot.Version
	}
	return 0
}
