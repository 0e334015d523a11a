create table users (
  id uuid primary key default gen_random_uuid(),
  email text unique,
  -- In E.164 form.
  phone text unique,
  -- For messages that the server sends on its own.
  language text not null default 'en',
  created_at timestamptz not null default now(),
  check (num_nonnulls(email, phone) = 1)
);

create table google_identities (
  subject text primary key,
  user_id uuid not null references users on delete cascade
);
create index on google_identities (user_id);

create table sessions (
  id uuid primary key default gen_random_uuid(),
  token_hash text not null unique,
  user_id uuid not null references users on delete cascade,
  language text not null default 'en',
  expires_at timestamptz not null
);
create index on sessions (user_id);

create table sign_in_codes (
  address_hash text primary key,
  code_hash text not null,
  attempt_count integer not null default 0,
  expires_at timestamptz not null
);

-- The layout that rate-limiter-flexible expects.
create table rate_limits (
  key varchar(255) primary key,
  points integer not null default 0,
  expire bigint
);
