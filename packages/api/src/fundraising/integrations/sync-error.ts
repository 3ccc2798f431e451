import { TRPCError } from "@trpc/server";

/** What a connection shows as its last error. */
export function syncError(error: unknown): string {
  return error instanceof TRPCError
    ? error.message
    : "The sync failed on this server. Sync again.";
}
