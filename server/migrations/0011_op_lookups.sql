-- Until a table has statistics its indexes cost the same, and the planner takes the newest. That was the sync index,
-- which reads all of a household's names to find one.
alter table shopping_names
  drop constraint shopping_names_name_key_household_id_key,
  add unique (name_key, household_id);

-- The check cost a query for each op, and the statement that writes the ledger has already locked the household's
-- change log. deleteHousehold erases the ledger.
alter table op_ledger drop constraint op_ledger_household_id_fkey;
