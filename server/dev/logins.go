package main

import (
	"context"
	"encoding/json"
	"fmt"
	"os"

	"mealjot/server/internal/app"
	"mealjot/server/internal/apperror"
	"mealjot/server/internal/openapi"
)

// Relative to the server directory, where `go -C server run ./dev` runs.
const testLoginsPath = "../dev/test-logins.json"

// createTestLogins creates the logins that do not exist yet, and leaves the others as they are.
func createTestLogins(ctx context.Context, application *app.App) error {
	content, err := os.ReadFile(testLoginsPath)
	if err != nil {
		return fmt.Errorf("read test logins: %w", err)
	}
	var logins map[string]openapi.SignUpRequest
	if err := json.Unmarshal(content, &logins); err != nil {
		return fmt.Errorf("decode %s: %w", testLoginsPath, err)
	}
	for name, login := range logins {
		login.BirthYear = 1992
		response, err := application.Accounts.SignUp(ctx, login)
		if err == nil && name == "pro" {
			err = setUpProLogin(ctx, application, response.Account.ID)
		}
		if err != nil && apperror.CodeOf(err) != apperror.EmailTaken {
			return fmt.Errorf("create test login %s: %w", name, err)
		}
	}
	return nil
}

func setUpProLogin(ctx context.Context, application *app.App, userID openapi.ID) error {
	_, err := application.Pool.Exec(ctx,
		"update users set pro_plan = 'yearly', pro_expires_at = now() + interval '1 year' where id = $1", userID)
	return err
}
