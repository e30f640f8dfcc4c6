import { z } from "zod";
import { calendarDateSchema } from "../calendarDate";
import { entrySchema } from "../entry";
import { goalSchema } from "../goal";
import { importSchema, replacedRecordSchema } from "../import/importRecord";
import { DEFAULT_REMINDER_TIME, profileSchema } from "../profile";
import { savedMealSchema } from "../savedMeal";
import { customFoodSchema } from "../storedFood";
import { nameSchema } from "../text";
import { weighInSchema } from "../weighIn";

type RecordSchema = z.ZodObject | z.ZodUnion<readonly z.ZodObject[]>;
type FieldName<Data> = Data extends unknown ? keyof Data & string : never;
type FieldGroup<Name> = Name[] | { allExcept: Name[] };

type KindOptions<Schema extends RecordSchema> = {
  schema: Schema;
  /** `"date"`: at most one record a date, under `deriveDatedId`. `"profile"`: `PROFILE_ID`. */
  idSource: "random" | "date" | "profile";
  /** The route of its single records is `/v1/<path>`. */
  path: string;
  /** Fields that only make sense together: an edit of one writes all. Others merge one by one. */
  fieldGroups: FieldGroup<FieldName<z.infer<Schema>>>[];
  /** What screens read where a pulled record's value is missing or unknown to this release. */
  fallbacks: Partial<z.infer<Schema>>;
  /** How many of its latest-dated records a new device fetches before its first pull. */
  bootstrapCount: number;
  /** A record can take tens of kilobytes, so its list pages are shorter. */
  isLarge: boolean;
};

function defineKind<Schema extends RecordSchema>(options: KindOptions<Schema>) {
  const schema: RecordSchema = options.schema;
  const variants = "options" in schema ? schema.options : [schema];
  const fieldNames = [...new Set(variants.flatMap((variant) => Object.keys(variant.shape)))];
  const fieldGroups = options.fieldGroups.map((group: FieldGroup<string>) =>
    "allExcept" in group ? fieldNames.filter((name) => !group.allExcept.includes(name)) : group,
  );
  return { ...options, fieldNames, fieldGroups };
}

/** Everything that the store, the sync engine and the server need to know about each kind. */
export const RECORD_KINDS = {
  profile: defineKind({
    schema: profileSchema,
    idSource: "profile",
    path: "profile",
    fieldGroups: [["targetWeightKg", "targetSetOn"]],
    fallbacks: {
      sex: "other",
      units: "metric",
      timezone: "UTC",
      adaptiveGoals: false,
      reminderOn: false,
      reminderTime: DEFAULT_REMINDER_TIME,
    },
    bootstrapCount: 1,
    isLarge: false,
  }),
  goal: defineKind({
    schema: goalSchema,
    idSource: "date",
    path: "goals",
    fieldGroups: [],
    fallbacks: { source: "manual", carbGoalG: 0, fatGoalG: 0 },
    bootstrapCount: 2000,
    isLarge: false,
  }),
  weight: defineKind({
    schema: weighInSchema,
    idSource: "date",
    path: "weights",
    fieldGroups: [["kg", "importId"]],
    fallbacks: {},
    bootstrapCount: 1,
    isLarge: false,
  }),
  entry: defineKind({
    schema: entrySchema,
    idSource: "random",
    path: "entries",
    fieldGroups: [{ allExcept: ["date", "meal", "nameSnapshot", "createdAt"] }],
    fallbacks: {
      type: "quick",
      meal: "snack",
      nameSnapshot: "Entry",
      createdAt: 0,
      kcal: 0,
      proteinG: 0,
      carbG: 0,
      fatG: 0,
    },
    bootstrapCount: 500,
    isLarge: false,
  }),
  food: defineKind({
    schema: customFoodSchema,
    idSource: "random",
    path: "foods",
    fieldGroups: [{ allExcept: ["name", "brand", "barcode", "category"] }],
    fallbacks: {
      source: "custom",
      externalId: null,
      barcode: null,
      brand: null,
      carb100: null,
      fat100: null,
      serving: null,
    },
    bootstrapCount: 0,
    isLarge: false,
  }),
  /** A food that Close the gap must not suggest, under that food's id. */
  hiddenFood: defineKind({
    schema: z.object({ name: nameSchema }),
    idSource: "random",
    path: "hidden-foods",
    fieldGroups: [],
    fallbacks: {},
    bootstrapCount: 0,
    isLarge: false,
  }),
  savedMeal: defineKind({
    schema: savedMealSchema,
    idSource: "random",
    path: "saved-meals",
    fieldGroups: [["items", "cookedGrams", "servingCount"]],
    fallbacks: {},
    bootstrapCount: 0,
    isLarge: true,
  }),
  /** A partly logged day that the user left out of the expenditure estimate. */
  excludedDay: defineKind({
    schema: z.object({ date: calendarDateSchema }),
    idSource: "date",
    path: "excluded-days",
    fieldGroups: [],
    fallbacks: {},
    bootstrapCount: 0,
    isLarge: false,
  }),
  import: defineKind({
    schema: importSchema,
    idSource: "random",
    path: "imports",
    fieldGroups: [],
    fallbacks: { name: "Import", foods: [] },
    bootstrapCount: 0,
    isLarge: true,
  }),
  replacedRecord: defineKind({
    schema: replacedRecordSchema,
    idSource: "random",
    path: "replaced-records",
    fieldGroups: [],
    fallbacks: {},
    bootstrapCount: 0,
    isLarge: false,
  }),
};

export type RecordKind = keyof typeof RECORD_KINDS;
export type RecordData = { [Kind in RecordKind]: z.infer<(typeof RECORD_KINDS)[Kind]["schema"]> };

export const RECORD_KIND_NAMES = Object.keys(RECORD_KINDS) as RecordKind[];

/** A pulled record can be of a kind that a later release added. */
export function isKnownKind(kind: string): boolean {
  return Object.hasOwn(RECORD_KINDS, kind);
}

/** The groups that hold `fieldNames`. A field outside the kind's groups forms one of its own. */
export function listFieldGroups(kind: RecordKind, fieldNames: string[]): string[][] {
  const groups = isKnownKind(kind) ? RECORD_KINDS[kind].fieldGroups : [];
  const findGroup = (name: string) => groups.find((group) => group.includes(name)) ?? [name];
  return [...new Set(fieldNames.map(findGroup))];
}
