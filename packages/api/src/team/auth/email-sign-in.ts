import { emailCodes } from "@field/auth";
import { closestLanguage } from "@field/rules/platform/app-languages";
import type { SignedIn } from "@field/validators/team/accounts";

import type { RequestContext } from "../../platform/context";
import { refuse } from "../../platform/errors";
import { perServer } from "../../platform/services";
import { completeSignIn } from "./complete-sign-in";
import { deliverCode } from "./deliver-code";
import { askerOf, countEmailCode, countEmailCodeUsed } from "./sign-in-limits";

const REFUSALS = {
  wrong:
    /* i18n */ "That code is not right. Check the newest code, or ask for another.",
  spent:
    /* i18n */ "That code has expired or was tried too often. Ask for a new one.",
};

const codesOf = perServer(({ database, secretKey, settings }) =>
  emailCodes(database, secretKey, settings.PUBLIC_URL),
);

export async function sendEmailCode(
  context: RequestContext,
  email: string,
): Promise<{ asker: string }> {
  const asker = askerOf(context, email);
  const digits = await countEmailCode(context, email, asker);
  await deliverCode(
    context.services,
    email,
    await codesOf(context.services).issue(email, asker, digits),
    closestLanguage(context.request.headers["accept-language"]),
  );
  return { asker };
}

export async function signInWithEmailCode(
  context: RequestContext,
  email: string,
  code: string,
  asker: string = askerOf(context, email),
): Promise<SignedIn> {
  const result = await codesOf(context.services).redeem(email, asker, code);
  // Not 401, which would sign out a volunteer who mistypes while adding an email.
  if ("refusal" in result)
    throw refuse("BAD_REQUEST", REFUSALS[result.refusal]);
  await countEmailCodeUsed(context, email, asker);
  return completeSignIn(context, result.userId);
}
