// Command mealjot is the production server and its operator commands.
package main

import (
	"context"
	"errors"
	"fmt"
	"os"
	"os/signal"
	"syscall"

	"github.com/caarlos0/env/v11"
	"github.com/jackc/pgx/v5/pgxpool"

	"mealjot/server/internal/config"
	"mealjot/server/internal/database"
	"mealjot/server/internal/journal"
	"mealjot/server/internal/openapi"
)

const usage = `usage: mealjot COMMAND

  serve                       migrate the database and serve the API
  grant-pro ACCOUNT [PLAN]    add one period of Pro; PLAN is monthly or yearly (the default)
  revoke-pro ACCOUNT          end Pro now
  delete-account ACCOUNT      delete the account with all its rows and photos
  rotate-epoch                make every phone resynchronize; the last step of a restore

ACCOUNT is an email address or an account ID`

// operatorCommand returns the line to print.
type operatorCommand func(ctx context.Context, pool *pgxpool.Pool) (string, error)

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := runCommand(ctx, os.Args[1:])
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runCommand(ctx context.Context, arguments []string) error {
	switch {
	case len(arguments) == 1 && arguments[0] == "serve":
		return serve(ctx)
	case len(arguments) == 3 && arguments[0] == "grant-pro":
		return runOperatorCommand(ctx, grantPro(arguments[1], openapi.Plan(arguments[2])))
	case len(arguments) == 2 && arguments[0] == "grant-pro":
		return runOperatorCommand(ctx, grantPro(arguments[1], openapi.PlanYearly))
	case len(arguments) == 2 && arguments[0] == "revoke-pro":
		return runOperatorCommand(ctx, revokePro(arguments[1]))
	case len(arguments) == 2 && arguments[0] == "delete-account":
		return runOperatorCommand(ctx, deleteAccount(arguments[1]))
	case len(arguments) == 1 && arguments[0] == "rotate-epoch":
		return runOperatorCommand(ctx, rotateEpoch)
	default:
		return errors.New(usage)
	}
}

func runOperatorCommand(ctx context.Context, command operatorCommand) error {
	settings, err := env.ParseAs[config.Database]()
	if err != nil {
		return err
	}
	pool, err := database.Open(ctx, settings.URL, settings.PoolSize)
	if err != nil {
		return fmt.Errorf("open DATABASE_URL: %w", err)
	}
	defer pool.Close()
	result, err := command(ctx, pool)
	if err != nil {
		return err
	}
	fmt.Println(result)
	return nil
}

func rotateEpoch(ctx context.Context, pool *pgxpool.Pool) (string, error) {
	return "Rotated the sync epoch.", journal.RotateEpoch(ctx, pool)
}
