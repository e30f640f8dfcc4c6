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
import { applyDatabaseEpoch, markAllRowsUnsent } from "@/db/pulledRecords";
import {
  listSignedOutAccounts,
  reassignAccountRows,
  saveAccountEmail,
  type SignedOutAccount,
} from "@/db/signedOutAccounts";
import type { Account, AccountStatus, Session } from "@/domain/account";
import { createAccountApi } from "../api/accountApi";
import { describeApiError } from "../api/apiError";
import { createAuthApi } from "../api/authApi";
import { createAuthorizedHttpClient, createHttpClient } from "../api/httpClient";
import { createSyncApi } from "../api/syncApi";
import { createSyncEngine, type SyncEngine } from "../sync/syncEngine";
import type { SessionStorage } from "./sessionStorage";

export type ActiveSession = {
  account: Account;
  httpClient: AxiosInstance;
  store: AccountStore;
  syncEngine: SyncEngine;
};

export type SessionEndReason =
  | "signOut"
  | "unauthorized"
  | "accountDeleted"
  /** The server was restored from a backup that predates the account. */
  | "accountLost"
  /** The session had already ended when the user asked to delete the account. */
  | "deletionRefused";

export type SessionState = {
  session: ActiveSession | null;
  endReason: SessionEndReason | null;
  signedOutAccount: SignedOutAccount | null;
};

const END_REASONS_BY_STATUS: Record<AccountStatus, SessionEndReason> = {
  active: "unauthorized",
  deleted: "accountDeleted",
  unknown: "accountLost",
};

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
  const stateStore = createStore<SessionState>(() => ({
    session: null,
    endReason: null,
    signedOutAccount: null,
  }));
  const { fetchAccountStatus } = createAuthApi(createHttpClient(apiUrl));
  const enqueueTask = pLimit(1);

  async function activateSession({ token, account }: Session): Promise<void> {
    const store = await openAccountStore(database, account.id, environment);
    // A full disk must not keep the diary from opening.
    await saveAccountEmail(store, account.email).catch(() => undefined);
    const httpClient = createAuthorizedHttpClient(apiUrl, token, async (databaseEpoch) => {
      // If this fails, the session stays, and so do the rows that a restored server may lack.
      if (databaseEpoch) await applyDatabaseEpoch(store, databaseEpoch);
      // Without an answer the unsent rows stay, and the next launch asks again.
      const status = await fetchAccountStatus(account.id).catch(() => "active" as const);
      // The phone may hold the only copy, and a restore from a disk snapshot keeps the epoch.
      if (status === "unknown") await markAllRowsUnsent(store);
      // A late 401 for an earlier session must not end the current one.
      if (stateStore.getState().session === session)
        void endSession(session, END_REASONS_BY_STATUS[status]);
    });
    const syncEngine = createSyncEngine(store, createSyncApi(httpClient));
    const session: ActiveSession = { account, httpClient, store, syncEngine };
    stateStore.setState({ session, endReason: null });
    void syncEngine.requestSync();
  }

  /** Gives a new account the rows of one with the same address that the server has lost. */
  async function recoverLostAccount({ id, email }: Account): Promise<void> {
    const predecessor = (await listSignedOutAccounts(database)).find(
      (account) => email !== null && account.email === email && account.accountId !== id,
    );
    if (predecessor && (await fetchAccountStatus(predecessor.accountId)) === "unknown") {
      await reassignAccountRows(database, predecessor.accountKey, id);
    }
  }

  async function loadSignedOutAccount(): Promise<SignedOutAccount | null> {
    const [signedOutAccount = null] = await listSignedOutAccounts(database);
    stateStore.setState({ signedOutAccount });
    return signedOutAccount;
  }

  /** Does nothing once a session has started, which may have taken the rows over. */
  function discardSignedOutAccount(
    { accountKey }: SignedOutAccount,
    endReason: SessionEndReason | null = null,
  ): Promise<void> {
    return enqueueTask(async () => {
      if (stateStore.getState().session) return;
      await clearAccountStore({ database, accountKey }, { keepUnsentRows: false });
      stateStore.setState({ endReason });
      await loadSignedOutAccount();
    });
  }

  async function checkSignedOutAccount(account: SignedOutAccount): Promise<void> {
    const status = await fetchAccountStatus(account.accountId);
    if (status === "deleted") await discardSignedOutAccount(account, "accountDeleted");
    if (status === "unknown") stateStore.setState({ endReason: "accountLost" });
  }

  /** Of two sign-ins that overlap, the first stands. */
  function startSession(session: Session): Promise<void> {
    return enqueueTask(async () => {
      if (stateStore.getState().session) return;
      await recoverLostAccount(session.account);
      // Without a working keystore the session lasts until the app closes, so unsent rows can sync.
      await sessionStorage.saveSession(session).catch(() => undefined);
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

    const keepUnsentRows = endReason !== "signOut" && endReason !== "accountDeleted";
    await enqueueTask(() =>
      Promise.allSettled([
        !stateStore.getState().session && sessionStorage.deleteSession(),
        session.syncEngine
          .stopSync()
          .then(() => clearAccountStore(session.store, { keepUnsentRows }))
          .then(loadSignedOutAccount),
      ]),
    );
  }

  async function deleteAccount(session: ActiveSession): Promise<void> {
    try {
      await createAccountApi(session.httpClient).deleteAccount();
    } catch (error) {
      if (describeApiError(error).code !== "unauthorized") throw error;
      // A retry after a lost reply gets a 401 too.
      const status = await fetchAccountStatus(session.account.id);
      if (status === "active") return endSession(session, "deletionRefused");
    }
    await endSession(session, "accountDeleted");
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
  if (storedSession) {
    await activateSession(storedSession);
  } else {
    const signedOutAccount = await loadSignedOutAccount();
    // Offline, the rows stay until a later launch gets an answer.
    if (signedOutAccount) checkSignedOutAccount(signedOutAccount).catch(() => undefined);
  }

  return { stateStore, startSession, endSession, deleteAccount, discardSignedOutAccount };
}
