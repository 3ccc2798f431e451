import type { CampaignScope } from "@field/db";
import type { LayerKind } from "@field/validators/platform/enums";

import type { KeptFieldRow } from "../../voters";

export type FieldHead = Pick<
  KeptFieldRow,
  "key" | "slot" | "label" | "kind" | "isLayer"
>;

export interface ElectionHead {
  id: string;
  name: string;
  current: boolean;
}

export interface LayerHead {
  id: string;
  number: number;
  name: string;
  kind: LayerKind;
  labelField: string | null;
  linkedTo: LayerKind | null;
  fileId: string;
}

export interface ListHead {
  id: string;
  name: string;
  revision: number;
}

/** Enough of a campaign's present state to tell what its index lacks. */
export interface Head {
  version: number;
  /** One past the highest ordinal. */
  ordinals: number;
  scriptVersions: number;
  doNotCallVersion: number;
  layers: LayerHead[];
  lists: ListHead[];
  fields: FieldHead[];
  elections: ElectionHead[];
}

const counter = (name: string): string =>
  `coalesce((select value from counter where campaign_id = $1 and name = '${name}'), 0)`;

const HEAD = `
  select ${counter("voter_change")} as version, ${counter("voter_ordinal")} as ordinals,
    ${counter("do_not_call")} as "doNotCallVersion",
    (select count(*) from script_version where campaign_id = $1) as "scriptVersions",
    (select coalesce(json_agg(json_build_object('id', id, 'number', number, 'name', name, 'kind', kind,
        'labelField', label_field, 'linkedTo', linked_to, 'fileId', file_id) order by number), '[]')
      from layer where campaign_id = $1) as layers,
    (select coalesce(json_agg(json_build_object('id', id, 'name', name, 'revision', revision)
        order by created_at desc, id), '[]')
      from saved_list where campaign_id = $1) as lists,
    (select coalesce(json_agg(json_build_object('key', key, 'slot', slot, 'label', label, 'kind', kind,
        'isLayer', is_layer) order by slot), '[]')
      from kept_field where campaign_id = $1) as fields,
    (select coalesce(json_agg(json_build_object('id', id, 'name', name, 'current', is_marked)
        order by is_marked desc, date desc, name), '[]')
      from election where campaign_id = $1) as elections`;

export async function readHead(scope: CampaignScope): Promise<Head> {
  const [head] = await scope.prepared<Head>(HEAD, [scope.campaignId]);
  return head!;
}
