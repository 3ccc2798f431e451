// All that the app uses of tRPC. The web bundle is trimmed to these names.
export { createTRPCClient, httpLink, TRPCClientError } from "@trpc/client";
export { createTRPCOptionsProxy } from "@trpc/tanstack-react-query";
