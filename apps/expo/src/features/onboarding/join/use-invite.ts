import { skipToken, useQuery } from "@tanstack/react-query";

import type { RouterOutputs } from "~/lib/api";
import { errorStatus, queryClient, rest } from "~/lib/api";
import type { Invite } from "./join-request";
import { unansweredRequest } from "./join-request";

export type InviteDetails = RouterOutputs["join"]["lookUp"];

// Every look-up counts as a guess, so none is repeated unasked.
function lookUpQuery(invite: Invite | null) {
  return {
    queryKey: ["invite", invite?.code, invite?.key],
    queryFn: invite
      ? async () =>
          (await rest.post<InviteDetails>("/join/look-up", invite)).data
      : skipToken,
    staleTime: Infinity,
    retry: false,
    refetchOnWindowFocus: false,
    refetchOnReconnect: false,
  } as const;
}

/** Rejects with the server's reason if the code is wrong, expired, revoked or used up. */
export async function checkInvite(invite: Invite): Promise<void> {
  await queryClient.fetchQuery({ ...lookUpQuery(invite), staleTime: 0 });
}

/** What an invite is for, or why the server refused it. A slow or failed look-up holds nobody up. */
export function useInvite(invite: Invite | null): {
  details?: InviteDetails;
  refusal?: Error;
} {
  const { data, error } = useQuery(lookUpQuery(invite));
  const isRefused = (errorStatus(error) ?? 500) < 500;
  // A single-use code reads as used up to the very person whose reply was lost.
  const mayBeOurs =
    errorStatus(error) === 409 &&
    invite !== null &&
    unansweredRequest(invite.code) !== null;
  return {
    details: data,
    refusal: error && isRefused && !mayBeOurs ? error : undefined,
  };
}
