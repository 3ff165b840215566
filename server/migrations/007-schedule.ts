export default /* sql */ `
  -- A baker without a row has the column defaults.
  create table schedule_settings (
    baker_id uuid primary key references bakers on delete cascade,
    daily_capacity smallint check (daily_capacity > 0),
    -- Weekday indexes, where 0 is Sunday.
    days_off smallint[] not null default '{}',
    notice_days smallint not null default 1 check (notice_days > 0)
  );

  -- Takes precedence over schedule_settings.days_off.
  create table day_overrides (
    baker_id uuid not null references bakers on delete cascade,
    day date not null,
    is_closed boolean not null,
    primary key (baker_id, day)
  );

  create table outside_orders (
    id uuid primary key,
    baker_id uuid not null references bakers on delete cascade,
    delivery_at timestamptz not null,
    customer_name text not null,
    size text,
    weight_kg double precision,
    flavor text not null,
    message text not null,
    dietary text[] not null,
    allergens text[] not null,
    veg_mark text,
    notes text not null,
    image_id uuid references images
  );
  comment on column outside_orders.size is 'Size';
  comment on column outside_orders.dietary is 'DietaryFlag[]';
  comment on column outside_orders.allergens is 'Allergen[]';
  comment on column outside_orders.veg_mark is 'VegMark';
  create index on outside_orders (baker_id, delivery_at);
  create index on outside_orders (image_id) where image_id is not null;
`;
