import type { ReactElement } from "react";
import { useQuery } from "@tanstack/react-query";

import { filterSentence } from "@field/rules/map/filter-sentence";
import type { Filters } from "@field/validators/map/filters";

import { Text } from "~/components/ui";
import { trpc } from "~/lib/api";

/** Who a saved list is for. Its areas are counted, not named, since naming them would load their layers. */
export function ListSentence({
  filters,
}: {
  filters: Filters;
}): ReactElement | null {
  const options = useQuery(trpc.voters.summary.queryOptions({})).data?.options;
  return options ? <Text>{filterSentence(filters, options)}</Text> : null;
}
