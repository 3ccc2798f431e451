import { readInvite } from "@field/rules/team/invite-code";

/** Turns a server's invite link, handed over by the system, into Join's route. */
export function routeForLink(link: string): string {
  if (!/^https?:/.test(link)) return link;
  const { code, key = "", server } = readInvite(link);
  if (!code || !server) return "/";
  return `/join?${new URLSearchParams({ code, server, ...(key && { key }) })}`;
}
