// Who is called first.
import type { ReactElement } from "react";
import { useQuery } from "@tanstack/react-query";
import { uniqBy } from "es-toolkit/array/uniqBy";

import {
  BUILT_IN_ORDER_COLUMNS,
  QUEUE_ORDER_WORDS,
} from "@field/rules/phone/queue-wording";
import { QUEUE_ORDERS } from "@field/validators/phone/phone-options";

import {
  Banner,
  Column,
  FieldFrame,
  PillSwitch,
  Select,
} from "~/components/ui";
import { trpc } from "~/lib/api";
import type { DraftProps } from "./BankFields";

const ORDERS = QUEUE_ORDERS.map((value) => ({
  value,
  label: QUEUE_ORDER_WORDS[value].name,
}));

const DIRECTIONS = [
  { value: "desc", label: "Highest first" },
  { value: "asc", label: "Lowest first" },
] as const;

const NONE = { value: "", label: "None" };

export function OrderFields({
  draft,
  onChange,
  listId,
  hasScores,
}: DraftProps & { listId?: string; hasScores?: boolean }): ReactElement {
  const { orderBy, firstListId } = draft;
  const order = QUEUE_ORDER_WORDS[draft.order];
  const kept = useQuery(trpc.fields.list.queryOptions()).data?.fields ?? [];
  const columns = uniqBy(
    [
      ...kept.filter(({ kind }) => kind === "number"),
      ...BUILT_IN_ORDER_COLUMNS,
    ],
    ({ key }) => key,
  ).map(({ key, label }) => ({ value: key, label }));
  const lists = (useQuery(trpc.lists.list.queryOptions()).data?.lists ?? [])
    .filter(({ id }) => id !== listId)
    .map(({ id, name }) => ({ value: id, label: name }));
  return (
    <Column>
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
      {hasScores === false && !orderBy && (
        <Banner message={order.withoutScores} />
      )}
      <Select
        label="Order by a column"
        hint={
          orderBy
            ? "The order above breaks ties. Voters with no value come last."
            : undefined
        }
        options={[NONE, ...columns]}
        value={orderBy?.field ?? NONE.value}
        onChange={(field) =>
          onChange({
            orderBy: field ? { direction: "desc", ...orderBy, field } : null,
          })
        }
      />
      {orderBy && (
        <PillSwitch
          label="Direction"
          options={DIRECTIONS}
          value={orderBy.direction}
          onChange={(direction) =>
            onChange({ orderBy: { ...orderBy, direction } })
          }
        />
      )}
      {lists.length > 0 && (
        <Select
          label="Priority list"
          hint="Voters who are also on it come before everyone else."
          placeholder="A deleted list"
          options={[NONE, ...lists]}
          value={firstListId ?? NONE.value}
          onChange={(id) => onChange({ firstListId: id || null })}
        />
      )}
    </Column>
  );
}
