import { createContext, use } from "react";
import { View } from "react-native";
import { Calendar, type CalendarProps, type DateData } from "react-native-calendars";
import {
  formatCalendarDate,
  isDateInRange,
  type CalendarDate,
  type DateRange,
} from "@/domain/calendarDate";
import type { DaySummary } from "@/domain/daySummary";
import { useDiary } from "@/hooks/contexts";
import { useDaySummaries } from "@/hooks/diary/useDaySummaries";
import { openPaywall } from "@/hooks/navigation";
import { AppText } from "../ui/AppText";
import { Touchable } from "../ui/Touchable";

const WEEKDAY_INITIALS = ["M", "T", "W", "T", "F", "S", "S"];

const CALENDAR_THEME: CalendarProps["theme"] = {
  calendarBackground: "transparent",
  weekVerticalMargin: 2,
};
const CALENDAR_STYLE = { paddingLeft: 0, paddingRight: 0, marginHorizontal: -2 };

const DAY_STYLES = {
  unavailable: { className: "", color: "subtle", description: "not available" },
  empty: { className: "bg-raised", color: "subtle", description: "nothing logged" },
  logged: { className: "bg-floating", color: "foreground", description: "logged" },
  missed: { className: "bg-brand/35", color: "foreground", description: "goal not met" },
  met: { className: "bg-positive/40", color: "foreground", description: "goal met" },
  selected: { className: "bg-brand", color: "screen", description: "selected" },
} as const;

const LEGEND_ITEMS = [
  { status: "met", label: "Goal met" },
  { status: "missed", label: "Under goal" },
  { status: "empty", label: "Not logged" },
] as const;

type MonthCalendarProps = {
  month: DateRange;
  selectedDate?: CalendarDate;
  /** Colours logged days by whether they met the protein goal. */
  isHeatmap?: boolean;
  onSelectDate(date: CalendarDate): void;
};

// The library renders the day cells and passes them only their date.
const MonthContext = createContext<(MonthCalendarProps & { summaries: DaySummary[] }) | null>(null);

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

function getLoggedStatus(summary: DaySummary | undefined, isHeatmap = false) {
  if (!summary) return "empty";
  if (!isHeatmap) return "logged";
  return summary.goalHit ? "met" : "missed";
}

type GoalMetDotProps = { className?: string };

/** Tells met days from missed ones without relying on colour. */
function GoalMetDot({ className = "" }: GoalMetDotProps) {
  return <View className={`h-1 w-1 rounded-full bg-foreground/70 ${className}`} />;
}

type DayCellProps = { date?: DateData };

function DayCell({ date: dateData }: DayCellProps) {
  const { today, visibleDates } = useDiary();
  const calendar = use(MonthContext);
  if (!calendar || !dateData) return null;

  const date = dateData.dateString;
  const isVisible = isDateInRange(date, visibleDates);
  const summary = calendar.summaries.find((day) => day.date === date);
  const status =
    date === calendar.selectedDate ? "selected" : getLoggedStatus(summary, calendar.isHeatmap);
  const { className, color, description } = DAY_STYLES[isVisible ? status : "unavailable"];

  return (
    <Touchable
      aria-label={`${formatCalendarDate(date, "EEEE d MMMM yyyy")}, ${description}`}
      disabled={date > today}
      onPress={() => (isVisible ? calendar.onSelectDate(date) : openPaywall("history"))}
      className={`mx-0.5 min-h-touch items-center justify-center self-stretch rounded-control border-2 ${date === today ? "border-foreground" : "border-transparent"} ${className}`}
    >
      <AppText variant="smallStrong" color={color} isNumeric>
        {dateData.day}
      </AppText>
      {isVisible && status === "met" && <GoalMetDot className="absolute bottom-1" />}
    </Touchable>
  );
}

/** One month of rounded day cells, with today outlined. The caller draws the title and arrows. */
export function MonthCalendar(props: MonthCalendarProps) {
  const { data: summaries = [] } = useDaySummaries(props.month);
  return (
    <MonthContext value={{ ...props, summaries }}>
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

/** Explains the heatmap's colours. Screen readers get the same from each day's name. */
export function HeatmapLegend() {
  return (
    <View aria-hidden className="flex-row flex-wrap justify-center gap-x-4 gap-y-1">
      {LEGEND_ITEMS.map(({ status, label }) => (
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
    </View>
  );
}
