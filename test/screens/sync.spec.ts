import { withConnection } from "@/server/database/connection";
import { MAX_ACCOUNT_BYTES } from "@/server/sync/recordStore";
import { test } from "../e2e/fixtures";
import {
  findButton,
  findField,
  findSegment,
  openSettings,
  quickAdd,
  submitSignIn,
} from "../support/appActions";
import { LONG_FOOD_NAME } from "../support/records";
import { seedAccount } from "../support/seededAccount";
import {
  blockRequests,
  corruptPushes,
  holdRequests,
  LATER_PULL_PAGES,
  reconnectDevice,
} from "../sync/support/browserNetwork";
import { createLongHistory } from "../sync/support/longHistory";
import { captureScreen, scrollDown } from "./captureScreen";

test.use({ allowsNetworkErrors: true });

test("a new device", async ({ page, stores }) => {
  const account = await seedAccount(stores, { records: createLongHistory() });
  await holdRequests(page, LATER_PULL_PAGES);
  const releaseBootstrap = await holdRequests(page, "**/v1/sync/bootstrap");
  await page.goto("/");
  await submitSignIn(page, account);
  await page.getByText("Fetching your diary…").waitFor();
  await captureScreen(page, "first-sync");

  releaseBootstrap();
  await page.getByRole("progressbar", { name: "Fetching your history" }).waitFor();
  await captureScreen(page, "sync-history-progress");
});

test("a new device without a connection", async ({ page, stores }) => {
  await blockRequests(page, "**/v1/sync/**");
  await page.goto("/");
  await submitSignIn(page, await seedAccount(stores));
  await findButton(page, "Try again").waitFor();
  await captureScreen(page, "first-sync-failed");
});

test("unsent entries", async ({ page, context, signInToNewAccount }) => {
  await signInToNewAccount();
  await corruptPushes(page);
  await quickAdd(page, { "Protein (g)": "42", Name: LONG_FOOD_NAME });
  await findButton(page, "Review").waitFor();
  await captureScreen(page, "sync-failed-notice");
  await openSettings(page, /failed to sync/);
  await captureScreen(page, "sync-failed-row");

  await context.setOffline(true);
  await findButton(page, "Sync now").click();
  await captureScreen(page, "sync-offline");
  await findButton(page, "Back").click();
  await findButton(page, /^Sign out/).click();
  await captureScreen(page, "sync-sign-out-dialog");
});

test("a full account", async ({ page, signInToNewAccount }) => {
  const { id } = await signInToNewAccount();
  await withConnection(process.env.E2E_DATABASE_URL!, (client) =>
    client.query("update accounts set stored_bytes = $1 where id = $2", [MAX_ACCOUNT_BYTES, id]),
  );
  await quickAdd(page, { "Protein (g)": "42" });
  await findButton(page, "Review").click();
  await page.getByText("New changes stay on this phone").waitFor();
  await captureScreen(page, "sync-storage-full");
});

test("an ended session", async ({ page, signInToNewAccount }) => {
  await signInToNewAccount();
  await page.route("**/v1/sync/**", (route) =>
    route.continue({ headers: { authorization: "Bearer expired" } }),
  );
  await reconnectDevice(page);
  await page.getByText("You’ve been signed out.").waitFor();
  await captureScreen(page, "welcome-signed-out");
});

test("other ways to sign in", async ({ page, stores }) => {
  await blockRequests(page, "**/v1/auth/nonce");
  await page.goto("/");
  await findButton(page, "Continue with Google").click();
  await page.getByRole("alert").waitFor();
  await scrollDown(page);
  await captureScreen(page, "welcome-platform-error");

  await findSegment(page, "I have an account").click();
  await findField(page, "Email").fill((await seedAccount(stores)).email);
  await findButton(page, "Forgot password?").click();
  await findField(page, "New password").waitFor();
  await captureScreen(page, "reset-password");
});
