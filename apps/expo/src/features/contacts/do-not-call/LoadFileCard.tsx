// Blocks every number in a file, and says which rows held none.
import type { ReactElement } from "react";
import { useMutation } from "@tanstack/react-query";

import { counted } from "@field/rules/platform/wording";
import type { DoNotCallLoad } from "@field/validators/contacts/do-not-call";

import { Banner, Button, Card, Text } from "~/components/ui";
import { errorMessage } from "~/lib/api";
import { formatCount } from "~/lib/format";
import { uploadFile } from "~/lib/upload-file";
import { pickFile } from "~/platform/files";
import type { PickedFile } from "~/platform/twin-types";
import { refreshBlocked } from "./refresh-blocked";

const ROWS_NAMED = 10;

function describe({
  added,
  alreadyListed,
  columns,
  unreadable: { count, rows },
}: DoNotCallLoad): string {
  const named = `${rows.slice(0, ROWS_NAMED).join(", ")}${count > ROWS_NAMED ? " and more" : ""}`;
  const facts = [
    `Blocked ${counted(added, "number")}.`,
    alreadyListed > 0 && `${formatCount(alreadyListed)} already listed.`,
    columns.length > 0 && `Read from ${columns.join(", ")}.`,
    count > 0 &&
      `No usable number in ${count === 1 ? "row" : "rows"} ${named}.`,
  ];
  return facts.filter(Boolean).join(" ");
}

export function LoadFileCard(): ReactElement {
  const load = useMutation({
    mutationFn: (file: PickedFile) =>
      uploadFile<DoNotCallLoad>("/do-not-call/upload", file),
    onSuccess: refreshBlocked,
  });
  const choose = async () => {
    const file = await pickFile([".csv", ".txt", ".tsv", ".xlsx", ".zip"]);
    if (file) load.mutate(file);
  };
  return (
    <Card>
      <Text variant="small" tone="muted">
        Have a list? Load a CSV, text or Excel file of numbers. It adds to those
        here.
      </Text>
      {load.error && <Banner tone="error" message={errorMessage(load.error)} />}
      {load.data && (
        <Banner
          tone={load.data.unreadable.count > 0 ? "caution" : "good"}
          message={describe(load.data)}
        />
      )}
      <Button
        variant="secondary"
        icon="upload"
        label="Load a file"
        busy={load.isPending}
        onPress={choose}
      />
    </Card>
  );
}
