export default [
  `create table company (
    id text primary key,
    name text not null,
    time_zone text not null,
    logo text
  ) strict`,
  `create table brands (
    id integer primary key autoincrement,
    name text not null,
    name_ar text,
    till_name text not null unique
  ) strict`,
  `create table branches (
    id integer primary key autoincrement,
    brand_id integer not null references brands (id),
    name text not null,
    name_ar text,
    closed_from integer
  ) strict`,
  `create table till_names (
    brand text not null,
    branch text not null,
    branch_id integer not null references branches (id) on delete cascade,
    primary key (branch, brand)
  ) strict`,
  `create table special_days (
    id integer primary key autoincrement,
    name text not null,
    name_ar text,
    first_day integer not null,
    last_day integer not null
  ) strict`,
];
