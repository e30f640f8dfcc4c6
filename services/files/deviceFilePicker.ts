import { File } from "expo-file-system";
import type { FilePicker } from "./filePicker";

export const deviceFilePicker: FilePicker = {
  async pickFiles() {
    // No MIME types: Android's providers label a CSV file in many ways, and the reader checks.
    const { result } = await File.pickFileAsync({ multipleFiles: true });
    return (result ?? []).map((file) => ({
      // An Android content URI can end in a document id instead of the file's name.
      name: file.extension ? file.name : "This file",
      byteCount: file.size,
      readBytes: () => file.bytes(),
    }));
  },
};
