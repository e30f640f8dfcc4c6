import type { AccountStore } from "@/db/accountStore";
import { readPullState } from "@/db/pulledRecords";
import { findRecord, listRecords } from "@/db/recordReads";
import { buildGoalHistory, goalSchema } from "@/domain/goal";
import { PROFILE_ID } from "@/domain/ids";
import type { Profile } from "@/domain/profile";
import { useStoreQuery } from "../useStoreQuery";

async function readProfile(store: AccountStore): Promise<Profile | null> {
  const record = await findRecord(store, "profile", PROFILE_ID);
  if (!record) return null;
  const { id, syncState, syncError, ...profile } = record;
  return profile;
}

async function readGoalHistory(store: AccountStore) {
  const records = await listRecords(store, "goal");
  return buildGoalHistory(records.map((record) => goalSchema.parse(record)));
}

/** The records that decide whether a signed-in user sees the diary, Onboarding or the first sync. */
export function useAccountSetup() {
  return useStoreQuery({
    key: ["accountSetup"],
    topics: ["profile", "goal", "bootstrap"],
    read: async (store) => ({
      // Read first: the bootstrap commits this flag together with the profile and the goals.
      isBootstrapped: (await readPullState(store)).isBootstrapped,
      profile: await readProfile(store),
      goalHistory: await readGoalHistory(store),
    }),
  });
}
