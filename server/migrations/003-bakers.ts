export default /* sql */ `
  create table bakers (
    user_id uuid primary key references users,
    business_name text not null,
    bio text not null,
    locality_name text not null,
    lat double precision not null,
    lon double precision not null,
    radius_km double precision not null check (radius_km between 1 and 50),
    dietary_bits smallint not null,
    address text not null,
    pickup_lat double precision not null,
    pickup_lon double precision not null,
    base_prices jsonb not null default '[]',
    rating_sum integer not null default 0,
    rating_count integer not null default 0
  );
  comment on column bakers.base_prices is 'Bakery["basePrices"]';
  create index on bakers (lat, lon) include (radius_km, dietary_bits, user_id);

  -- How a person appears to others.
  create view parties as
    select users.id, coalesce(bakers.business_name, users.name) as name
    from users left join bakers on bakers.user_id = users.id;

  create table portfolio_items (
    image_id uuid primary key references images,
    baker_id uuid not null references bakers on delete cascade,
    caption text not null,
    created_at timestamptz not null
  );
  create index on portfolio_items (baker_id, created_at, image_id);
`;
