import { useState } from "react";
import { FreeReport } from "@/components/reports/FreeReport";
import { PaidReports } from "@/components/reports/PaidReports";
import { PullProgressNotice } from "@/components/sync/SyncNotices";
import { CardList } from "@/components/ui/CardList";
import { TabScreen } from "@/components/ui/TabScreen";
import type { PeriodKind } from "@/domain/reports/period";
import { useDiary } from "@/hooks/contexts";

export default function ReportsScreen() {
  const { tier } = useDiary();
  // Kept here so that a purchase returns to the period that the user asked for.
  const [kind, setKind] = useState<PeriodKind>("week");
  return (
    <TabScreen title="Reports">
      {/* A new key scrolls the list back to its top. */}
      <CardList key={tier}>
        <PullProgressNotice />
        {tier === "paid" ? (
          <PaidReports kind={kind} onChangeKind={setKind} />
        ) : (
          <FreeReport onRequestKind={setKind} />
        )}
      </CardList>
    </TabScreen>
  );
}
