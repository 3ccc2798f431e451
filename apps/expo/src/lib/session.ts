import { create } from "zustand";

import type { RouterOutputs } from "@field/api";

import { clearDownloads } from "~/platform/downloads-folder";
import { readServer, writeServer } from "~/platform/server-address";
import { storage } from "~/platform/storage";
import { readToken, writeToken } from "~/platform/token-store";
import { queryClient } from "./query-client";
import { readJson, writeJson } from "./stored-json";

export type Account = RouterOutputs["me"]["get"];
export type Member = Account["memberships"][number];

interface Session {
  server: string;
  token: string | null;
  /** The last `/me`, kept so that the app opens offline. */
  account: Account | null;
  campaignId: string | null;
  member: Member | null;
}

const CAMPAIGN_KEY = "field.campaign";
const ACCOUNT_KEY = "field.account";
const MEMBER_DATA = "field.data ";

/** The chosen membership, or the only one when none was chosen. */
function membership(
  account: Account | null,
  campaignId: string | null,
): Pick<Session, "campaignId" | "member"> {
  if (!account) return { campaignId, member: null };
  const all = account.memberships;
  const member =
    all.find((one) => one.campaignId === campaignId) ??
    (all.length === 1 ? all[0] : null) ??
    null;
  return { campaignId: member?.campaignId ?? null, member };
}

// Ties the kept account to its token without copying the secret out of the keychain.
const tokenMark = (token: string) => token.slice(0, 6);

function restore(): Session {
  const token = readToken();
  const kept = readJson<{ mark: string; account: Account }>(ACCOUNT_KEY);
  const account =
    token && kept?.mark === tokenMark(token) ? kept.account : null;
  return {
    server: readServer(),
    token,
    account,
    ...membership(account, storage.get(CAMPAIGN_KEY)),
  };
}

export const useSession = create<Session>(restore);

/** The current member, for screens under the `(member)` layout, which guarantees one. */
export function useMember(): Member {
  const member = useSession((session) => session.member);
  if (!member) throw new Error("This screen needs a signed-in member.");
  return member;
}

/** Names the server, campaign and member that something on this device belongs to. */
export function ownerOf(member: Member): string {
  return `${useSession.getState().server} ${member.campaignId} ${member.memberId}`;
}

export function memberKey(member: Member, key: string): string {
  return `${MEMBER_DATA}${ownerOf(member)} ${key}`;
}

function eraseMemberData(except: Member[]): void {
  for (const key of storage.keys()) {
    const isKept = except.some((member) =>
      key.startsWith(memberKey(member, "")),
    );
    if (key.startsWith(MEMBER_DATA) && !isKept) storage.remove(key);
  }
}

/** Makes this the session, and drops whatever the device holds for anyone else. */
export function setSession(
  token: string | null,
  account: Account | null,
  campaignId: string | null,
): void {
  const before = useSession.getState();
  const next = membership(account, campaignId);
  if (token !== before.token) writeToken(token);
  writeJson(ACCOUNT_KEY, token && { mark: tokenMark(token), account });
  if (next.campaignId) storage.set(CAMPAIGN_KEY, next.campaignId);
  else storage.remove(CAMPAIGN_KEY);
  eraseMemberData(account?.memberships ?? []);
  if (before.member && next.member?.memberId !== before.member.memberId)
    queryClient.clear();
  useSession.setState({ token, account, ...next });
}

export function chooseCampaign(campaignId: string): void {
  const { token, account } = useSession.getState();
  setSession(token, account, campaignId);
}

/** Forgets the session and all voter data. Unsynced captures stay, for their owner alone. */
export function endSession(): void {
  setSession(null, null, null);
  clearDownloads();
}

/** Points an installed app at another server. The old token is never sent there. */
export function changeServer(origin: string): void {
  endSession();
  queryClient.clear();
  writeServer(origin);
  useSession.setState({ server: origin });
}
