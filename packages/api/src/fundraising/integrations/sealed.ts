import { keyedDigest } from "@field/auth";

import { refuse } from "../../platform/errors";
import { sealText, unsealText } from "../../platform/sealed-text";
import type { Services } from "../../platform/services";

/** Each campaign has its own key, so that sealed text copied to another is useless. */
function keyOf({ secretKey }: Services, campaignId: string): string {
  return keyedDigest(secretKey, "connection credentials", campaignId);
}

/** Encrypts a credential for storage. */
export function seal(
  services: Services,
  campaignId: string,
  secret: string,
): Promise<string> {
  return sealText(keyOf(services, campaignId), secret);
}

export async function unseal(
  services: Services,
  campaignId: string,
  sealed: string,
): Promise<string> {
  try {
    return await unsealText(keyOf(services, campaignId), sealed);
  } catch {
    throw refuse(
      "PRECONDITION_FAILED",
      "The saved credentials cannot be decrypted, because the server's secret key has changed. Connect again.",
    );
  }
}
