import { replaceEqualDeep } from "@tanstack/react-query";
import { create } from "zustand";

import type { RouterOutputs } from "@field/api";
import { outranks } from "@field/rules/team/roles";

import {
  readChosenCampaign,
  writeChosenCampaign,
} from "~/platform/chosen-campaign";
import { clearDownloads } from "~/platform/downloads-folder";
import { clearReminders } from "~/platform/notifications";
import {
  canChangeServer,
  readServer,
  writeServer,
} from "~/platform/server-address";
import { storage } from "~/platform/storage";
import { readToken, writeToken } from "~/platform/token-store";
import { queryClient } from "./query-client";
import { readJson, writeJson } from "./stored-json";

export type Account = RouterOutputs["me"]["get"];
export type Member = Account["memberships"][number];
/** A present or removed member, as far as the outbox needs one. */
export type Owner = Account["removals"][number];

interface Session {
  server: string;
  token: string | null;
  /** The last `/me`, kept so that the app opens offline. */
  account: Account | null;
  campaignId: string | null;
  member: Member | null;
  /** The membership that ended while its campaign was open. No other opens until one is chosen. */
  ended: (Member & { wasDeleted?: boolean }) | null;
}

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

/** iOS keeps the keychain when the app is deleted. A token that this install did not store may be another server's. */
function readOwnToken(keptMark: string | undefined): string | null {
  const token = readToken();
  if (!token || !canChangeServer || tokenMark(token) === keptMark) return token;
  writeToken(null);
  return null;
}

function restore(): Session {
  const kept = readJson<{
    mark: string;
    account: Omit<Account, "removals"> | null;
  }>(ACCOUNT_KEY);
  const token = readOwnToken(kept?.mark);
  const account =
    token && kept?.mark === tokenMark(token) && kept.account
      ? { removals: [], ...kept.account }
      : null;
  const chosen = readChosenCampaign();
  const open = membership(account, chosen);
  if (open.campaignId !== chosen) writeChosenCampaign(open.campaignId);
  // Another window saw this one's campaign end, so the picker comes first.
  if (chosen && open.campaignId !== chosen) open.member = null;
  return {
    server: readServer(),
    token,
    account,
    ended: null,
    ...open,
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
export function ownerOf(member: Owner): string {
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

function endedMembership(
  before: Session,
  account: Account | null,
  campaignId: string | null,
): Session["ended"] {
  const open = before.member ?? before.ended;
  const hasEnded =
    open?.campaignId === campaignId &&
    account?.memberships.every((one) => one.campaignId !== campaignId);
  return hasEnded ? open : null;
}

function wasDemoted({ memberId, role }: Member, { account }: Session): boolean {
  const earlier = account?.memberships.find((one) => one.memberId === memberId);
  return earlier !== undefined && outranks(earlier.role, role);
}

/** Names what screens may show. When it changes, they start afresh. */
export function accessOf({ member }: Pick<Session, "member">): string | null {
  return member && `${member.memberId} ${member.role}`;
}

function update(changes: Partial<Session>): void {
  const before = useSession.getState();
  const next = replaceEqualDeep(before, { ...before, ...changes });
  if (next.campaignId !== before.campaignId)
    writeChosenCampaign(next.campaignId);
  if (before.member && accessOf(next) !== accessOf(before)) queryClient.clear();
  useSession.setState(next, true);
}

/** Makes this the session, and drops whatever the device holds for anyone else, or from a higher role. */
export function setSession(
  token: string | null,
  account: Account | null,
  campaignId: string | null,
): void {
  const before = useSession.getState();
  if (token !== before.token) writeToken(token);
  writeJson(ACCOUNT_KEY, token && { mark: tokenMark(token), account });
  eraseMemberData(
    account?.memberships.filter((one) => !wasDemoted(one, before)) ?? [],
  );
  const ended = endedMembership(before, account, campaignId);
  update({
    token,
    account,
    ended,
    ...(ended ? { campaignId, member: null } : membership(account, campaignId)),
  });
}

export function chooseCampaign(campaignId: string): void {
  update({
    ended: null,
    ...membership(useSession.getState().account, campaignId),
  });
}

/** Leaves the open campaign, which this member has just deleted. */
export function leaveDeletedCampaign(member: Member): void {
  const { token, account } = useSession.getState();
  if (!account) return;
  const memberships = account.memberships.filter(
    (one) => one.memberId !== member.memberId,
  );
  setSession(token, { ...account, memberships }, member.campaignId);
  update({ ended: { ...member, wasDeleted: true } });
}

/** Forgets the session and all voter data. Unsynced captures stay, for their owner alone. */
export function endSession(): void {
  setSession(null, null, null);
  clearDownloads();
  void clearReminders();
}

/** Points an installed app at another server. The old token is never sent there. */
export function changeServer(origin: string): void {
  endSession();
  queryClient.clear();
  writeServer(origin);
  useSession.setState({ server: origin });
}
