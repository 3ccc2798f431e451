import { queryClient, trpc } from "~/lib/api";

/** After a change to a voter, a layer, a list, a tag or the plan: each feeds the others' figures. */
export async function refetchVoters(): Promise<void> {
  await Promise.all(
    [
      trpc.voters,
      trpc.layers,
      trpc.lists,
      trpc.tags,
      trpc.plan,
      trpc.contests,
    ].map((part) => queryClient.invalidateQueries(part.pathFilter())),
  );
}
