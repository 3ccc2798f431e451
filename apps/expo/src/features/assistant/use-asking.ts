import { useState } from "react";
import { useMutation } from "@tanstack/react-query";

import { t } from "@field/rules/platform/translate";
import { ASSISTANT_UNAVAILABLE } from "@field/validators/assistant/assistant-options";

import { errorMessage, errorStatus, queryClient, trpc } from "~/lib/api";

export interface Asking {
  typed: string;
  setTyped: (text: string) => void;
  ask: (message: string) => void;
  /** The question being answered. */
  pending?: string;
  failure?: { message: string; retry: () => void };
}

/** Typed text stays in its field until it has been answered. */
export function useAsking(): Asking {
  const [typed, setTyped] = useState("");
  const { mutate, isPending, error, variables } = useMutation(
    trpc.assistant.ask.mutationOptions({
      networkMode: "always",
      onSuccess: (_, { message }) => {
        setTyped((now) => (now.trim() === message ? "" : now));
        return queryClient.invalidateQueries(
          trpc.assistant.conversation.queryFilter(),
        );
      },
    }),
  );
  const ask = (message: string) => {
    const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
    if (message.trim() && !isPending)
      mutate({ message: message.trim(), timeZone });
  };
  const wasRefused = (errorStatus(error) ?? 500) < 500;
  return {
    typed,
    setTyped,
    ask,
    pending: isPending ? variables.message : undefined,
    failure: error
      ? {
          message: wasRefused ? errorMessage(error) : t(ASSISTANT_UNAVAILABLE),
          retry: () => mutate(variables),
        }
      : undefined,
  };
}
