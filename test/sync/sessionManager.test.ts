import { randomUUID } from "node:crypto";
import { beforeEach, describe, expect, it, onTestFinished, vi } from "vitest";
import { z } from "zod";
import { openDatabase, type Database } from "@/db/database";
import { writeLocalValue } from "@/db/localValues";
import type { Account, Session } from "@/domain/account";
import { createAccountApi } from "@/services/api/accountApi";
import {
  openSessionManager,
  type ActiveSession,
  type SessionManager,
} from "@/services/session/sessionManager";
import type { SessionStorage } from "@/services/session/sessionStorage";
import { queryDatabase } from "../server/support/databaseInspection";
import { fetchApi } from "../server/support/httpClient";
import { openTestSqlDriver } from "../support/sqlite";
import { countRowsByTable, readDiary, writeEntry } from "./support/diaryStore";
import { startStubServer } from "./support/stubServer";
import { startSyncServer } from "./support/syncServer";

const server = await startSyncServer("postgres");

let database: Database;
let storedSession: Session | null;
let manager: SessionManager;
let session: ActiveSession;

const sessionStorage: SessionStorage = {
  loadSession: async () => storedSession,
  saveSession: async (savedSession) => void (storedSession = savedSession),
  deleteSession: async () => void (storedSession = null),
};

const getState = () => manager.stateStore.getState();

async function launchApp(apiUrl = server.url): Promise<void> {
  const environment = { getNowMs: () => server.clock.nowMs, createId: randomUUID };
  manager = await openSessionManager({ apiUrl, database, sessionStorage, environment });
  const { stateStore } = manager;
  onTestFinished(() => stateStore.getState().session?.syncEngine.stopSync());
}

async function signIn(account?: Account): Promise<ActiveSession> {
  await manager.startSession(await server.createSession(account));
  const activeSession = getState().session!;
  await activeSession.syncEngine.requestSync();
  return activeSession;
}

async function deleteAccountOnOtherDevice(): Promise<void> {
  const { token } = await server.createSession(session.account);
  await fetchApi("DELETE", `${server.url}/v1/account`, undefined, token);
}

beforeEach(async () => {
  database = await openDatabase(openTestSqlDriver());
  storedSession = null;
  await launchApp();
  session = await signIn();

  const { store } = session;
  await writeEntry(store, "Sent");
  await writeLocalValue(store, { name: "flag", schema: z.boolean() }, true);
  await database.runQuery("INSERT INTO scanned_products VALUES (?, '1', 1, '{}')", [
    store.accountKey,
  ]);
  await session.syncEngine.requestSync();
});

describe("a launch", () => {
  it("opens the diary while the server does not answer", async () => {
    await launchApp(await startStubServer(() => undefined));
    expect(await readDiary(getState().session!.store)).toEqual({ Sent: "synced" });
  });

  it("opens the diary while the database accepts no writes", async () => {
    await database.runQuery("PRAGMA query_only = ON");
    await launchApp();
    expect(await readDiary(getState().session!.store)).toEqual({ Sent: "synced" });
  });

  it("drops a token that outlived an uninstall", async () => {
    database = await openDatabase(openTestSqlDriver());
    await launchApp();
    expect([getState().session, storedSession]).toEqual([null, null]);
  });

  it("clears a diary that came from a phone backup without its token", async () => {
    storedSession = null;
    await launchApp();
    expect(await countRowsByTable(database)).toEqual({});
  });
});

describe.each(["signOut", "accountDeleted"] as const)("ending a session with %s", (endReason) => {
  it("empties every table, unsent rows included, and deletes the token", async () => {
    await session.syncEngine.stopSync();
    await writeEntry(session.store, "Unsent");
    await manager.endSession(session, endReason);
    expect([await countRowsByTable(database), storedSession]).toEqual([{}, null]);
  });

  it("stores nothing from a sync in flight", async () => {
    await writeEntry(session.store, "In flight");
    const activeSync = session.syncEngine.requestSync();
    await manager.endSession(session, endReason);
    await activeSync;
    expect(await countRowsByTable(database)).toEqual({});
  });

  it("is completed by the next launch if clearing the store fails", async () => {
    vi.spyOn(database, "runTransaction").mockRejectedValueOnce(new Error("disk is full"));
    await manager.endSession(session, endReason);
    await launchApp();
    expect(await countRowsByTable(database)).toEqual({});
  });

  it("holds at the next launch if deleting the token fails", async () => {
    vi.spyOn(sessionStorage, "deleteSession").mockRejectedValueOnce(new Error("keychain locked"));
    await manager.endSession(session, endReason);
    await launchApp();
    expect(getState().session).toBeNull();
  });
});

describe("a 401", () => {
  beforeEach(async () => {
    await createAccountApi(session.httpClient).signOut();
    await writeEntry(session.store, "Unsent");
    await expect.poll(() => readDiary(session.store)).not.toHaveProperty("Sent");
  });

  it("ends the session and deletes the token", () => {
    expect(getState()).toMatchObject({ session: null, endReason: "unauthorized" });
    expect(storedSession).toBeNull();
  });

  it("keeps the unsent row, the address and nothing else", async () => {
    expect(await readDiary(session.store)).toEqual({ Unsent: "pending" });
    expect(await countRowsByTable(database)).toEqual({
      accounts: 1,
      records: 1,
      meal_totals: 1,
      local_values: 1,
    });
  });

  it("reports the unsent row and its address at the next launch", async () => {
    await launchApp();
    expect(getState().signedOutAccount).toMatchObject({
      email: session.account.email,
      unsentCount: 1,
    });
  });

  it("clears the unsent row when the user discards it", async () => {
    await launchApp();
    await manager.discardSignedOutAccount(getState().signedOutAccount!);
    expect(await countRowsByTable(database)).toEqual({});
  });

  it("clears the unsent row at the first launch after the account is deleted", async () => {
    await deleteAccountOnOtherDevice();
    await launchApp();
    await expect.poll(() => getState().endReason).toBe("accountDeleted");
    expect(await countRowsByTable(database)).toEqual({});
  });

  it("hides the unsent row of a deleted account from a new one with its address", async () => {
    await deleteAccountOnOtherDevice();
    expect(await readDiary((await signIn(session.account)).store)).toEqual({});
  });

  it("hides the unsent row from another account", async () => {
    expect(await readDiary((await signIn()).store)).toEqual({});
  });

  it("sends the unsent row when its account returns, after another one and a restart", async () => {
    await manager.endSession(await signIn(), "signOut");
    await launchApp();
    const { store } = await signIn(session.account);
    expect(await readDiary(store)).toEqual({ Sent: "synced", Unsent: "synced" });
  });

  it("is followed by a new deviceId, so that two copies of a database do not share one", async () => {
    expect((await signIn(session.account)).store.deviceId).not.toBe(session.store.deviceId);
  });

  it("does not end the next session when it is repeated late", async () => {
    const nextSession = await signIn(session.account);
    await expect(session.httpClient.get("/account")).rejects.toThrow("401");
    expect(getState().session).toBe(nextSession);
  });

  it("keeps no unsent row once the account's deletion is confirmed", async () => {
    await manager.endSession(session, "accountDeleted");
    expect(await countRowsByTable(database)).toEqual({});
  });

  it("leaves the next account signed in when the deletion is confirmed late", async () => {
    const nextSession = await signIn();
    await manager.endSession(session, "accountDeleted");
    expect(getState().session).toBe(nextSession);
    expect(storedSession?.account).toEqual(nextSession.account);
  });
});

describe("a 401 from a server restored to before the sign-in", () => {
  beforeEach(async () => {
    const sql = "delete from records; delete from sessions; insert into restores default values";
    await queryDatabase(server.databaseUrl!, sql);
  });

  it("keeps the synced rows, and returns them to the server at the next sign-in", async () => {
    await session.syncEngine.requestSync();
    expect(getState().endReason).toBe("unauthorized");
    const { httpClient } = await signIn(session.account);
    const { data } = await httpClient.get("/entries");
    expect(data.records).toMatchObject([{ data: { nameSnapshot: "Sent" } }]);
  });

  it("does not end the session until the rows have been marked unsent", async () => {
    await database.runQuery("PRAGMA query_only = ON");
    await session.syncEngine.requestSync();
    expect(getState().session).toBe(session);
  });
});

describe.each([
  ["a new epoch", "delete from accounts; insert into restores default values"],
  ["the same epoch, as from a disk snapshot", "delete from accounts"],
])("a 401 from a server restored to before the sign-up, with %s", (_case, restoreSql) => {
  beforeEach(async () => {
    await queryDatabase(server.databaseUrl!, restoreSql);
    await session.syncEngine.requestSync();
  });

  it("reports the account as lost", () => {
    expect(getState().endReason).toBe("accountLost");
  });

  it("returns the diary to a new account with the same address", async () => {
    const { httpClient } = await signIn(session.account);
    const { data } = await httpClient.get("/entries");
    expect(data.records).toMatchObject([{ data: { nameSnapshot: "Sent" } }]);
  });

  it("hides the diary from an account with another address", async () => {
    expect(await readDiary((await signIn()).store)).toEqual({});
  });
});

describe("deleting the account", () => {
  it("reports that nothing was deleted if the session had ended", async () => {
    await createAccountApi(session.httpClient).signOut();
    await manager.deleteAccount(session);
    expect(getState().endReason).toBe("deletionRefused");
  });

  it("reports the deletion on a retry after a lost reply", async () => {
    await createAccountApi(session.httpClient).deleteAccount();
    await manager.deleteAccount(session);
    expect(getState().endReason).toBe("accountDeleted");
  });

  it("clears the unsent rows of another device", async () => {
    await deleteAccountOnOtherDevice();
    await writeEntry(session.store, "Unsent");
    await expect.poll(() => countRowsByTable(database)).toEqual({});
    expect(getState().endReason).toBe("accountDeleted");
  });
});

it("keeps the first of two overlapping sign-ins", async () => {
  await manager.endSession(session, "signOut");
  const [first, second] = [await server.createSession(), await server.createSession()];
  await Promise.all([manager.startSession(first), manager.startSession(second)]);
  expect([getState().session?.account, storedSession]).toEqual([first.account, first]);
});
