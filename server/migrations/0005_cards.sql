create table loyalty_cards (
  like synced_table_template including all,
  foreign key (household_id) references households on delete cascade,
  store_name text not null,
  number text not null,
  format text not null check (format in ('EAN13', 'UPC_A', 'CODE128', 'QR', 'other')),
  color text not null,
  deleted_at timestamptz
);
