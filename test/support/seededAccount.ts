import { randomUUID } from "node:crypto";
import { seedLifetimePurchase, seedRecords } from "@/dev/server/seedAccount";
import { addCalendarDays, type CalendarDate } from "@/domain/calendarDate";
import type { Tier } from "@/domain/entitlement";
import type { Profile } from "@/domain/profile";
import type { RecordChange } from "@/domain/sync/record";
import { createGoalChange, createProfileChange } from "@/domain/sync/recordChanges";
import { getDateInZone } from "@/domain/timeZone";
import { hashPassword } from "@/server/auth/passwords";
import type { Stores } from "@/server/dependencies";
import { TEST_TIME_ZONE } from "./browserOptions";
import { buildGoal, buildProfile } from "./records";

export const TEST_PASSWORD = "barbell-oats-1987";

export type SeededAccount = { id: string; email: string; password: string };

export type AccountOptions = {
  tier?: Tier;
  profile?: Partial<Profile>;
  /** Without a profile or a goal among these, the account gets a default one (150 g, 2,400 kcal). */
  records?: RecordChange[];
};

let passwordHash: Promise<string> | undefined;

/** The date `dayCount` days before today in the browser tests' time zone. */
export function getDateDaysAgo(dayCount: number): CalendarDate {
  return addCalendarDays(getDateInZone(Date.now(), TEST_TIME_ZONE), -dayCount);
}

export function createUniqueEmail(): string {
  return `lifter-${randomUUID().slice(0, 8)}@example.com`;
}

/** Creates an onboarded account in the server's stores, in the region of `getTableFood`. */
export async function seedAccount(
  stores: Stores,
  { tier, profile, records = [] }: AccountOptions = {},
): Promise<SeededAccount> {
  const email = createUniqueEmail();
  passwordHash ??= hashPassword(TEST_PASSWORD);
  const { id } = await stores.accounts.findOrCreate(email, await passwordHash);

  const defaults = [
    createProfileChange(
      buildProfile({
        timezone: TEST_TIME_ZONE,
        createdAt: Date.now(),
        foodRegion: "EU",
        ...profile,
      }),
    ),
    createGoalChange(buildGoal(getDateDaysAgo(0))),
  ].filter(({ kind }) => !records.some((record) => record.kind === kind));
  await seedRecords(stores, id, [...defaults, ...records]);
  if (tier === "paid") await seedLifetimePurchase(stores, id);

  return { id, email, password: TEST_PASSWORD };
}
