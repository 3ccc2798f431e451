import { QueryClient } from "@tanstack/react-query";

import { errorStatus } from "./errors";

export const queryClient = new QueryClient({
  defaultOptions: {
    // "always": offline, a request should fail and say so, not wait in silence.
    queries: {
      networkMode: "always",
      refetchOnReconnect: true,
      retry: (failures, error) =>
        failures < 1 && (errorStatus(error) ?? 500) >= 500,
    },
    mutations: { networkMode: "always" },
  },
});
