export const FIELD_VERSIONS = `
  -- From the last pull; NULL for a 1.0.0 server
  ALTER TABLE accounts ADD COLUMN server_schema_id TEXT;

  -- JSON; NULL while one write holds every field
  ALTER TABLE records ADD COLUMN field_versions TEXT;

  -- JSON; the data that syncs, where this release cannot read it as it is. The data column then
  -- holds a repaired copy, or NULL, so that no query or trigger meets an invalid value.
  ALTER TABLE records ADD COLUMN raw_data TEXT;
  CREATE INDEX repaired_records ON records (account_key) WHERE raw_data IS NOT NULL;

  -- Why a pending row is left out of pushes
  ALTER TABLE records ADD COLUMN hold_reason TEXT;
  DROP INDEX unsent_records;
  CREATE INDEX unsent_records ON records (account_key, sync_state, hold_reason)
  WHERE sync_state != 'synced';

  -- Format 1 stored pulled records unchecked. Opening the database checks those marked here.
  UPDATE records SET raw_data = data
  WHERE data IS NOT NULL AND kind != 'weight' AND (kind != 'entry'
    OR data ->> 'type' NOT IN ('weighed', 'quick')
    OR data ->> 'meal' NOT IN ('breakfast', 'lunch', 'dinner', 'snack'));
`;
