// Goes through a block's prospects one by one.
import type { ReactElement } from "react";
import { useRef, useState } from "react";
import type { ScrollView } from "react-native";
import { useQuery } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";

import type { Prospect } from "@field/validators/fundraising/call-time";

import {
  Banner,
  Button,
  Column,
  EmptyState,
  goBack,
  QueryView,
  Row,
  Screen,
  TwoPane,
} from "~/components/ui";
import { trpc } from "~/lib/api";
import { mayDiscard } from "~/lib/may-discard";
import { useKeptDraft } from "~/lib/use-kept-draft";
import { BlockProgress } from "./BlockProgress";
import { BlockTotals } from "./BlockTotals";
import { describeBlock } from "./describe-block";
import { ProspectCard } from "./ProspectCard";
import type { CallDrafts } from "./use-call-result";
import { useCallResult } from "./use-call-result";

const isWaiting = ({ outcome, isDue }: Prospect): boolean => isDue || !outcome;

/** The next prospect to call, coming round to those who were skipped. */
function nextAfter(prospects: Prospect[], fromId?: string): string | undefined {
  const at = prospects.findIndex(({ id }) => id === fromId);
  return [...prospects.slice(at + 1), ...prospects.slice(0, at)].find(isWaiting)
    ?.id;
}

export function BlockScreen(): ReactElement {
  const { id, donorId } = useLocalSearchParams<{
    id: string;
    donorId?: string;
  }>();
  const query = useQuery(trpc.callTime.get.queryOptions({ id }));
  const scroller = useRef<ScrollView>(null);
  const drafts = useKeptDraft<CallDrafts>(`call-block-draft ${id}`, {});
  const draftedIds = Object.keys(drafts.draft);
  const [openedId, setOpenedId] = useState(donorId ?? draftedIds.at(-1));

  const prospects = query.data?.prospects ?? [];
  const current =
    prospects.find((each) => each.id === openedId) ?? prospects.find(isWaiting);
  const open = (prospectId?: string) => {
    setOpenedId(prospectId);
    scroller.current?.scrollTo({ y: 0, animated: false });
  };
  const result = useCallResult(id, current, drafts, (savedId) =>
    open(nextAfter(prospects, savedId)),
  );
  const nextId = nextAfter(prospects, current?.id);
  const leave = async () => {
    if (!(await mayDiscard(draftedIds.length > 0))) return;
    drafts.forget();
    goBack("/call-time");
  };

  return (
    <Screen
      compact
      back={leave}
      width="wide"
      title={query.data?.title ?? "Call block"}
      subtitle={query.data && describeBlock(query.data)}
      scrollRef={scroller}
      footer={
        current && (
          <>
            {result.fault &&
              !["pledge", "callbackAt"].includes(result.fault.field ?? "") && (
                <Banner
                  tone="error"
                  message={`Not saved. ${result.fault.message}`}
                />
              )}
            <Row>
              {nextId && (
                <Button
                  variant="secondary"
                  label="Skip"
                  onPress={() => open(nextId)}
                />
              )}
              <Column fill>
                <Button
                  label={nextId ? "Save and next" : "Save"}
                  disabled={!result.outcome}
                  busy={result.isSaving}
                  onPress={result.save}
                />
              </Column>
            </Row>
          </>
        )
      }
    >
      <QueryView query={query}>
        {(block) => (
          <>
            <Column gap="sm">
              <BlockProgress totals={block.totals} />
            </Column>
            <TwoPane
              rightWidth={340}
              left={
                current ? (
                  <ProspectCard
                    prospect={current}
                    result={result}
                    onCall={() => setOpenedId(current.id)}
                  />
                ) : (
                  <EmptyState
                    icon="check-circle"
                    title="Everyone is called"
                    message="Open a prospect to call them again or correct their result."
                  />
                )
              }
              right={
                <BlockTotals
                  block={block}
                  currentId={current?.id}
                  onOpen={open}
                />
              }
            />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
