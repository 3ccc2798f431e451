// From when a member's results are voided, on the device's clock.
import type { ReactElement } from "react";
import { useState } from "react";

import { HOUR_MS } from "@field/rules/platform/durations";

import { Column, PillSwitch, Row, Select } from "~/components/ui";
import { formatDate, formatTime } from "~/lib/format";

const STEP_MS = HOUR_MS / 4;

const PERIODS = [
  { value: "all", label: "Everything" },
  { value: "since", label: "Since a time" },
];

function midnight(time: number, daysOn = 0): number {
  const day = new Date(time);
  return new Date(
    day.getFullYear(),
    day.getMonth(),
    day.getDate() + daysOn,
  ).getTime();
}

function daysBack(from: number, to: number): number[] {
  const days: number[] = [];
  for (let day = midnight(from); day >= midnight(to); day = midnight(day, -1))
    days.push(day);
  return days;
}

/** The quarter hours of the chosen day so far, and the chosen time, which a link may have put between two. */
function timesAround(chosen: number, now: number): number[] {
  const times = new Set([chosen]);
  const end = Math.min(midnight(chosen, 1), now);
  for (let time = midnight(chosen); time < end; time += STEP_MS)
    times.add(time);
  return [...times].sort((a, b) => b - a);
}

interface SinceChoiceProps {
  /** In epoch milliseconds; null for everything. */
  since: number | null;
  joinedAt: string;
  onChange: (since: number | null) => void;
}

export function SinceChoice({
  since,
  joinedAt,
  onChange,
}: SinceChoiceProps): ReactElement {
  const [now] = useState(Date.now);
  return (
    <Column>
      <PillSwitch
        label="Which results"
        options={PERIODS}
        value={since === null ? "all" : "since"}
        onChange={(period) =>
          onChange(period === "all" ? null : (since ?? midnight(now)))
        }
      />
      {since !== null && (
        <Row>
          <Column fill>
            <Select
              label="Day"
              options={daysBack(now, Math.min(since, Date.parse(joinedAt))).map(
                (value) => ({ value, label: formatDate(value) }),
              )}
              value={midnight(since)}
              onChange={onChange}
            />
          </Column>
          <Column fill>
            <Select
              label="Time"
              options={timesAround(since, now).map((value) => ({
                value,
                label: formatTime(value),
              }))}
              value={since}
              onChange={onChange}
            />
          </Column>
        </Row>
      )}
    </Column>
  );
}
