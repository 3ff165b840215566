export default /* sql */ `
  create type complaint_category as enum (
    'not_delivered', 'damaged', 'wrong_cake', 'quality', 'payment', 'other'
  );
  create type complaint_status as enum ('open', 'resolved', 'settled');

  create table complaints (
    id uuid primary key,
    number integer generated always as identity (start 101) unique,
    order_id uuid not null references orders,
    category complaint_category not null,
    status complaint_status not null default 'open',
    created_at timestamptz not null,
    closed_at timestamptz check ((closed_at is null) = (status = 'open'))
  );
  create index on complaints (order_id);
  create unique index one_open_complaint on complaints (order_id) where closed_at is null;

  create type complaint_author as enum ('customer', 'baker', 'operator');

  create table complaint_entries (
    id uuid primary key,
    complaint_id uuid not null references complaints,
    author complaint_author not null,
    body text not null,
    created_at timestamptz not null
  );
  create index on complaint_entries (complaint_id, created_at);

  create table complaint_photos (
    entry_id uuid not null references complaint_entries,
    position smallint not null,
    image_id uuid not null references images,
    primary key (entry_id, position)
  );
  create index on complaint_photos (image_id);

  create type report_subject_type as enum ('message', 'profile', 'review', 'review_reply', 'preview');
  create type report_reason as enum ('abuse', 'explicit', 'spam', 'impersonation', 'other');
  create type report_status as enum ('open', 'dismissed', 'hidden');

  create table reports (
    id uuid primary key default gen_random_uuid(),
    number integer generated always as identity unique,
    reporter_id uuid not null references users,
    subject_type report_subject_type not null,
    -- Not a foreign key: its table depends on subject_type, and erasure may delete the row.
    subject_id uuid not null,
    author_id uuid not null references users,
    conversation_id uuid references conversations,
    reason report_reason not null,
    note text not null,
    -- With report_images, a snapshot that outlives an edit of the subject or its removal.
    content_text text not null,
    status report_status not null default 'open',
    created_at timestamptz not null
  );
  create unique index one_open_report on reports (subject_id, subject_type, reporter_id)
    where status = 'open';
  create index on reports (subject_id);
  create index on reports (reporter_id);
  create index on reports (author_id);

  create table report_images (
    report_id uuid not null references reports,
    image_id uuid not null references images,
    primary key (report_id, image_id)
  );
  create index on report_images (image_id);

  -- Keyed by role, so that one index lookup finds a block in either direction.
  create table blocks (
    customer_id uuid not null references users,
    baker_id uuid not null references users,
    blocker_id uuid not null check (blocker_id in (customer_id, baker_id)),
    blocked_id uuid not null generated always as (
      case when blocker_id = customer_id then baker_id else customer_id end
    ) stored,
    created_at timestamptz not null,
    primary key (customer_id, baker_id, blocker_id)
  );
  create index on blocks (blocker_id, created_at, blocked_id);
  create index on blocks (baker_id);
`;
