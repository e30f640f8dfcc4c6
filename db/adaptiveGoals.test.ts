import { expect, it } from "vitest";
import { createGoalChange, createProfileChange } from "@/domain/sync/recordChanges";
import { buildCutRecords } from "@/test/support/progressData";
import { buildGoal, buildProfile } from "@/test/support/records";
import { openTestStore } from "@/test/support/sqlite";
import { applyAdaptiveGoals, LAST_ADAPTIVE_CHECK } from "./adaptiveGoals";
import { acceptGoals, saveGoalEdits } from "./goals";
import { readLocalValue } from "./localValues";
import { listUnsentRows } from "./outbox";
import { listRecords } from "./recordReads";
import { writeRecords } from "./recordWrites";

const MONDAY_START_MS = Date.parse("2027-01-04T00:00:00+01:00");

async function openStoreOnMonday(lastRecordDate = "2027-01-03") {
  const store = await openTestStore({ getNowMs: () => MONDAY_START_MS });
  const profile = buildProfile({ adaptiveGoals: true, timezone: "Europe/Berlin" });
  await writeRecords(store, [createProfileChange(profile), ...buildCutRecords(lastRecordDate)]);
  return store;
}

it("adjusts once after a sync on Monday", async () => {
  const store = await openStoreOnMonday();
  expect(await applyAdaptiveGoals(store, MONDAY_START_MS)).toMatchObject({
    goal: { date: "2027-01-04", kcalGoal: 2385 },
  });
  expect(await applyAdaptiveGoals(store, MONDAY_START_MS)).toBeNull();
});

it("does nothing while adaptive goals are off", async () => {
  const store = await openStoreOnMonday();
  await writeRecords(store, [createProfileChange(buildProfile())]);
  expect(await applyAdaptiveGoals(store, MONDAY_START_MS)).toBeNull();
});

it("adjusts after the goals were saved unchanged", async () => {
  const store = await openStoreOnMonday();
  await saveGoalEdits(store, { proteinGoalG: 150, kcalGoal: 2400 }, "2027-01-04");
  expect(await applyAdaptiveGoals(store, MONDAY_START_MS)).toMatchObject({ action: "adjust" });
});

it("does not repeat an adjustment that was undone", async () => {
  const store = await openStoreOnMonday();
  const adjustment = await applyAdaptiveGoals(store, MONDAY_START_MS);
  await acceptGoals(store, adjustment!.previousGoal, "2027-01-04");
  expect(await applyAdaptiveGoals(store, MONDAY_START_MS)).toBeNull();
});

it("adjusts once on a Monday on which Sunday's change starts", async () => {
  const store = await openStoreOnMonday();
  await writeRecords(store, [
    createGoalChange(buildGoal("2027-01-04", { decidedOn: "2027-01-03" })),
  ]);
  expect(await applyAdaptiveGoals(store, MONDAY_START_MS)).toMatchObject({ action: "adjust" });
  expect(await listRecords(store, "goal")).not.toContainEqual(
    expect.objectContaining({ decidedOn: "2027-01-03" }),
  );
});

it("waits while the last sync was on Sunday in the profile's time zone", async () => {
  expect(await applyAdaptiveGoals(await openStoreOnMonday(), MONDAY_START_MS - 1)).toBeNull();
});

it("writes a version that any manual change outranks", async () => {
  const store = await openStoreOnMonday();
  await applyAdaptiveGoals(store, MONDAY_START_MS);
  const rows = await listUnsentRows(store, "pending", 1000);
  const row = rows.find(
    ({ record }) => record.kind === "goal" && record.data?.source === "adaptive",
  );
  expect(row?.record.updatedAt).toBe(0);
});

it("records why the goals hold", async () => {
  const store = await openStoreOnMonday("2026-12-27");
  await applyAdaptiveGoals(store, MONDAY_START_MS);
  expect(await readLocalValue(store, LAST_ADAPTIVE_CHECK)).toEqual({
    weekStart: "2027-01-04",
    holdReason: "noRecentWeighIn",
  });
});
