package catalog

import (
	"testing"

	"github.com/stretchr/testify/require"
)

func TestFormatDescription(t *testing.T) {
	for description, expected := range map[string]string{
		"Cheese, brick": "Brick cheese",
		"Fish, perch, mixed species, cooked, dry heat":         "Perch, cooked",
		"McDONALD'S, BIG MAC":                                  "McDonald's, Big Mac",
		"Bread, cornbread, dry mix (includes corn muffin mix)": "Bread, cornbread, dry mix",
	} {
		t.Run(description, func(t *testing.T) {
			require.Equal(t, expected, formatDescription(description))
		})
	}
}
