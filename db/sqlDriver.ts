export type SqlValue = string | number | null;

/** One SQLite connection. */
export type SqlDriver = {
  /** Runs one or more statements that take no parameters. */
  executeScript(sql: string): Promise<void>;
  /** Runs one statement and returns its rows, if it has any. */
  runQuery<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
};

/** The database, or a transaction on it. */
export type Queryable = Pick<SqlDriver, "runQuery">;
