export default /* sql */ `
  create table rider_links (
    baker_id uuid not null references users,
    rider_id uuid not null references users,
    away boolean not null default false,
    created_at timestamptz not null,
    primary key (baker_id, rider_id)
  );
  create index on rider_links (rider_id);
`;
