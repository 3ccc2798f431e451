// The feed's filters: a side pane on a wide screen, and a sheet on a phone.
import type { ReactElement } from "react";
import { useState } from "react";
import { useQuery } from "@tanstack/react-query";

import { QUALITY_REASON_WORDS } from "@field/rules/platform/wording";
import type { FeedFilters } from "@field/validators/contacts/follow-ups";
import { QUALITY_REASONS } from "@field/validators/platform/enums";
import {
  OUTCOME_WORDS,
  outcomesWith,
} from "@field/validators/platform/outcomes";

import { Column, Select } from "~/components/ui";
import type { Option } from "~/components/ui";
import { trpc } from "~/lib/api";
import { dateRanges } from "./date-ranges";

const REASONS: Option<NonNullable<FeedFilters["reason"]>>[] = [
  { value: "quality", label: "Every quality conversation" },
  ...QUALITY_REASONS.map((value) => ({
    value,
    label: QUALITY_REASON_WORDS[value],
  })),
  ...outcomesWith("opensFollowUp").map((value) => ({
    value,
    label: OUTCOME_WORDS[value],
  })),
];

const byId = ({ id, name }: { id: string; name: string }) => ({
  value: id,
  label: name,
});

interface FeedFilterFieldsProps {
  filters: FeedFilters;
  onChange: (change: FeedFilters) => void;
}

export function FeedFilterFields({
  filters,
  onChange,
}: FeedFilterFieldsProps): ReactElement {
  const choices = useQuery(trpc.followUps.choices.queryOptions()).data;
  const [ranges] = useState(() => dateRanges(new Date()));
  // An answer's "Wants to volunteer" and the quality reason are one choice.
  const whys = new Set([
    ...(choices?.titles ?? []),
    ...REASONS.map(({ label }) => label),
  ]);
  const range = ranges.find(
    ({ from, until }) => from === filters.from && until === filters.until,
  );
  return (
    <Column>
      <Filter
        label="Reason"
        any="Any reason"
        options={[...whys].map((label) => ({ value: label, label }))}
        value={
          filters.title ??
          REASONS.find(({ value }) => value === filters.reason)?.label
        }
        onChange={(why) =>
          onChange({
            reason: REASONS.find(({ label }) => label === why)?.value,
            title: why,
          })
        }
      />
      <Filter
        label="Caller"
        any="Any caller"
        options={choices?.callers.map(byId)}
        value={filters.callerId}
        onChange={(callerId) => onChange({ callerId })}
      />
      <Filter
        label="Precinct"
        any="Any precinct"
        options={choices?.precincts.map((value) => ({ value, label: value }))}
        value={filters.precinct}
        onChange={(precinct) => onChange({ precinct })}
      />
      <Filter
        label="Date"
        any="Any date"
        options={ranges.map(({ label }) => ({ value: label, label }))}
        value={range?.label}
        onChange={(chosen) => {
          const { from, until } =
            ranges.find(({ label }) => label === chosen) ?? {};
          onChange({ from, until });
        }}
      />
      <Filter
        label="Owner"
        any="Any owner"
        options={choices?.owners.map(byId)}
        value={filters.ownerId}
        onChange={(ownerId) => onChange({ ownerId })}
      />
    </Column>
  );
}

interface FilterProps<Value> {
  label: string;
  /** The words for no limit. */
  any: string;
  options?: Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

function Filter<Value extends string>({
  label,
  any,
  options = [],
  value,
  onChange,
}: FilterProps<Value>): ReactElement {
  return (
    <Select<Value | "">
      label={label}
      options={[{ value: "", label: any }, ...options]}
      value={value ?? ""}
      onChange={(chosen) => onChange(chosen === "" ? undefined : chosen)}
    />
  );
}
