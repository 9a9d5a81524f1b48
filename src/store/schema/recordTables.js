export const RECORD_TABLES = `
  CREATE TABLE herds (
    key INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    is_removed INTEGER NOT NULL DEFAULT 0,
    cursor INTEGER NOT NULL DEFAULT 0,
    highest_receipt INTEGER NOT NULL DEFAULT 0,
    reply_count INTEGER NOT NULL DEFAULT 0,
    clock_offset INTEGER NOT NULL DEFAULT 0,
    synced_at INTEGER
  );

  -- "fields" is the pulled row with the outbox replayed on top. "pulled_fields" keeps the pulled
  -- row while the outbox changes it. "stamps" is NULL for a row that has never been pulled.
  CREATE TABLE records (
    herd_key INTEGER NOT NULL,
    id TEXT NOT NULL,
    table_name TEXT NOT NULL,
    fields TEXT NOT NULL,
    pulled_fields TEXT,
    stamps TEXT,
    updated_at INTEGER,
    updated_by TEXT,
    parent_id TEXT AS (fields ->> CASE table_name
      WHEN 'calves' THEN '$.damId' WHEN 'breedings' THEN '$.cowId'
      WHEN 'healthEvents' THEN '$.animalId' WHEN 'tankMovements' THEN '$.lotId' END) STORED,
    recipient_id TEXT AS (CASE table_name WHEN 'calves' THEN fields ->> '$.recipId' END) STORED,
    foster_id TEXT AS (CASE table_name WHEN 'calves' THEN fields ->> '$.fosterId' END) STORED,
    group_id TEXT AS (CASE table_name WHEN 'breedings' THEN fields ->> '$.groupId' END) STORED,
    straw_delta INTEGER AS (CASE WHEN table_name = 'tankMovements'
      AND fields ->> '$.reason' <> 'correction'
      AND fields ->> '$.deleted' IS NOT TRUE THEN fields ->> '$.delta' END) STORED,
    UNIQUE (herd_key, id)
  );
  CREATE INDEX records_by_table ON records (herd_key, table_name);
  CREATE INDEX records_by_parent ON records (herd_key, parent_id) WHERE parent_id IS NOT NULL;
  CREATE INDEX records_by_recipient ON records (herd_key, recipient_id) WHERE recipient_id IS NOT NULL;
  CREATE INDEX records_by_foster ON records (herd_key, foster_id) WHERE foster_id IS NOT NULL;
  CREATE INDEX records_by_group ON records (herd_key, group_id) WHERE group_id IS NOT NULL;
  CREATE INDEX records_by_lot ON records (herd_key, parent_id, straw_delta) WHERE straw_delta IS NOT NULL;
  CREATE INDEX corrections_by_lot ON records (herd_key, parent_id)
    WHERE table_name = 'tankMovements' AND fields ->> '$.reason' = 'correction';
  CREATE INDEX records_by_deletion
    ON records (herd_key, table_name, updated_at) WHERE fields ->> '$.deleted';
  CREATE INDEX records_by_sire_name ON records (herd_key, fields ->> '$.sireName')
    WHERE fields ->> '$.sireName' IS NOT NULL AND fields ->> '$.deleted' IS NOT TRUE
      AND fields ->> '$.sireId' IS NULL;

  CREATE TABLE outbox (
    sequence INTEGER PRIMARY KEY,
    herd_key INTEGER NOT NULL,
    action_id TEXT NOT NULL UNIQUE,
    label TEXT NOT NULL,
    stamp INTEGER NOT NULL,
    state TEXT NOT NULL DEFAULT 'pending' CHECK (state IN ('pending', 'accepted', 'refused')),
    receipt INTEGER,
    reason TEXT,
    message TEXT
  );
  CREATE INDEX outbox_by_state ON outbox (herd_key, state);

  CREATE TABLE outbox_changes (
    sequence INTEGER NOT NULL REFERENCES outbox ON DELETE CASCADE ON UPDATE CASCADE,
    position INTEGER NOT NULL,
    record_id TEXT NOT NULL,
    change TEXT NOT NULL,
    PRIMARY KEY (sequence, position)
  ) WITHOUT ROWID;
  CREATE INDEX outbox_changes_by_record ON outbox_changes (record_id);

  -- Values that stay on this phone: drafts, the chute job, import mappings.
  CREATE TABLE preferences (name TEXT PRIMARY KEY, value TEXT NOT NULL);
`;
