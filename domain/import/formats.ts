import type { DateOrder } from "./dateCell";

/**
 * The headers that name each column, most specific first. A header is compared in lower case, with
 * neither spaces nor its unit: "Protein (g)" and "protein_g" are both "protein".
 */
export const COLUMN_HEADERS = {
  date: ["date", "day", "datum", "timeofmeasurement", "datetime", "date/time", "timestamp"],
  time: ["time", "zeit", "uhrzeit"],
  meal: ["meal", "group", "mahlzeit", "mealtype", "type"],
  name: ["foodname", "food", "name", "item"],
  /** A number, or a number with its unit, such as "2.00 x 0.75 cup". */
  amount: ["amount", "quantity", "servingqty"],
  unit: ["unit", "units", "servingsize"],
  /** The weight of one `unit`. */
  unitGrams: ["servingweight"],
  grams: ["grams"],
  energy: ["calories", "energy", "kcal", "kalorien", "energie", "kilojoules", "kilojoule", "kj"],
  protein: ["protein", "proteins", "eiweiß", "eiweiss"],
  carbs: ["carbs", "carbohydrates", "carbohydrate", "kohlenhydrate"],
  fat: ["fat", "fett"],
  fibre: ["fiber", "fibre", "ballaststoffe"],
  weight: ["weight", "gewicht", "bodyweight", "scaleweight", "poids", "peso"],
  /** What `amount` measures, in a table with one measurement a row. */
  metric: ["metric"],
  deleted: ["deleted"],
};

export type Column = keyof typeof COLUMN_HEADERS;

export type TableFormat = {
  /** The app that writes this table, where the headers tell. */
  app?: string;
  /** The table has every one of these headers. */
  headers?: string[];
  /** The table has at least one of these headers. */
  anyHeader?: string[];
  /** The table has none of these headers. */
  noHeader?: string[];
  /** Matches the name of the workbook's sheet. */
  tabName?: RegExp;
  /** The columns to read. A table with none holds nothing to import. */
  columns: Column[];
  /** How the user would describe a table that holds nothing to import. */
  description?: string;
  /** Captures the unit of the export's body weights from one of the table's first rows. */
  weightUnitPattern?: RegExp;
  /** The app's order for dates such as 03/04/2025. */
  slashDateOrder?: DateOrder;
  /** Preselects the answer where the dates fit both orders. */
  likelyDateOrder?: DateOrder;
  /** A line break in a note is not quoted, so the rest of the note looks like a row. */
  hasUnquotedNotes?: boolean;
};

const NUTRIENT_COLUMNS: Column[] = ["energy", "protein", "carbs", "fat", "fibre"];
const TOTAL_COLUMNS: Column[] = ["date", "time", "meal", "deleted", ...NUTRIENT_COLUMNS];
const FOOD_COLUMNS: Column[] = [...TOTAL_COLUMNS, "name", "amount", "unit", "unitGrams", "grams"];
const WEIGHT_COLUMNS: Column[] = ["date", "time", "weight", "unit", "deleted"];

const UNITS_LINE_PATTERN = /^#?units?:[\s,]*(\w+)/;
const EXERCISE_LOG = { columns: [], description: "an exercise log" };

/**
 * The first format that matches a table applies. One that reads columns also needs a date, and
 * energy, protein or a weight. The last four sort any other table that has those.
 */
export const TABLE_FORMATS: TableFormat[] = [
  {
    ...EXERCISE_LOG,
    app: "MyFitnessPal",
    headers: ["exercise", "exercisecalories"],
    weightUnitPattern: /,(kilograms|pounds)(,|$)/,
  },
  {
    ...EXERCISE_LOG,
    anyHeader: ["reps", "caloriesburned", "exercisename", "activitytype", "übung"],
  },
  { tabName: /trend|expenditure|program|goal|target|workout|exercise/i, columns: [] },
  { headers: ["name", "value"], columns: [], weightUnitPattern: /^plan,.*?(lbs?|pounds?|kg)/ },
  { headers: ["foodcals", "budgetcals"], columns: [], description: "a summary of food-logs.csv" },

  {
    app: "Wheypoint",
    headers: ["meal", "name", "grams", "kcal", "protein"],
    columns: FOOD_COLUMNS,
  },

  {
    app: "Lose It!",
    headers: ["name", "quantity", "units", "calories", "protein"],
    columns: FOOD_COLUMNS,
    slashDateOrder: "monthFirst",
  },
  { ...EXERCISE_LOG, headers: ["name", "icon", "type", "quantity", "calories"] },
  {
    app: "Lose It!",
    headers: ["weight", "lastupdated"],
    columns: WEIGHT_COLUMNS,
    slashDateOrder: "monthFirst",
  },

  { app: "Cronometer", headers: ["day", "foodname", "amount"], columns: FOOD_COLUMNS },
  { app: "Cronometer", headers: ["energy", "completed"], columns: TOTAL_COLUMNS },
  {
    app: "Cronometer",
    headers: ["metric", "unit", "amount"],
    columns: ["date", "time", "metric", "unit", "amount"],
  },

  { app: "MacroFactor", headers: ["foodname", "servingqty"], columns: FOOD_COLUMNS },
  {
    app: "MacroFactor",
    headers: ["expenditure", "trendweight"],
    columns: [...TOTAL_COLUMNS, "weight"],
  },
  {
    app: "MacroFactor",
    tabName: /^(calories & macros|scale weight)$/i,
    columns: [...TOTAL_COLUMNS, "weight"],
  },

  { app: "Withings", headers: ["fatmass", "hydration"], columns: WEIGHT_COLUMNS },
  { app: "Withings", headers: ["fettmasse", "wasseranteil"], columns: WEIGHT_COLUMNS },
  {
    app: "Renpho",
    headers: ["bmi", "metabolicage"],
    columns: WEIGHT_COLUMNS,
    likelyDateOrder: "dayFirst",
  },
  {
    app: "Libra",
    headers: ["weighttrend", "bodyfattrend"],
    columns: WEIGHT_COLUMNS,
    weightUnitPattern: UNITS_LINE_PATTERN,
  },

  {
    app: "MyFitnessPal",
    headers: ["meal", "polyunsaturatedfat", "vitamina"],
    columns: FOOD_COLUMNS,
    hasUnquotedNotes: true,
  },
  {
    app: "MyFitnessPal",
    headers: ["mahlzeit", "vitamina"],
    columns: FOOD_COLUMNS,
    hasUnquotedNotes: true,
  },

  // A scale's "Protein" and "Calories" describe the body, and a food's "Weight" is no weigh-in.
  { anyHeader: ["bmi", "bonemass", "musclemass"], columns: WEIGHT_COLUMNS },
  {
    ...EXERCISE_LOG,
    anyHeader: ["exercise", "workout", "activity", "duration"],
    noHeader: COLUMN_HEADERS.protein,
  },
  { anyHeader: COLUMN_HEADERS.name, columns: FOOD_COLUMNS },
  { columns: [...TOTAL_COLUMNS, ...WEIGHT_COLUMNS], weightUnitPattern: UNITS_LINE_PATTERN },
];
