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

	"mealjot/server/internal/config"
	"mealjot/server/internal/database"
	"mealjot/server/internal/journal"
)

const usage = `usage: mealjot COMMAND

  serve          migrate the database and serve the API
  rotate-epoch   make every phone resynchronize; the last step of a restore`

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
	if len(arguments) == 0 {
		return errors.New(usage)
	}
	switch arguments[0] {
	case "serve":
		return serve(ctx)
	case "rotate-epoch":
		return rotateEpoch(ctx)
	default:
		return errors.New(usage)
	}
}

func rotateEpoch(ctx context.Context) error {
	settings, err := env.ParseAs[config.Database]()
	if err != nil {
		return err
	}
	pool, err := database.Open(ctx, settings.URL, settings.PoolSize)
	if err != nil {
		return err
	}
	defer pool.Close()
	if err := journal.RotateEpoch(ctx, pool); err != nil {
		return err
	}
	fmt.Println("Rotated the sync epoch.")
	return nil
}
