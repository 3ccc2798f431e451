// Why there is no call on screen. Only the server can say that the work is done.
import type { ReactElement } from "react";
import { useState } from "react";

import { t } from "@field/rules/platform/translate";

import { Badge, Button, EmptyState, goBack, Loading } from "~/components/ui";
import { formatDate, formatTime } from "~/lib/format";
import { refreshCalls } from "./session/server-link";
import type { SittingState, SittingStore } from "./session/sitting-store";
import { WAIT_WORDS } from "./sitting/wording";

function resumeWords(resumesAt: string, now: number): string {
  const [day, time] = [formatDate(resumesAt), formatTime(resumesAt)];
  return day === formatDate(now)
    ? t("Calls resume today at {time}, your time", { time })
    : t("Calls resume {day} at {time}, your time", { day, time });
}

interface NoCallsProps {
  store: SittingStore;
  state: SittingState;
  now: number;
  onFinish: () => void;
}

export function NoCalls({
  store,
  state: {
    wait: lastWait,
    failure,
    sitting: { status },
  },
  now,
  onFinish,
}: NoCallsProps): ReactElement {
  const wait =
    status === "open" ? lastWait : { reason: status, resumesAt: null };
  const [isAsking, setAsking] = useState(false);
  const ask = async () => {
    setAsking(true);
    await refreshCalls(store);
    setAsking(false);
  };
  if (failure?.isFinal)
    return (
      <EmptyState
        icon="lock"
        title={t("This phone bank isn't open to you")}
        message={t("Ask your organizer to assign it to you.")}
        action={{ label: t("Back to Home"), onPress: () => goBack("/") }}
      />
    );
  if (failure)
    return (
      <EmptyState
        icon="cloud-off"
        title={t("Can't get your next call")}
        message={t("{message} Everything that you logged is safe.", {
          message: failure.message,
        })}
      >
        <Button label={t("Try again")} busy={isAsking} onPress={ask} />
      </EmptyState>
    );
  if (!wait) return <Loading />;
  const { icon, title, message } = WAIT_WORDS[wait.reason];
  const words = { icon, title: t(title), message: t(message) };
  if (wait.reason === "finished" || wait.reason === "closed")
    return (
      <EmptyState
        {...words}
        action={{ label: t("See what you did"), onPress: onFinish }}
      />
    );
  return (
    <EmptyState {...words}>
      {wait.resumesAt && (
        <Badge
          tone="link"
          icon="clock"
          label={resumeWords(wait.resumesAt, now)}
        />
      )}
      <Button
        variant="link"
        label={t("Check again")}
        busy={isAsking}
        onPress={ask}
      />
    </EmptyState>
  );
}
