// Makes a phone bank from a saved list and a script.
import type { ReactElement } from "react";
import { useState } from "react";
import { skipToken, useMutation, useQuery } from "@tanstack/react-query";
import { router, useLocalSearchParams } from "expo-router";

import { counted } from "@field/rules/platform/wording";
import type { SavedList } from "@field/validators/map/lists";
import {
  DEFAULT_LEAVE_OUT,
  DEFAULT_QUEUE_SETTINGS,
} from "@field/validators/phone/phone-options";

import {
  Banner,
  Button,
  Card,
  EmptyState,
  goBack,
  QueryView,
  Screen,
  Section,
  Select,
  Text,
  TwoPane,
} from "~/components/ui";
import { errorMessage, trpc } from "~/lib/api";
import { formatCount } from "~/lib/format";
import { mayDiscard } from "~/lib/may-discard";
import { refreshBanks } from "../refresh-banks";
import { readDraft, toDraft } from "./bank-draft";
import type { BankDraft } from "./bank-draft";
import { BankFields } from "./BankFields";
import { CallerPicker } from "./CallerPicker";
import { OrderFields } from "./OrderFields";
import { PaceFields } from "./PaceFields";
import { FollowToggle, LeaveOutChoices } from "./VoterFields";

const HEADER = {
  title: "New phone bank",
  emphasis: "bank",
  width: "wide",
} as const;

export function NewPhoneBankScreen(): ReactElement {
  const query = useQuery(trpc.lists.list.queryOptions());
  if (query.data?.lists.length) return <NewBankForm lists={query.data.lists} />;
  return (
    <Screen {...HEADER} back="/calls">
      <QueryView query={query}>
        {() => (
          <EmptyState
            icon="list"
            title="First, choose who to call"
            message="A phone bank works through a saved list."
            action={{
              label: "Make a list",
              onPress: () => router.dismissTo("/map"),
            }}
          />
        )}
      </QueryView>
    </Screen>
  );
}

function NewBankForm({ lists }: { lists: SavedList[] }): ReactElement {
  const [listId, setListId] = useState(
    useLocalSearchParams<{ listId?: string }>().listId,
  );
  const [edits, setEdits] = useState<Partial<BankDraft>>({});
  const [assigneeIds, setAssigneeIds] = useState<string[]>([]);
  const [onlyAssignees, setOnlyAssignees] = useState(false);
  const [leaveOut, setLeaveOut] = useState(DEFAULT_LEAVE_OUT);
  const [wasSent, setSent] = useState(false);
  const list = lists.find(({ id }) => id === listId);
  const newestScript = useQuery(trpc.scripts.list.queryOptions()).data
    ?.scripts[0];
  const preview = useQuery(
    trpc.phone.previewList.queryOptions(list ? { listId: list.id } : skipToken),
  ).data;
  const create = useMutation(
    trpc.phone.create.mutationOptions({
      onSuccess: ({ id }) => {
        void refreshBanks();
        router.replace(`/calls/${id}`);
      },
    }),
  );

  const draft = {
    ...toDraft({
      ...DEFAULT_QUEUE_SETTINGS,
      name: list?.name ?? "",
      scriptId: newestScript?.id ?? "",
      briefing: "",
    }),
    ...edits,
  };
  const { settings, errors } = readDraft(draft);
  const fields = {
    draft,
    errors: wasSent ? errors : {},
    onChange: (change: Partial<BankDraft>) => setEdits({ ...edits, ...change }),
  };
  const submit = () => {
    setSent(true);
    if (list && settings)
      create.mutate({
        ...settings,
        listId: list.id,
        leaveOut,
        assigneeIds,
        onlyAssignees,
      });
  };
  const leave = async () => {
    if (await mayDiscard(Object.keys(edits).length + assigneeIds.length > 0))
      goBack("/calls");
  };

  const footer = (
    <>
      {create.error && (
        <Banner tone="error" message={errorMessage(create.error)} />
      )}
      {wasSent && !(list && settings) && (
        <Text variant="small" tone="error" center>
          Check the marked fields above.
        </Text>
      )}
      <Button
        label="Create phone bank"
        busy={create.isPending}
        onPress={submit}
      />
    </>
  );
  return (
    <Screen {...HEADER} compactOnPhone back={leave} footer={footer}>
      <TwoPane
        left={
          <Section label="Voters and script">
            <Card>
              <Select
                label="List"
                hint={
                  preview &&
                  `${formatCount(preview.withPhone)} of ${counted(preview.total, "voter")} with a phone number.`
                }
                error={wasSent && !list ? "Choose a list." : undefined}
                options={lists.map(({ id, name, count }) => ({
                  value: id,
                  label: name,
                  detail: counted(count, "voter"),
                }))}
                value={listId}
                onChange={(id) => {
                  setListId(id);
                  if (draft.followList) fields.onChange({ followList: false });
                }}
              />
              {preview?.withPhone === 0 && (
                <Banner
                  tone="caution"
                  message="Nobody on this list has a phone number, so there would be nobody to call."
                />
              )}
              {preview && (
                <LeaveOutChoices
                  counts={preview.groups}
                  value={leaveOut}
                  onChange={setLeaveOut}
                />
              )}
              {list && <FollowToggle {...fields} listId={list.id} />}
              <BankFields {...fields} />
            </Card>
          </Section>
        }
        right={
          <>
            <Section label="Order">
              <Card>
                <OrderFields
                  {...fields}
                  listId={listId}
                  hasScores={preview?.hasScores}
                />
              </Card>
            </Section>
            <Section label="Pace">
              <Card>
                <PaceFields {...fields} />
              </Card>
            </Section>
            <Section label="Callers">
              <Card>
                <CallerPicker
                  value={assigneeIds}
                  onChange={setAssigneeIds}
                  onlyAssignees={onlyAssignees}
                  onLimit={setOnlyAssignees}
                />
              </Card>
            </Section>
          </>
        }
      />
    </Screen>
  );
}
