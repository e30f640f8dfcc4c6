import { access, appendFile, constants, mkdir, readdir, readFile } from "node:fs/promises";
import path from "node:path";
import { format } from "date-fns/format";
import { revocationSchema, type Revocation, type RevocationLog } from "./revocationLog";

const FILE_EXTENSION = ".jsonl";

/** Skips a line that a crash cut short. Its request was never answered as successful. */
function parseLine(line: string): Revocation[] {
  try {
    return [revocationSchema.parse(JSON.parse(line))];
  } catch {
    return [];
  }
}

/** Keeps one file a month in `directory`. Rejects if the directory cannot be written. */
export async function openFileRevocationLog(directory: string): Promise<RevocationLog> {
  await mkdir(directory, { recursive: true, mode: 0o700 });
  await access(directory, constants.W_OK);

  return {
    async appendRevocations(revocations) {
      const filePath = path.join(directory, format(Date.now(), "yyyy-MM") + FILE_EXTENSION);
      // The line break comes first, so that an incomplete line cannot corrupt the next one.
      const lines = revocations.map((revocation) => `\n${JSON.stringify(revocation)}`);
      await appendFile(filePath, lines.join(""), { flush: true });
    },

    async listRevocations() {
      const fileNames = (await readdir(directory)).filter((name) => name.endsWith(FILE_EXTENSION));
      const texts = await Promise.all(
        fileNames.map((name) => readFile(path.join(directory, name), "utf8")),
      );
      return texts.flatMap((text) => text.split("\n").flatMap(parseLine));
    },
  };
}
