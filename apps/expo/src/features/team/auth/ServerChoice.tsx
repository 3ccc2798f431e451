// In an installed app: which server this is, and a way to name another.
import type { ReactElement } from "react";

import { t } from "@field/rules/platform/translate";

import { Button, promptName } from "~/components/ui";
import { EXPOSED_MESSAGE, isExposed, serverOrigin } from "~/lib/server-origin";
import { changeServer, useSession } from "~/lib/session";
import { canChangeServer } from "~/platform/server-address";

async function askForServer(current: string): Promise<void> {
  await promptName({
    title: t("Your campaign's server"),
    message: t(
      "Your organizer has this address. It is the first part of any invite link.",
    ),
    label: t("Server address"),
    initial: current,
    save: (address) => {
      const origin = serverOrigin(address);
      if (!origin)
        return Promise.reject(
          new Error(t("Enter an address such as field.example.org.")),
        );
      if (isExposed(origin))
        return Promise.reject(new Error(t(EXPOSED_MESSAGE)));
      return Promise.resolve(changeServer(origin));
    },
  });
}

export function ServerChoice(): ReactElement | null {
  const { server, token } = useSession();
  if (!canChangeServer || token) return null;
  return (
    <Button
      variant="link"
      icon="server"
      label={server || t("Set your campaign's server")}
      onPress={() => askForServer(server)}
    />
  );
}
