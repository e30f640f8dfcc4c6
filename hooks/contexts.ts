import { createContext, use, type Context } from "react";
import type { CalendarDate, DateRange } from "@/domain/calendarDate";
import type { Entitlement, Tier } from "@/domain/entitlement";
import type { GoalHistory } from "@/domain/goal";
import type { Profile } from "@/domain/profile";
import { getUnits } from "@/domain/units";
import type { Services } from "@/services/services";
import type { ActiveSession, SessionManager } from "@/services/session/sessionManager";

/** What every screen of an onboarded account can rely on. */
export type Diary = {
  profile: Profile;
  goalHistory: GoalHistory;
  /** The current date in the profile's time zone. */
  today: CalendarDate;
  /** `today`, or the later day that had begun before a westward time-zone switch. */
  latestStartedDate: CalendarDate;
  entitlement: Entitlement;
  tier: Tier;
  /** The days up to today that the tier can see. */
  visibleDates: DateRange;
  /** `visibleDates` and the days ahead on which food can be planned. */
  loggableDates: DateRange;
};

export const ServicesContext = createContext<Services | null>(null);
export const SessionManagerContext = createContext<SessionManager | null>(null);
export const SessionContext = createContext<ActiveSession | null>(null);
export const DiaryContext = createContext<Diary | null>(null);

export function useRequiredContext<Value>(
  context: Context<Value | null>,
  contextName: string,
): Value {
  const value = use(context);
  if (!value) throw new Error(`${contextName} has no provider above this component`);
  return value;
}

export const useServices = () => useRequiredContext(ServicesContext, "ServicesContext");
export const useSessionManager = () =>
  useRequiredContext(SessionManagerContext, "SessionManagerContext");
export const useSession = () => useRequiredContext(SessionContext, "SessionContext");
export const useDiary = () => useRequiredContext(DiaryContext, "DiaryContext");
export const useUnits = () => getUnits(useDiary().profile);
