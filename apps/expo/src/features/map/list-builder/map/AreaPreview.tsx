import type { ReactElement } from "react";

import { metricText } from "@field/rules/map/shading-metrics";
import { counted } from "@field/rules/platform/wording";

import { Text } from "~/components/ui";
import { formatCount } from "~/lib/format";
import { MapPanel } from "~/platform/map";
import type { NamedArea } from "../use-areas";
import type { Shading } from "../use-shading";

interface AreaPreviewProps {
  area: NamedArea | undefined;
  shading: Shading | undefined;
}

/** What an area holds, shown on a hover or a long press without selecting it. */
export function AreaPreview({
  area,
  shading,
}: AreaPreviewProps): ReactElement | null {
  if (!area || !shading) return null;
  const { metric, title } = shading;
  const matching = shading.matching[area.id] ?? 0;
  const total = shading.total[area.id] ?? 0;
  const value = shading.values[area.id] ?? null;
  return (
    <MapPanel testID="area-preview" style={{ pointerEvents: "none" }}>
      <Text variant="strong">{area.name}</Text>
      <Text variant="small" tone="muted">
        {matching === total
          ? counted(total, "voter")
          : `${formatCount(matching)} of ${counted(total, "voter")} match`}
      </Text>
      {metric !== "matching" && (
        <Text variant="small" tone="muted">
          {title}: {value === null ? "no data" : metricText(metric, value)}
          {metric === "swing" && value !== null && " points"}
        </Text>
      )}
    </MapPanel>
  );
}
