package journal

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"

	"mealjot/server/internal/apperror"
)

var pullQuery = buildPullQuery()

// buildPullQuery returns one statement, so that the counter and all tables share a snapshot.
// A user without changes yields one row whose data is null.
func buildPullQuery() string {
	selects := make([]string, len(recordTypes))
	for index, recordType := range recordTypes {
		selects[index] = fmt.Sprintf(
			"(select %d as type_index, version, data from %s where user_id = $1 and version > $2 order by version limit %d)",
			index, recordType.name, maxPageRecordCount+1)
	}
	return fmt.Sprintf(`
		select (select epoch from sync_epoch), sync_version, coalesce(type_index, 0), coalesce(version, 0), data
		from users left join (%s order by version limit %d) as changes on true
		where users.id = $1
		order by version`, strings.Join(selects, " union all "), maxPageRecordCount+1)
}

// Pull returns the first page of the records that changed after the cursor since.
func (s *Service) Pull(ctx context.Context, userID uuid.UUID, since string) (*Page, error) {
	start, err := parseCursor(since)
	if err != nil {
		return nil, err
	}
	page := &Page{arrays: make([][]byte, len(recordTypes))}
	var (
		head            cursor
		typeIndex       int
		version         int64
		data            pgtype.DriverBytes
		pageVersion     int64
		isPageTruncated bool
	)
	rows, _ := s.Pool.Query(ctx, pullQuery, [16]byte(userID), start.version)
	tag, err := pgx.ForEachRow(rows, []any{(*[16]byte)(&head.epoch), &head.version, &typeIndex, &version, &data}, func() error {
		if page.isFull() {
			isPageTruncated = true
		} else if data != nil {
			page.addRecord(typeIndex, data)
			pageVersion = version
		}
		return nil
	})
	if err != nil {
		return nil, fmt.Errorf("read changes: %w", err)
	}
	if tag.RowsAffected() == 0 {
		return nil, errUserMissing
	}
	if since != "" && (start.epoch != head.epoch || start.version > head.version) {
		return nil, apperror.New(apperror.ResyncRequired, "since predates a restore; push and pull every record", "since")
	}
	page.cursor, page.serverTime = head, s.Now()
	if isPageTruncated {
		page.cursor.version, page.remainingCount = pageVersion, head.version-pageVersion
	}
	return page, nil
}
