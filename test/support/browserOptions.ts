import type { BrowserContextOptions, LaunchOptions } from "@playwright/test";
import { findHeadlessChromium } from "@/scripts/findChromium";

/**
 * A fixed-offset zone in which it is now between 12:00 and 13:00, so that a run is always at
 * lunchtime and never crosses midnight. `Etc/GMT` names have the opposite sign of their offset.
 */
function findLunchtimeZone(): string {
  const hoursBehindUtc = new Date().getUTCHours() - 12;
  if (hoursBehindUtc === 0) return "UTC";
  return `Etc/GMT${hoursBehindUtc > 0 ? "+" : ""}${hoursBehindUtc}`;
}

// Worker processes inherit the variable, so they agree with the process that started them.
export const TEST_TIME_ZONE = (process.env.TEST_TIME_ZONE ??= findLunchtimeZone());

export const LAUNCH_OPTIONS: LaunchOptions = {
  executablePath: findHeadlessChromium(),
  args: ["--disable-gpu"],
};

export const PHONE_OPTIONS = {
  viewport: { width: 390, height: 844 },
  locale: "en-GB",
  timezoneId: TEST_TIME_ZONE,
  colorScheme: "dark",
} satisfies BrowserContextOptions;
