// A phone bank's calls as a spreadsheet, or shaped for VAN.
import type { ReactElement } from "react";
import { useState } from "react";

import { DownloadButton } from "~/components/DownloadButton";
import { PillSwitch, Sheet, Text } from "~/components/ui";
import { VanExport } from "./VanExport";

const FORMATS = [
  { value: "plain", label: "Spreadsheet" },
  { value: "van", label: "For VAN" },
];

interface ExportSheetProps {
  id: string;
  name: string;
  onClose: () => void;
}

export function ExportSheet({
  id,
  name,
  onClose,
}: ExportSheetProps): ReactElement {
  const [format, setFormat] = useState("plain");
  return (
    <Sheet title="Export calls" subtitle={name} onClose={onClose}>
      <PillSwitch
        label="Format"
        options={FORMATS}
        value={format}
        onChange={setFormat}
      />
      {format === "van" ? (
        <VanExport id={id} name={name} />
      ) : (
        <>
          <Text tone="muted">
            One row for each call, with its outcome, answers and notes. Calls
            that were undone are left out.
          </Text>
          <DownloadButton
            label="Download CSV"
            path={`/phone-assignments/${id}/export`}
            fileName={`${name} calls.csv`}
          />
        </>
      )}
    </Sheet>
  );
}
