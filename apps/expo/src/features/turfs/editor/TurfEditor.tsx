// Cuts a list into turfs: split it by count, or draw one shape.
import type { ReactElement } from "react";
import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";

import { counted } from "@field/rules/wording";
import type { BuildingDot, ListCoverage } from "@field/validators/turfs";

import {
  Button,
  Column,
  goBack,
  IconButton,
  PillSwitch,
  Row,
  Screen,
  Text,
  useIsWide,
} from "~/components/ui";
import { mayDiscard } from "~/lib/may-discard";
import { useShapeDrawing } from "~/platform/map";
import { space } from "~/styles";
import { CoverageNote } from "../CoverageNote";
import { countInside, countUncut } from "./count-dots";
import { CutSheet } from "./CutSheet";
import { EditorMap } from "./EditorMap";

const METHODS = [
  { value: "split", label: "Split by count" },
  { value: "draw", label: "Draw a shape" },
];

interface TurfEditorProps {
  listId: string;
  dots: BuildingDot[];
  coverage: ListCoverage;
}

export function TurfEditor({
  listId,
  dots,
  coverage,
}: TurfEditorProps): ReactElement {
  const isWide = useIsWide();
  const drawing = useShapeDrawing();
  const [isNaming, setNaming] = useState(false);
  const { corners, shape } = drawing;
  const uncut = useMemo(() => countUncut(dots), [dots]);
  const count = corners ? countInside(dots, shape) : uncut;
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
              : !corners && count.doors === 0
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
      <Button
        label="Continue"
        disabled={count.doors === 0}
        onPress={() => setNaming(true)}
      />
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
        <EditorMap dots={dots} drawing={drawing} />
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
  side: { width: 380 },
  controls: { gap: 12, padding: space.md },
});
