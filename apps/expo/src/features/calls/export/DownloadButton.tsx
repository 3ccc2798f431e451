// Downloads a CSV file, with a spinner meanwhile and a message if it fails.
import type { ReactElement } from "react";
import { useMutation } from "@tanstack/react-query";

import { Button, toast } from "~/components/ui";
import { errorMessage } from "~/lib/api";
import { saveDownload } from "~/platform/files";

interface DownloadButtonProps {
  label: string;
  path: string;
  name: string;
}

export function DownloadButton({
  label,
  path,
  name,
}: DownloadButtonProps): ReactElement {
  const download = useMutation({
    mutationFn: () => saveDownload(path, `${name}.csv`),
    onError: (error) => toast(errorMessage(error), { tone: "error" }),
  });
  return (
    <Button
      compact
      variant="secondary"
      icon="download"
      label={label}
      busy={download.isPending}
      onPress={download.mutate}
    />
  );
}
