export default /* sql */ `
  create extension if not exists btree_gist;
  create extension if not exists cube;

  -- Cartesian coordinates in km from the Earth's centre. The chord between two locations grows with
  -- their haversine distance, so a GiST index can return rows in order of that distance.
  -- 6371.0088 km is the Earth radius that @turf/distance uses, so SQL and the contract agree.
  create function to_location(lat float8, lon float8) returns cube language sql immutable parallel safe
    return cube(array[
      6371.0088 * cos(radians(lat)) * cos(radians(lon)),
      6371.0088 * cos(radians(lat)) * sin(radians(lon)),
      6371.0088 * sin(radians(lat))
    ]);

  create function to_haversine_km(chord_km float8) returns float8 language sql immutable parallel safe
    return 2 * 6371.0088 * asin(least(1, chord_km / (2 * 6371.0088)));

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
    -- The search's sort keys, all ascending. No rating or no price ranks last.
    rating_rank integer not null generated always as (
      500 - rating_sum * 100 / greatest(rating_count, 1)
    ) stored,
    price_rank integer not null generated always as (
      coalesce(get_lowest_price(base_prices), 2147483647)
    ) stored,
    location cube not null generated always as (to_location(lat, lon)) stored,
    -- The first 48 bits of user_id break ties, because GiST cannot order by a uuid.
    id_prefix bigint not null generated always as (
      ('x' || replace(user_id::text, '-', ''))::bit(48)::bigint
    ) stored
  );
  comment on column bakers.base_prices is 'Bakery["basePrices"]';
  -- One index per sort, which covers the search's filters.
  create index bakers_by_distance on bakers using gist (location, id_prefix)
    include (user_id, radius_km, dietary_bits, search_name);
  -- floor(lat) keeps distant cities in separate subtrees, so a search between them reads none.
  -- The predicates are always true. They keep the planner from using these two indexes for the
  -- distance sort, for which it estimates the same cost as bakers_by_distance.
  create index bakers_by_rating on bakers using gist (floor(lat), rating_rank, location, id_prefix)
    include (user_id, radius_km, dietary_bits, search_name) where rating_rank >= 0;
  create index bakers_by_price on bakers using gist (floor(lat), price_rank, location, id_prefix)
    include (user_id, radius_km, dietary_bits, search_name) where price_rank >= 0;
  -- Lets the search exclude these accounts without reading each result's users row.
  create index unlisted_users on users (id) where not takes_new_business;

  -- The cells of a 50 km grid that hold the corners of bounds. A search is no wider than a cell.
  create function list_grid_cells(bounds cube) returns setof integer language sql immutable
  begin atomic
    select distinct (floor(x / 50) * 1e6 + floor(y / 50) * 1e3 + floor(z / 50))::integer
    from unnest(array[bounds ~> 1, bounds ~> 2]) x, unnest(array[bounds ~> 3, bounds ~> 4]) y,
      unnest(array[bounds ~> 5, bounds ~> 6]) z;
  end;

  -- Every suffix of search_name, truncated to 20 characters. A substring is a prefix of a suffix,
  -- so its matches are one index range. pg_trgm cannot index a search for one or two letters, nor
  -- Indian scripts in the C locale.
  create table baker_name_suffixes (
    baker_id uuid not null references bakers on delete cascade,
    grid_cell integer not null,
    suffix text collate "C" not null
  );
  create index on baker_name_suffixes (grid_cell, suffix) include (baker_id);
  create index on baker_name_suffixes (baker_id);

  create function replace_name_suffixes() returns trigger language plpgsql as $$
  begin
    if tg_op = 'UPDATE' then
      delete from baker_name_suffixes where baker_id = old.user_id;
    end if;
    insert into baker_name_suffixes (baker_id, grid_cell, suffix)
    select new.user_id, grid_cell, substr(new.search_name, start_index, 20)
    from list_grid_cells(new.location) grid_cell,
      generate_series(1, greatest(length(new.search_name), 1)) start_index;
    return null;
  end $$;
  create trigger name_suffixes_are_current after insert or update of business_name, lat, lon on bakers
    for each row execute function replace_name_suffixes();

  -- A superset of the bakers in bounds whose search_name contains search_text, with duplicates.
  create function list_name_matches(bounds cube, search_text text) returns setof uuid
    language sql stable
  begin atomic
    select baker_id from baker_name_suffixes
    where grid_cell = any(array(select * from list_grid_cells(bounds)))
      and suffix between (select left(search_text, 20)) and (select rpad(search_text, 20, U&'\\+10FFFF'));
  end;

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
