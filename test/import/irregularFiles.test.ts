import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { ImportError } from "@/domain/import/importTask";
import { describeUnreadableRow } from "@/domain/import/importText";
import { readTables } from "@/domain/import/readTables";
import {
  createChosenFile,
  createLongDiary,
  createWorkbook,
  createZip,
  CRONOMETER_DAY_TOTALS,
  CRONOMETER_SERVINGS,
  ignoreProgress,
  joinLines,
  previewFiles,
  type FileContent,
} from "./exportFiles";

const DAY_TOTALS = [
  { date: "2026-05-09", kcal: 2140, proteinG: 150.5 },
  { date: "2026-05-20", kcal: 980, proteinG: 61 },
];
const HEADER = "Date,Calories,Protein (g)";

describe("a file that a spreadsheet saved again", () => {
  it.each([
    [
      "semicolons and decimal commas",
      "Date;Calories;Protein (g)\n09.05.2026;2.140;150,5\n20.05.2026;980;61\n",
    ],
    [
      "tabs and spaced thousands",
      "Date\tCalories\tProtein (g)\n2026/05/09\t2\u00a0140\t150,5\n2026/05/20\t980\t61",
    ],
    [
      "month-first dates with short years",
      `${HEADER}\r\n5/9/26,"2,140",150.5\r\n5/20/26,980,61\r\n`,
    ],
    [
      "month names and old line ends",
      `${HEADER}\r9-May-26,2140,150.5\r"Wed, May 20, 2026",980,61\r`,
    ],
    ["serial dates and exponents", `${HEADER}\n46151,2.14E+03,150.5\n46162,980,61\n`],
    ["units in cells", `${HEADER}\n2026-05-09,2140 kcal,150.5 g\n2026-05-20,980 kcal,61g\n`],
    [
      "spaces after separators",
      'Date, Note, Calories, Protein (g)\n2026-05-09, "a, b", 2140, 150.5\n2026-05-20, , 980, 61\n',
    ],
    [
      "a title, capitals, empty rows and a sum",
      "My diary\n\n PROTEIN (G) ,DATE,CALORIES\n150.5,2026-05-09,2140\n,,\n61,2026-05-20,980\n211.5,Total,3120\n",
    ],
  ])("gives the same result with %s", async (_description, file) => {
    expect(await previewFiles([file])).toMatchObject({
      dayTotals: DAY_TOTALS,
      unreadableRows: [],
      dateQuestion: null,
    });
  });

  it("asks about dates that fit both orders, suggesting the closer one", async () => {
    const preview = await previewFiles([joinLines(HEADER, "05/09/2026,1,1", "05/10/2026,1,1")]);
    expect(preview.dateQuestion).toEqual({
      example: "05/09/2026",
      order: "monthFirst",
      readings: { dayFirst: "2026-09-05", monthFirst: "2026-05-09" },
    });
  });

  it("follows the answer about day and month", async () => {
    const file = joinLines(HEADER, "05/09/2026,1,1", "05/10/2026,1,1");
    const preview = await previewFiles([file], { dateOrder: "dayFirst" });
    expect(preview.span).toEqual({ from: "2026-09-05", to: "2026-10-05" });
  });

  it("names the encoding of a file that is not UTF-8", async () => {
    const file = Buffer.from("Datum,Eiweiß (g)\n2026-05-20,30\n", "latin1");
    await expect(previewFiles([file])).rejects.toThrow("save it as “CSV UTF-8”");
  });
});

describe("unreadable rows", () => {
  it("are each given with their line and reason", async () => {
    const preview = await previewFiles([
      joinLines(
        "Date,Note,Calories,Weight (kg)",
        '2026-05-20,"two\nlines",500,80',
        ",,500,",
        "2026-02-30,,500,",
        "2026-05-21,,lots,",
        "2026-05-22,,-40,",
        "2026-05-23,,25000,",
        "2031-05-24,,500,",
        "2026-05-25,,500,80,5",
        "2026-05-26,,,8",
      ),
    ]);
    expect(preview.unreadableRows.map(describeUnreadableRow)).toEqual([
      "Line 4 has no date",
      "Line 5 has “2026-02-30” for a date",
      "Line 6 has “lots” for calories",
      "Line 7 has −40 kcal for calories",
      "Line 8 has 25,000 kcal for calories",
      "Line 9 has a date in the future, 2031-05-24",
      "Line 10 has more values than there are columns",
      "Line 11 has a weight of 8 kg",
    ]);
  });

  it("keep their line numbers across the chunks of a long file", async () => {
    const file = `${createLongDiary(1000, "2026-05-20")},,,Late,1 g,5\n`.replaceAll("\n", "\r\n");
    const preview = await previewFiles([createZip({ "servings.csv": file })]);
    expect(preview).toMatchObject({ entryCount: 1000, unreadableRows: [{ line: 1002 }] });
  });
});

describe("limits", () => {
  function declareUnpackedSize(archive: Uint8Array, byteCount: number): Uint8Array {
    const buffer = Buffer.from(archive);
    buffer.writeUInt32LE(byteCount, buffer.lastIndexOf("PK\x01\x02") + 24);
    return buffer;
  }

  it("refuses an oversized file without reading it", async () => {
    const file = {
      name: "big.csv",
      byteCount: 100_000_001,
      readBytes: () => Promise.reject(new Error("Read")),
    };
    await expect(readTables([file], ignoreProgress)).rejects.toThrow("more than 100 MB");
  });

  it("refuses an archive that declares too much", async () => {
    const archive = declareUnpackedSize(createZip({ "a.csv": CRONOMETER_SERVINGS }), 4e9);
    await expect(previewFiles([archive])).rejects.toThrow("more than 100 MB");
  });

  it("refuses an archive that understates its size", async () => {
    const archive = declareUnpackedSize(createZip({ "a.csv": "0".repeat(5e6) }), 100);
    await expect(previewFiles([archive])).rejects.toThrow("more than its stated size");
  });

  it("refuses too many rows", async () => {
    const file = createChosenFile(`Date,kcal\n${"46162,1\n".repeat(500_001)}`);
    await expect(readTables([file], ignoreProgress)).rejects.toThrow("more than 500,000 rows");
  });

  it("refuses deeply nested archives", async () => {
    let archive = createZip({ "a.csv": CRONOMETER_SERVINGS });
    for (let depth = 1; depth < 4; depth++) archive = createZip({ "inner.zip": archive });
    await expect(previewFiles([archive])).rejects.toThrow("too many ZIP files");
  });
});

describe("damaged files", () => {
  const PROPERTY_OPTIONS = { seed: 16, numRuns: 200 };
  const csvBytes = new TextEncoder().encode(CRONOMETER_SERVINGS);
  const workbookRows = CRONOMETER_DAY_TOTALS.map(({ date, kcal, proteinG }) => [
    date,
    kcal,
    proteinG,
  ]);
  const archives = fc.constantFrom(
    createZip({ "servings.csv": CRONOMETER_SERVINGS }),
    createWorkbook({ Diary: [HEADER.split(","), ...workbookRows] }),
  );

  /** `null` where the user gets a message instead of a preview, so that nothing can be written. */
  async function readDayTotals(content: FileContent) {
    try {
      const { span, dayTotals } = await previewFiles([content]);
      return span && dayTotals;
    } catch (error) {
      if (error instanceof ImportError) return null;
      throw error;
    }
  }

  it("refuses an archive or a workbook that is cut off anywhere", () =>
    fc.assert(
      fc.asyncProperty(archives, fc.nat(), async (archive, cutIndex) => {
        expect(await readDayTotals(archive.subarray(0, cutIndex % archive.length))).toBeNull();
      }),
      PROPERTY_OPTIONS,
    ));

  it("refuses a CSV file that is cut off before a row's last cell", () =>
    fc.assert(
      fc.asyncProperty(fc.nat(CRONOMETER_SERVINGS.length), async (cutIndex) => {
        const [restOfLine] = CRONOMETER_SERVINGS.slice(cutIndex).split("\n");
        fc.pre(restOfLine.includes(",") && CRONOMETER_SERVINGS[cutIndex - 1] !== "\n");
        expect(await readDayTotals(CRONOMETER_SERVINGS.slice(0, cutIndex))).toBeNull();
      }),
      PROPERTY_OPTIONS,
    ));

  it("refuses a file whose bytes are shuffled", () =>
    fc.assert(
      fc.asyncProperty(
        fc.shuffledSubarray([...csvBytes], { minLength: csvBytes.length }),
        async (bytes) => {
          expect(await readDayTotals(Uint8Array.from(bytes))).toBeNull();
        },
      ),
      PROPERTY_OPTIONS,
    ));

  it("never reads other figures from an archive or a workbook with a changed byte", () =>
    fc.assert(
      fc.asyncProperty(
        archives,
        fc.nat(),
        fc.integer({ min: 1, max: 255 }),
        async (archive, index, mask) => {
          const damagedArchive = archive.slice();
          damagedArchive[index % archive.length] ^= mask;
          expect([null, CRONOMETER_DAY_TOTALS]).toContainEqual(await readDayTotals(damagedArchive));
        },
      ),
      { ...PROPERTY_OPTIONS, numRuns: 500 },
    ));
});
