// Package api implements the HTTP interface of openapi.yaml.
package api

import (
	"log/slog"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/jackc/pgx/v5/pgxpool"

	"mealjot/server/internal/account"
	"mealjot/server/internal/estimate"
	"mealjot/server/internal/journal"
	"mealjot/server/internal/metrics"
	"mealjot/server/internal/photo"
	"mealjot/server/internal/realtime"
	"mealjot/server/internal/transcription"
)

// Server holds what the handlers depend on.
type Server struct {
	Spec    *openapi3.T
	Logger  *slog.Logger
	Metrics *metrics.Metrics
	Pool    *pgxpool.Pool
	// TrustedProxies lists the CIDR prefixes whose X-Forwarded-For header is trusted.
	TrustedProxies []string

	Accounts       *account.Service
	PasswordResets *account.PasswordResets
	AppleAccounts  *account.AppleAccounts
	AccountDeleter *account.Deleter
	Estimates      *estimate.Service
	Transcriptions *transcription.Service
	Photos         *photo.Service
	Journal        *journal.Service
	Realtime       *realtime.Hub
}
