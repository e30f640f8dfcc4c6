import { expect, test, type Page } from "@playwright/test";
import axe from "axe-core";

/** Longer than the ring's and the sheets' animations. */
const ANIMATION_WAIT_MS = 650;

async function findSeriousViolations(page: Page): Promise<string[]> {
  if (await page.evaluate(() => !("axe" in window)))
    await page.addScriptTag({ content: axe.source });
  const { violations } = await page.evaluate<axe.AxeResults>(
    `axe.run({ resultTypes: ["violations"] })`,
  );
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`),
    );
}

/** Saves `screenshots/<size>/<name>.png`, and fails the test on a serious accessibility fault. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  await test.step(name, async () => {
    const { width, height } = page.viewportSize()!;
    await page.waitForTimeout(ANIMATION_WAIT_MS);
    await page.screenshot({ path: `screenshots/${width}x${height}/${name}.png` });
    expect.soft(await findSeriousViolations(page), `axe on ${name}`).toEqual([]);
  });
}

/** Scrolls whatever is under the centre of the screen down by `distance` points. */
export async function scrollDown(page: Page, distance = 10_000): Promise<void> {
  const { width, height } = page.viewportSize()!;
  await page.mouse.move(width / 2, height * 0.6);
  await page.mouse.wheel(0, distance);
}
