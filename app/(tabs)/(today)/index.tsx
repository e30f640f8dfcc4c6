import { DayList } from "@/components/today/DayList";
import { DaySwitcher } from "@/components/today/DaySwitcher";
import { TodayActions } from "@/components/today/TodayActions";
import { QueryPlaceholder } from "@/components/ui/QueryPlaceholder";
import { TabScreen } from "@/components/ui/TabScreen";
import { useDayEntries } from "@/hooks/diary/useDayEntries";
import { useSelectedDate } from "@/hooks/diary/useSelectedDate";

export default function TodayScreen() {
  const date = useSelectedDate();
  const dayQuery = useDayEntries(date);
  return (
    <TabScreen title="Today" actions={<TodayActions />}>
      <DaySwitcher date={date} />
      {dayQuery.data ? <DayList day={dayQuery.data} /> : <QueryPlaceholder query={dayQuery} />}
    </TabScreen>
  );
}
