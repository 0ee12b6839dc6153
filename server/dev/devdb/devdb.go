// Package devdb creates the databases that development commands use.
package devdb

import (
	"context"
	"errors"
	"fmt"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
)

const undefinedDatabaseCode = "3D000"

// Ensure creates the database of databaseURL if it is absent. Its errors are one line each and
// say what to do.
func Ensure(ctx context.Context, databaseURL string) error {
	config, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return fmt.Errorf("DATABASE_URL is malformed: %w", err)
	}
	conn, err := pgx.ConnectConfig(ctx, config)
	if err == nil {
		return conn.Close(ctx)
	}
	pgError, hasResponse := errors.AsType[*pgconn.PgError](err)
	switch {
	case !hasResponse:
		return fmt.Errorf("cannot reach PostgreSQL at %s:%d; start it, or set DATABASE_URL", config.Host, config.Port)
	case pgError.Code != undefinedDatabaseCode:
		return fmt.Errorf("PostgreSQL refused the connection (%s); run `createuser --createdb %s` as its administrator, or set DATABASE_URL",
			pgError.Message, config.User)
	}
	return Create(ctx, databaseURL)
}

// Create creates the database of databaseURL, and fails if it exists.
func Create(ctx context.Context, databaseURL string) error {
	return runOnDatabase(ctx, databaseURL, "create database %s")
}

// Drop removes the database of databaseURL if it exists.
func Drop(ctx context.Context, databaseURL string) error {
	return runOnDatabase(ctx, databaseURL, "drop database if exists %s with (force)")
}

// runOnDatabase connects to the maintenance database and fills template with the URL's database name.
func runOnDatabase(ctx context.Context, databaseURL, template string) error {
	config, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return fmt.Errorf("parse database URL: %w", err)
	}
	statement := fmt.Sprintf(template, pgx.Identifier{config.Database}.Sanitize())
	config.Database = "postgres"
	conn, err := pgx.ConnectConfig(ctx, config)
	if err == nil {
		_, err = conn.Exec(ctx, statement)
		err = errors.Join(err, conn.Close(ctx))
	}
	if err != nil {
		return fmt.Errorf("%s as role %s: %w", statement, config.User, err)
	}
	return nil
}
