import { createContext, use } from "react";
import { View } from "react-native";
import { Calendar, type CalendarProps, type DateData } from "react-native-calendars";
import {
  formatCalendarDate,
  isDateInRange,
  type CalendarDate,
  type DateRange,
} from "@/domain/calendarDate";
import { describeDayProgress, type DayProgress } from "@/domain/daySummary";
import { useDiary } from "@/hooks/contexts";
import { useDayProgress } from "@/hooks/diary/useDaySummaries";
import { openPaywall } from "@/hooks/navigation";
import { AppText } from "../ui/AppText";
import { Touchable } from "../ui/Touchable";
import { StreakBreakMark } from "./StreakBreakMark";

const WEEKDAY_INITIALS = ["M", "T", "W", "T", "F", "S", "S"];

const CALENDAR_THEME: CalendarProps["theme"] = {
  calendarBackground: "transparent",
  weekVerticalMargin: 2,
};
const CALENDAR_STYLE = { paddingLeft: 0, paddingRight: 0, marginHorizontal: -2 };

const DAY_STYLES = {
  unavailable: { className: "", color: "subtle" },
  empty: { className: "bg-raised", color: "subtle" },
  planned: { className: "bg-floating", color: "foreground" },
  unmet: { className: "bg-brand/35", color: "foreground" },
  met: { className: "bg-positive/40", color: "foreground" },
  selected: { className: "bg-brand", color: "screen" },
} as const;

const LEGEND_ITEMS = [
  { status: "met", label: "Goal met" },
  { status: "unmet", label: "Under goal" },
  { status: "empty", label: "Not logged" },
  { status: "planned", label: "Planned" },
] as const;

type MonthCalendarProps = {
  month: DateRange;
  selectedDate?: CalendarDate;
  /** Also offers the days ahead on which food can be planned. */
  allowsPlanning?: boolean;
  onSelectDate(date: CalendarDate): void;
};

type MonthState = MonthCalendarProps & { getProgress(date: CalendarDate): DayProgress };

// The library renders the day cells and passes them only their date.
const MonthContext = createContext<MonthState | null>(null);

function WeekdayHeader() {
  return (
    <View aria-hidden className="flex-row pb-1">
      {WEEKDAY_INITIALS.map((initial, index) => (
        <AppText key={index} variant="small" color="subtle" className="flex-1 text-center">
          {initial}
        </AppText>
      ))}
    </View>
  );
}

type GoalMetDotProps = { className?: string };

/** Tells met days from missed ones without relying on colour. */
function GoalMetDot({ className = "" }: GoalMetDotProps) {
  return <View className={`h-1 w-1 rounded-full bg-foreground/70 ${className}`} />;
}

type DayCellProps = { date?: DateData };

function DayCell({ date: dateData }: DayCellProps) {
  const { today, visibleDates, loggableDates } = useDiary();
  const calendar = use(MonthContext);
  if (!calendar || !dateData) return null;

  const date = dateData.dateString;
  const selectableDates = calendar.allowsPlanning ? loggableDates : visibleDates;
  const isSelectable = isDateInRange(date, selectableDates);
  const isSelected = date === calendar.selectedDate;
  const progress = calendar.getProgress(date);
  const status = isSelectable ? progress.status : "unavailable";
  const { className, color } = DAY_STYLES[isSelected ? "selected" : status];
  const labelParts = [
    formatCalendarDate(date, "EEEE d MMMM yyyy"),
    isSelectable ? describeDayProgress(progress) : "not available",
    isSelected && "selected",
  ];

  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(", ")}
      disabled={date > selectableDates.to}
      onPress={() => (isSelectable ? calendar.onSelectDate(date) : openPaywall("history"))}
      className={`mx-0.5 min-h-touch items-center justify-center self-stretch rounded-control border-2 ${date === today ? "border-foreground" : "border-transparent"} ${className}`}
    >
      <AppText variant="smallStrong" color={color} isNumeric>
        {dateData.day}
      </AppText>
      {status === "met" && <GoalMetDot className="absolute bottom-1" />}
      {progress.brokeStreak && <StreakBreakMark className="absolute right-0.5 top-0.5" />}
    </Touchable>
  );
}

/** One month of rounded day cells, with today outlined. The caller draws the title and arrows. */
export function MonthCalendar(props: MonthCalendarProps) {
  const getProgress = useDayProgress(props.month);
  return (
    <MonthContext value={{ ...props, getProgress }}>
      <Calendar
        key={props.month.from}
        current={props.month.from}
        firstDay={1}
        hideExtraDays
        customHeader={WeekdayHeader}
        dayComponent={DayCell}
        theme={CALENDAR_THEME}
        style={CALENDAR_STYLE}
      />
    </MonthContext>
  );
}

type CalendarLegendProps = Pick<MonthCalendarProps, "allowsPlanning">;

/** Explains the calendar's colours. Screen readers get the same from each day's name. */
export function CalendarLegend({ allowsPlanning }: CalendarLegendProps) {
  const items = LEGEND_ITEMS.filter(({ status }) => allowsPlanning || status !== "planned");
  return (
    <View aria-hidden className="flex-row flex-wrap justify-center gap-x-4 gap-y-1">
      {items.map(({ status, label }) => (
        <View key={status} className="flex-row items-center gap-1.5">
          <View
            className={`h-3 w-3 items-center justify-center rounded ${DAY_STYLES[status].className}`}
          >
            {status === "met" && <GoalMetDot />}
          </View>
          <AppText variant="tiny" color="subtle">
            {label}
          </AppText>
        </View>
      ))}
      <View className="flex-row items-center gap-1.5">
        <StreakBreakMark />
        <AppText variant="tiny" color="subtle">
          Broke a streak
        </AppText>
      </View>
    </View>
  );
}
