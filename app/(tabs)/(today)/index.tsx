import { DayList } from "@/components/today/DayList";
import { LogBar } from "@/components/today/LogBar";
import { TodayActions } from "@/components/today/TodayActions";
import { CardList } from "@/components/ui/CardList";
import { QueryPlaceholder } from "@/components/ui/QueryPlaceholder";
import { TabScreen } from "@/components/ui/TabScreen";
import { formatDayTitle } from "@/domain/calendarDate";
import { useDiary } from "@/hooks/contexts";
import { useDayEntries } from "@/hooks/diary/useDayEntries";
import { useSelectedDate } from "@/hooks/diary/useSelectedDate";

export default function TodayScreen() {
  const { today } = useDiary();
  const date = useSelectedDate();
  const dayQuery = useDayEntries(date);
  return (
    <TabScreen
      title={formatDayTitle(date, today)}
      actions={<TodayActions />}
      footer={<LogBar date={date} />}
    >
      {dayQuery.data ? (
        <DayList day={dayQuery.data} />
      ) : (
        <CardList>
          <QueryPlaceholder query={dayQuery} />
        </CardList>
      )}
    </TabScreen>
  );
}
