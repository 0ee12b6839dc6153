package database_test

import (
	"fmt"
	"net"
	"syscall"
	"testing"

	"github.com/jackc/pgx/v5/pgconn"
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

func TestOnlyOutagesCountAsUnavailable(t *testing.T) {
	for name, row := range map[string]struct {
		err      error
		expected bool
	}{
		"administrator shutdown": {&pgconn.PgError{Code: "57P01"}, true},
		"connection reset":       {&net.OpError{Op: "read", Err: syscall.ECONNRESET}, true},
		"unique violation":       {&pgconn.PgError{Code: "23505"}, false},
	} {
		t.Run(name, func(t *testing.T) {
			actual := database.IsUnavailable(fmt.Errorf("write records: %w", row.err))

			require.Equal(t, row.expected, actual)
		})
	}
}
