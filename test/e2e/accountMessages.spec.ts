import type { Page } from "@playwright/test";
import { withConnection } from "@/server/database/connection";
import { captureScreen } from "../screens/captureScreen";
import {
  expectProtein,
  fillFields,
  findButton,
  findField,
  findSegment,
  openSettings,
  quickAdd,
  submitSignIn,
  waitUntilSynced,
} from "../support/appActions";
import { seedAccount } from "../support/seededAccount";
import { holdRequests } from "../sync/support/browserNetwork";
import { expect, test } from "./fixtures";

test.use({ allowsNetworkErrors: true });

async function endSessions(accountId: string): Promise<void> {
  await withConnection(process.env.E2E_DATABASE_URL!, (client) =>
    client.query("delete from sessions where account_id = $1", [accountId]),
  );
}

async function confirmCode(page: Page, readCode: () => Promise<string>): Promise<void> {
  await findField(page, "Code").waitFor();
  await findField(page, "Code").fill(await readCode());
  await findButton(page, "Confirm").click();
}

test("a deletion after the session ended says that nothing was deleted", async ({
  page,
  signInToNewAccount,
}) => {
  const account = await signInToNewAccount();
  await waitUntilSynced(page);
  await holdRequests(page, "**/v1/sync/**");
  await openSettings(page, /^Delete account/);
  await findButton(page, "Continue").click();
  await findField(page, "Type DELETE to confirm").fill("DELETE");
  await endSessions(account.id);
  await findButton(page, "Delete everything").click();
  await expect(page.getByText("Nothing was deleted")).toBeVisible();
});

test("a relaunch with unsent rows offers the sign-in that sends them", async ({
  page,
  signInToNewAccount,
}) => {
  const account = await signInToNewAccount();
  await waitUntilSynced(page);
  const releaseRequests = await holdRequests(page, "**/v1/**");
  await quickAdd(page, { "Protein (g)": "42" });
  await endSessions(account.id);
  releaseRequests();
  const notice = page.getByText("1 change is waiting on this phone");
  await notice.waitFor();
  await captureScreen(page, "welcome-unsent-changes");

  await page.reload();
  await expect(notice).toBeVisible();
  await findField(page, "Password").fill(account.password);
  await findButton(page, "Sign in").click();
  await expectProtein(page, 42);
});

test("a sign-up with an account's address says that the password is unchanged", async ({
  page,
  stores,
  readMailedCode,
}) => {
  const { email } = await seedAccount(stores);
  await page.goto("/");
  await fillFields(page, { Email: email, Password: "kettlebell-quark-2041" });
  await findButton(page, "Create account").click();
  await confirmCode(page, () => readMailedCode(email));
  await expect(page.getByText("its password hasn’t changed")).toBeVisible();
  await captureScreen(page, "existing-account");
  await findButton(page, "Open my diary").click();
  await expectProtein(page, 0);
});

test("a Google sign-in with another provider's address needs a mailed code", async ({
  page,
  stores,
  readMailedCode,
}) => {
  const { email } = await seedAccount(stores);
  await page.route("**/dev/identity-token", (route, request) =>
    route.continue({ postData: { ...request.postDataJSON(), email, claims: {} } }),
  );
  await page.goto("/");
  await findButton(page, "Continue with Google").click();
  await confirmCode(page, () => readMailedCode(email));
  await expectProtein(page, 0);
});

test("Forgot password? shows progress and blocks other requests on a slow line", async ({
  page,
  stores,
}) => {
  const { email } = await seedAccount(stores);
  const releaseRequests = await holdRequests(page, "**/v1/auth/**");
  const requestedUrls: string[] = [];
  page.on("request", (request) => requestedUrls.push(request.url()));
  await page.goto("/");
  await findSegment(page, "I have an account").click();
  await findField(page, "Email").fill(email);

  await findButton(page, "Forgot password?").click();
  await expect(findButton(page, "Forgot password?")).toHaveAttribute("aria-busy", "true");
  await findButton(page, "Forgot password?").click();
  await expect(findButton(page, "Send me a code")).toBeDisabled();
  releaseRequests();
  await findField(page, "New password").waitFor();
  expect(requestedUrls.filter((url) => url.includes("/v1/auth/"))).toHaveLength(1);
});

test("a first sync that hangs can be left at once", async ({ page, stores }) => {
  await holdRequests(page, "**/v1/sync/bootstrap");
  await page.goto("/");
  await submitSignIn(page, await seedAccount(stores));
  await page.getByText("Fetching your diary…").waitFor();
  await findButton(page, "Sign out").click();
  await expect(findButton(page, "Sign in")).toBeVisible();
});
