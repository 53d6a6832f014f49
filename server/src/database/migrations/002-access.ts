export default [
  `create table setup_links (
    token_hash text primary key,
    expires_at integer not null
  ) strict`,
  `create table office_account (
    email text primary key,
    password_hash text not null
  ) strict`,
  `create table office_sessions (
    token_hash text primary key,
    expires_at integer not null
  ) strict`,
  `create table staff (
    id text primary key,
    name text not null,
    pin_hash text not null,
    otp_secret text,
    otp_last_step integer not null default 0,
    failures integer not null default 0,
    locked_until integer not null default 0,
    active integer not null default 1,
    created_at integer not null
  ) strict`,
  `create table pairing_codes (
    code_hash text primary key,
    staff_id text not null references staff (id),
    device_id text not null,
    used integer not null default 0,
    expires_at integer not null
  ) strict`,
  `create table devices (
    id text primary key,
    staff_id text not null references staff (id),
    name text not null,
    key_hash text not null unique,
    otp_due_by integer not null default 0,
    paired_at integer not null,
    last_seen_at integer not null,
    revoked_at integer
  ) strict`,
  `create table phone_sessions (
    token_hash text primary key,
    device_id text not null references devices (id),
    expires_at integer not null
  ) strict`,
  `create table integration_keys (
    id text primary key,
    name text not null,
    key_hash text not null unique,
    created_at integer not null,
    revoked_at integer,
    last_success_at integer not null default 0,
    last_refusal_at integer not null default 0,
    last_refusal text
  ) strict`,
  `create table wrong_tries (
    kind text not null,
    network text not null,
    tries integer not null,
    expires_at integer not null,
    primary key (kind, network)
  ) strict`,
  `create table security_events (
    id integer primary key autoincrement,
    at integer not null,
    kind text not null,
    staff_name text,
    device_name text,
    address text
  ) strict`,
];
