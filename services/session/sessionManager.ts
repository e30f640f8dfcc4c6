import type { AxiosInstance } from "axios";
import { createStore } from "zustand/vanilla";
import {
  clearAccountStore,
  openAccountStore,
  type AccountStore,
  type StoreEnvironment,
} from "@/db/accountStore";
import type { Database } from "@/db/database";
import type { Account, Session } from "@/domain/account";
import { createAuthorizedHttpClient } from "../api/httpClient";
import { createSyncApi } from "../api/syncApi";
import { createSyncEngine, type SyncEngine } from "../sync/syncEngine";
import type { SessionStorage } from "./sessionStorage";

export type ActiveSession = {
  account: Account;
  httpClient: AxiosInstance;
  store: AccountStore;
  syncEngine: SyncEngine;
};

export type SessionEndReason = "signOut" | "accountDeleted" | "unauthorized";

export type SessionState = { session: ActiveSession | null; endReason: SessionEndReason | null };

export type SessionManager = Awaited<ReturnType<typeof openSessionManager>>;

type SessionManagerOptions = {
  apiUrl: string;
  database: Database;
  sessionStorage: SessionStorage;
  environment: StoreEnvironment;
};

/** Restores the stored session, if there is one, without waiting for the network. */
export async function openSessionManager(options: SessionManagerOptions) {
  const { apiUrl, database, sessionStorage, environment } = options;
  const stateStore = createStore<SessionState>(() => ({ session: null, endReason: null }));
  let lastCleanup: Promise<unknown> = Promise.resolve();

  async function activateSession({ token, account }: Session): Promise<void> {
    const store = await openAccountStore(database, account.id, environment);
    const httpClient = createAuthorizedHttpClient(apiUrl, token, () => {
      // A late 401 for an earlier session must not end the current one.
      if (stateStore.getState().session === session) void endSession(session, "unauthorized");
    });
    const syncEngine = createSyncEngine(store, createSyncApi(httpClient));
    const session: ActiveSession = { account, httpClient, store, syncEngine };
    stateStore.setState({ session, endReason: null });
    void syncEngine.requestSync();
  }

  async function startSession(session: Session): Promise<void> {
    await lastCleanup;
    await sessionStorage.saveSession(session);
    await activateSession(session);
  }

  /** May follow a 401 for the same `session`: a sync can get one while the account is being deleted. */
  async function endSession(session: ActiveSession, endReason: SessionEndReason): Promise<void> {
    stateStore.setState({ session: null, endReason });

    const keepUnsentRows = endReason === "unauthorized";
    lastCleanup = Promise.allSettled([
      sessionStorage.deleteSession(),
      session.syncEngine
        .stopSync()
        .then(() => clearAccountStore(session.store, { keepUnsentRows })),
    ]);
    await lastCleanup;
  }

  // The iOS keychain outlives an uninstall; the database does not.
  if (database.isNewInstall) await sessionStorage.deleteSession();
  const storedSession = await sessionStorage.loadSession();
  if (storedSession) await activateSession(storedSession);

  return { stateStore, startSession, endSession };
}
