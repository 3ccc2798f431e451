// A phone bank's name, script and order.
import type { ReactElement } from "react";
import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";

import { QUEUE_ORDER_WORDS } from "@field/rules/phone/queue-wording";
import { counted } from "@field/rules/platform/wording";
import {
  PHONE_LIMITS,
  QUEUE_ORDERS,
} from "@field/validators/phone/phone-options";

import {
  Banner,
  Column,
  Field,
  FieldFrame,
  PillSwitch,
  QueryView,
  Select,
} from "~/components/ui";
import { trpc } from "~/lib/api";
import type { BankDraft, DraftErrors } from "./bank-draft";

const ORDERS = QUEUE_ORDERS.map((value) => ({
  value,
  label: QUEUE_ORDER_WORDS[value].name,
}));

export interface DraftProps {
  draft: BankDraft;
  errors: DraftErrors;
  onChange: (change: Partial<BankDraft>) => void;
}

interface BankFieldsProps extends DraftProps {
  hasScores?: boolean;
  /** Shown for a script that has been deleted since it was chosen. */
  scriptTitle?: string;
}

export function BankFields({
  draft,
  errors,
  onChange,
  hasScores,
  scriptTitle,
}: BankFieldsProps): ReactElement {
  const query = useQuery(trpc.scripts.list.queryOptions());
  const order = QUEUE_ORDER_WORDS[draft.order];
  return (
    <Column>
      <Field
        label="Name"
        hint="Callers see this."
        error={errors.name}
        value={draft.name}
        maxLength={PHONE_LIMITS.nameLength}
        onChangeText={(name) => onChange({ name })}
      />
      <QueryView query={query}>
        {({ scripts }) =>
          scripts.length === 0 && !scriptTitle ? (
            <Banner
              tone={errors.scriptId ? "error" : "info"}
              message="Callers need a script. A starter takes a minute."
              action={{
                label: "Write a script",
                onPress: () => router.push("/scripts/new"),
              }}
            />
          ) : (
            <Select
              label="Script"
              placeholder={scriptTitle}
              error={errors.scriptId}
              options={scripts.map(({ id, title, questionCount }) => ({
                value: id,
                label: title,
                detail: counted(questionCount, "question"),
              }))}
              value={draft.scriptId}
              onChange={(scriptId) => onChange({ scriptId })}
            />
          )
        }
      </QueryView>
      <FieldFrame
        label="Who is called first"
        hint={hasScores === false ? undefined : order.rule}
      >
        <PillSwitch
          label="Who is called first"
          options={ORDERS}
          value={draft.order}
          onChange={(chosen) => onChange({ order: chosen })}
        />
      </FieldFrame>
      {hasScores === false && <Banner message={order.withoutScores} />}
    </Column>
  );
}
