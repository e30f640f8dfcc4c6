import "@/global.css";
import { ExpoRoot } from "expo-router";
import { preventAutoHideAsync } from "expo-splash-screen";
import { ServicesContext, SessionManagerContext } from "@/hooks/contexts";
import { useAppStartup } from "@/hooks/useAppStartup";
import { PlatformUiContext, type PlatformUi } from "@/hooks/usePlatformUi";
import type { Services } from "@/services/services";
import { FatalErrorScreen } from "./FatalErrorScreen";

// One element for the app's lifetime: rendering ExpoRoot again remounts every screen.
const routerRoot = <ExpoRoot context={require.context("../../app")} />;

void preventAutoHideAsync();

type WheypointAppProps = { services: Services; platformUi: PlatformUi };

/** The root component. Each entry point passes in its own `services` and `platformUi`. */
export function WheypointApp({ services, platformUi }: WheypointAppProps) {
  const startup = useAppStartup(services);
  if (startup.status === "loading") return null;
  if (startup.status === "failed") return <FatalErrorScreen />;

  return (
    <ServicesContext value={services}>
      <PlatformUiContext value={platformUi}>
        <SessionManagerContext value={startup.sessionManager}>{routerRoot}</SessionManagerContext>
      </PlatformUiContext>
    </ServicesContext>
  );
}
