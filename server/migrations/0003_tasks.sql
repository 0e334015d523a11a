create table tasks (
  like synced_table_template including all,
  foreign key (household_id) references households on delete cascade,
  title text not null,
  notes text not null,
  assignee_id uuid not null,
  assigned_by uuid,
  rotation_member_ids uuid[] not null,
  created_by uuid not null,
  due_at timestamptz,
  remind_offset_min integer,
  recurrence_rule text,
  recurrence_anchor_at timestamptz,
  is_maintenance boolean not null,
  category text,
  status text not null check (status in ('open', 'done', 'snoozed')),
  snoozed_until timestamptz,
  snooze_ended_at timestamptz,
  delivery_version bigint not null,
  deleted_at timestamptz
);
create index on tasks (household_id, snoozed_until) where snoozed_until is not null;
create index on tasks (assignee_id, delivery_version) where delivery_version > 0;

create table task_completions (
  like synced_table_template including all,
  foreign key (household_id) references households on delete cascade,
  task_id uuid not null references tasks on delete cascade,
  completed_by uuid not null,
  completed_at timestamptz not null,
  occurrence_due_at timestamptz,
  note text not null,
  is_latest boolean not null,
  is_pinned boolean not null,
  transition jsonb,
  -- Deferrable, because one statement may replace an occurrence's completion.
  unique (task_id, occurrence_due_at) deferrable
);
create index on task_completions (task_id, is_latest);
