import { beforeEach, expect, it } from "vitest";
import { getRecordDate } from "@/domain/sync/record";
import { expectApiError } from "../support/assertions";
import { describeOnBothStores } from "../support/contractSuite";
import { createEntryRecord, createSampleRecords, getRecordUrl } from "../support/recordFixtures";
import type { TestUser } from "../support/testApi";

describeOnBothStores("record routes", (api) => {
  let user: TestUser;
  const getJson = async (url: string) => (await user.request("GET", url)).json();

  beforeEach(async () => {
    user = await api.signUp();
  });

  it.each(createSampleRecords())("serves a put $kind through get and pull", async (record) => {
    const { updatedAt, deviceId, deviceSequence, data } = record;
    const response = await user.request("PUT", getRecordUrl(record), {
      updatedAt,
      deviceId,
      deviceSequence,
      data,
    });
    expect(response.json()).toEqual({ status: "accepted", updatedAt });
    expect(await getJson(getRecordUrl(record))).toEqual(record);
    expect((await user.pull()).records).toEqual([record]);
  });

  it("names the invalid field of a put", async () => {
    const record = createEntryRecord({ proteinG: 1001 });
    const response = await user.request("PUT", getRecordUrl(record), record);
    expectApiError(response, 400, "invalid_record");
    expect(response.json().message).toBe("proteinG: Enter 0 to 1,000 g");
  });

  it("hides a deleted record", async () => {
    const marker = { ...createEntryRecord(), data: null };
    await user.push([marker]);
    expectApiError(await user.request("GET", getRecordUrl(marker)), 404, "not_found");
    expect(await getJson("/v1/entries")).toEqual({ records: [], nextPage: null });
  });

  it.each([
    ["date=2027-01-02", ["2027-01-02"]],
    ["from=2027-01-02", ["2027-01-02", "2027-01-03"]],
    ["from=2027-01-01&to=2027-01-02", ["2027-01-01", "2027-01-02"]],
  ])("filters entries by %s", async (query, expectedDates) => {
    await user.push(
      ["2027-01-03", "2027-01-01", "2027-01-02"].map((date) => createEntryRecord({ date })),
    );
    expect((await getJson(`/v1/entries?${query}`)).records.map(getRecordDate)).toEqual(
      expectedDates,
    );
  });

  it.each([
    "date=2027-02-30",
    "date=2027-01-01&to=2027-01-02",
    "from=2027-01-02&to=2027-01-01",
    "day=2027-01-01",
    "page=x",
  ])("refuses the query %s", async (query) => {
    expectApiError(await user.request("GET", `/v1/entries?${query}`), 400, "invalid_request");
  });

  it("pages a long list without gaps or repeats", async () => {
    const records = Array.from({ length: 501 }, () => createEntryRecord());
    await user.push(records.slice(0, 500));
    await user.push(records.slice(500));
    const firstPage = await getJson("/v1/entries");
    const lastPage = await getJson(`/v1/entries?page=${firstPage.nextPage}`);
    records.sort((left, right) => (left.id < right.id ? -1 : 1));
    expect([...firstPage.records, ...lastPage.records]).toEqual(records);
    expect(lastPage.nextPage).toBeNull();
  });
});
