package journal

import (
	"fmt"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"

	"mealjot/server/internal/apperror"
)

const (
	maxClockSkew = 5 * time.Minute
	// Fits a meal of three items without growing the buffer.
	typicalRecordBytes = 768
)

// The encoder parses every timestamp, so the validator's slower check of them is turned off.
var skipTimestampCheck = openapi3.WithStringFormatValidators(map[string]openapi3.StringFormatValidator{
	"date-time": openapi3.NewCallbackValidator(func(string) error { return nil }),
})

// record is a validated record in the form in which it is stored.
type record struct {
	id        uuid.UUID
	updatedAt time.Time
	data      []byte
}

// recordFormat holds the field rules of one schema in openapi.yaml.
type recordFormat struct {
	schema *openapi3.Schema
	encode encoder
}

func newRecordFormat(schema *openapi3.SchemaRef) recordFormat {
	return recordFormat{schema: schema.Value, encode: newEncoder(schema.Value)}
}

// parseRecord validates a decoded JSON value against the schema of its type.
func parseRecord(recordType recordType, value any, now time.Time) (record, *apperror.Error) {
	fields, _ := value.(map[string]any)
	format := recordType.format
	if _, isTombstone := fields["deletedAt"]; isTombstone {
		format = recordType.tombstoneFormat
	}
	if err := format.schema.VisitJSON(value, skipTimestampCheck); err != nil {
		return record{}, apperror.FromValidation(err)
	}
	data, err := format.encode(make([]byte, 0, typicalRecordBytes), value)
	if err != nil {
		return record{}, apperror.New(apperror.InvalidRequest, err.field+" "+err.reason, err.field)
	}
	// Every schema requires both fields, and the encoder has parsed them.
	id, _ := uuid.Parse(fields["id"].(string))
	updatedAt, _ := time.Parse(time.RFC3339, fields["updatedAt"].(string))
	updatedAt = updatedAt.Truncate(time.Millisecond)
	if updatedAt.Sub(now) > maxClockSkew {
		rejection := apperror.New(apperror.ClockSkew,
			fmt.Sprintf("updatedAt is more than %s ahead of the server", maxClockSkew), "updatedAt")
		rejection.ServerTime = new(now.UTC())
		return record{}, rejection
	}
	return record{id: id, updatedAt: updatedAt, data: data}, nil
}
