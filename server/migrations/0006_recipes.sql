create table recipes (
  like synced_table_template including all,
  foreign key (household_id) references households on delete cascade,
  title text not null,
  source_url text,
  servings integer,
  ingredients jsonb not null,
  steps text[] not null,
  imported boolean not null,
  -- No foreign key: a recipe saves even when its image is gone.
  image_id uuid,
  deleted_at timestamptz
);

create table import_quotas (
  like synced_table_template including all,
  foreign key (household_id) references households on delete cascade,
  month text not null,
  count integer not null,
  unique (household_id, month)
);

-- JPEG images, encoded by the server.
create table media (
  id uuid primary key default gen_random_uuid(),
  household_id uuid not null references households on delete cascade,
  content bytea not null,
  content_hash bytea not null generated always as (sha256(content)) stored,
  uploaded_at timestamptz not null,
  unique (household_id, content_hash)
);

-- Binds each store subscription to the first household that presented it.
create table purchases (
  subscription_id text primary key,
  household_id uuid not null references households on delete cascade,
  proof text not null,
  expires_at timestamptz not null
);
create index on purchases (household_id);
create index on purchases (expires_at);
