export default [
  `create table costs (
    id integer primary key autoincrement,
    record_id text unique,
    branch_id integer references branches (id),
    day integer not null,
    category text not null,
    amount integer not null
  ) strict`,
  'create index costs_by_day on costs (day, id, branch_id, category, amount)',
  `create table inbox_items (
    sequence integer primary key autoincrement,
    id text not null unique,
    kind text not null,
    branch_id integer references branches (id),
    created_at integer not null,
    stars integer,
    revision integer not null,
    unread integer not null,
    status text not null,
    handled_reason text,
    handled_by text,
    handled_at integer,
    approval text,
    decided_at integer,
    content text not null
  ) strict`,
  'create index inbox_by_time on inbox_items (created_at, sequence)',
  'create index inbox_by_kind on inbox_items (kind, created_at, sequence, status, branch_id, stars)',
  'create index inbox_by_status on inbox_items (status, created_at, sequence, kind, branch_id)',
  'create index inbox_by_approval on inbox_items (approval, created_at, sequence)',
  'create index inbox_unread on inbox_items (unread) where unread = 1',
];
