import type { ReactElement } from "react";
import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";

import { counted } from "@field/rules/platform/wording";
import type { Layer } from "@field/validators/map/layers";

import {
  Badge,
  Card,
  Column,
  EmptyState,
  Icon,
  QueryView,
  Row,
  Screen,
  Text,
} from "~/components/ui";
import { trpc } from "~/lib/api";
import { palette } from "~/styles";
import { ColumnLayerPicker } from "./ColumnLayerPicker";

function originOf({ kind, approximate, linkedTo, fieldKey }: Layer): string {
  if (kind === "zip") return "points for voters placed only by ZIP area";
  if (fieldKey) return "drawn from this column of your voter file";
  if (approximate) return `drawn from the ${kind} column of your voter file`;
  return linkedTo
    ? `linked to the voter file's ${linkedTo} column`
    : "voters placed by position";
}

export function LayersScreen(): ReactElement {
  const query = useQuery(trpc.layers.list.queryOptions());
  return (
    <Screen
      title="Map boundaries"
      emphasis="boundaries"
      subtitle="The precincts and districts that you tap on the map."
      back="/lists"
      mainAction={{
        label: "Add boundaries",
        icon: "upload",
        onPress: () => router.push("/layers/new"),
      }}
    >
      <QueryView query={query}>
        {({ layers }) => (
          <Column gap="sm">
            {layers.map((layer) => (
              <Card
                key={layer.id}
                onPress={() => router.push(`/layers/${layer.id}`)}
              >
                <Row gap="md">
                  <Column fill gap="xs">
                    <Text variant="heading">{layer.name}</Text>
                    <Text variant="small" tone="muted">
                      <Text variant="smallStrong">
                        {counted(layer.areaCount, "area")}
                      </Text>{" "}
                      · {originOf(layer)}
                    </Text>
                  </Column>
                  {layer.approximate && (
                    <Badge label="Approximate" tone="caution" />
                  )}
                  <Icon name="chevron-right" color={palette.muted} />
                </Row>
              </Card>
            ))}
            {layers.length === 0 && (
              <EmptyState
                icon="layers"
                title="No boundaries yet"
                message="Add the precinct or district file that your election office publishes."
              />
            )}
            <ColumnLayerPicker layers={layers} />
          </Column>
        )}
      </QueryView>
    </Screen>
  );
}
