-- Each synced row also stores its JSON, because building it from the columns is most of the cost of a read.
-- The server writes both. Any other UPDATE leaves sync_version as it is, and a trigger then rebuilds the JSON.
create function build_sync_json(synced_row anyelement) returns text language sql stable as $$
  select '{' || string_agg(format('"%s":%s', key, case
    when atttypid = 'timestamptz'::regtype and value <> 'null'
    then to_jsonb(to_char((value #>> '{}')::timestamptz at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'))
    else value
  end), ',' order by attnum) || '}'
  from jsonb_each(to_jsonb(synced_row))
  join pg_attribute on attrelid = pg_typeof(synced_row)::text::regclass and attname = key
  where not starts_with(key, 'sync_')
$$;

create function rebuild_sync_json() returns trigger language plpgsql as $$
begin
  new.sync_json := build_sync_json(new);
  return new;
end $$;

create procedure add_sync_json_trigger(synced_table regclass) language plpgsql as $$
begin
  execute format(
    'create trigger rebuild_sync_json before update on %s for each row
     when (new.sync_version = old.sync_version) execute function rebuild_sync_json()',
    synced_table
  );
end $$;

do $$
declare
  synced_table text;
begin
  -- ALTER TABLE refuses a table with pending constraint checks.
  set constraints all immediate;
  for synced_table in
    select table_name from information_schema.columns
    where table_schema = current_schema() and column_name = 'sync_audience'
  loop
    execute format('alter table %I drop sync_json_length, add sync_json text', synced_table);
    call add_sync_json_trigger(synced_table::regclass);
    execute format('update %I set sync_json = null', synced_table);
    execute format('alter table %I alter sync_json set not null', synced_table);
  end loop;
end $$;
