import { sessionSchema } from "@/domain/account";
import type { SessionStorage } from "@/services/session/sessionStorage";

const STORAGE_KEY = "wheypoint.session";

export const browserSessionStorage: SessionStorage = {
  loadSession: async () =>
    sessionSchema.nullable().parse(JSON.parse(localStorage.getItem(STORAGE_KEY) ?? "null")),
  saveSession: async (session) => localStorage.setItem(STORAGE_KEY, JSON.stringify(session)),
  deleteSession: async () => localStorage.removeItem(STORAGE_KEY),
};
