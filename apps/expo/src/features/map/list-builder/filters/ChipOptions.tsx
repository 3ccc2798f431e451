import type { ReactElement } from "react";
import { useState } from "react";
import { ScrollView } from "react-native";

import type { FilterChip } from "@field/rules/map/filter-kinds";

import {
  Button,
  CheckRow,
  Column,
  Row,
  SearchField,
  Text,
} from "~/components/ui";
import { formatCount } from "~/lib/format";
import { changeFilters } from "../builder-store";
import { RangeFields } from "./RangeFields";
import { SinceField } from "./SinceField";

const SEARCH_FROM = 12;
const MOST_ROWS = 100;

/** An open chip: its options, each with the number of voters that it would give. */
export function ChipOptions({
  chip,
  onClose,
}: {
  chip: FilterChip;
  onClose: () => void;
}): ReactElement {
  const [search, setSearch] = useState("");
  const total = chip.groups.flatMap(({ options }) => options).length;
  const wanted = search.trim().toLowerCase();

  return (
    <Column fill gap="sm" role="group" aria-label={`${chip.title} options`}>
      <Row>
        <Text variant="heading" level={2} style={{ flex: 1 }}>
          {chip.title}
        </Text>
        {chip.value !== undefined && (
          <Button
            label="Clear"
            variant="link"
            compact
            onPress={() => changeFilters(chip.cleared)}
          />
        )}
        <Button label="Done" variant="secondary" compact onPress={onClose} />
      </Row>
      {total >= SEARCH_FROM && (
        <SearchField
          label="Search options"
          value={search}
          onChangeText={setSearch}
        />
      )}
      <ScrollView keyboardShouldPersistTaps="handled">
        {chip.groups.map(({ title, options }, group) => {
          const matching = options.filter(({ label }) =>
            label.toLowerCase().includes(wanted),
          );
          return (
            <Column key={group} gap="none">
              {title && (
                <Text variant="smallStrong" tone="muted">
                  {title}
                </Text>
              )}
              {matching
                .slice(0, MOST_ROWS)
                .map(({ label, count, chosen, change }, at) => (
                  <CheckRow
                    key={`${at} ${label}`}
                    label={label}
                    detail={formatCount(count)}
                    checked={chosen}
                    onChange={() => changeFilters(change)}
                  />
                ))}
              {matching.length > MOST_ROWS && (
                <Text variant="small" tone="muted">
                  Search to see the other{" "}
                  {formatCount(matching.length - MOST_ROWS)}.
                </Text>
              )}
            </Column>
          );
        })}
        {chip.hint && <Text tone="muted">{chip.hint}</Text>}
        {chip.range && <RangeFields range={chip.range} />}
        {chip.id === "contact" && <SinceField />}
      </ScrollView>
    </Column>
  );
}
