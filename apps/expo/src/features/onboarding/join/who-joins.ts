import { t } from "@field/rules/platform/translate";

import {
  askIfSamePerson,
  askToMerge,
  confirmSignOut,
  learnWhoIsSignedIn,
  signedInName,
} from "~/features/team/auth";
import { useSession } from "~/lib/session";

/** Whose account a join lands on. `merged` also makes the member of a return code one with whoever is signed in. */
export type Joiner = "signed_in" | "merged" | "newcomer";

/** Asks only where the joiner may not be whoever is signed in. Gives `null` if they think better of it. */
export async function whoJoins(
  name: string,
  {
    isReturnCode,
    isSomeoneElse,
  }: { isReturnCode: boolean; isSomeoneElse: boolean },
): Promise<Joiner | null> {
  await learnWhoIsSignedIn();
  const holder = signedInAs();
  if (!holder) return isReturnCode ? "newcomer" : "signed_in";
  if (!isSomeoneElse) {
    if (isReturnCode) {
      if (await askToMerge(holder, name)) return "merged";
    } else if (
      [undefined, name].includes(signedInName()) ||
      (await askIfSamePerson(
        holder,
        name,
        t("If both are you, this campaign is added to the same account."),
      ))
    )
      return "signed_in";
  }
  return (await confirmSignOut(holder)) ? "newcomer" : null;
}

/** The name of whoever is signed in, or their email while they are on no team. */
export function signedInAs(): string | undefined {
  return signedInName() ?? useSession.getState().account?.email ?? undefined;
}
