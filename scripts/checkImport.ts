import { readdirSync, statSync } from "node:fs";
import { readFile } from "node:fs/promises";
import path from "node:path";
import { parseArgs } from "node:util";
import { z } from "zod";
import {
  createImportPreview,
  findWeightWithoutUnit,
  guessWeightUnit,
} from "@/domain/import/importPreview";
import { ImportError } from "@/domain/import/importTask";
import { describeUnreadableRow, explainEmptyImport } from "@/domain/import/importText";
import { readHistory } from "@/domain/import/readHistory";
import { readTables, type ChosenFile } from "@/domain/import/readTables";
import { roundHalfUp } from "@/domain/numbers";
import { sumBy } from "@/domain/statistics";
import { formatCount } from "@/domain/text";
import { getDateInZone } from "@/domain/timeZone";

const USAGE = "Usage: npm run check:import -- FILE... [--unit kg|lb] [--dates dayFirst|monthFirst]";
const MAX_LISTED_ROWS = 20;
/** Only decides which readings without a unit count as possible body weights. */
const TYPICAL_WEIGHT_KG = 80;

const optionsSchema = z.object({
  unit: z.enum(["kg", "lb"]).optional(),
  dates: z.enum(["dayFirst", "monthFirst"]).optional(),
});

/** A directory stands for the exports in it, as an unpacked archive. */
function listFiles(filePath: string): ChosenFile[] {
  const stats = statSync(filePath);
  if (!stats.isDirectory()) {
    return [
      { name: path.basename(filePath), byteCount: stats.size, readBytes: () => readFile(filePath) },
    ];
  }
  return readdirSync(filePath, { recursive: true, encoding: "utf8" })
    .filter((name) => /\.(csv|xlsx|zip)$/i.test(name))
    .flatMap((name) => listFiles(path.join(filePath, name)));
}

async function summarizeFiles(files: ChosenFile[], options: z.infer<typeof optionsSchema>) {
  const ignoreProgress = async () => {};
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const history = await readHistory(
    await readTables(files, ignoreProgress),
    { timeZone, today: getDateInZone(Date.now(), timeZone), dateOrder: options.dates },
    ignoreProgress,
  );
  const weightWithoutUnit = options.unit ? undefined : findWeightWithoutUnit(history);
  const guessedUnit = guessWeightUnit(weightWithoutUnit?.value ?? 1, TYPICAL_WEIGHT_KG);
  const preview = createImportPreview(
    history,
    options.unit ?? history.mentionedWeightUnit ?? guessedUnit,
  );
  const { dayTotals, weighIns, unreadableRows, dateQuestion } = preview;

  for (const row of unreadableRows.slice(0, MAX_LISTED_ROWS)) {
    console.log(`${row.tableLabel}: ${describeUnreadableRow(row)}`);
  }
  const notes = [
    unreadableRows.length > 0 && `${formatCount(unreadableRows.length, "row")} can't be read.`,
    weightWithoutUnit && "The weights have no unit: pass --unit.",
    dateQuestion &&
      `Day and month are ambiguous, and were read as ${dateQuestion.order}: see --dates.`,
  ];
  const sumDays = (key: "kcal" | "proteinG") =>
    roundHalfUp(
      sumBy(dayTotals, (day) => day[key]),
      2,
    );
  const lastWeighIn = weightWithoutUnit ? undefined : weighIns.at(-1);
  return {
    days: dayTotals.length,
    kcal: sumDays("kcal"),
    proteinG: sumDays("proteinG"),
    weighIns: weighIns.length,
    lastWeightKg: lastWeighIn ? roundHalfUp(lastWeighIn.kg, 2) : null,
    message: preview.span
      ? notes.filter(Boolean).join(" ") || undefined
      : explainEmptyImport(preview),
  };
}

async function main() {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { unit: { type: "string" }, dates: { type: "string" } },
  });
  const options = optionsSchema.safeParse(values);
  if (positionals.length === 0 || !options.success) throw new Error(USAGE);
  // npm runs a script in the project's root, and names the caller's directory in INIT_CWD.
  const filePaths = positionals.map((name) => path.resolve(process.env.INIT_CWD ?? ".", name));
  console.log(JSON.stringify(await summarizeFiles(filePaths.flatMap(listFiles), options.data)));
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = error instanceof ImportError ? 1 : 2;
});
