import { chunk, range } from "es-toolkit";

import { giveWay } from "@field/db";
import { cutText } from "@field/rules/platform/wording";
import { MAP_LIMITS } from "@field/validators/map/map-options";

import type { Services, Transact } from "../../platform/services";
import { hasBit } from "./columns/bitset";
import { ValueColumn } from "./columns/value-column";
import { keptCells, VOTERS_PER_READ } from "./read-cells";
import { readChanges } from "./read-changes";
import type { FieldHead, Head } from "./read-head";
import type { VoterColumns } from "./voter-columns";

export interface ColumnLayer {
  field: FieldHead;
  column: ValueColumn<string>;
  version: number | null;
}

interface Source {
  services: Services;
  transact: Transact;
  voters: VoterColumns;
}

/** The kept columns that are layers. Any filter may name their areas, so they are never loaded on demand. */
export class ColumnLayers {
  all: ColumnLayer[] = [];
  #capacity = 0;

  grow(capacity: number): void {
    this.#capacity = capacity;
    for (const { column } of this.all) column.grow(capacity);
  }

  /** The voters must have caught up first, since only active ones get a value. */
  async follow(source: Source, head: Head): Promise<void> {
    const layers = head.fields
      .filter(({ isLayer }) => isLayer)
      .map((field): ColumnLayer => {
        const held = this.all.find((layer) => layer.field.slot === field.slot);
        return {
          field,
          column: held?.column ?? new ValueColumn(this.#capacity),
          version: held?.version ?? null,
        };
      });
    for (const layer of layers)
      if (layer.version !== head.version) await catchUp(source, layer, head);
    this.all = layers;
  }
}

async function catchUp(
  { services, transact, voters }: Source,
  layer: ColumnLayer,
  head: Head,
): Promise<void> {
  const { field, column, version } = layer;
  const logged =
    version === null
      ? null
      : await transact((scope) => readChanges(scope, version, head.version));
  const pages = chunk(logged ?? range(head.ordinals), VOTERS_PER_READ);
  for (const [turn, ordinals] of pages.entries()) {
    if (turn > 0) await giveWay(services.database);
    const cells = await transact(
      (scope) => keptCells(field.slot)(scope, ordinals),
      { readOnly: true, keyed: true },
    );
    column.setEach(
      ordinals,
      cells.map((cell, at) =>
        cell !== null && hasBit(voters.active.bits, ordinals[at]!)
          ? cutText(String(cell), MAP_LIMITS.nameLength)
          : null,
      ),
    );
  }
  layer.version = head.version;
}
