import type { ReactElement } from "react";
import { useMutation } from "@tanstack/react-query";

import type { LayerPreview } from "@field/validators/map/layers";

import { Banner, Button, EmptyState, Loading, Screen } from "~/components/ui";
import { errorMessage } from "~/lib/api";
import { uploadFile } from "~/lib/upload-file";
import { pickFile } from "~/platform/files";
import type { PickedFile } from "~/platform/twin-types";
import { NewLayerForm } from "./NewLayerForm";

const BOUNDARY_FILES = [
  ".zip",
  ".geojson",
  ".topojson",
  ".json",
  ".kml",
  ".kmz",
  ".gpkg",
];

export function NewLayerScreen(): ReactElement {
  const preview = useMutation({
    mutationFn: (file: PickedFile) =>
      uploadFile<LayerPreview>("/layers/preview", file),
  });
  async function chooseFile() {
    const file = await pickFile(BOUNDARY_FILES);
    if (file) preview.mutate(file);
  }

  if (preview.isSuccess)
    return (
      <NewLayerForm
        file={preview.variables}
        preview={preview.data}
        onChangeFile={chooseFile}
      />
    );
  return (
    <Screen
      title="Add boundaries"
      emphasis="boundaries"
      back="/layers"
      footer={
        <Button
          label="Choose a boundary file"
          icon="upload"
          busy={preview.isPending}
          onPress={chooseFile}
        />
      }
    >
      {preview.isError && (
        <Banner
          tone="error"
          title={`${preview.variables.name} was not added`}
          message={errorMessage(preview.error)}
        />
      )}
      {preview.isPending ? (
        <Loading label={`Reading ${preview.variables.name}`} />
      ) : (
        <EmptyState
          icon="layers"
          title="Use the file as it was published"
          message="A zipped shapefile in any projection, GeoPackage, GeoJSON, Esri JSON, TopoJSON, KML or KMZ. Election offices and county GIS departments offer these."
        />
      )}
    </Screen>
  );
}
