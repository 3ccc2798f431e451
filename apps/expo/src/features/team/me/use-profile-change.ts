import type { UseMutationResult } from "@tanstack/react-query";
import { useMutation } from "@tanstack/react-query";

import { toastError } from "~/components/ui";
import { refreshAccount } from "~/lib/account";

/** Runs a change to the profile, then reads the account again. A failure is shown as a toast. */
export function useProfileChange<Input = void>(
  change: (input: Input) => Promise<unknown>,
): UseMutationResult<void, unknown, Input> {
  return useMutation({
    mutationFn: (input: Input) => change(input).then(refreshAccount),
    onError: toastError,
  });
}
