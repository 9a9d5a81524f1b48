// Compared with OR, because a trigger builds the lookup table of an IN list again for every row.
const SUMMARIZED_TABLES = ['cows', 'bulls', 'calves', 'breedings', 'healthEvents'];
const SUMMARIZED_SETTINGS = "'$.gestationDays', '$.seasonStartMonth'";
const INSERT_MARK = 'INSERT INTO stale_animals (herd_key, includes_calves, id)';

/** Trigger statements that mark the animals to which `row` (OLD or NEW) belongs. */
function buildStaleMarkStatements(row) {
  return `
    ${INSERT_MARK}
    SELECT ${row}.herd_key,
      ${row}.table_name = 'cows' OR ${row}.table_name = 'calves',
      coalesce(${row}.parent_id, ${row}.id)
    WHERE ${SUMMARIZED_TABLES.map((table) => `${row}.table_name = '${table}'`).join(' OR ')}
    ON CONFLICT DO NOTHING;
    ${INSERT_MARK} SELECT ${row}.herd_key, 1, ${row}.recipient_id
    WHERE ${row}.recipient_id IS NOT NULL ON CONFLICT DO NOTHING;
    ${INSERT_MARK} SELECT ${row}.herd_key, 1, ${row}.foster_id
    WHERE ${row}.foster_id IS NOT NULL ON CONFLICT DO NOTHING;`;
}

export const CACHE_INVALIDATION = `
  -- Animals whose cached rows are out of date. A cow's breedings and health events do not affect
  -- her calves' rows.
  DROP TABLE IF EXISTS stale_animals;
  CREATE TABLE stale_animals (
    herd_key INTEGER NOT NULL,
    includes_calves INTEGER NOT NULL,
    id TEXT NOT NULL,
    priority INTEGER NOT NULL DEFAULT 0,
    PRIMARY KEY (herd_key, includes_calves, id)
  ) WITHOUT ROWID;
  CREATE INDEX stale_animals_by_priority ON stale_animals (herd_key, includes_calves, priority);

  CREATE TRIGGER records_inserted AFTER INSERT ON records
  WHEN NOT (SELECT is_cache_stale FROM herds WHERE key = NEW.herd_key) BEGIN
    ${buildStaleMarkStatements('NEW')}
    -- A heifer's health events can arrive before the calf record that links them to her cow.
    ${INSERT_MARK} SELECT NEW.herd_key, 0, NEW.id
    WHERE NEW.table_name = 'calves' AND NEW.fields ->> '$.promotedCowId' IS NOT NULL
    ON CONFLICT DO NOTHING;
  END;

  CREATE TRIGGER records_updated AFTER UPDATE OF fields ON records WHEN NEW.fields <> OLD.fields BEGIN
    ${buildStaleMarkStatements('OLD')}
    ${buildStaleMarkStatements('NEW')}
    -- A deleted calf is no longer among its dam's calves.
    ${INSERT_MARK} SELECT NEW.herd_key, 0, NEW.id
    WHERE NEW.table_name = 'calves' ON CONFLICT DO NOTHING;
  END;

  CREATE TRIGGER records_deleted AFTER DELETE ON records BEGIN
    ${buildStaleMarkStatements('OLD')}
    ${INSERT_MARK}
    VALUES (OLD.herd_key, 0, coalesce(OLD.fields ->> '$.sourceCalfId', OLD.id))
    ON CONFLICT DO NOTHING;
  END;

  CREATE TRIGGER settings_updated AFTER UPDATE OF fields ON records
  WHEN NEW.table_name = 'herds'
    AND json_extract(NEW.fields, ${SUMMARIZED_SETTINGS})
      <> json_extract(OLD.fields, ${SUMMARIZED_SETTINGS}) BEGIN
    UPDATE herds SET is_cache_stale = 1 WHERE key = NEW.herd_key;
  END;
`;
