// In a phone's browser: hands a link over to the installed app.
import type { ReactElement } from "react";

import { t } from "@field/rules/platform/translate";

import { Button } from "~/components/ui";
import { appLink, openAppLink } from "~/platform/app-link";

export function OpenInAppButton({
  route,
  params,
}: {
  route: string;
  params: Record<string, string | undefined>;
}): ReactElement | null {
  const link = appLink(route, params);
  if (!link) return null;
  return (
    <Button
      label={t("Open in the app instead")}
      variant="link"
      compact
      onPress={() => openAppLink(link)}
    />
  );
}
