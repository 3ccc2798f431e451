import type { ReactElement } from "react";
import { router } from "expo-router";

import { counted } from "@field/rules/platform/wording";
import type { LayerList } from "@field/validators/map/layers";

import { Button, Row, Text } from "~/components/ui";
import { MapPanel } from "~/platform/map";
import type { BuilderAreas } from "../use-areas";

interface MapNoticeProps {
  campaign: LayerList;
  areas: BuilderAreas;
  tooManyHouseholds: boolean;
}

function noticeFor({ campaign, areas, tooManyHouseholds }: MapNoticeProps) {
  const addBoundaries = {
    label: "Add boundaries",
    onPress: () => router.push("/layers/new"),
  };
  if (areas.shapes.isError)
    return {
      text: "The boundaries did not load.",
      action: { label: "Try again", onPress: areas.shapes.refetch },
    };
  if (areas.shapes.isLoading) return { text: "Drawing boundaries…" };
  if (areas.zipPoints)
    return {
      text: `${counted(campaign.zipOnlyVoters, "voter")} placed only by ZIP area.`,
      action: {
        label: "Add streets",
        onPress: () => router.navigate("/import"),
      },
    };
  if (!areas.layer)
    return {
      text: tooManyHouseholds
        ? "Zoom in to see every household."
        : "No precincts to tap yet.",
      action: addBoundaries,
    };
  if (tooManyHouseholds) return { text: "Zoom in to see households." };
  if (areas.layer.approximate)
    return { text: "Approximate outlines", action: addBoundaries };
  return undefined;
}

/** The one thing most worth knowing about what the map shows, with what to do about it. */
export function MapNotice(props: MapNoticeProps): ReactElement | null {
  const notice = noticeFor(props);
  if (!notice) return null;
  return (
    <MapPanel
      role="status"
      style={notice.action && { paddingVertical: 0, paddingRight: 0 }}
    >
      <Row gap="xs">
        <Text variant="small" style={{ flexShrink: 1 }}>
          {notice.text}
        </Text>
        {notice.action && (
          <Button
            label={notice.action.label}
            variant="link"
            compact
            onPress={() => notice.action.onPress()}
          />
        )}
      </Row>
    </MapPanel>
  );
}
