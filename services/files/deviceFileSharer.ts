import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import type { FileSharer } from "./fileSharer";

function getExportDirectory(): Directory {
  return new Directory(Paths.cache, "exports");
}

function deleteSharedFiles(): void {
  const exportDirectory = getExportDirectory();
  if (exportDirectory.exists) exportDirectory.delete();
}

/** The file outlives the share sheet, because the receiving app may read it later. */
async function shareCsvFile(fileName: string, csvText: string): Promise<void> {
  deleteSharedFiles();
  const file = new File(getExportDirectory(), fileName);
  file.create({ intermediates: true });
  file.write(csvText);
  await shareAsync(file.uri, { mimeType: "text/csv", UTI: "public.comma-separated-values-text" });
}

export const deviceFileSharer: FileSharer = { shareCsvFile, deleteSharedFiles };
