create table google_accounts (
  like synced_table_template including all,
  foreign key (household_id) references households on delete cascade,
  member_id uuid not null references members on delete cascade,
  email text not null,
  can_write boolean not null,
  needs_reconnect boolean not null,
  unique (member_id, email)
);
create index on google_accounts (email);

create table calendar_sources (
  like synced_table_template including all,
  foreign key (household_id) references households on delete cascade,
  member_id uuid not null references members on delete cascade,
  provider text not null check (provider in ('device', 'google', 'feed')),
  external_id text not null,
  name text not null,
  shared boolean not null,
  write_target boolean not null,
  busy_only boolean not null,
  is_writable boolean not null,
  color text,
  member_ids uuid[] not null,
  installation_id text,
  google_account_id uuid references google_accounts on delete cascade,
  last_synced_at timestamptz,
  last_error text
);
create index on calendar_sources (member_id);
create index on calendar_sources (google_account_id);

create table events (
  like synced_table_template including all,
  foreign key (household_id) references households on delete cascade,
  source_id uuid references calendar_sources on delete cascade,
  external_id text,
  title text not null,
  start_at timestamptz not null,
  end_at timestamptz not null check (end_at > start_at),
  all_day boolean not null,
  color text,
  member_ids uuid[] not null,
  is_busy boolean not null,
  recurrence_rule text,
  repeat_until date,
  skipped_dates date[] not null,
  replaced_occurrence text,
  deleted_at timestamptz
);
create index on events (source_id);
create index on events (replaced_occurrence) where replaced_occurrence is not null;

-- The tables below are never synced. Columns named encrypted_* are encrypted under SECRET_KEY.

create table google_connections (
  account_id uuid primary key references google_accounts on delete cascade,
  encrypted_refresh_token text not null,
  -- Consecutive temporary failures, and the end of the back-off that they caused.
  failure_count integer not null default 0,
  retry_at timestamptz,
  -- Held by the job that is syncing the account.
  lease_expires_at timestamptz
);

create table calendar_feeds (
  source_id uuid primary key references calendar_sources on delete cascade,
  encrypted_url text not null
);

-- The session that uploads a device calendar whose source names no installation.
create table calendar_upload_sessions (
  source_id uuid primary key references calendar_sources on delete cascade,
  session_id uuid not null references sessions (id) on delete cascade
);
create index on calendar_upload_sessions (session_id);
