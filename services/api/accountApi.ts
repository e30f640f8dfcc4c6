import type { AxiosInstance } from "axios";
import type { DeviceToken } from "@/domain/account";

/** The API confirms these calls with 204. A 200 comes from something else, such as a captive portal. */
const EXPECT_NO_CONTENT = { validateStatus: (status: number) => status === 204 };

export function createAccountApi(httpClient: AxiosInstance) {
  return {
    signOut: () => httpClient.post<void>("/auth/sign-out", {}, EXPECT_NO_CONTENT),
    changePassword: (passwords: { currentPassword: string; newPassword: string }) =>
      httpClient.put<void>("/account/password", passwords, EXPECT_NO_CONTENT),
    deleteAccount: () => httpClient.delete<void>("/account", EXPECT_NO_CONTENT),
    saveDeviceToken: (deviceToken: DeviceToken) =>
      httpClient.put<void>("/device-token", deviceToken, EXPECT_NO_CONTENT),
  };
}
