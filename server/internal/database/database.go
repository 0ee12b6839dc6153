// Package database connects to PostgreSQL and applies the migrations.
package database

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"io"
	"net"
	"strings"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/jackc/pgx/v5/stdlib"
	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"

	"mealjot/server/migrations"
)

const (
	connectTimeout = 5 * time.Second
	// Above the number of distinct statements. Each connection allocates its caches in full.
	statementCacheSize = 128
)

// Querier is a pool or a transaction.
type Querier interface {
	Exec(ctx context.Context, sql string, arguments ...any) (pgconn.CommandTag, error)
	QueryRow(ctx context.Context, sql string, arguments ...any) pgx.Row
}

// Open returns a pool of at most poolSize connections to a migrated database.
func Open(ctx context.Context, databaseURL string, poolSize int32) (*pgxpool.Pool, error) {
	config, err := pgxpool.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse database URL: %w", err)
	}
	config.MaxConns = poolSize
	config.ConnConfig.ConnectTimeout = connectTimeout
	config.ConnConfig.StatementCacheCapacity = statementCacheSize
	config.ConnConfig.DescriptionCacheCapacity = statementCacheSize

	db := stdlib.OpenDB(*config.ConnConfig)
	if err := errors.Join(Migrate(ctx, db), db.Close()); err != nil {
		return nil, err
	}
	return pgxpool.NewWithConfig(ctx, config)
}

// Migrate applies the pending migrations. An advisory lock serializes concurrent instances.
func Migrate(ctx context.Context, db *sql.DB) error {
	const lockRetrySeconds, lockRetryCount = 1, 300
	locker, err := lock.NewPostgresSessionLocker(lock.WithLockTimeout(lockRetrySeconds, lockRetryCount))
	if err != nil {
		return fmt.Errorf("create migration lock: %w", err)
	}
	provider, err := goose.NewProvider(goose.DialectPostgres, db, migrations.Files, goose.WithSessionLocker(locker))
	if err != nil {
		return fmt.Errorf("load migrations: %w", err)
	}
	if _, err := provider.Up(ctx); err != nil {
		return fmt.Errorf("apply migrations: %w", err)
	}
	return nil
}

// IsUnavailable reports whether err means that PostgreSQL is down or restarting.
func IsUnavailable(err error) bool {
	const operatorInterventionClass = "57"
	if pgError, ok := errors.AsType[*pgconn.PgError](err); ok && strings.HasPrefix(pgError.Code, operatorInterventionClass) {
		return true
	}
	_, isConnectError := errors.AsType[*pgconn.ConnectError](err)
	_, isNetworkError := errors.AsType[*net.OpError](err)
	return isConnectError || isNetworkError || pgconn.Timeout(err) || errors.Is(err, io.ErrUnexpectedEOF)
}
