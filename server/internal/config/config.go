// Package config reads and validates the production settings.
package config

import (
	"errors"
	"fmt"
	"log/slog"
	"net/netip"
	"strings"

	"github.com/caarlos0/env/v11"
	"github.com/hibiken/asynq"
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
	Host           string   `env:"HOST"`
	Port           uint16   `env:"PORT" envDefault:"8080"`
	MetricsAddress string   `env:"METRICS_ADDRESS" envDefault:"127.0.0.1:9090"`
	TokenSecret    string   `env:"TOKEN_SECRET"`
	TrustedProxies []string `env:"TRUSTED_PROXIES"`
	LogLevel       LogLevel `env:"LOG_LEVEL" envDefault:"info"`
	RedisURL       string   `env:"REDIS_URL"`
	AI             AI
	S3             S3
	SMTP           SMTP
	Apple          Apple
}

// LogLevel is a slog.Level whose parse error names its setting.
type LogLevel struct{ slog.Level }

// UnmarshalText implements encoding.TextUnmarshaler.
func (l *LogLevel) UnmarshalText(text []byte) error {
	if l.Level.UnmarshalText(text) != nil {
		return errors.New("LOG_LEVEL must be debug, info, warn or error")
	}
	return nil
}

// Load parses environment and names every setting that is missing or invalid. Its error repeats
// no value that can hold a secret.
func Load(environment map[string]string) (Config, error) {
	config, parseErr := env.ParseAsWithOptions[Config](env.Options{Environment: environment})
	for index, prefix := range config.TrustedProxies {
		config.TrustedProxies[index] = strings.TrimSpace(prefix)
	}
	_, redisErr := config.ParseRedisURL()
	_, appleErr := config.Apple.NewClient()
	return config, errors.Join(
		parseErr,
		requirePositive("DATABASE_POOL_SIZE", int(config.Database.PoolSize)),
		requirePositive("PORT", int(config.Port)),
		validateTokenSecret(config.TokenSecret),
		validateTrustedProxies(config.TrustedProxies),
		redisErr,
		config.AI.ValidateEstimator(),
		config.AI.ValidateTranscriber(),
		config.S3.validate(),
		config.SMTP.validate(),
		appleErr)
}

// ParseRedisURL returns the connection options of the job queue.
func (c Config) ParseRedisURL() (asynq.RedisConnOpt, error) {
	options, err := asynq.ParseRedisURI(c.RedisURL)
	if err != nil {
		return nil, errors.New("REDIS_URL must be a URL such as redis://:password@host:6379/0")
	}
	return options, nil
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
