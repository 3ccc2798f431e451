import type { UseQueryResult } from "@tanstack/react-query";
import { useQuery } from "@tanstack/react-query";

import type { Goal } from "@field/validators/map/plan";

import { trpc } from "~/lib/api";
import { useLive } from "~/lib/use-live";

/** All that moves the plan's figures. They follow the same topics, so that they agree. */
export const PLAN_TOPICS = [
  "plan",
  "contests",
  "elections",
  "progress",
  "voids",
] as const;

export function useGoal(): UseQueryResult<Goal, unknown> {
  return useQuery(
    trpc.plan.goal.queryOptions(undefined, useLive(...PLAN_TOPICS)),
  );
}
