import { randomUUID } from "node:crypto";
import { beforeEach, expect, it } from "vitest";
import { generateDemoDiary } from "@/dev/demoDiary";
import { seedRecords } from "@/dev/server/seedAccount";
import { CSV_HEADER, formatCsvRows } from "@/domain/csvExport";
import { FREE_ENTITLEMENT } from "@/domain/entitlement";
import type { Purchase } from "@/server/billing/purchaseStore";
import { expectApiError } from "../support/assertions";
import { describeOnBothStores } from "../support/contractSuite";
import { createEntryRecord, createSampleRecords } from "../support/recordFixtures";
import type { TestUser } from "../support/testApi";

describeOnBothStores("entitlement and export", (api) => {
  let user: TestUser;
  const fetchEntitlement = async () => (await user.request("GET", "/v1/entitlement")).json();

  function savePurchase(fields: Partial<Purchase> = {}) {
    return api.dependencies.stores.purchases.savePurchase({
      store: "dev",
      purchaseKey: randomUUID(),
      accountId: user.account.id,
      plan: "monthly",
      expiresAt: api.clock.nowMs + 1000,
      status: "active",
      willRenew: true,
      nextCheckAt: null,
      ...fields,
    });
  }

  beforeEach(async () => {
    user = await api.signUp();
  });

  it("prefers a lifetime purchase to a subscription, which stays manageable", async () => {
    await savePurchase();
    await savePurchase({ plan: "lifetime", expiresAt: null, willRenew: false });
    expect(await fetchEntitlement()).toEqual({
      tier: "paid",
      tierSource: "lifetime",
      expiresAt: null,
      willRenew: false,
      manageUrl: expect.any(String),
    });
  });

  it("drops a tier from a profile write", async () => {
    const [profile] = createSampleRecords();
    const tierFields = { tier: "paid", tierSource: "lifetime" };
    await user.push([{ ...profile, ...tierFields, data: { ...profile?.data, ...tierFields } }]);
    expect((await user.pull()).records).toEqual([profile]);
    expect(await fetchEntitlement()).toEqual(FREE_ENTITLEMENT);
  });

  it("refuses the export to a free account", async () => {
    expectApiError(await user.request("GET", "/v1/export"), 403, "paid_plan_required");
  });

  it("exports each entry once from a day that is too large to sort at once", async () => {
    const records = Array.from({ length: 2600 }, (_, index) =>
      createEntryRecord({ nameSnapshot: `Shake ${index}` }),
    );
    await seedRecords(api.dependencies.stores, user.account.id, records);
    await savePurchase();
    const { body } = await user.request("GET", "/v1/export");
    const expectedCsv = CSV_HEADER + formatCsvRows(records.map(({ data }) => data));
    expect(body.split("\n").sort()).toEqual(expectedCsv.split("\n").sort());
  });

  it("exports the same file as the app, across page boundaries", async () => {
    const diary = generateDemoDiary({
      endDate: "2027-01-07",
      dayCount: 90,
      entriesPerDay: 13,
      timeZone: "UTC",
    });
    await seedRecords(api.dependencies.stores, user.account.id, diary);
    await savePurchase();
    const response = await user.request("GET", "/v1/export");
    const entries = diary.flatMap(({ kind, data }) => (kind === "entry" && data ? [data] : []));
    expect(response.headers["content-type"]).toBe("text/csv; charset=utf-8");
    expect(response.body).toBe(CSV_HEADER + formatCsvRows(entries));
  });
});
