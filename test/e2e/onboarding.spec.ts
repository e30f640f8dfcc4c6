import type { Page } from "@playwright/test";
import {
  expectProtein,
  fillFields,
  findButton,
  findEntryRows,
  findField,
  findSegment,
  openSearch,
  openSettings,
  signIn,
  waitForAddFoodToClose,
  waitUntilSynced,
} from "../support/appActions";
import { createUniqueEmail, TEST_PASSWORD } from "../support/seededAccount";
import { expect, test } from "./fixtures";

const METRIC_BODY = {
  "Birth year": "1994",
  "Height (cm)": "180",
  "Current weight (kg)": "82,5",
  "Target weight (kg)": "78",
};

async function signUp(page: Page) {
  const credentials = { email: createUniqueEmail(), password: TEST_PASSWORD };
  await page.goto("/");
  await fillFields(page, { Email: credentials.email, Password: credentials.password });
  await findButton(page, "Create account").click();
  await findField(page, "Code").waitFor();
  return credentials;
}

async function submitBody(page: Page, valuesByLabel: Record<string, string>) {
  await findSegment(page, "Male").click();
  await fillFields(page, valuesByLabel);
  await findButton(page, "Continue").click();
}

async function finishWithProteinGoal(page: Page, proteinGoal: string) {
  await findField(page, "Protein goal (g)").fill(proteinGoal);
  await page.getByRole("checkbox").click();
  await findButton(page, "Start logging").click();
}

let credentials: { email: string; password: string };

test.beforeEach(async ({ page, readMailedCode }) => {
  credentials = await signUp(page);
  await expect(page.getByRole("region", { name: "Dev inbox" })).toContainText(/\d{6}/);
  await findField(page, "Code").fill(await readMailedCode(credentials.email));
  await findButton(page, "Confirm").click();
});

test("acceptance 1: a new account sees an empty Today at 0/150", async ({ page }) => {
  await submitBody(page, METRIC_BODY);
  await expect(findField(page, "Protein goal (g)")).toHaveValue("165");
  await expect(page.getByText("All values are estimates and not medical advice.")).toBeVisible();
  await finishWithProteinGoal(page, "150");

  await expect(page.getByText("Nothing logged yet — scan or search to start.")).toBeVisible();
  await expectProtein(page, 0, 150);
});

test("a first entry survives a reload and reaches a second device", async ({
  page,
  openOtherDevice,
}) => {
  await submitBody(page, METRIC_BODY);
  await finishWithProteinGoal(page, "150");
  await openSearch(page);
  await findField(page, "Search foods").fill("chicken breast");
  await findButton(page, /^Log Chicken breast, grilled, 45.2 g protein/).click();
  await findButton(page, "Done").click();
  await waitForAddFoodToClose(page);
  await expectProtein(page, 45);

  await page.reload();
  await expectProtein(page, 45);
  await waitUntilSynced(page);

  const otherDevice = await openOtherDevice();
  await signIn(otherDevice, credentials);
  await expect(findEntryRows(otherDevice, "Chicken breast, grilled")).toBeVisible();
});

test("a value out of range gets a message and the rest of the form is kept", async ({ page }) => {
  await submitBody(page, { ...METRIC_BODY, "Current weight (kg)": "825" });

  await expect(page.getByRole("alert")).toHaveText("Enter 30 to 300 kg");
  await expect(findField(page, "Height (cm)")).toHaveValue("180");
});

test("onboarding does not finish without consent", async ({ page }) => {
  await submitBody(page, METRIC_BODY);
  await findButton(page, "Start logging").click();

  await expect(page.getByRole("alert")).toHaveText("Your diary can’t be stored without this");
});

test("imperial values come back as typed", async ({ page }) => {
  await findSegment(page, "Imperial").click();
  const typedValues = { "Height (ft)": "5", "Inches (in)": "11", "Target weight (lb)": "233" };
  await submitBody(page, { ...typedValues, "Birth year": "1994", "Current weight (lb)": "240" });
  await finishWithProteinGoal(page, "200");
  await openSettings(page, /^Profile/);

  for (const [label, value] of Object.entries(typedValues))
    await expect(findField(page, label)).toHaveValue(value);
});

test("typed goals survive Back, and the others follow the new answers", async ({ page }) => {
  await submitBody(page, METRIC_BODY);
  await findField(page, "Calorie goal (kcal)").fill("2000");
  await findButton(page, "Back").click();
  await findSegment(page, "Imperial").click();
  await findSegment(page, "Metric").click();
  await expect(findField(page, "Height (cm)")).toHaveValue("180");
  await submitBody(page, { "Current weight (kg)": "90" });

  await expect(findField(page, "Calorie goal (kcal)")).toHaveValue("2000");
  await expect(findField(page, "Protein goal (g)")).toHaveValue("180");
  await expect(findField(page, "Carb goal (g)")).toHaveValue("195");
});

test("the plan follows its settings, and macros above the calories are queried", async ({
  page,
}) => {
  await submitBody(page, METRIC_BODY);
  await findField(page, "Protein goal (g)").fill("100");
  await findSegment(page, "Gentle").click();
  await findSegment(page, "1.6 g").click();
  await expect(findField(page, "Protein goal (g)")).toHaveValue("132");
  await expect(page.getByText("−250 kcal")).toBeVisible();

  await findField(page, "Fat goal (g)").fill("300");
  await finishWithProteinGoal(page, "132");
  await expect(page.getByRole("dialog", { name: "These goals don’t add up" })).toBeVisible();
  await findButton(page, "Keep them").click();
  await expectProtein(page, 0, 132);
});

test("the account menu signs out", async ({ page }) => {
  await findButton(page, "Account menu").click();
  await findButton(page, "Sign out").click();

  await expect(findField(page, "Email")).toBeVisible();
});
