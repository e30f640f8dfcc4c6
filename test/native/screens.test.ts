import { fireEvent, screen } from "@testing-library/react-native";
import { Platform, StyleSheet } from "react-native";
import { fontFamilies } from "@/constants/theme";
import { generateDemoDiary } from "@/dev/demoDiary";
import type { Tier } from "@/domain/entitlement";
import {
  fillFields,
  launchApp,
  navigateTo,
  pressButton,
  selectSegment,
  storeAccount,
  storeSession,
  TODAY,
} from "./support/app";
import { PHONE_TIME_ZONE } from "./support/phone";

const DIARY = generateDemoDiary({
  endDate: TODAY,
  dayCount: 45,
  timeZone: PHONE_TIME_ZONE,
  entriesPerDay: 6,
  customFoodCount: 2,
});

async function openRoute(path: string, tier: Tier = "paid"): Promise<void> {
  await storeAccount(DIARY, tier);
  await launchApp();
  await navigateTo(path);
}

function listNativeHeaders() {
  return screen.UNSAFE_root.findAll((node) => String(node.type) === "RNSScreenStackHeaderConfig")
    .map(({ props }) => props)
    .filter(({ hidden }) => !hidden);
}

async function expectText(text: string | RegExp): Promise<void> {
  // iOS draws a screen's title in the native header, where it is a prop and not a text element.
  const isNativeTitle = listNativeHeaders().some(({ title }) => title === text);
  if (!isNativeTitle) expect(await screen.findAllByText(text)).not.toHaveLength(0);
}

describe("before the diary", () => {
  test("a new install shows Welcome with the platform's sign-in", async () => {
    await launchApp();
    await expectText("Create account");
    expect(screen.queryAllByText(/with Google/)).toHaveLength(Platform.OS === "android" ? 1 : 0);
  });

  test("class names resolve to native styles", async () => {
    await launchApp();
    const style = StyleSheet.flatten(screen.getByText("Create account").props.style);
    expect(style).toMatchObject({
      fontFamily: fontFamilies.semibold,
      fontSize: 15,
      lineHeight: 20,
    });
  });

  test("a first sync without a connection offers a retry", async () => {
    await storeSession();
    await launchApp();
    await expectText("Try again");
  });

  test("onboarding suggests goals", async () => {
    await storeAccount([]);
    await launchApp();
    await selectSegment("Male");
    fillFields({
      "Birth year": "1994",
      "Height (cm)": "180",
      "Current weight (kg)": "80",
      "Target weight (kg)": "75",
    });
    await pressButton("Continue");
    await expectText(/medical advice/);
  });
});

describe("routes", () => {
  test.each<[string, Tier, string | RegExp]>([
    ["/", "free", "Breakfast"],
    ["/progress", "free", "Protein by meal"],
    ["/progress", "paid", /kcal a day/],
    ["/check-in", "paid", /medical advice/],
    ["/sources", "free", /^Mifflin, St Jeor/],
    ["/weigh-ins", "paid", "Weigh-ins"],
    ["/reports", "free", "Full report card"],
    ["/reports", "paid", /^Goal hit on/],
    ["/foods", "free", "New food"],
    ["/close-gap", "free", "Close the gap"],
    ["/pick-day", "free", "January 2027"],
    ["/copy-meal?meal=breakfast", "free", "Copy to"],
    ["/copy-day", "free", "Copy to"],
    ["/weigh-in", "free", "Save"],
    ["/custom-food", "free", "Save food"],
    ["/saved-meal", "free", "Save meal"],
    ["/saved-meal?kind=recipe", "free", "It makes"],
    ["/paywall", "free", "About €2.00 a month"],
    ["/paywall", "paid", "Everything is unlocked"],
    ["/settings", "free", "At a glance"],
    ["/settings/goals", "free", "Daily goals"],
    ["/settings/plan", "free", "How we get there"],
    ["/settings/profile", "free", "Birth year"],
    ["/settings/password", "free", "Current password"],
    ["/settings/sync", "free", "Sync now"],
    ["/settings/about", "free", "Food data"],
    ["/delete-account", "free", "Delete everything"],
    ["/nowhere", "free", "Open Wheypoint"],
  ])("%s renders on the %s tier", async (path, tier, expectedText) => {
    await openRoute(path, tier);
    await expectText(expectedText);
  });
});

test.each([
  ["/", "Today", true],
  ["/settings", "Settings", false],
  ["/paywall", "Wheypoint Pro", false],
])("%s has a native header only on iOS", async (path, title, isLarge) => {
  await openRoute(path);
  const topHeader = listNativeHeaders().at(-1);
  expect(topHeader && { title: topHeader.title, isLarge: Boolean(topHeader.largeTitle) }).toEqual(
    Platform.OS === "ios" ? { title, isLarge } : undefined,
  );
});

describe("flows", () => {
  test("a search result opens Portion", async () => {
    await openRoute("/add");
    fireEvent.changeText(screen.getByLabelText("Search foods"), "crème fraîche");
    await pressButton(/^Change amount of .*(cream|crème)/i);
    await expectText(/^Per 100 g/);
  });

  test.each([
    ["Scan", "Type the barcode"],
    ["Meals", "Create a meal"],
  ])("Add Food shows its %s tab", async (tab, expectedText) => {
    await openRoute("/add");
    await selectSegment(tab);
    await expectText(expectedText);
  });

  test("an entry opens its editor", async () => {
    await openRoute("/");
    await pressButton(/^Edit /);
    await expectText("Delete");
  });

  test("the meal editor opens its food and amount sheets", async () => {
    await openRoute("/saved-meal");
    await pressButton("Add food");
    await pressButton(/^Change amount of/);
    await expectText(/^Per 100 g/);
  });

  test.each(["Month", "Quarter"])("Reports shows the %s", async (period) => {
    await openRoute("/reports");
    await selectSegment(period);
    await expectText(/^Goal hit on \d+ of [78] days/);
  });
});
