/** Trigger statements that mark the animals to which `row` (OLD or NEW) belongs. */
function buildStaleMarkStatements(row) {
  return `
    INSERT INTO stale_animals
    SELECT ${row}.herd_key,
      ${row}.table_name <> 'healthEvents' OR ${row}.fields ->> '$.animalKind' IS NOT 'calf',
      coalesce(${row}.parent_id, ${row}.id)
    WHERE ${row}.table_name IN ('cows', 'bulls', 'calves', 'breedings', 'healthEvents')
    ON CONFLICT DO NOTHING;
    INSERT INTO stale_animals SELECT ${row}.herd_key, 1, ${row}.recipient_id
    WHERE ${row}.recipient_id IS NOT NULL ON CONFLICT DO NOTHING;
    INSERT INTO stale_animals SELECT ${row}.herd_key, 1, ${row}.foster_id
    WHERE ${row}.foster_id IS NOT NULL ON CONFLICT DO NOTHING;`;
}

// Append only. `PRAGMA user_version` is the number of migrations applied.
const MIGRATIONS = [
  `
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
      AND fields ->> '$.deleted' IS NOT TRUE THEN fields ->> '$.delta' END) STORED,
    UNIQUE (herd_key, id)
  );
  CREATE INDEX records_by_table ON records (herd_key, table_name);
  CREATE INDEX records_by_parent ON records (herd_key, parent_id) WHERE parent_id IS NOT NULL;
  CREATE INDEX records_by_recipient ON records (herd_key, recipient_id) WHERE recipient_id IS NOT NULL;
  CREATE INDEX records_by_foster ON records (herd_key, foster_id) WHERE foster_id IS NOT NULL;
  CREATE INDEX records_by_group ON records (herd_key, group_id) WHERE group_id IS NOT NULL;
  CREATE INDEX records_by_lot ON records (herd_key, parent_id, straw_delta) WHERE straw_delta IS NOT NULL;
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

  -- The remaining tables cache what src/herd derives from "records".
  CREATE TABLE animals (
    herd_key INTEGER NOT NULL,
    id TEXT NOT NULL,
    kind TEXT NOT NULL,
    tag_key TEXT NOT NULL,
    sort_key TEXT NOT NULL,
    search_text TEXT NOT NULL,
    electronic_id TEXT,
    is_present INTEGER NOT NULL,
    status TEXT NOT NULL,
    pasture TEXT,
    breed TEXT,
    sire_key TEXT,
    birth_date TEXT,
    season INTEGER,
    pending_ai_day TEXT,
    group_key TEXT,
    weaning_weight REAL,
    dam_adjusted_weight REAL,
    yearling_weight REAL,
    is_possible_duplicate INTEGER,
    summary TEXT NOT NULL,
    UNIQUE (herd_key, id)
  );
  CREATE INDEX animals_by_kind
    ON animals (herd_key, kind, season DESC, sort_key, is_present, status, pasture, search_text,
      electronic_id, breed);
  CREATE INDEX animals_by_status ON animals (herd_key, kind, status, season);
  CREATE INDEX animals_by_tag ON animals (herd_key, tag_key, kind, is_present);
  CREATE INDEX animals_by_sire ON animals (herd_key, sire_key, kind, season DESC, sort_key, is_present)
    WHERE sire_key IS NOT NULL;
  CREATE INDEX animals_by_pasture ON animals (herd_key, pasture) WHERE pasture IS NOT NULL AND is_present = 1;
  CREATE INDEX animals_by_electronic_id ON animals (herd_key, electronic_id) WHERE electronic_id IS NOT NULL;
  CREATE INDEX animals_by_ai_day ON animals (herd_key, pending_ai_day) WHERE pending_ai_day IS NOT NULL;
  CREATE INDEX animals_by_possible_duplicate
    ON animals (herd_key, is_possible_duplicate) WHERE is_possible_duplicate = 1;
  CREATE INDEX animals_by_adult_tag
    ON animals (herd_key, is_present, tag_key, kind) WHERE kind <> 'calf' AND is_present = 1;
  CREATE INDEX animals_by_group
    ON animals (herd_key, group_key, weaning_weight, dam_adjusted_weight, yearling_weight)
    WHERE group_key IS NOT NULL;

  CREATE TABLE breeding_summaries (
    herd_key INTEGER NOT NULL,
    cow_id TEXT NOT NULL,
    id TEXT NOT NULL,
    status TEXT NOT NULL,
    date TEXT NOT NULL,
    season INTEGER NOT NULL,
    PRIMARY KEY (herd_key, cow_id, id)
  ) WITHOUT ROWID;
  CREATE INDEX breeding_summaries_by_season ON breeding_summaries (herd_key, season, date, status);

  CREATE TABLE due_spans (
    herd_key INTEGER NOT NULL,
    cow_id TEXT NOT NULL,
    current_from TEXT NOT NULL,
    current_until TEXT NOT NULL,
    first_day TEXT NOT NULL,
    last_day TEXT NOT NULL,
    sort_key TEXT NOT NULL,
    PRIMARY KEY (herd_key, cow_id, current_from)
  ) WITHOUT ROWID;

  -- Animals whose cached rows are out of date. A cow's mark also covers her calves.
  CREATE TABLE stale_animals (
    herd_key INTEGER NOT NULL,
    is_adult INTEGER NOT NULL,
    id TEXT NOT NULL,
    PRIMARY KEY (herd_key, is_adult, id)
  ) WITHOUT ROWID;

  CREATE TRIGGER records_inserted AFTER INSERT ON records BEGIN
    ${buildStaleMarkStatements('NEW')}
    -- A heifer's health events can arrive before the calf record that links them to her cow.
    INSERT INTO stale_animals SELECT NEW.herd_key, 0, NEW.id
    WHERE NEW.table_name = 'calves' AND NEW.fields ->> '$.promotedCowId' IS NOT NULL
    ON CONFLICT DO NOTHING;
  END;

  CREATE TRIGGER records_updated AFTER UPDATE OF fields ON records WHEN NEW.fields <> OLD.fields BEGIN
    ${buildStaleMarkStatements('OLD')}
    ${buildStaleMarkStatements('NEW')}
    -- A deleted calf is no longer among its dam's calves.
    INSERT INTO stale_animals SELECT NEW.herd_key, 0, NEW.id
    WHERE NEW.table_name = 'calves' ON CONFLICT DO NOTHING;
  END;

  CREATE TRIGGER records_deleted AFTER DELETE ON records BEGIN
    ${buildStaleMarkStatements('OLD')}
    INSERT INTO stale_animals
    VALUES (OLD.herd_key, 0, coalesce(OLD.fields ->> '$.sourceCalfId', OLD.id))
    ON CONFLICT DO NOTHING;
  END;

  CREATE TRIGGER herd_settings_updated AFTER UPDATE OF fields ON records
  WHEN NEW.table_name = 'herds'
    AND json_extract(NEW.fields, '$.gestationDays', '$.seasonStartMonth')
      <> json_extract(OLD.fields, '$.gestationDays', '$.seasonStartMonth') BEGIN
    INSERT INTO stale_animals
    SELECT herd_key, kind <> 'calf', id FROM animals WHERE herd_key = NEW.herd_key
    ON CONFLICT DO NOTHING;
  END;
  `,
];

export async function migrateDatabase(database) {
  await database.runTransaction(async (sql) => {
    const { user_version: version } = await sql.getFirstAsync('PRAGMA user_version');
    if (version > MIGRATIONS.length) {
      throw new Error(`Database version ${version} is newer than supported ${MIGRATIONS.length}`);
    }
    if (version === MIGRATIONS.length) return;
    for (const migration of MIGRATIONS.slice(version)) await sql.execAsync(migration);
    await sql.execAsync(`PRAGMA user_version = ${MIGRATIONS.length}`);
  });
}
