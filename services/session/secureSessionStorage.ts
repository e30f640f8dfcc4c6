import * as SecureStore from "expo-secure-store";
import { sessionSchema } from "@/domain/account";
import type { SessionStorage } from "./sessionStorage";

const SESSION_KEY = "wheypoint.session";
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Android has one key for each `keychainService`, and a broken one can stay broken for good. */
const FALLBACK_OPTIONS = { ...OPTIONS, keychainService: "wheypoint.fallback" };

/** An item that cannot be decrypted counts as missing. */
function readItem(options: SecureStore.SecureStoreOptions): Promise<string | null> {
  return SecureStore.getItemAsync(SESSION_KEY, options).catch(() => null);
}

async function deleteItems(): Promise<void> {
  await Promise.all([
    SecureStore.deleteItemAsync(SESSION_KEY, OPTIONS),
    SecureStore.deleteItemAsync(SESSION_KEY, FALLBACK_OPTIONS),
  ]);
}

export const secureSessionStorage: SessionStorage = {
  async loadSession() {
    const json = (await readItem(OPTIONS)) ?? (await readItem(FALLBACK_OPTIONS));
    return json ? sessionSchema.parse(JSON.parse(json)) : null;
  },

  async saveSession(session) {
    const json = JSON.stringify(session);
    for (const options of [OPTIONS, FALLBACK_OPTIONS]) {
      await deleteItems();
      // A broken key can fail at either step, and reading the item back detects both.
      await SecureStore.setItemAsync(SESSION_KEY, json, options).catch(() => undefined);
      if ((await readItem(options)) === json) return;
    }
    throw new Error(`No keychainService can store ${SESSION_KEY}`);
  },

  deleteSession: deleteItems,
};
