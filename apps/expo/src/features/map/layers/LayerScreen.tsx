import type { ReactElement } from "react";
import { useMutation, useQuery } from "@tanstack/react-query";
import { router, useLocalSearchParams } from "expo-router";

import { counted } from "@field/rules/platform/wording";
import type { Layer, LayerReport } from "@field/validators/map/layers";
import { MAP_LIMITS } from "@field/validators/map/map-options";

import {
  Banner,
  Button,
  Card,
  confirm,
  goBack,
  promptName,
  QueryView,
  Row,
  Screen,
  Section,
  toastError,
} from "~/components/ui";
import { refetchVoters } from "~/features/voters/records";
import { api, trpc } from "~/lib/api";
import { PastResults } from "../results";
import { LayerChoices } from "./LayerChoices";
import { PlacementReport } from "./PlacementReport";

function rename({ id, name }: Layer) {
  return promptName({
    title: "Rename layer",
    label: "Layer name",
    initial: name,
    maxLength: MAP_LIMITS.nameLength,
    save: (next) =>
      api.layers.update.mutate({ id, name: next }).then(refetchVoters),
  });
}

async function remove({ id, name, fieldKey }: Layer) {
  const agreed = await confirm({
    title: `Delete “${name}”?`,
    message: `${fieldKey ? "The column stays." : "Its past results go too."} Saved lists keep their voters, but a refresh will no longer find anyone in these areas.`,
    confirmLabel: "Delete",
    danger: true,
  });
  if (!agreed) return;
  await (fieldKey
    ? api.layers.fromColumn.mutate({ key: fieldKey, isLayer: false })
    : api.layers.remove.mutate({ id }));
  goBack("/layers");
  await refetchVoters();
}

function Placement({ report }: { report: LayerReport }) {
  const { id } = report.layer;
  const update = useMutation(
    trpc.layers.update.mutationOptions({
      onSuccess: refetchVoters,
      onError: toastError,
    }),
  );
  return (
    <>
      {update.isPending ? (
        <Banner message="Placing voters again…" />
      ) : (
        <PlacementReport report={report} />
      )}
      <LayerChoices
        fields={report.fields}
        choice={report.layer}
        onChange={({ labelField, linkedTo }) =>
          update.mutate({
            id,
            labelField: labelField ?? undefined,
            linkedTo,
          })
        }
      />
    </>
  );
}

export function LayerScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useQuery(trpc.layers.report.queryOptions({ id }));
  const layer = query.data?.layer;
  return (
    <Screen
      compactOnPhone
      title={layer?.name ?? "Layer"}
      subtitle={layer && counted(layer.areaCount, "area")}
      back="/layers"
      footer={
        layer && (
          <Button
            label="Open on the map"
            icon="map"
            onPress={() => router.dismissTo(`/map?layerId=${id}`)}
          />
        )
      }
    >
      <QueryView query={query}>
        {(report) => (
          <>
            {!report.layer.approximate && <Placement report={report} />}
            <Section label="Past results">
              <Card>
                <PastResults layerId={id} />
              </Card>
            </Section>
            <Row wrap>
              {!report.layer.approximate && (
                <Button
                  label="Rename"
                  icon="edit-2"
                  variant="secondary"
                  compact
                  onPress={() => rename(report.layer)}
                />
              )}
              {(!report.layer.approximate || report.layer.fieldKey) && (
                <Button
                  label="Delete layer"
                  icon="trash-2"
                  variant="danger"
                  compact
                  onPress={() => remove(report.layer).catch(toastError)}
                />
              )}
            </Row>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
