import { useState } from "react";
import { useMutation } from "@tanstack/react-query";

import type { Prospect } from "@field/validators/call-time";
import type { CallTimeOutcome } from "@field/validators/donor-options";

import { errorStatus, fieldFault, queryClient, trpc } from "~/lib/api";

interface Draft {
  outcome: CallTimeOutcome | null;
  pledge: string;
}

export interface CallResult extends Draft {
  change: (changes: Partial<Draft>) => void;
  save: () => void;
  isSaving: boolean;
  fault: ReturnType<typeof fieldFault> | null;
}

/** The result being entered for a prospect. Each keeps their own draft, so looking at another loses nothing. */
export function useCallResult(
  blockId: string,
  prospect: Prospect | undefined,
  onSaved: (id: string) => void,
): CallResult {
  const [drafts, setDrafts] = useState<Record<string, Draft>>({});
  const donorId = prospect?.id ?? "";
  const draft = drafts[donorId] ?? {
    outcome: prospect?.outcome ?? null,
    pledge: prospect?.pledge ?? "",
  };
  const log = useMutation(
    trpc.callTime.log.mutationOptions({
      onSuccess: (block, saved) => {
        queryClient.setQueryData(
          trpc.callTime.get.queryKey({ id: blockId }),
          block,
        );
        void queryClient.invalidateQueries(trpc.callTime.list.queryFilter());
        void queryClient.invalidateQueries(
          trpc.donors.get.queryFilter({ id: saved.donorId }),
        );
        onSaved(saved.donorId);
      },
    }),
  );
  const error = log.variables?.donorId === donorId ? log.error : null;
  return {
    ...draft,
    change: (changes) =>
      setDrafts({ ...drafts, [donorId]: { ...draft, ...changes } }),
    save: () =>
      draft.outcome &&
      log.mutate({
        id: blockId,
        donorId,
        outcome: draft.outcome,
        pledge: draft.pledge,
        isFirst: !prospect?.outcome && errorStatus(error) !== 409,
      }),
    isSaving: log.isPending,
    fault: error && fieldFault(error),
  };
}
