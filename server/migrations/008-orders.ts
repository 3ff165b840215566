export default /* sql */ `
  create type order_status as enum (
    'pending_payment', 'confirmed', 'baking', 'ready', 'picked_up', 'delivered', 'cancelled'
  );

  create table orders (
    id uuid primary key default gen_random_uuid(),
    number text not null unique,
    quote_id uuid not null unique references quotes,
    conversation_id uuid not null references conversations,
    customer_id uuid not null references users,
    baker_id uuid not null references users,
    rider_id uuid references users,
    design_id uuid references designs on delete set null,
    design_copy_id uuid references design_copies on delete set null,
    price_minor integer not null,
    delivery_fee_minor integer not null,
    total_minor integer not null generated always as (price_minor + delivery_fee_minor) stored,
    delivery_at timestamptz not null,
    quoted_locality jsonb,
    address jsonb,
    status order_status not null default 'pending_payment',
    refunded boolean not null default false,
    cancel_reason text,
    created_at timestamptz not null,
    delivered_at timestamptz,
    -- Null while the order is open.
    closed_at timestamptz
  );
  comment on column orders.quoted_locality is 'Place';
  comment on column orders.address is 'Address';
  create unique index one_open_order on orders (design_id) where closed_at is null;
`;
