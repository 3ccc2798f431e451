import {
  and,
  asc,
  avg,
  count,
  desc,
  eq,
  isNotNull,
  isNull,
  not,
  or,
} from "drizzle-orm";
import { memoize } from "es-toolkit";

import type { CampaignScope } from "@field/db";
import { isAnyOf, ofCampaign } from "@field/db";
import { layer } from "@field/db/schema/map/layers";
import { voter } from "@field/db/schema/voters/voters";
import { areaLinker } from "@field/geo/boundaries/area-linker";
import { labelAreas } from "@field/geo/boundaries/label-areas";
import type { Point } from "@field/geo/point";
import { boundsContain, boundsOf } from "@field/rules/platform/bounds";
import type { LayerKind } from "@field/validators/platform/enums";

import type { Transact } from "../../platform/services";
import { layerGeometry } from "../voter-index/layer-geometry";

export interface AreaNames {
  label: string;
  /** How the voter files write it, where they do: `0101` for the shape `101`. */
  inFiles: string | undefined;
}

/** Gives the very same object for every point of one area. */
export type AreaNamer = (point: Point) => AreaNames | undefined;

/** Spares reading every voter, where `inFiles` is needed for only one point's area. */
interface Focus {
  point: Point;
  votersWhose: (isWanted: (value: string) => boolean) => Iterable<number>;
}

/** Names points by the layers that stand for the voters' precinct or district. Undefined where there is none. */
export async function openAreaNamer(
  transact: Transact,
  kind: LayerKind,
  focus?: Focus,
): Promise<AreaNamer | undefined> {
  const heads = await transact((scope) =>
    scope.db
      .select({ fileId: layer.fileId, labelField: layer.labelField })
      .from(layer)
      .where(
        ofCampaign(
          scope,
          layer,
          or(
            eq(layer.linkedTo, kind),
            // Districts that are not linked may be those of another office.
            kind === "precinct"
              ? and(eq(layer.kind, kind), isNull(layer.linkedTo))
              : undefined,
          ),
        ),
      )
      .orderBy(isNull(layer.linkedTo), asc(layer.number)),
  );
  if (heads.length === 0) return;
  const layers = await Promise.all(
    heads.map(async ({ fileId, labelField }) => {
      const { boundaries, fields, findArea } = await layerGeometry(
        transact,
        fileId,
      );
      const names = boundaries.map(({ fields }) =>
        fields.get(labelField ?? ""),
      );
      const [labels, linkOf] = [
        labelAreas(names, fields),
        areaLinker(names, fields),
      ];
      return { boundaries, findArea, labels, linkOf };
    }),
  );
  const focusAreas = layers.map(
    ({ findArea }) => focus && findArea(focus.point.lng, focus.point.lat),
  );
  const ordinals = focus?.votersWhose((value) =>
    layers.some(({ linkOf }, at) =>
      linkOf(value).areas.includes(focusAreas[at]!),
    ),
  );
  const values = await transact((scope) =>
    readFileValues(scope, kind, ordinals),
  );
  const namers = layers.map(
    ({ boundaries, findArea, labels, linkOf }): AreaNamer => {
      const links = values.map((each) => ({ ...each, ...linkOf(each.value!) }));
      const namesOf = memoize((area: number): AreaNames => {
        const bounds = boundsOf(boundaries[area]!.shape);
        // A code that other areas or counties share is this area's only if its voters live here.
        const linked = links.find(
          ({ areas, sure, lng, lat }) =>
            areas.includes(area) &&
            ((sure && areas.length === 1) || boundsContain(bounds, lng, lat)),
        );
        return { label: labels[area]!, inFiles: linked?.value ?? undefined };
      });
      return ({ lng, lat }) => {
        const area = findArea(lng, lat);
        return area < 0 ? undefined : namesOf(area);
      };
    },
  );
  return (point) => namers.map((namer) => namer(point)).find(Boolean);
}

/** Commonest first, each with the middle of its voters. */
function readFileValues(
  scope: CampaignScope,
  kind: LayerKind,
  ordinals?: Iterable<number>,
): Promise<(Point & { value: string | null })[]> {
  return scope.db
    .select({
      value: voter[kind],
      lat: avg(voter.lat).mapWith(Number),
      lng: avg(voter.lng).mapWith(Number),
    })
    .from(voter)
    .where(
      ofCampaign(
        scope,
        voter,
        ordinals && isAnyOf(voter.ordinal, [...ordinals]),
        isNotNull(voter[kind]),
        kind === "precinct" ? not(voter.isPrecinctFromMap) : undefined,
      ),
    )
    .groupBy(voter[kind])
    .orderBy(desc(count()), voter[kind]);
}
