import { chipId } from "@field/rules/map/filter-chips";
import { FILTER_NAMES } from "@field/rules/map/shown-filters";
import type {
  ChipId,
  Chosen,
  FilterName,
  Filters,
} from "@field/validators/map/filters";

import type { ValueColumn } from "../columns/value-column";
import type { OnDemandColumn } from "../on-demand-columns";
import type { Cell } from "../read-cells";
import type { VoterIndex } from "../voter-index";
import type { Reading } from "./filter-kinds";
import { INDEXED_FILTERS } from "./indexed-filters";

export interface Sources {
  index: VoterIndex;
  columns: Map<ChipId, OnDemandColumn>;
  now: Date;
}

/** The on-demand columns of these filters, and of these other chips. */
export async function openColumns(
  index: VoterIndex,
  filters: Filters,
  chipIds: string[],
): Promise<Sources["columns"]> {
  const others = chipIds.map((id) => id.split(":"));
  const columnsOf = <Name extends FilterName>(
    name: Name,
    chosen?: Chosen[Name],
  ) => {
    const { onDemand } = INDEXED_FILTERS[name];
    if (!onDemand) return [];
    const parts = new Set<string | undefined>(
      chosen ? (onDemand.partsOf?.(chosen) ?? [undefined]) : [],
    );
    for (const [other, part] of others)
      if (other === name) parts.add(onDemand.partsOf && part);
    return [...parts].map(
      async (part) =>
        [chipId(name, part), await onDemand.open(index, part)] as const,
    );
  };
  return new Map(
    await Promise.all(
      FILTER_NAMES.flatMap((name) => columnsOf(name, filters[name])),
    ),
  );
}

export function readingOf(
  { index, columns, now }: Sources,
  name: FilterName,
): Reading {
  return {
    index,
    now,
    columnOf: <Value extends Cell>(part?: string) =>
      columns.get(chipId(name, part)) as unknown as ValueColumn<Value>,
  };
}
