// A button that saves a file from the server, and says why if it cannot.
import type { ReactElement } from "react";
import { useMutation } from "@tanstack/react-query";

import { Button, toastError } from "~/components/ui";
import { saveDownload } from "~/platform/files";

interface DownloadButtonProps {
  label: string;
  path: string;
  fileName: string;
  onSaved?: () => unknown;
}

export function DownloadButton({
  label,
  path,
  fileName,
  onSaved,
}: DownloadButtonProps): ReactElement {
  const download = useMutation({
    mutationFn: () => saveDownload(path, fileName),
    onSuccess: onSaved,
    onError: toastError,
  });
  return (
    <Button
      compact
      variant="secondary"
      icon="download"
      label={label}
      busy={download.isPending}
      onPress={() => download.mutate()}
    />
  );
}
