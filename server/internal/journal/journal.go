// Package journal stores the records that phones synchronize.
//
// A push locks the user's row and numbers its records from the user's version counter, so
// versions commit in order and a pull can resume after the last version that it saw.
package journal

import (
	"context"
	"fmt"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"mealjot/server/internal/openapi"
)

// recordType names a table, the array that carries its records, and their schemas.
type recordType struct {
	name            openapi.RecordType
	schemaName      string
	tombstoneSchema string
}

var recordTypes = []recordType{
	{openapi.RecordTypeMeals, "Meal", "MealTombstone"},
	{openapi.RecordTypeFavorites, "Favorite", "FavoriteTombstone"},
	{openapi.RecordTypeWeights, "WeightEntry", "WeightTombstone"},
	{openapi.RecordTypeTargets, "Targets", ""},
	{openapi.RecordTypeProfiles, "Profile", ""},
	{openapi.RecordTypePreferences, "Preferences", ""},
	{openapi.RecordTypeConsents, "Consent", ""},
}

// Service implements pushes and pulls.
type Service struct {
	Pool *pgxpool.Pool
	// Schemas holds the field rules from openapi.yaml.
	Schemas openapi3.Schemas
	Now     func() time.Time
	// OnChange is called after a push has committed.
	OnChange func(userID uuid.UUID)
}

// RotateEpoch invalidates every cursor, which makes each phone push and pull all its records.
func RotateEpoch(ctx context.Context, pool *pgxpool.Pool) error {
	if _, err := pool.Exec(ctx, "update sync_epoch set epoch = gen_random_uuid()"); err != nil {
		return fmt.Errorf("rotate sync epoch: %w", err)
	}
	return nil
}
