// A caller's side of the floor: it says what they are doing, shows messages, and lets them raise a hand.
import type { ReactElement } from "react";
import { useCallback, useRef, useState } from "react";
import { useMutation, useQuery } from "@tanstack/react-query";
import { useFocusEffect } from "expo-router";

import { t } from "@field/rules/platform/translate";
import { FLOOR_LIMITS } from "@field/validators/phone/floor-options";
import type { CallerActivity } from "@field/validators/phone/floor-options";

import { Banner, IconButton, toastError } from "~/components/ui";
import { api, queryClient, trpc } from "~/lib/api";
import { deviceStore } from "~/lib/device-store";
import { useLive, useLiveEvent } from "~/lib/use-live";

const SETTLE_MS = 300;
const READ_KEY = "read floor messages";
const READ_KEPT = 50;

interface CallerFloorProps {
  id: string;
  callId: string | null | undefined;
  activity: CallerActivity;
}

/** The larger the crowd, the longer an activity must last to be reported, which caps the reports that a server gets. */
function useReports({ id, callId, activity }: CallerFloorProps): void {
  const crowdMs = useRef(0);
  useLiveEvent("beat", ({ spreadMs }) => {
    crowdMs.current = spreadMs;
  });
  useFocusEffect(
    useCallback(() => {
      // A lost report is made good by the next.
      const report = () =>
        void api.floor.report
          .mutate({ id, callId, activity })
          .catch(() => undefined);
      // The server sees for itself that a call has ended.
      const first =
        activity === "idle"
          ? undefined
          : setTimeout(report, SETTLE_MS + crowdMs.current);
      const again = setInterval(report, FLOOR_LIMITS.reportMs);
      return () => {
        clearTimeout(first);
        clearInterval(again);
      };
    }, [id, callId, activity]),
  );
}

function useOwnFloor(id: string) {
  const { data, refetch } = useQuery(
    trpc.floor.mine.queryOptions({ id }, useLive("floor")),
  );
  const hand = useMutation(
    trpc.floor.raiseHand.mutationOptions({
      onSuccess: () => refetch(),
      onError: toastError,
    }),
  );
  return {
    messages: data?.messages ?? [],
    isHandRaised: data?.isHandRaised ?? false,
    setHand: (isRaised: boolean) => hand.mutate({ id, isRaised }),
  };
}

export function HandButton({ id }: { id: string }): ReactElement {
  const { isHandRaised, setHand } = useOwnFloor(id);
  return (
    <IconButton
      icon="help-circle"
      label={isHandRaised ? t("Lower your hand") : t("Raise your hand")}
      variant={isHandRaised ? "active" : "filled"}
      onPress={() => setHand(!isHandRaised)}
    />
  );
}

export function CallerFloor(props: CallerFloorProps): ReactElement {
  useReports(props);
  const { messages, isHandRaised, setHand } = useOwnFloor(props.id);
  useLiveEvent("message", ({ assignmentId: id, message }) =>
    queryClient.setQueryData(
      trpc.floor.mine.queryKey({ id }),
      (mine) =>
        mine && {
          ...mine,
          messages: [
            ...mine.messages.filter((each) => each.id !== message.id),
            message,
          ],
        },
    ),
  );
  const [readIds, setReadIds] = useState(
    () => deviceStore.get<string[]>(READ_KEY) ?? [],
  );
  const dismiss = (id: string) => {
    const ids = [...readIds.slice(-READ_KEPT), id];
    deviceStore.set(READ_KEY, ids);
    setReadIds(ids);
  };
  // One at a time, or they would cover the script on a phone.
  const unread = messages
    .slice(-FLOOR_LIMITS.messagesShown)
    .filter(({ id }) => !readIds.includes(id))
    .at(-1);
  return (
    <>
      {unread && (
        <Banner
          title={
            unread.isForEveryone
              ? t("{senderName} to everyone", { senderName: unread.senderName })
              : t("{senderName} to you", { senderName: unread.senderName })
          }
          message={unread.text}
          onDismiss={() => dismiss(unread.id)}
        />
      )}
      {isHandRaised && (
        <Banner
          tone="caution"
          message={t("Your hand is up.")}
          action={{ label: t("Lower it"), onPress: () => setHand(false) }}
        />
      )}
    </>
  );
}
