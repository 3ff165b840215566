export default /* sql */ `
  create table complaints (
    id uuid primary key,
    order_id uuid not null references orders,
    created_at timestamptz not null,
    -- Null while the complaint is open.
    closed_at timestamptz
  );
  create index on complaints (order_id);
`;
