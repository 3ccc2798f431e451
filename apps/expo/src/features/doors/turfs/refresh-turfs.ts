import { queryClient, trpc } from "~/lib/api";

export async function refreshTurfs(): Promise<void> {
  await Promise.all([
    queryClient.invalidateQueries(trpc.turfs.pathFilter()),
    queryClient.invalidateQueries(trpc.assignments.pathFilter()),
  ]);
}
