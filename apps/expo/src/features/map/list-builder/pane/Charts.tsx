import type { ReactElement } from "react";
import { memo } from "react";
import { ScrollView } from "react-native";

import { filterCharts } from "@field/rules/map/filter-charts";
import type { VoterSummary } from "@field/validators/map/search";

import { Column, EmptyState } from "~/components/ui";
import { space } from "~/styles";
import { changeFilters, useBuilder } from "../builder-store";
import { ColumnChart } from "./ColumnChart";

/** Memoized: the request for a tap's count waits for the render that the tap causes. */
export const Charts = memo(function Charts({
  summary,
}: {
  summary: VoterSummary;
}): ReactElement {
  const chips = useBuilder((state) => state.chips);
  return (
    <ScrollView>
      {summary.count === 0 ? (
        <EmptyState
          icon="filter"
          title="No voters match"
          message="Remove a filter, or select more of the map."
        />
      ) : (
        <Column style={{ paddingVertical: space.sm }}>
          {filterCharts(chips, summary).map((chart) => (
            <ColumnChart
              key={chart.title}
              chart={chart}
              onPress={changeFilters}
            />
          ))}
        </Column>
      )}
    </ScrollView>
  );
});
