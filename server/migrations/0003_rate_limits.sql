-- +goose Up
-- Keys are hashed because they contain email and IP addresses.
create table rate_limits (
    key_hash bytea primary key,
    attempt_count integer not null,
    expires_at timestamptz not null
);

-- +goose Down
drop table rate_limits;
