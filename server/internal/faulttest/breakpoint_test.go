package faulttest

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"congressagenda/internal/testsupport"
)

// breakpoint blocks a transaction after it has inserted a row and before it commits, so that a fault occurs at that point.
type breakpoint struct {
	deployment *deployment
	connection *pgx.Conn
}

// connectToDatabase returns a connection that bypasses any proxy and is closed when the test ends.
func (d *deployment) connectToDatabase() *pgx.Conn {
	d.t.Helper()
	connection, err := pgx.Connect(d.t.Context(), d.databaseURL)
	require.NoError(d.t, err)
	d.t.Cleanup(func() { _ = connection.Close(context.WithoutCancel(d.t.Context())) })
	return connection
}

// setBreakpoint blocks each insert into tableName whose row, NEW, meets the SQL condition.
func (d *deployment) setBreakpoint(tableName, condition string) breakpoint {
	d.t.Helper()
	connection := d.connectToDatabase()
	_, err := connection.Exec(d.t.Context(), fmt.Sprintf(`
		CREATE FUNCTION wait_for_release() RETURNS trigger LANGUAGE plpgsql
			AS 'BEGIN PERFORM pg_advisory_xact_lock_shared(0, 0); RETURN NULL; END';
		CREATE TRIGGER breakpoint AFTER INSERT ON %s FOR EACH ROW WHEN (%s) EXECUTE FUNCTION wait_for_release();
		SELECT pg_advisory_lock(0, 0)`, tableName, condition))
	require.NoError(d.t, err)
	return breakpoint{deployment: d, connection: connection}
}

// waitUntilBlocked waits until at least sessionCount sessions of the database wait for a lock.
func (b breakpoint) waitUntilBlocked(sessionCount int) {
	t := b.deployment.t
	t.Helper()
	testsupport.WaitUntil(t, fmt.Sprint(sessionCount, " sessions wait for a lock"), func() bool {
		var actualCount int
		require.NoError(t, b.connection.QueryRow(t.Context(),
			"SELECT count(*) FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
		).Scan(&actualCount))
		return actualCount >= sessionCount
	})
}

// release lets the blocked inserts and all later ones continue.
func (b breakpoint) release() {
	t := b.deployment.t
	t.Helper()
	_, err := b.connection.Exec(t.Context(), "SELECT pg_advisory_unlock(0, 0)")
	require.NoError(t, err)
}

// killAtBreakpoint sends r, kills the process while r is blocked at b, and releases b.
func (s *server) killAtBreakpoint(b breakpoint, r request) {
	s.t.Helper()
	responses := s.sendAsync(r)
	b.waitUntilBlocked(1)
	s.kill()
	require.Zero(s.t, (<-responses).status, "the request was answered before its commit")
	b.release()
}
