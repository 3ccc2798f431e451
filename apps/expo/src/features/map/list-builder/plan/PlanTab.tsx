import type { ReactElement } from "react";
import { useDeferredValue, useMemo, useState } from "react";
import { ScrollView } from "react-native";

import type { MapSelection } from "@field/rules/map/map-selection";
import {
  NOTHING_SELECTED,
  selectionSize,
} from "@field/rules/map/map-selection";
import { counted } from "@field/rules/platform/wording";

import { Column, ListRow, QueryView, Text } from "~/components/ui";
import { useSettled } from "~/lib/use-settled";
import { space } from "~/styles";
import { GoalCard } from "../../goal";
import { PastResultsSheet } from "../../results";
import { changeView, useBuilder } from "../builder-store";
import type { BuilderAreas } from "../use-areas";
import { AreaCard } from "./AreaCard";
import { LatestHere } from "./LatestHere";
import type { TableQuery } from "./use-area-table";
import { useSelectedFigures } from "./use-area-table";

interface PlanProps {
  areas: BuilderAreas;
  table: TableQuery;
}

function WholeRace({ areas: { layer }, table: { data: shown } }: PlanProps) {
  const figures = useSelectedFigures(shown, NOTHING_SELECTED);
  const [showsResults, setShowsResults] = useState(false);
  return (
    <>
      <GoalCard />
      <Column gap="none">
        {shown?.columns.includes("gap") && (
          <ListRow
            icon="trending-down"
            title="Areas furthest behind"
            onPress={() =>
              changeView({
                tab: "areas",
                sort: { by: "gap", descending: true },
              })
            }
          />
        )}
        {layer && layer.kind !== "zip" && (
          <ListRow
            icon="bar-chart-2"
            title="Past results"
            subtitle={shown?.pastName ? null : "Add them to see how areas vote"}
            onPress={() => setShowsResults(true)}
          />
        )}
      </Column>
      {layer && showsResults && (
        <PastResultsSheet
          layer={layer}
          onClose={() => setShowsResults(false)}
        />
      )}
      {shown && figures && (
        <AreaCard title="All areas" figures={figures} shown={shown} />
      )}
    </>
  );
}

function Selected({
  areas,
  table,
  selection,
}: PlanProps & { selection: MapSelection }) {
  const chips = useBuilder((state) => state.chips);
  const figures = useSelectedFigures(table.data, selection);
  const filters = useMemo(
    () => ({ ...chips, ...selection }),
    [chips, selection],
  );
  // Asked for once the taps pause, so that no count waits behind them.
  const isSettled = useSettled(filters) === filters;
  const [first, ...others] = selection.areaIds;
  const name =
    others.length > 0 ? undefined : areas.byId.get(first ?? "")?.name;
  return (
    <>
      {areas.layer && (
        <QueryView query={table}>
          {(shown) =>
            figures ? (
              <AreaCard
                title={name ?? counted(selection.areaIds.length, "area")}
                figures={figures}
                shown={shown}
              />
            ) : (
              <Text variant="small" tone="muted">
                For the goal and other figures, select only areas of{" "}
                {areas.layer?.name}.
              </Text>
            )
          }
        </QueryView>
      )}
      {isSettled && <LatestHere filters={filters} />}
    </>
  );
}

/** The goal and the whole race's figures, or those of the selected areas. */
export function PlanTab(props: PlanProps): ReactElement {
  // Deferred: the request for a tap's count waits for the render that the tap causes.
  const selection = useDeferredValue(
    useBuilder((state) => state.history.present),
  );
  return (
    <ScrollView tabIndex={0}>
      <Column style={{ paddingVertical: space.sm }}>
        {selectionSize(selection) > 0 ? (
          <Selected {...props} selection={selection} />
        ) : (
          <WholeRace {...props} />
        )}
      </Column>
    </ScrollView>
  );
}
