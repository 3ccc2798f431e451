import type { ReactElement } from "react";
import { useCallback, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { keepPreviousData, useQuery } from "@tanstack/react-query";

import { filterChips } from "@field/rules/map/filter-chips";
import type { Bounds } from "@field/rules/platform/bounds";
import { boundsOf } from "@field/rules/platform/bounds";
import type { ChipId } from "@field/validators/map/filters";
import type { LayerList } from "@field/validators/map/layers";

import {
  Column,
  Row,
  Screen,
  Text,
  useIsSideways,
  useIsWide,
} from "~/components/ui";
import { trpc } from "~/lib/api";
import { useSettled } from "~/lib/use-settled";
import type { MapHandle } from "~/platform/map";
import { palette, space } from "~/styles";
import { changeView, useBuilder, useFilters } from "./builder-store";
import { ChipOptions } from "./filters/ChipOptions";
import { FilterChips } from "./filters/FilterChips";
import { BuilderMap } from "./map/BuilderMap";
import { PaneTabs } from "./pane/PaneTabs";
import { PullUpSheet } from "./pane/PullUpSheet";
import { SaveListButton } from "./pane/SaveListButton";
import { SidePane } from "./pane/SidePane";
import { StartBankButton } from "./pane/StartBankButton";
import { Totals } from "./pane/Totals";
import { useAreaTable } from "./plan/use-area-table";
import { useProgressText } from "./plan/use-progress-text";
import type { NamedArea } from "./use-areas";
import { useAreas } from "./use-areas";
import { useShading } from "./use-shading";

const PANE_WIDTH = 372;
/** A found area is shown with this much of its own size around it, so that its neighbours can be tapped. */
const SURROUNDINGS = 0.75;

function withSurroundings([west, south, east, north]: Bounds): Bounds {
  const margin = Math.max(east - west, north - south, 0.004) * SURROUNDINGS;
  return [west - margin, south - margin, east + margin, north + margin];
}

/** The map, the chips and the pane of figures, arranged for a wide screen or a phone. */
export function ListBuilder({
  campaign,
}: {
  campaign: LayerList & { bounds: Bounds };
}): ReactElement {
  const isWide = useIsWide();
  const Pane = useIsSideways() ? SidePane : PullUpSheet;
  const map = useRef<MapHandle>(null);
  const [openChipId, setOpenChipId] = useState<ChipId>();
  const [optionSearch, setOptionSearch] = useState("");
  const settledSearch = useSettled(optionSearch);
  const tab = useBuilder((state) => state.tab);
  const [raised, setRaised] = useState(false);

  const filters = useFilters();
  const areas = useAreas(campaign.layers);
  const shading = useShading(areas.layer);
  const table = useAreaTable(areas.layer);
  const progress = useProgressText(table.data);
  // Each set of filters has its own cache entry, so a slow reply can never replace a newer one.
  const summary = useQuery(
    trpc.voters.summary.queryOptions(
      {
        filters,
        openChip: openChipId,
        optionSearch: optionSearch && settledSearch,
      },
      { placeholderData: keepPreviousData },
    ),
  );
  const chips = summary.data ? filterChips(filters, summary.data.options) : [];
  const openChip = chips.find(({ id }) => id === openChipId);

  const openPane = (chipId: ChipId | undefined, nextTab = tab) => {
    setOpenChipId(chipId);
    setOptionSearch("");
    changeView({ tab: nextTab });
    setRaised(chipId !== undefined || nextTab === "areas");
  };
  // Stable, so that a reply arriving during a drag does not restart the gesture.
  const raise = useCallback((next: boolean) => {
    setRaised(next);
    if (!next) setOpenChipId(undefined);
  }, []);
  const showArea = ({ geometry }: NamedArea) => {
    if (geometry) map.current?.fitTo(withSurroundings(boundsOf(geometry)));
  };

  const mapView = (
    <BuilderMap
      ref={map}
      campaign={campaign}
      areas={areas}
      shading={shading}
      onFind={() => openPane(undefined, "areas")}
    />
  );
  const chipRow = (
    <FilterChips chips={chips} openId={openChipId} onOpen={openPane} />
  );
  const save = <SaveListButton summary={summary} compact={!isWide} />;
  const startBank = (
    <StartBankButton
      areas={areas}
      disabled={!summary.data?.count}
      compact={!isWide}
    />
  );
  const totals = (
    <Totals
      summary={summary}
      areas={areas}
      action={!isWide && save}
      progress={isWide || raised ? undefined : progress}
      brief={!isWide && !raised}
    />
  );
  const details = openChip ? (
    <ChipOptions
      key={openChip.id}
      chip={openChip}
      search={optionSearch}
      onSearch={setOptionSearch}
      isCounting={summary.isPlaceholderData}
      onClose={() => openPane(undefined)}
    />
  ) : (
    <PaneTabs
      summary={summary.data}
      areas={areas}
      table={table}
      onShowArea={showArea}
    />
  );

  if (!isWide) {
    const header = (
      <Column gap="sm">
        {totals}
        {chipRow}
      </Column>
    );
    return (
      <Screen width="full" scroll={false}>
        <Text level={1} style={styles.unseen}>
          Map
        </Text>
        <Pane behind={mapView} header={header} raised={raised} onRaise={raise}>
          <Column fill gap="sm" style={styles.drawer}>
            {details}
            {!openChip && !!filters.areaIds?.length && startBank}
          </Column>
        </Pane>
      </Screen>
    );
  }
  return (
    <Screen width="full" scroll={false}>
      <Row gap="md" style={styles.bar}>
        <Text variant="heading" level={1} style={styles.title}>
          Map
        </Text>
        <Column fill>{chipRow}</Column>
      </Row>
      <View style={styles.panes}>
        <Column
          gap="sm"
          style={[styles.pane, tab === "areas" && styles.widened]}
        >
          {totals}
          {details}
          <Row wrap>
            <View style={styles.action}>{startBank}</View>
            <View style={styles.action}>{save}</View>
          </Row>
        </Column>
        {mapView}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  bar: {
    alignItems: "flex-start",
    paddingHorizontal: space.md,
    paddingVertical: 12,
    borderBottomWidth: 1,
    borderColor: palette.line,
  },
  title: { paddingTop: space.sm },
  unseen: { position: "absolute", opacity: 0 },
  panes: { flex: 1, flexDirection: "row" },
  drawer: { paddingBottom: space.sm },
  action: { flexGrow: 1 },
  widened: { width: "58%", maxWidth: 980 },
  pane: {
    width: PANE_WIDTH,
    padding: space.md,
    borderRightWidth: 1,
    borderColor: palette.line,
  },
});
