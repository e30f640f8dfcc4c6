import { fireEvent, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { KeyboardController } from "react-native-keyboard-controller";
import {
  advanceTime,
  buildOnboardingRecords,
  launchApp,
  navigateTo,
  pressButton,
  storeAccount,
} from "./support/app";

const AMOUNT_LABEL = /^Amount \(/;
const KEYBOARD_CLOSE_MS = 2_000;

beforeEach(async () => {
  await storeAccount(buildOnboardingRecords());
  await launchApp();
  await navigateTo("/add");
  fireEvent.changeText(screen.getByLabelText("Search foods"), "chicken 180g");
});

if (Platform.OS === "ios") {
  test("Portion selects its amount on focus, so that typing replaces it", async () => {
    await pressButton(/^Change amount of/);
    const setSelection = jest.fn();
    fireEvent(screen.getByLabelText(AMOUNT_LABEL), "focus", {
      currentTarget: { setSelection },
      nativeEvent: { target: 1 },
    });
    expect(setSelection).toHaveBeenCalledWith(0, "180".length);
  });
}

if (Platform.OS === "android") {
  test("Portion mounts its input only after the search keyboard has closed", async () => {
    jest.mocked(KeyboardController.isVisible).mockReturnValue(true);
    jest
      .mocked(KeyboardController.dismiss)
      .mockImplementation(() => new Promise((resolve) => setTimeout(resolve, KEYBOARD_CLOSE_MS)));

    await pressButton(/^Change amount of/);
    expect(screen.queryByLabelText(AMOUNT_LABEL)).toBeNull();

    await advanceTime(KEYBOARD_CLOSE_MS);
    expect(screen.getByLabelText(AMOUNT_LABEL)).toBeOnTheScreen();
  });
}
