import { serverOrigin } from "~/lib/server-origin";
import { useSession } from "~/lib/session";
import { canChangeServer } from "~/platform/server-address";

/** The server that a link names, if an installed app would have to start trusting it. */
export function untrustedServer(linked: string | undefined): string | null {
  const origin = linked && canChangeServer ? serverOrigin(linked) : null;
  return origin === useSession.getState().server ? null : origin;
}
