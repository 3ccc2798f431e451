import { minBy } from "es-toolkit";

import type { AreaLink, AreaLinker } from "@field/geo/boundaries/area-linker";
import { areaLinker } from "@field/geo/boundaries/area-linker";
import { labelAreas } from "@field/geo/boundaries/label-areas";
import type { LabelField } from "@field/geo/boundaries/label-fields";
import type { Bounds } from "@field/rules/platform/bounds";
import { boundsContain, boundsOf } from "@field/rules/platform/bounds";
import type { AreaFinder } from "@field/rules/platform/point-in-polygon";
import type { Area } from "@field/validators/map/layers";

import { hasBit } from "./columns/bitset";
import { FlagColumn } from "./columns/flag-column";
import { ValueColumn } from "./columns/value-column";
import type { LayerGeometry } from "./layer-geometry";
import type { LayerHead } from "./read-head";
import type { VoterColumns } from "./voter-columns";

const NOWHERE = -1;

/** All that a layer needs of its file, until a voter has to be placed. */
export interface LayerFacts {
  names: (string | undefined)[];
  fields: LabelField[];
  bounds: Bounds[];
}

export function layerFacts(
  { labelField, linkedTo }: LayerHead,
  { boundaries, fields }: LayerGeometry,
): LayerFacts {
  return {
    names: boundaries.map(({ fields }) => fields.get(labelField ?? "")),
    fields,
    bounds: linkedTo ? boundaries.map(({ shape }) => boundsOf(shape)) : [],
  };
}

/** An uploaded layer, and the one area of it that each voter is in. */
export class PlacedLayer {
  readonly areas: Area[];
  readonly areaId = new ValueColumn<string>();
  readonly disagreeing = new FlagColumn();
  readonly #linker: AreaLinker;
  readonly #links = new Map<string, AreaLink>();

  constructor(
    public head: LayerHead,
    readonly facts: LayerFacts,
    private readonly voters: VoterColumns,
  ) {
    const { names, fields } = facts;
    const labels = labelAreas(names, fields);
    this.areas = labels.map((label, at) => ({
      id: this.areaPrefix + at.toString(36),
      label,
    }));
    this.#linker = areaLinker(names, fields);
  }

  get areaPrefix(): string {
    return `${this.head.number}.`;
  }

  grow(capacity: number): void {
    this.areaId.grow(capacity);
    this.disagreeing.grow(capacity);
  }

  /** The areas that a value of the linked column names. */
  linkOf(value: string): AreaLink {
    if (!this.#links.has(value)) this.#links.set(value, this.#linker(value));
    return this.#links.get(value)!;
  }

  place(ordinals: number[], { findArea }: LayerGeometry): void {
    this.areaId.setEach(
      ordinals,
      ordinals.map((ordinal) => this.#decideArea(ordinal, findArea)),
    );
  }

  /** The file's value decides where it names an area. Otherwise position does, unless the pin is only a ZIP point. */
  #decideArea(ordinal: number, findArea: AreaFinder): string | null {
    const { voters, head } = this;
    const lng = voters.lng[ordinal]!;
    const lat = voters.lat[ordinal]!;
    const hasDoor =
      hasBit(voters.active.bits, ordinal) && voters.zip.get(ordinal) === null;
    const byPosition = hasDoor ? findArea(lng, lat) : NOWHERE;
    const value = head.linkedTo && voters[head.linkedTo].get(ordinal);
    const link = value ? this.linkOf(value) : undefined;
    // The same code in a county that the layer does not cover is another precinct.
    const trusted =
      link &&
      (link.sure ||
        link.areas.some((area) =>
          boundsContain(this.facts.bounds[area]!, lng, lat),
        ) ||
        findArea(lng, lat) !== NOWHERE);
    const named = trusted ? link.areas : [];

    let area = byPosition;
    if (named.length === 1) area = named[0]!;
    else if (named.length > 1 && hasDoor && !named.includes(byPosition)) {
      area = this.#nearest(named, lng, lat);
    }
    this.disagreeing.set(ordinal, hasDoor && area !== byPosition);
    return area === NOWHERE ? null : this.areas[area]!.id;
  }

  #nearest(areas: number[], lng: number, lat: number): number {
    const distance = (area: number): number => {
      const [west, south, east, north] = this.facts.bounds[area]!;
      return Math.hypot((west + east) / 2 - lng, (south + north) / 2 - lat);
    };
    return minBy(areas, distance)!;
  }
}
