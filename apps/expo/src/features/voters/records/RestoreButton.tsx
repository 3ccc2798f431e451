import type { ReactElement } from "react";
import { useMutation } from "@tanstack/react-query";

import { fullName } from "@field/rules/platform/name-case";
import type { Voter } from "@field/validators/voters/voters";

import { Button, toast, toastError } from "~/components/ui";
import { trpc } from "~/lib/api";
import { refetchVoters } from "./refetch-voters";

export function RestoreButton({ voter }: { voter: Voter }): ReactElement {
  const restore = useMutation(
    trpc.voters.restore.mutationOptions({
      onSuccess: async () => {
        await refetchVoters();
        toast(`${fullName(voter)} is active again.`);
      },
      onError: toastError,
    }),
  );
  return (
    <Button
      label="Restore"
      aria-label={`Restore ${fullName(voter)}`}
      variant="secondary"
      compact
      busy={restore.isPending}
      onPress={() => restore.mutate({ id: voter.id })}
    />
  );
}
