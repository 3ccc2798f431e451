import type { ReactElement } from "react";

import { t } from "@field/rules/platform/translate";
import type { DrawnShape } from "@field/validators/map/filters";

import { Button, IconButton, Row, Text } from "~/components/ui";
import { MapPanel } from "./MapPanel";
import type { ShapeDrawing } from "./use-shape-drawing";

interface DrawingBarProps {
  drawing: ShapeDrawing;
  onFinish: (shape: DrawnShape) => void;
}

/** The controls shown while a shape is being drawn. */
export function DrawingBar({
  drawing,
  onFinish,
}: DrawingBarProps): ReactElement {
  const { corners = [], shape, undoCorner, stop } = drawing;
  const finish = () => {
    if (shape) onFinish(shape);
    stop();
  };
  return (
    <MapPanel pill>
      <Row gap="xs">
        <IconButton
          icon="x"
          label={t("Stop drawing")}
          variant="plain"
          onPress={stop}
        />
        <Text variant="small" role="status" style={{ flexShrink: 1 }}>
          {shape
            ? t("{total} corners", { total: corners.length })
            : t("Tap each corner")}
        </Text>
        <IconButton
          icon="corner-up-left"
          label={t("Remove last corner")}
          variant="plain"
          disabled={corners.length === 0}
          onPress={undoCorner}
        />
        <Button
          label={t("Finish")}
          compact
          disabled={!shape}
          onPress={finish}
        />
      </Row>
    </MapPanel>
  );
}
