import { shownResults } from "@field/rules/map/past-results";
import type { Contest } from "@field/validators/map/contests";
import type { Layer } from "@field/validators/map/layers";

import { useContests } from "../../results";
import { useBuilder } from "../builder-store";

/** Whose past share the table and the shading show. `contests` is undefined while they load. */
export function usePastResults(
  layer: Layer | undefined,
): ReturnType<typeof shownResults> & { contests: Contest[] | undefined } {
  const contests = useContests(layer?.id);
  const result = useBuilder((state) => state.result);
  const earlier = useBuilder((state) => state.earlier);
  return { contests, ...shownResults(contests ?? [], { result, earlier }) };
}
