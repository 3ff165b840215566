export default /* sql */ `
  -- Ids and amounts only. The words are made when it is read.
  create table notifications (
    id uuid primary key default gen_random_uuid(),
    user_id uuid not null references users,
    kind text not null,
    actor_id uuid references users,
    order_id uuid references orders,
    conversation_id uuid references conversations,
    amount_minor integer,
    created_at timestamptz not null,
    read_at timestamptz
  );
  comment on column notifications.kind is 'NoticeKind';
  create index on notifications (user_id, created_at, id);
`;
