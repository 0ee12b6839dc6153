// Package apple is the client for Sign in with Apple.
package apple

import (
	"context"
	"crypto/ecdsa"
	"crypto/sha256"
	"encoding/hex"
	"errors"
	"fmt"
	"net/http"
	"net/url"
	"time"

	"github.com/coreos/go-oidc/v3/oidc"
)

// IssuerURL is Apple's issuer and the root of its endpoints.
const IssuerURL = "https://appleid.apple.com"

const requestTimeout = 10 * time.Second

// ErrInvalidCredential marks a refused identity token or authorization code. Any other error
// means that Apple is unreachable or the client is misconfigured.
var ErrInvalidCredential = errors.New("invalid Apple credential")

// Config identifies the app to Apple.
type Config struct {
	IssuerURL  string
	BundleID   string
	TeamID     string
	KeyID      string
	PrivateKey *ecdsa.PrivateKey
}

// Identity is the content of a verified identity token. The email claims are not read: accounts
// are keyed by Subject alone.
type Identity struct {
	Subject   string
	NonceHash string
	ExpiresAt time.Time
}

// Client verifies identity tokens, and obtains and revokes refresh tokens.
type Client struct {
	config     Config
	httpClient *http.Client
	keySet     *oidc.RemoteKeySet
	verifier   *oidc.IDTokenVerifier
	now        func() time.Time
}

// NewClient makes no request; Apple's keys are fetched on first use.
func NewClient(config Config, now func() time.Time) *Client {
	httpClient := &http.Client{Timeout: requestTimeout}
	keySet := oidc.NewRemoteKeySet(oidc.ClientContext(context.Background(), httpClient), config.IssuerURL+"/auth/keys")
	return &Client{
		config:     config,
		httpClient: httpClient,
		keySet:     keySet,
		verifier:   oidc.NewVerifier(config.IssuerURL, keySet, &oidc.Config{ClientID: config.BundleID, Now: now}),
		now:        now,
	}
}

// VerifyIdentityToken checks the signature, issuer, audience and expiry of identityToken, and that
// it was issued for the SHA-256 digest of nonce. The caller must accept each nonce only once.
func (c *Client) VerifyIdentityToken(ctx context.Context, identityToken, nonce string) (Identity, error) {
	// The verifier discards the type of a network error, so the key set is asked first.
	if _, err := c.keySet.VerifySignature(ctx, identityToken); errors.As(err, new(*url.Error)) {
		return Identity{}, fmt.Errorf("fetch Apple's keys: %w", err)
	}
	token, err := c.verifier.Verify(ctx, identityToken)
	if err != nil {
		return Identity{}, fmt.Errorf("%w: %w", ErrInvalidCredential, err)
	}
	nonceDigest := sha256.Sum256([]byte(nonce))
	if token.Nonce != hex.EncodeToString(nonceDigest[:]) {
		return Identity{}, fmt.Errorf("%w: nonce does not match identityToken", ErrInvalidCredential)
	}
	return Identity{Subject: token.Subject, NonceHash: token.Nonce, ExpiresAt: token.Expiry}, nil
}
