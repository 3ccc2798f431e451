// Cuts a list into turfs: split it by count, or draw one shape.
import type { ReactElement } from "react";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useQuery } from "@tanstack/react-query";
import { sumBy } from "es-toolkit/math/sumBy";
import { router } from "expo-router";

import type { Shape } from "@field/rules/platform/bounds";
import { shapeTest } from "@field/rules/platform/point-in-polygon";
import { counted } from "@field/rules/platform/wording";
import type { BuildingDot, ListCoverage } from "@field/validators/doors/turfs";

import {
  Button,
  Column,
  EmptyState,
  goBack,
  IconButton,
  PillSwitch,
  QueryView,
  Row,
  Screen,
  Text,
  useIsWide,
} from "~/components/ui";
import { trpc } from "~/lib/api";
import { mayDiscard } from "~/lib/may-discard";
import { useShapeDrawing } from "~/platform/map";
import { space } from "~/styles";
import { CoverageNote } from "../CoverageNote";
import { CutSheet } from "./CutSheet";
import { EditorMap } from "./EditorMap";
import { JoinTurfsButton } from "./JoinTurfsButton";

interface DotCount {
  doors: number;
  voters: number;
  votersInTurfs: number;
}

/** By the server's own rule, so that the count while drawing is the count that is saved. */
function countInside(dots: BuildingDot[], shape: Shape | undefined): DotCount {
  const isInside = shape && shapeTest(shape);
  const inside = isInside
    ? dots.filter(([lng, lat]) => isInside(lng, lat))
    : [];
  const sum = (column: 2 | 3 | 4) => sumBy(inside, (dot) => dot[column]);
  return { doors: sum(2), voters: sum(3), votersInTurfs: sum(4) };
}

const METHODS = [
  { value: "split", label: "Split by count" },
  { value: "draw", label: "Draw a shape" },
];

interface TurfEditorProps {
  listId: string;
  coverage: ListCoverage;
}

export function TurfEditor({
  listId,
  coverage,
}: TurfEditorProps): ReactElement {
  const isWide = useIsWide();
  const drawing = useShapeDrawing();
  const [isNaming, setNaming] = useState(false);
  const { corners, shape } = drawing;
  // A long list's buildings take a while, and splitting need not wait for them.
  const buildings = useQuery(trpc.turfs.buildings.queryOptions({ listId }));
  const dots = buildings.data?.dots ?? [];
  const count = corners
    ? countInside(dots, shape)
    : {
        doors: coverage.doorsInNoTurf,
        voters: coverage.inNoTurf,
        votersInTurfs: 0,
      };
  const leave = async () => (await mayDiscard(!!shape)) && goBack("/turfs");

  const controls = (
    <Column style={styles.controls}>
      <PillSwitch
        label="How to cut"
        options={METHODS}
        value={corners ? "draw" : "split"}
        onChange={(method) =>
          method === "split" ? drawing.stop() : !corners && drawing.start()
        }
      />
      <Row>
        <Column fill gap="none">
          <Text variant="strong" role="status" testID="turf-count">
            {corners && !shape
              ? "Tap the map at each corner"
              : !corners && count.voters === 0
                ? "Nothing is left to split. Draw a shape instead."
                : `${counted(count.doors, "door")} · ${counted(count.voters, "voter")}`}
          </Text>
          {corners && count.votersInTurfs > 0 ? (
            <Text variant="small" tone="caution">
              {counted(count.votersInTurfs, "voter is", "voters are")} in
              another turf already (gray dots).
            </Text>
          ) : (
            <CoverageNote {...coverage} />
          )}
        </Column>
        {corners && (
          <IconButton
            icon="corner-up-left"
            label="Remove last corner"
            disabled={corners.length === 0}
            onPress={drawing.undoCorner}
          />
        )}
      </Row>
      {count.doors === 0 && count.voters > 0 ? (
        <JoinTurfsButton listId={listId} />
      ) : (
        <Button
          label="Continue"
          disabled={count.doors === 0 || buildings.isLoadingError}
          onPress={() => setNaming(true)}
        />
      )}
    </Column>
  );
  return (
    <Screen
      compact
      width="full"
      scroll={false}
      title={`New turf: ${coverage.name}`}
      back={leave}
    >
      <View style={[styles.body, isWide && styles.beside]}>
        {dots.length ? (
          <EditorMap dots={dots} drawing={drawing} />
        ) : (
          <View style={styles.noMap}>
            <QueryView query={buildings}>
              {() => (
                <EmptyState
                  icon="map-pin"
                  title="This list has no doors"
                  message="Voters placed by ZIP area only cannot be knocked. Load your county's streets under Import, or choose another list."
                  action={{
                    label: "Choose another list",
                    onPress: () => router.replace("/turfs/new"),
                  }}
                />
              )}
            </QueryView>
          </View>
        )}
        <View style={isWide && styles.side}>{controls}</View>
      </View>
      {isNaming && (
        <CutSheet
          listId={listId}
          listName={coverage.name}
          doors={count.doors}
          shape={shape}
          onClose={() => setNaming(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  beside: { flexDirection: "row" },
  noMap: { flex: 1, justifyContent: "center", padding: space.md },
  side: { width: 380 },
  controls: { gap: 12, padding: space.md },
});
