import { beforeEach, expect, it, onTestFinished } from "vitest";
import { createTestDatabase } from "../support/postgres";
import { backUpDatabase, queryDatabase } from "./support/databaseInspection";
import { createSampleRecords } from "./support/recordFixtures";
import { openTestApi, startTestApi, type TestUser } from "./support/testApi";

const RESET_PAGE = { wasReset: true, records: createSampleRecords() };

let databaseUrl: string;
let user: TestUser;
let cursor: string;

beforeEach(async () => {
  const api = await startTestApi("postgres");
  databaseUrl = api.databaseUrl!;
  user = await api.signUp();
  await user.push(createSampleRecords());
  cursor = (await user.pull()).cursor;
  return api.close;
});

function restoreDump(targetUrl: string) {
  const restoreBackup = backUpDatabase(databaseUrl);
  restoreBackup(targetUrl);
}

async function pullFromNewServer(url: string) {
  const api = await openTestApi(url);
  try {
    return await api.createUser({ json: () => user }).pull(cursor);
  } finally {
    await api.close();
  }
}

it("keeps cursors valid across a restart and a table rewrite", async () => {
  await queryDatabase(databaseUrl, "vacuum full accounts, records");
  expect(await pullFromNewServer(databaseUrl)).toMatchObject({ wasReset: false, records: [] });
});

it("resets cursors after a dump is restored into a new database", async () => {
  const target = await createTestDatabase();
  onTestFinished(target.drop);
  restoreDump(target.url);
  expect(await pullFromNewServer(target.url)).toMatchObject(RESET_PAGE);
});

it("resets cursors after a dump is restored under a running server", async () => {
  restoreDump(databaseUrl);
  expect(await user.pull(cursor)).toMatchObject(RESET_PAGE);
});

it("resets cursors after the operator declares a restore", async () => {
  await queryDatabase(databaseUrl, "insert into restores default values");
  expect(await user.pull(cursor)).toMatchObject(RESET_PAGE);
});
