import { AS_NOBODY, switchSession } from "~/features/team/auth";
import type { RouterOutputs } from "~/lib/api";
import { rest } from "~/lib/api";
import { newId } from "~/lib/new-id";
import { readJson, writeJson } from "~/lib/stored-json";
import type { Joiner } from "./who-joins";

export interface Invite {
  code: string;
  /** The link's long secret, which exempts it from the limits on guessing. */
  key?: string;
}

interface JoinRequest {
  code: string;
  name: string;
  requestId: string;
}

const KEY = "field.join";

/** A request for this code that was sent and never answered. */
export function unansweredRequest(code: string): JoinRequest | null {
  const kept = readJson<JoinRequest>(KEY);
  return kept?.code === code ? kept : null;
}

/** The request's id is kept until the session starts, so any repeat gives the same member. */
export async function join(
  { code, key }: Invite,
  name: string,
  joiner: Joiner,
  secondsTaken: number,
): Promise<void> {
  const request = {
    code,
    name,
    requestId: unansweredRequest(code)?.requestId ?? newId(),
  };
  writeJson(KEY, request);
  const { data } = await rest.post<RouterOutputs["join"]["accept"]>(
    "/join",
    {
      ...request,
      key,
      secondsTaken,
      samePerson: joiner === "merged",
    },
    joiner === "newcomer" ? AS_NOBODY : {},
  );
  await switchSession(data.token, data.campaignId);
  writeJson(KEY, null);
}
