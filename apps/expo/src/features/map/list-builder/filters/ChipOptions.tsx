import type { ReactElement } from "react";
import { ScrollView } from "react-native";

import { UNKNOWN } from "@field/rules/map/filter-kinds";
import type { FilterChip } from "@field/rules/map/filter-kinds";

import {
  Button,
  CheckRow,
  Column,
  Loading,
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
  search,
  onSearch,
  isCounting,
  onClose,
}: {
  chip: FilterChip;
  search: string;
  onSearch: (text: string) => void;
  isCounting: boolean;
  onClose: () => void;
}): ReactElement {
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
      {(total >= SEARCH_FROM || search !== "") && (
        <SearchField
          label="Search options"
          value={search}
          maxLength={200}
          onChangeText={onSearch}
        />
      )}
      <ScrollView keyboardShouldPersistTaps="handled">
        {chip.groups.map(({ title, options }, group) => {
          const matching = options.filter(({ label }) =>
            label.toLowerCase().includes(wanted),
          );
          const shown = matching.filter(
            ({ chosen, label }, at) =>
              at < MOST_ROWS || chosen || label === UNKNOWN,
          );
          return (
            <Column key={group} gap="none">
              {title && (
                <Text variant="smallStrong" tone="muted">
                  {title}
                </Text>
              )}
              {shown.map(({ label, count, chosen, change }, at) => (
                <CheckRow
                  key={`${at} ${label}`}
                  label={label}
                  detail={formatCount(count)}
                  checked={chosen}
                  onChange={() => changeFilters(change)}
                />
              ))}
              {matching.length > shown.length && (
                <Text variant="small" tone="muted">
                  Search to see the other{" "}
                  {formatCount(matching.length - shown.length)}.
                </Text>
              )}
            </Column>
          );
        })}
        {total === 0 && isCounting && <Loading />}
        {chip.hint && !wanted && <Text tone="muted">{chip.hint}</Text>}
        {chip.range && <RangeFields range={chip.range} />}
        {chip.id === "contact" && <SinceField />}
      </ScrollView>
    </Column>
  );
}
