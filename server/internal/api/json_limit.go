package api

import (
	"fmt"
	"io"

	"mealjot/server/internal/apperror"
)

// Both limits exceed those of any valid push. Decoding allocates for each value, so without them
// 4 MB of tiny objects takes over 200 MB of heap before a record is counted.
const (
	maxJSONContainerCount = 60_000
	maxJSONValueCount     = 400_000
)

var errTooManyJSONValues = apperror.New(apperror.PayloadTooLarge, fmt.Sprintf(
	"request body exceeds the limit of %d JSON values or %d objects and arrays", maxJSONValueCount, maxJSONContainerCount))

// jsonLimitReader fails once the JSON text that it has read exceeds a limit above.
type jsonLimitReader struct {
	io.ReadCloser
	containerCount, commaCount int
	isInString, isEscaped      bool
}

func (r *jsonLimitReader) Read(buffer []byte) (int, error) {
	byteCount, err := r.ReadCloser.Read(buffer)
	for _, character := range buffer[:byteCount] {
		switch {
		case r.isEscaped:
			r.isEscaped = false
		case character == '"':
			r.isInString = !r.isInString
		case r.isInString:
			r.isEscaped = character == '\\'
		case character == '{', character == '[':
			r.containerCount++
		case character == ',':
			r.commaCount++
		}
	}
	// Every value but the first of its container follows a comma.
	if r.containerCount > maxJSONContainerCount || r.containerCount+r.commaCount > maxJSONValueCount {
		return 0, errTooManyJSONValues
	}
	return byteCount, err
}
