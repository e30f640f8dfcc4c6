import { useMemo } from "react";
import { createAuthApi } from "@/services/api/authApi";
import { createHttpClient } from "@/services/api/httpClient";
import { useServices } from "../contexts";

export function useAuthApi() {
  const { apiUrl } = useServices();
  return useMemo(() => createAuthApi(createHttpClient(apiUrl)), [apiUrl]);
}
