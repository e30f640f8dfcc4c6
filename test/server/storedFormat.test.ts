import { readFile } from "node:fs/promises";
import path from "node:path";
import { beforeAll, expect, it } from "vitest";
import { createTestDatabase } from "../support/postgres";
import sample from "./samples/format-1.json";
import { queryDatabase } from "./support/databaseInspection";
import { openTestApi, type TestApi, type TestUser } from "./support/testApi";

// format-1.sql is a pg_dump of the first database format. Never edit it: add a migration instead.
const DUMP_PATH = path.join(__dirname, "samples/format-1.sql");

const { account } = sample.session;

let api: TestApi;
let user: TestUser;

beforeAll(async () => {
  const database = await createTestDatabase();
  await queryDatabase(database.url, await readFile(DUMP_PATH, "utf8"));
  api = await openTestApi(database.url);
  user = api.createUser({ json: () => sample.session });
  return async () => {
    await api.close();
    await database.drop();
  };
});

it("serves every stored record to the stored session", async () => {
  expect((await user.pull()).records).toEqual(sample.records);
});

it("recognises a retry of each stored write", async () => {
  const { cursor } = await user.pull();
  expect(await user.push(sample.records)).toEqual(
    sample.records.map(({ updatedAt }) => ({ status: "accepted", updatedAt })),
  );
  expect((await user.pull(cursor)).records).toEqual([]);
});

it("counts the stored records against the account's storage", async () => {
  const byteCount = Buffer.byteLength(
    sample.records.map((record) => JSON.stringify(record)).join(""),
  );
  const rows = await queryDatabase(
    api.databaseUrl!,
    `select stored_bytes::int from accounts where id = '${account.id}'`,
  );
  expect(rows).toEqual([{ stored_bytes: byteCount }]);
});

it("accepts the stored password", async () => {
  expect((await api.signIn(account.email, sample.password)).json().account).toEqual(account);
});

it("recognises the stored Apple identity", async () => {
  const claims = { sub: sample.appleSubject };
  const response = await api.signInWithPlatform({
    provider: "apple",
    email: "changed@example.test",
    claims,
  });
  expect(response.json().account).toEqual(account);
});

it("honours the stored purchase", async () => {
  expect((await user.request("GET", "/v1/entitlement")).json().tierSource).toBe("lifetime");
});
