-- The length of each synced row as JSON, so that GET /sync can bound a page without reading the rows.
do $$
declare
  synced_table text;
begin
  for synced_table in
    select table_name from information_schema.columns
    where table_schema = current_schema() and column_name = 'sync_audience'
  loop
    execute format('alter table %I add sync_json_length integer not null default 0', synced_table);
  end loop;
end $$;
