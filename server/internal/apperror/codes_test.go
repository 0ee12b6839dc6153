package apperror_test

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"mealjot/server/internal/apperror"
	"mealjot/server/internal/openapi"
)

func TestEveryDocumentedCodeHasItsDocumentedStatus(t *testing.T) {
	spec, err := openapi.GetSpec()
	require.NoError(t, err)
	schema := spec.Components.Schemas["ErrorCode"].Value
	for _, value := range schema.Enum {
		code := value.(string)
		t.Run(code, func(t *testing.T) {
			status := apperror.New(apperror.Code(code), "").Status()

			assert.Regexp(t, fmt.Sprintf("\\| %d \\|.*`%s`", status, code), schema.Description)
		})
	}
}
