package journal

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"mealjot/server/internal/apperror"
	"mealjot/server/internal/openapi"
)

// errUserMissing means that the account was deleted after the request was authenticated.
var errUserMissing = apperror.New(apperror.Unauthorized, "account no longer exists")

type recordKey struct {
	table openapi.RecordType
	id    uuid.UUID
}

// storedRecords maps a record to its stored JSON.
type storedRecords map[recordKey][]byte

// The update locks the user's row until the commit, so that versions commit in order.
const upsertTemplate = `
	with counter as (
		update users set sync_version = sync_version + cardinality($3::uuid[]) where id = $1
		returning sync_version - cardinality($3::uuid[]) as previous_version
	)
	insert into %s as stored (user_id, id, version, updated_at, device_id, data)
	select $1, pushed.id, previous_version + pushed.position, pushed.updated_at, $2, pushed.data
	from counter, unnest($3::uuid[], $4::timestamptz[], $5::json[]) with ordinality as pushed (id, updated_at, data, position)
	on conflict (user_id, id) do update
	set version = excluded.version, updated_at = excluded.updated_at, device_id = excluded.device_id, data = excluded.data
	where (excluded.updated_at, excluded.device_id) > (stored.updated_at, stored.device_id)
	returning id`

// writeRecords upserts groups in one transaction, and returns the records that it wrote.
func (s *Service) writeRecords(ctx context.Context, userID uuid.UUID, deviceID string, groups []candidateGroup) (storedRecords, error) {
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
		query := batch.Queue(fmt.Sprintf(upsertTemplate, group.table), [16]byte(userID), deviceID, ids, updateTimes, documents)
		query.Query(func(rows pgx.Rows) error {
			var id [16]byte
			_, err := pgx.ForEachRow(rows, []any{&id}, func() error {
				written[recordKey{group.table, id}] = latest[id].data
				return nil
			})
			return err
		})
	}
	if err := s.Pool.SendBatch(ctx, &batch).Close(); err != nil {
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
func (s *Service) readRecords(ctx context.Context, userID uuid.UUID, groups []candidateGroup) (storedRecords, error) {
	stored := storedRecords{}
	var batch pgx.Batch
	for _, group := range groups {
		ids := make([]uuid.UUID, len(group.candidates))
		for index, candidate := range group.candidates {
			ids[index] = candidate.id
		}
		query := batch.Queue(fmt.Sprintf("select id, data from %s where user_id = $1 and id = any($2)", group.table), userID, ids)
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
	if err := s.Pool.SendBatch(ctx, &batch).Close(); err != nil {
		return nil, fmt.Errorf("read conflicting records: %w", err)
	}
	return stored, nil
}
