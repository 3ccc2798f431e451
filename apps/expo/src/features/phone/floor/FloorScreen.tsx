// A phone bank's room at this moment, for an admin or its captain.
import type { ReactElement } from "react";
import { useState } from "react";
import { useQuery } from "@tanstack/react-query";
import { router, useLocalSearchParams } from "expo-router";

import { t } from "@field/rules/platform/translate";
import type { FloorCaller } from "@field/validators/phone/floor";
import { FLOOR_LIMITS } from "@field/validators/phone/floor-options";

import {
  Banner,
  Button,
  Card,
  EmptyState,
  IconButton,
  ListRow,
  QueryView,
  Screen,
  TwoPane,
  useIsWide,
} from "~/components/ui";
import { errorStatus, trpc } from "~/lib/api";
import { formatTime } from "~/lib/format";
import { useMember } from "~/lib/session";
import { useLive, useLiveAssignment, useLiveEvent } from "~/lib/use-live";
import { CallerList } from "./CallerList";
import { CaptainSheet, GoalSheet, MessageSheet } from "./FloorSheets";
import { GoalCard, Projector } from "./Progress";
import { QualityFeed } from "./QualityFeed";
import { useIsCutOff } from "./use-is-cut-off";

export function FloorScreen(): ReactElement {
  const { id, view } = useLocalSearchParams<{ id: string; view?: string }>();
  useLiveAssignment(id, "floor");
  // In the address, so that reloading a projected page never shows the room a voter.
  return view === "projector" ? (
    <Projector id={id} onClose={() => router.setParams({ view: undefined })} />
  ) : (
    <Floor id={id} />
  );
}

function Floor({ id }: { id: string }): ReactElement {
  const isAdmin = useMember().role === "admin";
  const isWide = useIsWide();
  const isCutOff = useIsCutOff();
  const live = useLive("floor", "attempts", "members");
  const query = useQuery(trpc.floor.get.queryOptions({ id }, live));
  // Nothing announces that the last callers have fallen silent.
  useLiveEvent("beat", () => {
    const isAnyonePresent = query.data?.callers.some(
      ({ state }) => state !== "offline",
    );
    if (
      live.subscribed &&
      isAnyonePresent &&
      Date.now() - query.dataUpdatedAt > FLOOR_LIMITS.reportMs
    )
      void query.refetch();
  });
  const [sheet, setSheet] = useState<
    "goal" | "captain" | { to?: FloorCaller }
  >();
  const onClose = () => setSheet(undefined);

  if (errorStatus(query.error) === 403)
    return (
      <Screen back title={t("The floor")} emphasis="floor" width="narrow">
        <EmptyState
          icon="lock"
          title={t("You are not this phone bank's captain")}
          message={t("If you need its floor, ask an admin.")}
          action={{
            label: t("Go to Home"),
            onPress: () => router.dismissTo("/"),
          }}
        />
      </Screen>
    );

  const project = {
    icon: "monitor",
    label: t("Projector view"),
    onPress: () => router.setParams({ view: "projector" }),
  } as const;
  return (
    <Screen
      back={isAdmin ? `/calls/${id}` : "/"}
      width="wide"
      title={t("The floor")}
      emphasis="floor"
      subtitle={query.data?.name}
      actions={
        isWide ? (
          <Button compact variant="secondary" {...project} />
        ) : (
          <IconButton {...project} />
        )
      }
      mainAction={
        !!query.data && {
          icon: "message-square",
          label: t("Message everyone"),
          onPress: () => setSheet({}),
        }
      }
    >
      <QueryView query={query}>
        {(floor) => (
          <>
            {(isCutOff || query.isRefetchError) && (
              <Banner
                tone="caution"
                message={t(
                  "The server cannot be reached. This is the floor as of {when}.",
                  { when: formatTime(query.dataUpdatedAt) },
                )}
              />
            )}
            {floor.status !== "open" && (
              <Banner
                tone="caution"
                message={
                  floor.status === "paused"
                    ? t("This phone bank is paused.")
                    : t("This phone bank is closed.")
                }
              />
            )}
            <TwoPane
              rightWidth={340}
              left={
                <>
                  <GoalCard progress={floor} onEdit={() => setSheet("goal")} />
                  <CallerList
                    id={id}
                    floor={floor}
                    onMessage={(to) => setSheet({ to })}
                  />
                </>
              }
              right={
                <>
                  <QualityFeed conversations={floor.qualityConversations} />
                  {isAdmin && (
                    <Card rows>
                      <ListRow
                        icon="flag"
                        title={t("Captain")}
                        subtitle={
                          floor.captain?.displayName ??
                          t("Let a volunteer run this floor")
                        }
                        onPress={() => setSheet("captain")}
                      />
                    </Card>
                  )}
                </>
              }
            />
            {sheet === "goal" && (
              <GoalSheet id={id} goal={floor.goal} onClose={onClose} />
            )}
            {sheet === "captain" && (
              <CaptainSheet
                id={id}
                captainId={floor.captain?.id ?? null}
                onClose={onClose}
              />
            )}
            {typeof sheet === "object" && (
              <MessageSheet id={id} to={sheet.to} onClose={onClose} />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
