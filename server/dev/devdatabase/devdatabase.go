// Package devdatabase creates the databases of the dev server, the benchmark and the fault test.
package devdatabase

import (
	"cmp"
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"net/url"
	"os"
	"strings"

	"github.com/jackc/pgx/v5"

	"kavua/server/internal/database"
)

const defaultURL = "postgres:///kavua_dev"

// Database is a migrated database on the PostgreSQL server at DATABASE_URL.
type Database struct {
	url url.URL
}

// Prepare returns the database at DATABASE_URL, creating it if it is missing.
func Prepare(ctx context.Context) (Database, error) {
	return prepareNamed(ctx, "")
}

// CreateTemporary returns a new database. The caller must call Drop.
func CreateTemporary(ctx context.Context) (Database, error) {
	return prepareNamed(ctx, "kavua_temporary_"+strings.ToLower(rand.Text()))
}

func (d Database) URL() string {
	return d.url.String()
}

func (d Database) Drop(ctx context.Context) error {
	return d.runAsAdministrator(ctx, func(conn *pgx.Conn) error {
		_, err := conn.Exec(ctx, "DROP DATABASE "+pgx.Identifier{d.getName()}.Sanitize()+" WITH (FORCE)")
		return err
	})
}

func prepareNamed(ctx context.Context, name string) (Database, error) {
	databaseURL, err := url.Parse(cmp.Or(os.Getenv("DATABASE_URL"), defaultURL))
	if err != nil || databaseURL.Scheme == "" {
		return Database{}, errors.New("DATABASE_URL must look like postgres://user:password@localhost/kavua_dev")
	}
	if name != "" {
		databaseURL.Path = "/" + name
	}
	d := Database{url: *databaseURL}
	err = d.runAsAdministrator(ctx, func(conn *pgx.Conn) error {
		result, err := conn.Exec(ctx, "SELECT FROM pg_database WHERE datname = $1", d.getName())
		if err == nil && result.RowsAffected() == 0 {
			_, err = conn.Exec(ctx, "CREATE DATABASE "+pgx.Identifier{d.getName()}.Sanitize())
		}
		return err
	})
	if err != nil {
		return Database{}, err
	}
	return d, database.Migrate(ctx, d.URL())
}

func (d Database) getName() string {
	return strings.TrimPrefix(d.url.Path, "/")
}

// runAsAdministrator connects to the server's maintenance database.
func (d Database) runAsAdministrator(ctx context.Context, run func(conn *pgx.Conn) error) error {
	maintenanceURL := d.url
	maintenanceURL.Path = "/postgres"
	conn, err := pgx.Connect(ctx, maintenanceURL.String())
	if err != nil {
		return fmt.Errorf("cannot reach PostgreSQL; start it, or set DATABASE_URL to its address: %w", err)
	}
	defer conn.Close(ctx)
	return run(conn)
}
