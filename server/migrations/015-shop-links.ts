export default /* sql */ `
  create table shop_links (
    baker_id uuid primary key references bakers on delete cascade,
    -- The "C" collation lets the unique index serve prefix searches.
    slug text collate "C" not null unique,
    is_shared boolean not null default false
  );

  -- The slugs of erased bakers. Hashed, because a slug spells a business name.
  create table retired_shop_slugs (slug_hash bytea primary key);
`;
