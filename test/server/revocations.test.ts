import { appendFile, mkdtemp, readdir, readFile, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { beforeAll, describe, expect, it, onTestFinished } from "vitest";
import { openFileRevocationLog } from "@/server/revocations/fileRevocationLog";
import { expectApiError } from "./support/assertions";
import { backUpDatabase, readAllTables } from "./support/databaseInspection";
import { startProductionServer, withStores } from "./support/productionServer";
import { createSampleRecords } from "./support/recordFixtures";
import { startTestApi, TEST_PASSWORD, type TestApi, type TestUser } from "./support/testApi";

const PASSWORD_CHANGE = { currentPassword: TEST_PASSWORD, newPassword: "a brand new passphrase" };

let directory: string;
let api: TestApi;

beforeAll(async () => {
  directory = await mkdtemp(path.join(tmpdir(), "wheypoint-revocations-"));
  api = await startTestApi("postgres", { revocationLog: await openFileRevocationLog(directory) });
  return () => Promise.all([api.close(), rm(directory, { recursive: true })]);
});

function startServer() {
  return startProductionServer(api.databaseUrl!, { REVOCATION_LOG_DIRECTORY: directory });
}

async function restartServer(): Promise<void> {
  await (await startServer()).stop();
}

async function isSignedIn(user: TestUser): Promise<boolean> {
  return (await user.request("GET", "/v1/account")).statusCode === 200;
}

async function fetchAccountStatus({ account }: TestUser): Promise<string> {
  const response = await api.request("POST", "/v1/auth/account-status", { accountId: account.id });
  return response.json().status;
}

async function findLogFile(): Promise<string> {
  return path.join(directory, (await readdir(directory)).at(-1)!);
}

describe("a server started after a restore from backup", () => {
  type User = Awaited<ReturnType<TestApi["signUp"]>>;
  let bystander: User;
  let signedOutUser: User;
  let changedUser: User;
  let deletedUser: User;
  let shortLivedUser: User;
  let newUser: User;

  beforeAll(async () => {
    bystander = await api.signUp();
    signedOutUser = await api.signUp();
    changedUser = await api.signUp();
    deletedUser = await api.signUp();
    await bystander.request("PUT", "/v1/account/password", PASSWORD_CHANGE);
    await deletedUser.push(createSampleRecords());
    const restoreBackup = backUpDatabase(api.databaseUrl!);

    // A line that a crash cut short precedes the revocations.
    await appendFile(await findLogFile(), '\n{"type":"sign');
    await signedOutUser.request("POST", "/v1/auth/sign-out");
    await changedUser.request("PUT", "/v1/account/password", PASSWORD_CHANGE);
    await deletedUser.request("DELETE", "/v1/account");
    shortLivedUser = await api.signUp();
    await shortLivedUser.request("DELETE", "/v1/account");
    newUser = await api.signUp();

    restoreBackup();
    await restartServer();
  });

  it("refuses a token that signed out", async () => {
    expect(await isSignedIn(signedOutUser)).toBe(false);
  });

  it("refuses a token from before a password change", async () => {
    expect(await isSignedIn(changedUser)).toBe(false);
  });

  it("refuses a replaced password", async () => {
    expectApiError(await api.signIn(changedUser.email), 401, "invalid_credentials");
  });

  it("keeps a password that is reset afterwards, across the next start", async () => {
    const challenge = await api.requestCode("password-reset", changedUser.email);
    const password = "the reset passphrase";
    await api.request("POST", "/v1/auth/password-reset/confirm", { ...challenge, password });
    await restartServer();
    expect((await api.signIn(changedUser.email, password)).statusCode).toBe(200);
  });

  it("keeps the session of an account whose password changed before the backup", async () => {
    expect(await isSignedIn(bystander)).toBe(true);
  });

  it("holds no row of a deleted account", async () => {
    const databaseText = JSON.stringify(await readAllTables(api.databaseUrl!));
    expect(databaseText).not.toContain(deletedUser.account.id);
  });

  it("tells deleted accounts from one that the restore lost", async () => {
    const users = [bystander, deletedUser, shortLivedUser, newUser];
    expect(await Promise.all(users.map(fetchAccountStatus))).toEqual([
      "active",
      "deleted",
      "deleted",
      "unknown",
    ]);
  });

  it("has logged no address, account id or token", async () => {
    const logText = await readFile(await findLogFile(), "utf8");
    const values = [signedOutUser, changedUser, deletedUser].flatMap(
      ({ email, account, token }) => [email, account.id, token],
    );
    expect(values.filter((value) => logText.includes(value))).toEqual([]);
  });
});

it("keeps a deletion that a crash left out of the log, after a restart and a restore", async () => {
  const user = await api.signUp();
  const restoreBackup = backUpDatabase(api.databaseUrl!);
  await withStores(api.databaseUrl!, ({ accounts }) => accounts.deleteAccount(user.account.id, []));
  await restartServer();
  restoreBackup();
  await restartServer();
  expect(await fetchAccountStatus(user)).toBe("deleted");
});

it("revokes a token again after a restore under a running server", async () => {
  const server = await startServer();
  onTestFinished(async () => void (await server.stop()));
  const user = await api.signUp();
  const restoreBackup = backUpDatabase(api.databaseUrl!);
  await user.request("POST", "/v1/auth/sign-out");
  restoreBackup();
  await expect.poll(() => isSignedIn(user), { timeout: 30_000 }).toBe(false);
});
