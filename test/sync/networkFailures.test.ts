import { describe, expect, it, vi } from "vitest";
import { applyBootstrap, readPullState } from "@/db/pulledRecords";
import { createAccountApi } from "@/services/api/accountApi";
import { createAuthorizedHttpClient } from "@/services/api/httpClient";
import { createSyncApi } from "@/services/api/syncApi";
import { openTestStore } from "../support/sqlite";
import { readDiary, writeEntry } from "./support/diaryStore";
import { syncOnce } from "./support/httpSyncApi";
import {
  respondWithHtml,
  respondWithJson,
  startStubServer,
  type Responder,
} from "./support/stubServer";

const RESPONDERS: Record<string, Responder> = {
  "a time-out": () => undefined,
  "a dropped connection": (response) => response.destroy(),
  "a 429": respondWithJson(429, { code: "rate_limited", message: "Wait" }),
  "a 500": respondWithJson(500, { code: "internal_error", message: "Sorry" }),
  "a proxy's 502": respondWithHtml(502),
  "a proxy's 413": respondWithHtml(413),
  "a proxy's 401": respondWithHtml(401),
  "a captive portal's 200": respondWithHtml(200),
  "an incomplete reply": respondWithJson(200, { records: [], results: [] }),
  "an unknown push status": respondWithJson(200, { results: [{ status: "queued" }] }),
};

describe.each(Object.entries(RESPONDERS))("%s", (_name, respond) => {
  async function connectDevice() {
    const onUnauthorized = vi.fn();
    const apiUrl = await startStubServer(respond);
    const httpClient = createAuthorizedHttpClient(apiUrl, "token", onUnauthorized);
    httpClient.defaults.timeout = 200;
    const store = await openTestStore();
    const expectSyncToFail = () =>
      expect(syncOnce({ store, api: createSyncApi(httpClient) })).rejects.toThrow();
    return { store, httpClient, onUnauthorized, expectSyncToFail };
  }

  it("leaves a pushed row pending", async () => {
    const { store, expectSyncToFail } = await connectDevice();
    await applyBootstrap(store, { records: [], cursor: "start" });
    await writeEntry(store, "Shake");
    await expectSyncToFail();
    expect(await readDiary(store)).toEqual({ Shake: "pending" });
  });

  it("does not count as a pull", async () => {
    const { store, expectSyncToFail } = await connectDevice();
    await applyBootstrap(store, { records: [], cursor: "start" });
    await expectSyncToFail();
    expect(await readPullState(store)).toMatchObject({ cursor: "start", lastSyncedAt: null });
  });

  it("does not count as an account without a profile", async () => {
    const { store, expectSyncToFail } = await connectDevice();
    await expectSyncToFail();
    expect(await readPullState(store)).toMatchObject({ isBootstrapped: false });
  });

  it("does not end the session", async () => {
    const { onUnauthorized, expectSyncToFail } = await connectDevice();
    await expectSyncToFail();
    expect(onUnauthorized).not.toHaveBeenCalled();
  });

  it("does not count as a deleted account or a changed password", async () => {
    const accountApi = createAccountApi((await connectDevice()).httpClient);
    const passwords = { currentPassword: "old", newPassword: "new" };
    await expect(accountApi.deleteAccount()).rejects.toThrow();
    await expect(accountApi.changePassword(passwords)).rejects.toThrow();
  });
});
