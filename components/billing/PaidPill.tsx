import { Pill } from "../ui/Pill";

/** Marks a feature that the free tier lacks. */
export function PaidPill() {
  return <Pill icon="lock-outline" text="Pro" label="Needs Wheypoint Pro" />;
}
