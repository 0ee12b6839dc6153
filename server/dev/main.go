// Command dev runs the server with stand-ins and test logins. It needs only PostgreSQL.
package main

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"os"
	"os/signal"
	"syscall"
	"time"

	"github.com/caarlos0/env/v11"
	"github.com/go-chi/cors"
	"golang.org/x/crypto/bcrypt"

	"mealjot/server/dev/devdb"
	"mealjot/server/internal/app"
	"mealjot/server/internal/database"
	"mealjot/server/internal/httpserver"
)

// Fixed, so that sessions survive a restart.
const tokenSecret = "mealjot-development-token-secret"

type settings struct {
	// Loopback by default, because the test logins are public.
	Host             string     `env:"HOST" envDefault:"127.0.0.1"`
	Port             string     `env:"PORT" envDefault:"8080"`
	DatabaseURL      string     `env:"DATABASE_URL" envDefault:"postgres:///mealjot_dev"`
	PoolSize         int32      `env:"DATABASE_POOL_SIZE" envDefault:"16"`
	PreviewDirectory string     `env:"PREVIEW_DIRECTORY"`
	LogLevel         slog.Level `env:"LOG_LEVEL" envDefault:"warn"`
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
	application, err := app.Start(ctx, app.Options{
		Pool:        pool,
		Logger:      slog.New(slog.NewTextHandler(os.Stdout, &slog.HandlerOptions{Level: settings.LogLevel})),
		Now:         time.Now,
		TokenSecret: tokenSecret,
		BcryptCost:  bcrypt.MinCost,
	})
	if err != nil {
		return err
	}
	defer application.Close()
	if err := createTestLogins(ctx, application); err != nil {
		return err
	}

	listener, err := net.Listen("tcp", net.JoinHostPort(settings.Host, settings.Port))
	if err != nil {
		return fmt.Errorf("%w; set PORT to use another port", err)
	}
	fmt.Printf("Mealjot dev server listening on http://%s\n", listener.Addr())
	return httpserver.Serve(ctx, listener, buildHandler(application, settings.PreviewDirectory))
}

func buildHandler(application *app.App, previewDirectory string) http.Handler {
	router := application.Router
	router.With(application.RequireSession).Post("/dev/sample-journal", handleSampleJournal(application))
	if previewDirectory != "" {
		router.Get("/*", http.FileServer(http.Dir(previewDirectory)).ServeHTTP)
	}
	return cors.Handler(cors.Options{
		AllowedOrigins: []string{"*"},
		AllowedMethods: []string{http.MethodGet, http.MethodHead, http.MethodPost, http.MethodPut, http.MethodDelete},
		AllowedHeaders: []string{"*"},
		ExposedHeaders: []string{"Retry-After", "X-Request-Id"},
		MaxAge:         int(time.Hour.Seconds()),
	})(router)
}
