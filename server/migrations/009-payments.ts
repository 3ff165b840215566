export default /* sql */ `
  create table payment_attempts (
    id uuid primary key default gen_random_uuid(),
    order_id uuid not null references orders,
    created_at timestamptz not null
  );
`;
