create table shopping_items (
  like synced_table_template including all,
  foreign key (household_id) references households on delete cascade,
  name text not null,
  quantity text,
  aisle text not null,
  done boolean not null,
  recipe_id uuid,
  added_by uuid not null,
  deleted_at timestamptz,
  log jsonb not null,
  match_key text,
  merged_into uuid,
  relisted_at timestamptz
);
-- Only the last few items of a name have a match_key, so this index does not grow with history.
create index on shopping_items (match_key, household_id) where match_key is not null;

create table shopping_names (
  like synced_table_template including all,
  foreign key (household_id) references households on delete cascade,
  name_key text not null,
  name text not null,
  add_count integer not null,
  aisle text,
  unique (name_key, household_id)
);

create table aisle_orders (
  like synced_table_template including all,
  foreign key (household_id) references households on delete cascade,
  aisles text[] not null,
  check (household_id = id)
);
