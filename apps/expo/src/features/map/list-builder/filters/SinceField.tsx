import type { ReactElement } from "react";
import { useState } from "react";

import { DAY_MS } from "@field/rules/platform/durations";

import { Chip, ChipRow, Column, Field } from "~/components/ui";
import { space } from "~/styles";
import { changeFilters, useBuilder } from "../builder-store";

const DATE_LENGTH = "YYYY-MM-DD".length;

/** Canadian English writes the device's own date as YYYY-MM-DD. */
const daysAgo = (days: number) =>
  new Date(Date.now() - days * DAY_MS).toLocaleDateString("en-CA");

export const isDate = (text: string): boolean =>
  text.length === DATE_LENGTH && new Date(text).toJSON()?.startsWith(text);

/** The date from which "contacted" and "not contacted" count. */
export function SinceField(): ReactElement | null {
  const contact = useBuilder((state) => state.chips.contact);
  const [typed, setTyped] = useState<string>();
  if (!contact) return null;

  const setSince = (text: string) => {
    const usable = text === "" || isDate(text);
    setTyped(usable ? undefined : text);
    if (usable)
      changeFilters({ contact: { ...contact, since: text || undefined } });
  };
  const presets = {
    Ever: "",
    "Past week": daysAgo(7),
    "Past 30 days": daysAgo(30),
  };
  return (
    <Column gap="sm" style={{ paddingVertical: space.sm }}>
      <ChipRow label="Period">
        {Object.entries(presets).map(([label, since]) => (
          <Chip
            key={label}
            role="radio"
            label={label}
            selected={(contact.since ?? "") === since}
            onPress={() => setSince(since)}
          />
        ))}
      </ChipRow>
      <Field
        label="Since"
        placeholder="YYYY-MM-DD"
        keyboardType="numbers-and-punctuation"
        maxLength={DATE_LENGTH}
        value={typed ?? contact.since ?? ""}
        error={typed && `Enter a date such as ${daysAgo(7)}.`}
        onChangeText={setSince}
      />
    </Column>
  );
}
