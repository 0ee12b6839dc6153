-- +goose Up
-- One row. A cursor from another epoch was issued before a restore.
create table sync_epoch (
    is_singleton boolean primary key default true check (is_singleton),
    epoch uuid not null default gen_random_uuid()
);
insert into sync_epoch default values;

-- Every record type has these columns. data is the record as the API returns it. Its type is
-- json because a pull copies it unchanged, whereas jsonb is serialized again on every read.
create table favorites (
    user_id uuid not null,
    id uuid not null,
    version bigint not null,
    updated_at timestamptz not null,
    device_id text collate "C" not null,
    data json not null,
    primary key (user_id, id),
    unique (user_id, version)
);
create table meals (
    like favorites including all,
    photo_path text generated always as (data ->> 'photoPath') stored
);
create index meals_photo_path on meals (user_id, photo_path) where photo_path is not null;
create table weights (like favorites including all);
create table targets (like favorites including all);
create table profiles (like favorites including all);
create table preferences (like favorites including all);
create table consents (like favorites including all);

alter table meals add foreign key (user_id) references users on delete cascade;
alter table favorites add foreign key (user_id) references users on delete cascade;
alter table weights add foreign key (user_id) references users on delete cascade;
alter table targets add foreign key (user_id) references users on delete cascade;
alter table profiles add foreign key (user_id) references users on delete cascade;
alter table preferences add foreign key (user_id) references users on delete cascade;
alter table consents add foreign key (user_id) references users on delete cascade;

-- +goose Down
drop table meals, favorites, weights, targets, profiles, preferences, consents, sync_epoch;
