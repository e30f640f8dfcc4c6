import type { Page } from "@playwright/test";
import {
  expectProtein,
  fillFields,
  findButton,
  waitForSheet,
  waitUntilSettled,
} from "../support/appActions";
import { expect, test } from "./fixtures";

/** Logs an entry, and counts the distinct positions that the sheet and the ring are drawn in. */
async function countPositionsWhileLogging(page: Page) {
  const positions = await page.evaluateHandle(() => {
    const seen = { sheet: new Set<number>(), ring: new Set<string>() };
    requestAnimationFrame(function sampleFrame() {
      const top = document
        .querySelector("[role=dialog] [role=heading]")
        ?.getBoundingClientRect().top;
      if (top !== undefined && top < innerHeight) seen.sheet.add(top);
      const arc = document.querySelector("[aria-label^='Protein: '] circle[stroke-dasharray]");
      if (arc) seen.ring.add(getComputedStyle(arc).strokeDashoffset);
      requestAnimationFrame(sampleFrame);
    });
    return seen;
  });

  await findButton(page, "Quick add").click();
  await waitForSheet(page);
  await fillFields(page, { "Protein (g)": "75" });
  await findButton(page, /^Add to /).click();
  await expectProtein(page, 75);
  await waitUntilSettled(page);
  return positions.evaluate(({ sheet, ring }) => ({ sheet: sheet.size, ring: ring.size }));
}

test("with reduced motion, the sheet and the ring jump to their ends", async ({
  page,
  signInToNewAccount,
}) => {
  await page.emulateMedia({ reducedMotion: "reduce" });
  await signInToNewAccount();

  expect(await countPositionsWhileLogging(page)).toEqual({ sheet: 1, ring: 2 });
});
