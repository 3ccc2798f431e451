import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import type { UseQueryResult } from "@tanstack/react-query";

import { filterSentence } from "@field/rules/map/filter-sentence";
import { counted } from "@field/rules/platform/wording";
import type { VoterSummary } from "@field/validators/map/search";

import { Column, QueryView, Row, Text } from "~/components/ui";
import { formatCount } from "~/lib/format";
import { useFilters } from "../builder-store";
import type { BuilderAreas } from "../use-areas";

interface TotalsProps {
  summary: UseQueryResult<VoterSummary, unknown>;
  areas: BuilderAreas;
  action: ReactNode;
  /** Takes the place of the doors and numbers. */
  progress?: string;
  /** Keeps to a fixed height, so that the map above does not shift with each tap. */
  brief: boolean;
}

/** The live count, and the filter that gives it as one sentence. */
export function Totals({
  summary,
  areas,
  action,
  progress,
  brief,
}: TotalsProps): ReactElement {
  const filters = useFilters();
  const isUntouched = Object.values(filters).every(
    (value) => Array.isArray(value) && value.length === 0,
  );
  const oneLine = brief ? 1 : undefined;
  const stale = summary.isPlaceholderData;
  return (
    <QueryView query={summary}>
      {({ count, doors, callableNumbers, options }) => (
        <Column gap="xs">
          <Column gap="none">
            <Row spread wrap>
              <Text
                tone="muted"
                role="status"
                aria-busy={stale}
                style={stale && styles.stale}
              >
                <Text variant="title" testID="live-count">
                  {formatCount(count)}
                </Text>
                {count === 1 ? " voter" : " voters"}
              </Text>
              {action}
            </Row>
            <Text
              variant="small"
              tone="muted"
              numberOfLines={oneLine}
              style={stale && styles.stale}
            >
              {progress ??
                `${counted(doors, "door")} · ${counted(callableNumbers, "callable number")}`}
            </Text>
          </Column>
          <Column gap="none" style={(brief || !action) && styles.sentence}>
            <Text
              variant="small"
              numberOfLines={brief ? 2 : undefined}
              testID="filter-sentence"
            >
              {filterSentence(filters, { ...options, areas: areas.byId })}
            </Text>
            {isUntouched && (
              <Text variant="small" tone="muted" numberOfLines={oneLine}>
                Tap areas on the map, or choose a filter.
              </Text>
            )}
          </Column>
        </Column>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  sentence: { minHeight: 40 },
  stale: { opacity: 0.7 },
});
