// All that the app uses of tRPC. metro.config.js trims the web bundle to these names.
export { createTRPCClient, httpLink, TRPCClientError } from "@trpc/client";
export { createTRPCOptionsProxy } from "@trpc/tanstack-react-query";
