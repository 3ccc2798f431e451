import { useState } from "react";
import { useMutation } from "@tanstack/react-query";

import { readTypedDate } from "@field/rules/platform/typed-date";
import type { Prospect } from "@field/validators/fundraising/call-time";
import type { CallTimeOutcome } from "@field/validators/fundraising/donor-options";

import { errorStatus, fieldFault, queryClient, trpc } from "~/lib/api";
import { newId } from "~/lib/new-id";
import type { KeptDraft } from "~/lib/use-kept-draft";

interface Draft {
  outcome: CallTimeOutcome | null;
  pledge: string;
  /** As typed. */
  callbackDay: string;
  callId: string;
  /** The earlier call that this replaces. */
  corrects: string | null;
  /** The prospect had no pledge when this was begun. */
  isFirst: boolean;
}

/** By prospect, the one last changed coming last. */
export type CallDrafts = Record<string, Draft>;

function without(drafts: CallDrafts, donorId: string): CallDrafts {
  return Object.fromEntries(
    Object.entries(drafts).filter(([id]) => id !== donorId),
  );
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
  { draft: drafts, setDraft: setDrafts }: KeptDraft<CallDrafts>,
  onSaved: (id: string) => void,
): CallResult {
  const donorId = prospect?.id ?? "";
  const [tomorrow] = useState(() =>
    new Date(Date.now() + 86_400_000).toLocaleDateString("en-US"),
  );
  const draft: Draft = {
    outcome: null,
    pledge: prospect?.pledge ?? "",
    callbackDay: tomorrow,
    callId: newId(),
    corrects: null,
    isFirst: !prospect?.pledge,
    ...drafts[donorId],
  };
  const day = readTypedDate(draft.callbackDay);
  const callbackAt = day ? new Date(`${day}T00:00`).toISOString() : "";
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
        setDrafts(without(drafts, saved.donorId));
        onSaved(saved.donorId);
      },
    }),
  );
  const error = log.variables?.donorId === donorId ? log.error : null;
  return {
    ...draft,
    change: (changes) =>
      setDrafts({
        ...without(drafts, donorId),
        [donorId]: { ...draft, ...changes },
      }),
    save: () =>
      draft.outcome &&
      log.mutate({
        id: blockId,
        donorId,
        outcome: draft.outcome,
        callId: draft.corrects ?? draft.callId,
        pledge: draft.pledge,
        callbackAt: draft.outcome === "callback" ? callbackAt : undefined,
        isFirst: draft.isFirst && errorStatus(error) !== 409,
      }),
    isSaving: log.isPending,
    fault: error && fieldFault(error),
  };
}
