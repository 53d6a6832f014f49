export default [
  `create table imports (
    id integer primary key autoincrement,
    file_name text not null,
    started_at integer not null,
    state text not null,
    percent integer not null,
    layout text not null,
    digest text not null,
    summary text not null,
    journal_size integer not null,
    host text not null,
    pid integer not null,
    seen_at integer not null
  ) strict`,
  `create table import_journal (
    key text not null,
    import_id integer not null,
    said text,
    displaced text,
    primary key (key, import_id)
  ) strict, without rowid`,
  `create table import_days (
    day integer not null,
    branch_id integer not null,
    import_id integer not null,
    primary key (day, branch_id, import_id)
  ) strict, without rowid`,
  'create table imported_branches (id integer primary key references branches (id) on delete cascade) strict',
  'create table imported_brands (id integer primary key references brands (id) on delete cascade) strict',
];
