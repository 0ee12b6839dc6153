// Package config reads and validates the production settings.
package config

import (
	"errors"
	"fmt"
	"log/slog"
	"net/netip"

	"github.com/caarlos0/env/v11"
)

const (
	minSecretBytes         = 32
	minSecretDistinctBytes = 10
)

// Database holds the settings that every command needs.
type Database struct {
	URL      string `env:"DATABASE_URL,notEmpty"`
	PoolSize int32  `env:"DATABASE_POOL_SIZE" envDefault:"16"`
}

// Config holds the settings of `mealjot serve`.
type Config struct {
	Database       Database
	Host           string     `env:"HOST"`
	Port           uint16     `env:"PORT" envDefault:"8080"`
	MetricsAddress string     `env:"METRICS_ADDRESS" envDefault:"127.0.0.1:9090"`
	TokenSecret    string     `env:"TOKEN_SECRET,notEmpty"`
	TrustedProxies []string   `env:"TRUSTED_PROXIES"`
	LogLevel       slog.Level `env:"LOG_LEVEL" envDefault:"info"`
}

// Load parses environment and names every setting that is missing or invalid.
func Load(environment map[string]string) (Config, error) {
	config, err := env.ParseAsWithOptions[Config](env.Options{Environment: environment})
	if err != nil {
		return config, err
	}
	return config, errors.Join(validateTokenSecret(config.TokenSecret), validateTrustedProxies(config.TrustedProxies))
}

func validateTokenSecret(secret string) error {
	distinctBytes := map[byte]bool{}
	for _, value := range []byte(secret) {
		distinctBytes[value] = true
	}
	if len(secret) < minSecretBytes || len(distinctBytes) < minSecretDistinctBytes {
		return fmt.Errorf("TOKEN_SECRET must be at least %d random bytes; generate it with `openssl rand -hex 32`", minSecretBytes)
	}
	return nil
}

func validateTrustedProxies(prefixes []string) error {
	for _, prefix := range prefixes {
		if _, err := netip.ParsePrefix(prefix); err != nil {
			return fmt.Errorf("TRUSTED_PROXIES must list CIDR prefixes: %w", err)
		}
	}
	return nil
}
