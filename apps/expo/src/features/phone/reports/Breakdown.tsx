// The same counts by caller, by precinct and over time. Rows go by name, so nobody is ranked.
import type { ReactElement } from "react";
import { useState } from "react";

import {
  Button,
  Card,
  DataTable,
  PillSwitch,
  SearchField,
  Section,
  Text,
  useIsWide,
} from "~/components/ui";
import type { TableColumn } from "~/components/ui";
import { formatCount } from "~/lib/format";
import { periodLabel } from "./period-label";
import { countWithRate, formatRate } from "./rates";
import type { Report } from "./report-types";

type Line = Report["callers"][number];

const ROWS_AT_A_TIME = 25;

const DIALS: TableColumn<Line> = {
  title: "Dials",
  width: 56,
  numeric: true,
  cell: (line) => line.dials,
};

const FIGURES: TableColumn<Line>[] = [
  DIALS,
  {
    title: "Contacts",
    width: 88,
    numeric: true,
    cell: (line) => countWithRate(line.contacts, line.dials),
  },
  {
    title: "Conversations",
    width: 96,
    numeric: true,
    cell: (line) => countWithRate(line.conversations, line.dials),
  },
  {
    title: "Quality",
    width: 80,
    numeric: true,
    cell: (line) => countWithRate(line.quality, line.conversations),
  },
];

function countOverRate(part: number, whole: number): ReactElement {
  return (
    <>
      <Text variant="small">{formatCount(part)}</Text>
      <Text variant="caption" tone="muted">
        {formatRate(part, whole)}
      </Text>
    </>
  );
}

/** Each rate goes under its count, which leaves a name the room to stay whole. */
const PHONE_FIGURES: TableColumn<Line>[] = [
  DIALS,
  {
    title: "Contacts",
    width: 68,
    numeric: true,
    cell: (line) => countOverRate(line.contacts, line.dials),
  },
  {
    title: "Quality",
    width: 56,
    numeric: true,
    cell: (line) => countOverRate(line.quality, line.conversations),
  },
];

export function Breakdown({ report }: { report: Report }): ReactElement {
  const [view, setView] = useState(0);
  const [search, setSearch] = useState("");
  const [limit, setLimit] = useState(ROWS_AT_A_TIME);
  const isWide = useIsWide();
  const views = [
    { title: "Caller", lines: report.callers },
    { title: "Precinct", lines: report.precincts },
    {
      title: report.step === "day" ? "Day" : "Hour",
      lines: report.periods
        .filter(({ dials }) => dials > 0)
        .map((period) => ({ ...period, name: periodLabel(period.start) })),
    },
  ];
  const { title, lines } = views[view]!;
  const matching = lines.filter(({ name }) =>
    name.toLowerCase().includes(search.trim().toLowerCase()),
  );
  return (
    <Section label="Breakdown">
      <Card>
        <PillSwitch
          label="Break down by"
          options={views.map((option, value) => ({
            value,
            label: option.title,
          }))}
          value={view}
          onChange={(chosen) => {
            setView(chosen);
            setSearch("");
          }}
        />
        {lines.length > ROWS_AT_A_TIME && (
          <SearchField
            label={`Search by ${title.toLowerCase()}`}
            value={search}
            onChangeText={setSearch}
          />
        )}
        <DataTable
          label={`Calls by ${title.toLowerCase()}`}
          columns={[
            { title, width: isWide ? 140 : 112, cell: (line) => line.name },
            ...(isWide ? FIGURES : PHONE_FIGURES),
          ]}
          rows={matching.slice(0, limit)}
          rowKey={(_, place) => place}
        />
        {matching.length > limit && (
          <Button
            variant="link"
            label={`Show more of ${formatCount(matching.length)}`}
            onPress={() => setLimit(limit + ROWS_AT_A_TIME)}
          />
        )}
        <Text variant="small" tone="muted">
          Contacts are a share of dials, and quality a share of conversations.
          Callers mark quality themselves, so read their notes before comparing
          them.
        </Text>
      </Card>
    </Section>
  );
}
