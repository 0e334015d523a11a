create table delivery_receipts (
  like synced_table_template including all,
  foreign key (household_id) references households on delete cascade,
  confirmed_version bigint not null
);

create table inbox_notices (
  like synced_table_template including all,
  foreign key (household_id) references households on delete cascade,
  recipient_id uuid not null,
  kind text not null check (kind in ('tasks_reassigned')),
  task_count integer not null
);

-- Reminders that a fallback job has dealt with, so that no other job sends one again.
create table handled_reminders (
  task_id uuid not null references tasks on delete cascade,
  member_id uuid not null,
  remind_at timestamptz not null,
  primary key (task_id, member_id, remind_at)
);
