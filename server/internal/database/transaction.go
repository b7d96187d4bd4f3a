package database

import (
	"context"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/riverqueue/river"

	"kavua/server/internal/database/store"
)

// Tx is an open transaction. The outermost service method opens it and passes it to other features.
// Code inside a transaction must not query through DB, which can exhaust the pool and deadlock.
type Tx struct {
	*store.Queries
	// Now is the clock's time when the transaction began.
	Now time.Time

	pgxTx         pgx.Tx
	jobClient     *river.Client[pgx.Tx]
	commitHooks   []func()
	rollbackHooks []func()
}

// RunInTx commits if run returns nil, and rolls back otherwise.
func (db *DB) RunInTx(ctx context.Context, run func(tx *Tx) error) error {
	tx := &Tx{jobClient: db.jobClient}
	err := pgx.BeginFunc(ctx, db.Pool, func(pgxTx pgx.Tx) error {
		tx.Queries, tx.pgxTx, tx.Now = store.New(pgxTx), pgxTx, db.Now()
		err := run(tx)
		if err != nil {
			runHooks(tx.rollbackHooks)
		}
		return err
	})
	if err == nil {
		runHooks(tx.commitHooks)
	}
	return err
}

// QueryInTx is RunInTx for a function that returns a value.
func QueryInTx[T any](ctx context.Context, db *DB, run func(tx *Tx) (T, error)) (T, error) {
	var result T
	err := db.RunInTx(ctx, func(tx *Tx) (err error) {
		result, err = run(tx)
		return err
	})
	return result, err
}

// RunInSavepoint undoes only the statements of run if it fails, so that the transaction can go on.
func (tx *Tx) RunInSavepoint(ctx context.Context, run func() error) error {
	return pgx.BeginFunc(ctx, tx.pgxTx, func(pgx.Tx) error { return run() })
}

// EnqueueJob inserts a job that becomes visible to workers when the transaction commits.
func (tx *Tx) EnqueueJob(ctx context.Context, args river.JobArgs, options *river.InsertOpts) error {
	if _, err := tx.jobClient.InsertTx(ctx, tx.pgxTx, args, options); err != nil {
		return fmt.Errorf("enqueue %s job: %w", args.Kind(), err)
	}
	return nil
}

// OnCommit runs hook after a successful commit.
func (tx *Tx) OnCommit(hook func()) {
	tx.commitHooks = append(tx.commitHooks, hook)
}

// OnRollback runs hook if the transaction's function fails. After an error from COMMIT itself the
// outcome is unknown, so no hook runs.
func (tx *Tx) OnRollback(hook func()) {
	tx.rollbackHooks = append(tx.rollbackHooks, hook)
}

func runHooks(hooks []func()) {
	for _, hook := range hooks {
		hook()
	}
}
