import type { ReactElement } from "react";
import { useState } from "react";
import { useMutation, useQuery } from "@tanstack/react-query";

import { goalArithmetic } from "@field/rules/map/vote-goal";
import type { Goal, PastTurnout } from "@field/validators/map/plan";

import {
  Banner,
  Button,
  Field,
  PillSwitch,
  QueryView,
  Select,
  Sheet,
  Text,
} from "~/components/ui";
import { refetchVoters } from "~/features/voters/records";
import { fieldFault, trpc } from "~/lib/api";
import { formatCount } from "~/lib/format";
import { mayDiscard } from "~/lib/may-discard";
import type { GoalDraft } from "./goal-draft";
import { readDraft, toDraft } from "./goal-draft";

const WAYS = [
  { value: "worked", label: "Work it out" },
  { value: "typed", label: "Type it in" },
] as const;

const NO_PAST = {
  value: "",
  label: "None",
  detail: "Areas get their part by their voters' history",
};

function pastOption({ id, name, kind, turnout }: PastTurnout) {
  const who = kind === "contest" ? "in your areas" : "of today's voters";
  return {
    value: id,
    label: name,
    detail: `${formatCount(turnout)} ${who} voted`,
  };
}

interface GoalSheetProps {
  goal: Goal;
  onClose: () => void;
}

export function GoalSheet({ goal, onClose }: GoalSheetProps): ReactElement {
  const [edits, setEdits] = useState<Partial<GoalDraft>>({});
  const [wasSent, setSent] = useState(false);
  const past = useQuery(trpc.plan.turnouts.queryOptions());
  const saving = useMutation(
    trpc.plan.setGoal.mutationOptions({
      onSuccess: () => refetchVoters().then(onClose),
    }),
  );
  const draft = { ...toDraft(goal), ...edits };
  const { goal: next, errors } = readDraft(draft);
  const change = (more: Partial<GoalDraft>) => setEdits({ ...edits, ...more });
  const save = () => {
    setSent(true);
    if (next && !saving.isPending) saving.mutate(next);
  };
  const field = (name: keyof typeof errors) => ({
    value: draft[name],
    error: wasSent ? errors[name] : undefined,
    onChangeText: (text: string) => change({ [name]: text }),
    onSubmitEditing: save,
  });

  return (
    <Sheet
      title="Vote goal"
      subtitle={goal.election?.name}
      onClose={async () =>
        (await mayDiscard(Object.keys(edits).some((name) => name !== "way"))) &&
        onClose()
      }
      footer={
        <>
          {saving.error && (
            <Banner tone="error" message={fieldFault(saving.error).message} />
          )}
          {next?.turnout && next.percent ? (
            <Text variant="strong" role="status" center>
              {goalArithmetic(next.turnout, next.percent)}
            </Text>
          ) : null}
          <Button label="Save goal" busy={saving.isPending} onPress={save} />
        </>
      }
    >
      <PillSwitch
        label="How to set the goal"
        options={WAYS}
        value={draft.way}
        onChange={(way) => change({ way })}
      />
      <QueryView query={past}>
        {({ turnouts }) => (
          <Select
            label="A similar past election"
            hint={
              turnouts.length > 0
                ? "Its turnout shares the goal out over your areas."
                : "Import vote history, or add past results to a layer, to choose one."
            }
            options={[NO_PAST, ...turnouts.map(pastOption)]}
            value={draft.pastId}
            onChange={(pastId) => {
              const { turnout = draft.turnout } =
                turnouts.find(({ id }) => id === pastId) ?? {};
              change({ pastId, turnout: String(turnout) });
            }}
          />
        )}
      </QueryView>
      {draft.way === "typed" ? (
        <Field label="Votes needed" inputMode="numeric" {...field("votes")} />
      ) : (
        <>
          <Field
            label="Expected turnout"
            hint="Adjust it if more or fewer will vote this time."
            inputMode="numeric"
            {...field("turnout")}
          />
          <Field
            label="Share wanted, in percent"
            inputMode="decimal"
            {...field("percent")}
          />
        </>
      )}
    </Sheet>
  );
}
