-- +goose Up
-- A row without items reserves the free estimate during the AI call. A row with items keeps the
-- result for a retry whose request_id and input match request_hash.
create table free_estimates (
    user_id uuid primary key references users on delete cascade,
    request_hash bytea not null,
    items jsonb,
    expires_at timestamptz not null
);

-- Every photo that may exist in the photo store. A row is written before its file.
create table photos (
    user_id uuid not null references users on delete cascade,
    path text not null,
    -- Null while a meal refers to the photo.
    unreferenced_since timestamptz,
    primary key (user_id, path)
);
create index photos_unreferenced_since on photos (unreferenced_since) where unreferenced_since is not null;

-- Deleted accounts whose photos may still be in the photo store.
create table pending_photo_purges (
    user_id uuid primary key,
    requested_at timestamptz not null
);

-- +goose Down
drop table free_estimates, photos, pending_photo_purges;
