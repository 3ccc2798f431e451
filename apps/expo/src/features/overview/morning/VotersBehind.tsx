import type { ReactElement } from "react";
import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";

import { formatCount } from "@field/rules/platform/wording";
import type { MorningVotersRequest } from "@field/validators/overview/morning";

import { Button, QueryView, Sheet, Text } from "~/components/ui";
import { openOnMap } from "~/features/map/list-builder";
import { VoterList } from "~/features/voters/records";
import { trpc } from "~/lib/api";
import type { Whom } from "./report-figures";
import { deviceTimeZone } from "./report-figures";

function AskedVoters({
  request,
  onOpen,
}: {
  request: MorningVotersRequest;
  onOpen: () => void;
}) {
  const query = useQuery(
    trpc.morning.voters.queryOptions(
      { ...request, timeZone: deviceTimeZone() },
      { gcTime: 0 },
    ),
  );
  return (
    <QueryView query={query}>
      {({ count, ordinals }) => (
        <>
          {count > ordinals.length && (
            <Text variant="small" tone="muted">
              Showing {formatCount(ordinals.length)} of {formatCount(count)}.
            </Text>
          )}
          <VoterList search={{ ordinals }} onOpen={onOpen} />
        </>
      )}
    </QueryView>
  );
}

function nextStep(whom: Whom) {
  if ("filters" in whom)
    return { label: "Open on the map", go: () => openOnMap(whom.filters) };
  if (whom.request.figure === "followUpsDue")
    return { label: "Open follow-ups", go: () => router.push("/follow-ups") };
}

/** The voters behind one figure of the report. */
export function VotersBehind({
  whom,
  onClose,
}: {
  whom: Whom;
  onClose: () => void;
}): ReactElement {
  const step = nextStep(whom);
  return (
    <Sheet
      title={whom.title}
      scroll={false}
      onClose={onClose}
      footer={
        step && (
          <Button
            label={step.label}
            onPress={() => {
              onClose();
              return step.go();
            }}
          />
        )
      }
    >
      {"filters" in whom ? (
        <VoterList search={{ filters: whom.filters }} onOpen={onClose} />
      ) : (
        <AskedVoters request={whom.request} onOpen={onClose} />
      )}
    </Sheet>
  );
}
