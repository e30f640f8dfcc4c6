import { expect, test, type Page } from "@playwright/test";
import axe from "axe-core";
import { waitUntilSettled } from "../support/appActions";

function isClipped(page: Page, node: axe.NodeResult): Promise<boolean> {
  return page
    .locator(String(node.target[0]))
    .evaluate(
      (element) =>
        new Promise<boolean>((resolve) =>
          new IntersectionObserver(([entry]) => resolve(entry.intersectionRatio < 0.99)).observe(
            element,
          ),
        ),
    );
}

async function findSeriousViolations(page: Page): Promise<string[]> {
  if (await page.evaluate(() => !("axe" in window)))
    await page.addScriptTag({ content: axe.source });
  const { violations } = await page.evaluate<axe.AxeResults>(
    `axe.run({ resultTypes: ["violations"] })`,
  );
  const messages: string[] = [];
  for (const { id, impact, nodes } of violations) {
    if (impact !== "serious" && impact !== "critical") continue;
    for (const node of nodes) {
      // axe leaves out the lines that are scrolled off, and the rest then matches no part of the name.
      if (id === "label-content-name-mismatch" && (await isClipped(page, node))) continue;
      messages.push(`${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`);
    }
  }
  return messages;
}

/** Saves `screenshots/<size>/<name>.png`, and fails the test on a serious accessibility fault. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  await test.step(name, async () => {
    const { width, height } = page.viewportSize()!;
    await waitUntilSettled(page);
    await page.screenshot({ path: `screenshots/${width}x${height}/${name}.png` });
    expect.soft(await findSeriousViolations(page), `axe on ${name}`).toEqual([]);
  });
}

/** Scrolls whatever is under the centre of the screen down by `distance` points. */
export async function scrollDown(page: Page, distance = 10_000): Promise<void> {
  const { width, height } = page.viewportSize()!;
  await waitUntilSettled(page);
  await page.mouse.move(width / 2, height * 0.6);
  await page.mouse.wheel(0, distance);
}
