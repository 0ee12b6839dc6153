package journal

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"mealjot/server/internal/apperror"
)

func FuzzParseCursor(f *testing.F) {
	const epoch = "e917774f-fd16-4758-8b64-a6f432bf07a9"
	for _, seed := range []string{epoch + ".7", epoch, epoch + ".-1", epoch + ".+7", epoch + ".9223372036854775808", "{" + epoch + "}.7", "."} {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, text string) {
		parsed, err := parseCursor(text)

		isRefused := apperror.CodeOf(err) == apperror.InvalidCursor
		isCanonical := err == nil && parsed.version >= 0 && (text == "" || parsed.String() == text)
		assert.True(t, isRefused || isCanonical, "parsed %q as %v with error %v", text, parsed, err)
	})
}

func TestCursorRoundTrips(t *testing.T) {
	expected := cursor{epoch: uuid.New(), version: 15000}

	actual, err := parseCursor(expected.String())

	require.NoError(t, err)
	assert.Equal(t, expected, actual)
}
