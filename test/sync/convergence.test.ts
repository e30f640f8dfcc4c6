import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { operationArbitrary } from "./simulation/operations";
import { startSimulation } from "./simulation/simulation";
import { startSyncServer } from "./support/syncServer";

const historyArbitrary = fc.array(operationArbitrary, { maxLength: 80, size: "max" });

describe.each([
  { storeKind: "memory", seed: 1, numRuns: 60 },
  { storeKind: "postgres", seed: 2, numRuns: 15 },
] as const)("three devices on the $storeKind store", async ({ storeKind, seed, numRuns }) => {
  const server = await startSyncServer(storeKind);

  it("converge on what the model predicts", async () => {
    const property = fc.asyncProperty(historyArbitrary, async (operations) => {
      const { api } = await server.createSession();
      const { clock } = server;
      const simulation = await startSimulation({ api, clock, doesServerShareClock: true });
      for (const operation of operations) await simulation.applyOperation(operation);
      await simulation.editConcurrently();
      expect(await simulation.finishSimulation()).toEqual({ lost: 0, duplicated: 0, diverged: 0 });
    });
    await fc.assert(property, { seed, numRuns, unbiased: true, endOnFailure: true });
  });
});
