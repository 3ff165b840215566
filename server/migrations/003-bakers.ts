export default /* sql */ `
  -- 6371.0088 km is the Earth radius that @turf/distance uses, so SQL and the contract agree.
  create function haversine_km(lat1 float8, lon1 float8, lat2 float8, lon2 float8)
    returns float8 language sql immutable parallel safe
    return 2 * 6371.0088 * asin(least(1, sqrt(
      sin(radians(lat2 - lat1) / 2) ^ 2
      + cos(radians(lat1)) * cos(radians(lat2)) * sin(radians(lon2 - lon1) / 2) ^ 2
    )));

  -- Removes letter case, Latin accents, whitespace, apostrophes, periods and hyphens.
  create function to_search_name(name text) returns text language sql immutable parallel safe
    return lower(regexp_replace(normalize(name, nfkd), '[\\u0300-\\u036f\\s''‘’.-]', '', 'g'));

  create function get_lowest_price(base_prices jsonb) returns integer language sql immutable
    return (select min((price ->> 'priceMinor')::integer) from jsonb_array_elements(base_prices) price);

  create table bakers (
    user_id uuid primary key references users,
    business_name text not null,
    search_name text not null generated always as (to_search_name(business_name)) stored,
    bio text not null,
    locality_name text not null,
    lat double precision not null,
    lon double precision not null,
    radius_km double precision not null check (radius_km between 1 and 50),
    dietary_bits smallint not null,
    address text not null,
    pickup_lat double precision not null,
    pickup_lon double precision not null,
    fssai_number text check (fssai_number ~ '^[0-9]{14}$'),
    base_prices jsonb not null default '[]',
    from_price_minor integer generated always as (get_lowest_price(base_prices)) stored,
    is_paused boolean not null default false,
    rating_sum integer not null default 0,
    rating_count integer not null default 0,
    -- The search's bands, from 0 to 100: steps of 0.05 stars down from 5, and of 50 rupees up.
    rating_band integer not null generated always as (
      (500 - rating_sum * 100 / greatest(rating_count, 1)) / 5
    ) stored,
    price_band integer not null generated always as (
      least(get_lowest_price(base_prices) / 5000, 100)
    ) stored
  );
  comment on column bakers.base_prices is 'Bakery["basePrices"]';
  -- One index per sort. Each covers the search's filters and its sort key, for an index-only scan.
  create index bakers_by_location on bakers (lat, lon)
    include (radius_km, user_id, dietary_bits, search_name);
  create index bakers_by_rating on bakers (rating_band, lat, lon)
    include (radius_km, user_id, rating_sum, rating_count, dietary_bits, search_name);
  create index bakers_by_price on bakers (price_band, lat, lon)
    include (radius_km, user_id, from_price_minor, dietary_bits, search_name);

  -- Display names: the business name for a baker, otherwise the user's name.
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
