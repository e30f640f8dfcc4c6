import { afterEach, describe, expect, it, vi } from "vitest";
import { createDevicePlatformSignIn } from "@/services/platformSignIn/devicePlatformSignIn";

const { Platform, signInAsync, requestIdToken } = vi.hoisted(() => ({
  Platform: { OS: "" },
  signInAsync: vi.fn(),
  requestIdToken: vi.fn(),
}));

vi.mock("react-native", () => ({ Platform }));
vi.mock("expo", () => ({ requireNativeModule: () => ({ requestIdToken }) }));
vi.mock("expo-apple-authentication", () => ({
  signInAsync,
  AppleAuthenticationScope: { EMAIL: 1 },
}));

afterEach(() => vi.resetAllMocks());

function createSignIn(platform: "ios" | "android", googleWebClientId?: string) {
  Platform.OS = platform;
  const settings = { apiUrl: "https://api.example.test", contactEmail: "contact@example.test" };
  return createDevicePlatformSignIn({ ...settings, googleWebClientId });
}

describe("on iOS", () => {
  const requestIdentity = () => createSignIn("ios")?.requestIdentity("nonce");
  const credential = { identityToken: "token", authorizationCode: "code" };

  it("gives Apple the nonce and asks for the email address alone", async () => {
    signInAsync.mockResolvedValue(credential);
    await requestIdentity();
    expect(signInAsync).toHaveBeenCalledWith({ nonce: "nonce", requestedScopes: [1] });
  });

  it("returns the token with the code that revocation needs", async () => {
    signInAsync.mockResolvedValue({ ...credential, user: "subject" });
    expect(await requestIdentity()).toEqual({ provider: "apple", ...credential });
  });

  it("returns null when the user cancels", async () => {
    signInAsync.mockRejectedValue(Object.assign(new Error(), { code: "ERR_REQUEST_CANCELED" }));
    expect(await requestIdentity()).toBeNull();
  });

  it("rejects on any other failure", async () => {
    const error = Object.assign(new Error(), { code: "ERR_REQUEST_FAILED" });
    signInAsync.mockRejectedValue(error);
    await expect(requestIdentity()).rejects.toBe(error);
  });
});

describe("on Android", () => {
  const requestIdentity = () => createSignIn("android", "client")?.requestIdentity("nonce");

  it("returns Google's token for the web client id and the nonce", async () => {
    requestIdToken.mockResolvedValue("token");
    expect(await requestIdentity()).toEqual({ provider: "google", identityToken: "token" });
    expect(requestIdToken).toHaveBeenCalledWith("client", "nonce");
  });

  it("returns null when the user cancels", async () => {
    requestIdToken.mockResolvedValue(null);
    expect(await requestIdentity()).toBeNull();
  });

  it("is absent without googleWebClientId", () => {
    expect(createSignIn("android")).toBeNull();
  });
});
