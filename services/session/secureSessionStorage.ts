import * as SecureStore from "expo-secure-store";
import { sessionSchema } from "@/domain/account";
import type { SessionStorage } from "./sessionStorage";

const SESSION_KEY = "wheypoint.session";
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureSessionStorage: SessionStorage = {
  async loadSession() {
    // Android's keystore can fail to decrypt at every launch. Signing in again replaces the item.
    const json = await SecureStore.getItemAsync(SESSION_KEY, OPTIONS).catch(() => null);
    return json ? sessionSchema.parse(JSON.parse(json)) : null;
  },
  saveSession: (session) => SecureStore.setItemAsync(SESSION_KEY, JSON.stringify(session), OPTIONS),
  deleteSession: () => SecureStore.deleteItemAsync(SESSION_KEY, OPTIONS),
};
