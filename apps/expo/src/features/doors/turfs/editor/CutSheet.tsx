// The name and script of a drawn turf or of a split, and for a split its size.
import type { ReactElement } from "react";
import { useState } from "react";
import { useMutation, useQuery } from "@tanstack/react-query";
import { router } from "expo-router";

import { turfsFor } from "@field/rules/doors/split-turfs";
import { counted } from "@field/rules/platform/wording";
import {
  DEFAULT_DOORS_PER_TURF,
  DOORS_PER_TURF_MESSAGE,
  TURF_LIMITS,
} from "@field/validators/doors/turf-options";
import type { TurfPolygon } from "@field/validators/doors/turfs";

import { Banner, Button, Field, Sheet } from "~/components/ui";
import { api, errorMessage, trpc } from "~/lib/api";
import { mayDiscard } from "~/lib/may-discard";
import { refreshTurfs } from "../refresh-turfs";
import { ScriptChoice } from "../ScriptChoice";
import { OverlapWarning } from "./OverlapWarning";
import { splitList } from "./split-list";

interface CutSheetProps {
  listId: string;
  listName: string;
  doors: number;
  /** Left out for a split. */
  shape: TurfPolygon | undefined;
  onClose: () => void;
}

export function CutSheet({
  listId,
  listName,
  doors,
  shape,
  onClose,
}: CutSheetProps): ReactElement {
  const offeredName = listName.slice(0, TURF_LIMITS.nameLength);
  const [name, setName] = useState(offeredName);
  const [size, setSize] = useState(String(DEFAULT_DOORS_PER_TURF));
  const [chosenScript, setScript] = useState<string | null>();
  const newestScript = useQuery(trpc.scripts.list.queryOptions()).data
    ?.scripts[0];
  const scriptId =
    chosenScript === undefined ? (newestScript?.id ?? null) : chosenScript;
  const overlaps = useQuery(
    trpc.turfs.overlaps.queryOptions({ listId, polygon: shape }, { gcTime: 0 }),
  );
  const doorsPerTurf = Number(size);
  const hasSize =
    Number.isInteger(doorsPerTurf) &&
    doorsPerTurf >= 1 &&
    doorsPerTurf <= TURF_LIMITS.doorsPerTurf;

  const cut = useMutation({
    mutationFn: async () => {
      if (shape) {
        const { id } = await api.turfs.create.mutate({
          listId,
          name,
          scriptId,
          polygon: shape,
        });
        return router.replace(`/turfs/${id}`);
      }
      await splitList({ listId, name, scriptId, doorsPerTurf });
    },
    onSuccess: () => void refreshTurfs(),
  });
  return (
    <Sheet
      title={shape ? "Save this turf" : "Split into turfs"}
      subtitle={`${counted(doors, "door")}`}
      onClose={async () =>
        (await mayDiscard(name !== offeredName)) && onClose()
      }
      footer={
        <>
          {cut.error && (
            <Banner tone="error" message={errorMessage(cut.error)} />
          )}
          <Button
            label={shape ? "Save turf" : "Make turfs"}
            disabled={!name.trim() || !hasSize || overlaps.isLoading}
            busy={cut.isPending}
            onPress={() => cut.mutate()}
          />
        </>
      }
    >
      {overlaps.data && <OverlapWarning {...overlaps.data} />}
      {overlaps.isError && (
        <Banner
          tone="caution"
          message="Other lists' turfs could not be checked for these doors."
          action={{ label: "Try again", onPress: overlaps.refetch }}
        />
      )}
      <Field
        label="Name"
        hint={shape ? undefined : "Each turf gets this name and a number."}
        error={name.trim() ? undefined : "Give the turf a name."}
        maxLength={TURF_LIMITS.nameLength}
        value={name}
        onChangeText={setName}
      />
      {!shape && (
        <Field
          label="Doors per turf"
          inputMode="numeric"
          hint={
            hasSize
              ? `About ${counted(turfsFor(doors, doorsPerTurf), "turf")}. A building is never divided.`
              : undefined
          }
          error={hasSize ? undefined : DOORS_PER_TURF_MESSAGE}
          value={size}
          onChangeText={setSize}
        />
      )}
      <ScriptChoice value={scriptId} onChange={setScript} />
    </Sheet>
  );
}
