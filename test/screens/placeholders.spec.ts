import { expect, test } from "../e2e/fixtures";
import { findButton, openTab, waitUntilSynced } from "../support/appActions";
import { captureScreen } from "./captureScreen";

// In a browser, SQLite runs in a worker, so every query passes through `Worker.postMessage`.
test("slow and failed reads", async ({ page, signInToNewAccount }) => {
  await signInToNewAccount();
  await waitUntilSynced(page);
  const sqlite = await page.evaluateHandle(() => {
    const state = { mode: "failing" };
    Worker.prototype.postMessage = new Proxy(Worker.prototype.postMessage, {
      apply(postMessage, worker, parameters) {
        if (state.mode === "failing") throw new Error("disk I/O error");
        if (state.mode === "working") Reflect.apply(postMessage, worker, parameters);
      },
    });
    return state;
  });
  await openTab(page, "Reports");
  await findButton(page, "Try again").waitFor();
  await captureScreen(page, "query-error");

  await sqlite.evaluate((state) => (state.mode = "working"));
  await findButton(page, "Try again").click();
  await expect(page.getByText("No grade yet")).toBeVisible();

  await sqlite.evaluate((state) => (state.mode = "stalled"));
  await openTab(page, "Progress");
  await page.getByRole("progressbar", { name: "Loading" }).waitFor();
  await captureScreen(page, "query-loading");
});
