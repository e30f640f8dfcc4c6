import { PRODUCT_FIXTURES, UNKNOWN_BARCODE } from "@/dev/standIns/productFixtures";
import { test, toggleDevSwitch, typeBarcode } from "../e2e/cameraFixtures";
import { findButton, findField, findSegment, openSearch } from "../support/appActions";
import { captureScreen, scrollDown } from "./captureScreen";

const { proteinBar, doubtfulCalories } = PRODUCT_FIXTURES;

test.use({ allowsNetworkErrors: true });
test.beforeEach(({ signInToNewAccount }) => signInToNewAccount());

test("scanning", async ({ page, showBarcode }) => {
  await toggleDevSwitch(page, "Lookups take 3 s");
  await showBarcode(proteinBar.code);
  await findButton(page, "Scan").click();
  await page.getByText("Looking up…").waitFor();
  await captureScreen(page, "scan-looking-up");
  await findButton(page, "Correct values").waitFor();
  await captureScreen(page, "scan-portion");
  await findButton(page, "Correct values").click();
  await captureScreen(page, "scan-correct-product");
  await findButton(page, "Close").click();
  await findButton(page.getByRole("dialog", { name: "Portion" }), "Close").click();
  await captureScreen(page, "scan-camera");
});

test("scans without a product", async ({ page, context }) => {
  await findButton(page, "Scan").click();
  await findButton(page, "Open settings").waitFor();
  await captureScreen(page, "scan-denied");
  await typeBarcode(page, "123");
  await captureScreen(page, "scan-typed-error");
  for (const [barcode, name] of [
    [UNKNOWN_BARCODE, "scan-not-found"],
    [doubtfulCalories.code, "scan-doubtful"],
  ] as const) {
    await findField(page, "Barcode number").fill(barcode);
    await findButton(page, "Look up").click();
    await captureScreen(page, name);
    await findButton(page, "Close").click();
  }
  await toggleDevSwitch(page, "Lookups fail");
  await findButton(page, "Look up").click();
  await captureScreen(page, "scan-unavailable");
  await context.setOffline(true);
  await captureScreen(page, "scan-offline");
  await findSegment(page, "Search").click();
  await findField(page, "Search foods").fill("ironleaf");
  await captureScreen(page, "products-offline");
  await context.setOffline(false);
  await findButton(page, "Search packaged products").click();
  await captureScreen(page, "products-unavailable");
});

test("a camera that does not start", async ({ page, showBarcode }) => {
  await showBarcode(null);
  await page.evaluate(() => {
    const getUserMedia = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    // The permission request asks for any video, and the viewfinder for the back camera.
    navigator.mediaDevices.getUserMedia = (constraints) =>
      constraints?.video === true
        ? getUserMedia(constraints)
        : Promise.reject(new DOMException("Device in use", "NotReadableError"));
  });
  await findButton(page, "Scan").click();
  await page.getByText("The camera didn’t start").waitFor();
  await captureScreen(page, "scan-camera-failed");
});

test("product search", async ({ page }) => {
  await openSearch(page);
  await findField(page, "Search foods").fill("skyr");
  await captureScreen(page, "products-on-request");
  await findField(page, "Search foods").fill("zzzzqx");
  await findButton(page, "Search packaged products").click();
  await captureScreen(page, "products-no-match");
  await findField(page, "Search foods").fill("protein");
  await findButton(page, "Search packaged products").click();
  await page.getByRole("link", { name: /Open Food Facts/ }).waitFor();
  await scrollDown(page);
  await captureScreen(page, "products-results");
});
