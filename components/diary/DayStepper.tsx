import type { ReactNode } from "react";
import { addCalendarDays, type CalendarDate } from "@/domain/calendarDate";
import { useDiary } from "@/hooks/contexts";
import { openPaywall } from "@/hooks/navigation";
import { PeriodSwitcher } from "../ui/PeriodSwitcher";

type DayStepperProps = {
  date: CalendarDate;
  onChange(date: CalendarDate): void;
  children: ReactNode;
};

/** Arrows that stop at today, and lead to the Paywall at the end of free history. */
export function DayStepper({ date, onChange, children }: DayStepperProps) {
  const { visibleDates, tier } = useDiary();

  function goToPreviousDay() {
    if (date > visibleDates.from) onChange(addCalendarDays(date, -1));
    else if (tier === "free") openPaywall("history");
  }

  return (
    <PeriodSwitcher
      periodName="day"
      onPrevious={goToPreviousDay}
      onNext={date < visibleDates.to ? () => onChange(addCalendarDays(date, 1)) : undefined}
    >
      {children}
    </PeriodSwitcher>
  );
}
