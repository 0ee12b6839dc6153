package account

import (
	"context"
	"crypto/hmac"
	"crypto/sha256"
	"encoding/binary"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"mealjot/server/internal/apperror"
	"mealjot/server/internal/mail"
	"mealjot/server/internal/openapi"
	"mealjot/server/internal/ratelimit"
)

const (
	resetCodeLifetime    = 15 * time.Minute
	maxResetAttemptCount = 5
	// resetSendLease is how long other runs of SendCodes skip an email that one run has claimed.
	resetSendLease = 30 * time.Second

	resetEmailText = `Your Mealjot code is %s

Enter it in the app to choose a new password. It works once, for 15 minutes after you asked for it.

If you didn't ask for a code, you can ignore this email. Your password hasn't changed.`
)

var (
	resetCodesPerEmail = ratelimit.Rule{Name: "reset codes for one email", Limit: 3, Window: time.Hour}
	resetCodesPerIP    = ratelimit.Rule{Name: "reset codes from one IP address", Limit: 100, Window: time.Hour}

	errInvalidResetCode = apperror.New(apperror.InvalidResetCode, "code is wrong, expired, used or out of attempts", "code")
)

// PasswordResets replaces a forgotten password after a check by email. None of its results
// reveals whether an account exists.
type PasswordResets struct {
	Accounts *Service
	Mailer   mail.Sender
	// OnRequest should make SendCodes run soon.
	OnRequest func(ctx context.Context)
}

// Request replaces any earlier code of the account, and leaves the email to SendCodes.
func (r *PasswordResets) Request(ctx context.Context, typedEmail, clientIP string) error {
	email, err := NormalizeEmail(typedEmail)
	if err != nil {
		return err
	}
	if err := r.Accounts.Limiter.Allow(ctx, resetCodesPerIP, clientIP); err != nil {
		return err
	}
	if err := r.Accounts.Limiter.Allow(ctx, resetCodesPerEmail, email); err != nil {
		return err
	}
	now := r.Accounts.Now()
	_, err = r.Accounts.Pool.Exec(ctx, `
		insert into password_resets (user_id, nonce, attempt_count, send_after, expires_at)
		select id, $2, 0, $3, $4 from users where email = $1
		on conflict (user_id) do update set nonce = $2, attempt_count = 0, send_after = $3, expires_at = $4`,
		email, uuid.New(), now, now.Add(resetCodeLifetime))
	if err != nil {
		return fmt.Errorf("store password reset: %w", err)
	}
	r.OnRequest(ctx)
	return nil
}

// SendCodes emails the unexpired codes that have not been sent. A repeated email has the same code.
func (r *PasswordResets) SendCodes(ctx context.Context) error {
	now := r.Accounts.Now()
	rows, _ := r.Accounts.Pool.Query(ctx, `
		update password_resets set send_after = $2 from users
		where users.id = user_id and send_after <= $1 and expires_at > $1
		returning user_id, email, nonce`, now, now.Add(resetSendLease))
	resets, err := pgx.CollectRows(rows, pgx.RowToStructByPos[struct {
		UserID uuid.UUID
		Email  string
		Nonce  uuid.UUID
	}])
	if err != nil {
		return fmt.Errorf("claim unsent reset codes: %w", err)
	}
	var failures []error
	for _, reset := range resets {
		err := r.Mailer.Send(ctx, mail.Message{
			To: reset.Email, Subject: "Reset your Mealjot password", Text: fmt.Sprintf(resetEmailText, r.deriveCode(reset.Nonce)),
		})
		if err == nil {
			_, err = r.Accounts.Pool.Exec(ctx,
				"update password_resets set send_after = null where user_id = $1 and nonce = $2", reset.UserID, reset.Nonce)
		}
		failures = append(failures, err)
	}
	return errors.Join(failures...)
}

// Confirm sets the password, revokes every session and starts a new one.
func (r *PasswordResets) Confirm(ctx context.Context, request openapi.PasswordResetConfirmation) (openapi.AuthResponse, error) {
	var response openapi.AuthResponse
	userID, nonce, err := r.checkCode(ctx, request.Email, request.Code)
	if err != nil {
		return response, err
	}
	passwordHash, err := r.Accounts.hashPassword(request.Password)
	if err != nil {
		return response, err
	}
	err = pgx.BeginFunc(ctx, r.Accounts.Pool, func(tx pgx.Tx) error {
		// Updating the user first waits for sign-ins with the old password, so that their
		// sessions are revoked below.
		if _, err := tx.Exec(ctx, "update users set password_hash = $2 where id = $1", userID, passwordHash); err != nil {
			return fmt.Errorf("update password: %w", err)
		}
		used, err := tx.Exec(ctx, "delete from password_resets where user_id = $1 and nonce = $2", userID, nonce)
		if err != nil {
			return fmt.Errorf("use reset code: %w", err)
		}
		if used.RowsAffected() == 0 {
			return errInvalidResetCode
		}
		if _, err := tx.Exec(ctx, "delete from sessions where user_id = $1", userID); err != nil {
			return fmt.Errorf("revoke sessions: %w", err)
		}
		response, err = r.Accounts.startSession(ctx, tx, userID)
		return err
	})
	return response, err
}

// DeleteExpired removes the codes that can no longer be used.
func (r *PasswordResets) DeleteExpired(ctx context.Context) error {
	if _, err := r.Accounts.Pool.Exec(ctx, "delete from password_resets where expires_at <= $1", r.Accounts.Now()); err != nil {
		return fmt.Errorf("delete expired password resets: %w", err)
	}
	return nil
}

// checkCode counts the attempt before it compares, so that parallel guesses cannot exceed the limit.
func (r *PasswordResets) checkCode(ctx context.Context, typedEmail, code string) (userID, nonce uuid.UUID, err error) {
	email, err := NormalizeEmail(typedEmail)
	if err != nil {
		return userID, nonce, err
	}
	err = r.Accounts.Pool.QueryRow(ctx, `
		update password_resets set attempt_count = attempt_count + 1 from users
		where users.id = user_id and email = $1 and expires_at > $2 and attempt_count < $3
		returning user_id, nonce`, email, r.Accounts.Now(), maxResetAttemptCount).Scan(&userID, &nonce)
	if err != nil && !errors.Is(err, pgx.ErrNoRows) {
		return userID, nonce, fmt.Errorf("count reset attempt: %w", err)
	}
	if err != nil || !hmac.Equal([]byte(code), []byte(r.deriveCode(nonce))) {
		return userID, nonce, errInvalidResetCode
	}
	return userID, nonce, nil
}

// deriveCode needs the token secret, so a copy of the database does not reveal a code.
func (r *PasswordResets) deriveCode(nonce uuid.UUID) string {
	mac := hmac.New(sha256.New, r.Accounts.TokenSecret)
	mac.Write([]byte("password-reset " + nonce.String()))
	return fmt.Sprintf("%06d", binary.BigEndian.Uint64(mac.Sum(nil))%1_000_000)
}
