import type { Page } from "@playwright/test";
import type { FileContent } from "../import/exportFiles";
import { findButton } from "./appActions";

/** Chooses files on the first step of Import. */
export async function chooseImportFiles(
  page: Page,
  contentsByName: Record<string, FileContent>,
): Promise<void> {
  const fileChooser = page.waitForEvent("filechooser");
  await findButton(page, "Choose files").click();
  const files = Object.entries(contentsByName).map(([name, content]) => ({
    name,
    mimeType: "application/octet-stream",
    buffer: Buffer.from(content),
  }));
  await (await fileChooser).setFiles(files);
}
