import { z } from "zod";

export const ACTIVITY_FACTORS = { light: 1.375, moderate: 1.55, high: 1.725 };

/** The daily deficit or surplus. `fast` applies to a loss only. */
export const PACE_STEPS_KCAL = { gentle: 250, steady: 500, fast: 750 };

export const PROTEIN_RATES_G_PER_KG = [1.6, 1.8, 2, 2.2, 2.4];

export const planSettingsSchema = z.object({
  activity: z.enum(["light", "moderate", "high"]),
  pace: z.enum(["gentle", "steady", "fast"]),
  proteinGPerKg: z.number().min(1.6).max(2.4),
});

export type PlanSettings = z.infer<typeof planSettingsSchema>;
export type Pace = PlanSettings["pace"];

/** The chosen settings, with the default for each that was never chosen. */
export function getPlanSettings(chosen: Partial<PlanSettings>): PlanSettings {
  const { activity = "moderate", pace = "steady", proteinGPerKg = 2 } = chosen;
  return { activity, pace, proteinGPerKg };
}
