package account

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"mealjot/server/internal/apperror"
	"mealjot/server/internal/openapi"
	"mealjot/server/internal/ratelimit"
)

var (
	failedLoginsPerEmail = ratelimit.Rule{Name: "failed sign-ins for one email", Limit: 10, Window: 15 * time.Minute}
	failedLoginsPerIP    = ratelimit.Rule{Name: "failed sign-ins from one IP address", Limit: 100, Window: 15 * time.Minute}

	errInvalidCredentials = apperror.New(apperror.InvalidCredentials, "email or password is incorrect")
)

// SignUp creates an account and its first session.
func (s *Service) SignUp(ctx context.Context, request openapi.SignUpRequest) (openapi.AuthResponse, error) {
	var response openapi.AuthResponse
	if err := s.checkAge(request.BirthYear, request.IsAdultConfirmed); err != nil {
		return response, err
	}
	email, err := NormalizeEmail(request.Email)
	if err != nil {
		return response, err
	}
	passwordHash, err := s.hashPassword(request.Password)
	if err != nil {
		return response, err
	}
	err = pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) error {
		var userID uuid.UUID
		err := tx.QueryRow(ctx, `
			insert into users (email, password_hash, birth_year) values ($1, $2, $3)
			on conflict (email) do nothing returning id`,
			email, passwordHash, request.BirthYear).Scan(&userID)
		if errors.Is(err, pgx.ErrNoRows) {
			return apperror.New(apperror.EmailTaken, "email belongs to an existing account", "email")
		}
		if err != nil {
			return fmt.Errorf("insert user: %w", err)
		}
		response, err = s.startSession(ctx, tx, userID)
		return err
	})
	return response, err
}

// LogIn starts a session. Every attempt is counted before the password is compared and refunded
// on success, so that parallel guesses cannot exceed the limits.
func (s *Service) LogIn(ctx context.Context, request openapi.LogInRequest, clientIP string) (openapi.AuthResponse, error) {
	email, err := NormalizeEmail(request.Email)
	if err != nil {
		return openapi.AuthResponse{}, err
	}
	emailKey := clientIP + " " + email
	if err := s.Limiter.Allow(ctx, failedLoginsPerEmail, emailKey); err != nil {
		return openapi.AuthResponse{}, err
	}
	if err := s.Limiter.Allow(ctx, failedLoginsPerIP, clientIP); err != nil {
		return openapi.AuthResponse{}, err
	}
	response, err := s.startPasswordSession(ctx, email, request.Password)
	if err != nil {
		return response, err
	}
	return response, errors.Join(
		s.Limiter.Refund(ctx, failedLoginsPerEmail, emailKey),
		s.Limiter.Refund(ctx, failedLoginsPerIP, clientIP))
}

func (s *Service) startPasswordSession(ctx context.Context, email, password string) (openapi.AuthResponse, error) {
	var response openapi.AuthResponse
	var userID uuid.UUID
	var passwordHash string
	err := s.Pool.QueryRow(ctx, "select id, coalesce(password_hash, '') from users where email = $1", email).
		Scan(&userID, &passwordHash)
	if err != nil && !errors.Is(err, pgx.ErrNoRows) {
		return response, fmt.Errorf("load password hash: %w", err)
	}
	if !s.matchesPassword(passwordHash, password) {
		return response, errInvalidCredentials
	}
	err = pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) error {
		// A password reset that commits during the comparison must not leave an active session.
		locked, err := tx.Exec(ctx, "select from users where id = $1 and password_hash = $2 for share", userID, passwordHash)
		if err != nil {
			return fmt.Errorf("lock user: %w", err)
		}
		if locked.RowsAffected() == 0 {
			return errInvalidCredentials
		}
		response, err = s.startSession(ctx, tx, userID)
		return err
	})
	return response, err
}
