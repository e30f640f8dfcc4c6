import { MAX_PUSH_RECORDS } from "@/domain/sync/protocol";
import type { RecordChange, RecordVersion } from "@/domain/sync/record";
import type { Stores } from "@/server/dependencies";
import { pushRecords } from "@/server/sync/push";

/** The oldest possible version, so that seeding again never overwrites an edit or a deletion. */
const SEED_VERSION: RecordVersion = {
  updatedAt: 0,
  deviceId: "00000000-0000-4000-8000-000000000000",
  deviceSequence: 0,
};

/** Stores those of `changes` that the account lacks, through the same code as a push. */
export async function seedRecords(
  stores: Stores,
  accountId: string,
  changes: RecordChange[],
): Promise<void> {
  for (let offset = 0; offset < changes.length; offset += MAX_PUSH_RECORDS) {
    const records = changes
      .slice(offset, offset + MAX_PUSH_RECORDS)
      .map((change) => ({ ...change, ...SEED_VERSION }));
    const results = await pushRecords({ stores, getNowMs: Date.now }, accountId, records);
    const rejection = results.find((result) => result.status === "rejected");
    if (rejection) throw new Error(`A seeded record is invalid: ${rejection.reason}`);
  }
}

export async function seedLifetimePurchase(stores: Stores, accountId: string): Promise<void> {
  await stores.purchases.savePurchase({
    store: "dev",
    purchaseKey: accountId,
    accountId,
    plan: "lifetime",
    status: "active",
    expiresAt: null,
    willRenew: false,
    nextCheckAt: null,
  });
}
