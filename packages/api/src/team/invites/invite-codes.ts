// A volunteer invite's code is on flyers, and is stored as it is. A personal code (a staff invite or a return code)
// is worked out from the server's key instead, so that a copy of the database holds none that works.
import { randomBytes, randomUUID } from "node:crypto";
import { inArray } from "drizzle-orm";

import { keyedDigest } from "@field/auth";
import type { CampaignScope } from "@field/db";
import { inviteCode } from "@field/db/schema/team/invites";
import { CODE_ALPHABET, CODE_LENGTH } from "@field/rules/team/invite-code";

/** Takes four bytes for each character. */
function spell(bytes: Buffer): string {
  return Array.from(
    { length: CODE_LENGTH },
    (_, at) => CODE_ALPHABET[bytes.readUInt32BE(4 * at) % CODE_ALPHABET.length],
  ).join("");
}

export function personalCode(secretKey: string, inviteId: string): string {
  return spell(
    Buffer.from(keyedDigest(secretKey, "personal code", inviteId), "hex"),
  );
}

/** How `invite_code` would hold this code, for each kind of invite. */
export function storedForms(
  secretKey: string,
  code: string,
): [shared: string, personal: string] {
  return [code, keyedDigest(secretKey, "stored code", code)];
}

/** An id for a new invite, and a code that no other has. */
export async function reserveCode(
  { db, campaignId }: CampaignScope,
  secretKey: string,
  isPersonal: boolean,
): Promise<{ id: string; code: string }> {
  for (;;) {
    const id = randomUUID();
    const code = isPersonal
      ? personalCode(secretKey, id)
      : spell(randomBytes(4 * CODE_LENGTH));
    const [shared, personal] = storedForms(secretKey, code);
    if (
      await db.$count(inviteCode, inArray(inviteCode.code, [shared, personal]))
    )
      continue;
    const reserved = await db
      .insert(inviteCode)
      .values({
        code: isPersonal ? personal : shared,
        campaignId,
        inviteId: id,
      })
      .onConflictDoNothing()
      .returning();
    if (reserved.length) return { id, code };
  }
}
