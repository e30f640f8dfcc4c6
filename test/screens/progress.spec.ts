import type { Page } from "@playwright/test";
import { generateDemoDiary } from "@/dev/demoDiary";
import { createWeighInChange } from "@/domain/sync/recordChanges";
import { test } from "../e2e/fixtures";
import {
  findButton,
  findEntryRows,
  findField,
  findSegment,
  openSettings,
  openTab,
} from "../support/appActions";
import { TEST_TIME_ZONE } from "../support/browserOptions";
import { buildCutRecords, buildFallingWeighIns, buildIntakeDays } from "../support/progressData";
import { getDateDaysAgo } from "../support/seededAccount";
import { captureScreen, scrollDown } from "./captureScreen";

const DEMO_OPTIONS = { endDate: getDateDaysAgo(0), timeZone: TEST_TIME_ZONE };

async function scrollToCard(page: Page, title: string): Promise<void> {
  await page.getByRole("heading", { name: title }).evaluate((heading) => heading.scrollIntoView());
}

test("paid progress", async ({ page, signInToNewAccount }) => {
  const records = generateDemoDiary({ ...DEMO_OPTIONS, dayCount: 220 }).filter(
    (record) => record.kind !== "entry" || record.data!.date > getDateDaysAgo(90),
  );
  await signInToNewAccount({ tier: "paid", records });
  await openTab(page, "Progress");
  await page.getByText("28 of 28 days").waitFor();
  await captureScreen(page, "progress");
  await findButton(page, /^Weekly check-in/).click();
  await captureScreen(page, "check-in");
  await page.getByRole("link", { name: /Sources$/ }).click();
  await captureScreen(page, "sources");
  await findButton(page, "Close").click();
  await findButton(page, "Keep my goals").click();
  await findButton(page, "Previous month").click();
  await scrollToCard(page, "Expenditure");
  await captureScreen(page, "progress-heatmap");
  await scrollDown(page);
  await captureScreen(page, "progress-insights");
  await findButton(page, /^Weigh-ins/).click();
  await captureScreen(page, "weigh-ins");
  await findEntryRows(page).nth(1).click();
  await findButton(page, "Previous day").click();
  await captureScreen(page, "weigh-in-edit");
});

test("free progress", async ({ page, signInToNewAccount }) => {
  await signInToNewAccount({
    records: buildCutRecords(getDateDaysAgo(1), {
      weighIns: buildFallingWeighIns(getDateDaysAgo(1)).filter((_, index) => index % 7 === 0),
    }),
  });
  await openTab(page, "Progress");
  await captureScreen(page, "progress-free");
  await scrollDown(page);
  await captureScreen(page, "progress-free-locked");
  await findButton(page, /^Weigh-ins/).click();
  await captureScreen(page, "weigh-ins-free");
  await page.goto(`/weigh-in?date=${getDateDaysAgo(36)}`);
  await findButton(page, "See your full history").waitFor();
  await captureScreen(page, "weigh-in-locked");
});

test("low confidence, with adaptive goals on hold", async ({ page, signInToNewAccount }) => {
  const records = buildCutRecords(getDateDaysAgo(1), {
    days: [
      ...buildIntakeDays(getDateDaysAgo(3), 16),
      ...buildIntakeDays(getDateDaysAgo(1), 2, 600),
    ],
    weighIns: buildFallingWeighIns(getDateDaysAgo(9), 20),
  });
  await signInToNewAccount({
    tier: "paid",
    profile: { adaptiveGoals: true, targetWeightKg: 100 },
    records,
  });
  await findButton(page, "Dismiss goals notice").waitFor();
  await captureScreen(page, "adaptive-goals-hold");
  await openSettings(page);
  await captureScreen(page, "adaptive-goals-setting");
  await findButton(page, /^Your plan/).click();
  await captureScreen(page, "settings-plan");
  await findButton(page, "Back").click();
  await findButton(page, "Close").click();
  await openTab(page, "Progress");
  await captureScreen(page, "progress-stale");
  await page.getByRole("checkbox").first().click();
  await scrollToCard(page, "Expenditure");
  await captureScreen(page, "progress-low-confidence");
  await findButton(page, /^Weekly check-in/).click();
  await captureScreen(page, "check-in-missing-data");
});

test("adjusted goals and a far target", async ({ page, signInToNewAccount }) => {
  await signInToNewAccount({
    tier: "paid",
    profile: { adaptiveGoals: true },
    records: buildCutRecords(getDateDaysAgo(1)),
  });
  await findButton(page, "Dismiss goals notice").waitFor();
  await captureScreen(page, "adaptive-goals-adjusted");
  await findButton(page, "Check in").click();
  await captureScreen(page, "check-in-adjusted");
  await findButton(page, "Keep these goals").click();
  await openTab(page, "Progress");
  await captureScreen(page, "progress-far-target");
});

test("no weigh-ins", async ({ page, signInToNewAccount }) => {
  await signInToNewAccount({ tier: "paid" });
  await openTab(page, "Progress");
  await captureScreen(page, "progress-empty");
  await scrollDown(page);
  await captureScreen(page, "progress-empty-insights");
  await findButton(page, "Add weight").click();
  await findButton(page, "Save").click();
  await captureScreen(page, "weigh-in-error");
});

for (const { units, label, weightText } of [
  { units: "metric", label: "kg", weightText: "83.6" },
  { units: "imperial", label: "lb", weightText: "188" },
] as const) {
  test(`one and two weigh-ins in ${label}`, async ({ page, signInToNewAccount }) => {
    const records = [createWeighInChange({ date: getDateDaysAgo(0), kg: 82.4 })];
    await signInToNewAccount({ tier: "paid", profile: { units }, records });
    await openTab(page, "Progress");
    await captureScreen(page, `progress-1-point-${label}`);
    await findButton(page, "Add weight").click();
    await findField(page, `Weight (${label})`).fill(weightText);
    await findField(page, "Date").fill(getDateDaysAgo(5));
    await findButton(page, "Save").click();
    await captureScreen(page, `progress-2-points-${label}`);
  });

  test(`ten years of weigh-ins in ${label}`, async ({ page, signInToNewAccount }) => {
    const records = generateDemoDiary({ ...DEMO_OPTIONS, dayCount: 3650, entriesPerDay: 0 }).filter(
      ({ kind }) => kind === "weight",
    );
    await signInToNewAccount({ tier: "paid", profile: { units, targetWeightKg: 76 }, records });
    await openTab(page, "Progress");
    await findSegment(page, "All").click();
    await page.getByRole("img", { name: /^Weight chart: 3,650 weigh-ins/ }).waitFor();
    await captureScreen(page, `progress-3650-points-${label}`);
  });
}
