export default /* sql */ `
  create table payment_attempts (
    id uuid primary key default gen_random_uuid(),
    order_id uuid not null references orders,
    return_url text not null,
    -- Both are null until the provider's response is recorded.
    provider_ref text unique,
    url text,
    -- False once the link accepts no payment and its captures until then are recorded.
    is_open boolean not null default true,
    created_at timestamptz not null,
    -- Null once polling has ended.
    next_check_at timestamptz
  );
  create index on payment_attempts (order_id);
  create index on payment_attempts (is_open, next_check_at) where next_check_at is not null;

  create table payment_captures (
    id uuid primary key default gen_random_uuid(),
    attempt_id uuid not null references payment_attempts,
    order_id uuid not null references orders,
    provider_ref text not null unique,
    amount_minor integer not null check (amount_minor > 0),
    -- amount_minor less refunds (pending ones included) and chargebacks.
    refundable_minor integer not null check (refundable_minor between 0 and amount_minor),
    -- True for the capture that paid for the order. Any other is refunded in full.
    is_applied boolean not null,
    created_at timestamptz not null
  );
  create index on payment_captures (order_id);
  create unique index one_applied_capture on payment_captures (order_id) where is_applied;

  create type refund_reason as enum (
    'cancellation', 'unapplied_payment', 'overdue', 'baker', 'operator'
  );

  create table refunds (
    id uuid primary key default gen_random_uuid(),
    capture_id uuid not null references payment_captures,
    order_id uuid not null references orders,
    amount_minor integer not null check (amount_minor > 0),
    -- The part that a chargeback returned to the customer before the refund was paid.
    charged_back_minor integer not null default 0 check (charged_back_minor between 0 and amount_minor),
    due_minor integer not null generated always as (amount_minor - charged_back_minor) stored,
    reason refund_reason not null,
    -- Idempotency key of the attempt in flight. Null before it and after a definite failure.
    attempt_id uuid,
    provider_ref text unique,
    failure_count integer not null default 0,
    -- Provider calls since the last recorded result.
    unresolved_call_count integer not null default 0,
    -- Set if the operator paid the refund outside the provider.
    bank_reference text unique,
    created_at timestamptz not null,
    next_check_at timestamptz not null,
    completed_at timestamptz
  );
  create index on refunds (order_id);
  create index on refunds (next_check_at) where completed_at is null;

  create table chargebacks (
    id uuid primary key default gen_random_uuid(),
    capture_id uuid not null references payment_captures,
    dispute_ref text not null unique,
    amount_minor integer not null check (amount_minor > 0),
    created_at timestamptz not null
  );
  create index on chargebacks (capture_id);

  create type ledger_account as enum (
    'gateway', 'bank', 'baker', 'refunds_payable', 'commission', 'gateway_fees', 'chargeback_losses'
  );
  create type ledger_entry_kind as enum (
    'capture', 'gateway_fee', 'commission', 'commission_reversal',
    'refund', 'refund_settlement', 'chargeback', 'payout'
  );

  -- The entries that share kind and source_id form one posting.
  create table ledger_entries (
    id bigserial primary key,
    kind ledger_entry_kind not null,
    -- The id of the capture, refund, chargeback or payout.
    source_id uuid not null,
    account ledger_account not null,
    baker_id uuid references users check ((baker_id is not null) = (account = 'baker')),
    order_id uuid references orders,
    -- Credits are positive and debits negative.
    amount_minor bigint not null check (amount_minor <> 0),
    created_at timestamptz not null,
    unique (source_id, kind, account)
  );
  -- A baker's entries are scattered over the table, so her sums read only this index.
  create index on ledger_entries (baker_id, created_at, source_id)
    include (kind, order_id, amount_minor) where baker_id is not null;
  create index on ledger_entries (order_id);

  create function reject_ledger_change() returns trigger language plpgsql as $$
  begin
    raise exception 'ledger_entries is append-only: % is not allowed', tg_op;
  end $$;
  create trigger ledger_is_append_only before update or delete or truncate on ledger_entries
    for each statement execute function reject_ledger_change();

  create function check_posting_balance() returns trigger language plpgsql as $$
  begin
    if exists (select from inserted group by source_id, kind having sum(amount_minor) <> 0) then
      raise exception 'amount_minor must sum to 0 for each (source_id, kind)';
    end if;
    return null;
  end $$;
  create trigger ledger_is_balanced after insert on ledger_entries
    referencing new table as inserted
    for each statement execute function check_posting_balance();
`;
