export default /* sql */ `
  create type quote_status as enum ('open', 'accepted', 'declined', 'expired');

  create table quotes (
    id uuid primary key,
    conversation_id uuid not null references conversations,
    design_copy_id uuid references design_copies on delete set null,
    price_minor integer not null check (price_minor > 0),
    delivery_fee_minor integer not null check (delivery_fee_minor >= 0),
    delivery_at timestamptz not null,
    locality jsonb,
    status quote_status not null default 'open',
    sent_at timestamptz not null,
    expires_at timestamptz not null
  );
  comment on column quotes.locality is 'Place';
  create unique index one_open_quote on quotes (conversation_id) where status = 'open';

  alter table messages add foreign key (quote_id) references quotes;
`;
