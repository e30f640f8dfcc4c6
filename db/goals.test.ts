import { describe, expect, it } from "vitest";
import type { RecordChange } from "@/domain/sync/record";
import { createGoalChange } from "@/domain/sync/recordChanges";
import { buildGoal, buildQuickEntry, createEntryChange } from "@/test/support/records";
import { openTestStore } from "@/test/support/sqlite";
import type { AccountStore } from "./accountStore";
import { acceptGoals, saveGoalEdits } from "./goals";
import { listRecords } from "./recordReads";
import { writeRecords } from "./recordWrites";

const [FIRST_DATE, TODAY, TOMORROW] = ["2026-12-01", "2027-01-08", "2027-01-09"];

async function openStoreWith(...changes: RecordChange[]) {
  const store = await openTestStore();
  await writeRecords(store, [createGoalChange(buildGoal(FIRST_DATE)), ...changes]);
  return store;
}

async function readProteinGoals(store: AccountStore) {
  const goals = await listRecords(store, "goal");
  return Object.fromEntries(goals.map((goal) => [goal.date, goal.proteinGoalG]));
}

describe("saveGoalEdits", () => {
  it("replaces a goal saved earlier in a zone where it was already tomorrow", async () => {
    const store = await openStoreWith();
    await saveGoalEdits(store, { proteinGoalG: 170 }, TOMORROW);
    await saveGoalEdits(store, { proteinGoalG: 180 }, TODAY);

    expect(await readProteinGoals(store)).toEqual({ [FIRST_DATE]: 150, [TODAY]: 180 });
  });

  it("writes nothing for unchanged values", async () => {
    const store = await openStoreWith();
    await saveGoalEdits(store, { proteinGoalG: 150 }, TODAY);

    expect(await readProteinGoals(store)).toEqual({ [FIRST_DATE]: 150 });
  });

  it("takes no value from an adaptive goal of the same day that never applied", async () => {
    const store = await openStoreWith(
      createGoalChange(buildGoal("2027-01-04", { kcalGoal: 2600 })),
      createGoalChange(buildGoal(TODAY, { kcalGoal: 2000, source: "adaptive" })),
    );
    await saveGoalEdits(store, { proteinGoalG: 180 }, TODAY);

    expect((await listRecords(store, "goal")).at(-1)).toMatchObject({
      source: "manual",
      proteinGoalG: 180,
      kcalGoal: 2600,
    });
  });
});

describe("acceptGoals", () => {
  it.each([
    [149, TODAY],
    [150, TOMORROW],
    [170, TODAY],
  ])("with %i g of 150 logged starts a goal of 170 g on %s", async (proteinG, expectedDate) => {
    const store = await openStoreWith(createEntryChange(buildQuickEntry(TODAY, { proteinG })));
    await acceptGoals(store, buildGoal(TODAY, { proteinGoalG: 170 }), TODAY);

    expect(await readProteinGoals(store)).toEqual({ [FIRST_DATE]: 150, [expectedDate]: 170 });
  });

  it("cancels an adjustment that was to start tomorrow", async () => {
    const adjustment = buildGoal(TOMORROW, { proteinGoalG: 170, source: "adaptive" });
    const store = await openStoreWith(createGoalChange(adjustment));
    await acceptGoals(store, buildGoal(FIRST_DATE), TODAY);

    expect(await readProteinGoals(store)).toEqual({ [FIRST_DATE]: 150, [TODAY]: 150 });
  });
});
