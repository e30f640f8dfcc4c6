import { once } from "node:events";
import { spawnExpo } from "../spawnExpo";

/** The check never contacts this host, and ignores the developer's own `.env`. */
const BUILD_ENVIRONMENT = {
  API_URL: "https://api.wheypoint.invalid",
  CONTACT_EMAIL: "contact@wheypoint.invalid",
  APPLE_TEAM_ID: "0000000000",
  EXPO_NO_DOTENV: "1",
  CI: "1",
};

export async function runExpo(args: string[], projectDirectory = "."): Promise<void> {
  const expo = spawnExpo(args, {
    cwd: projectDirectory,
    env: BUILD_ENVIRONMENT,
    stdio: ["ignore", "ignore", "inherit"],
  });
  const [exitCode] = await once(expo, "exit");
  if (exitCode !== 0) throw new Error(`expo ${args[0]} exited with code ${exitCode}`);
}
