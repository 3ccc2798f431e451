// Why there is no call on screen. Only the server can say that the work is done.
import type { ReactElement } from "react";
import { useState } from "react";

import { Badge, Button, EmptyState, goBack, Loading } from "~/components/ui";
import { formatDate, formatTime } from "~/lib/format";
import { refreshCalls } from "./session/server-link";
import type { SittingState, SittingStore } from "./session/sitting-store";
import { WAIT_WORDS } from "./sitting/wording";

const GO_HOME = { label: "Back to Home", onPress: () => goBack("/") };

function resumeWords(resumesAt: string, now: number): string {
  const day =
    formatDate(resumesAt) === formatDate(now) ? "today" : formatDate(resumesAt);
  return `Calls resume ${day} at ${formatTime(resumesAt)}, your time`;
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
        title="This phone bank isn't open to you"
        message="Ask your organizer to assign it to you."
        action={GO_HOME}
      />
    );
  if (failure)
    return (
      <EmptyState
        icon="cloud-off"
        title="Can't get your next call"
        message={`${failure.message} Everything that you logged is safe.`}
      >
        <Button label="Try again" busy={isAsking} onPress={ask} />
      </EmptyState>
    );
  if (!wait) return <Loading />;
  if (wait.reason === "finished" || wait.reason === "closed")
    return (
      <EmptyState
        {...WAIT_WORDS[wait.reason]}
        action={{ label: "See what you did", onPress: onFinish }}
      />
    );
  return (
    <EmptyState {...WAIT_WORDS[wait.reason]}>
      {wait.resumesAt && (
        <Badge
          tone="link"
          icon="clock"
          label={resumeWords(wait.resumesAt, now)}
        />
      )}
      <Button
        variant="link"
        label="Check again"
        busy={isAsking}
        onPress={ask}
      />
    </EmptyState>
  );
}
