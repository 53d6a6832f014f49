export default [
  `create table labels (
    id integer primary key autoincrement,
    dimension integer not null,
    folded text not null,
    name text not null,
    unique (dimension, folded)
  ) strict`,
  `create table sales (
    key text not null primary key,
    branch_id integer not null references branches (id),
    at integer not null,
    day integer not null,
    minute integer not null,
    total integer not null,
    voided integer not null,
    parts text not null,
    received_at integer not null,
    import_id integer
  ) strict`,
  'create index sales_by_minute on sales (day, branch_id, minute, voided, total)',
  `create table rollups (
    period integer not null,
    branch_id integer not null,
    dimension integer not null,
    key integer not null,
    amount integer not null,
    quantity integer not null,
    records integer not null,
    primary key (period, dimension, branch_id, key)
  ) strict, without rowid`,
  `create table trading_days (
    block integer not null,
    branch_id integer not null references branches (id) on delete cascade,
    sold integer not null,
    sold_late integer not null,
    primary key (block, branch_id)
  ) strict, without rowid`,
  `create table branch_feeds (
    branch_id integer primary key references branches (id) on delete cascade,
    first_day integer,
    first_minute integer,
    live integer not null default 0,
    covered text not null default '[]',
    unfinished text not null default '[]'
  ) strict`,
  `create table import_spans (
    import_id integer not null,
    branch_id integer not null references branches (id) on delete cascade,
    first_day integer not null,
    last_day integer not null,
    last_minute integer not null,
    finished integer not null,
    primary key (branch_id, import_id)
  ) strict`,
];
