package journal

import (
	"encoding/json"
	"maps"
	"slices"
	"strconv"
	"strings"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
)

// FormatTimestamp matches JavaScript's toISOString, so that the app can compare timestamps as text.
func FormatTimestamp(timestamp time.Time) string {
	return timestamp.UTC().Format("2006-01-02T15:04:05.000Z07:00")
}

// An encoder appends the canonical JSON of a value that is valid against the encoder's schema:
// only the schema's fields, in sorted order, with one spelling for IDs and timestamps. Equal
// records therefore have equal bytes.
type encoder func(output []byte, value any) ([]byte, *fieldError)

type fieldError struct {
	field  string
	reason string
}

func (e *fieldError) addParent(name string) *fieldError {
	e.field = strings.TrimSuffix(name+"."+e.field, ".")
	return e
}

func newEncoder(schema *openapi3.Schema) encoder {
	switch {
	case schema.Type.Is(openapi3.TypeObject):
		return newObjectEncoder(schema)
	case schema.Type.Is(openapi3.TypeArray):
		return newArrayEncoder(newEncoder(schema.Items.Value))
	case schema.Type.Is(openapi3.TypeBoolean):
		return appendBoolean
	case !schema.Type.Is(openapi3.TypeString):
		return appendNumber
	case schema.Format == "uuid":
		return appendUUID
	case schema.Format == "date-time":
		return appendTimestamp
	default:
		return appendText
	}
}

func newObjectEncoder(schema *openapi3.Schema) encoder {
	names := slices.Sorted(maps.Keys(schema.Properties))
	encoders := make([]encoder, len(names))
	for index, name := range names {
		encoders[index] = newEncoder(schema.Properties[name].Value)
	}
	return func(output []byte, value any) ([]byte, *fieldError) {
		var err *fieldError
		output = append(output, '{')
		separator := ""
		for index, name := range names {
			child, isPresent := value.(map[string]any)[name]
			if !isPresent {
				continue
			}
			output = append(output, separator+`"`+name+`":`...)
			if output, err = encoders[index](output, child); err != nil {
				return nil, err.addParent(name)
			}
			separator = ","
		}
		return append(output, '}'), nil
	}
}

func newArrayEncoder(encodeElement encoder) encoder {
	return func(output []byte, value any) ([]byte, *fieldError) {
		var err *fieldError
		output = append(output, '[')
		for index, element := range value.([]any) {
			if index > 0 {
				output = append(output, ',')
			}
			if output, err = encodeElement(output, element); err != nil {
				return nil, err.addParent(strconv.Itoa(index))
			}
		}
		return append(output, ']'), nil
	}
}

func appendBoolean(output []byte, value any) ([]byte, *fieldError) {
	return strconv.AppendBool(output, value.(bool)), nil
}

func appendNumber(output []byte, value any) ([]byte, *fieldError) {
	return strconv.AppendFloat(output, value.(float64), 'g', -1, 64), nil
}

func appendUUID(output []byte, value any) ([]byte, *fieldError) {
	id, err := uuid.Parse(value.(string))
	if err != nil {
		return nil, &fieldError{reason: "is not a UUID"}
	}
	return appendQuoted(output, id.String()), nil
}

func appendTimestamp(output []byte, value any) ([]byte, *fieldError) {
	timestamp, err := time.Parse(time.RFC3339, value.(string))
	if year := timestamp.UTC().Year(); err != nil || year < 1 || year > 9999 {
		return nil, &fieldError{reason: "is not an RFC 3339 timestamp in the years 1 to 9999"}
	}
	return appendQuoted(output, FormatTimestamp(timestamp)), nil
}

func appendText(output []byte, value any) ([]byte, *fieldError) {
	if strings.ContainsRune(value.(string), 0) {
		return nil, &fieldError{reason: "contains a NUL character"}
	}
	// Marshaling a string cannot fail.
	quoted, _ := json.Marshal(value)
	return append(output, quoted...), nil
}

// appendQuoted is for text that needs no escaping.
func appendQuoted(output []byte, text string) []byte {
	return append(append(append(output, '"'), text...), '"')
}
