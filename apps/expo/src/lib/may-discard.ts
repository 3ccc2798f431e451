import { t } from "@field/rules/platform/translate";

import { confirm } from "~/components/ui";

/** Asks before changes are thrown away. */
export async function mayDiscard(
  isChanged: boolean,
  message?: string,
): Promise<boolean> {
  return (
    !isChanged ||
    confirm({
      title: t("Discard your changes?"),
      message,
      confirmLabel: t("Discard"),
      cancelLabel: t("Keep editing"),
      danger: true,
    })
  );
}
