// Command dev runs the server with stand-ins and test logins. It needs only PostgreSQL.
package main

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"syscall"

	"github.com/caarlos0/env/v11"

	"mealjot/server/dev/devdb"
	"mealjot/server/internal/config"
	"mealjot/server/internal/database"
	"mealjot/server/internal/httpserver"
)

type settings struct {
	// Loopback by default, because the test logins are public.
	Host             string     `env:"HOST" envDefault:"127.0.0.1"`
	Port             string     `env:"PORT" envDefault:"8080"`
	DatabaseURL      string     `env:"DATABASE_URL" envDefault:"postgres:///mealjot_dev"`
	PoolSize         int32      `env:"DATABASE_POOL_SIZE" envDefault:"16"`
	PreviewDirectory string     `env:"PREVIEW_DIRECTORY"`
	LogLevel         slog.Level `env:"LOG_LEVEL" envDefault:"warn"`
	PhotoDirectory   string     `env:"PHOTO_DIRECTORY" envDefault:".data/photos"`
	AI               config.AI
	Apple            config.Apple
}

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := serve(ctx)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func serve(ctx context.Context) error {
	settings, err := env.ParseAs[settings]()
	if err != nil {
		return err
	}
	if err := devdb.Ensure(ctx, settings.DatabaseURL); err != nil {
		return err
	}
	pool, err := database.Open(ctx, settings.DatabaseURL, settings.PoolSize)
	if err != nil {
		return err
	}
	defer pool.Close()
	server, err := startDevServer(ctx, pool, settings)
	if err != nil {
		return err
	}
	defer server.close()
	if err := createTestLogins(ctx, server.App); err != nil {
		return err
	}

	listener, err := net.Listen("tcp", net.JoinHostPort(settings.Host, settings.Port))
	if err != nil {
		return fmt.Errorf("%w; set PORT to use another port", err)
	}
	fmt.Printf("Mealjot dev server listening on http://%s\n", listener.Addr())
	return httpserver.Serve(ctx, listener, server.buildHandler(settings.PreviewDirectory))
}
