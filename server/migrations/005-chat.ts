export default /* sql */ `
  create table conversations (
    id uuid primary key default gen_random_uuid(),
    customer_id uuid not null references users,
    baker_id uuid not null references users,
    design_id uuid references designs on delete set null,
    last_number integer not null default 0,
    last_message_at timestamptz not null
  );

  create type message_type as enum ('text', 'image', 'design', 'quote');

  create table messages (
    id uuid primary key,
    conversation_id uuid not null references conversations,
    number integer not null,
    sender_id uuid not null references users,
    type message_type not null,
    body text not null default '',
    image_id uuid references images,
    design_copy_id uuid references design_copies on delete set null,
    wanted_at timestamptz,
    wanted_in jsonb,
    quote_id uuid,
    sent_at timestamptz not null,
    read_at timestamptz,
    unique (conversation_id, number)
  );
  comment on column messages.wanted_in is 'Place';
`;
