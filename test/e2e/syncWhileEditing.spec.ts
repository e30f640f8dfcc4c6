import type { Page } from "@playwright/test";
import { findRecord } from "@/db/recordReads";
import { writeRecords } from "@/db/recordWrites";
import { createEntryContent } from "@/domain/entry";
import { deriveDatedId, PROFILE_ID } from "@/domain/ids";
import { createGramsPortion } from "@/domain/portion";
import type { RecordKey } from "@/domain/sync/record";
import { createWeighInChange } from "@/domain/sync/recordChanges";
import type { RecordWrite } from "@/domain/sync/recordEdits";
import type { Stores } from "@/server/dependencies";
import { startSession } from "@/server/sessions/sessions";
import {
  findButton,
  findEntryRows,
  findField,
  openSettings,
  waitForSheet,
} from "../support/appActions";
import { createSavedMealChange } from "../support/myFoodsRecords";
import {
  buildFood,
  buildWeighedEntry,
  createEntryChange,
  createFoodChange,
} from "../support/records";
import { getDateDaysAgo, type SeededAccount } from "../support/seededAccount";
import { reconnectDevice } from "../sync/support/browserNetwork";
import { createHttpSyncApi } from "../sync/support/httpSyncApi";
import { openTestDevice } from "../sync/support/testDevice";
import { expect, test } from "./fixtures";

test.use({ allowsNetworkErrors: true });

const PROFILE = { kind: "profile", id: PROFILE_ID } as const;

async function openSecondDevice(stores: Stores, { email }: SeededAccount) {
  const account = await stores.accounts.findOrCreate(email, null);
  const { token } = await startSession({ stores, getNowMs: Date.now }, account);
  const { store, runSync } = await openTestDevice(
    createHttpSyncApi(process.env.E2E_API_URL!, token),
    Date.now,
  );
  await runSync();
  return {
    async sendEdit(write: RecordWrite, receiver: Page) {
      await writeRecords(store, [write]);
      await runSync();
      await reconnectDevice(receiver);
    },
    async fetchRecord({ kind, id }: RecordKey) {
      await runSync();
      return findRecord(store, kind, id);
    },
  };
}

test("Edit Entry follows a synced amount, and saves only the date", async ({
  page,
  stores,
  signInToNewAccount,
}) => {
  const food = buildFood();
  const entry = createEntryChange(
    buildWeighedEntry({ date: getDateDaysAgo(0), meal: "lunch" }, { food, grams: 50 }),
  );
  const tablet = await openSecondDevice(stores, await signInToNewAccount({ records: [entry] }));
  await findEntryRows(page, food.name).click();
  await waitForSheet(page);

  const fields = createEntryContent(createGramsPortion(food, 200));
  await tablet.sendEdit({ kind: "entry", id: entry.id, fields }, page);
  await expect(findField(page, "Amount (g)")).toHaveValue("200");
  await findButton(page.getByRole("dialog"), "Previous day").click();
  await findButton(page, "Save").click();

  await expect
    .poll(() => tablet.fetchRecord(entry))
    .toMatchObject({ grams: 200, date: getDateDaysAgo(1) });
});

test("Daily goals follow a synced goal, and keep the typed one", async ({
  page,
  stores,
  signInToNewAccount,
}) => {
  const goal = { kind: "goal", id: deriveDatedId("goal", getDateDaysAgo(0)) } as const;
  const tablet = await openSecondDevice(stores, await signInToNewAccount());
  await openSettings(page, /^Daily goals/);
  await findField(page, "Protein goal (g)").fill("180");

  await tablet.sendEdit({ ...goal, fields: { kcalGoal: 2800 } }, page);
  await expect(findField(page, "Calorie goal (kcal)")).toHaveValue("2800");
  await findButton(page, "Save").click();

  await expect
    .poll(() => tablet.fetchRecord(goal))
    .toMatchObject({ proteinGoalG: 180, kcalGoal: 2800 });
});

test("Edit weight follows a synced weight in its own unit, and saves only the date", async ({
  page,
  stores,
  signInToNewAccount,
}) => {
  const [date, previousDate] = [getDateDaysAgo(0), getDateDaysAgo(1)];
  const records = [createWeighInChange({ date, kg: 80 })];
  const tablet = await openSecondDevice(stores, await signInToNewAccount({ records }));
  await page.goto(`/weigh-in?date=${date}`);
  await expect(findField(page, "Weight (kg)")).toHaveValue("80");

  await tablet.sendEdit({ ...PROFILE, fields: { bodyUnit: "lb" } }, page);
  await tablet.sendEdit(createWeighInChange({ date, kg: 81 }), page);
  await expect(findField(page, "Weight (kg)")).toHaveValue("81");
  await findButton(page.getByRole("dialog"), "Previous day").click();
  await findButton(page, "Save").click();

  await expect
    .poll(() => tablet.fetchRecord({ kind: "weight", id: deriveDatedId("weight", previousDate) }))
    .toMatchObject({ kg: 81 });
});

test.describe("Custom Food, with a typed name", () => {
  const food = createFoodChange(buildFood());
  const key = { kind: "food", id: food.id } as const;
  let tablet: Awaited<ReturnType<typeof openSecondDevice>>;

  test.beforeEach(async ({ page, stores, signInToNewAccount }) => {
    tablet = await openSecondDevice(stores, await signInToNewAccount({ records: [food] }));
    await page.goto(`/custom-food?id=${food.id}`);
    await findField(page, "Name").fill("Quark");
  });

  test("follows a synced label, and keeps it when another nutrient is edited", async ({ page }) => {
    await tablet.sendEdit({ ...key, fields: { protein100: 21 } }, page);
    await expect(findField(page, "Protein (g)")).toHaveValue("21");
    await findField(page, "Fat (g)").fill("4");
    await findButton(page, "Save food").click();

    await expect
      .poll(() => tablet.fetchRecord(key))
      .toMatchObject({ name: "Quark", protein100: 21, fat100: 4 });
  });

  test("keeps the basis of a typed nutrient", async ({ page }) => {
    await findField(page, "Fat (g)").fill("4");
    const fields = { brand: "Moor", isLabelPerServing: true, defaultPortionG: 50 };
    await tablet.sendEdit({ ...key, fields }, page);
    await expect(findField(page, "Brand")).toHaveValue("Moor");
    await findButton(page, "Save food").click();

    await expect.poll(() => tablet.fetchRecord(key)).toMatchObject({ brand: "Moor", fat100: 4 });
  });
});

test("a recipe follows a synced ingredient, and keeps the typed servings", async ({
  page,
  stores,
  signInToNewAccount,
}) => {
  const items = ["Beef", "Beans"].map((name) => ({ food: buildFood({ name }), grams: 500 }));
  const recipe = createSavedMealChange("Chili", items.slice(0, 1), { servingCount: 4 });
  const tablet = await openSecondDevice(stores, await signInToNewAccount({ records: [recipe] }));
  await page.goto(`/saved-meal?id=${recipe.id}`);
  await findField(page, "Servings").fill("6");

  const edit = createSavedMealChange("Chili", items, { servingCount: 4, cookedGrams: 900 });
  await tablet.sendEdit({ ...edit, id: recipe.id }, page);
  await expect(page.getByText("Beans")).toBeVisible();
  await findButton(page, "Save recipe").click();

  await expect
    .poll(() => tablet.fetchRecord(recipe))
    .toMatchObject({ ...edit.data, servingCount: 6 });
});

test.describe("Profile in pounds, while another device switches to metric", () => {
  let tablet: Awaited<ReturnType<typeof openSecondDevice>>;

  test.beforeEach(async ({ page, stores, signInToNewAccount }) => {
    const account = await signInToNewAccount({
      profile: { units: "imperial", targetWeightKg: 63.503 },
    });
    tablet = await openSecondDevice(stores, account);
    await openSettings(page, /^Profile/);
    await expect(findField(page, "Target weight (lb)")).toHaveValue("140");
  });

  test("converts the untouched target", async ({ page }) => {
    await tablet.sendEdit({ ...PROFILE, fields: { units: "metric" } }, page);
    await expect(findField(page, "Target weight (kg)")).toHaveValue("63.5");
  });

  test("saves a typed target as pounds, and nothing else", async ({ page }) => {
    await findField(page, "Target weight (lb)").fill("150");
    await tablet.sendEdit({ ...PROFILE, fields: { units: "metric", birthYear: 1980 } }, page);
    await expect(findField(page, "Birth year")).toHaveValue("1980");
    await findButton(page, "Save").click();

    await expect
      .poll(() => tablet.fetchRecord(PROFILE))
      .toMatchObject({ targetWeightKg: 68.039, units: "metric", birthYear: 1980 });
  });
});
