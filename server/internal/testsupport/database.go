// Package testsupport provides the databases and the clock that tests share.
package testsupport

import (
	"cmp"
	"context"
	"crypto/rand"
	"fmt"
	"net/url"
	"os"
	"strings"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"congressagenda/internal/database"
)

const (
	// defaultServerURL has no user name, so pgx connects as the current OS user.
	defaultServerURL = "postgres://localhost:5432/postgres"
	// maxConnectionCount keeps concurrently running test packages under PostgreSQL's default limit of 100.
	maxConnectionCount = 6
)

// NewDatabase returns a connection pool to a new, migrated database that is dropped when the test ends.
func NewDatabase(t testing.TB) *gorm.DB {
	t.Helper()
	return OpenDatabase(t, CreateEmptyDatabase(t))
}

// OpenDatabase opens and migrates the database at databaseURL, and closes the pool when the test ends.
func OpenDatabase(t testing.TB, databaseURL string) *gorm.DB {
	t.Helper()
	db, err := database.Open(t.Context(), databaseURL, maxConnectionCount)
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, database.Close(db)) })
	require.NoError(t, database.Migrate(t.Context(), db))
	return db
}

// CreateEmptyDatabase creates a database on the server of TEST_DATABASE_URL and returns its URL.
// The database is dropped when the test ends.
func CreateEmptyDatabase(t testing.TB) string {
	t.Helper()
	name := "congress_agenda_test_" + strings.ToLower(rand.Text())
	executeOnServer(t, "CREATE DATABASE "+name+" TEMPLATE template0 ENCODING 'UTF8'")
	t.Cleanup(func() { executeOnServer(t, "DROP DATABASE "+name+" WITH (FORCE)") })

	databaseURL, err := url.Parse(getServerURL())
	require.NoError(t, err)
	databaseURL.Path = "/" + name
	return databaseURL.String()
}

func getServerURL() string {
	return cmp.Or(os.Getenv("TEST_DATABASE_URL"), defaultServerURL)
}

func executeOnServer(t testing.TB, statement string) {
	t.Helper()
	// t.Context is already cancelled when cleanup functions run.
	ctx := context.WithoutCancel(t.Context())
	connection, err := pgx.Connect(ctx, getServerURL())
	require.NoError(t, err, "start PostgreSQL or set TEST_DATABASE_URL")
	defer func() { require.NoError(t, connection.Close(ctx)) }()
	_, err = connection.Exec(ctx, statement)
	require.NoError(t, err)
}

// SetDatabaseAvailable simulates an outage of one test database: with isAvailable false it ends the database's
// sessions and refuses new ones.
func SetDatabaseAvailable(t testing.TB, databaseURL string, isAvailable bool) {
	t.Helper()
	config, err := pgx.ParseConfig(databaseURL)
	require.NoError(t, err)
	executeOnServer(t, fmt.Sprintf("ALTER DATABASE %s ALLOW_CONNECTIONS %t", config.Database, isAvailable))
	if !isAvailable {
		const terminationTimeoutMs = 10_000
		executeOnServer(t, fmt.Sprintf("SELECT pg_terminate_backend(pid, %d) FROM pg_stat_activity WHERE datname = '%s'",
			terminationTimeoutMs, config.Database))
	}
}
