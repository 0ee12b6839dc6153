package main

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"mealjot/server/internal/account"
	"mealjot/server/internal/openapi"
	"mealjot/server/internal/subscription"
)

func grantPro(emailOrID string, plan openapi.Plan) operatorCommand {
	return func(ctx context.Context, pool *pgxpool.Pool) (string, error) {
		userID, err := findUser(ctx, pool, emailOrID)
		if err != nil {
			return "", err
		}
		expiresAt, err := (&subscription.Service{Pool: pool, Now: time.Now}).Grant(ctx, userID, plan)
		return fmt.Sprintf("%s has Pro until %s.", emailOrID, expiresAt.Format(time.RFC3339)), err
	}
}

func revokePro(emailOrID string) operatorCommand {
	return func(ctx context.Context, pool *pgxpool.Pool) (string, error) {
		userID, err := findUser(ctx, pool, emailOrID)
		if err != nil {
			return "", err
		}
		return emailOrID + " does not have Pro now.", (&subscription.Service{Pool: pool, Now: time.Now}).Revoke(ctx, userID)
	}
}

func deleteAccount(emailOrID string) operatorCommand {
	return func(ctx context.Context, pool *pgxpool.Pool) (string, error) {
		userID, err := findUser(ctx, pool, emailOrID)
		if err != nil {
			return "", err
		}
		// No job is triggered: a running server does the rest on its schedule.
		deleter := account.Deleter{Accounts: &account.Service{Pool: pool, Now: time.Now}, OnDelete: func(context.Context) {}}
		return "Deleted " + emailOrID + ".", deleter.Delete(ctx, userID)
	}
}

// findUser accepts an ID because an account that signs in with Apple has no email address.
func findUser(ctx context.Context, pool *pgxpool.Pool, emailOrID string) (uuid.UUID, error) {
	// Whichever form does not parse stays zero, and matches no row.
	userID, _ := uuid.Parse(emailOrID)
	email, _ := account.NormalizeEmail(emailOrID)
	err := pool.QueryRow(ctx, "select id from users where id = $1 or email = $2", userID, email).Scan(&userID)
	if errors.Is(err, pgx.ErrNoRows) {
		return userID, fmt.Errorf("no account has the email address or ID %q", emailOrID)
	}
	if err != nil {
		return userID, fmt.Errorf("find account: %w", err)
	}
	return userID, nil
}
