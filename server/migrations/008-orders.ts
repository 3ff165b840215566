export default /* sql */ `
  -- Declared in lifecycle order, so sorting an order's history by status is chronological.
  create type order_status as enum (
    'pending_payment', 'confirmed', 'baking', 'ready', 'picked_up', 'delivered', 'cancelled'
  );
  create type order_actor as enum ('customer', 'baker', 'delivery', 'system', 'operator');

  -- Digits only, so that a number can be dictated in any language.
  create sequence order_numbers start 10001;

  create table orders (
    id uuid primary key default gen_random_uuid(),
    number text not null unique default nextval('order_numbers')::text,
    quote_id uuid not null unique references quotes,
    conversation_id uuid not null references conversations,
    customer_id uuid not null references users,
    baker_id uuid not null references users,
    rider_id uuid references users,
    design_id uuid references designs on delete set null,
    design_copy_id uuid references design_copies on delete set null,
    -- Overrides the design copy's message after an accepted change.
    cake_message text,
    -- The number at the time of sale, for the receipt.
    baker_fssai_number text,
    price_minor integer not null,
    delivery_fee_minor integer not null,
    total_minor integer not null generated always as (price_minor + delivery_fee_minor) stored,
    commission_minor integer not null check (commission_minor between 0 and price_minor),
    delivery_at timestamptz not null,
    is_collection boolean not null default false,
    quoted_locality jsonb,
    address jsonb,
    status order_status not null default 'pending_payment',
    -- Stays true after a cancellation or a refund.
    is_paid boolean not null default false,
    refunded boolean not null default false,
    cancel_reason text,
    -- The party who must answer the open row of order_changes. Denormalized for the order lists.
    change_responder_id uuid check (change_responder_id in (customer_id, baker_id)),
    ready_photo_id uuid references images,
    delivery_photo_id uuid references images,
    created_at timestamptz not null,
    delivered_at timestamptz,
    -- Null while the order is open.
    closed_at timestamptz,
    due_reminder_sent_at timestamptz,
    overdue_alert_sent_at timestamptz,
    -- The status that lists filter and count by. It keeps refunded orders out of active columns.
    list_status order_status not null generated always as (
      case when refunded and status <> 'delivered' then 'cancelled' else status end
    ) stored,
    -- Ascending, it yields open orders (below 1e14), then closed orders newest first (above 1e14).
    -- An open order sorts by its due time, or by its creation time while it awaits payment.
    -- Every list is therefore one index range scan.
    sort_key double precision not null generated always as (
      case when status = 'pending_payment'
        then 1000 * extract(epoch from created_at - timestamptz 'epoch')
      when closed_at is null
        then 1000 * extract(epoch from delivery_at - timestamptz 'epoch')
        else 2e14 - 1000 * extract(epoch from closed_at - timestamptz 'epoch')
      end
    ) stored,
    check ((closed_at is not null) = (refunded or status in ('delivered', 'cancelled'))),
    check (not is_collection or (rider_id is null and address is null))
  );
  comment on column orders.quoted_locality is 'Place';
  comment on column orders.address is 'Address';
  create unique index one_open_order on orders (design_id) where closed_at is null;
  create index on orders (customer_id, sort_key, id);
  create index on orders (baker_id, sort_key, id);
  create index on orders (baker_id, list_status, sort_key, id);
  create index on orders (baker_id, delivery_at) where list_status <> 'cancelled';
  create index on orders (rider_id, sort_key, id) where rider_id is not null;
  create index on orders (delivery_at) where closed_at is null;
  -- These three hold only the rows that a sweep has yet to process.
  create index on orders (delivery_at) where closed_at is null and due_reminder_sent_at is null;
  create index on orders (created_at) where status = 'pending_payment';
  create index on orders (id) where status = 'cancelled' and is_paid and not refunded;
  create index on orders (conversation_id);
  create index on orders (design_id);
  create index on orders (design_copy_id);
  create index on orders (ready_photo_id) where ready_photo_id is not null;
  create index on orders (delivery_photo_id) where delivery_photo_id is not null;

  create table order_history (
    order_id uuid not null references orders,
    status order_status not null,
    actor order_actor not null,
    actor_id uuid references users,
    created_at timestamptz not null,
    primary key (order_id, status)
  );

  create type change_status as enum ('open', 'accepted', 'declined', 'withdrawn', 'expired');

  -- Rows are written under the lock of their order.
  create table order_changes (
    id uuid primary key,
    order_id uuid not null references orders,
    proposer_id uuid not null references users,
    status change_status not null default 'open',
    -- The keys of old_values and new_values. It is kept when erasure empties those.
    fields text[] not null,
    old_values jsonb not null,
    new_values jsonb not null,
    created_at timestamptz not null,
    resolved_at timestamptz,
    check ((status = 'open') = (resolved_at is null))
  );
  comment on column order_changes.fields is 'ChangeField[]';
  comment on column order_changes.old_values is 'ChangeValues';
  comment on column order_changes.new_values is 'ChangeValues';
  create unique index one_open_change on order_changes (order_id) where status = 'open';
  create index on order_changes (order_id, created_at);
  create index on order_changes (proposer_id);
`;
