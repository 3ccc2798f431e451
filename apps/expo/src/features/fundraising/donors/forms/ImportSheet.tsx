// Imports a file of donors and gifts, and says what became of its rows.
import type { ReactElement } from "react";
import { useMutation } from "@tanstack/react-query";

import { counted } from "@field/rules/platform/wording";
import type { DonorImport } from "@field/validators/fundraising/donors";

import { Banner, Button, ListRow, Section, Sheet, Text } from "~/components/ui";
import { errorMessage } from "~/lib/api";
import { uploadFile } from "~/lib/upload-file";
import { pickFile } from "~/platform/files";
import type { PickedFile } from "~/platform/twin-types";
import { refreshDonors } from "../refresh-donors";
import { GiftsToCheck, PastImports } from "./PastImports";

function describe({
  donorsAdded,
  giftsAdded,
  giftsCorrected,
  giftsSkipped,
  ignoredColumns,
}: DonorImport): string {
  const facts = [
    `Added ${counted(donorsAdded, "donor")} and ${counted(giftsAdded, "gift")}.`,
    giftsCorrected > 0 && `Corrected ${counted(giftsCorrected, "gift")}.`,
    giftsSkipped > 0 &&
      `Skipped ${counted(giftsSkipped, "gift")} already on file, removed here or paid to another committee.`,
    ignoredColumns.length > 0 &&
      `Columns not read: ${ignoredColumns.slice(0, 8).join(", ")}${ignoredColumns.length > 8 ? " and more" : ""}.`,
  ];
  return facts.filter(Boolean).join(" ");
}

export function ImportSheet({
  onClose,
}: {
  onClose: () => void;
}): ReactElement {
  const { mutate, reset, data, error, isPending } = useMutation({
    mutationFn: (file: PickedFile) =>
      uploadFile<DonorImport>("/donors/import", file),
    onSettled: refreshDonors,
  });
  const choose = async () => {
    const file = await pickFile([".csv", ".txt", ".tsv", ".xlsx"]);
    if (file) mutate(file);
  };
  return (
    <Sheet
      title="Import donors"
      onClose={onClose}
      footer={
        <Button
          icon="upload"
          label="Choose a file"
          variant={data ? "secondary" : "primary"}
          busy={isPending}
          onPress={choose}
        />
      }
    >
      <Text tone="muted">
        A CSV or Excel file with a row for each donor or gift. It needs a Name
        column, or First name and Last name, and may have Email, Phone, Amount,
        Date and Contact preference. Importing a file again adds nothing twice.
      </Text>
      {error && <Banner tone="error" message={errorMessage(error)} />}
      {data && (
        <Banner
          tone={data.rejected.count ? "caution" : "good"}
          message={describe(data)}
        />
      )}
      <GiftsToCheck />
      {data && data.rejected.count > 0 && (
        <Section label={`${counted(data.rejected.count, "row")} left out`}>
          {data.rejected.rows.map(({ row, reason }, at) => (
            <ListRow key={at} title={`Row ${row}`} subtitle={reason} />
          ))}
        </Section>
      )}
      <PastImports onUndo={reset} />
    </Sheet>
  );
}
