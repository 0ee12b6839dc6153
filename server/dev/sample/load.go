package sample

import (
	"context"
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"

	"mealjot/server/internal/account"
	"mealjot/server/internal/app"
	"mealjot/server/internal/openapi"
)

// Load pushes the journal that ends today to userID, as a phone would.
func Load(ctx context.Context, application *app.App, userID uuid.UUID, today time.Time) error {
	body, err := json.Marshal(BuildJournal(today))
	if err != nil {
		return fmt.Errorf("encode sample journal: %w", err)
	}
	var request openapi.PushRequest
	if err := json.Unmarshal(body, &request); err != nil {
		return fmt.Errorf("decode sample journal: %w", err)
	}
	session := account.Session{UserID: userID}
	err = application.Pool.QueryRow(ctx,
		"insert into sessions (user_id, expires_at) values ($1, now() + interval '1 hour') returning id", userID).Scan(&session.ID)
	if err != nil {
		return fmt.Errorf("start session for the sample journal: %w", err)
	}
	results, err := application.Journal.Push(ctx, session, request)
	if err != nil {
		return fmt.Errorf("push sample journal: %w", err)
	}
	for _, result := range results {
		if result.Error != nil {
			return fmt.Errorf("sample record %s in %s was rejected: %s", result.ID, result.Type, result.Error.Message)
		}
	}
	return nil
}
