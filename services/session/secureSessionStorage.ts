import * as SecureStore from "expo-secure-store";
import { sessionSchema } from "@/domain/account";
import type { SessionStorage } from "./sessionStorage";

const SESSION_KEY = "wheypoint.session";
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Android has one key for each `keychainService`, and never replaces one that has stopped working. */
const FALLBACK_OPTIONS = { ...OPTIONS, keychainService: "wheypoint.fallback" };

/** An item that cannot be decrypted counts as missing. */
function readItem(options: SecureStore.SecureStoreOptions): Promise<string | null> {
  return SecureStore.getItemAsync(SESSION_KEY, options).catch(() => null);
}

export const secureSessionStorage: SessionStorage = {
  async loadSession() {
    const json = (await readItem(OPTIONS)) ?? (await readItem(FALLBACK_OPTIONS));
    return json ? sessionSchema.parse(JSON.parse(json)) : null;
  },

  async saveSession(session) {
    const json = JSON.stringify(session);
    try {
      await SecureStore.setItemAsync(SESSION_KEY, json, OPTIONS);
    } catch {
      await SecureStore.deleteItemAsync(SESSION_KEY, OPTIONS);
      await SecureStore.setItemAsync(SESSION_KEY, json, FALLBACK_OPTIONS);
    }
  },

  async deleteSession() {
    await SecureStore.deleteItemAsync(SESSION_KEY, OPTIONS);
    await SecureStore.deleteItemAsync(SESSION_KEY, FALLBACK_OPTIONS);
  },
};
