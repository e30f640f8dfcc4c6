import { act, screen } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { buildQuickEntry, createEntryChange } from "../support/records";
import {
  advanceTime,
  buildOnboardingRecords,
  expectProtein,
  launchApp,
  storeAccount,
  TODAY,
} from "./support/app";

type Drag = { translationX: number; velocityX?: number; endState?: State };

async function dragRow({ translationX, velocityX = 0, endState = State.END }: Drag) {
  act(() =>
    fireGestureHandler(getByGestureTestId("row-swipe"), [
      { state: State.BEGAN, translationX: 0 },
      { state: State.ACTIVE, translationX },
      { state: endState, translationX, velocityX },
    ]),
  );
  await advanceTime();
}

beforeEach(async () => {
  const entry = buildQuickEntry(TODAY, { nameSnapshot: "Shake", proteinG: 60 });
  await storeAccount([...buildOnboardingRecords(), createEntryChange(entry)]);
  await launchApp();
});

test("a swipe left deletes the entry", async () => {
  await dragRow({ translationX: -80 });
  await expectProtein(0);
});

test("a short, fast fling left deletes the entry", async () => {
  await dragRow({ translationX: -30, velocityX: -1000 });
  await expectProtein(0);
});

test("a short, slow drag keeps the entry", async () => {
  await dragRow({ translationX: -30 });
  await expectProtein(60);
});

test("a swipe that the system cancels keeps the entry", async () => {
  await dragRow({ translationX: -80, endState: State.CANCELLED });
  await expectProtein(60);
});

test("a swipe right opens the entry", async () => {
  await dragRow({ translationX: 80 });
  expect(screen.getByLabelText("Protein (g)")).toHaveDisplayValue("60");
});
