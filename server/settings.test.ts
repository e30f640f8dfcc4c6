import { generateKeyPairSync } from "node:crypto";
import { expect, it } from "vitest";
import { REQUIRED_SETTINGS } from "@/test/server/support/productionServer";
import { parseSettings } from "./settings";

const VALID_SETTINGS = { ...REQUIRED_SETTINGS, DATABASE_URL: "postgres://localhost/wheypoint" };

it.each(Object.keys(VALID_SETTINGS))("has no default for %s", (name) => {
  expect(() => parseSettings({ ...VALID_SETTINGS, [name]: undefined })).toThrow(name);
});

it.each([
  ["SERVER_SECRET", "short"],
  ["DATABASE_URL", "mysql://localhost/wheypoint"],
  ["SMTP_URL", "localhost"],
  ["API_PORT", "70000"],
  ["APPLE_SIGN_IN_PRIVATE_KEY", "not a key"],
])("refuses %s=%s", (name, value) => {
  expect(() => parseSettings({ ...VALID_SETTINGS, [name]: value })).toThrow(name);
});

it("listens on loopback by default", () => {
  expect(parseSettings(VALID_SETTINGS)).toMatchObject({ API_HOST: "127.0.0.1", API_PORT: 4000 });
});

it("requires all Sign in with Apple settings once one is set", () => {
  expect(() => parseSettings({ ...VALID_SETTINGS, APPLE_TEAM_ID: "TEAM" })).toThrow(
    "APPLE_SIGN_IN_PRIVATE_KEY",
  );
});

it("reads a private key whose line breaks are escaped", () => {
  const { privateKey } = generateKeyPairSync("ec", { namedCurve: "P-256" });
  const pem = privateKey.export({ type: "pkcs8", format: "pem" }).toString();
  const settings = parseSettings({
    ...VALID_SETTINGS,
    APPLE_BUNDLE_ID: "app.wheypoint",
    APPLE_TEAM_ID: "TEAM",
    APPLE_SIGN_IN_KEY_ID: "KEY",
    APPLE_SIGN_IN_PRIVATE_KEY: pem.replaceAll("\n", "\\n"),
  });
  expect(settings.APPLE_SIGN_IN_PRIVATE_KEY?.equals(privateKey)).toBe(true);
});
