import type { AxiosInstance } from "axios";
import type { DeviceToken } from "@/domain/account";

export function createAccountApi(httpClient: AxiosInstance) {
  return {
    signOut: () => httpClient.post<void>("/auth/sign-out", {}),
    changePassword: (passwords: { currentPassword: string; newPassword: string }) =>
      httpClient.put<void>("/account/password", passwords),
    deleteAccount: () => httpClient.delete<void>("/account"),
    saveDeviceToken: (deviceToken: DeviceToken) =>
      httpClient.put<void>("/device-token", deviceToken),
  };
}
