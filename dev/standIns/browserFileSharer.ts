import type { FileSharer } from "@/services/files/fileSharer";

let lastFileUrl = "";

function deleteSharedFiles(): void {
  URL.revokeObjectURL(lastFileUrl);
}

/** Saves the file as a download. */
export const browserFileSharer: FileSharer = {
  async shareCsvFile(fileName, csvText) {
    deleteSharedFiles();
    lastFileUrl = URL.createObjectURL(new Blob([csvText], { type: "text/csv" }));
    Object.assign(document.createElement("a"), { href: lastFileUrl, download: fileName }).click();
  },
  deleteSharedFiles,
};
