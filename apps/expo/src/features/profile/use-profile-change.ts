import type { UseMutationResult } from "@tanstack/react-query";
import { useMutation } from "@tanstack/react-query";

import { toast } from "~/components/ui";
import { refreshAccount } from "~/lib/account";
import { errorMessage } from "~/lib/api";

/** Runs a change to the profile, then reads the account again. A failure is shown as a toast. */
export function useProfileChange<Input = void>(
  change: (input: Input) => Promise<unknown>,
): UseMutationResult<void, Error, Input> {
  return useMutation({
    mutationFn: (input: Input) => change(input).then(refreshAccount),
    onError: (error) => toast(errorMessage(error), { tone: "error" }),
  });
}
