import { useWindowDimensions, View } from "react-native";
import { WheypointApp } from "@/components/shell/WheypointApp";
import { EmptyState } from "@/components/ui/EmptyState";
import { useAppFonts } from "@/hooks/useAppFonts";
import { browserPlatformUi, devServices } from "../devServices";
import { BrowserAlert } from "../standIns/BrowserAlert";
import { DevPanel } from "./DevPanel";
import { MailBanner } from "./MailBanner";
import { useDatabaseLock } from "./useDatabaseLock";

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
