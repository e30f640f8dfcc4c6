export type SheetRow = {
  /** Counts from 1, as a text editor or a spreadsheet shows it. */
  line: number;
  cells: string[];
  /** The file ends in this row, so the row may be incomplete. */
  lacksLineEnd?: boolean;
};

/** A CSV file, or one sheet of a workbook. */
export type Sheet = {
  /** Names the sheet in messages. */
  label: string;
  /** The sheet's name in its workbook; `null` for a CSV file. */
  tabName: string | null;
  /** The workbook counts serial dates from 1904 instead of 1900. */
  uses1904Dates: boolean;
  /** Lazy, and iterable once. Each batch, which may be empty, holds the rows of one chunk. */
  rowBatches: Iterable<SheetRow[]>;
};

/** How many rows from the top may hold the header, below any title or export details. */
export const MAX_HEADER_ROW_COUNT = 40;
