import { buf as updateCrc32 } from "crc-32";
import { Inflate } from "fflate";
import { createDamagedFileError, ImportError } from "../importTask";
import { splitBytes, type ByteSource } from "./byteSource";

// Signatures and field offsets are those of PKWARE's APPNOTE.TXT, sections 4.3.7, 4.3.12 and 4.3.16.
// The directory is read here because fflate's own unzip functions check neither size nor checksum.
const DIRECTORY_ENTRY_SIGNATURE = 0x02014b50;
const DIRECTORY_END_SIGNATURE = 0x06054b50;
const DIRECTORY_END_BYTES = 22;
const MAX_COMMENT_BYTES = 0xffff;
const ZIP64_FIELD_ID = 1;
const ZIP64_MARKER = 0xffffffff;
const ENCRYPTED_FLAG = 1;
const STORED_METHOD = 0;

/** Deflate expands at most 1,032 times, so one step inflates at most about 2 MB. */
const PACKED_CHUNK_BYTES = 2048;

type DirectoryEntry = {
  path: string;
  isEncrypted: boolean;
  isStored: boolean;
  crc32: number;
  byteCount: number;
  packedBytes: Uint8Array;
};

export function hasZipSignature(bytes: Uint8Array): boolean {
  return bytes[0] === 0x50 && bytes[1] === 0x4b && (bytes[2] === 3 || bytes[2] === 5);
}

function findDirectoryEndOffset(view: DataView): number {
  const lastOffset = view.byteLength - DIRECTORY_END_BYTES;
  for (let offset = lastOffset; offset >= Math.max(0, lastOffset - MAX_COMMENT_BYTES); offset--) {
    if (view.getUint32(offset, true) === DIRECTORY_END_SIGNATURE) return offset;
  }
  throw new RangeError("No end of central directory record");
}

/** Replaces each ZIP64 marker in `values` with the next value of the entry's ZIP64 extra field. */
function resolveZip64Values(view: DataView, extraOffset: number, values: number[]): number[] {
  if (!values.includes(ZIP64_MARKER)) return values;
  let offset = extraOffset;
  while (view.getUint16(offset, true) !== ZIP64_FIELD_ID) {
    offset += 4 + view.getUint16(offset + 2, true);
  }
  let valueOffset = offset + 4;
  return values.map((value) => {
    if (value !== ZIP64_MARKER) return value;
    valueOffset += 8;
    return view.getUint32(valueOffset - 8, true) + view.getUint32(valueOffset - 4, true) * 2 ** 32;
  });
}

/** Throws `RangeError` where an offset or a signature is wrong. */
function readDirectory(archive: Uint8Array): DirectoryEntry[] {
  const view = new DataView(archive.buffer, archive.byteOffset, archive.byteLength);
  const readUint16 = (offset: number) => view.getUint16(offset, true);
  const readUint32 = (offset: number) => view.getUint32(offset, true);
  const endOffset = findDirectoryEndOffset(view);

  let offset = readUint32(endOffset + 16);
  return Array.from({ length: readUint16(endOffset + 10) }, () => {
    if (readUint32(offset) !== DIRECTORY_ENTRY_SIGNATURE) {
      throw new RangeError(`No central directory entry at offset ${offset}`);
    }
    const extraOffset = offset + 46 + readUint16(offset + 28);
    const [byteCount = 0, packedByteCount = 0, headerOffset = 0] = resolveZip64Values(
      view,
      extraOffset,
      [readUint32(offset + 24), readUint32(offset + 20), readUint32(offset + 42)],
    );
    const dataOffset =
      headerOffset + 30 + readUint16(headerOffset + 26) + readUint16(headerOffset + 28);
    const entry = {
      path: new TextDecoder().decode(archive.subarray(offset + 46, extraOffset)),
      isEncrypted: (readUint16(offset + 8) & ENCRYPTED_FLAG) !== 0,
      isStored: readUint16(offset + 10) === STORED_METHOD,
      crc32: view.getInt32(offset + 16, true),
      byteCount,
      packedBytes: archive.subarray(dataOffset, dataOffset + packedByteCount),
    };
    offset = extraOffset + readUint16(offset + 30) + readUint16(offset + 32);
    return entry;
  });
}

function* inflateChunks(packedBytes: Uint8Array, archiveName: string): Iterable<Uint8Array> {
  const inflatedChunks: Uint8Array[] = [];
  const inflater = new Inflate((chunk) => inflatedChunks.push(chunk));
  let remainingByteCount = packedBytes.length;
  for (const packedChunk of splitBytes(packedBytes, PACKED_CHUNK_BYTES)) {
    remainingByteCount -= packedChunk.length;
    try {
      inflater.push(packedChunk, remainingByteCount === 0);
    } catch {
      throw createDamagedFileError(archiveName);
    }
    for (const chunk of inflatedChunks.splice(0)) yield* splitBytes(chunk);
  }
}

/** Stops at the first byte past the declared size, so an archive cannot understate its size. */
function* readVerifiedChunks(entry: DirectoryEntry, archiveName: string): Iterable<Uint8Array> {
  if (entry.isEncrypted) {
    throw new ImportError(`${archiveName} has a password. Unpack it, and choose the files inside.`);
  }
  const { packedBytes, isStored } = entry;
  const chunks = isStored ? splitBytes(packedBytes) : inflateChunks(packedBytes, archiveName);
  let byteCount = 0;
  let crc32 = 0;
  for (const chunk of chunks) {
    byteCount += chunk.length;
    if (byteCount > entry.byteCount) {
      throw new ImportError(`${archiveName} is damaged: it unpacks to more than its stated size.`);
    }
    crc32 = updateCrc32(chunk, crc32);
    yield chunk;
  }
  if (byteCount < entry.byteCount || crc32 !== entry.crc32) {
    throw createDamagedFileError(archiveName);
  }
}

/** The files of a ZIP archive, named by their paths. Nothing is inflated until it is read. */
export function listZipEntries(archive: Uint8Array, archiveName: string): ByteSource[] {
  try {
    return readDirectory(archive).map((entry) => ({
      name: entry.path.replaceAll("\\", "/"),
      byteCount: entry.byteCount,
      readChunks: () => readVerifiedChunks(entry, archiveName),
    }));
  } catch (error) {
    throw error instanceof RangeError ? createDamagedFileError(archiveName) : error;
  }
}
