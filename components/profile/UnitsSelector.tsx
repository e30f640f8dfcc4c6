import type { UnitSystem } from "@/domain/units";
import { SegmentedControl, type Segment } from "../ui/SegmentedControl";

const UNIT_SEGMENTS: Segment<UnitSystem>[] = [
  { value: "metric", label: "Metric" },
  { value: "imperial", label: "Imperial" },
];

type UnitsSelectorProps = { units: UnitSystem; onChange(units: UnitSystem): void };

export function UnitsSelector({ units, onChange }: UnitsSelectorProps) {
  return (
    <SegmentedControl label="Units" segments={UNIT_SEGMENTS} value={units} onChange={onChange} />
  );
}
