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
	const insert = "INSERT INTO content_versions VALUES (1, '{}', now(), 'test')"
	require.NoError(t, db.Exec(insert).Error)

	err := db.Exec(insert).Error

	assert.True(t, database.IsUniqueViolation(err, "content_versions_pkey"))
	assert.False(t, database.IsUnavailable(err))
}
