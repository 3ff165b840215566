export default /* sql */ `
  create table link_codes (
    baker_id uuid primary key references users,
    code text not null unique,
    expires_at timestamptz not null
  );

  create table rider_links (
    baker_id uuid not null references users,
    rider_id uuid not null references users,
    away boolean not null default false,
    created_at timestamptz not null,
    primary key (baker_id, rider_id)
  );
  create index on rider_links (rider_id);

  create table handling_notes (
    order_id uuid primary key references orders,
    instructions text[] not null,
    note text not null
  );
  comment on column handling_notes.instructions is 'HandlingNotes["instructions"]';

  -- The latest "Can't deliver" report of an order. Reassigning the order deletes it.
  create table delivery_failures (
    order_id uuid primary key references orders,
    reason text not null,
    reported_at timestamptz not null
  );
  comment on column delivery_failures.reason is 'DeliveryFailureReason';
`;
