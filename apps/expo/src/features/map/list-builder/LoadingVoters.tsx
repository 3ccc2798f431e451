import type { ReactElement } from "react";
import { useQuery } from "@tanstack/react-query";

import type { Loading as Progress } from "@field/validators/map/search";

import { Column, Loading, ProgressBar, Text } from "~/components/ui";
import { trpc } from "~/lib/api";

const STEPS: Record<Progress["step"], string> = {
  voters: "Loading voters",
  changes: "Catching up on changes",
  areas: "Placing voters in their areas",
};

/** Stands in for the map while the server gets a large campaign's voters ready. */
export function LoadingVoters(): ReactElement {
  const { data } = useQuery(
    trpc.voters.loading.queryOptions(undefined, {
      refetchInterval: 500,
      gcTime: 0,
    }),
  );
  if (!data?.loading) return <Loading />;
  const { step, percent } = data.loading;
  return (
    <Column gap="sm">
      <Text variant="heading">{`${STEPS[step]}: ${percent}%`}</Text>
      <ProgressBar label={STEPS[step]} value={percent} total={100} />
      <Text>The map opens by itself. Volunteers can keep calling.</Text>
    </Column>
  );
}
