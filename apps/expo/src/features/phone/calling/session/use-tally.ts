import { useQuery } from "@tanstack/react-query";

import type { Tally } from "@field/validators/phone/calling";

import { useCaptures } from "~/features/platform/outbox";
import { api } from "~/lib/api";
import { ownTally } from "../sitting/own-tally";

const TEAM_REFRESH_MS = 60_000;

/** The caller's figures, which move with each save, and the team's. Null until the server has answered once. */
export function useTally(id: string): Tally | null {
  const captures = useCaptures("attempt").filter(
    ({ payload, state }) => payload.assignmentId === id && state !== "refused",
  );
  const countedIds = captures
    .filter(({ state }) => state === "synced")
    .map((capture) => capture.id);
  const { data } = useQuery({
    queryKey: ["caller-tally", id, countedIds.at(-1)],
    queryFn: async () => ({
      ...(await api.phone.tally.query({ id })),
      countedIds,
    }),
    placeholderData: (before) => before,
    refetchInterval: TEAM_REFRESH_MS,
    gcTime: 0,
  });
  if (!data) return null;
  const payloads = captures.map(({ payload }) => payload);
  return {
    team: data.team,
    mine: ownTally(data.mine, payloads, data.countedIds),
  };
}
