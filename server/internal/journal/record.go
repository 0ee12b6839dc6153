package journal

import (
	"encoding/json"
	"fmt"
	"strconv"
	"strings"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"

	"mealjot/server/internal/apperror"
)

const maxClockSkew = 5 * time.Minute

// FormatTimestamp matches JavaScript's toISOString, so that the app can compare timestamps as text.
func FormatTimestamp(timestamp time.Time) string {
	return timestamp.UTC().Format("2006-01-02T15:04:05.000Z")
}

// record is a validated record in the form in which it is stored.
type record struct {
	id        uuid.UUID
	updatedAt time.Time
	data      []byte
}

// parseRecord validates a decoded JSON value against the schema of its type.
func (s *Service) parseRecord(recordType recordType, value any) (record, *apperror.Error) {
	fields, _ := value.(map[string]any)
	schema := s.Schemas[recordType.schemaName].Value
	if _, isTombstone := fields["deletedAt"]; isTombstone && recordType.tombstoneSchema != "" {
		schema = s.Schemas[recordType.tombstoneSchema].Value
	}
	if err := schema.VisitJSON(value); err != nil {
		return record{}, apperror.FromValidation(err)
	}
	if _, err := normalizeValue(schema, fields); err != nil {
		return record{}, apperror.New(apperror.InvalidRequest, err.field+" "+err.reason, err.field)
	}
	data, err := json.Marshal(fields)
	if err != nil {
		return record{}, apperror.FromValidation(err)
	}
	// Every schema requires both fields, and normalizeValue has parsed them.
	id, _ := uuid.Parse(fields["id"].(string))
	updatedAt, _ := time.Parse(time.RFC3339, fields["updatedAt"].(string))
	if now := s.Now().UTC(); updatedAt.Sub(now) > maxClockSkew {
		rejection := apperror.New(apperror.ClockSkew,
			fmt.Sprintf("updatedAt is more than %s ahead of the server", maxClockSkew), "updatedAt")
		rejection.ServerTime = &now
		return record{}, rejection
	}
	return record{id: id, updatedAt: updatedAt, data: data}, nil
}

type fieldError struct {
	field  string
	reason string
}

func (e *fieldError) addParent(name string) *fieldError {
	e.field = strings.TrimSuffix(name+"."+e.field, ".")
	return e
}

// normalizeValue drops the fields that schema lacks and gives IDs and timestamps one spelling.
// It changes maps and slices in place; value must be valid against schema.
func normalizeValue(schema *openapi3.Schema, value any) (any, *fieldError) {
	var err *fieldError
	switch typed := value.(type) {
	case map[string]any:
		for name, child := range typed {
			property, isKnown := schema.Properties[name]
			if !isKnown {
				delete(typed, name)
			} else if typed[name], err = normalizeValue(property.Value, child); err != nil {
				return nil, err.addParent(name)
			}
		}
	case []any:
		for index, child := range typed {
			if typed[index], err = normalizeValue(schema.Items.Value, child); err != nil {
				return nil, err.addParent(strconv.Itoa(index))
			}
		}
	case string:
		return normalizeString(schema.Format, typed)
	}
	return value, nil
}

func normalizeString(format, text string) (string, *fieldError) {
	switch format {
	case "uuid":
		id, err := uuid.Parse(text)
		if err != nil {
			return "", &fieldError{reason: "is not a UUID"}
		}
		return id.String(), nil
	case "date-time":
		timestamp, err := time.Parse(time.RFC3339, text)
		if year := timestamp.UTC().Year(); err != nil || year < 1 || year > 9999 {
			return "", &fieldError{reason: "is not an RFC 3339 timestamp in the years 1 to 9999"}
		}
		return FormatTimestamp(timestamp), nil
	}
	if strings.ContainsRune(text, 0) {
		return "", &fieldError{reason: "contains a NUL character"}
	}
	return text, nil
}
