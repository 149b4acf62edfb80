// Package store holds all SQL, with one file per entity.
package store

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgxpool"

	"duvak/server/internal/apperror"
)

type querier interface {
	Exec(ctx context.Context, sql string, args ...any) (pgconn.CommandTag, error)
	Query(ctx context.Context, sql string, args ...any) (pgx.Rows, error)
}

// Queries runs statements on the pool or inside a transaction.
type Queries struct {
	db querier
}

// Store is a connection pool. Its Queries run outside any transaction.
type Store struct {
	Queries
	Pool *pgxpool.Pool
}

// Tx is an open transaction. Row locks are methods of Tx only.
type Tx struct {
	Queries
	// Conn is for inserting River jobs in the transaction.
	Conn pgx.Tx
}

// Scope restricts a query by record id to the records that the caller may see.
type Scope struct {
	// CoupleID is nil for staff, who see every couple's records.
	CoupleID *uuid.UUID
}

// Open connects to the database at databaseURL.
func Open(ctx context.Context, databaseURL string) (*Store, error) {
	pool, err := pgxpool.New(ctx, databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	if err := pool.Ping(ctx); err != nil {
		pool.Close()
		return nil, fmt.Errorf(
			"cannot connect to PostgreSQL; check that it is running and that DATABASE_URL is correct: %w", err)
	}
	return &Store{Queries: Queries{db: pool}, Pool: pool}, nil
}

// Close waits for connections in use and closes the pool.
func (s *Store) Close() {
	s.Pool.Close()
}

// RunInTransaction commits if run returns nil, and rolls back otherwise. Inside run, use only tx:
// acquiring a second connection can deadlock an exhausted pool.
func (s *Store) RunInTransaction(ctx context.Context, run func(tx *Tx) error) error {
	return pgx.BeginFunc(ctx, s.Pool, func(conn pgx.Tx) error {
		return run(&Tx{Queries: Queries{db: conn}, Conn: conn})
	})
}

// NewID returns a time-ordered record id.
func NewID() uuid.UUID {
	return uuid.Must(uuid.NewV7())
}

// ViolatesConstraint reports whether err is a violation of the named constraint.
func ViolatesConstraint(err error, constraintName string) bool {
	pgErr, ok := errors.AsType[*pgconn.PgError](err)
	return ok && pgErr.ConstraintName == constraintName
}

// queryRows maps each row's columns to the fields of T by name.
func queryRows[T any](ctx context.Context, db querier, sql string, args ...any) ([]T, error) {
	rows, err := db.Query(ctx, sql, args...)
	if err != nil {
		return nil, err
	}
	return pgx.CollectRows(rows, pgx.RowToStructByName[T])
}

// queryRow is queryRows for one row. It returns apperror.ErrNotFound if there is none.
func queryRow[T any](ctx context.Context, db querier, sql string, args ...any) (T, error) {
	records, err := queryRows[T](ctx, db, sql, args...)
	if err == nil && len(records) == 0 {
		err = apperror.ErrNotFound
	}
	if err != nil {
		var zero T
		return zero, err
	}
	return records[0], nil
}

// queryValues returns the single column of each row.
func queryValues[T any](ctx context.Context, db querier, sql string, args ...any) ([]T, error) {
	rows, err := db.Query(ctx, sql, args...)
	if err != nil {
		return nil, err
	}
	return pgx.CollectRows(rows, pgx.RowTo[T])
}

// execOnRow runs a statement and returns apperror.ErrNotFound if it affected no row.
func execOnRow(ctx context.Context, db querier, sql string, args ...any) error {
	tag, err := db.Exec(ctx, sql, args...)
	if err == nil && tag.RowsAffected() == 0 {
		return apperror.ErrNotFound
	}
	return err
}

// wrapError prefixes err with the operation and its parameters. It returns nil if err is nil.
func wrapError(err error, format string, args ...any) error {
	if err == nil {
		return nil
	}
	return fmt.Errorf("%s: %w", fmt.Sprintf(format, args...), err)
}
