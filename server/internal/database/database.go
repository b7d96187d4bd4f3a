// Package database connects to PostgreSQL and runs transactions. The SQL is in queries/, and sqlc
// generates its bindings into store/.
package database

import (
	"context"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/riverqueue/river"
	"github.com/riverqueue/river/riverdriver/riverpgxv5"

	"kavua/server/internal/clock"
	"kavua/server/internal/database/store"
)

const minPoolSize = 10

// DB runs single statements through its embedded queries. Use RunInTx for more than one write.
type DB struct {
	*store.Queries
	Pool      *pgxpool.Pool
	clock     clock.Clock
	jobClient *river.Client[pgx.Tx]
}

// Open returns a connection pool for databaseURL. tracer can be nil.
func Open(ctx context.Context, databaseURL string, clock clock.Clock, tracer pgx.QueryTracer) (*DB, error) {
	config, err := pgxpool.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	config.MaxConns = max(config.MaxConns, minPoolSize)
	config.ConnConfig.Tracer = tracer
	// Compiling a plan takes longer than running any of our queries.
	config.ConnConfig.RuntimeParams["jit"] = "off"
	config.AfterConnect = func(_ context.Context, conn *pgx.Conn) error {
		registerUUIDCodec(conn.TypeMap())
		return nil
	}
	pool, err := pgxpool.NewWithConfig(ctx, config)
	if err != nil {
		return nil, fmt.Errorf("create connection pool: %w", err)
	}
	jobClient, err := river.NewClient(riverpgxv5.New(pool), &river.Config{})
	if err != nil {
		pool.Close()
		return nil, fmt.Errorf("create job client: %w", err)
	}
	return &DB{Queries: store.New(pool), Pool: pool, clock: clock, jobClient: jobClient}, nil
}

// Now returns the current time at PostgreSQL's precision.
func (db *DB) Now() time.Time {
	return db.clock.Now().Truncate(time.Microsecond)
}
