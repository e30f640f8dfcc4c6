import { CardList } from "@/components/progress/CardList";
import { FreeReport } from "@/components/reports/FreeReport";
import { PaidReports } from "@/components/reports/PaidReports";
import { TabScreen } from "@/components/ui/TabScreen";
import { useDiary } from "@/hooks/contexts";

export default function ReportsScreen() {
  const { tier } = useDiary();
  return (
    <TabScreen title="Reports">
      <CardList>{tier === "paid" ? <PaidReports /> : <FreeReport />}</CardList>
    </TabScreen>
  );
}
