import type { Page } from "@playwright/test";
import { findButton, findField } from "../support/appActions";
import {
  createCameraLaunchOptions,
  createVideoPath,
  writeBarcodeVideo,
  type Symbology,
} from "../support/barcodeVideo";
import { test as base } from "./fixtures";

type CameraFixtures = {
  /** Grants the camera, and sets what it sees from its next start. `null` is an empty scene. */
  showBarcode(digits: string | null, symbology?: Symbology): Promise<void>;
};

export const test = base.extend<CameraFixtures, { videoPath: string }>({
  videoPath: [
    async ({}, provide) => {
      const videoPath = createVideoPath();
      writeBarcodeVideo(videoPath, null);
      await provide(videoPath);
    },
    { scope: "worker" },
  ],

  launchOptions: ({ videoPath }, provide) => provide(createCameraLaunchOptions(videoPath)),

  showBarcode: ({ context, videoPath }, provide) =>
    provide(async (digits, symbology) => {
      writeBarcodeVideo(videoPath, digits, symbology);
      await context.grantPermissions(["camera"]);
    }),
});

/** From the Scan tab: types `text` as the barcode and looks it up. */
export async function typeBarcode(page: Page, text: string): Promise<void> {
  await findButton(page, "Type the barcode").click();
  await findField(page, "Barcode number").fill(text);
  await findButton(page, "Look up").click();
}

/** Toggles a switch of the developer panel, which only a wide window shows. */
export async function toggleDevSwitch(page: Page, name: string): Promise<void> {
  const phoneSize = page.viewportSize()!;
  await page.setViewportSize({ width: 1200, height: phoneSize.height });
  await page.getByRole("switch", { name }).click();
  await page.setViewportSize(phoneSize);
}
