import { create } from "zustand";
import { devHttpClient } from "../devApi";

type ServerSwitches = { delayMs: number; offline: boolean; unauthorized: boolean };

/** Mirrors the dev server's switches. */
export const useServerSwitches = create<ServerSwitches>(() => ({
  delayMs: 0,
  offline: false,
  unauthorized: false,
}));

export async function loadServerSwitches(): Promise<void> {
  useServerSwitches.setState((await devHttpClient.get("/switches")).data);
}

export async function updateServerSwitches(changes: Partial<ServerSwitches>): Promise<void> {
  const switches = { ...useServerSwitches.getState(), ...changes };
  await devHttpClient.put("/switches", switches);
  useServerSwitches.setState(switches);
}
