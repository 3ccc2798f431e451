// One turf for its organizer: where it stands, who walks it, and Dispatch.
import type { ReactElement } from "react";
import { useMutation, useQuery } from "@tanstack/react-query";
import { router, useLocalSearchParams } from "expo-router";

import { TURF_LIMITS } from "@field/validators/doors/turf-options";
import type { TurfPacket } from "@field/validators/doors/turfs";

import {
  Banner,
  Button,
  Card,
  confirm,
  goBack,
  IconButton,
  promptName,
  QueryView,
  Row,
  Screen,
  Stat,
  toast,
  TwoPane,
  useIsWide,
} from "~/components/ui";
import { ContactProgress } from "~/features/contacts/attempts";
import { api, errorMessage, trpc } from "~/lib/api";
import { useLive } from "~/lib/use-live";
import { palette } from "~/styles";
import { refreshTurfs } from "../refresh-turfs";
import { ScriptChoice } from "../ScriptChoice";
import { TurfStatusBadge } from "../TurfStatusBadge";
import { Crew } from "./Crew";
import { TurfMap } from "./TurfMap";

export function TurfScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useQuery(
    trpc.turfs.packet.queryOptions(
      { id },
      useLive("turfs", "attempts", "voters"),
    ),
  );
  if (query.data) return <TurfDetail turf={query.data} />;
  return (
    <Screen compact title="Turf" back="/turfs">
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}

function TurfDetail({ turf }: { turf: TurfPacket }): ReactElement {
  const { id, name, status, progress } = turf;
  const isWide = useIsWide();
  const change = useMutation({
    mutationFn: (work: () => Promise<unknown>) => work(),
    onSuccess: refreshTurfs,
  });

  const rename = () =>
    promptName({
      title: "Rename turf",
      initial: name,
      maxLength: TURF_LIMITS.nameLength,
      save: (typed) =>
        api.turfs.update.mutate({ id, name: typed }).then(refreshTurfs),
    });
  const remove = async () => {
    if (
      await confirm({
        title: `Delete ${name}?`,
        message: "Its voters stay on their list.",
        confirmLabel: "Delete",
        danger: true,
      })
    )
      change.mutate(() =>
        api.turfs.remove.mutate({ id }).then(() => goBack("/turfs")),
      );
  };
  const dispatch = () =>
    change.mutate(() =>
      api.turfs.dispatch.mutate({ id }).then(() => toast("Turf dispatched")),
    );

  const isDraft = status === "draft";
  const main = isDraft ? (
    <Button
      label="Dispatch"
      icon="send"
      busy={change.isPending}
      onPress={dispatch}
    />
  ) : (
    <Button
      label="Open canvass map"
      icon="map"
      variant="secondary"
      onPress={() => router.push(`/canvass/${id}`)}
    />
  );
  const footer = (
    <>
      {change.error && (
        <Banner tone="error" message={errorMessage(change.error)} />
      )}
      {main}
    </>
  );
  return (
    <Screen
      width="wide"
      compact={!isWide}
      title={name}
      back="/turfs"
      actions={
        <>
          <IconButton
            icon="message-circle"
            label="Analyze with the assistant"
            onPress={() => router.navigate(`/assistant?turfId=${id}`)}
          />
          <IconButton icon="edit-2" label="Rename turf" onPress={rename} />
          {isDraft && (
            <IconButton icon="trash-2" label="Delete turf" onPress={remove} />
          )}
        </>
      }
      footer={!isWide && footer}
    >
      <TwoPane
        rightWidth={380}
        left={<TurfMap turf={turf} />}
        right={
          <>
            <Card>
              <TurfStatusBadge status={status} />
              <Row wrap>
                <Stat label="Doors" value={progress.doors} />
                <Stat label="Voters" value={progress.voters} />
                {!isDraft && (
                  <Stat label="Knocked" value={progress.doorsKnocked} />
                )}
              </Row>
              {!isDraft && (
                <ContactProgress
                  {...progress}
                  total={progress.voters}
                  color={palette.doors}
                />
              )}
              <ScriptChoice
                value={turf.scriptId}
                title={turf.script?.title}
                onChange={(scriptId) =>
                  change.mutate(() => api.turfs.update.mutate({ id, scriptId }))
                }
              />
            </Card>
            <Crew turf={turf} />
            <Button
              variant="secondary"
              icon="printer"
              label="Walk sheet"
              onPress={() => router.push(`/turfs/walk-sheet/${id}`)}
            />
            {isWide && footer}
          </>
        }
      />
    </Screen>
  );
}
