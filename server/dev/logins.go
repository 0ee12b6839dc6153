package main

import (
	"context"
	"encoding/json"
	"fmt"
	"os"
	"time"

	"mealjot/server/dev/sample"
	"mealjot/server/internal/app"
	"mealjot/server/internal/apperror"
	"mealjot/server/internal/openapi"
)

// Relative to the server directory, where `go -C server run ./dev` runs.
const testLoginsPath = "../dev/test-logins.json"

// createTestLogins creates the logins that do not exist yet.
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
		if _, err := application.Accounts.SignUp(ctx, login); err != nil && apperror.CodeOf(err) != apperror.EmailTaken {
			return fmt.Errorf("create test login %s: %w", name, err)
		}
	}
	return setUpProLogin(ctx, application, logins["pro"].Email)
}

// setUpProLogin runs at every start, so that the journal reaches today and Pro is active again.
func setUpProLogin(ctx context.Context, application *app.App, email string) error {
	var userID openapi.ID
	err := application.Pool.QueryRow(ctx, `
		update users set pro_plan = 'yearly', pro_expires_at = now() + interval '1 year'
		where email = $1 returning id`, email).Scan(&userID)
	if err != nil {
		return fmt.Errorf("grant Pro to the test login: %w", err)
	}
	return sample.Load(ctx, application, userID, time.Now())
}
