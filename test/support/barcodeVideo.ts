import { renameSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import type { LaunchOptions } from "@playwright/test";
import bwip from "bwip-js/node";
import { findChromium } from "@/scripts/findChromium";
import { LAUNCH_OPTIONS } from "./browserOptions";

export type Symbology = "ean13" | "ean8" | "upca" | "upce";

const WIDTH = 640;
const HEIGHT = 480;
const MODULE_WIDTH = 3;
const BAR_HEIGHT = 140;
const BAR_LUMA = 16;
const BACKGROUND_LUMA = 190;
const NEUTRAL_CHROMA = 128;

/** A temporary path for this process's video. The file is deleted on exit. */
export function createVideoPath(): string {
  const videoPath = path.join(tmpdir(), `wheypoint-camera-${process.pid}.y4m`);
  process.once("exit", () => rmSync(videoPath, { force: true }));
  return videoPath;
}

/** Launch options under which Chromium's camera plays the video at `videoPath`. */
export function createCameraLaunchOptions(videoPath: string): LaunchOptions {
  return {
    ...LAUNCH_OPTIONS,
    executablePath: findChromium(),
    args: [
      ...(LAUNCH_OPTIONS.args ?? []),
      "--deny-permission-prompts",
      "--use-fake-device-for-media-stream",
      `--use-file-for-fake-video-capture=${videoPath}`,
    ],
  };
}

function renderBarRow(digits: string, symbology: Symbology): Buffer {
  const [symbol] = bwip.raw({ bcid: symbology, text: digits });
  if (!symbol || !("sbs" in symbol)) throw new Error(`${symbology} is not a linear symbology`);
  // `sbs` holds the widths of alternating bars and spaces, in modules.
  return Buffer.concat(
    symbol.sbs.map((moduleCount, index) =>
      Buffer.alloc(moduleCount * MODULE_WIDTH, index % 2 === 0 ? BAR_LUMA : BACKGROUND_LUMA),
    ),
  );
}

/** Writes a one-frame Y4M video of the barcode `digits`, or of an empty scene for `null`. */
export function writeBarcodeVideo(
  videoPath: string,
  digits: string | null,
  symbology: Symbology = "ean13",
): void {
  const lumaPlane = Buffer.alloc(WIDTH * HEIGHT, BACKGROUND_LUMA);
  const barRow = digits === null ? Buffer.alloc(0) : renderBarRow(digits, symbology);
  const left = Math.floor((WIDTH - barRow.length) / 2);
  const top = (HEIGHT - BAR_HEIGHT) / 2;
  for (let row = top; row < top + BAR_HEIGHT; row++) barRow.copy(lumaPlane, row * WIDTH + left);

  const header = Buffer.from(`YUV4MPEG2 W${WIDTH} H${HEIGHT} F5:1 Ip A1:1 C420jpeg\nFRAME\n`);
  const chromaPlanes = Buffer.alloc(lumaPlane.length / 2, NEUTRAL_CHROMA);
  // A running capture keeps the old file open; the next capture opens the new one.
  writeFileSync(`${videoPath}.next`, Buffer.concat([header, lumaPlane, chromaPlanes]));
  renameSync(`${videoPath}.next`, videoPath);
}
