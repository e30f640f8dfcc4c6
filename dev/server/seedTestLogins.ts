import { countDaysBetween } from "@/domain/calendarDate";
import { PROFILE_ID } from "@/domain/ids";
import type { RecordChange } from "@/domain/sync/record";
import { getDateInZone } from "@/domain/timeZone";
import { hashPassword } from "@/server/auth/passwords";
import type { Dependencies } from "@/server/dependencies";
import { generateDemoDiary } from "../demoDiary";
import { TEST_LOGINS } from "../testLogins";
import { seedLifetimePurchase, seedRecords } from "./seedAccount";

const PAID_DIARY_DAYS = 122;
const PAID_CUSTOM_FOODS = 3;

/** Finds or creates the account. Its diary keeps the first day that it was first seeded with. */
async function prepareAccount(
  { stores, getNowMs }: Dependencies,
  { email, password }: { email: string; password: string },
  initialDayCount: number,
) {
  const { id: accountId } = await stores.accounts.findOrCreate(email, await hashPassword(password));
  const [stored] = await stores.records.findRecords(accountId, [
    { kind: "profile", id: PROFILE_ID },
  ]);
  const profile = stored?.record.kind === "profile" ? stored.record.data : null;

  const timeZone = profile?.timezone ?? Intl.DateTimeFormat().resolvedOptions().timeZone;
  const endDate = getDateInZone(getNowMs(), timeZone);
  const dayCount = profile
    ? countDaysBetween(getDateInZone(profile.createdAt, timeZone), endDate) + 1
    : initialDayCount;
  return { accountId, period: { endDate, dayCount, timeZone } };
}

async function seedFreeLogin(dependencies: Dependencies): Promise<void> {
  const { accountId, period } = await prepareAccount(dependencies, TEST_LOGINS.free, 1);
  if (period.dayCount > 1) return;
  const onboardingRecords = generateDemoDiary({ ...period, entriesPerDay: 0 });
  await seedRecords(dependencies.stores, accountId, onboardingRecords);
}

async function seedPaidLogin(dependencies: Dependencies): Promise<void> {
  const { accountId, period } = await prepareAccount(
    dependencies,
    TEST_LOGINS.paid,
    PAID_DIARY_DAYS,
  );
  // Today's dinner is left for the user to log.
  const isTodaysDinner = ({ kind, data }: RecordChange) =>
    kind === "entry" && data?.date === period.endDate && data.meal === "dinner";
  const diary = generateDemoDiary({ ...period, customFoodCount: PAID_CUSTOM_FOODS });
  const changes = diary.filter((change) => !isTodaysDinner(change));
  await seedRecords(dependencies.stores, accountId, changes);
  await seedLifetimePurchase(dependencies.stores, accountId);
}

/** Creates the test logins. On later runs it only extends the paid diary to today. */
export async function seedTestLogins(dependencies: Dependencies): Promise<void> {
  await seedFreeLogin(dependencies);
  await seedPaidLogin(dependencies);
}
