// What whoever runs the floor can change: a message, the goal and the captain.
import type { ReactElement, ReactNode } from "react";
import { useState } from "react";
import { useMutation } from "@tanstack/react-query";

import { t } from "@field/rules/platform/translate";
import type { FloorCaller, FloorProgress } from "@field/validators/phone/floor";
import {
  FLOOR_LIMITS,
  GOAL_MEASURES,
} from "@field/validators/phone/floor-options";

import {
  Banner,
  Button,
  Chip,
  Field,
  Row,
  Sheet,
  Text,
  toast,
} from "~/components/ui";
import { MemberPicker } from "~/features/team/assignments";
import { api, errorMessage, queryClient, trpc } from "~/lib/api";
import { formatCount } from "~/lib/format";
import { mayDiscard } from "~/lib/may-discard";
import { MEASURE_WORDS } from "./Progress";

interface OnFloor {
  id: string;
  onClose: () => void;
}

interface FloorSheetProps {
  title: string;
  words?: [action: string, done: string];
  /** False while a field is wrong. */
  submit: (() => Promise<unknown>) | false;
  isChanged: boolean;
  onClose: () => void;
  children: ReactNode;
}

function FloorSheet({
  title,
  words: [action, done] = [t("Save"), t("Saved")],
  submit,
  isChanged,
  onClose,
  children,
}: FloorSheetProps): ReactElement {
  const saving = useMutation({
    mutationFn: (send: () => Promise<unknown>) => send(),
    onSuccess: async () => {
      await queryClient.invalidateQueries(trpc.floor.pathFilter());
      onClose();
      toast(done);
    },
  });
  return (
    <Sheet
      title={title}
      onClose={async () => (await mayDiscard(isChanged)) && onClose()}
      footer={
        <>
          {saving.error && (
            <Banner tone="error" message={errorMessage(saving.error)} />
          )}
          <Button
            label={action}
            disabled={!submit}
            busy={saving.isPending}
            onPress={() => submit && saving.mutate(submit)}
          />
        </>
      }
    >
      {children}
    </Sheet>
  );
}

export function MessageSheet({
  id,
  to,
  onClose,
}: OnFloor & { to?: FloorCaller }): ReactElement {
  const [text, setText] = useState("");
  const isWritten = text.trim() !== "";
  return (
    <FloorSheet
      title={
        to
          ? t("To {displayName}", { displayName: to.displayName })
          : t("To everyone")
      }
      words={[t("Send"), t("Sent")]}
      submit={
        isWritten &&
        (() =>
          api.floor.sendMessage.mutate({ id, memberId: to?.memberId, text }))
      }
      isChanged={isWritten}
      onClose={onClose}
    >
      <Field
        label={t("Message")}
        hint={t("It waits on the calling screen for up to an hour.")}
        autoFocus
        multiline
        maxLength={FLOOR_LIMITS.messageLength}
        value={text}
        onChangeText={setText}
      />
    </FloorSheet>
  );
}

export function GoalSheet({
  id,
  goal,
  onClose,
}: OnFloor & Pick<FloorProgress, "goal">): ReactElement {
  const [typed, setTyped] = useState(String(goal?.target ?? ""));
  const [measure, setMeasure] = useState(goal?.measure ?? "conversations");
  const target = Number(typed.replaceAll(",", ""));
  const isValid =
    Number.isInteger(target) && target >= 0 && target <= FLOOR_LIMITS.goal;
  return (
    <FloorSheet
      title={t("Tonight's goal")}
      submit={
        isValid &&
        (() =>
          api.floor.setGoal.mutate({
            id,
            goal: target ? { target, measure } : null,
          }))
      }
      isChanged={target !== (goal?.target ?? 0)}
      onClose={onClose}
    >
      <Row wrap role="radiogroup" aria-label={t("What to count")}>
        {GOAL_MEASURES.map((each) => (
          <Chip
            key={each}
            role="radio"
            label={t(MEASURE_WORDS[each])}
            selected={each === measure}
            onPress={() => setMeasure(each)}
          />
        ))}
      </Row>
      <Field
        label={t("How many")}
        hint={t("All of today's calls count. Leave it empty for no goal.")}
        error={
          isValid
            ? null
            : t("Enter a whole number up to {goal}.", {
                goal: formatCount(FLOOR_LIMITS.goal),
              })
        }
        inputMode="numeric"
        value={typed}
        onChangeText={setTyped}
      />
    </FloorSheet>
  );
}

export function CaptainSheet({
  id,
  captainId,
  onClose,
}: OnFloor & { captainId: string | null }): ReactElement {
  const [memberId, setMemberId] = useState(captainId);
  return (
    <FloorSheet
      title={t("Choose a captain")}
      submit={() => api.floor.setCaptain.mutate({ id, memberId })}
      isChanged={memberId !== captainId}
      onClose={onClose}
    >
      <Text tone="muted">
        {t(
          "A captain sees this floor without voters' names or notes, sets its goal and messages its callers.",
        )}
      </Text>
      <MemberPicker
        single
        label={t("Captain")}
        value={memberId ? [memberId] : []}
        onChange={([chosen]) => setMemberId(chosen ?? null)}
      />
    </FloorSheet>
  );
}
