import { queryClient, trpc } from "~/lib/api";

export function refreshBlocked(): Promise<void> {
  return queryClient.invalidateQueries(trpc.doNotCall.pathFilter());
}
