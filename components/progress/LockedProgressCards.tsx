import { LockedCard } from "../billing/LockedCard";

export function LockedProgressCards() {
  return (
    <>
      <LockedCard
        icon="fire"
        title="Expenditure"
        description="What you really burn each day, worked out from your intake and weight trend."
        illustration="gauge"
        reason="progress"
      />
      <LockedCard
        icon="calendar-month"
        title="Calendar"
        description="Every day you hit your protein goal, month by month, back to your first entry."
        illustration="calendar"
        reason="progress"
      />
      <LockedCard
        icon="silverware-fork-knife"
        title="Protein by meal"
        description="Which meals carry your protein, and which have room for more."
        illustration="rows"
        reason="progress"
      />
      <LockedCard
        icon="check-decagram-outline"
        title="Consistency"
        description="Your hit rate, your best streak and the weekday that lets you down."
        illustration="line"
        reason="progress"
      />
    </>
  );
}
