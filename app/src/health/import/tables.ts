export const HEALTH_TABLES = `
  -- What this device has read. A store reports a deletion as a bare id, and these say what it was.
  create table health_samples (
    stream text not null,
    id text not null,
    start integer not null,
    body text not null,
    primary key (stream, id)
  );
  create index health_samples_by_time on health_samples (stream, start);

  create table health_skipped (id text primary key);
`;
