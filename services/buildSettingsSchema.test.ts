import { expect, test } from "vitest";
import { parseBuildSettings } from "./buildSettingsSchema";

const contactEmail = "contact@example.com";

test("names each missing variable", () => {
  expect(() => parseBuildSettings({})).toThrow(/API_URL.*\n.*CONTACT_EMAIL/);
});

test("refuses an address without a scheme", () => {
  expect(() => parseBuildSettings({ apiUrl: "localhost:3000", contactEmail })).toThrow("API_URL");
});

test("refuses http in a release build", () => {
  const settings = { apiUrl: "http://api.example.com", contactEmail };
  expect(() => parseBuildSettings(settings, { isRelease: true })).toThrow("an https origin");
});

test("accepts https in a release build", () => {
  const settings = { apiUrl: "https://api.example.com", contactEmail };
  expect(parseBuildSettings(settings, { isRelease: true })).toEqual(settings);
});

test("drops a trailing slash", () => {
  const { apiUrl } = parseBuildSettings({ apiUrl: "http://192.168.1.20:3000/", contactEmail });
  expect(apiUrl).toBe("http://192.168.1.20:3000");
});
