import type { FilePicker } from "@/services/files/filePicker";

export const browserFilePicker: FilePicker = {
  async pickFiles() {
    const input = Object.assign(document.createElement("input"), { type: "file", multiple: true });
    await new Promise((resolve) => {
      input.addEventListener("change", resolve);
      input.addEventListener("cancel", resolve);
      input.click();
    });
    return Array.from(input.files ?? [], (file) => ({
      name: file.name,
      byteCount: file.size,
      readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    }));
  },
};
