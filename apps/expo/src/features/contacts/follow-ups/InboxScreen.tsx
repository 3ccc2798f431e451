// The admin's one inbox of follow-ups: from answers, quality conversations and voters who need another language.
import type { ReactElement } from "react";
import { useState } from "react";
import { useQuery } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";

import type { FeedFilters } from "@field/validators/contacts/follow-ups";

import {
  Banner,
  Button,
  Column,
  EmptyState,
  PillSwitch,
  Screen,
  Sheet,
  TwoPane,
  useIsWide,
} from "~/components/ui";
import { trpc } from "~/lib/api";
import { formatCount } from "~/lib/format";
import { Feed, FEED_REFRESH } from "./Feed";
import { FeedFilterFields } from "./FeedFilterFields";
import { saveFeedAsList } from "./save-feed-as-list";

type Status = "open" | "done" | "all";

const STATUS_WORDS = { open: "Open", done: "Done", all: "All" };

export function InboxScreen(): ReactElement {
  const { assignmentId } = useLocalSearchParams<{ assignmentId?: string }>();
  const isWide = useIsWide();
  const [status, setStatus] = useState<Status>("open");
  const [narrowing, setNarrowing] = useState<FeedFilters>({ assignmentId });
  const [isFiltering, setFiltering] = useState(false);
  const { data } = useQuery(
    trpc.followUps.counts.queryOptions({ filters: narrowing }, FEED_REFRESH),
  );

  const counts = data && { ...data, all: data.open + data.done };
  const filters = {
    ...narrowing,
    status: status === "all" ? undefined : status,
  };
  const inUse = Object.values({ ...narrowing, until: undefined }).filter(
    Boolean,
  ).length;
  const narrow = (change: FeedFilters) =>
    setNarrowing({ ...narrowing, ...change });
  const clear = { label: "Clear filters", onPress: () => setNarrowing({}) };

  const fields = (
    <>
      <FeedFilterFields filters={narrowing} onChange={narrow} />
      {inUse > 0 && <Button variant="link" {...clear} />}
    </>
  );
  const feed = (
    <Column>
      <PillSwitch
        label="Follow-up"
        value={status}
        onChange={setStatus}
        options={(["open", "done", "all"] as const).map((value) => ({
          value,
          label: counts
            ? `${STATUS_WORDS[value]} · ${formatCount(counts[value])}`
            : STATUS_WORDS[value],
        }))}
      />
      {narrowing.assignmentId && (
        <Banner
          message="Showing one phone bank."
          action={{
            label: "Show all",
            onPress: () => narrow({ assignmentId: undefined }),
          }}
        />
      )}
      <Feed
        filters={filters}
        empty={
          inUse > 0 ? (
            <EmptyState
              icon="filter"
              title="Nothing matches"
              message="Try fewer filters, or look under All."
              action={clear}
            />
          ) : (
            <EmptyState icon="star" {...emptyWords(status, counts?.all)} />
          )
        }
      />
    </Column>
  );

  return (
    <Screen
      back="/calls"
      width="wide"
      title="Follow-ups"
      compactOnPhone
      subtitle={
        isWide
          ? "What voters asked for, quality conversations, and voters who need another language."
          : undefined
      }
      actions={
        !isWide && (
          <Button
            compact
            variant="secondary"
            label={inUse ? `Filters · ${inUse}` : "Filters"}
            onPress={() => setFiltering(true)}
          />
        )
      }
      mainAction={
        Boolean(counts?.[status]) && {
          icon: "list",
          label: "Save as a list",
          onPress: () => saveFeedAsList(filters),
        }
      }
    >
      {isWide ? <TwoPane left={fields} leftWidth={260} right={feed} /> : feed}
      <Sheet
        open={isFiltering}
        title="Filters"
        onClose={() => setFiltering(false)}
        footer={
          <Button label="Show follow-ups" onPress={() => setFiltering(false)} />
        }
      >
        {fields}
      </Sheet>
    </Screen>
  );
}

function emptyWords(
  status: Status,
  total = 0,
): { title: string; message: string } {
  if (total === 0)
    return {
      title: "No follow-ups yet",
      message:
        "They come from quality conversations, and from answers that a script sets to open one.",
    };
  return status === "open"
    ? {
        title: "All followed up",
        message: "Earlier follow-ups are under Done.",
      }
    : {
        title: "Nothing is marked done",
        message: "Mark a follow-up done once someone has acted on it.",
      };
}
