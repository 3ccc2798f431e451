// When voters may be called, on their own clocks.
import type { ReactElement } from "react";

import type { CallingHours } from "@field/validators/phone/banks";
import { DEFAULT_QUEUE_SETTINGS } from "@field/validators/phone/phone-options";

import { Column, Row, Select, Toggle } from "~/components/ui";
import { clockTime } from "../clock-time";

const HALF_HOURS = Array.from(
  { length: 49 },
  (_, half) =>
    `${String(Math.floor(half / 2)).padStart(2, "0")}:${half % 2 ? "30" : "00"}`,
);

/** The current time is always among them, since the API takes any minute. */
const optionsFor = (times: string[], current: string) =>
  [...new Set([...times, current])]
    .sort()
    .map((value) => ({ value, label: clockTime(value) }));

interface HoursFieldsProps {
  hours: CallingHours | null;
  error?: string;
  onChange: (hours: CallingHours | null) => void;
}

export function HoursFields({
  hours,
  error,
  onChange,
}: HoursFieldsProps): ReactElement {
  return (
    <Column gap="sm">
      <Toggle
        label="Keep to calling hours"
        hint={
          hours
            ? "In each voter's own time zone."
            : "Voters can be called at any hour, night included."
        }
        value={hours !== null}
        onChange={(isOn) =>
          onChange(isOn ? DEFAULT_QUEUE_SETTINGS.callingHours : null)
        }
      />
      {hours && (
        <Row gap="md" style={{ alignItems: "flex-start" }}>
          <Column fill>
            <Select
              label="From"
              options={optionsFor(HALF_HOURS.slice(0, -1), hours.from)}
              value={hours.from}
              onChange={(from) => onChange({ ...hours, from })}
            />
          </Column>
          <Column fill>
            <Select
              label="Until"
              error={error}
              options={optionsFor(HALF_HOURS.slice(1), hours.until)}
              value={hours.until}
              onChange={(until) => onChange({ ...hours, until })}
            />
          </Column>
        </Row>
      )}
    </Column>
  );
}
