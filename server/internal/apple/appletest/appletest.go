// Package appletest provides a local issuer with the documented endpoints of Sign in with Apple.
package appletest

import (
	"crypto/ecdsa"
	"crypto/elliptic"
	"crypto/rand"
	"crypto/rsa"
	"crypto/sha256"
	"encoding/json"
	"fmt"
	"maps"
	"net/http"
	"net/http/httptest"
	"slices"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/go-jose/go-jose/v4"
	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/require"

	"mealjot/server/internal/apple"
)

// RSA key generation is slow, so the issuers of one test binary share a key.
var getSigningKey = sync.OnceValues(func() (*rsa.PrivateKey, error) { return rsa.GenerateKey(rand.Reader, 2048) })

// Issuer is an apple.Client connected to a local issuer.
type Issuer struct {
	*apple.Client
	Config apple.Config
	Server *httptest.Server
	// IsFailing makes the token and revocation endpoints answer 503.
	IsFailing atomic.Bool

	signingKey    *rsa.PrivateKey
	now           func() time.Time
	unusedCodes   sync.Map
	mutex         sync.Mutex
	revokedTokens []string
}

// Credential is what the phone sends after Apple's sheet closes, with the refresh token that the
// code yields.
type Credential struct {
	IdentityToken, AuthorizationCode, Nonce, RefreshToken string
}

// StartIssuer runs an issuer until the test ends.
func StartIssuer(t testing.TB, now func() time.Time) *Issuer {
	t.Helper()
	signingKey, err := getSigningKey()
	require.NoError(t, err)
	clientKey, err := ecdsa.GenerateKey(elliptic.P256(), rand.Reader)
	require.NoError(t, err)
	issuer := &Issuer{signingKey: signingKey, now: now}
	mux := http.NewServeMux()
	mux.HandleFunc("GET /auth/keys", issuer.serveKeys)
	mux.HandleFunc("POST /auth/token", issuer.requireClient(issuer.exchangeCode))
	mux.HandleFunc("POST /auth/revoke", issuer.requireClient(issuer.revokeToken))
	issuer.Server = httptest.NewServer(mux)
	t.Cleanup(issuer.Server.Close)
	issuer.Config = apple.Config{
		IssuerURL: issuer.Server.URL, BundleID: "test.mealjot", TeamID: "TEAM", KeyID: "KEY", PrivateKey: clientKey,
	}
	issuer.Client = apple.NewClient(issuer.Config, now)
	return issuer
}

// IssueCredential signs subject in. The entries of overrides replace the token's valid claims.
func (i *Issuer) IssueCredential(t testing.TB, subject string, overrides jwt.MapClaims) Credential {
	t.Helper()
	credential := Credential{AuthorizationCode: rand.Text(), Nonce: rand.Text(), RefreshToken: rand.Text()}
	claims := jwt.MapClaims{
		"iss": i.Config.IssuerURL, "aud": i.Config.BundleID, "sub": subject,
		"exp":   i.now().Add(10 * time.Minute).Unix(),
		"nonce": fmt.Sprintf("%x", sha256.Sum256([]byte(credential.Nonce))),
	}
	maps.Copy(claims, overrides)
	identityToken, err := jwt.NewWithClaims(jwt.SigningMethodRS256, claims).SignedString(i.signingKey)
	require.NoError(t, err)
	credential.IdentityToken = identityToken
	i.unusedCodes.Store(credential.AuthorizationCode, credential)
	return credential
}

// RevokedTokens returns the revoked refresh tokens, oldest first.
func (i *Issuer) RevokedTokens() []string {
	i.mutex.Lock()
	defer i.mutex.Unlock()
	return slices.Clone(i.revokedTokens)
}

func (i *Issuer) serveKeys(w http.ResponseWriter, _ *http.Request) {
	writeJSON(w, http.StatusOK, jose.JSONWebKeySet{Keys: []jose.JSONWebKey{{Key: i.signingKey.Public(), Algorithm: "RS256"}}})
}

func (i *Issuer) requireClient(next http.HandlerFunc) http.HandlerFunc {
	return func(w http.ResponseWriter, r *http.Request) {
		if i.IsFailing.Load() {
			w.WriteHeader(http.StatusServiceUnavailable)
			return
		}
		claims := jwt.MapClaims{}
		secret, err := jwt.ParseWithClaims(r.PostFormValue("client_secret"), claims,
			func(*jwt.Token) (any, error) { return i.Config.PrivateKey.Public(), nil },
			jwt.WithValidMethods([]string{"ES256"}), jwt.WithExpirationRequired(), jwt.WithTimeFunc(i.now),
			jwt.WithIssuer(i.Config.TeamID), jwt.WithSubject(i.Config.BundleID))
		if err != nil || secret.Header["kid"] != i.Config.KeyID || claims["aud"] != i.Config.IssuerURL ||
			r.PostFormValue("client_id") != i.Config.BundleID {
			writeJSON(w, http.StatusBadRequest, map[string]string{"error": "invalid_client"})
			return
		}
		next(w, r)
	}
}

func (i *Issuer) exchangeCode(w http.ResponseWriter, r *http.Request) {
	stored, isUnused := i.unusedCodes.LoadAndDelete(r.PostFormValue("code"))
	if !isUnused || r.PostFormValue("grant_type") != "authorization_code" {
		writeJSON(w, http.StatusBadRequest, map[string]string{"error": "invalid_grant"})
		return
	}
	credential := stored.(Credential)
	writeJSON(w, http.StatusOK, map[string]string{
		"access_token": rand.Text(), "token_type": "Bearer",
		"refresh_token": credential.RefreshToken, "id_token": credential.IdentityToken,
	})
}

func (i *Issuer) revokeToken(w http.ResponseWriter, r *http.Request) {
	if r.PostFormValue("token_type_hint") != "refresh_token" {
		writeJSON(w, http.StatusBadRequest, map[string]string{"error": "invalid_request"})
		return
	}
	i.mutex.Lock()
	defer i.mutex.Unlock()
	i.revokedTokens = append(i.revokedTokens, r.PostFormValue("token"))
}

func writeJSON(w http.ResponseWriter, status int, body any) {
	w.Header().Set("Content-Type", "application/json")
	w.WriteHeader(status)
	_ = json.NewEncoder(w).Encode(body)
}
