import type { ColumnLayer } from "../column-layers";
import { ValueColumn } from "../columns/value-column";
import { ContactColumns } from "../contact-columns";
import { PlacedLayer } from "../placed-layer";
import type { SurveyQuestion } from "../read-questions";
import type { Part } from "../voter-columns";
import { VoterColumns } from "../voter-columns";

/** What a snapshot holds of an index. Lists and blocked numbers are quick to read again. */
export interface IndexState {
  marks: {
    capacity: number;
    version: number;
    movedAt: number;
    movedSince: number;
    scriptVersions: number;
    questions: SurveyQuestion[];
  };
  voters: VoterColumns;
  contacts: ContactColumns;
  layers: PlacedLayer[];
  columnLayers: ColumnLayer[];
}

/** A state without its columns. It is stored beside them, as the part of this name. */
export const FRAME = "frame";

export interface Frame {
  marks: IndexState["marks"];
  layers: Pick<PlacedLayer, "head" | "facts">[];
  columnLayers: Omit<ColumnLayer, "column">[];
}

export function frameOf({ marks, layers, columnLayers }: IndexState): Frame {
  return {
    marks,
    layers: layers.map(({ head, facts }) => ({ head, facts })),
    columnLayers: columnLayers.map(({ field, version }) => ({
      field,
      version,
    })),
  };
}

export function emptyState({ marks, ...frame }: Frame): IndexState {
  const [voters, contacts] = [new VoterColumns(), new ContactColumns()];
  const layers = frame.layers.map(
    ({ head, facts }) => new PlacedLayer(head, facts, voters),
  );
  for (const columns of [voters, contacts, ...layers])
    columns.grow(marks.capacity);
  const columnLayers = frame.columnLayers.map((layer) => ({
    ...layer,
    column: new ValueColumn<string>(marks.capacity),
  }));
  return { marks, voters, contacts, layers, columnLayers };
}

export function partsOf(state: IndexState): [name: string, part: Part][] {
  const parts: Record<string, Part> = {
    ...state.voters.parts(),
    contacts: state.contacts,
  };
  for (const { head, areaId, disagreeing } of state.layers) {
    const layer = JSON.stringify([head.id, head.labelField, head.linkedTo]);
    parts[`areas ${layer}`] = areaId;
    parts[`disagreeing ${layer}`] = disagreeing;
  }
  for (const { field, column } of state.columnLayers)
    parts[`kept ${field.slot}`] = column;
  return Object.entries(parts);
}
