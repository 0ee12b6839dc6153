package journal

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5"

	"mealjot/server/internal/account"
	"mealjot/server/internal/apperror"
)

// A page, the leading row without a record, and one record that shows whether more follow.
var pullQuery = fmt.Sprintf("select * from pull_changes($1, $2) order by record_version limit %d", maxPageRecordCount+2)

// Pull returns the first page of the records that changed after the cursor since. It takes one
// database round trip, which also checks that session is active.
func (s *Service) Pull(ctx context.Context, session account.Session, since string) (*Page, error) {
	start, err := parseCursor(since)
	if err != nil {
		return nil, err
	}
	page := &Page{records: map[string][][]byte{}, serverTime: s.now()}
	var (
		head     cursor
		typeName string
		version  int64
		data     []byte
		hasMore  bool
	)
	rows, _ := s.pool.Query(ctx, pullQuery, [16]byte(session.ID), start.version)
	tag, err := pgx.ForEachRow(rows, []any{(*[16]byte)(&head.epoch), &head.version, &typeName, &version, &data}, func() error {
		if page.isFull() {
			hasMore = true
		} else if data != nil {
			page.addRecord(typeName, data)
			page.cursor.version = version
		}
		return nil
	})
	if err != nil {
		return nil, fmt.Errorf("read changes: %w", err)
	}
	if tag.RowsAffected() == 0 {
		return nil, s.accounts.ExplainEndedSession(ctx, session)
	}
	if since != "" && (start.epoch != head.epoch || start.version > head.version) {
		return nil, apperror.New(apperror.ResyncRequired, "since predates a restore; push and pull every record", "since")
	}
	page.cursor.epoch = head.epoch
	if !hasMore {
		page.cursor.version = head.version
	}
	page.remainingCount = head.version - page.cursor.version
	return page, nil
}
