import { beforeEach, expect, it } from "vitest";
import { MS_PER_DAY } from "@/domain/calendarDate";
import { DEVICE_A } from "@/test/server/support/recordFixtures";
import { startTestApi, type TestApi } from "@/test/server/support/testApi";
import { TEST_LOGINS } from "../testLogins";
import { seedTestLogins } from "./seedTestLogins";

let api: TestApi;

async function signInAs(tier: keyof typeof TEST_LOGINS) {
  return api.createUser(await api.signIn(TEST_LOGINS[tier].email, TEST_LOGINS[tier].password));
}

beforeEach(async () => {
  api = await startTestApi("memory");
  await seedTestLogins(api.dependencies);
  return api.close;
});

it.each(["free", "paid"] as const)("gives the %s login its tier", async (tier) => {
  const user = await signInAs(tier);
  expect((await user.request("GET", "/v1/entitlement")).json().tier).toBe(tier);
});

it("onboards the free login with an empty diary", async () => {
  const { records } = await (await signInAs("free")).pull();
  expect(records.map((record) => record.kind)).toEqual(["profile", "goal", "weight"]);
});

it("changes nothing on a second run, even after a deletion", async () => {
  const user = await signInAs("paid");
  const { records } = await user.pull();
  await user.push([{ ...records.at(-1), data: null, deviceId: DEVICE_A, updatedAt: 1 }]);
  let page = await user.pull();
  while (page.hasMore) page = await user.pull(page.cursor);

  await seedTestLogins(api.dependencies);
  expect((await user.pull(page.cursor)).records).toEqual([]);
});

it("extends the paid diary to today on a later run", async () => {
  api.clock.nowMs += 3 * MS_PER_DAY;
  await seedTestLogins(api.dependencies);
  const response = await (await signInAs("paid")).request("GET", "/v1/weights");
  expect(response.json().records).toHaveLength(125);
});
