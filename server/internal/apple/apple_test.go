package apple_test

import (
	"strings"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/require"

	"mealjot/server/internal/apple"
	"mealjot/server/internal/apple/appletest"
)

func TestVerifyIdentityTokenAcceptsEveryFormOfEmailClaims(t *testing.T) {
	issuer := appletest.StartIssuer(t, time.Now)
	for name, claims := range map[string]jwt.MapClaims{
		"booleans": {"email": "ann@example.com", "email_verified": false, "is_private_email": true},
		"strings":  {"email": "ann@example.com", "email_verified": "true", "is_private_email": "false"},
		"absent":   nil,
	} {
		t.Run(name, func(t *testing.T) {
			credential := issuer.IssueCredential(t, "ann", claims)

			actual, err := issuer.VerifyIdentityToken(t.Context(), credential.IdentityToken, credential.Nonce)

			require.NoError(t, err)
			require.Equal(t, "ann", actual.Subject)
		})
	}
}

func TestVerifyIdentityTokenRejectsInvalidClaims(t *testing.T) {
	issuer := appletest.StartIssuer(t, time.Now)
	for name, claims := range map[string]jwt.MapClaims{
		"wrong audience": {"aud": "test.other-app"},
		"wrong issuer":   {"iss": issuer.Config.IssuerURL + "/other"},
		"expired":        {"exp": time.Now().Add(-time.Minute).Unix()},
		"wrong nonce":    {"nonce": "another nonce"},
		"no nonce":       {"nonce": nil},
	} {
		t.Run(name, func(t *testing.T) {
			credential := issuer.IssueCredential(t, "ann", claims)

			_, err := issuer.VerifyIdentityToken(t.Context(), credential.IdentityToken, credential.Nonce)

			require.ErrorIs(t, err, apple.ErrInvalidCredential)
		})
	}
}

func TestVerifyIdentityTokenRejectsSignatureOfAnotherToken(t *testing.T) {
	issuer := appletest.StartIssuer(t, time.Now)
	credential := issuer.IssueCredential(t, "ann", nil)
	segments := strings.Split(credential.IdentityToken, ".")
	segments[2] = strings.Split(issuer.IssueCredential(t, "bob", nil).IdentityToken, ".")[2]

	_, err := issuer.VerifyIdentityToken(t.Context(), strings.Join(segments, "."), credential.Nonce)

	require.ErrorIs(t, err, apple.ErrInvalidCredential)
}

func TestVerifyIdentityTokenReportsUnreachableIssuerAsOutage(t *testing.T) {
	issuer := appletest.StartIssuer(t, time.Now)
	credential := issuer.IssueCredential(t, "ann", nil)
	issuer.Server.Close()

	_, err := issuer.VerifyIdentityToken(t.Context(), credential.IdentityToken, credential.Nonce)

	require.ErrorContains(t, err, "fetch Apple's keys")
	require.NotErrorIs(t, err, apple.ErrInvalidCredential)
}

func TestExchangeCodeRejectsUsedCode(t *testing.T) {
	issuer := appletest.StartIssuer(t, time.Now)
	credential := issuer.IssueCredential(t, "ann", nil)
	_, err := issuer.ExchangeCode(t.Context(), credential.AuthorizationCode, "ann")
	require.NoError(t, err)

	_, err = issuer.ExchangeCode(t.Context(), credential.AuthorizationCode, "ann")

	require.ErrorIs(t, err, apple.ErrInvalidCredential)
}

func TestExchangeCodeRejectsCodeOfAnotherSubject(t *testing.T) {
	issuer := appletest.StartIssuer(t, time.Now)
	credential := issuer.IssueCredential(t, "bob", nil)

	_, err := issuer.ExchangeCode(t.Context(), credential.AuthorizationCode, "ann")

	require.ErrorIs(t, err, apple.ErrInvalidCredential)
}

func TestExchangeCodeReportsWrongKeyIDAsMisconfiguration(t *testing.T) {
	issuer := appletest.StartIssuer(t, time.Now)
	config := issuer.Config
	config.KeyID = "OTHER"

	_, err := apple.NewClient(config, time.Now).ExchangeCode(t.Context(), "code", "ann")

	require.ErrorContains(t, err, "invalid_client")
	require.NotErrorIs(t, err, apple.ErrInvalidCredential)
}
