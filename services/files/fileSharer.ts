export type FileSharer = {
  /** Offers `csvText` to the user as a file named `fileName`. */
  shareCsvFile(fileName: string, csvText: string): Promise<void>;
  /** Deletes the copies that `shareCsvFile` left on the device. */
  deleteSharedFiles(): void;
};
