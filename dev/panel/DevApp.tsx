import { useEffect, useState } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { WheypointApp } from "@/components/shell/WheypointApp";
import { EmptyState } from "@/components/ui/EmptyState";
import { useAppFonts } from "@/hooks/useAppFonts";
import { PlatformUiContext } from "@/hooks/usePlatformUi";
import { devServices } from "../devServices";
import { BrowserAlert } from "../standIns/BrowserAlert";
import { browserPlatformUi } from "../standIns/browserPlatformUi";
import { BillingControls } from "./BillingControls";
import { MailBanner } from "./MailBanner";
import { ProductControls } from "./ProductControls";
import { ServerControls } from "./ServerControls";
import { TestLoginControls } from "./TestLoginControls";
import { WidgetControls } from "./WidgetControls";

const LOCK_NAME = "wheypoint.database";

/** Long enough for the page before a reload to release the lock. */
const BLOCKED_AFTER_MS = 500;

/** A browser lets one tab open the SQLite file. A second tab waits here until the first closes. */
function useDatabaseLock(): "waiting" | "blocked" | "held" {
  const [isHeld, setIsHeld] = useState(false);
  const [isOverdue, setIsOverdue] = useState(false);

  useEffect(() => {
    // The lock is held until the callback's promise settles, which here is when the page closes.
    void navigator.locks.request(LOCK_NAME, () => new Promise(() => setIsHeld(true)));
    const timer = setTimeout(() => setIsOverdue(true), BLOCKED_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);

  if (isHeld) return "held";
  return isOverdue ? "blocked" : "waiting";
}

function DevPanel() {
  return (
    <ScrollView
      role="complementary"
      aria-label="Developer panel"
      className="max-w-80"
      contentContainerClassName="gap-3 p-4"
    >
      <PlatformUiContext value={browserPlatformUi}>
        <TestLoginControls />
        <ServerControls />
        <ProductControls />
        <BillingControls />
        <WidgetControls />
      </PlatformUiContext>
    </ScrollView>
  );
}

const MIN_FRAMED_WIDTH = 500;
const MIN_PANEL_WIDTH = 900;

/** The app with stand-ins. A wide window shows it at phone width, beside the developer panel. */
export function DevApp() {
  const { width } = useWindowDimensions();
  const lockState = useDatabaseLock();
  const areFontsReady = useAppFonts();
  const isFramed = width >= MIN_FRAMED_WIDTH;

  return (
    <View className="flex-1 flex-row bg-screen">
      {isFramed && <View className="flex-1" />}
      <View
        className={`overflow-clip ${isFramed ? "h-full max-h-[846px] w-[392px] self-center rounded-sheet border border-floating" : "flex-1"}`}
      >
        <MailBanner />
        {lockState === "held" && (
          <WheypointApp services={devServices} platformUi={browserPlatformUi} />
        )}
        <BrowserAlert />
        {lockState === "blocked" && (
          <EmptyState
            icon="tab"
            message="Wheypoint is open in another tab. Close that tab to continue here."
          />
        )}
      </View>
      {isFramed && (
        <View className="flex-1">{areFontsReady && width >= MIN_PANEL_WIDTH && <DevPanel />}</View>
      )}
    </View>
  );
}
