-- +goose Up
create table users (
    id uuid primary key default gen_random_uuid(),
    -- Both are null for an account that signs in with Apple.
    email text unique,
    password_hash text,
    birth_year integer not null,
    free_estimate_used boolean not null default false,
    pro_plan text check (pro_plan in ('monthly', 'yearly')),
    pro_expires_at timestamptz,
    -- The last version given to one of the user's journal records.
    sync_version bigint not null default 0,
    created_at timestamptz not null default now()
);

create table sessions (
    id uuid primary key default gen_random_uuid(),
    user_id uuid not null references users on delete cascade,
    expires_at timestamptz not null
);
create index sessions_user_id on sessions (user_id);

-- A trigger covers every way to end a session, cascades included.
-- +goose StatementBegin
create function notify_session_revoked() returns trigger language plpgsql as $$
begin
    perform pg_notify('session_revoked', old.user_id || ' ' || old.id);
    return null;
end
$$;
-- +goose StatementEnd

create trigger session_revoked after delete on sessions
for each row execute function notify_session_revoked();

-- Distinguishes a deleted account from one that a restore lost. user_id_hash is the SHA-256
-- of the ID's 16 bytes, kept until the account's last token expires.
create table deleted_accounts (
    user_id_hash bytea primary key,
    expires_at timestamptz not null
);

-- +goose Down
drop table deleted_accounts, sessions, users;
drop function notify_session_revoked;
