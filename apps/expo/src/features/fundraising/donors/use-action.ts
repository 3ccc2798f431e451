import { useMutation } from "@tanstack/react-query";

import { toastError } from "~/components/ui";
import { refreshDonors } from "./refresh-donors";

/** A change with no form: the screens follow it, and a failure is shown as a toast. */
export function useAction(): {
  run: (action: () => Promise<unknown>) => void;
  busy: boolean;
} {
  const { mutate, isPending } = useMutation({
    mutationFn: (action: () => Promise<unknown>) => action(),
    onSuccess: refreshDonors,
    onError: toastError,
  });
  return { run: mutate, busy: isPending };
}
