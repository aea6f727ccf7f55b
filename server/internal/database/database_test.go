package database_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"congressagenda/internal/database"
	"congressagenda/internal/testsupport"
)

func TestConcurrentMigrationsOfAnEmptyDatabaseSucceed(t *testing.T) {
	databaseURL := testsupport.CreateEmptyDatabase(t)

	var group errgroup.Group
	for range 2 {
		db, err := database.Open(t.Context(), databaseURL, 2)
		require.NoError(t, err)
		t.Cleanup(func() { require.NoError(t, database.Close(db)) })
		group.Go(func() error { return database.Migrate(t.Context(), db) })
	}

	assert.NoError(t, group.Wait())
}

func TestOutageIsUnavailable(t *testing.T) {
	databaseURL := testsupport.CreateEmptyDatabase(t)
	db := testsupport.OpenDatabase(t, databaseURL)
	testsupport.SetDatabaseAvailable(t, databaseURL, false)

	// The first statement fails on a pooled connection and the second while connecting.
	for range 2 {
		err := db.Exec("SELECT 1").Error
		assert.True(t, database.IsUnavailable(err), "error: %v", err)
	}
}

func TestRejectedStatementIsNotUnavailable(t *testing.T) {
	db := testsupport.NewDatabase(t)

	err := db.Exec("INSERT INTO scans (scan_id, registration_id, scanned_at, result) VALUES ('1', 'absent', now(), 'cancelled')").Error

	assert.True(t, database.IsForeignKeyViolation(err))
	assert.False(t, database.IsUnavailable(err))
}
