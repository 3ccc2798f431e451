import type { ReactElement } from "react";
import { useMutation, useQuery } from "@tanstack/react-query";

import type { Layer } from "@field/validators/map/layers";

import { Select } from "~/components/ui";
import { refetchVoters } from "~/features/voters/records";
import { errorMessage, trpc } from "~/lib/api";

/** Offers the kept columns that are not yet layers. */
export function ColumnLayerPicker({
  layers,
}: {
  layers: Layer[];
}): ReactElement | null {
  const { data } = useQuery(trpc.fields.list.queryOptions());
  const add = useMutation(
    trpc.layers.fromColumn.mutationOptions({ onSuccess: refetchVoters }),
  );
  const options = (data?.fields ?? [])
    .filter(
      ({ key, kind }) =>
        kind !== "date" && layers.every(({ fieldKey }) => fieldKey !== key),
    )
    .map(({ key, label }) => ({ value: key, label }));
  if (options.length === 0) return null;
  return (
    <Select
      label="Draw a layer from a column"
      hint="Wards, school zones or any other districts in your voter file."
      placeholder={add.isPending ? "Drawing…" : "Choose a column"}
      error={add.error ? errorMessage(add.error) : undefined}
      disabled={add.isPending}
      options={options}
      value={null}
      onChange={(key) => add.mutate({ key, isLayer: true })}
    />
  );
}
