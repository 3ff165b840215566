export default /* sql */ `
  create type quote_status as enum (
    'open', 'accepted', 'declined', 'expired', 'withdrawn', 'closed'
  );

  create table quotes (
    id uuid primary key,
    conversation_id uuid not null references conversations,
    design_copy_id uuid references design_copies on delete set null,
    description text not null default '',
    weight_kg double precision,
    food_safety jsonb,
    is_collection boolean not null default false,
    price_minor integer not null check (price_minor > 0),
    delivery_fee_minor integer not null check (delivery_fee_minor >= 0),
    total_minor integer not null generated always as (price_minor + delivery_fee_minor) stored,
    delivery_at timestamptz not null,
    locality jsonb,
    status quote_status not null default 'open',
    sent_at timestamptz not null,
    expires_at timestamptz not null,
    reminded_at timestamptz,
    check (not is_collection or (delivery_fee_minor = 0 and locality is null))
  );
  comment on column quotes.food_safety is 'FoodSafety';
  comment on column quotes.locality is 'Place';
  create unique index one_open_quote on quotes (conversation_id) where status = 'open';
  create index on quotes (expires_at) where status = 'open';
  create index on quotes (conversation_id, sent_at);
  create index on quotes (design_copy_id);

  alter table messages add foreign key (quote_id) references quotes;
`;
