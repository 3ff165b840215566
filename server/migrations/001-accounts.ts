export default /* sql */ `
  create type role as enum ('customer', 'baker', 'delivery');
  create type language as enum ('en', 'hi');

  -- An erased user keeps a row with nothing personal in it, so that orders keep their parties.
  create table users (
    id uuid primary key default gen_random_uuid(),
    role role not null,
    email text,
    email_confirmed_at timestamptz,
    password_hash text,
    name text,
    phone text,
    language language not null default 'en',
    created_at timestamptz not null,
    suspended_at timestamptz,
    deletion_requested_at timestamptz,
    erased_at timestamptz,
    takes_new_business boolean not null generated always as (
      suspended_at is null and deletion_requested_at is null and erased_at is null
    ) stored,
    check ((email is null) = (erased_at is not null))
  );
  -- Partial, so that PostgreSQL doesn't count email as a key. An update of a key waits for the
  -- key-share lock that each of the user's writes holds, and can deadlock with them.
  create unique index on users (email) where email is not null;
  create index on users (deletion_requested_at)
    where deletion_requested_at is not null and erased_at is null;

  create table sessions (
    id uuid primary key default gen_random_uuid(),
    token_hash bytea not null unique,
    user_id uuid not null references users,
    last_used_at timestamptz not null
  );
  create index on sessions (user_id);
  create index on sessions (last_used_at);

  create table email_codes (
    user_id uuid primary key references users,
    code_hash text not null,
    expires_at timestamptz not null
  );

  -- The layout that rate-limiter-flexible expects.
  create table rate_limits (
    key varchar(255) primary key,
    points integer not null default 0,
    expire bigint
  );
`;
