// Voids what one member logged, with the count shown first. A notice opens it with `memberId` and `since`.
import type { ReactElement } from "react";
import { skipToken, useMutation, useQuery } from "@tanstack/react-query";
import { router, useLocalSearchParams } from "expo-router";

import { counted } from "@field/rules/platform/wording";
import { totalResults } from "@field/rules/team/result-counts";

import {
  Button,
  Card,
  Column,
  QueryView,
  Row,
  Screen,
  Select,
  Stat,
  Text,
  toast,
  toastError,
} from "~/components/ui";
import { trpc } from "~/lib/api";
import { formatDateTime } from "~/lib/format";
import { useLive } from "~/lib/use-live";
import { SinceChoice } from "./SinceChoice";
import { refetchAfterVoid } from "./void-actions";

export function NewVoidScreen(): ReactElement {
  const params = useLocalSearchParams<{ memberId?: string; since?: string }>();
  const team = useQuery(trpc.voids.members.queryOptions());
  const member = team.data?.members.find(({ id }) => id === params.memberId);
  const since = Date.parse(params.since ?? "") || null;
  const results = member && { id: member.id, since: toInstant(since) };
  const counts = useQuery({
    ...trpc.voids.count.queryOptions(results ?? skipToken),
    ...useLive("attempts", "signatures"),
  });
  const voiding = useMutation(
    trpc.voids.voidMember.mutationOptions({
      onSuccess: ({ voided }) => {
        toast(`${counted(voided, "result")} voided`);
        router.dismissTo("/voids");
      },
      onError: toastError,
      onSettled: refetchAfterVoid,
    }),
  );
  const total = counts.data && totalResults(counts.data);
  return (
    <Screen
      back="/voids"
      width="narrow"
      title="Void results"
      emphasis="results"
      subtitle="Take back what one member logged."
      footer={
        results &&
        total !== undefined && (
          <Button
            label={
              total
                ? `Void ${counted(total, "result")}`
                : "Void any not yet uploaded"
            }
            variant="danger"
            busy={voiding.isPending}
            onPress={() => voiding.mutate(results)}
          />
        )
      }
    >
      <QueryView query={team}>
        {({ members }) => (
          <Select
            label="Member"
            options={members.map(
              ({ id, displayName, joinedAt, removedAt }) => ({
                value: id,
                label: removedAt ? `${displayName} (removed)` : displayName,
                detail: `Joined ${formatDateTime(joinedAt)}`,
              }),
            )}
            value={member?.id}
            onChange={(memberId) => router.setParams({ memberId })}
          />
        )}
      </QueryView>
      {member && (
        <>
          <SinceChoice
            since={since}
            joinedAt={member.joinedAt}
            onChange={(time) => router.setParams({ since: toInstant(time) })}
          />
          <QueryView query={counts}>
            {({ calls, doors, signatures }) => (
              <Card>
                <Row wrap>
                  <Stat value={calls} label="Calls" />
                  <Stat value={doors} label="Doors" />
                  <Stat value={signatures} label="Signatures" />
                </Row>
              </Card>
            )}
          </QueryView>
          <Column gap="sm">
            <Text>
              These leave every queue, turf, filter, report and export. Voters
              that they marked moved, deceased or do not call come back.
            </Text>
            <Text variant="small" tone="muted">
              Results from this period that are still on their phone are voided
              when they arrive.
              {member.removedAt
                ? " "
                : " What they log from now on counts, unless you remove them from the team. "}
              You can undo a void at any time.
            </Text>
          </Column>
        </>
      )}
    </Screen>
  );
}

function toInstant(time: number | null): string | undefined {
  return time === null ? undefined : new Date(time).toISOString();
}
