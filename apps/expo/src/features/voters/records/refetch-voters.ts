import { queryClient, trpc } from "~/lib/api";

/** After a change to a voter, a layer, a list or a tag: each feeds the others' figures. */
export async function refetchVoters(): Promise<void> {
  await Promise.all(
    [trpc.voters, trpc.layers, trpc.lists, trpc.tags].map((part) =>
      queryClient.invalidateQueries(part.pathFilter()),
    ),
  );
}
