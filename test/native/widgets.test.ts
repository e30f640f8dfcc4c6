import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Linking, NativeModules, Platform } from "react-native";
import { LOGGING_URL } from "@/domain/deepLinks";
import { createDeviceNotifier } from "@/services/notifier/deviceNotifier";
import { buildQuickEntry, createEntryChange } from "../support/records";
import {
  advanceTime,
  buildOnboardingRecords,
  launchApp,
  logProtein,
  pressAlertButton,
  pressButton,
  returnToForeground,
  storeAccount,
  TODAY,
} from "./support/app";
import { nativeModules } from "./support/nativeModules";
import { phone } from "./support/phone";

const REMINDER_MS = Date.parse(`${TODAY}T18:00+05:30`);
const MIDNIGHT_MS = Date.parse("2027-01-09T00:00+05:30");

/** Launches the app with 60 of 150 g logged today. */
async function launchDiary({ reminderOn = false } = {}): Promise<void> {
  if (reminderOn) phone.notificationStatus = "granted";
  const entry = createEntryChange(buildQuickEntry(TODAY, { proteinG: 60 }));
  await storeAccount([...buildOnboardingRecords({ reminderOn }), entry]);
  await launchApp();
}

async function turnOnSetting(label: string): Promise<void> {
  await pressButton("Settings");
  fireEvent(await screen.findByLabelText(label), "valueChange", true);
  await advanceTime();
}

/** Answers as the platform's picker does: with an instant at that time on the system's clock. */
async function pickReminderTime(hours: number, minutes: number): Promise<void> {
  const timestamp = new Date(2024, 0, 15, hours, minutes).getTime();
  if (Platform.OS === "android") {
    NativeModules.RNCTimePicker.open.mockResolvedValueOnce({ action: "timeSetAction", timestamp });
    await pressButton("Reminder time, 18:00");
  } else {
    fireEvent(screen.getByLabelText("Reminder time"), "change", { nativeEvent: { timestamp } });
  }
}

function buildResponse(identifier: string) {
  return { notification: { request: { identifier, content: {} } } };
}

describe("widgets", () => {
  test("follow a logged entry", async () => {
    await launchDiary();
    await logProtein("24");
    await waitFor(() =>
      expect(phone.widgetSnapshot).toMatchObject({
        expiresAtMs: MIDNIGHT_MS,
        beforeMidnight: { proteinText: "84 / 150 g protein" },
      }),
    );
  });

  test("show tomorrow's planned food after midnight", async () => {
    const plannedEntry = createEntryChange(buildQuickEntry("2027-01-09", { proteinG: 40 }));
    await storeAccount([...buildOnboardingRecords(), plannedEntry]);
    await launchApp();
    expect(phone.widgetSnapshot).toMatchObject({
      beforeMidnight: { ringValue: "0" },
      afterMidnight: { ringValue: "40" },
    });
  });

  test("their link opens Add Food above Today from a cold start", async () => {
    phone.launchUrl = LOGGING_URL;
    jest.mocked(Linking.getInitialURL).mockImplementation(async () => phone.launchUrl);
    await launchDiary();
    await pressButton("Done");
    expect(await screen.findByLabelText("Protein: 60 of 150 g")).toBeOnTheScreen();
  });
});

describe("the reminder", () => {
  test("does not prompt at launch", async () => {
    await storeAccount(buildOnboardingRecords({ reminderOn: true }));
    await launchApp();
    expect(phone.notificationStatus).toBe("undetermined");
  });

  test("is scheduled when turned on, although the push token fails", async () => {
    await launchDiary();
    await turnOnSetting("Protein reminder");
    await waitFor(() =>
      expect(phone.scheduledNotifications[0]).toMatchObject({
        timestamp: REMINDER_MS,
        body: "90 g protein left today",
        channelId: "reminders",
      }),
    );
    expect(phone.notificationChannelIds.has("reminders")).toBe(Platform.OS === "android");
  });

  test("follows a logged entry", async () => {
    await launchDiary({ reminderOn: true });
    await logProtein("59");
    await waitFor(() =>
      expect(phone.scheduledNotifications[0]?.body).toBe("31 g protein left today"),
    );
  });

  test("moves to the time chosen in the platform's picker", async () => {
    await launchDiary({ reminderOn: true });
    await pressButton("Settings");
    await pickReminderTime(20, 30);
    const expectedMs = Date.parse(`${TODAY}T20:30+05:30`);
    await waitFor(() => expect(phone.scheduledNotifications[0]?.timestamp).toBe(expectedMs));
  });

  test("starts after a refusal is reversed in the system's settings", async () => {
    phone.promptAnswer = "denied";
    await launchDiary();
    await turnOnSetting("Protein reminder");
    await pressButton("Open phone settings");
    expect(Linking.openSettings).toHaveBeenCalled();
    expect(phone.scheduledNotifications).toEqual([]);

    phone.notificationStatus = "granted";
    await returnToForeground();
    await waitFor(() => expect(phone.scheduledNotifications).toHaveLength(14));
  });

  test("opens the suggestions when tapped", async () => {
    await launchDiary({ reminderOn: true });
    const response = buildResponse(phone.scheduledNotifications[0]!.identifier);
    act(() =>
      nativeModules.ExpoNotificationsEmitter!.emit("onDidReceiveNotificationResponse", response),
    );
    expect(await screen.findByText("Close the gap")).toBeOnTheScreen();
  });

  test("opens the suggestions when its tap launches the app", async () => {
    await createDeviceNotifier().schedule(REMINDER_MS, "90 g protein left today");
    phone.lastNotificationResponse = buildResponse(phone.scheduledNotifications[0]!.identifier);
    await launchDiary({ reminderOn: true });
    expect(await screen.findByText("Close the gap")).toBeOnTheScreen();
    expect(phone.lastNotificationResponse).toBeNull();
  });

  test("is not confused with a tap on another notification", async () => {
    phone.lastNotificationResponse = buildResponse("goal-change");
    await launchDiary({ reminderOn: true });
    expect(await screen.findByLabelText("Protein: 60 of 150 g")).toBeOnTheScreen();
    expect(screen.queryByText("Close the gap")).toBeNull();
  });
});

describe("the live activity", () => {
  test("starts when turned on", async () => {
    await launchDiary();
    await turnOnSetting("Live Activity");
    await waitFor(() => expect(phone.liveActivitySnapshot?.beforeMidnight.ringValue).toBe("60"));
  });

  test("prompts for the permission only on Android", async () => {
    await launchDiary();
    await turnOnSetting("Live Activity");
    await waitFor(() => expect(phone.liveActivitySnapshot).toBeTruthy());

    expect(phone.notificationStatus).toBe(Platform.OS === "android" ? "granted" : "undetermined");
  });

  test("restarts on foreground after the system has ended it", async () => {
    await launchDiary({ reminderOn: true });
    await turnOnSetting("Live Activity");
    await waitFor(() => expect(phone.liveActivitySnapshot).not.toBeNull());
    phone.liveActivitySnapshot = null;
    await returnToForeground();
    expect(phone.liveActivitySnapshot).toMatchObject({ beforeMidnight: { ringValue: "60" } });
  });

  test("shows zero when the app resumes on the next day", async () => {
    await launchDiary({ reminderOn: true });
    await turnOnSetting("Live Activity");
    jest.setSystemTime(MIDNIGHT_MS);
    await returnToForeground();
    expect(phone.liveActivitySnapshot?.beforeMidnight.ringValue).toBe("0");
  });
});

describe("notifyNow", () => {
  test("shows a notification when permitted", async () => {
    phone.notificationStatus = "granted";
    await createDeviceNotifier().notifyNow("Your goals changed");
    expect(phone.scheduledNotifications).toMatchObject([{ body: "Your goals changed" }]);
  });

  test("does not prompt", async () => {
    await createDeviceNotifier().notifyNow("Your goals changed");
    expect(phone).toMatchObject({ notificationStatus: "undetermined", scheduledNotifications: [] });
  });
});

test("sign-out clears the widgets, the live activity and the reminders", async () => {
  await launchDiary({ reminderOn: true });
  await turnOnSetting("Live Activity");
  await pressButton("Sign out");
  await pressAlertButton("Sign out anyway");
  await screen.findByRole("button", { name: "Sign in" });
  expect(phone).toMatchObject({
    widgetSnapshot: null,
    liveActivitySnapshot: null,
    scheduledNotifications: [],
  });
});
