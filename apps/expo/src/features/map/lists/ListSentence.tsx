import type { ReactElement } from "react";
import { useQuery } from "@tanstack/react-query";

import { filterSentence } from "@field/rules/map/filter-sentence";
import { joined, MOST_NAMED } from "@field/rules/map/filter-wording";
import { formatCount } from "@field/rules/platform/wording";
import type { Filters } from "@field/validators/map/filters";

import { Column, Text } from "~/components/ui";
import { trpc } from "~/lib/api";

const MOST_LISTED = 30;

/** Who a saved list is for. Areas too many for the sentence are named under it. */
export function ListSentence({
  id,
  filters,
}: {
  id: string;
  filters: Filters;
}): ReactElement | null {
  const options = useQuery(trpc.voters.summary.queryOptions({})).data?.options;
  const areas = useQuery(trpc.lists.areas.queryOptions({ id })).data?.areas;
  if (!options || !areas) return null;
  const names = areas.slice(0, MOST_LISTED).map(({ name }) => name);
  const more = areas.length - names.length;
  return (
    <Column gap="xs">
      <Text>
        {filterSentence(filters, {
          ...options,
          areas: new Map(areas.map((area) => [area.id, area])),
        })}
      </Text>
      {areas.length > MOST_NAMED && (
        <Text variant="small" tone="muted">
          {joined(
            more ? [...names, `${formatCount(more)} more`] : names,
            "and",
          )}
        </Text>
      )}
    </Column>
  );
}
