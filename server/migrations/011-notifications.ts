export default /* sql */ `
  create type delivery_channel as enum ('push', 'email');

  -- Holds only ids and amounts. The text is rendered at read time.
  create table notifications (
    id uuid primary key default gen_random_uuid(),
    user_id uuid not null references users,
    kind text not null,
    actor_id uuid references users,
    order_id uuid references orders,
    conversation_id uuid references conversations,
    amount_minor integer,
    created_at timestamptz not null,
    read_at timestamptz,
    -- The next channel to try. Null when no delivery is pending.
    pending_channel delivery_channel
  );
  comment on column notifications.kind is 'NoticeKind';
  create index on notifications (user_id, created_at, id);
  create index on notifications (user_id, created_at) where read_at is null;
  create index on notifications (pending_channel, created_at) where pending_channel is not null;
  create unique index one_message_notification on notifications (user_id, conversation_id)
    where kind = 'message_received';

  -- A user without a row has every group enabled.
  create table notification_settings (
    user_id uuid primary key references users,
    orders boolean not null default true,
    quotes boolean not null default true,
    messages boolean not null default true,
    reminders boolean not null default true
  );

  create table push_tokens (
    token text primary key,
    session_id uuid not null references sessions on delete cascade
  );
  create index on push_tokens (session_id);

  -- Accepted push messages whose receipt has not been fetched yet.
  create table push_tickets (
    receipt_id text primary key,
    token text not null references push_tokens on delete cascade,
    notification_id uuid not null references notifications on delete cascade,
    created_at timestamptz not null
  );
  create index on push_tickets (token);
  create index on push_tickets (notification_id);
  create index on push_tickets (created_at);
`;
