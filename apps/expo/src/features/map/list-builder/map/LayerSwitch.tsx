import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { router } from "expo-router";

import { Chip, ChipRow, IconButton } from "~/components/ui";
import { MapPanel } from "~/platform/map";
import { showLayer } from "../builder-store";
import type { BuilderAreas } from "../use-areas";

/** Only the shown layer takes taps, so a precinct can be reached inside a selected district. */
export function LayerSwitch({
  areas: { layers, layer },
}: {
  areas: BuilderAreas;
}): ReactElement {
  return (
    <MapPanel pill style={styles.panel}>
      <ChipRow label="Layer" scroll>
        {layers.map(({ id, name }) => (
          <Chip
            key={id}
            role="radio"
            label={name}
            selected={id === layer?.id}
            onPress={() => showLayer(id)}
          />
        ))}
      </ChipRow>
      <IconButton
        icon="layers"
        label="Boundaries"
        variant="plain"
        onPress={() => router.push("/layers")}
      />
    </MapPanel>
  );
}

const styles = StyleSheet.create({
  panel: { flexDirection: "row", flexShrink: 1, overflow: "hidden" },
});
