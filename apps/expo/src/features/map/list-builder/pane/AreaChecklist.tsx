import type { ReactElement } from "react";
import { useMemo, useState } from "react";

import {
  CheckRow,
  Column,
  QueryView,
  SearchField,
  Text,
} from "~/components/ui";
import { formatCount } from "~/lib/format";
import { LongList } from "~/platform/long-list";
import { TOUCH_SIZE } from "~/styles";
import { select, useBuilder } from "../builder-store";
import type { BuilderAreas, NamedArea } from "../use-areas";
import type { Shading } from "../use-shading";

interface AreaChecklistProps {
  areas: BuilderAreas;
  shading: Shading | undefined;
  onShowArea: (area: NamedArea) => void;
}

const byName = new Intl.Collator("en-US", { numeric: true });

/** The map's areas as checkboxes: for finding one by name, and for keyboards and screen readers. */
export function AreaChecklist({
  areas,
  shading,
  onShowArea,
}: AreaChecklistProps): ReactElement {
  const [search, setSearch] = useState("");
  const { areaIds, shapes } = useBuilder((state) => state.history.present);
  const all = areas.shapes.data;
  const sorted = useMemo(
    () => [...(all ?? [])].sort((a, b) => byName.compare(a.name, b.name)),
    [all],
  );
  const wanted = search.trim().toLowerCase();
  const selected = new Set(areaIds);
  const rows = sorted
    .filter(({ name }) => name.toLowerCase().includes(wanted))
    .map((area) => ({
      area,
      checked: selected.has(area.id),
      count: shading?.matching[area.id],
    }));

  const toggle = (area: NamedArea, checked: boolean) => {
    select({ type: "toggle", areaId: area.id });
    if (checked && wanted) onShowArea(area);
  };
  const drawn = shapes.map((_, shapeIndex) => (
    <CheckRow
      key={shapeIndex}
      label={`Drawn shape ${shapeIndex + 1}`}
      checked
      onChange={() => select({ type: "erase", shapeIndex })}
    />
  ));

  if (!areas.layer)
    return (
      <Column gap="sm">
        {drawn}
        <Text tone="muted">
          Your voter file has no precincts or districts. Add boundaries, or draw
          a shape.
        </Text>
      </Column>
    );
  return (
    <Column fill gap="sm">
      <SearchField
        label="Find an area by name"
        value={search}
        onChangeText={setSearch}
      />
      <QueryView query={areas.shapes}>
        {() => (
          <LongList
            data={rows}
            recycleItems={false}
            estimatedItemSize={TOUCH_SIZE}
            keyboardShouldPersistTaps="handled"
            style={{ flex: 1 }}
            keyExtractor={({ area }) => area.id}
            ListHeaderComponent={<>{drawn}</>}
            ListEmptyComponent={
              <Text tone="muted">
                No area in {areas.layer?.name} has that name.
              </Text>
            }
            renderItem={({ item: { area, checked, count } }) => (
              <CheckRow
                label={area.name}
                detail={count === undefined ? undefined : formatCount(count)}
                checked={checked}
                onChange={(next) => toggle(area, next)}
              />
            )}
          />
        )}
      </QueryView>
    </Column>
  );
}
