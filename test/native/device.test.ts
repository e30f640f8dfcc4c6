import { act, fireEvent, screen } from "@testing-library/react-native";
import { File, Paths } from "expo-file-system";
import { AccessibilityInfo, NativeModules, Platform } from "react-native";
import { generateDemoDiary } from "@/dev/demoDiary";
import { FREE_RECORD_LIMITS } from "@/domain/freeLimits";
import type { SyncRecord } from "@/domain/sync/record";
import { createWorkbook } from "../import/exportFiles";
import { buildQuickEntry, createEntryChange } from "../support/records";
import {
  advanceTime,
  buildOnboardingRecords,
  expectProtein,
  fillFields,
  launchApp,
  LIFETIME_ENTITLEMENT,
  logProtein,
  navigateTo,
  pressAlertButton,
  pressButton,
  returnToForeground,
  selectSegment,
  storeAccount,
  TODAY,
} from "./support/app";
import { nativeModules } from "./support/nativeModules";
import { DEFAULT_KEYCHAIN_SERVICE, phone, PHONE_TIME_ZONE } from "./support/phone";

const MIDNIGHT_MS = Date.parse("2027-01-09T00:00+05:30");

/** Stores an account with 60 of 150 g logged today, and not yet synced. */
function storeDiary(): Promise<void> {
  const entry = buildQuickEntry(TODAY, { nameSnapshot: "Shake", proteinG: 60 });
  return storeAccount([...buildOnboardingRecords(), createEntryChange(entry)], "paid");
}

async function launchDiary(): Promise<void> {
  await storeDiary();
  await launchApp();
}

test("a workbook from the system's file picker is imported", async () => {
  const file = new File(Paths.cache, "export.xlsx");
  file.write(
    createWorkbook({
      Diary: [
        ["Date", "Protein (g)"],
        [TODAY, 88],
      ],
    }),
  );
  jest.spyOn(File, "pickFileAsync").mockResolvedValueOnce({ canceled: false, result: [file] });
  await storeAccount(buildOnboardingRecords(), "free");
  await launchApp();

  await navigateTo("/import");
  await pressButton("Choose files");
  await pressButton("Import 1 day");
  await pressButton("Go to Today");
  await expectProtein(88);
});

describe("while the app is suspended", () => {
  beforeEach(launchDiary);

  test("midnight starts an empty day", async () => {
    jest.setSystemTime(MIDNIGHT_MS);
    await returnToForeground();
    await expectProtein(0);
  });

  test("a change of zone is offered, and does not move the day until it is accepted", async () => {
    phone.timeZone = "America/Los_Angeles";
    await returnToForeground();
    expect(screen.getByText(/Your phone is on Los Angeles time/)).toBeOnTheScreen();
    await expectProtein(60);
  });

  test("an accepted change of zone moves midnight", async () => {
    phone.timeZone = "Europe/Kyiv";
    await returnToForeground();
    await pressButton("Switch time zone");
    expect(phone.widgetSnapshot?.expiresAtMs).toBe(Date.parse("2027-01-09T00:00+02:00"));
  });
});

describe("the network", () => {
  async function setConnected(isConnected: boolean): Promise<void> {
    phone.isConnected = isConnected;
    act(() => nativeModules.ExpoNetwork!.emit("onNetworkStateChanged", { isConnected }));
    await advanceTime();
  }

  beforeEach(async () => {
    phone.apiRoutes = {
      "/sync/push": ({ records }: { records: SyncRecord[] }) => ({
        results: records.map(({ updatedAt }) => ({ status: "accepted", updatedAt })),
      }),
      "/sync/pull": () => ({
        records: [],
        cursor: "end",
        hasMore: false,
        progress: 1,
        wasReset: false,
      }),
    };
    await launchDiary();
    await setConnected(false);
    await logProtein("24");
  });

  test("is not needed for logging", async () => {
    await expectProtein(84);
    expect(screen.getAllByText("Pending")).toHaveLength(1);
  });

  test("syncs the entry when it returns", async () => {
    await setConnected(true);
    expect(screen.queryByText("Pending")).toBeNull();
  });

  test("is noticed on resume when it returned without an event", async () => {
    expect(screen.getByLabelText(/^Offline/)).toBeOnTheScreen();
    phone.isConnected = true;
    await returnToForeground();
    expect(screen.queryByLabelText(/^Offline/)).toBeNull();
  });
});

test("a screen reader announces a form's error", async () => {
  await launchDiary();
  await logProtein("5000");
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith("Enter 0 to 1,000 g");
});

describe("a keystore error", () => {
  beforeEach(async () => {
    await storeDiary();
    phone.isKeyBroken = (keychainService) => keychainService === DEFAULT_KEYCHAIN_SERVICE;
    await launchApp();
  });

  async function signInAgain(): Promise<void> {
    const id = phone.sqlDriver.connection.prepare("SELECT account_id FROM accounts").pluck().get();
    const account = { id, email: "lifter@example.com", hasPassword: true };
    phone.apiRoutes["/auth/sign-in"] = () => ({ token: "new-token", account });
    phone.apiRoutes["/sync/bootstrap"] = () => ({ records: [], cursor: "start" });
    await selectSegment("I have an account");
    fillFields({ Email: account.email, Password: "correct horse staple" });
    await pressButton("Sign in");
  }

  test("leads to Welcome", () => {
    expect(screen.getByLabelText("Email")).toBeOnTheScreen();
  });

  test("keeps the unsent entry for the next sign-in", async () => {
    await signInAgain();
    await expectProtein(60);
  });

  test("does not end the new session at the next launch", async () => {
    await signInAgain();
    screen.unmount();
    await launchApp();
    await expectProtein(60);
  });

  test("on reads alone does not end the new session at the next launch", async () => {
    phone.isKeyBroken = (keychainService, operation) =>
      keychainService === DEFAULT_KEYCHAIN_SERVICE && operation === "read";
    await signInAgain();
    screen.unmount();
    await launchApp();
    await expectProtein(60);
  });

  test("of every key still allows a sign-in", async () => {
    phone.isKeyBroken = () => true;
    await signInAgain();
    await expectProtein(60);
  });
});

describe("the date picker", () => {
  /** Answers as the platform's picker does: with an instant on that day of the system's calendar. */
  async function pickDay(dayOfMonth: number): Promise<void> {
    const timestamp = new Date(2027, 0, dayOfMonth).getTime();
    if (Platform.OS === "android") {
      NativeModules.RNCDatePicker.open.mockResolvedValueOnce({
        action: "dateSetAction",
        timestamp,
      });
      await pressButton(/^Date, /);
    } else {
      fireEvent(screen.getByLabelText("Date"), "change", { nativeEvent: { timestamp } });
    }
  }

  test("moves an entry to the chosen day", async () => {
    await launchDiary();
    await pressButton(/^Edit Shake/);
    await pickDay(5);
    await pressButton("Save");
    const sql = "SELECT date FROM meal_totals WHERE entry_count > 0";
    expect(phone.sqlDriver.connection.prepare(sql).pluck().all()).toEqual(["2027-01-05"]);
  });
});

describe("the discard alert", () => {
  beforeEach(async () => {
    await launchDiary();
    await navigateTo("/custom-food");
    fillFields({ Name: "Quark" });
    await pressButton("Close");
  });

  test("keeps the draft on Keep editing", async () => {
    await pressAlertButton("Keep editing");
    expect(screen.getByDisplayValue("Quark")).toBeOnTheScreen();
  });

  test("closes the editor on Discard", async () => {
    await pressAlertButton("Discard");
    expect(screen.queryByDisplayValue("Quark")).toBeNull();
  });
});

test("the export hands the share sheet a CSV file with the diary", async () => {
  await launchDiary();
  await navigateTo("/settings");
  await pressButton(/Export CSV/);
  expect(phone.sharedFiles).toMatchObject([
    { uri: expect.stringContaining(`wheypoint-${TODAY}.csv`), mimeType: "text/csv" },
  ]);
  expect(await new File(phone.sharedFiles[0]!.uri).text()).toContain("Shake");
});

test("a store purchase returns to the open editor, which can then save its draft", async () => {
  phone.apiRoutes["/purchases"] = () => ({ status: "active", entitlement: LIFETIME_ENTITLEMENT });
  await storeAccount(
    generateDemoDiary({
      endDate: TODAY,
      dayCount: 1,
      timeZone: PHONE_TIME_ZONE,
      customFoodCount: FREE_RECORD_LIMITS.food,
    }),
  );
  await launchApp();
  await navigateTo("/custom-food");
  fillFields({ Name: "Almond quark", "Protein (g)": "11" });
  await pressButton("Save food");
  await pressButton(/^Subscribe for /);
  await pressButton("Save food");

  expect(screen.getByText("Saved Almond quark")).toBeOnTheScreen();
  expect(phone.finishedPurchaseIds).toEqual(["purchase-1"]);
});

test("a code from the platform's own scanner view is looked up", async () => {
  const barcode = "4006381333931";
  phone.isConnected = false;
  await launchDiary();
  await navigateTo("/add?tab=scan");
  const [viewName, eventName, nativeEvent] =
    Platform.OS === "android"
      ? (["BarcodeScanner", "decode", { text: barcode }] as const)
      : (["ExpoCamera", "barcodeScanned", { type: "ean13", data: barcode }] as const);
  fireEvent(
    screen.UNSAFE_root.find(({ type }) => typeof type === "string" && type.includes(viewName)),
    eventName,
    { nativeEvent },
  );

  expect(await screen.findByText("Offline — try quick add")).toBeOnTheScreen();
});
