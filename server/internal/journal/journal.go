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

	"mealjot/server/internal/account"
	"mealjot/server/internal/openapi"
)

// schemaNames lists each record type with its schemas. A type's name is also its table's. A
// singleton has no tombstone, so its deletedAt is dropped like any unknown field.
var schemaNames = []struct {
	recordType        openapi.RecordType
	record, tombstone string
}{
	{openapi.RecordTypeMeals, "Meal", "MealTombstone"},
	{openapi.RecordTypeFavorites, "Favorite", "FavoriteTombstone"},
	{openapi.RecordTypeWeights, "WeightEntry", "WeightTombstone"},
	{openapi.RecordTypeTargets, "Targets", "Targets"},
	{openapi.RecordTypeProfiles, "Profile", "Profile"},
	{openapi.RecordTypePreferences, "Preferences", "Preferences"},
	{openapi.RecordTypeConsents, "Consent", "Consent"},
}

type recordType struct {
	name                    openapi.RecordType
	format, tombstoneFormat recordFormat
}

// Service implements pushes and pulls.
type Service struct {
	pool     *pgxpool.Pool
	accounts *account.Service
	now      func() time.Time
	onChange func(userID uuid.UUID)

	recordTypes    []recordType
	deviceIDSchema *openapi3.Schema
}

// NewService returns a Service that takes its field rules from spec, and calls onChange after
// a push has committed.
func NewService(pool *pgxpool.Pool, spec *openapi3.T, accounts *account.Service, now func() time.Time, onChange func(userID uuid.UUID)) *Service {
	schemas := spec.Components.Schemas
	service := &Service{pool: pool, accounts: accounts, now: now, onChange: onChange, deviceIDSchema: schemas["DeviceId"].Value}
	for _, names := range schemaNames {
		service.recordTypes = append(service.recordTypes, recordType{
			name:            names.recordType,
			format:          newRecordFormat(schemas[names.record]),
			tombstoneFormat: newRecordFormat(schemas[names.tombstone]),
		})
	}
	return service
}

// RotateEpoch invalidates every cursor, which makes each phone push and pull all its records.
func RotateEpoch(ctx context.Context, pool *pgxpool.Pool) error {
	if _, err := pool.Exec(ctx, "update sync_epoch set epoch = gen_random_uuid()"); err != nil {
		return fmt.Errorf("rotate sync epoch: %w", err)
	}
	return nil
}
