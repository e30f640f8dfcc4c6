import { spawn, type ChildProcess, type SpawnOptions } from "node:child_process";

type ExpoOptions = Omit<SpawnOptions, "env"> & { env?: Record<string, string> };

/** Runs the project's Expo CLI with no network access and no telemetry. */
export function spawnExpo(args: string[], { env, ...options }: ExpoOptions = {}): ChildProcess {
  return spawn(process.execPath, [require.resolve("expo/bin/cli"), ...args], {
    stdio: "inherit",
    // The root app config is read for every build, and its widget plugin warns without a team.
    env: {
      APPLE_TEAM_ID: "UNSIGNED",
      ...process.env,
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      ...env,
    },
    ...options,
  });
}
