import { onlineManager } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useEffect, useState } from "react";
import { openDatabase } from "@/db/database";
import { trackForeground } from "@/services/foreground";
import type { Services } from "@/services/services";
import { openSessionManager, type SessionManager } from "@/services/session/sessionManager";
import { useAppFonts } from "./useAppFonts";

type StartupState =
  | { status: "loading" }
  | { status: "failed" }
  | { status: "ready"; sessionManager: SessionManager };

async function startApp(services: Services): Promise<SessionManager> {
  onlineManager.setEventListener(services.connectivity.subscribeToConnectivity);
  trackForeground();
  return openSessionManager({
    apiUrl: services.apiUrl,
    sessionStorage: services.sessionStorage,
    database: await openDatabase(await services.openSqlDriver()),
    environment: { getNowMs: () => Date.now(), createId: randomUUID },
  });
}

// Android remounts the root in the same JavaScript runtime when it recreates the activity. A second
// start would put two transaction queues and two sync engines on one connection.
const startupsByServices = new WeakMap<Services, Promise<SessionManager>>();

/** Loads the fonts, opens the local store and restores the session. Needs no network. */
export function useAppStartup(services: Services): StartupState {
  const areFontsReady = useAppFonts();
  const [state, setState] = useState<StartupState>({ status: "loading" });

  useEffect(() => {
    const startup = startupsByServices.get(services) ?? startApp(services);
    startupsByServices.set(services, startup);
    startup.then(
      (sessionManager) => setState({ status: "ready", sessionManager }),
      (error: unknown) => {
        console.error("Opening the local store or the session failed", error);
        setState({ status: "failed" });
      },
    );
  }, [services]);

  return areFontsReady ? state : { status: "loading" };
}
