import { ImportError } from "../importTask";

/** A chosen file, or a file inside an archive. It is read in chunks so that memory stays bounded. */
export type ByteSource = {
  name: string;
  /** Unpacked. */
  byteCount: number;
  readChunks(): Iterable<Uint8Array>;
};

export const CHUNK_BYTES = 64 * 1024;

export function* splitBytes(bytes: Uint8Array, chunkBytes = CHUNK_BYTES): Iterable<Uint8Array> {
  for (let offset = 0; offset < bytes.length; offset += chunkBytes) {
    yield bytes.subarray(offset, offset + chunkBytes);
  }
}

/** `yieldControl` is awaited between chunks. */
export async function readAllBytes(source: ByteSource, yieldControl: () => Promise<void>) {
  const bytes = new Uint8Array(source.byteCount);
  let offset = 0;
  for (const chunk of source.readChunks()) {
    bytes.set(chunk, offset);
    offset += chunk.length;
    await yieldControl();
  }
  return bytes;
}

export function* readTextChunks(source: ByteSource): Generator<string, void> {
  const decoder = new TextDecoder("utf-8", { fatal: true });
  function decodeChunk(chunk?: Uint8Array): string {
    try {
      return decoder.decode(chunk, { stream: chunk !== undefined });
    } catch {
      throw new ImportError(
        `${source.name} isn’t an XLSX, ZIP or UTF-8 CSV file. From a spreadsheet, save it as “CSV UTF-8”.`,
      );
    }
  }
  for (const chunk of source.readChunks()) yield decodeChunk(chunk);
  yield decodeChunk();
}
