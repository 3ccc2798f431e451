import type { ReactElement } from "react";
import { useState } from "react";
import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";

import { counted } from "@field/rules/platform/wording";
import type { LayerPreview } from "@field/validators/map/layers";
import { MAP_LIMITS } from "@field/validators/map/map-options";
import type { LayerKind } from "@field/validators/platform/enums";

import {
  Banner,
  Button,
  Card,
  Field,
  FieldFrame,
  ListRow,
  PillSwitch,
  Screen,
} from "~/components/ui";
import { refetchVoters } from "~/features/voters/records";
import { errorMessage } from "~/lib/api";
import { uploadFile } from "~/lib/upload-file";
import type { PickedFile } from "~/platform/twin-types";
import { LayerChoices, proposedChoice } from "./LayerChoices";

interface NewLayerFormProps {
  file: PickedFile;
  preview: LayerPreview;
  onChangeFile: () => void;
}

const KIND_NAMES = { precinct: "Precincts", district: "Districts" };
const KINDS = (["precinct", "district"] as const).map((value) => ({
  value,
  label: KIND_NAMES[value],
}));

export function NewLayerForm({
  file,
  preview,
  onChangeFile,
}: NewLayerFormProps): ReactElement {
  const [choice, setChoice] = useState(
    proposedChoice(preview.fields, preview.labelField),
  );
  const [kind, setKind] = useState<LayerKind>(choice.linkedTo ?? "precinct");
  const [typedName, setTypedName] = useState<string>();
  const name = typedName ?? KIND_NAMES[kind];
  const isNamed = name.trim() !== "";

  const add = useMutation({
    mutationFn: () =>
      uploadFile<{ id: string }>("/layers", file, {
        fields: {
          name,
          kind,
          labelField: choice.labelField ?? undefined,
          linkedTo: choice.linkedTo ?? undefined,
        },
      }),
    onSuccess: ({ id }) => {
      void refetchVoters();
      router.replace(`/layers/${id}`);
    },
  });

  return (
    <Screen
      title="Add boundaries"
      emphasis="boundaries"
      back="/layers"
      footer={
        <>
          {add.error && (
            <Banner tone="error" message={errorMessage(add.error)} />
          )}
          <Button
            label={add.isPending ? "Placing voters" : "Add to the map"}
            disabled={!isNamed}
            busy={add.isPending}
            onPress={() => add.mutate()}
          />
        </>
      }
    >
      <Card>
        <ListRow
          icon="file"
          title={file.name}
          subtitle={counted(preview.areaCount, "area")}
          trailing={
            <Button
              label="Change"
              aria-label="Change file"
              variant="link"
              compact
              onPress={onChangeFile}
            />
          }
        />
      </Card>
      <FieldFrame label="These are">
        <PillSwitch
          label="These are"
          options={KINDS}
          value={kind}
          onChange={setKind}
        />
      </FieldFrame>
      <Field
        label="Layer name"
        value={name}
        maxLength={MAP_LIMITS.nameLength}
        error={isNamed ? undefined : "Enter a name for the layer."}
        onChangeText={setTypedName}
      />
      <LayerChoices
        fields={preview.fields}
        choice={choice}
        onChange={setChoice}
      />
    </Screen>
  );
}
