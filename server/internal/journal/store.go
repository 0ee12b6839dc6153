package journal

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"mealjot/server/internal/account"
	"mealjot/server/internal/openapi"
)

type recordKey struct {
	table openapi.RecordType
	id    uuid.UUID
}

// storedRecords maps a record to its stored JSON.
type storedRecords map[recordKey][]byte

// The update locks the user's row until the commit, so that versions commit in order. For an
// ended session it matches no row, and nothing is written.
const upsertTemplate = `
	with counter as (
		update users set
			sync_version = sync_version + cardinality($3::uuid[]),
			type_versions = type_versions || jsonb_build_object('%[1]s', sync_version + cardinality($3::uuid[]))
		where id = (select user_id from sessions where id = $1)
		returning id as user_id, sync_version - cardinality($3::uuid[]) as previous_version
	)
	insert into %[1]s as stored (user_id, id, version, updated_at, device_id, data)
	select user_id, pushed.id, previous_version + pushed.position, pushed.updated_at, $2, pushed.data
	from counter, unnest($3::uuid[], $4::timestamptz[], $5::json[]) with ordinality as pushed (id, updated_at, data, position)
	on conflict (user_id, id) do update
	set version = excluded.version, updated_at = excluded.updated_at, device_id = excluded.device_id, data = excluded.data
	where (excluded.updated_at, excluded.device_id) > (stored.updated_at, stored.device_id)
	returning id`

const selectTemplate = "select id, data from %s where user_id = (select user_id from sessions where id = $1) and id = any($2)"

// writeRecords upserts groups in one transaction, and returns the records that it wrote.
func (s *Service) writeRecords(ctx context.Context, session account.Session, deviceID string, groups []candidateGroup) (storedRecords, error) {
	written := storedRecords{}
	var batch pgx.Batch
	for _, group := range groups {
		latest := selectLatest(group.candidates)
		ids := make([][16]byte, 0, len(latest))
		updateTimes := make([]time.Time, 0, len(latest))
		documents := make([][]byte, 0, len(latest))
		for _, record := range latest {
			ids, updateTimes, documents = append(ids, record.id), append(updateTimes, record.updatedAt), append(documents, record.data)
		}
		query := batch.Queue(fmt.Sprintf(upsertTemplate, group.table), [16]byte(session.ID), deviceID, ids, updateTimes, documents)
		query.Query(func(rows pgx.Rows) error {
			var id [16]byte
			_, err := pgx.ForEachRow(rows, []any{&id}, func() error {
				written[recordKey{group.table, id}] = latest[id].data
				return nil
			})
			return err
		})
	}
	if err := s.pool.SendBatch(ctx, &batch).Close(); err != nil {
		return nil, fmt.Errorf("write records: %w", err)
	}
	return written, nil
}

// selectLatest keeps one record for each ID, because an upsert cannot change a row twice.
func selectLatest(candidates []candidate) map[uuid.UUID]record {
	latest := make(map[uuid.UUID]record, len(candidates))
	for _, candidate := range candidates {
		if previous, exists := latest[candidate.id]; !exists || candidate.updatedAt.After(previous.updatedAt) {
			latest[candidate.id] = candidate.record
		}
	}
	return latest
}

// readRecords returns the stored records that have the IDs of the candidates in groups.
func (s *Service) readRecords(ctx context.Context, session account.Session, groups []candidateGroup) (storedRecords, error) {
	stored := storedRecords{}
	var batch pgx.Batch
	for _, group := range groups {
		ids := make([]uuid.UUID, len(group.candidates))
		for index, candidate := range group.candidates {
			ids[index] = candidate.id
		}
		query := batch.Queue(fmt.Sprintf(selectTemplate, group.table), session.ID, ids)
		query.Query(func(rows pgx.Rows) error {
			var id uuid.UUID
			var data []byte
			_, err := pgx.ForEachRow(rows, []any{&id, &data}, func() error {
				stored[recordKey{group.table, id}] = data
				return nil
			})
			return err
		})
	}
	if err := s.pool.SendBatch(ctx, &batch).Close(); err != nil {
		return nil, fmt.Errorf("read conflicting records: %w", err)
	}
	return stored, nil
}
