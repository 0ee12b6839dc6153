-- +goose Up
-- The code is not stored: it is derived from nonce and the server's token secret.
create table password_resets (
    user_id uuid primary key references users on delete cascade,
    nonce uuid not null,
    attempt_count integer not null,
    -- Null once the email is sent.
    send_after timestamptz,
    expires_at timestamptz not null
);

create table apple_identities (
    subject text primary key,
    user_id uuid not null unique references users on delete cascade,
    refresh_token text not null
);

-- Kept until the identity token that carried the nonce expires.
create table used_apple_nonces (
    nonce_hash text primary key,
    expires_at timestamptz not null
);

-- Refresh tokens of deleted accounts that Apple has not revoked yet.
create table pending_apple_revocations (
    id bigint primary key generated always as identity,
    refresh_token text not null
);

-- +goose Down
drop table password_resets, apple_identities, used_apple_nonces, pending_apple_revocations;
