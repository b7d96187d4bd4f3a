// Package databasetest gives each test a migrated database of its own.
package databasetest

import (
	"cmp"
	"context"
	"database/sql"
	"net/url"
	"os"
	"strconv"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/peterldowns/pgtestdb"
	"github.com/peterldowns/pgtestdb/migrators/common"
	"github.com/stretchr/testify/require"

	"kavua/server/internal/database"
	"kavua/server/migrations"
)

// CreateDatabase clones a migrated template on the server at DATABASE_URL (default: the local one)
// and returns the clone's URL. The clone is dropped when the test passes.
func CreateDatabase(t testing.TB) string {
	t.Helper()
	server, err := pgx.ParseConfig(cmp.Or(os.Getenv("DATABASE_URL"), "postgres:///postgres"))
	require.NoError(t, err)
	// pgtestdb escapes nothing in its URL, so a socket directory and a password go in the options.
	options := url.Values{"host": {server.Host}, "password": {server.Password}, "synchronous_commit": {"off"}}
	config := pgtestdb.Config{
		DriverName:                "pgx",
		Port:                      strconv.Itoa(int(server.Port)),
		User:                      server.User,
		Database:                  "postgres",
		Options:                   options.Encode(),
		TestRole:                  &pgtestdb.Role{Username: server.User},
		ForceTerminateConnections: true,
	}
	return pgtestdb.Custom(t, config, migrator{}).URL()
}

type migrator struct{}

func (migrator) Hash() (string, error) {
	return common.HashDirs(migrations.Files, "*.sql", ".")
}

func (migrator) Migrate(ctx context.Context, _ *sql.DB, config pgtestdb.Config) error {
	return database.Migrate(ctx, config.URL())
}
