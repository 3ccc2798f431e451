import { useRef, useState } from "react";
import { useMutation } from "@tanstack/react-query";

import { errorMessage } from "~/lib/api";
import { uploadFile } from "~/lib/upload-file";
import { pickFile } from "~/platform/files";
import type { PickedFile } from "~/platform/twin-types";

export interface Upload {
  pick: () => Promise<void>;
  cancel: () => void;
  /** The file on its way, and how much of it has been sent, from 0 to 1. */
  sending: { name: string; share: number } | null;
  error: string | null;
}

interface UploadOptions<Reply> {
  path: string;
  extensions: string[];
  onDone: (reply: Reply) => unknown;
}

/** Picks a file and streams it to the server, with progress and a way to stop. */
export function useUpload<Reply>({
  path,
  extensions,
  onDone,
}: UploadOptions<Reply>): Upload {
  const [share, setShare] = useState(0);
  const stopper = useRef<AbortController>(null);
  const upload = useMutation({
    mutationFn: (file: PickedFile) => {
      setShare(0);
      stopper.current = new AbortController();
      return uploadFile<Reply>(path, file, {
        onProgress: setShare,
        signal: stopper.current.signal,
      });
    },
    onSuccess: onDone,
  });
  return {
    pick: async () => {
      const file = await pickFile(extensions);
      if (file) upload.mutate(file);
    },
    cancel: () => {
      upload.reset();
      stopper.current?.abort();
    },
    sending: upload.isPending ? { name: upload.variables.name, share } : null,
    error: upload.error && errorMessage(upload.error),
  };
}
