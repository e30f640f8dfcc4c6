import type { Locator, Page } from "@playwright/test";
import type { WidgetRecording } from "@/dev/standIns/recordingWidgetDisplay";
import type { NotifierRecording } from "@/dev/standIns/recordingNotifier";
import { getInstantInZone } from "@/domain/timeZone";
import { TEST_TIME_ZONE } from "./browserOptions";
import { buildQuickEntry, createEntryChange } from "./records";
import { getDateDaysAgo } from "./seededAccount";

type Recordings = { notifier: NotifierRecording; widgets: WidgetRecording };

/** What a recording stand-in has stored in the browser. */
export async function readRecording<Name extends keyof Recordings>(
  page: Page,
  name: Name,
): Promise<Recordings[Name]> {
  return page.evaluate((key) => JSON.parse(localStorage.getItem(key)!).state, `wheypoint.${name}`);
}

/** Restarts the app with part of a recording changed, as the system could while the app is closed. */
export async function restartWithRecording<Name extends keyof Recordings>(
  page: Page,
  name: Name,
  fields: Partial<Recordings[Name]>,
): Promise<void> {
  const state = { ...(await readRecording(page, name)), ...fields };
  await page.addInitScript(({ key, json }) => localStorage.setItem(key, json), {
    key: `wheypoint.${name}`,
    json: JSON.stringify({ state, version: 0 }),
  });
  await page.reload();
}

export function findSwitch(page: Page, name: string): Locator {
  return page.getByRole("switch", { name, exact: true });
}

export function buildTodaysEntries(...proteinGrams: number[]) {
  return proteinGrams.map((proteinG) =>
    createEntryChange(buildQuickEntry(getDateDaysAgo(0), { proteinG })),
  );
}

/** The instant of `time` on the day `dayCount` days after today. */
export function getInstantDaysAhead(dayCount: number, time: string): number {
  return getInstantInZone(getDateDaysAgo(-dayCount), time, TEST_TIME_ZONE);
}
