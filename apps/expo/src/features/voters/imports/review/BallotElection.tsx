// The election that a ballot file's ballots go to.
import type { ReactElement } from "react";
import { useState } from "react";
import { useQuery } from "@tanstack/react-query";

import { Select } from "~/components/ui";
import { trpc } from "~/lib/api";
import type { Review } from "./use-review";

interface BallotElectionProps {
  election: NonNullable<Review["election"]>;
  onChoose: (id: string | undefined) => void;
}

export function BallotElection({
  election,
  onChoose,
}: BallotElectionProps): ReactElement {
  const { data } = useQuery(trpc.elections.list.queryOptions());
  const [proposed] = useState(election);
  const options = [
    ...(proposed.id ? [] : [{ value: "", label: `${proposed.name} (new)` }]),
    ...(data?.elections ?? []).map(({ id, name }) => ({
      value: id,
      label: name,
    })),
  ];
  return (
    <Select
      label="Election"
      options={options}
      value={election.id ?? ""}
      onChange={(id) => onChoose(id || undefined)}
    />
  );
}
