export const STORE_TABLES = `
  -- Every synced record as JSON, beside the columns that queries need.
  create table records (
    collection text not null,
    id text not null,
    date text,
    instant integer,
    source text,
    metric text,
    deleted integer not null,
    body text not null,
    primary key (collection, id)
  );
  create index records_by_time on records (collection, date, instant) where deleted = 0;
  create index records_by_metric on records (metric, source, date, instant, id)
    where metric is not null;

  -- Records with an edit that the server has not acknowledged. Each edit takes a new position.
  create table outbox (
    position integer primary key autoincrement,
    collection text not null,
    id text not null,
    -- The device's clock at the edit. Null once checked against the server's.
    edited_at integer,
    -- The stamp given at the edit, so that the check reads only the records that it changes.
    first_stamp integer,
    -- The stamp of the version that was edited, which this edit must follow.
    follows integer not null,
    refusal text,
    unique (collection, id)
  );

  -- A cache. A write deletes the dates that it outdates, and a read derives what is missing.
  create table summaries (date text primary key, body text not null);

  create table local_values (key text primary key, value text not null);
`;
