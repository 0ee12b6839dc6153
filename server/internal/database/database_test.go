package database_test

import (
	"testing"

	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"mealjot/server/internal/database"
	"mealjot/server/internal/testdb"
)

func TestTwoInstancesMigrateAtOnce(t *testing.T) {
	databaseURL := testdb.NewEmptyURL(t)
	openAndQuery := func() error {
		pool, err := database.Open(t.Context(), databaseURL, 1)
		if err != nil {
			return err
		}
		defer pool.Close()
		_, err = pool.Exec(t.Context(), "select from meals")
		return err
	}

	var instances errgroup.Group
	instances.Go(openAndQuery)
	instances.Go(openAndQuery)

	require.NoError(t, instances.Wait())
}
