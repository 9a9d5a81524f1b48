/** A trigger statement that adds the weights of `row` (OLD or NEW) to its group, with `sign`. */
function buildTotalsStatement(row, sign) {
  return `
    INSERT INTO group_totals
    SELECT ${row}.herd_key, ${row}.group_key,
      ${sign}(${row}.weaning_weight IS NOT NULL),
      ${sign}coalesce(${row}.weaning_weight, 0),
      ${sign}coalesce(${row}.dam_adjusted_weight, 0),
      ${sign}(${row}.yearling_weight IS NOT NULL),
      ${sign}coalesce(${row}.yearling_weight, 0)
    WHERE ${row}.group_key IS NOT NULL
    ON CONFLICT DO UPDATE SET
      weaning_count = weaning_count + excluded.weaning_count,
      weaning_sum = weaning_sum + excluded.weaning_sum,
      dam_adjusted_sum = dam_adjusted_sum + excluded.dam_adjusted_sum,
      yearling_count = yearling_count + excluded.yearling_count,
      yearling_sum = yearling_sum + excluded.yearling_sum;`;
}

/** These tables cache what src/herd derives from `records`. */
export const CACHE_TABLES = `
  DROP TABLE IF EXISTS animals;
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
    birth_cow_id TEXT,
    is_dam_mature INTEGER,
    season INTEGER,
    pending_ai_day TEXT,
    group_key TEXT,
    weaning_weight REAL,
    dam_adjusted_weight REAL,
    yearling_weight REAL,
    missing_weights TEXT,
    is_possible_duplicate INTEGER,
    summary TEXT NOT NULL,
    UNIQUE (herd_key, id)
  );
  CREATE INDEX animals_by_kind
    ON animals (herd_key, kind, season DESC, sort_key, is_present, status, pasture, search_text,
      electronic_id, breed);
  CREATE INDEX animals_by_status
    ON animals (herd_key, kind, status, season, birth_date, missing_weights);
  CREATE INDEX calves_by_birth
    ON animals (herd_key, kind, season, birth_date, id, birth_cow_id, is_dam_mature) WHERE kind = 'calf';
  CREATE INDEX animals_by_breed ON animals (herd_key, kind, season, breed COLLATE NOCASE);
  CREATE INDEX animals_by_tag ON animals (herd_key, tag_key, kind, is_present);
  CREATE INDEX animals_by_sire ON animals (herd_key, sire_key, kind, season DESC, sort_key, is_present)
    WHERE sire_key IS NOT NULL;
  CREATE INDEX animals_by_pasture ON animals (herd_key, pasture) WHERE pasture IS NOT NULL AND is_present = 1;
  CREATE INDEX animals_by_electronic_id ON animals (herd_key, electronic_id) WHERE electronic_id IS NOT NULL;
  CREATE INDEX animals_by_ai_day ON animals (herd_key, pending_ai_day) WHERE pending_ai_day IS NOT NULL;
  CREATE INDEX animals_by_possible_duplicate
    ON animals (herd_key, is_possible_duplicate) WHERE is_possible_duplicate = 1;
  -- Includes a heifer that was added to the cows, who is still weighed on her calf record.
  CREATE INDEX workable_animals
    ON animals (herd_key, id, kind, is_present, status, pasture, season, missing_weights, sort_key,
      search_text)
    WHERE is_present OR status = 'alive';
  CREATE INDEX animals_by_adult_tag
    ON animals (herd_key, is_present, tag_key, kind) WHERE kind <> 'calf' AND is_present = 1;

  -- Running totals of the weights in "animals", so that a ratio reads one row and not a calf crop.
  DROP TABLE IF EXISTS group_totals;
  CREATE TABLE group_totals (
    herd_key INTEGER NOT NULL,
    group_key TEXT NOT NULL,
    weaning_count INTEGER NOT NULL,
    weaning_sum REAL NOT NULL,
    dam_adjusted_sum REAL NOT NULL,
    yearling_count INTEGER NOT NULL,
    yearling_sum REAL NOT NULL,
    PRIMARY KEY (herd_key, group_key)
  ) WITHOUT ROWID;
  CREATE TRIGGER animals_inserted AFTER INSERT ON animals BEGIN
    ${buildTotalsStatement('NEW', '+')}
  END;
  CREATE TRIGGER animals_updated AFTER UPDATE ON animals BEGIN
    ${buildTotalsStatement('OLD', '-')}
    ${buildTotalsStatement('NEW', '+')}
  END;
  CREATE TRIGGER animals_deleted AFTER DELETE ON animals BEGIN
    ${buildTotalsStatement('OLD', '-')}
  END;

  -- "exposure" is set on the first of a cow's breedings in each season.
  DROP TABLE IF EXISTS breeding_summaries;
  CREATE TABLE breeding_summaries (
    herd_key INTEGER NOT NULL,
    cow_id TEXT NOT NULL,
    id TEXT NOT NULL,
    status TEXT NOT NULL,
    date TEXT NOT NULL,
    season INTEGER NOT NULL,
    sort_key TEXT NOT NULL,
    group_id TEXT,
    exposure TEXT,
    summary TEXT NOT NULL,
    UNIQUE (herd_key, cow_id, id)
  );
  CREATE INDEX breeding_summaries_by_season
    ON breeding_summaries (herd_key, season DESC, date DESC, sort_key, status);
  CREATE INDEX breeding_summaries_by_group
    ON breeding_summaries (herd_key, group_id) WHERE group_id IS NOT NULL;

  DROP TABLE IF EXISTS due_spans;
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
`;
