/** Trigger body that adds (`sign` 1) or subtracts (`sign` -1) the entry `row` in `meal_totals`. */
function buildTotalsUpdate(row: "NEW" | "OLD", sign: 1 | -1): string {
  return `
    INSERT INTO meal_totals
    SELECT ${row}.account_key, ${row}.date, ${row}.data ->> 'meal', ${sign},
      ${sign} * (${row}.data ->> 'kcal'),
      ${sign} * round((${row}.data ->> 'proteinG') * 10),
      ${sign} * round((${row}.data ->> 'carbG') * 10),
      ${sign} * round((${row}.data ->> 'fatG') * 10)
    WHERE ${row}.data IS NOT NULL
    ON CONFLICT DO UPDATE SET
      entry_count = entry_count + excluded.entry_count,
      kcal = kcal + excluded.kcal,
      protein_tenths = protein_tenths + excluded.protein_tenths,
      carb_tenths = carb_tenths + excluded.carb_tenths,
      fat_tenths = fat_tenths + excluded.fat_tenths;`;
}

export const INITIAL_SCHEMA = `
  CREATE TABLE accounts (
    account_key INTEGER PRIMARY KEY AUTOINCREMENT,
    account_id TEXT NOT NULL UNIQUE,
    device_id TEXT, -- New at each sign-in; NULL while signed out
    device_sequence INTEGER NOT NULL DEFAULT 0,
    cursor TEXT, -- NULL until the bootstrap
    last_synced_at INTEGER
  );

  CREATE TABLE records (
    account_key INTEGER NOT NULL REFERENCES accounts,
    kind TEXT NOT NULL,
    id TEXT NOT NULL,
    date TEXT,
    updated_at INTEGER NOT NULL,
    device_id TEXT NOT NULL,
    device_sequence INTEGER NOT NULL,
    sync_state TEXT NOT NULL CHECK (sync_state IN ('pending', 'synced', 'failed')),
    sync_error TEXT,
    data TEXT, -- JSON; NULL is the deletion marker
    server_record TEXT, -- JSON; the server's version while this row is unsent
    PRIMARY KEY (account_key, kind, id)
  );
  CREATE INDEX live_records ON records (account_key, kind, date) WHERE data IS NOT NULL;
  CREATE INDEX unsent_records ON records (account_key, sync_state) WHERE sync_state != 'synced';

  CREATE TABLE meal_totals (
    account_key INTEGER NOT NULL REFERENCES accounts,
    date TEXT NOT NULL,
    meal TEXT NOT NULL,
    entry_count INTEGER NOT NULL,
    kcal INTEGER NOT NULL,
    protein_tenths INTEGER NOT NULL,
    carb_tenths INTEGER NOT NULL,
    fat_tenths INTEGER NOT NULL,
    PRIMARY KEY (account_key, date, meal)
  ) WITHOUT ROWID;

  CREATE TRIGGER entry_inserted AFTER INSERT ON records WHEN NEW.kind = 'entry'
  BEGIN ${buildTotalsUpdate("NEW", 1)} END;

  CREATE TRIGGER entry_updated AFTER UPDATE OF data ON records
  WHEN NEW.kind = 'entry' AND NEW.data IS NOT OLD.data
  BEGIN ${buildTotalsUpdate("OLD", -1)} ${buildTotalsUpdate("NEW", 1)} END;

  CREATE TRIGGER entry_deleted AFTER DELETE ON records WHEN OLD.kind = 'entry'
  BEGIN ${buildTotalsUpdate("OLD", -1)} END;

  CREATE TABLE scanned_products (
    account_key INTEGER NOT NULL REFERENCES accounts,
    barcode TEXT NOT NULL,
    scanned_at INTEGER NOT NULL,
    food TEXT NOT NULL, -- JSON
    PRIMARY KEY (account_key, barcode)
  );

  CREATE TABLE local_values (
    account_key INTEGER NOT NULL REFERENCES accounts,
    name TEXT NOT NULL,
    value TEXT NOT NULL, -- JSON
    PRIMARY KEY (account_key, name)
  );
`;
