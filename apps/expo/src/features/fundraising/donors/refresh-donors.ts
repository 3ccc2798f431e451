import { queryClient, trpc } from "~/lib/api";

/** A change to a donor, a gift or a connection can show on any finance screen. */
export async function refreshDonors(): Promise<void> {
  await Promise.all(
    [trpc.donors, trpc.integrations, trpc.callTime].map((router) =>
      queryClient.invalidateQueries(router.pathFilter()),
    ),
  );
}
