export default [
  `create table assistant_answers (
    id text primary key,
    device_id text not null,
    staff_name text not null,
    question text not null,
    answer text not null,
    understood text,
    asked_at integer not null,
    flagged_at integer,
    keep_until integer not null
  ) strict`,
  'create index assistant_answers_by_age on assistant_answers (keep_until)',
];
