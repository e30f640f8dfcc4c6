import { DayList } from "@/components/today/DayList";
import { LogBar } from "@/components/today/LogBar";
import { TodayActions } from "@/components/today/TodayActions";
import { CardList } from "@/components/ui/CardList";
import { QueryPlaceholder } from "@/components/ui/QueryPlaceholder";
import { TabScreen } from "@/components/ui/TabScreen";
import { formatDayTitle, type CalendarDate } from "@/domain/calendarDate";
import { useDiary } from "@/hooks/contexts";
import { useDayEntries } from "@/hooks/diary/useDayEntries";
import { useSelectedDate } from "@/hooks/diary/useSelectedDate";

type DayContentProps = { date: CalendarDate };

function DayContent({ date }: DayContentProps) {
  const dayQuery = useDayEntries(date);
  if (dayQuery.data) return <DayList day={dayQuery.data} />;
  return (
    <CardList>
      <QueryPlaceholder query={dayQuery} />
    </CardList>
  );
}

export default function TodayScreen() {
  const { today } = useDiary();
  const date = useSelectedDate();
  return (
    <TabScreen
      title={formatDayTitle(date, today)}
      actions={<TodayActions />}
      footer={<LogBar date={date} />}
    >
      <DayContent date={date} />
    </TabScreen>
  );
}
