export default [
  'create table home_tiles (ids text not null) strict',
  `create table custom_cards (
    id integer primary key autoincrement,
    name text not null,
    name_ar text,
    source text not null,
    label_ids text not null
  ) strict`,
  'create table demo (opened_on integer not null, filled_to integer not null) strict',
];
