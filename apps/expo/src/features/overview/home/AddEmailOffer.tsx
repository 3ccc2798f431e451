// After a code-only volunteer's first piece of work, where the server can send mail.
import type { ReactElement } from "react";
import { useState } from "react";

import { t } from "@field/rules/platform/translate";

import { Banner } from "~/components/ui";
import { useHasCaptured } from "~/features/platform/outbox";
import { AddEmailSheet } from "~/features/team/auth";
import { deviceStore } from "~/lib/device-store";
import { useSession } from "~/lib/session";
import { useServerOptions } from "~/lib/use-server-options";

const DECLINED = "declined-email";

export function AddEmailOffer(): ReactElement | null {
  const isCodeOnly = useSession((session) => session.account?.codeOnly);
  const hasMail = useServerOptions().data?.codeDelivery === "mail";
  const hasWorked = useHasCaptured();
  const [isDeclined, setDeclined] = useState(() =>
    deviceStore.get<boolean>(DECLINED),
  );
  const [isOpen, setOpen] = useState(false);
  if (!isCodeOnly || !hasMail || !hasWorked || isDeclined) return null;
  return (
    <>
      <Banner
        title={t("Nice work. Keep it with you.")}
        message={t("Add an email to pick up on another phone.")}
        action={{ label: t("Add an email"), onPress: () => setOpen(true) }}
        onDismiss={() => {
          deviceStore.set(DECLINED, true);
          setDeclined(true);
        }}
      />
      <AddEmailSheet open={isOpen} onClose={() => setOpen(false)} />
    </>
  );
}
