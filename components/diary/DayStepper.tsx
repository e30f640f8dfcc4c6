import type { ReactNode } from "react";
import { addCalendarDays, type CalendarDate, type DateRange } from "@/domain/calendarDate";
import { useDiary } from "@/hooks/contexts";
import { openPaywall } from "@/hooks/navigation";
import { PeriodSwitcher } from "../ui/PeriodSwitcher";

type DayStepperProps = {
  date: CalendarDate;
  selectableDates: DateRange;
  onChange(date: CalendarDate): void;
  children: ReactNode;
};

/** Arrows that stay within `selectableDates`, and lead to the Paywall at the end of free history. */
export function DayStepper({ date, selectableDates, onChange, children }: DayStepperProps) {
  const { tier } = useDiary();

  function goToPreviousDay() {
    if (date > selectableDates.from) onChange(addCalendarDays(date, -1));
    else if (tier === "free") openPaywall("history");
  }

  return (
    <PeriodSwitcher
      periodName="day"
      onPrevious={goToPreviousDay}
      onNext={date < selectableDates.to ? () => onChange(addCalendarDays(date, 1)) : undefined}
    >
      {children}
    </PeriodSwitcher>
  );
}
