import { expect, type Locator, type Page } from "@playwright/test";

export const SEARCH_BUTTON_LABEL = "Add a food or a meal";

const SETTLED_FRAME_COUNT = 10;

export function findButton(scope: Page | Locator, name: string | RegExp): Locator {
  return scope.getByRole("button", { name, exact: true });
}

export function findField(scope: Page | Locator, name: string | RegExp): Locator {
  return scope
    .getByLabel(name, { exact: true })
    .and(scope.locator("input:visible, textarea:visible"));
}

export function findSegment(scope: Page | Locator, name: string): Locator {
  return scope.getByRole("radio", { name, exact: true });
}

/** Today's rows whose entry name starts with `name`. */
export function findEntryRows(page: Page, name = ""): Locator {
  return page
    .getByRole("button")
    .and(page.locator(`[aria-label^=${JSON.stringify(`Edit ${name}`)}]`));
}

export async function expectProtein(page: Page, loggedG: number, goalG = 150): Promise<void> {
  await expect(page.getByRole("img", { name: /^Protein: / })).toHaveAccessibleName(
    `Protein: ${loggedG} of ${goalG} g`,
  );
}

/** Waits for the sheet on top to finish sliding in. */
export async function waitForSheet(page: Page): Promise<void> {
  const heading = page.getByRole("dialog").getByRole("heading").first();
  await expect(heading).toBeInViewport();
  await heading.click({ trial: true });
}

/** Waits until the screen accepts touches and has stopped changing. */
export async function waitUntilSettled(page: Page): Promise<void> {
  await page.evaluate(async (settledFrameCount) => {
    let unchangedFrameCount = 0;
    const observer = new MutationObserver(() => (unchangedFrameCount = 0));
    observer.observe(document.body, {
      attributes: true,
      characterData: true,
      childList: true,
      subtree: true,
    });
    while (
      unchangedFrameCount++ < settledFrameCount ||
      document.querySelector("[data-testid=touch-blocker]")
    ) {
      await new Promise(requestAnimationFrame);
    }
    observer.disconnect();
  }, SETTLED_FRAME_COUNT);
}

export async function submitSignIn(
  page: Page,
  { email, password }: { email: string; password: string },
): Promise<void> {
  await findSegment(page, "I have an account").click();
  await findField(page, "Email").fill(email);
  await findField(page, "Password").fill(password);
  await findButton(page, "Sign in").click();
}

/** Opens the app, signs in and waits for Today. */
export async function signIn(
  page: Page,
  credentials: { email: string; password: string },
): Promise<void> {
  await page.goto("/");
  await submitSignIn(page, credentials);
  await page.getByRole("img", { name: /^Protein: / }).waitFor();
}

export async function openTab(page: Page, title: string): Promise<void> {
  await page.getByRole("tab", { name: title }).click();
}

export async function openSettings(page: Page, rowName?: RegExp): Promise<void> {
  await findButton(page, "Settings").click();
  if (rowName) await findButton(page, rowName).click();
}

/** From Today: opens Add Food on its Search tab, for the current meal. */
export async function openSearch(page: Page): Promise<void> {
  await findButton(page, SEARCH_BUTTON_LABEL).click();
}

export async function waitForAddFoodToClose(page: Page): Promise<void> {
  await expect(page.getByRole("dialog")).toBeHidden();
  // The address changes later than the screen, and a reload before that would reopen the sheet.
  await expect(page).not.toHaveURL(/\/add\b/);
}

/** From Today: fills Quick add's fields, keyed by label, and saves. */
export async function quickAdd(page: Page, valuesByLabel: Record<string, string>): Promise<void> {
  await findButton(page, "Quick add").click();
  await fillFields(page, valuesByLabel);
  await findButton(page, /^Add to /).click();
  await waitForAddFoodToClose(page);
}

export async function fillFields(page: Page, valuesByLabel: Record<string, string>): Promise<void> {
  for (const [label, value] of Object.entries(valuesByLabel))
    await findField(page, label).fill(value);
}

export async function swipeRow(row: Locator, direction: "left" | "right"): Promise<void> {
  await row.hover();
  const box = (await row.boundingBox())!;
  const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
  const { mouse } = row.page();
  await mouse.down();
  await mouse.move(x + (direction === "left" ? -130 : 130), y, { steps: 8 });
  await mouse.up();
}

/** From Today: waits until Settings reports that nothing is left to sync. */
export async function waitUntilSynced(page: Page): Promise<void> {
  await openSettings(page);
  await page.getByText("Everything is synced").waitFor();
  await findButton(page, "Close").click();
}
