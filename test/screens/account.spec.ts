import { test } from "../e2e/fixtures";
import {
  fillFields,
  findButton,
  findField,
  findSegment,
  openSettings,
} from "../support/appActions";
import { createUniqueEmail, TEST_PASSWORD } from "../support/seededAccount";
import { captureScreen, scrollDown } from "./captureScreen";

test("sign-up and onboarding", async ({ page, readMailedCode }) => {
  const email = createUniqueEmail();
  await page.goto("/");
  await findButton(page, "Create account").waitFor();
  await captureScreen(page, "welcome");
  await findSegment(page, "I have an account").click();
  await findButton(page, "Sign in").click();
  await captureScreen(page, "welcome-sign-in-errors");

  await findSegment(page, "I’m new").click();
  await fillFields(page, { Email: email, Password: TEST_PASSWORD });
  await findButton(page, "Create account").click();
  await findField(page, "Code").waitFor();
  await captureScreen(page, "confirm-code");

  await findField(page, "Code").fill(await readMailedCode(email));
  await findButton(page, "Confirm").click();
  await fillFields(page, {
    "Birth year": "1994",
    "Height (cm)": "180",
    "Current weight (kg)": "82",
  });
  await findSegment(page, "Imperial").click();
  await findButton(page, "Continue").click();
  await captureScreen(page, "onboarding-body-errors");

  await findSegment(page, "Female").click();
  await findField(page, "Target weight (lb)").fill("170");
  await findButton(page, "Continue").click();
  await captureScreen(page, "onboarding-goals");
});

for (const tier of ["free", "paid"] as const) {
  test(`settings, ${tier}`, async ({ page, signInToNewAccount }) => {
    await signInToNewAccount({ tier });
    await openSettings(page);
    await captureScreen(page, `settings-${tier}`);
    await scrollDown(page);
    await captureScreen(page, `settings-${tier}-end`);
  });
}

test("settings pages", async ({ page, signInToNewAccount }) => {
  await signInToNewAccount();
  await openSettings(page);
  const rowNames = {
    goals: /^Daily goals/,
    profile: /^Profile/,
    sync: /synced/,
    password: /^Change password/,
    about: /^About/,
  };
  for (const [name, rowName] of Object.entries(rowNames)) {
    await findButton(page, rowName).click();
    await captureScreen(page, `settings-${name}`);
    await findButton(page, "Back").click();
  }

  await findButton(page, "Delete account").click();
  await captureScreen(page, "delete-account-dialog");
  await findButton(page, "Continue").click();
  await captureScreen(page, "delete-account");
});

test("an unknown link", async ({ page }) => {
  await page.goto("/nowhere");
  await findButton(page, "Open Wheypoint").waitFor();
  await captureScreen(page, "not-found");
});
