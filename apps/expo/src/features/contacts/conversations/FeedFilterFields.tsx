// The feed's filters: a side pane on a wide screen, and a sheet on a phone.
import type { ReactElement } from "react";
import { useState } from "react";
import { useQuery } from "@tanstack/react-query";

import { QUALITY_REASON_WORDS } from "@field/rules/platform/wording";
import type { FeedFilters } from "@field/validators/contacts/conversations";
import { QUALITY_REASONS } from "@field/validators/platform/enums";
import { OUTCOME_WORDS } from "@field/validators/platform/outcomes";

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
  { value: "other_language", label: OUTCOME_WORDS.other_language },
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
  const choices = useQuery(trpc.conversations.choices.queryOptions()).data;
  const [ranges] = useState(() => dateRanges(new Date()));
  const range = ranges.find(
    ({ from, until }) => from === filters.from && until === filters.until,
  );
  return (
    <Column>
      <Filter
        label="Reason"
        any="Any reason"
        options={REASONS}
        value={filters.reason}
        onChange={(reason) => onChange({ reason })}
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
