package config

import (
	"cmp"
	"errors"
	"fmt"
	netmail "net/mail"
	"net/url"
	"slices"
	"strings"
	"time"

	"github.com/golang-jwt/jwt/v5"

	"mealjot/server/internal/ai"
	"mealjot/server/internal/apple"
	"mealjot/server/internal/mail"
	"mealjot/server/internal/photo"
)

// AI names the OpenAI-compatible services.
type AI struct {
	URL                 string `env:"AI_URL"`
	APIKey              string `env:"AI_API_KEY"`
	Model               string `env:"AI_MODEL"`
	TranscriptionURL    string `env:"TRANSCRIPTION_URL"`
	TranscriptionAPIKey string `env:"TRANSCRIPTION_API_KEY"`
	TranscriptionModel  string `env:"TRANSCRIPTION_MODEL"`
}

// EstimatorConfig returns the settings of the estimator.
func (a AI) EstimatorConfig() ai.Config {
	return ai.Config{URL: a.URL, APIKey: a.APIKey, Model: a.Model}
}

// TranscriberConfig defaults to the estimator's service. AI_API_KEY never goes to another URL.
func (a AI) TranscriberConfig() ai.Config {
	if a.TranscriptionURL == "" {
		return ai.Config{URL: a.URL, APIKey: cmp.Or(a.TranscriptionAPIKey, a.APIKey), Model: a.TranscriptionModel}
	}
	return ai.Config{URL: a.TranscriptionURL, APIKey: a.TranscriptionAPIKey, Model: a.TranscriptionModel}
}

// ValidateEstimator checks the settings that EstimatorConfig uses.
func (a AI) ValidateEstimator() error {
	return errors.Join(validateHTTPURL("AI_URL", a.URL), requireValue("AI_MODEL", a.Model))
}

// ValidateTranscriber checks the settings that TranscriberConfig uses.
func (a AI) ValidateTranscriber() error {
	return errors.Join(validateHTTPURL("TRANSCRIPTION_URL or AI_URL", a.TranscriberConfig().URL),
		requireValue("TRANSCRIPTION_MODEL", a.TranscriptionModel))
}

// S3 names the photo bucket.
type S3 struct {
	URL             string `env:"S3_URL"`
	Region          string `env:"S3_REGION" envDefault:"us-east-1"`
	Bucket          string `env:"S3_BUCKET,notEmpty"`
	AccessKeyID     string `env:"S3_ACCESS_KEY_ID,notEmpty"`
	SecretAccessKey string `env:"S3_SECRET_ACCESS_KEY,notEmpty"`
}

// NewStore returns the photo store.
func (s S3) NewStore() (*photo.S3Store, error) {
	return photo.NewS3Store(photo.S3Config(s))
}

func (s S3) validate() error {
	if parsed, err := url.Parse(s.URL); err == nil && strings.Trim(parsed.Path, "/") != "" {
		return errors.New("S3_URL must have no path; the bucket belongs in S3_BUCKET")
	}
	return validateHTTPURL("S3_URL", s.URL)
}

// SMTP names the mail relay.
type SMTP struct {
	Host     string        `env:"SMTP_HOST,notEmpty"`
	Port     int           `env:"SMTP_PORT" envDefault:"587"`
	Security mail.Security `env:"SMTP_SECURITY" envDefault:"starttls"`
	Username string        `env:"SMTP_USERNAME"`
	Password string        `env:"SMTP_PASSWORD"`
	From     string        `env:"MAIL_FROM"`
}

// NewSender returns the mail sender.
func (s SMTP) NewSender() (*mail.SMTPSender, error) {
	return mail.NewSMTPSender(mail.SMTPConfig(s))
}

func (s SMTP) validate() error {
	failures := []error{requirePositive("SMTP_PORT", s.Port)}
	if _, err := netmail.ParseAddress(s.From); err != nil {
		failures = append(failures, errors.New(`MAIL_FROM must be an address such as "Mealjot <no-reply@example.com>"`))
	}
	if !slices.Contains([]mail.Security{mail.SecuritySTARTTLS, mail.SecurityTLS, mail.SecurityNone}, s.Security) {
		failures = append(failures, errors.New("SMTP_SECURITY must be starttls, tls or none"))
	}
	if s.Username != "" {
		failures = append(failures, requireValue("SMTP_PASSWORD", s.Password))
	}
	return errors.Join(failures...)
}

// Apple holds the settings of Sign in with Apple: all of them, or none.
type Apple struct {
	BundleID   string `env:"APPLE_BUNDLE_ID"`
	TeamID     string `env:"APPLE_TEAM_ID"`
	KeyID      string `env:"APPLE_KEY_ID"`
	PrivateKey string `env:"APPLE_PRIVATE_KEY"`
}

// NewClient returns a nil client when no setting is given.
func (a Apple) NewClient() (*apple.Client, error) {
	if a == (Apple{}) {
		return nil, nil
	}
	privateKey, keyErr := jwt.ParseECPrivateKeyFromPEM([]byte(a.PrivateKey))
	if keyErr != nil {
		keyErr = errors.New("APPLE_PRIVATE_KEY must be the contents of the .p8 file")
	}
	err := errors.Join(requireValue("APPLE_BUNDLE_ID", a.BundleID), requireValue("APPLE_TEAM_ID", a.TeamID),
		requireValue("APPLE_KEY_ID", a.KeyID), keyErr)
	if err != nil {
		return nil, err
	}
	return apple.NewClient(apple.Config{
		IssuerURL: apple.IssuerURL, BundleID: a.BundleID, TeamID: a.TeamID, KeyID: a.KeyID, PrivateKey: privateKey,
	}, time.Now), nil
}

func requireValue(name, value string) error {
	if value == "" {
		return fmt.Errorf("%s is required", name)
	}
	return nil
}

// requirePositive also names a setting that did not parse, which env reports by its Go field.
func requirePositive(name string, value int) error {
	if value < 1 {
		return fmt.Errorf("%s must be a positive integer", name)
	}
	return nil
}

func validateHTTPURL(name, value string) error {
	parsed, err := url.Parse(value)
	if err != nil || parsed.Host == "" || (parsed.Scheme != "http" && parsed.Scheme != "https") {
		return fmt.Errorf("%s must be an http or https URL", name)
	}
	return nil
}
