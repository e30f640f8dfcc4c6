import { View } from "react-native";
import { formatCalendarDate } from "@/domain/calendarDate";
import { formatKcal } from "@/domain/nutrients";
import type { LowIntakeDay } from "@/domain/progress/expenditure";
import { createExcludedDayChange } from "@/domain/sync/recordChanges";
import { useSaveChanges } from "@/hooks/useSaveChanges";
import { AppText } from "../ui/AppText";
import { Checkbox } from "../ui/Checkbox";
import { Divider } from "../ui/Divider";

type LowIntakeDaysProps = { days: LowIntakeDay[] };

/** Lets the user leave partly logged days out of the expenditure estimate. */
export function LowIntakeDays({ days }: LowIntakeDaysProps) {
  const saveChanges = useSaveChanges();
  if (days.length === 0) return null;

  return (
    <View>
      <Divider className="mb-3" />
      <AppText variant="strong">Only partly logged?</AppText>
      <AppText variant="small" color="subtle" className="py-1">
        A day with food missing pulls the estimate down, so leave it out. Keep it if you fasted.
      </AppText>
      {days.map(({ date, kcal, isExcluded }) => (
        <Checkbox
          key={date}
          label={`Leave out ${formatCalendarDate(date, "EEE d MMM")} · ${formatKcal(kcal)}`}
          isChecked={isExcluded}
          onChange={(isChecked) => saveChanges([createExcludedDayChange(date, isChecked)])}
        />
      ))}
    </View>
  );
}
