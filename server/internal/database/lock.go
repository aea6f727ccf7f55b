package database

import (
	"context"
	"fmt"

	"golang.org/x/sync/semaphore"
	"gorm.io/gorm"
)

// Lock serializes the transactions that use one lock name, across instances. It does not block readers.
type Lock struct {
	name string
	// localQueue makes this instance's transactions wait without a connection. Otherwise the writes behind one slow
	// transaction would take the whole pool from check-in.
	localQueue *semaphore.Weighted
}

// NewLock returns the Lock named name.
func NewLock(name string) *Lock {
	return &Lock{name: name, localQueue: semaphore.NewWeighted(1)}
}

// RunTransaction runs work in a transaction that holds the lock.
func (l *Lock) RunTransaction(ctx context.Context, db *gorm.DB, work func(tx *gorm.DB) error) error {
	if err := l.localQueue.Acquire(ctx, 1); err != nil {
		return fmt.Errorf("wait for lock %s: %w", l.name, err)
	}
	defer l.localQueue.Release(1)

	return db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Exec("SELECT pg_advisory_xact_lock(hashtext(?))", l.name).Error; err != nil {
			return fmt.Errorf("acquire lock %s: %w", l.name, err)
		}
		return work(tx)
	})
}
