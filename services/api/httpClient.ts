import axios, { isAxiosError, type AxiosInstance } from "axios";
import { DATABASE_EPOCH_HEADER } from "@/domain/sync/protocol";
import { describeApiError } from "./apiError";

const REQUEST_TIMEOUT_MS = 30_000;

export function createHttpClient(apiUrl: string): AxiosInstance {
  return axios.create({ baseURL: `${apiUrl}/v1`, timeout: REQUEST_TIMEOUT_MS });
}

/** Sends `token` with every request, and calls `onUnauthorized` when the server refuses it. */
export function createAuthorizedHttpClient(
  apiUrl: string,
  token: string,
  onUnauthorized: (databaseEpoch: string | undefined) => Promise<void>,
): AxiosInstance {
  const httpClient = createHttpClient(apiUrl);
  httpClient.defaults.headers.common.Authorization = `Bearer ${token}`;
  httpClient.interceptors.response.use(undefined, async (error: unknown) => {
    // A 401 without the API's error code comes from a proxy, and says nothing about the session.
    if (isAxiosError(error) && describeApiError(error).code === "unauthorized") {
      await onUnauthorized(error.response?.headers[DATABASE_EPOCH_HEADER]);
    }
    throw error;
  });
  return httpClient;
}
