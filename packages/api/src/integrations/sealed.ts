import { compactDecrypt, CompactEncrypt } from "jose";

import { keyedDigest } from "@field/auth";

import { refuse } from "../errors";
import type { Services } from "../services";

/** Each campaign has its own key, so that sealed text copied to another is useless. */
function keyOf({ secretKey }: Services, campaignId: string): Uint8Array {
  return Buffer.from(
    keyedDigest(secretKey, "connection credentials", campaignId),
    "hex",
  );
}

/** Encrypts a credential with AES-256-GCM, for storage. */
export function seal(
  services: Services,
  campaignId: string,
  secret: string,
): Promise<string> {
  return new CompactEncrypt(Buffer.from(secret))
    .setProtectedHeader({ alg: "dir", enc: "A256GCM" })
    .encrypt(keyOf(services, campaignId));
}

export async function unseal(
  services: Services,
  campaignId: string,
  sealed: string,
): Promise<string> {
  try {
    return Buffer.from(
      (await compactDecrypt(sealed, keyOf(services, campaignId))).plaintext,
    ).toString();
  } catch {
    throw refuse(
      "PRECONDITION_FAILED",
      "The saved credentials cannot be decrypted, because the server's secret key has changed. Connect again.",
    );
  }
}
