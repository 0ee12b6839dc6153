package journal

import (
	"strconv"
	"strings"

	"github.com/google/uuid"

	"mealjot/server/internal/apperror"
)

// cursor is the position up to which a client has pulled. The zero value is the start.
type cursor struct {
	epoch   uuid.UUID
	version int64
}

func (c cursor) String() string {
	return c.epoch.String() + "." + strconv.FormatInt(c.version, 10)
}

func parseCursor(text string) (cursor, error) {
	if text == "" {
		return cursor{}, nil
	}
	epochText, versionText, _ := strings.Cut(text, ".")
	epoch, epochErr := uuid.Parse(epochText)
	version, versionErr := strconv.ParseInt(versionText, 10, 64)
	parsed := cursor{epoch: epoch, version: version}
	if epochErr != nil || versionErr != nil || version < 0 || parsed.String() != text {
		return cursor{}, apperror.New(apperror.InvalidCursor, "since is not a cursor that the server issued", "since")
	}
	return parsed, nil
}
