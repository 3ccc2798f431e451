import { queryClient, trpc } from "~/lib/api";

/** After a change to a phone bank: its own screens, and Home. */
export async function refreshBanks(): Promise<void> {
  await Promise.all([
    queryClient.invalidateQueries(trpc.phone.pathFilter()),
    queryClient.invalidateQueries(trpc.assignments.pathFilter()),
  ]);
}
