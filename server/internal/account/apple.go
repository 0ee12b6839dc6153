package account

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"mealjot/server/internal/apperror"
	"mealjot/server/internal/apple"
	"mealjot/server/internal/openapi"
)

var errAppleNotConfigured = apperror.New(apperror.ServiceUnavailable, "the server has no APPLE_* settings")

// AppleAccounts signs users in with Apple. An account is keyed by Apple's subject and has no email
// address, so it is never merged with a password account.
type AppleAccounts struct {
	Accounts *Service
	// Client is nil when Sign in with Apple is off.
	Client *apple.Client
}

// SignIn starts a session, and creates the account on first use. An age error consumes neither
// the token nor the code, so the app can ask for the birth year and send them again.
func (a *AppleAccounts) SignIn(ctx context.Context, request openapi.AppleSignInRequest, clientIP string) (openapi.AuthResponse, error) {
	var response openapi.AuthResponse
	if a.Client == nil {
		return response, errAppleNotConfigured
	}
	if err := a.Accounts.Limiter.Allow(ctx, failedLoginsPerIP, clientIP); err != nil {
		return response, err
	}
	identity, err := a.Client.VerifyIdentityToken(ctx, request.IdentityToken, request.Nonce)
	if err != nil {
		return response, classifyAppleError(err)
	}
	if err := a.Accounts.Limiter.Refund(ctx, failedLoginsPerIP, clientIP); err != nil {
		return response, err
	}
	if err := a.checkAgeIfNew(ctx, identity.Subject, request); err != nil {
		return response, err
	}
	refreshToken, err := a.Client.ExchangeCode(ctx, request.AuthorizationCode, identity.Subject)
	if err != nil {
		return response, classifyAppleError(err)
	}
	err = pgx.BeginFunc(ctx, a.Accounts.Pool, func(tx pgx.Tx) error {
		if err := consumeNonce(ctx, tx, identity); err != nil {
			return err
		}
		userID, err := a.saveIdentity(ctx, tx, identity.Subject, refreshToken, request)
		if err != nil {
			return err
		}
		response, err = a.Accounts.startSession(ctx, tx, userID)
		return err
	})
	return response, err
}

func (a *AppleAccounts) checkAgeIfNew(ctx context.Context, subject string, request openapi.AppleSignInRequest) error {
	var isKnown bool
	err := a.Accounts.Pool.QueryRow(ctx, "select exists (select from apple_identities where subject = $1)", subject).Scan(&isKnown)
	if err != nil {
		return fmt.Errorf("look up Apple subject: %w", err)
	}
	if isKnown {
		return nil
	}
	return a.checkAge(request)
}

func (a *AppleAccounts) checkAge(request openapi.AppleSignInRequest) error {
	if request.BirthYear == nil {
		return apperror.New(apperror.BirthYearRequired, "birthYear is required for a new account", "birthYear")
	}
	return a.Accounts.checkAge(*request.BirthYear, request.IsAdultConfirmed)
}

// saveIdentity stores the latest refresh token of subject and returns its user, created if absent.
func (a *AppleAccounts) saveIdentity(ctx context.Context, tx pgx.Tx, subject, refreshToken string, request openapi.AppleSignInRequest) (uuid.UUID, error) {
	var userID uuid.UUID
	// A first sign-in has no row to lock, and two of them must create one account.
	if _, err := tx.Exec(ctx, "select pg_advisory_xact_lock(hashtextextended($1, 0))", subject); err != nil {
		return userID, fmt.Errorf("lock Apple subject: %w", err)
	}
	err := tx.QueryRow(ctx, "update apple_identities set refresh_token = $2 where subject = $1 returning user_id",
		subject, refreshToken).Scan(&userID)
	if errors.Is(err, pgx.ErrNoRows) {
		// The account may have been deleted since checkAgeIfNew.
		if err := a.checkAge(request); err != nil {
			return userID, err
		}
		err = tx.QueryRow(ctx, `
			with created as (insert into users (birth_year) values ($3) returning id)
			insert into apple_identities (subject, user_id, refresh_token) select $1, id, $2 from created
			returning user_id`, subject, refreshToken, request.BirthYear).Scan(&userID)
	}
	if err != nil {
		return userID, fmt.Errorf("save Apple identity: %w", err)
	}
	return userID, nil
}

// RevokePendingTokens asks Apple to revoke the refresh tokens of deleted accounts.
func (a *AppleAccounts) RevokePendingTokens(ctx context.Context) error {
	rows, _ := a.Accounts.Pool.Query(ctx, "select id, refresh_token from pending_apple_revocations")
	revocations, err := pgx.CollectRows(rows, pgx.RowToStructByPos[struct {
		ID           int64
		RefreshToken string
	}])
	if err != nil {
		return fmt.Errorf("load pending Apple revocations: %w", err)
	}
	if len(revocations) > 0 && a.Client == nil {
		return errAppleNotConfigured
	}
	var failures []error
	for _, revocation := range revocations {
		err := a.Client.RevokeToken(ctx, revocation.RefreshToken)
		if err == nil {
			_, err = a.Accounts.Pool.Exec(ctx, "delete from pending_apple_revocations where id = $1", revocation.ID)
		}
		failures = append(failures, err)
	}
	return errors.Join(failures...)
}

// DeleteExpired removes the nonces of identity tokens that have expired.
func (a *AppleAccounts) DeleteExpired(ctx context.Context) error {
	if _, err := a.Accounts.Pool.Exec(ctx, "delete from used_apple_nonces where expires_at < $1", a.Accounts.Now()); err != nil {
		return fmt.Errorf("delete expired Apple nonces: %w", err)
	}
	return nil
}

func consumeNonce(ctx context.Context, tx pgx.Tx, identity apple.Identity) error {
	inserted, err := tx.Exec(ctx, "insert into used_apple_nonces (nonce_hash, expires_at) values ($1, $2) on conflict do nothing",
		identity.NonceHash, identity.ExpiresAt)
	if err != nil {
		return fmt.Errorf("store Apple nonce: %w", err)
	}
	if inserted.RowsAffected() == 0 {
		return apperror.New(apperror.InvalidAppleToken, "nonce was already used", "nonce")
	}
	return nil
}

func classifyAppleError(err error) error {
	if errors.Is(err, apple.ErrInvalidCredential) {
		return apperror.Wrap(apperror.InvalidAppleToken, "identityToken, authorizationCode or nonce is invalid", err)
	}
	return apperror.Wrap(apperror.ServiceUnavailable, "Sign in with Apple is unavailable", err)
}
