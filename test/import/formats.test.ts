import { describe, expect, it } from "vitest";
import { findWeightWithoutUnit } from "@/domain/import/importPreview";
import { explainEmptyImport } from "@/domain/import/importText";
import {
  createWorkbook,
  createZip,
  CRONOMETER_DAY_TOTALS,
  CRONOMETER_SERVINGS,
  CRONOMETER_SUMMARY,
  joinLines,
  LOSE_IT_HEADER,
  MYFITNESSPAL_HEADER,
  previewFiles,
} from "./exportFiles";

const previewLines = (...lines: string[]) => previewFiles([joinLines(...lines)]);

async function readFoodRows(...lines: string[]) {
  return (await previewLines(...lines)).days.flatMap(({ rows }) => rows);
}

const MYFITNESSPAL_EXERCISE = joinLines(
  "Date,Exercise,Type,Exercise Calories,Exercise Minutes,Sets,Reps Per Set,Pounds,Steps,Note",
  "2026-05-20,Deadlift,Strength,,,3,5,225.0,,",
);

describe("MyFitnessPal", () => {
  it("adds every row of a day", async () => {
    const preview = await previewLines(
      `\uFEFF${MYFITNESSPAL_HEADER}`,
      "2026-05-20,Breakfast,7:05 AM,300.5,9.0,0.0,30.0,21.0,0.0,",
      "2026-05-20,Breakfast,9:45 AM,100.0,1.0,0.0,20.0,2.5,0.0,",
    );
    expect(preview).toMatchObject({
      apps: ["MyFitnessPal"],
      dayTotals: [{ date: "2026-05-20", kcal: 400.5, proteinG: 23.5 }],
    });
  });

  it("maps custom meals by name, then by time", async () => {
    const meals = [
      "After dinner snack,7:00 PM",
      "Big Lunch,",
      "Post gym,12:30 PM",
      "Meal 3,",
      "Pills,",
    ];
    const rows = await readFoodRows(
      MYFITNESSPAL_HEADER,
      ...meals.map((meal) => `2026-05-20,${meal},100,0,0,0,5,0,`),
    );
    expect(rows.map((row) => row.meal)).toEqual(["snack", "lunch", "lunch", "dinner", "snack"]);
  });

  it("keeps a row of zeros only where it is the whole day", async () => {
    const preview = await previewLines(
      MYFITNESSPAL_HEADER,
      "2026-05-20,Lunch,,500,0,0,0,30,0,",
      "2026-05-20,Snacks,,0,0,0,0,0,0,",
      "2026-05-21,Snacks,,0,0,0,0,0,0,",
    );
    expect(preview.days.map(({ rows }) => rows.length)).toEqual([1, 1]);
  });

  it("skips the unquoted further lines of a note", async () => {
    const preview = await previewLines(
      MYFITNESSPAL_HEADER,
      "2026-05-20,Lunch,,500,0,0,0,30,0,Ate out",
      "rice, beans, salsa, 2 tortillas",
      "2026-05-21,Lunch,,600,0,0,0,40,0,",
    );
    expect(preview).toMatchObject({ entryCount: 2, unreadableRows: [] });
  });

  it("keeps a row's calories and protein when its carbs or fat are impossible", async () => {
    const [row] = await readFoodRows(
      MYFITNESSPAL_HEADER,
      "2026-05-20,Lunch,,500,4200,0,-0.4,30,0,",
    );
    expect(row.nutrients).toMatchObject({ kcal: 500, proteinG: 30, carbG: null, fatG: null });
  });

  it("converts kilojoules", async () => {
    const [row] = await readFoodRows(
      "Date,Meal,Kilojoules,Protein (g)",
      "2026-05-20,Lunch,2092,30",
    );
    expect(row.nutrients.kcal).toBeCloseTo(500);
  });

  it("reads German headers and meals", async () => {
    const [row] = await readFoodRows(
      "Datum,Mahlzeit,Kalorien,Eiweiß (g)",
      "2026-05-20,Abendessen,500,30",
    );
    expect(row).toMatchObject({ meal: "dinner", nutrients: { kcal: 500, proteinG: 30 } });
  });

  it("leaves the unit of its weights open", async () => {
    const preview = await previewLines("Date,Waist,Weight", "2026-05-20,,180.4", "2026-05-21,34,");
    expect(findWeightWithoutUnit(preview)?.value).toBe(180.4);
  });

  it("takes the unit from the exercise file, at any depth of an archive", async () => {
    const archive = createZip({
      "a/b/1.csv": joinLines("Date,Weight", "2026-05-20,180"),
      "a/b/2.csv": MYFITNESSPAL_EXERCISE,
      "__MACOSX/a/b/._1.csv": new Uint8Array([0, 5, 22, 7, 255]),
    });
    expect((await previewFiles([archive])).weighIns).toEqual([{ date: "2026-05-20", kg: 81.647 }]);
  });
});

describe("Cronometer", () => {
  it.each([
    ["servings, with identical helpings", [CRONOMETER_SERVINGS], 4],
    ["a summary, without its Total rows", [CRONOMETER_SUMMARY], 3],
    ["a summary beside its servings", [CRONOMETER_SUMMARY, CRONOMETER_SERVINGS], 4],
    ["the same servings twice", [CRONOMETER_SERVINGS, CRONOMETER_SERVINGS], 4],
  ])("counts each day once in %s", async (_description, files, entryCount) => {
    expect(await previewFiles(files)).toMatchObject({
      dayTotals: CRONOMETER_DAY_TOTALS,
      entryCount,
    });
  });

  it.each([
    ["250.00 g", { quantity: 250, unit: "g" }, 250],
    ["2.00 x 0.75 cup", { quantity: 1.5, unit: "cup" }, null],
    ["3.00 x 50 g", { quantity: 150, unit: "g" }, 150],
    ["1.00 full recipe", { quantity: 1, unit: "full recipe" }, null],
    ["12.00 1", { quantity: 12, unit: "serving" }, null],
  ])("reads the amount %s", async (text, amount, grams) => {
    const [row] = await readFoodRows(
      "Day,Food Name,Amount,Energy (kcal)",
      `2026-05-20,Soup,${text},90`,
    );
    expect(row).toMatchObject({ amount, grams });
  });

  it("keeps protein that has no energy beside it", async () => {
    const preview = await previewLines(
      "Day,Food Name,Amount,Energy (kcal),Protein (g)",
      "2026-05-20,Aminos,1 scoop,,9",
    );
    expect(preview.dayTotals).toEqual([{ date: "2026-05-20", kcal: 0, proteinG: 9 }]);
  });

  it("takes only weights from biometrics, each in its own unit", async () => {
    const preview = await previewLines(
      "Day,Group,Metric,Unit,Amount",
      "2026-05-20,Uncategorized,Weight,kg,71.2",
      "2026-05-21,Uncategorized,Blood Pressure,mmHg,120/80",
      "2026-05-22,Uncategorized,Weight (Apple Health),lbs,156",
    );
    expect(preview).toMatchObject({ weighIns: [{ kg: 71.2 }, { kg: 70.76 }], unreadableRows: [] });
  });
});

describe("Lose It!", () => {
  it("reads thousands commas, and skips deleted rows and exercise", async () => {
    const preview = await previewLines(
      LOSE_IT_HEADER.replace("Meal", "Type"),
      '05/06/2026,Calzone,Pizza,Dinner,1.0,Each,"1,260",0,50,61.5,130',
      "05/06/2026,Toffee,Candy,Evening Snacks,2.0,Pieces,90,1,3,1,15",
      "05/06/2026,Mints,Candy,Evening Snacks,2.0,Pieces,20,true,0,0,5",
      "05/07/2026,Cycling,Bike,Exercise,30,minutes,-240,0,n/a,n/a,n/a",
    );
    expect(preview).toMatchObject({
      dayTotals: [{ date: "2026-05-06", kcal: 1260, proteinG: 61.5 }],
      unreadableRows: [],
      dateQuestion: null,
    });
  });

  it("takes the unit from the profile, and ignores the other tables", async () => {
    const archive = createZip({
      "weights.csv": joinLines(
        "Date,Weight,Last Updated,Deleted",
        "05/06/2026,200,,false",
        "05/07/2026,250,,true",
      ),
      "profile.csv": joinLines("Name,Value", "Height,70", "Plan,1 lb per week"),
      "daily-calorie-summary.csv": joinLines(
        "Date,Food cals,Exercise cals,Budget cals,EER",
        "05/06/2026,900,0,2000,2500",
      ),
      "custom-foods.csv": joinLines(
        "Name,Quantity,Measure,Calories,Protein (g)",
        "Stew,1,Serving,400,30",
      ),
    });
    expect(await previewFiles([archive])).toMatchObject({
      days: [],
      weighIns: [{ date: "2026-05-06", kg: 90.718 }],
    });
  });
});

describe("MacroFactor", () => {
  const MAY_20_SERIAL = 46_162;
  const workbook = createWorkbook({
    "Quick Export": [
      [
        "Date",
        "Expenditure",
        "Trend Weight (kg)",
        "Weight (kg)",
        "Calories (kcal)",
        "Protein (g)",
        "Target Calories (kcal)",
      ],
      [MAY_20_SERIAL, 2500, 75.4, 75.125, 401, 30, 2200],
      [MAY_20_SERIAL + 1, 2500, 75.3, null, null, null, 2200],
      [MAY_20_SERIAL + 2, 2500, 75.3, null, 1900, 140, 2200],
    ],
    "Food Log": [
      [
        "Date",
        "Time",
        "Food Name",
        "Serving Size",
        "Serving Qty",
        "Serving Weight (g)",
        "Calories (kcal)",
        "Protein (g)",
      ],
      ["2026-05-20", "18:40", "Ham & Rye", "slice", 3, 55, 400, 30],
    ],
    "Workout Log": [
      ["Date", "Exercise", "Weight (kg)", "Reps"],
      ["2026-05-21", "Front Squat", 90, 5],
    ],
  });

  it("prefers the food log, and fills its gaps from the daily totals", async () => {
    expect((await previewFiles([workbook])).dayTotals).toEqual([
      { date: "2026-05-20", kcal: 400, proteinG: 30 },
      { date: "2026-05-22", kcal: 1900, proteinG: 140 },
    ]);
  });

  it("takes neither the trend nor a lift for a weigh-in", async () => {
    expect((await previewFiles([workbook])).weighIns).toEqual([{ date: "2026-05-20", kg: 75.125 }]);
  });

  it("weighs a row as its quantity times the serving's weight", async () => {
    const [row] = (await previewFiles([workbook])).days[0].rows;
    expect(row).toMatchObject({
      name: "Ham & Rye",
      meal: "dinner",
      amount: { quantity: 3, unit: "slice" },
      grams: 165,
    });
  });

  it("reads a workbook inside an archive", async () => {
    expect((await previewFiles([createZip({ "data/export.xlsx": workbook })])).days).toHaveLength(
      2,
    );
  });

  it("reads serial dates that count from 1904", async () => {
    const rows = [
      ["Date", "Weight (lbs)"],
      [MAY_20_SERIAL - 1462, 165],
    ];
    const preview = await previewFiles([createWorkbook({ "Scale Weight": rows }, 'date1904="1"')]);
    expect(preview.weighIns).toEqual([{ date: "2026-05-20", kg: 74.843 }]);
  });
});

describe("scales", () => {
  it.each([
    'Date,"Weight (kg)","Fat mass (kg)","Hydration (kg)"',
    '"Date,""Gewicht (kg)"",""Fettmasse (kg)"",""Wasseranteil (kg)"""',
    '"Date,Weight (kg),Fat mass (kg),Hydration (kg)",,,',
  ])("keeps a day's last Withings reading under the header %s", async (header) => {
    const preview = await previewLines(
      header,
      '"2026-05-20 21:00:00",70.9,,',
      '"2026-05-20 06:30:00",70.1,,',
    );
    expect(preview).toMatchObject({
      apps: ["Withings"],
      weighIns: [{ date: "2026-05-20", kg: 70.9 }],
    });
  });

  it("orders Renpho's readings by a 12-hour clock, and takes its protein for no food", async () => {
    const preview = await previewLines(
      "Time of Measurement,Weight(lb),BMI,Protein(%),BMR(kcal),Metabolic Age",
      '"May 20, 2026 12:10:00 AM",150,22,18,1500,--',
      '"May 20, 2026 1:10:00 PM",152,22,18,1500,--',
      '"May 20, 2026 9:10:00 AM",151,22,18,1500,--',
    );
    expect(preview).toMatchObject({ days: [], weighIns: [{ date: "2026-05-20", kg: 68.946 }] });
  });

  it("suggests day first for a newer Renpho file", async () => {
    const preview = await previewLines(
      "No.,Date, Time, Weight(kg),BMI,Metabolic Age",
      "1,02/05/2026,07:00:00,64.2,22,30",
      "2,01/05/2026,07:00:00,--,22,30",
    );
    expect(preview).toMatchObject({
      dateQuestion: { order: "dayFirst" },
      weighIns: [{ date: "2026-05-02" }],
    });
  });

  it("dates Libra's UTC time stamps in the user's zone", async () => {
    const preview = await previewLines(
      "#Version: 6",
      "#Units: lbs",
      "",
      "#date;weight;weight trend;body fat trend;log",
      "2026-05-20T22:30:00.000Z;176;177;;tired, sore",
    );
    expect(preview.weighIns).toEqual([{ date: "2026-05-21", kg: 79.832 }]);
  });
});

describe("other tables", () => {
  it("reads any table with a date beside calories, protein or weight", async () => {
    const preview = await previewLines("day,weight_kg,kcal,protein_g", "2026-05-20,80,2100,150");
    expect(preview).toMatchObject({
      dayTotals: [{ kcal: 2100, proteinG: 150 }],
      weighIns: [{ kg: 80 }],
    });
  });

  it("takes a food's weight for no weigh-in", async () => {
    const preview = await previewLines("Date,Food,Weight,Calories", "2026-05-20,Rice,150,195");
    expect(preview).toMatchObject({ entryCount: 1, weighIns: [] });
  });

  it.each([
    MYFITNESSPAL_EXERCISE,
    joinLines(
      "Date,Name,Icon,Type,Quantity,Units,Calories,Deleted",
      "05/06/2026,Walk,Walk,Exercise,30,minutes,-90,4",
    ),
    joinLines("Day,Exercise,Minutes,Calories Burned", "2026-05-20,Run,30,-300"),
    joinLines("Date,Workout Name,Exercise Name,Weight,Reps", "2026-05-20,Push,Bench,80,5"),
    joinLines("Date,Activity,Calories", "2026-05-20,Swim,400"),
  ])("says that an exercise log holds nothing to import: %#", async (file) => {
    const preview = await previewFiles([file]);
    expect(preview.span).toBeNull();
    expect(explainEmptyImport(preview)).toBe(
      "export is an exercise log, so there is nothing to import.",
    );
  });
});
