import type { AxiosResponse } from "axios";

import type { CreatingProcedure } from "@field/api";
import { HOUR_MS } from "@field/rules/platform/durations";
import { t } from "@field/rules/platform/translate";
import { CHANGES_IGNORED_HEADER } from "@field/validators/platform/repeat-options";

import { newId } from "./new-id";
import { queryClient } from "./query-client";
import { readJson, writeJson } from "./stored-json";

// The type makes this list follow the server's.
const CREATING: Record<CreatingProcedure, 1> = {
  "actBlue.issueWebhooks": 1,
  "callTime.create": 1,
  "campaigns.create": 1,
  "doNotCall.add": 1,
  "donors.addGift": 1,
  "donors.create": 1,
  "donors.split": 1,
  "elections.create": 1,
  "followUps.invite": 1,
  "followUps.refer": 1,
  "followUps.saveList": 1,
  "floor.sendMessage": 1,
  "imports.run": 1,
  "integrations.nameDeposit": 1,
  "invites.create": 1,
  "invites.returnCode": 1,
  "lists.create": 1,
  "petitions.create": 1,
  "phone.create": 1,
  "phone.startPass": 1,
  "phoneReports.makeVanFile": 1,
  "scripts.create": 1,
  "shifts.create": 1,
  "streets.fetch": 1,
  "turfs.create": 1,
  "turfs.split": 1,
  "voids.voidMember": 1,
  "voids.voidResult": 1,
};

export function isCreating(procedure: string): boolean {
  return procedure in CREATING;
}

/** Kept on the device, since a draft may be sent again after a reload. */
interface Unanswered {
  requestId: string;
  triedAt: number;
}

/** Gives every try the same `requestId` until one succeeds, so that a lost reply or a double tap makes no twin. */
export async function sendOnce<Reply>(
  kind: string,
  send: (requestId: string) => Promise<AxiosResponse<Reply>>,
): Promise<AxiosResponse<Reply>> {
  const key = `unanswered ${kind}`;
  const last = readJson<Unanswered>(key);
  // Long after, the same tap means another invite or file, not that one.
  const requestId =
    last && Date.now() - last.triedAt < HOUR_MS ? last.requestId : newId();
  writeJson(key, { requestId, triedAt: Date.now() });
  const response = await send(requestId);
  writeJson(key, null);
  if (response.headers[CHANGES_IGNORED_HEADER] !== "true") return response;
  void queryClient.invalidateQueries();
  throw new Error(
    t(
      "Your earlier try was saved after all, as it was then. To add this one too, try again.",
    ),
  );
}
