import { useMutation } from "@tanstack/react-query";

import type { FollowUpChange } from "@field/validators/contacts/conversations";

import { toast, toastError } from "~/components/ui";
import { queryClient, trpc } from "~/lib/api";

/** Saves an owner or a done mark. A done row leaves the open feed, so the toast can bring it back. */
export function useFollowUp(): {
  save: (change: FollowUpChange) => void;
  isSaving: boolean;
} {
  const { mutate, isPending } = useMutation(
    trpc.conversations.followUp.mutationOptions({
      onSuccess: async (_, { id, done }): Promise<void> => {
        await queryClient.invalidateQueries(trpc.conversations.pathFilter());
        if (done)
          toast("Marked done", {
            action: {
              label: "Undo",
              onPress: () => mutate({ id, done: false }),
            },
          });
      },
      onError: toastError,
    }),
  );
  return { save: mutate, isSaving: isPending };
}
