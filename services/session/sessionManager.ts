import type { AxiosInstance } from "axios";
import pLimit from "p-limit";
import { createStore } from "zustand/vanilla";
import { clearAccountStore, clearInactiveAccounts } from "@/db/accountCleanup";
import {
  findSignedInAccount,
  openAccountStore,
  type AccountStore,
  type StoreEnvironment,
} from "@/db/accountStore";
import type { Database } from "@/db/database";
import { applyDatabaseEpoch } from "@/db/pulledRecords";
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
  const enqueueTask = pLimit(1);

  async function activateSession({ token, account }: Session): Promise<void> {
    const store = await openAccountStore(database, account.id, environment);
    const httpClient = createAuthorizedHttpClient(apiUrl, token, async (databaseEpoch) => {
      // If this fails, the session stays, and so do the rows that a restored server may lack.
      if (databaseEpoch) await applyDatabaseEpoch(store, databaseEpoch);
      // A late 401 for an earlier session must not end the current one.
      if (stateStore.getState().session === session) void endSession(session, "unauthorized");
    });
    const syncEngine = createSyncEngine(store, createSyncApi(httpClient));
    const session: ActiveSession = { account, httpClient, store, syncEngine };
    stateStore.setState({ session, endReason: null });
    void syncEngine.requestSync();
  }

  /** Of two sign-ins that overlap, the first stands. */
  function startSession(session: Session): Promise<void> {
    return enqueueTask(async () => {
      if (stateStore.getState().session) return;
      await sessionStorage.saveSession(session);
      await activateSession(session);
    });
  }

  /**
   * May follow a 401 for the same `session`, and even the next sign-in: a sync can get a 401 while
   * the account is being deleted. The next launch completes a cleanup that fails.
   */
  async function endSession(session: ActiveSession, endReason: SessionEndReason): Promise<void> {
    const currentSession = stateStore.getState().session ?? session;
    const isReplaced = currentSession !== session;
    if (isReplaced && currentSession.account.id === session.account.id) return;
    if (!isReplaced) stateStore.setState({ session: null, endReason });

    const keepUnsentRows = endReason === "unauthorized";
    await enqueueTask(() =>
      Promise.allSettled([
        !stateStore.getState().session && sessionStorage.deleteSession(),
        session.syncEngine
          .stopSync()
          .then(() => clearAccountStore(session.store, { keepUnsentRows })),
      ]),
    );
  }

  /** A token counts only beside its account's store: the iOS keychain outlives an uninstall. */
  async function loadValidSession(): Promise<Session | null> {
    const session = await sessionStorage.loadSession();
    if (!session || (await findSignedInAccount(database, session.account.id))) return session;
    await sessionStorage.deleteSession();
    return null;
  }

  const storedSession = await loadValidSession();
  // A full disk must not keep the app from opening.
  await clearInactiveAccounts(database, storedSession?.account.id ?? null).catch(() => undefined);
  if (storedSession) await activateSession(storedSession);

  return { stateStore, startSession, endSession };
}
