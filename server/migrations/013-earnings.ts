export default /* sql */ `
  create table payout_destinations (
    baker_id uuid primary key references users,
    destination jsonb not null,
    changed_at timestamptz not null
  );
  comment on column payout_destinations.destination is 'PayoutDestination';

  create type payout_status as enum ('reserved', 'paid', 'released');

  create table payouts (
    id uuid primary key default gen_random_uuid(),
    number serial unique,
    baker_id uuid not null references users,
    amount_minor bigint not null check (amount_minor > 0),
    -- A snapshot taken at reservation. Null after erasure.
    destination jsonb,
    status payout_status not null default 'reserved',
    bank_reference text unique check ((bank_reference is not null) = (status = 'paid')),
    reserved_at timestamptz not null
  );
  comment on column payouts.destination is 'PayoutDestination';
  create index on payouts (baker_id);
  create unique index one_reserved_payout on payouts (baker_id) where status = 'reserved';

  -- The first payout that included an order. A later complaint can't make it pending again.
  create table payout_orders (
    order_id uuid primary key references orders,
    payout_id uuid not null references payouts
  );
  create index on payout_orders (payout_id);

  create table operator_actions (
    id bigserial primary key,
    command text not null,
    -- The operating system account that ran the command.
    system_user_name text not null,
    -- The id of the order, payout, user or other row that the command addressed.
    subject_id uuid,
    amount_minor bigint,
    created_at timestamptz not null
  );
`;
