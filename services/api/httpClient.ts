import axios, { isAxiosError, type AxiosInstance } from "axios";

const REQUEST_TIMEOUT_MS = 30_000;

export function createHttpClient(apiUrl: string): AxiosInstance {
  return axios.create({ baseURL: `${apiUrl}/v1`, timeout: REQUEST_TIMEOUT_MS });
}

/** Sends `token` with every request, and calls `onUnauthorized` when the server refuses it. */
export function createAuthorizedHttpClient(
  apiUrl: string,
  token: string,
  onUnauthorized: () => void,
): AxiosInstance {
  const httpClient = createHttpClient(apiUrl);
  httpClient.defaults.headers.common.Authorization = `Bearer ${token}`;
  httpClient.interceptors.response.use(undefined, (error: unknown) => {
    if (isAxiosError(error) && error.response?.status === 401) onUnauthorized();
    throw error;
  });
  return httpClient;
}
