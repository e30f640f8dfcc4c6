import { useEffect } from "react";
import { RowGroup } from "@/components/ui/RowGroup";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { loadServerSwitches, updateServerSwitches, useServerSwitches } from "./serverSwitches";

const SLOW_DELAY_MS = 3000;

export function ServerControls() {
  const { delayMs, offline, unauthorized } = useServerSwitches();

  useEffect(() => {
    // With the server down, the switches keep their defaults.
    loadServerSwitches().catch(() => undefined);
  }, []);

  return (
    <RowGroup title="Server">
      <SwitchRow
        title="No connection"
        isOn={offline}
        onChange={(isOn) => updateServerSwitches({ offline: isOn })}
      />
      <SwitchRow
        title="3 s delay"
        isOn={delayMs > 0}
        onChange={(isOn) => updateServerSwitches({ delayMs: isOn ? SLOW_DELAY_MS : 0 })}
      />
      <SwitchRow
        title="Answer 401"
        isOn={unauthorized}
        onChange={(isOn) => updateServerSwitches({ unauthorized: isOn })}
      />
    </RowGroup>
  );
}
