import { z } from "zod";
import type { PushResult } from "@/domain/sync/protocol";
import { formatRecordKey, type SyncRecord } from "@/domain/sync/record";
import type { SyncApi } from "@/services/api/syncApi";

function createShape(fieldNames: string) {
  return Object.fromEntries(fieldNames.split(" ").map((name) => [name, z.unknown().optional()]));
}

const snapshotShape = createShape(
  "source externalId barcode brand kcal100 protein100 carb100 fat100 defaultPortionG serving",
);

/** The profile and entries of release 1.0.0. Any other kind stands for one that it lacks. */
const recordSchema = z.object({
  ...createShape("id updatedAt deviceId deviceSequence"),
  kind: z.enum(["profile", "entry"]),
  data: z
    .object({
      ...createShape("sex birthYear heightCm targetWeightKg adaptiveGoals reminderOn reminderTime"),
      ...createShape("timezone units createdAt type date meal nameSnapshot foodId grams"),
      ...createShape("kcal proteinG carbG fatG"),
      foodSnapshot: z.object(snapshotShape).optional(),
    })
    .nullable(),
});

/**
 * Makes `api` behave as a 1.0.0 server does, until `upgradeServer` is called: it drops unknown
 * fields, rejects unknown kinds, lets whole records win, and sends no `schemaId`.
 */
export function createFirstReleaseServer(api: SyncApi) {
  const storedRecords = new Map<string, SyncRecord>();
  let isUpgraded = false;

  async function pushRecord(input: SyncRecord, signal: AbortSignal): Promise<PushResult> {
    const { data, error } = recordSchema.safeParse(input);
    if (error) return { status: "rejected", reason: `kind: ${error.issues[0]!.message}` };
    const [record, stored] = [data as SyncRecord, storedRecords.get(formatRecordKey(input))];
    if (stored && stored.updatedAt > record.updatedAt)
      return { status: "superseded", record: stored };
    storedRecords.set(formatRecordKey(record), record);
    return (await api.pushRecords([record], signal)).results[0]!;
  }

  const firstReleaseApi: SyncApi = {
    fetchBootstrap: async (signal) => ({
      ...(await api.fetchBootstrap(signal)),
      schemaId: undefined,
    }),
    pullPage: async (cursor, signal) => ({
      ...(await api.pullPage(cursor, signal)),
      schemaId: undefined,
    }),
    pushRecords: async (records, signal) => ({
      results: await Promise.all(records.map((record) => pushRecord(record, signal))),
    }),
  };
  const getApi = () => (isUpgraded ? api : firstReleaseApi);

  return {
    upgradeServer: () => (isUpgraded = true),
    api: {
      fetchBootstrap: (signal) => getApi().fetchBootstrap(signal),
      pullPage: (cursor, signal) => getApi().pullPage(cursor, signal),
      pushRecords: (records, signal) => getApi().pushRecords(records, signal),
    } satisfies SyncApi,
  };
}
