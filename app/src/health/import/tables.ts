export const HEALTH_TABLES = `
  -- The samples that this device has read, by the UTC day on which they start.
  create table health_days (
    stream text not null,
    day integer not null,
    -- As packSamples gives them.
    samples text not null,
    primary key (stream, day)
  );

  -- A store reports a deletion as a bare id. This finds the sample's day.
  create table health_ids (
    stream text not null,
    id text not null,
    day integer not null,
    primary key (stream, id)
  ) without rowid;

  create table health_skipped (id text primary key);
`;
