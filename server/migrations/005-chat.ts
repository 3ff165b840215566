export default /* sql */ `
  create type request_status as enum ('none', 'pending', 'quoted', 'rejected', 'closed');

  -- Combining marks can make a valid name longer than the 2,704 bytes of a btree index row.
  create function to_inbox_search_name(name text) returns text language sql immutable
    return left(lower(name), 600);

  create table conversations (
    id uuid primary key default gen_random_uuid(),
    customer_id uuid not null references users,
    -- Denormalized from users.name, so that a baker's inbox search reads only one index.
    customer_search_name text,
    baker_id uuid not null references users,
    design_id uuid references designs on delete set null,
    -- No design was ever attached. Unlike a null design_id, it stays unique when designs are deleted.
    is_general boolean not null,
    request_status request_status not null default 'none',
    awaits_baker boolean not null default false,
    last_message_number integer not null default 0,
    last_message_at timestamptz not null,
    content_revision integer not null default 0,
    unique (design_id, baker_id)
  );
  create unique index one_general_conversation on conversations (customer_id, baker_id)
    where is_general;
  create index on conversations (customer_id, last_message_at, id);
  create index on conversations (baker_id, awaits_baker, last_message_at, id)
    include (last_message_number, customer_search_name);

  create function copy_customer_search_name() returns trigger language plpgsql as $$
  begin
    update conversations set customer_search_name = to_inbox_search_name(new.name)
    where customer_id = new.id;
    return null;
  end $$;
  create trigger customer_search_name_is_current after update of name on users
    for each row when (new.name is distinct from old.name)
    execute function copy_customer_search_name();

  create type message_type as enum (
    'text', 'image', 'design', 'quote', 'quote_requested', 'quote_declined', 'request_rejected',
    'hidden'
  );

  create table messages (
    id uuid primary key,
    conversation_id uuid not null references conversations,
    number integer not null,
    sender_id uuid not null references users,
    -- Denormalized from the conversation, for the unread index.
    recipient_id uuid not null,
    type message_type not null,
    body text not null default '',
    image_id uuid references images,
    design_copy_id uuid references design_copies on delete set null,
    requested_delivery_at timestamptz,
    requested_locality jsonb,
    budget_minor integer,
    quote_id uuid,
    sent_at timestamptz not null,
    read_at timestamptz,
    unique (conversation_id, number)
  );
  comment on column messages.requested_locality is 'Place';
  create index unread_messages on messages (recipient_id, conversation_id, number)
    where read_at is null;
  create index design_messages on messages (conversation_id, number)
    where design_copy_id is not null;
  create index on messages (sender_id);
  create index on messages (image_id) where image_id is not null;
  create index on messages (design_copy_id) where design_copy_id is not null;

  create table saved_replies (
    id uuid primary key,
    baker_id uuid not null references users,
    body text not null,
    created_at timestamptz not null
  );
  create index on saved_replies (baker_id, created_at);
`;
