-- Holds no rows. Each synced table copies these columns and indexes with LIKE.
-- Columns named sync_* steer GET /sync and are never sent to phones.
create table synced_table_template (
  id uuid primary key,
  household_id uuid not null,
  created_at timestamptz not null,
  updated_at timestamptz not null,
  field_stamps jsonb not null,
  sync_version bigint not null,
  sync_audience text not null,
  sync_expires_at timestamptz not null
);
create index on synced_table_template (household_id, sync_version);

create table households (
  like synced_table_template including all,
  name text not null,
  owner_id uuid not null,
  plan text not null check (plan in ('free', 'premium')),
  plan_expires_at timestamptz,
  time_zone text not null,
  former_member_ids uuid[] not null,
  check (household_id = id)
);

create table members (
  like synced_table_template including all,
  foreign key (household_id) references households on delete cascade,
  user_id uuid references users,
  display_name text not null,
  role text not null check (role in ('owner', 'adult', 'child')),
  color text not null,
  push_enabled boolean not null,
  reminder_fallback boolean not null,
  unique (user_id, household_id)
);

create table invites (
  like synced_table_template including all,
  foreign key (household_id) references households on delete cascade,
  code text not null unique,
  role text not null check (role in ('adult', 'child')),
  member_id uuid,
  created_by uuid not null,
  expires_at timestamptz not null,
  status text not null check (status in ('pending', 'used', 'expired', 'revoked'))
);

-- Every write to a household updates its row here, so versions rise in commit order.
create table change_logs (
  household_id uuid primary key references households on delete cascade deferrable initially deferred,
  version bigint not null default 0,
  pruned_version bigint not null default 0,
  epoch text not null default left(md5(gen_random_uuid()::text), 12)
);

create table tombstones (
  household_id uuid not null references households on delete cascade,
  table_name text not null,
  id uuid not null,
  sync_version bigint not null,
  created_at timestamptz not null default now(),
  primary key (household_id, sync_version)
);

-- The result of every op, written with its effects, so that a repeat changes nothing.
create table op_ledger (
  id uuid not null,
  household_id uuid not null references households on delete cascade,
  member_id uuid not null,
  sync_version bigint not null,
  status smallint not null,
  error jsonb,
  primary key (id, household_id)
);
create index on op_ledger (household_id, member_id, sync_version);
