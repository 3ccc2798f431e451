import type { ReactElement } from "react";
import { useMutation } from "@tanstack/react-query";
import { countBy } from "es-toolkit/array/countBy";

import { counted } from "@field/rules/platform/wording";
import type { AddedResults } from "@field/validators/map/contests";
import type { Layer } from "@field/validators/map/layers";

import {
  Banner,
  Button,
  confirm,
  IconButton,
  ListRow,
  Sheet,
  Text,
  toastError,
} from "~/components/ui";
import { refetchVoters } from "~/features/voters/records";
import { api, errorMessage } from "~/lib/api";
import { formatCount } from "~/lib/format";
import { uploadFile } from "~/lib/upload-file";
import { pickFile } from "~/platform/files";
import type { PickedFile } from "~/platform/twin-types";
import { useContests } from "./use-contests";

const RESULT_FILES = [".csv", ".tsv", ".txt", ".xlsx", ".zip"];
const MOST_LISTED = 60;

function listed(labels: string[]): string {
  const more = labels.length - MOST_LISTED;
  const shown = labels.slice(0, MOST_LISTED).join("; ");
  return more > 0 ? `${shown}; and ${formatCount(more)} more` : shown;
}

async function remove(id: string, source: string) {
  const agreed = await confirm({
    title: `Delete the results “${source}”?`,
    message:
      "A goal that is shared out by them keeps its number, and goes by vote history instead.",
    confirmLabel: "Delete",
    danger: true,
  });
  if (!agreed) return false;
  await api.contests.remove.mutate({ id, source });
  await refetchVoters();
  return true;
}

function Outcome({ contests, unmatched, areasWithout }: AddedResults) {
  return (
    <>
      {contests.length > 0 && (
        <Banner
          tone="good"
          message={`Added ${counted(contests.length, "contest")}. On the map, choose Shading to see them.`}
        />
      )}
      {unmatched.length > 0 && (
        <Banner
          tone="caution"
          title={`No area was found for ${counted(unmatched.length, "precinct")}`}
          message={`These votes are left out: ${listed(unmatched)}.`}
        />
      )}
      {areasWithout.length > 0 && (
        <Banner
          tone="caution"
          title={`The file has nothing for ${counted(areasWithout.length, "area")}`}
          message={`${listed(areasWithout)}.`}
        />
      )}
    </>
  );
}

/** A layer's results files, and the way to add one. */
export function PastResults({ layerId }: { layerId: string }): ReactElement {
  const sources = countBy(useContests(layerId) ?? [], ({ source }) => source);
  const upload = useMutation({
    mutationFn: (file: PickedFile) =>
      uploadFile<AddedResults>(`/layers/${layerId}/results`, file),
    onSuccess: refetchVoters,
  });
  async function chooseFile() {
    const file = await pickFile(RESULT_FILES);
    if (file) upload.mutate(file);
  }
  return (
    <>
      {Object.entries(sources).map(([source, count]) => (
        <ListRow
          key={source}
          icon="bar-chart-2"
          title={source}
          subtitle={counted(count, "contest")}
          trailing={
            <IconButton
              icon="trash-2"
              label={`Delete ${source}`}
              variant="plain"
              onPress={() =>
                remove(layerId, source).then(
                  (isGone) => isGone && upload.reset(),
                  toastError,
                )
              }
            />
          }
        />
      ))}
      <Text variant="small" tone="muted">
        Precinct results as OpenElections publishes them, or with a column for
        each candidate. Put the year in the file's name.
      </Text>
      <Button
        label="Add past results"
        icon="upload"
        variant="secondary"
        compact
        busy={upload.isPending}
        onPress={chooseFile}
      />
      {upload.isError && (
        <Banner
          tone="error"
          title={`${upload.variables.name} was not added`}
          message={errorMessage(upload.error)}
        />
      )}
      {upload.data && <Outcome {...upload.data} />}
    </>
  );
}

export function PastResultsSheet({
  layer,
  onClose,
}: {
  layer: Layer;
  onClose: () => void;
}): ReactElement {
  return (
    <Sheet title="Past results" subtitle={layer.name} onClose={onClose}>
      <PastResults layerId={layer.id} />
    </Sheet>
  );
}
