import { formatCalendarDate } from "@/domain/calendarDate";
import type { DateOrder } from "@/domain/import/dateCell";
import type { DateQuestion } from "@/domain/import/readHistory";
import { formatNumber } from "@/domain/numbers";
import { AppText } from "../ui/AppText";
import { Card, CardHeader } from "../ui/Card";
import { SegmentedControl } from "../ui/SegmentedControl";

const UNIT_SEGMENTS = [
  { value: "kg", label: "Kilograms" },
  { value: "lb", label: "Pounds" },
] as const;

const DATE_ORDERS: DateOrder[] = ["dayFirst", "monthFirst"];

type WeightUnitCardProps = {
  lastWeight: number;
  unit: "kg" | "lb";
  chooseUnit(unit: "kg" | "lb"): void;
};

export function WeightUnitCard({ lastWeight, unit, chooseUnit }: WeightUnitCardProps) {
  return (
    <Card>
      <CardHeader
        icon="scale-bathroom"
        title={`Your last weight was ${formatNumber(lastWeight, 1)}`}
      />
      <AppText variant="small" color="subtle">
        The file doesn’t give the unit.
      </AppText>
      <SegmentedControl
        label="Unit of the weights"
        segments={UNIT_SEGMENTS}
        value={unit}
        onChange={chooseUnit}
      />
    </Card>
  );
}

type DateOrderCardProps = { question: DateQuestion; onChange(order: DateOrder): void };

export function DateOrderCard({ question, onChange }: DateOrderCardProps) {
  const segments = DATE_ORDERS.map((value) => ({
    value,
    label: formatCalendarDate(question.readings[value], "d MMMM"),
  }));
  return (
    <Card>
      <CardHeader icon="calendar-question" title={`Which day is ${question.example}?`} />
      <AppText variant="small" color="subtle">
        The file’s dates could start with the day or the month.
      </AppText>
      <SegmentedControl
        label="Order of day and month"
        segments={segments}
        value={question.order}
        onChange={onChange}
      />
    </Card>
  );
}
