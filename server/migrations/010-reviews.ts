export default /* sql */ `
  create table reviews (
    id uuid primary key default gen_random_uuid(),
    order_id uuid not null unique references orders,
    baker_id uuid not null references users,
    customer_id uuid not null references users,
    rating smallint not null check (rating between 1 and 5),
    text text not null,
    image_id uuid references images,
    reply text,
    is_hidden boolean not null default false,
    created_at timestamptz not null
  );
  create index on reviews (baker_id, created_at, id);
  create index on reviews (customer_id);
  create index on reviews (image_id) where image_id is not null;
`;
