export default /* sql */ `
  create table designs (
    id uuid primary key,
    customer_id uuid not null references users,
    revision uuid not null,
    cake jsonb not null,
    hidden boolean not null default false,
    updated_at timestamptz not null
  );
  comment on column designs.cake is 'Cake';
  create index on designs (customer_id, updated_at, id);

  -- Only erasure deletes a copy, and whatever referred to it then holds null.
  create table design_copies (
    id uuid primary key default gen_random_uuid(),
    design_id uuid not null references designs on delete cascade,
    cake jsonb not null,
    preview_image_id uuid references images,
    created_at timestamptz not null
  );
  comment on column design_copies.cake is 'Cake';
  create index on design_copies (design_id);
  create index on design_copies (preview_image_id);
`;
