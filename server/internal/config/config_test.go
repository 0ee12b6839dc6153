package config_test

import (
	"crypto/ecdsa"
	"crypto/elliptic"
	"crypto/rand"
	"crypto/x509"
	"encoding/pem"
	"maps"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"mealjot/server/internal/ai"
	"mealjot/server/internal/config"
)

var requiredSettings = map[string]string{
	"DATABASE_URL":         "postgres:///mealjot",
	"TOKEN_SECRET":         "3f9c1b7e5a2d48c6b0e1f7a94d2c8b35",
	"REDIS_URL":            "redis://127.0.0.1:1",
	"AI_URL":               "http://127.0.0.1:2/v1",
	"AI_MODEL":             "vision",
	"TRANSCRIPTION_MODEL":  "speech",
	"S3_URL":               "http://127.0.0.1:3",
	"S3_BUCKET":            "photos",
	"S3_ACCESS_KEY_ID":     "key",
	"S3_SECRET_ACCESS_KEY": "secret",
	"SMTP_HOST":            "127.0.0.1",
	"MAIL_FROM":            "Mealjot <no-reply@mealjot.test>",
}

func loadWithOverrides(overrides map[string]string) (config.Config, error) {
	environment := maps.Clone(requiredSettings)
	maps.Copy(environment, overrides)
	return config.Load(environment)
}

func TestLoadNamesAllMissingSettingsAtOnce(t *testing.T) {
	_, err := config.Load(map[string]string{})

	for name := range requiredSettings {
		t.Run(name, func(t *testing.T) { require.ErrorContains(t, err, name) })
	}
}

func TestLoadNamesInvalidSetting(t *testing.T) {
	for _, row := range []struct{ name, value, expected string }{
		{"TOKEN_SECRET", "3f9c1b7e5a2d48c6", "TOKEN_SECRET must be at least 32 random bytes"},
		{"TOKEN_SECRET", strings.Repeat("secret", 8), "TOKEN_SECRET must be at least 32 random bytes"},
		{"TRUSTED_PROXIES", "127.0.0.1", "TRUSTED_PROXIES must list CIDR prefixes"},
		{"AI_URL", "127.0.0.1/v1", "AI_URL must be an http or https URL"},
		{"S3_URL", "http://127.0.0.1:3/photos", "S3_URL must have no path"},
		{"SMTP_SECURITY", "ssl", "SMTP_SECURITY must be starttls, tls or none"},
		{"SMTP_USERNAME", "mealjot", "SMTP_PASSWORD is required"},
		{"APPLE_TEAM_ID", "TEAM", "APPLE_PRIVATE_KEY must be"},
		{"PORT", "http", "PORT"},
		{"SMTP_PORT", "many", "SMTP_PORT"},
		{"LOG_LEVEL", "loud", "LOG_LEVEL"},
		{"DATABASE_POOL_SIZE", "0", "DATABASE_POOL_SIZE"},
	} {
		t.Run(row.name, func(t *testing.T) {
			_, err := loadWithOverrides(map[string]string{row.name: row.value})

			require.ErrorContains(t, err, row.expected)
		})
	}
}

func TestLoadErrorOmitsPasswordOfMalformedURL(t *testing.T) {
	_, err := loadWithOverrides(map[string]string{"REDIS_URL": "redis://:hunter2@127.0.0.1:port"})

	require.ErrorContains(t, err, "REDIS_URL")
	require.NotContains(t, err.Error(), "hunter2")
}

func TestLoadTrimsTrustedProxies(t *testing.T) {
	actual, err := loadWithOverrides(map[string]string{"TRUSTED_PROXIES": "127.0.0.0/8, ::1/128"})

	require.NoError(t, err)
	require.Equal(t, []string{"127.0.0.0/8", "::1/128"}, actual.TrustedProxies)
}

func TestTranscriberGetsAIKeyOnlyAtAIURL(t *testing.T) {
	for transcriptionURL, expected := range map[string]ai.Config{
		"":                      {URL: "http://127.0.0.1:2/v1", APIKey: "ai-key", Model: "speech"},
		"http://127.0.0.1:4/v1": {URL: "http://127.0.0.1:4/v1", Model: "speech"},
	} {
		t.Run(transcriptionURL, func(t *testing.T) {
			actual, err := loadWithOverrides(map[string]string{"AI_API_KEY": "ai-key", "TRANSCRIPTION_URL": transcriptionURL})

			require.NoError(t, err)
			require.Equal(t, expected, actual.AI.TranscriberConfig())
		})
	}
}

func TestAppleSettingsAcceptPKCS8Key(t *testing.T) {
	key, err := ecdsa.GenerateKey(elliptic.P256(), rand.Reader)
	require.NoError(t, err)
	encodedKey, err := x509.MarshalPKCS8PrivateKey(key)
	require.NoError(t, err)
	settings := config.Apple{
		BundleID: "test.mealjot", TeamID: "TEAM", KeyID: "KEY",
		PrivateKey: string(pem.EncodeToMemory(&pem.Block{Type: "PRIVATE KEY", Bytes: encodedKey})),
	}

	actual, err := settings.NewClient()

	require.NoError(t, err)
	require.NotNil(t, actual)
}
