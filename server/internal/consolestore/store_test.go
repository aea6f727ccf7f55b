package consolestore_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"congressagenda/internal/auth"
	"congressagenda/internal/consolestore"
	"congressagenda/internal/testsupport"
)

type testPayload struct{}

func (testPayload) GetKind() string { return "test" }

func TestDeleteExpiredKeepsOnlyUnexpiredRows(t *testing.T) {
	db, clock := testsupport.NewDatabase(t), testsupport.NewClock(time.Date(2026, time.December, 1, 0, 0, 0, 0, time.UTC))
	store := consolestore.New(db, clock.Now)
	require.NoError(t, store.CreateSession(t.Context(), "first"))
	_, err := store.SavePreview(t.Context(), testPayload{})
	require.NoError(t, err)

	clock.Advance(auth.ConsoleTokenLifetime)
	require.NoError(t, store.CreateSession(t.Context(), "second"))
	require.NoError(t, store.DeleteExpired(t.Context()))

	for tableName, expectedRowCount := range map[string]int64{"console_sessions": 1, "console_previews": 0} {
		var actualRowCount int64
		require.NoError(t, db.Table(tableName).Count(&actualRowCount).Error)
		assert.Equal(t, expectedRowCount, actualRowCount, tableName)
	}
}
