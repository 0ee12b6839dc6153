// Package testdb gives each test its own migrated PostgreSQL database.
package testdb

import (
	"cmp"
	"context"
	"database/sql"
	"net/url"
	"os"
	"strconv"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/peterldowns/pgtestdb"
	"github.com/peterldowns/pgtestdb/migrators/common"
	"github.com/stretchr/testify/require"

	"mealjot/server/internal/database"
	"mealjot/server/migrations"
)

// The local server, as the current operating system user.
const defaultURL = "postgres:///postgres"

// New returns a pool on a database that is dropped when the test passes. TEST_DATABASE_URL
// names the server and a role that can create databases.
func New(t testing.TB) *pgxpool.Pool {
	t.Helper()
	pool, err := pgxpool.New(t.Context(), createDatabase(t, gooseMigrator{}))
	require.NoError(t, err)
	t.Cleanup(pool.Close)
	return pool
}

// NewEmptyURL returns the URL of a database to which no migration has been applied.
func NewEmptyURL(t testing.TB) string {
	t.Helper()
	return createDatabase(t, pgtestdb.NoopMigrator{})
}

// CountRows returns the number of rows in table.
func CountRows(t testing.TB, pool *pgxpool.Pool, table string) int {
	t.Helper()
	var rowCount int
	err := pool.QueryRow(t.Context(), "select count(*) from "+pgx.Identifier{table}.Sanitize()).Scan(&rowCount)
	require.NoError(t, err)
	return rowCount
}

func createDatabase(t testing.TB, migrator pgtestdb.Migrator) string {
	t.Helper()
	server, err := pgx.ParseConfig(cmp.Or(os.Getenv("TEST_DATABASE_URL"), defaultURL))
	require.NoError(t, err)
	return pgtestdb.Custom(t, pgtestdb.Config{
		DriverName: "pgx",
		User:       server.User,
		Password:   url.QueryEscape(server.Password),
		Port:       strconv.Itoa(int(server.Port)),
		Database:   server.Database,
		// The host can be a socket directory, which fits only in the query string.
		Options: url.Values{"host": {server.Host}}.Encode(),
		// Reusing the role keeps peer authentication working.
		TestRole:                  &pgtestdb.Role{Username: server.User, Password: url.QueryEscape(server.Password)},
		ForceTerminateConnections: true,
	}, migrator).URL()
}

type gooseMigrator struct{}

func (gooseMigrator) Hash() (string, error) {
	return common.HashDirs(migrations.Files, "*.sql", ".")
}

func (gooseMigrator) Migrate(ctx context.Context, db *sql.DB, _ pgtestdb.Config) error {
	return database.Migrate(ctx, db)
}
