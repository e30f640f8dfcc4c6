import which from "which";

const EXECUTABLE_NAMES = ["chromium", "chromium-browser", "google-chrome"];

/** The path in `CHROMIUM_PATH`, or else the first Chromium executable on `PATH`. */
export function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error(`None of ${EXECUTABLE_NAMES.join(", ")} is on PATH. Set CHROMIUM_PATH.`);
  }
  return executablePath;
}

/** Prefers Chromium's headless shell, which opens a page in a tenth of the time but has no camera. */
export function findHeadlessChromium(): string {
  const shellPath = which.sync("chromium-headless-shell", { nothrow: true });
  return process.env.CHROMIUM_PATH ?? shellPath ?? findChromium();
}
