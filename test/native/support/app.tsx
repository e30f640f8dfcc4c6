import { act, fireEvent, render, screen, userEvent } from "@testing-library/react-native";
import { registerRootComponent } from "expo";
import { router } from "expo-router";
import { randomUUID } from "node:crypto";
import { cloneElement, type ReactElement } from "react";
import { Alert, AppState, type AppStateStatus } from "react-native";
import { z } from "zod";
import { writeLocalValue } from "@/db/localValues";
import { applyPullPage } from "@/db/pulledRecords";
import { writeRecords } from "@/db/recordWrites";
import { FREE_ENTITLEMENT, type Tier } from "@/domain/entitlement";
import type { Profile } from "@/domain/profile";
import type { RecordChange } from "@/domain/sync/record";
import { createGoalChange, createProfileChange } from "@/domain/sync/recordChanges";
import type { Services } from "@/services/services";
import { secureSessionStorage } from "@/services/session/secureSessionStorage";
import { dismissAllToasts } from "@/stores/toastStore";
import { buildGoal, buildProfile } from "../../support/records";
import { openTestStore } from "../../support/sqlite";
import { phone, PHONE_TIME_ZONE } from "./phone";

export const TODAY = "2027-01-08";
const TIME_STEP_MS = 50;
const NOON_MS = Date.parse(`${TODAY}T12:00+05:30`);
export const LIFETIME_ENTITLEMENT = { ...FREE_ENTITLEMENT, tier: "paid", tierSource: "lifetime" };

const appStateListeners = new Set<(state: AppStateStatus) => void>();
jest.mocked(AppState.addEventListener).mockImplementation((_type, listener) => {
  appStateListeners.add(listener);
  return { remove: () => appStateListeners.delete(listener) };
});

jest.spyOn(Alert, "alert").mockImplementation((_title, _message, buttons = []) => {
  phone.alertButtons = buttons;
});

jest.mock("expo", () => ({ ...jest.requireActual("expo"), registerRootComponent: jest.fn() }));

/** Runs `index.tsx` and returns the element that its root component renders. */
function loadProductionEntry() {
  jest.requireActual("@/index");
  const [renderRoot] = jest.mocked(registerRootComponent).mock.calls[0]!;
  return (renderRoot as () => ReactElement<{ services: Services }>)();
}

const productionRoot = loadProductionEntry();

beforeEach(() => {
  jest.useFakeTimers({ now: NOON_MS });
  // Module state outlives a test, but the timers that would dismiss its toasts do not.
  dismissAllToasts();
});

/** A profile in the phone's time zone, and goals of 150 g and 2,400 kcal. */
export function buildOnboardingRecords(profile: Partial<Profile> = {}): RecordChange[] {
  return [
    createProfileChange(buildProfile({ timezone: PHONE_TIME_ZONE, ...profile })),
    createGoalChange(buildGoal(TODAY)),
  ];
}

/** Leaves a session on the phone, as a sign-in does before the first sync. */
export async function storeSession() {
  const account = { id: randomUUID(), email: "lifter@example.com", hasPassword: true };
  await secureSessionStorage.saveSession({ token: "stored-token", account });
  return openTestStore({ driver: phone.sqlDriver, accountId: account.id });
}

export async function storeAccount(records: RecordChange[], tier: Tier = "free"): Promise<void> {
  const store = await storeSession();
  await applyPullPage(store, {
    records: [],
    cursor: "end",
    hasMore: false,
    progress: 1,
    wasReset: false,
  });
  await writeRecords(store, records);
  if (tier === "paid") {
    const cachedEntitlement = { entitlement: LIFETIME_ENTITLEMENT, checkedAt: NOON_MS };
    await writeLocalValue(store, { name: "entitlement", schema: z.unknown() }, cachedEntitlement);
  }
}

/** Lets pending queries, effects and animations finish. */
export async function advanceTime(durationMs = 500): Promise<void> {
  // React commits when `act` returns, so one long step would hold back the timers that effects set.
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += TIME_STEP_MS) {
    await act(() => jest.advanceTimersByTimeAsync(TIME_STEP_MS));
  }
}

export async function launchApp(): Promise<void> {
  // The app starts once per `services` object, so a copy gives each test a cold start.
  render(cloneElement(productionRoot, { services: { ...productionRoot.props.services } }));
  await screen.findAllByRole("button");
  await advanceTime();
}

export async function returnToForeground(): Promise<void> {
  for (const state of ["background", "active"] as const) {
    act(() => [...appStateListeners].forEach((listener) => listener(state)));
  }
  await advanceTime();
}

async function pressFirstMatch(role: string, name: string | RegExp): Promise<void> {
  const [control] = await screen.findAllByRole(role, { name });
  await userEvent.press(control!);
  await advanceTime();
}

export const pressButton = (name: string | RegExp) => pressFirstMatch("button", name);
export const selectSegment = (name: string) => pressFirstMatch("radio", name);

export async function pressAlertButton(text: string): Promise<void> {
  const button = phone.alertButtons.find((candidate) => candidate.text === text);
  if (!button) throw new Error(`No open alert has the button "${text}"`);
  phone.alertButtons = [];
  await act(async () => button.onPress?.());
  await advanceTime();
}

export async function navigateTo(path: string): Promise<void> {
  act(() => router.navigate(path));
  await advanceTime();
}

export function fillFields(valuesByLabel: Record<string, string>): void {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    fireEvent.changeText(screen.getByLabelText(label), value);
  }
}

/** From Today: logs a quick add. */
export async function logProtein(grams: string): Promise<void> {
  await pressButton("Quick add");
  fillFields({ "Protein (g)": grams });
  await pressButton(/^Add to /);
}

export async function expectProtein(loggedG: number): Promise<void> {
  expect(await screen.findByLabelText(`Protein: ${loggedG} of 150 g`)).toBeOnTheScreen();
}
