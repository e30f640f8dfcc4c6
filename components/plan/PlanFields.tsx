import type { Plan } from "@/domain/goalSuggestion";
import { PROTEIN_RATES_G_PER_KG, type Pace, type PlanSettings } from "@/domain/plan/planSettings";
import { describeLimit, describeStep, formatProteinRate } from "@/domain/plan/planText";
import { BODY_WEIGHT_UNITS, type BodyUnit } from "@/domain/units";
import { LabeledField } from "../ui/LabeledField";
import { SegmentedControl, type Segment } from "../ui/SegmentedControl";

const ACTIVITY_SEGMENTS: Segment<PlanSettings["activity"]>[] = [
  { value: "light", label: "Light" },
  { value: "moderate", label: "Moderate" },
  { value: "high", label: "High" },
];

const ACTIVITY_HINTS = {
  light: "Mostly seated, training up to twice a week",
  moderate: "Training three to five times a week",
  high: "Training most days, or a physical job",
};

const PACE_SEGMENTS: Segment<Pace>[] = [
  { value: "gentle", label: "Gentle" },
  { value: "steady", label: "Steady" },
  { value: "fast", label: "Fast" },
];

type PaceControlProps = { pace: Pace; plan: Plan | null; onChange(pace: Pace): void };

/** A gain has no fast pace, and runs at the steady one instead. */
export function PaceControl({ pace, plan, onChange }: PaceControlProps) {
  const isGain = plan !== null && plan.inputs.targetWeightKg > plan.inputs.weightKg;
  return (
    <SegmentedControl
      label="Pace"
      segments={PACE_SEGMENTS.filter(({ value }) => !isGain || value !== "fast")}
      value={isGain && pace === "fast" ? "steady" : pace}
      onChange={onChange}
    />
  );
}

type PlanFieldsProps = {
  settings: PlanSettings;
  /** `null` when no weight is known. */
  plan: Plan | null;
  bodyUnit: BodyUnit;
  onChange(changedSettings: Partial<PlanSettings>): void;
};

export function PlanFields({ settings, plan, bodyUnit, onChange }: PlanFieldsProps) {
  const proteinLabel = `Protein per ${BODY_WEIGHT_UNITS[bodyUnit].label} of body weight`;
  const activityHint = plan?.isMeasured
    ? "Not used while your diary shows what you burn"
    : ACTIVITY_HINTS[settings.activity];
  const paceHint = plan
    ? (describeLimit(plan, bodyUnit) ?? `You ${describeStep(plan.stepKcal, bodyUnit)}`)
    : undefined;

  return (
    <>
      <LabeledField label="Activity" hint={activityHint}>
        <SegmentedControl
          label="Activity"
          segments={ACTIVITY_SEGMENTS}
          value={settings.activity}
          onChange={(activity) => onChange({ activity })}
        />
      </LabeledField>
      <LabeledField label="Pace" hint={paceHint}>
        <PaceControl pace={settings.pace} plan={plan} onChange={(pace) => onChange({ pace })} />
      </LabeledField>
      <LabeledField label={proteinLabel}>
        <SegmentedControl
          label={proteinLabel}
          segments={PROTEIN_RATES_G_PER_KG.map((rate) => ({
            value: String(rate),
            label: `${formatProteinRate(rate, bodyUnit)} g`,
          }))}
          value={String(settings.proteinGPerKg)}
          onChange={(rate) => onChange({ proteinGPerKg: Number(rate) })}
        />
      </LabeledField>
    </>
  );
}
