import { availableParallelism } from "node:os";
import { defineConfig } from "@playwright/test";
import { LAUNCH_OPTIONS, PHONE_OPTIONS } from "./test/support/browserOptions";

export default defineConfig({
  projects: [
    { name: "e2e", testDir: "test/e2e" },
    { name: "screens", testDir: "test/screens" },
    {
      name: "small-screens",
      testDir: "test/screens",
      use: { viewport: { width: 320, height: 568 } },
    },
  ],
  globalSetup: require.resolve("./test/e2e/globalSetup"),
  fullyParallel: true,
  workers: Math.max(2, availableParallelism() - 1),
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    ...PHONE_OPTIONS,
    // Without a GPU, animation frames are costly. Tests that need them turn motion back on.
    contextOptions: { reducedMotion: "reduce" },
    launchOptions: LAUNCH_OPTIONS,
    actionTimeout: 30_000,
    screenshot: "only-on-failure",
  },
});
