import { fireEvent, screen } from "@testing-library/react-native";
import type { ReactTestInstance } from "react-test-renderer";
import { generateDemoDiary } from "@/dev/demoDiary";
import {
  advanceTime,
  fillFields,
  launchApp,
  navigateTo,
  pressButton,
  storeAccount,
  TODAY,
} from "./support/app";
import { phone, PHONE_TIME_ZONE } from "./support/phone";

const QUICK_TAP_GAP_MS = 150;
const DELIBERATE_REPEAT_GAP_MS = 350;
const FOOD_ROW = /^Log /;

/** A diary that ends yesterday, so that today offers usual foods. */
const DIARY = generateDemoDiary({ endDate: "2027-01-07", dayCount: 7, timeZone: PHONE_TIME_ZONE });

function findHostParent(element: ReactTestInstance): ReactTestInstance {
  const parent = element.parent!;
  return typeof parent.type === "string" ? parent : findHostParent(parent);
}

/** The test renderer has no hit testing. A blocker covers everything inside its parent view. */
function isCovered(control: ReactTestInstance): boolean {
  return screen
    .queryAllByTestId("touch-blocker", { includeHiddenElements: true })
    .some((blocker) => findHostParent(blocker).findAll((node) => node === control).length > 0);
}

/** Taps a button as a finger does, with no click count, and then waits `gapMs`. */
async function tapButton(
  name: string | RegExp,
  { index = 0, gapMs = QUICK_TAP_GAP_MS } = {},
): Promise<void> {
  const button = screen.getAllByRole("button", { name })[index]!;
  if (!isCovered(button)) fireEvent.press(button);
  await advanceTime(gapMs);
}

async function countTodaysEntries(): Promise<number> {
  await advanceTime();
  const sql = "SELECT total(entry_count) FROM meal_totals WHERE date = ?";
  return phone.sqlDriver.connection.prepare(sql).pluck().get(TODAY) as number;
}

beforeEach(async () => {
  await storeAccount(DIARY);
  await launchApp();
});

test("a double tap on a chip does not log the chip that takes its position", async () => {
  await tapButton(/^Lunch: add (?!Same)/);
  await tapButton(/^Lunch: add (?!Same)/);
  expect(await countTodaysEntries()).toBe(1);
});

test("a double tap that opens a sheet does not press a button in it", async () => {
  await tapButton("Quick add");
  await tapButton("Done");
  expect(screen.getByLabelText("Protein (g)")).toBeOnTheScreen();
});

test("two quick taps on a stepper both count", async () => {
  await navigateTo("/weigh-in");
  await tapButton("Previous day");
  await tapButton("Previous day");
  await tapButton("Next day");
  expect(screen.getByRole("button", { name: "Next day" })).toBeEnabled();
});

describe("in Add Food", () => {
  beforeEach(() => navigateTo("/add"));

  test("a double tap on a row logs once", async () => {
    await tapButton(FOOD_ROW);
    await tapButton(FOOD_ROW);
    expect(await countTodaysEntries()).toBe(1);
  });

  test("two quick taps on different rows log both", async () => {
    await tapButton(FOOD_ROW);
    await tapButton(FOOD_ROW, { index: 1 });
    expect(await countTodaysEntries()).toBe(2);
  });

  test("a deliberate second tap on a row logs it again", async () => {
    await tapButton(FOOD_ROW, { gapMs: DELIBERATE_REPEAT_GAP_MS });
    await tapButton(FOOD_ROW);
    expect(await countTodaysEntries()).toBe(2);
  });

  test("a double tap on a search result does not log the row that replaces it", async () => {
    fillFields({ "Search foods": "whey" });
    await advanceTime();
    await tapButton(FOOD_ROW);
    await tapButton(FOOD_ROW, { index: 1 });
    expect(await countTodaysEntries()).toBe(1);
  });

  test("a double tap does not press the Undo that appears", async () => {
    await tapButton(FOOD_ROW);
    await tapButton("Undo");
    expect(await countTodaysEntries()).toBe(1);
  });

  test("a double tap logs a typed meal once", async () => {
    fillFields({ "Search foods": "200g chicken, 150g rice" });
    await advanceTime();
    const button = screen.getByRole("button", { name: "Add 2 foods" });
    fireEvent.press(button);
    fireEvent.press(button);
    expect(await countTodaysEntries()).toBe(2);
  });

  test("Done works straight after logging", async () => {
    await tapButton(FOOD_ROW);
    await tapButton("Done");
    expect(screen.queryByLabelText("Search foods")).toBeNull();
  });

  test("a double tap on Portion's button does not log the row behind it", async () => {
    await pressButton(/^Change amount of/);
    await tapButton("Add to Lunch");
    await tapButton(FOOD_ROW);
    expect(await countTodaysEntries()).toBe(1);
  });
});
