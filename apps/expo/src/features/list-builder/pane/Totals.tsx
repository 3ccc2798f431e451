import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import type { UseQueryResult } from "@tanstack/react-query";

import { filterSentence } from "@field/rules/filter-sentence";
import { counted } from "@field/rules/wording";
import type { VoterSummary } from "@field/validators/voters";

import { Column, QueryView, Row, Text, useIsWide } from "~/components/ui";
import { formatCount } from "~/lib/format";
import { useFilters } from "../builder-store";
import type { BuilderAreas } from "../use-areas";

interface TotalsProps {
  summary: UseQueryResult<VoterSummary, unknown>;
  areas: BuilderAreas;
  action: ReactNode;
}

/** The live count, and the filter that gives it as one sentence. */
export function Totals({ summary, areas, action }: TotalsProps): ReactElement {
  const filters = useFilters();
  const isWide = useIsWide();
  const stale = summary.isPlaceholderData;
  return (
    <QueryView query={summary}>
      {({ count, doors, callableNumbers, options }) => (
        <Column gap="xs">
          <Row spread wrap>
            <Column
              gap="none"
              role="status"
              aria-busy={stale}
              style={stale && styles.stale}
            >
              <Text tone="muted">
                <Text variant="title" testID="live-count">
                  {formatCount(count)}
                </Text>
                {count === 1 ? " voter" : " voters"}
              </Text>
              <Text variant="small" tone="muted">
                {counted(doors, "door")} ·{" "}
                {counted(callableNumbers, "callable number")}
              </Text>
            </Column>
            {action}
          </Row>
          <Text
            variant="small"
            numberOfLines={isWide ? undefined : 3}
            testID="filter-sentence"
          >
            {filterSentence(filters, { ...options, areas: areas.byId })}
          </Text>
          {isWide && !filters.areaIds?.length && !filters.shapes?.length && (
            <Text variant="small" tone="muted">
              Tap areas on the map to choose where.
            </Text>
          )}
        </Column>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  stale: { opacity: 0.7 },
});
