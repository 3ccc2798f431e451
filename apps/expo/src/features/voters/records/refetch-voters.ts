import { queryClient, trpc } from "~/lib/api";

/** After a change to a voter, a layer or a list: each of the three feeds the others' figures. */
export async function refetchVoters(): Promise<void> {
  await Promise.all(
    [trpc.voters, trpc.layers, trpc.lists].map((part) =>
      queryClient.invalidateQueries(part.pathFilter()),
    ),
  );
}
