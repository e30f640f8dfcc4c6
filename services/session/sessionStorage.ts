import type { Session } from "@/domain/account";

export type SessionStorage = {
  loadSession(): Promise<Session | null>;
  saveSession(session: Session): Promise<void>;
  deleteSession(): Promise<void>;
};
