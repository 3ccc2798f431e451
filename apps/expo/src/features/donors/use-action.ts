import { useMutation } from "@tanstack/react-query";

import { toast } from "~/components/ui";
import { errorMessage } from "~/lib/api";
import { refreshDonors } from "./refresh-donors";

/** A change with no form: the screens follow it, and a failure is shown as a toast. */
export function useAction(): {
  run: (action: () => Promise<unknown>) => void;
  busy: boolean;
} {
  const { mutate, isPending } = useMutation({
    mutationFn: (action: () => Promise<unknown>) => action(),
    onSuccess: refreshDonors,
    onError: (error) => toast(errorMessage(error), { tone: "error" }),
  });
  return { run: mutate, busy: isPending };
}
