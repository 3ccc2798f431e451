// The phone's half of Scan once: one Call button for whoever is on the computer's screen. It needs no sign-in.
import type { ReactElement } from "react";
import { useEffect, useState } from "react";
import { useMutation } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";

import { formatPhone } from "@field/rules/platform/format-phone";
import { t } from "@field/rules/platform/translate";
import type { PairedCall } from "@field/validators/phone/pairing";

import { Banner, Button, EmptyState, Screen } from "~/components/ui";
import { api, errorMessage } from "~/lib/api";
import { dial } from "~/platform/dialer";
import { onWake } from "~/platform/wake";

const NO_CALL = {
  connecting: {
    icon: "refresh-cw",
    title: /* i18n */ "Connecting",
    message:
      /* i18n */ "This phone needs a connection to follow your computer.",
  },
  waiting: {
    icon: "check",
    title: /* i18n */ "Paired",
    message:
      /* i18n */ "A Call button appears here whenever your computer shows someone to call.",
  },
  ended: {
    icon: "lock",
    title: /* i18n */ "This phone is no longer paired",
    message: /* i18n */ "To pair it again, choose Scan once on your computer.",
  },
} as const;

type Shown = PairedCall | keyof typeof NO_CALL;

function useComputersCall(key: string): Shown {
  const [shown, setShown] = useState<Shown>("connecting");
  const [wakes, setWakes] = useState(0);
  // A phone call can cut the stream unnoticed, and the computer has moved on by its end.
  useEffect(() => onWake(() => setWakes((count) => count + 1)), []);
  useEffect(() => {
    // Imported late, or it would be among the code that every route loads.
    const stream = import("~/lib/live-connection").then(({ keepStream }) =>
      keepStream({
        path: "pairing.events",
        headers: { "X-Pairing-Key": key },
        onEvent(event) {
          if (event.type === "paired_call") setShown(event.call ?? "waiting");
        },
        onLost(status) {
          setShown(status === 404 ? "ended" : "connecting");
          if (status === 404) stop();
        },
      }),
    );
    const stop = (): void => void stream.then((close) => close());
    return () => {
      stop();
      setShown("connecting");
    };
  }, [key, wakes]);
  return shown;
}

function CallScreen({
  call,
  pairingKey: key,
}: {
  call: PairedCall;
  pairingKey: string;
}): ReactElement {
  const { assignmentId: id, phone, name } = call;
  const placing = useMutation({
    async mutationFn() {
      const { allowed } = await api.pairing.dial.mutate({ key, id, phone });
      if (!allowed)
        throw new Error(t("Don't make this call. Your computer says why."));
      if (!(await dial(phone)))
        throw new Error(t("The dialer did not open. Dial the number by hand."));
    },
  });
  return (
    <Screen
      title={t("Paired phone")}
      emphasis="phone"
      width="narrow"
      footer={
        <>
          {placing.error && (
            <Banner tone="error" message={errorMessage(placing.error)} />
          )}
          <Button
            icon="phone"
            variant={placing.isSuccess ? "secondary" : "primary"}
            label={t("Call {phone}", { phone: formatPhone(phone) })}
            busy={placing.isPending}
            onPress={() => placing.mutate()}
          />
        </>
      }
    >
      <EmptyState
        icon="user"
        title={name}
        message={t("Read the script and log the result on your computer.")}
      />
    </Screen>
  );
}

export function PairedPhoneScreen(): ReactElement {
  const { key = "" } = useLocalSearchParams<{ key?: string }>();
  const shown = useComputersCall(key);
  if (typeof shown !== "string")
    return <CallScreen key={shown.phone} call={shown} pairingKey={key} />;
  const { icon, title, message } = NO_CALL[shown];
  return (
    <Screen title={t("Paired phone")} emphasis="phone" width="narrow">
      <EmptyState icon={icon} title={t(title)} message={t(message)} />
    </Screen>
  );
}
