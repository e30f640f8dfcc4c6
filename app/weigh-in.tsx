import { useLocalSearchParams } from "expo-router";
import { WeighInEditor } from "@/components/progress/WeighInEditor";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { QueryPlaceholder } from "@/components/ui/QueryPlaceholder";
import { Sheet, SheetScrollView } from "@/components/ui/Sheet";
import { SheetHeader } from "@/components/ui/SheetChrome";
import { calendarDateSchema, type CalendarDate } from "@/domain/calendarDate";
import { FREE_HISTORY_DAYS } from "@/domain/freeLimits";
import { useDiary } from "@/hooks/contexts";
import { openPaywall } from "@/hooks/navigation";
import { useWeighInOnDate } from "@/hooks/progress/useWeighIns";

type DatedWeighInProps = { date: CalendarDate };

function DatedWeighIn({ date }: DatedWeighInProps) {
  const isHidden = date < useDiary().visibleDates.from;
  const query = useWeighInOnDate(date);
  if (query.isPending) return null;
  if (!isHidden && query.data !== undefined) {
    return <WeighInEditor weighIn={query.data} initialDate={date} />;
  }

  return (
    <Sheet label="Edit weight">
      <SheetScrollView>
        <SheetHeader title="Edit weight" />
        {isHidden ? (
          <EmptyState
            icon="lock-outline"
            message={`This day is more than ${FREE_HISTORY_DAYS} days ago.`}
          >
            <Button title="See your full history" onPress={() => openPaywall("history")} />
          </EmptyState>
        ) : (
          <QueryPlaceholder query={query} />
        )}
      </SheetScrollView>
    </Sheet>
  );
}

/** `?date=` edits that day's weigh-in. A missing, invalid or future date adds one for today. */
export default function WeighInRoute() {
  const { today, latestStartedDate } = useDiary();
  const date = calendarDateSchema.safeParse(useLocalSearchParams().date).data;
  if (date && date <= latestStartedDate) return <DatedWeighIn key={date} date={date} />;
  return <WeighInEditor weighIn={null} initialDate={today} />;
}
