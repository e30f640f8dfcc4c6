import { execFileSync } from "node:child_process";
import type { Page } from "@playwright/test";
import {
  expectProtein,
  fillFields,
  findButton,
  findField,
  findSegment,
  openSettings,
  quickAdd,
  signIn,
  submitSignIn,
  waitUntilSynced,
} from "../support/appActions";
import { buildQuickEntry, createEntryChange } from "../support/records";
import { getDateDaysAgo, seedAccount } from "../support/seededAccount";
import { blockRequests, reconnectDevice } from "../sync/support/browserNetwork";
import { expect, test } from "./fixtures";

test.use({ allowsNetworkErrors: true });

const NEW_PASSWORD = "kettlebell-quark-2041";

async function requestCode(page: Page, email: string, buttonName: string): Promise<void> {
  await page.goto("/");
  await findSegment(page, "I have an account").click();
  await findField(page, "Email").fill(email);
  await findButton(page, buttonName).click();
  await findField(page, "Code").waitFor();
}

async function expectToNeedNewPassword(device: Page, email: string): Promise<void> {
  await reconnectDevice(device);
  await expect(device.getByText("You’ve been signed out.")).toBeVisible();
  await submitSignIn(device, { email, password: NEW_PASSWORD });
  await expectProtein(device, 0);
}

/** Local storage, and the raw bytes of every file that the origin has stored. */
function dumpDevice(page: Page): Promise<string> {
  return page.evaluate(async () => {
    let contents = JSON.stringify(localStorage);
    const directories = [await navigator.storage.getDirectory()];
    for (const directory of directories) {
      for await (const handle of directory.values()) {
        if (handle.kind === "directory") directories.push(handle);
        else contents += await (await handle.getFile()).text();
      }
    }
    return contents;
  });
}

function dumpServer(): string {
  const args = ["--data-only", process.env.E2E_DATABASE_URL!];
  return execFileSync("pg_dump", args, { encoding: "utf8", maxBuffer: Infinity });
}

test("acceptance 12: a deleted account cannot sign in, and no data remains", async ({
  page,
  signInToNewAccount,
}) => {
  const nameSnapshot = "Entry of a deleted account";
  const account = await signInToNewAccount({
    records: [createEntryChange(buildQuickEntry(getDateDaysAgo(0), { nameSnapshot }))],
  });
  await waitUntilSynced(page);
  const traces = [account.id, account.email, nameSnapshot];
  const findTraces = async () =>
    [dumpServer(), await dumpDevice(page)].map((dump) =>
      traces.filter((trace) => dump.includes(trace)),
    );
  expect(await findTraces()).toEqual([traces, traces]);

  await openSettings(page, /^Delete account/);
  await findButton(page, "Continue").click();
  await findField(page, "Type DELETE to confirm").fill("DELETE");
  await findButton(page, "Delete everything").click();
  await expect(page.getByText("Your account and all its data have been deleted.")).toBeVisible();

  await submitSignIn(page, account);
  await expect(page.getByRole("alert")).toContainText(/That email and password don.t match/);
  expect(await findTraces()).toEqual([[], []]);
});

test.describe("signing in with a mailed code", () => {
  test.beforeEach(async ({ page, stores, readMailedCode }) => {
    const { email } = await seedAccount(stores);
    await requestCode(page, email, "Send me a code");
    await findField(page, "Code").fill(await readMailedCode(email));
    await findButton(page, "Confirm").click();
  });

  test("opens Today", async ({ page }) => {
    await expectProtein(page, 0);
  });

  test("leaves a working Today after going back", async ({ page }) => {
    await expectProtein(page, 0);
    await page.goBack();
    await quickAdd(page, { "Protein (g)": "42" });
    await expectProtein(page, 42);
  });
});

test("a password reset signs the other device out", async ({
  page,
  signInToNewAccount,
  openOtherDevice,
  readMailedCode,
}) => {
  const { email } = await signInToNewAccount();
  const newDevice = await openOtherDevice();
  await requestCode(newDevice, email, "Forgot password?");
  await fillFields(newDevice, { Code: await readMailedCode(email), "New password": NEW_PASSWORD });
  await findButton(newDevice, "Save and sign in").click();

  await expectProtein(newDevice, 0);
  await expectToNeedNewPassword(page, email);
});

test("a password change signs out only the other device", async ({
  page,
  signInToNewAccount,
  openOtherDevice,
}) => {
  const account = await signInToNewAccount();
  const otherDevice = await openOtherDevice();
  await signIn(otherDevice, account);
  await openSettings(page, /^Change password/);
  await fillFields(page, { "Current password": account.password, "New password": NEW_PASSWORD });
  await findButton(page, "Save").click();
  await findButton(page, "Close").click();

  await expectToNeedNewPassword(otherDevice, account.email);
  await quickAdd(page, { "Protein (g)": "42" });
  await waitUntilSynced(page);
});

test("the platform sign-in leads a new account to Onboarding", async ({ page }) => {
  await page.goto("/");
  await findButton(page, "Continue with Google").click();
  await expect(findField(page, "Birth year")).toBeVisible();
});

test("the developer panel signs in to a test login", async ({ page }) => {
  await page.setViewportSize({ width: 1200, height: 900 });
  await page.goto("/");
  await findButton(page, "Create account").waitFor();
  await findButton(page, /^Paid, four months/).click();
  await expect(page.getByRole("img", { name: /^Protein: / })).toBeVisible();
});

test("a refused identity token is reported on Welcome", async ({ page }) => {
  await page.route("**/dev/identity-token", (route, request) =>
    route.continue({ postData: { ...request.postDataJSON(), nonce: "another nonce" } }),
  );
  await page.goto("/");
  await findButton(page, "Continue with Google").click();
  await expect(page.getByRole("alert")).toContainText(/We couldn.t confirm that sign-in/);
});

test.describe("signing out with an unsent entry asks first", () => {
  let account: { email: string; password: string };

  test.beforeEach(async ({ page, signInToNewAccount }) => {
    account = await signInToNewAccount();
    await blockRequests(page, "**/v1/sync/push");
    await quickAdd(page, { "Protein (g)": "42" });
    await openSettings(page, /^Sign out/);
    await expect(page.getByRole("heading", { name: "Lose 1 unsynced change?" })).toBeVisible();
  });

  test("and staying keeps it", async ({ page }) => {
    await findButton(page, "Stay signed in").click();
    await findButton(page, "Close").click();
    await expectProtein(page, 42);
  });

  test("and leaving clears it", async ({ page }) => {
    await findButton(page, "Sign out anyway").click();
    await submitSignIn(page, account);
    await expect(page.getByText("Nothing logged yet")).toBeVisible();
  });
});
