import type { ReactElement } from "react";
import { useMutation, useQuery } from "@tanstack/react-query";
import { router, useLocalSearchParams } from "expo-router";

import { counted } from "@field/rules/platform/wording";
import type { Layer } from "@field/validators/map/layers";
import { MAP_LIMITS } from "@field/validators/map/map-options";

import {
  Banner,
  Button,
  confirm,
  goBack,
  promptName,
  QueryView,
  Row,
  Screen,
  toastError,
} from "~/components/ui";
import { refetchVoters } from "~/features/voters/records";
import { api, trpc } from "~/lib/api";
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

async function remove({ id, name }: Layer) {
  const agreed = await confirm({
    title: `Delete “${name}”?`,
    message:
      "Saved lists keep their voters, but a refresh will no longer find anyone in these areas.",
    confirmLabel: "Delete",
    danger: true,
  });
  if (!agreed) return;
  await api.layers.remove.mutate({ id });
  goBack("/layers");
  await refetchVoters();
}

export function LayerScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useQuery(trpc.layers.report.queryOptions({ id }));
  const update = useMutation(
    trpc.layers.update.mutationOptions({
      onSuccess: refetchVoters,
      onError: toastError,
    }),
  );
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
            <Row wrap>
              <Button
                label="Rename"
                icon="edit-2"
                variant="secondary"
                compact
                onPress={() => rename(report.layer)}
              />
              <Button
                label="Delete layer"
                icon="trash-2"
                variant="danger"
                compact
                onPress={() => remove(report.layer).catch(toastError)}
              />
            </Row>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
