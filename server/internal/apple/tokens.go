package apple

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"net/url"
	"strings"
	"time"

	"github.com/coreos/go-oidc/v3/oidc"
	"github.com/golang-jwt/jwt/v5"
	"golang.org/x/oauth2"
)

const clientSecretLifetime = 5 * time.Minute

// ExchangeCode returns the refresh token for an authorization code that was issued to subject.
// Apple accepts each code once.
func (c *Client) ExchangeCode(ctx context.Context, authorizationCode, subject string) (string, error) {
	clientSecret, err := c.signClientSecret()
	if err != nil {
		return "", err
	}
	config := oauth2.Config{
		ClientID:     c.config.BundleID,
		ClientSecret: clientSecret,
		Endpoint:     oauth2.Endpoint{TokenURL: c.config.IssuerURL + "/auth/token", AuthStyle: oauth2.AuthStyleInParams},
	}
	token, err := config.Exchange(oidc.ClientContext(ctx, c.httpClient), authorizationCode)
	if refusal, ok := errors.AsType[*oauth2.RetrieveError](err); ok && refusal.ErrorCode == "invalid_grant" {
		return "", fmt.Errorf("%w: authorizationCode is expired or used", ErrInvalidCredential)
	}
	if err != nil {
		return "", fmt.Errorf("exchange authorization code: %w", err)
	}
	rawIdentityToken, _ := token.Extra("id_token").(string)
	identityToken, err := c.verifier.Verify(ctx, rawIdentityToken)
	if err != nil {
		return "", fmt.Errorf("verify id_token of the code exchange: %w", err)
	}
	if identityToken.Subject != subject {
		return "", fmt.Errorf("%w: authorizationCode belongs to another subject", ErrInvalidCredential)
	}
	return token.RefreshToken, nil
}

// RevokeToken ends the app's authorization for the user who owns refreshToken.
func (c *Client) RevokeToken(ctx context.Context, refreshToken string) error {
	clientSecret, err := c.signClientSecret()
	if err != nil {
		return err
	}
	form := url.Values{
		"client_id":       {c.config.BundleID},
		"client_secret":   {clientSecret},
		"token":           {refreshToken},
		"token_type_hint": {"refresh_token"},
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, c.config.IssuerURL+"/auth/revoke",
		strings.NewReader(form.Encode()))
	if err != nil {
		return fmt.Errorf("build revocation request: %w", err)
	}
	request.Header.Set("Content-Type", "application/x-www-form-urlencoded")
	response, err := c.httpClient.Do(request)
	if err != nil {
		return fmt.Errorf("revoke Apple token: %w", err)
	}
	defer func() { _ = response.Body.Close() }()
	if response.StatusCode != http.StatusOK {
		return fmt.Errorf("revoke Apple token: HTTP status %d", response.StatusCode)
	}
	return nil
}

func (c *Client) signClientSecret() (string, error) {
	now := c.now()
	// jwt.RegisteredClaims would encode aud as an array, and Apple expects a string.
	token := jwt.NewWithClaims(jwt.SigningMethodES256, jwt.MapClaims{
		"iss": c.config.TeamID,
		"sub": c.config.BundleID,
		"aud": c.config.IssuerURL,
		"iat": now.Unix(),
		"exp": now.Add(clientSecretLifetime).Unix(),
	})
	token.Header["kid"] = c.config.KeyID
	clientSecret, err := token.SignedString(c.config.PrivateKey)
	if err != nil {
		return "", fmt.Errorf("sign Apple client secret: %w", err)
	}
	return clientSecret, nil
}
