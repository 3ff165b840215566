export default /* sql */ `
  create table images (
    id uuid primary key,
    owner_id uuid not null references users,
    is_hidden boolean not null default false,
    -- Both stored sizes together.
    byte_count integer not null,
    created_at timestamptz not null,
    -- When the sweep next tries to delete it. Any row that refers to it keeps it.
    collect_at timestamptz
  );
  create index on images (owner_id) include (byte_count);
  create index on images (collect_at) where collect_at is not null;

  -- Images that are gone from the table above, and whose files are still to be removed.
  create table deleted_images (id uuid primary key);
`;
