import { create } from "zustand";
import { devHttpClient } from "../devApi";
import type { Switches } from "../server/switches";

/** Mirrors the dev server's switches. */
export const useServerSwitches = create<Switches>(() => ({
  delayMs: 0,
  offline: false,
  unauthorized: false,
}));

export async function loadServerSwitches(): Promise<void> {
  useServerSwitches.setState((await devHttpClient.get("/switches")).data);
}

export async function updateServerSwitches(changes: Partial<Switches>): Promise<void> {
  const switches = { ...useServerSwitches.getState(), ...changes };
  await devHttpClient.put("/switches", switches);
  useServerSwitches.setState(switches);
}
