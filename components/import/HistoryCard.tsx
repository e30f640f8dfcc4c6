import { View } from "react-native";
import Svg, { Rect } from "react-native-svg";
import { colors } from "@/constants/theme";
import { addCalendarDays, listDates, type DateRange } from "@/domain/calendarDate";
import type { ImportPreview } from "@/domain/import/importPreview";
import { describeAverages, formatSpan } from "@/domain/import/importText";
import { formatNumber } from "@/domain/numbers";
import { DAYS_PER_WEEK } from "@/domain/week";
import { useDiary } from "@/hooks/contexts";
import { useGoalOnDate } from "@/hooks/diary/useGoalOnDate";
import { AppText } from "../ui/AppText";
import { Card, CardHeader } from "../ui/Card";
import { FigureRow } from "../ui/FigureRow";

const WEEK_COUNT = 26;
/** In the units of the drawing, which scales to the card's width. */
const CELL = { size: 10, pitch: 12.5, radius: 3 };

function getGridLength(cellCount: number): number {
  return (cellCount - 1) * CELL.pitch + CELL.size;
}

type ImportedDayTotals = ImportPreview["dayTotals"];

/** The diary's last half year, a column a week. A day that meets today's protein goal is solid. */
function DayGrid({ dayTotals }: { dayTotals: ImportedDayTotals }) {
  const { today } = useDiary();
  const { proteinGoalG } = useGoalOnDate(today);
  const to = dayTotals.at(-1)?.date ?? today;
  const dates = listDates({ from: addCalendarDays(to, 1 - WEEK_COUNT * DAYS_PER_WEEK), to });
  const proteinByDate = new Map(dayTotals.map(({ date, proteinG }) => [date, proteinG]));
  const [width, height] = [getGridLength(WEEK_COUNT), getGridLength(DAYS_PER_WEEK)];

  return (
    <View aria-hidden style={{ aspectRatio: width / height }}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
        {dates.map((date, index) => {
          const proteinG = proteinByDate.get(date);
          return (
            <Rect
              key={date}
              x={Math.floor(index / DAYS_PER_WEEK) * CELL.pitch}
              y={(index % DAYS_PER_WEEK) * CELL.pitch}
              width={CELL.size}
              height={CELL.size}
              rx={CELL.radius}
              fill={proteinG === undefined ? colors.raised : colors.brand}
              fillOpacity={proteinG !== undefined && proteinG < proteinGoalG ? 0.45 : 1}
            />
          );
        })}
      </Svg>
    </View>
  );
}

type HistoryCardProps = {
  span: DateRange;
  counts: { dayCount: number; entryCount: number; weighInCount: number };
  dayTotals?: ImportedDayTotals;
};

export function HistoryCard({ span, counts, dayTotals = [] }: HistoryCardProps) {
  return (
    <Card>
      <CardHeader icon="file-check-outline" title={formatSpan(span)} />
      <FigureRow
        figures={[
          { label: "Days", value: formatNumber(counts.dayCount) },
          { label: "Entries", value: formatNumber(counts.entryCount) },
          { label: "Weigh-ins", value: formatNumber(counts.weighInCount) },
        ]}
      />
      {dayTotals.length > 0 && (
        <>
          <DayGrid dayTotals={dayTotals} />
          <AppText variant="small" color="subtle">
            {describeAverages(dayTotals)}
          </AppText>
        </>
      )}
    </Card>
  );
}
