export default /* sql */ `
  create table designs (
    id uuid primary key,
    customer_id uuid not null references users,
    revision uuid not null,
    cake jsonb not null,
    selected_preview smallint,
    hidden boolean not null default false,
    updated_at timestamptz not null
  );
  comment on column designs.cake is 'Cake';
  create index on designs (customer_id, updated_at, id);

  -- Idempotency keys of applied saves, so that a retry is not mistaken for a conflict.
  create table design_revisions (
    revision uuid not null,
    design_id uuid not null references designs on delete cascade,
    sequence_number bigint generated always as identity,
    primary key (revision, design_id)
  );
  create index on design_revisions (design_id, sequence_number);

  create type design_image_kind as enum ('reference', 'preview');

  create table design_images (
    design_id uuid not null references designs on delete cascade,
    kind design_image_kind not null,
    position smallint not null,
    image_id uuid not null references images,
    primary key (design_id, kind, position)
  );
  create index on design_images (image_id);

  -- Only erasure deletes a copy. Foreign keys to it are then set to null.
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

  create table design_copy_photos (
    design_copy_id uuid not null references design_copies on delete cascade,
    position smallint not null,
    image_id uuid not null references images,
    primary key (design_copy_id, position)
  );
  create index on design_copy_photos (image_id);

  create type generation_state as enum ('running', 'done', 'failed', 'timed_out', 'refused');

  -- A row outlives its design, so that deleting the design does not restore quota.
  create table preview_generations (
    id bigint generated always as identity primary key,
    customer_id uuid not null references users,
    design_id uuid references designs on delete set null,
    state generation_state not null default 'running',
    business_day date not null,
    started_at timestamptz not null
  );
  create index on preview_generations (customer_id, business_day);
  create index on preview_generations (business_day);
  create index on preview_generations (design_id, id);
  create index on preview_generations (started_at) where state = 'running';
`;
