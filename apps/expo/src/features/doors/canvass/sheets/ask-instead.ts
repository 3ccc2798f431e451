import { fullName } from "@field/rules/platform/name-case";
import { t } from "@field/rules/platform/translate";
import type { Door } from "@field/validators/doors/turfs";
import type { DoorOutcome } from "@field/validators/platform/outcomes";
import { OUTCOME_WORDS } from "@field/validators/platform/outcomes";

import { confirm } from "~/components/ui";

/** Asks whether one resident's result gives way to another's. Any answer but yes keeps both. */
export function askInstead(
  { voters }: Door,
  held: { voterId: string; outcome: DoorOutcome },
  otherId: string,
): Promise<boolean> {
  const [first, other] = [held.voterId, otherId].map((voterId) =>
    fullName(voters.find(({ id }) => id === voterId)!),
  );
  return confirm({
    title: t("Log {other} too, or instead?", { other }),
    message: t("You have {outcome} for {first}.", {
      outcome: t(OUTCOME_WORDS[held.outcome]),
      first,
    }),
    confirmLabel: t("Instead"),
    cancelLabel: t("Log both"),
  });
}
