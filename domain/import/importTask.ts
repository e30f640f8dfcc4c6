/** A reason to refuse the chosen files. Its message is written for the user. */
export class ImportError extends Error {
  override name = "ImportError";
}

/**
 * Awaited between the batches of a long task, with the completed fraction from 0 to 1. The caller's
 * implementation yields to the event loop, and cancels the task by throwing.
 */
export type ReportProgress = (fraction: number) => Promise<void>;

const BYTES_PER_MB = 1_000_000;

/** For all the files of one import together. */
export const IMPORT_LIMITS = {
  unpackedBytes: 100 * BYTES_PER_MB,
  rowCount: 500_000,
  fileCount: 2000,
  /** A workbook in a ZIP archive in another archive. */
  archiveDepth: 3,
};

export function createSizeLimitError(): ImportError {
  const limitMb = IMPORT_LIMITS.unpackedBytes / BYTES_PER_MB;
  return new ImportError(
    `This is more than ${limitMb} MB once unpacked. Choose fewer files, or export a shorter period.`,
  );
}

export function createDamagedFileError(fileName: string): ImportError {
  return new ImportError(`${fileName} is cut off or damaged. Download or export it again.`);
}
