import { randomUUID } from "expo-crypto";
import { openAccountStore } from "@/db/accountStore";
import { openDatabase } from "@/db/database";
import type { SqlDriver } from "@/db/sqlDriver";
import type { Session } from "@/domain/account";
import { browserSessionStorage } from "../standIns/browserSessionStorage";

const ACCOUNT_ID_KEY = "wheypoint.panelAccountId";

export async function reloadWithSession(session: Session): Promise<void> {
  await browserSessionStorage.saveSession(session);
  sessionStorage.setItem(ACCOUNT_ID_KEY, session.account.id);
  window.location.assign("/");
}

/** The app drops a token whose account has no store, so this creates it after `reloadWithSession`. */
export async function createPanelAccountStore(driver: SqlDriver): Promise<void> {
  const accountId = sessionStorage.getItem(ACCOUNT_ID_KEY);
  if (!accountId) return;
  sessionStorage.removeItem(ACCOUNT_ID_KEY);
  const environment = { getNowMs: Date.now, createId: randomUUID };
  await openAccountStore(await openDatabase(driver), accountId, environment);
}
