import type { ReactElement, Ref } from "react";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import type { Bounds } from "@field/rules/platform/bounds";
import { counted } from "@field/rules/platform/wording";
import type { LayerList } from "@field/validators/map/layers";
import type { HouseholdDot } from "@field/validators/map/search";

import { Sheet } from "~/components/ui";
import { VoterList } from "~/features/voters/records";
import type { MapArea, MapHandle, MapTap, MapView } from "~/platform/map";
import { DrawingBar, FieldMap, useShapeDrawing } from "~/platform/map";
import { select } from "../builder-store";
import type { BuilderAreas } from "../use-areas";
import type { Shading } from "../use-shading";
import { AreaPreview } from "./AreaPreview";
import { areasInView } from "./areas-in-view";
import { LayerSwitch } from "./LayerSwitch";
import { Legend } from "./Legend";
import { MapControls } from "./MapControls";
import { MapNotice } from "./MapNotice";
import { SelectionTools } from "./SelectionTools";
import { useAreaLooks } from "./use-area-looks";
import { useControlRoom } from "./use-control-room";
import { useOutlines } from "./use-outlines";
import { usePins } from "./use-pins";

interface BuilderMapProps {
  ref: Ref<MapHandle>;
  campaign: LayerList & { bounds: Bounds };
  areas: BuilderAreas;
  shading: Shading | undefined;
  onFind: () => void;
}

/** The list builder's map, with the tools that float over it. */
export function BuilderMap({
  ref,
  campaign,
  areas,
  shading,
  onFind,
}: BuilderMapProps): ReactElement {
  const room = useControlRoom();
  const [view, setView] = useState<MapView>();
  const [previewed, setPreviewed] = useState<MapArea>();
  const [household, setHousehold] = useState<HouseholdDot>();
  const drawing = useShapeDrawing();
  const { outlines, selected } = useOutlines(areas, view);
  const { looks, steps } = useAreaLooks(shading);
  const { pins, tooManyHouseholds } = usePins(areas, looks, view);

  function onTap({ at, pin, area }: MapTap) {
    if (drawing.corners) return drawing.addCorner(at);
    if (previewed?.id !== area?.id) setPreviewed(undefined);
    const tapped = pins.find((each) => each === pin)?.household;
    const areaId = (pin ?? area)?.id;
    if (tapped) setHousehold(tapped);
    else if (areaId) select({ type: "toggle", areaId });
  }
  const selectInView = () =>
    view &&
    select({
      type: "add",
      areaIds: areasInView(areas.zipPoints ?? outlines, view.bounds),
    });
  const preview = drawing.corners ? undefined : previewed;

  return (
    <View style={styles.frame}>
      <FieldMap
        ref={ref}
        label="Map of voters. The Areas tab lists the same areas."
        bounds={campaign.bounds}
        insets={room.insets}
        areas={outlines}
        areaLooks={looks}
        selected={selected}
        previewed={preview}
        pins={pins}
        draft={drawing.corners}
        onTap={onTap}
        onPreview={setPreviewed}
        onViewChange={(next) => {
          setView(next);
          setPreviewed(undefined);
        }}
      />
      <MapControls
        room={room}
        layerSwitch={<LayerSwitch areas={areas} />}
        legend={
          areas.layer && (
            <Legend layer={areas.layer} shading={shading} steps={steps} />
          )
        }
        notice={
          <MapNotice
            campaign={campaign}
            areas={areas}
            tooManyHouseholds={tooManyHouseholds}
          />
        }
        isNoticeUrgent={areas.shapes.isError}
        preview={
          preview && (
            <AreaPreview area={areas.byId.get(preview.id)} shading={shading} />
          )
        }
        toolbar={
          <SelectionTools
            onFind={onFind}
            onDraw={drawing.start}
            onSelectInView={selectInView}
          />
        }
        drawingBar={
          drawing.corners && (
            <DrawingBar
              drawing={drawing}
              onFinish={(shape) => select({ type: "draw", shape })}
            />
          )
        }
      />
      {household && (
        <Sheet
          title="At this address"
          subtitle={`${counted(household.ordinals.length, "matching voter")} behind ${counted(household.doors, "door")}`}
          scroll={false}
          onClose={() => setHousehold(undefined)}
        >
          <VoterList
            search={{ ordinals: household.ordinals }}
            onOpen={() => setHousehold(undefined)}
          />
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
});
