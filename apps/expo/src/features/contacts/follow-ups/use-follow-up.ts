import { useMutation } from "@tanstack/react-query";

import { t } from "@field/rules/platform/translate";
import type { FollowUpChange } from "@field/validators/contacts/follow-ups";

import { toast, toastError } from "~/components/ui";
import type { RouterOutputs } from "~/lib/api";
import { queryClient, trpc } from "~/lib/api";

export type FollowUp = RouterOutputs["followUps"]["list"]["followUps"][number];

/** Saves an owner, a due date or a done mark. A done row leaves the open feed, so the toast can bring it back. */
export function useFollowUp(): {
  save: (change: FollowUpChange) => void;
  isSaving: boolean;
} {
  const { mutate, isPending } = useMutation(
    trpc.followUps.update.mutationOptions({
      onSuccess: async (_, { id, done }): Promise<void> => {
        await queryClient.invalidateQueries(trpc.followUps.pathFilter());
        if (done)
          toast(t("Marked done"), {
            action: {
              label: t("Undo"),
              onPress: () => mutate({ id, done: false }),
            },
          });
      },
      onError: toastError,
    }),
  );
  return { save: mutate, isSaving: isPending };
}
