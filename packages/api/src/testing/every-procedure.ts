import { randomUUID } from "node:crypto";
import type { z } from "zod";

import { listTables } from "@field/db";
import type { Queries } from "@field/db";

import type { ProcedureMeta } from "../platform/trpc";
import { fieldRouter } from "../root";
import type { Caller, Reply } from "./caller";
import { exampleInput } from "./example-input";
import { TEST_SIGNATURE } from "./petition-drive";

export interface ProcedureFacts extends Required<ProcedureMeta> {
  name: string;
  type: "query" | "mutation" | "subscription";
  parser?: z.ZodType;
  output?: z.ZodType;
}

type Input = Record<string, unknown>;

interface Definition {
  _def: {
    type: ProcedureFacts["type"];
    inputs: z.ZodType[];
    output?: z.ZodType;
    meta: Required<ProcedureMeta>;
  };
}

/** All but the subscriptions, which never finish answering and have tests of their own. */
export const everyProcedure: ProcedureFacts[] = Object.entries(
  fieldRouter._def.procedures as unknown as Record<string, Definition>,
)
  .filter(([, { _def }]) => _def.type !== "subscription")
  .map(([name, { _def }]) => ({
    name,
    type: _def.type,
    parser: _def.inputs[0],
    output: _def.output,
    ..._def.meta,
  }));

/** Fields whose rules a JSON schema cannot express, so that a walk gets past validation. */
const NEEDED_FIELDS: Record<string, (id: string) => Input> = {
  "actBlue.setEntity": () => ({ entityId: "90001" }),
  "donors.addGift": () => ({ amount: "25" }),
  "phone.dial": () => ({ phone: "+18505550100" }),
  "phone.skip": () => ({ phone: "+18505550100" }),
  "phoneReports.detail": () => ({ timeZone: "America/Chicago" }),
  "shifts.change": () => ({ end: "2030-01-02T17:00:00.000Z" }),
  "shifts.create": () => ({ end: "2030-01-02T17:00:00.000Z" }),
  "signatures.add": () => ({ signatureImage: TEST_SIGNATURE }),
  "streets.fetch": () => ({ fips: "20183" }),
  "tags.add": () => ({ listId: undefined }),
  "tags.remove": () => ({ voterId: undefined }),
  "voters.merge": () => ({ otherId: randomUUID() }),
  "voters.tellApart": () => ({ otherId: randomUUID() }),
};

/** A valid input with `id` in each field that takes one; with `optionalIds` false, only in those that require one. */
export function inputFor(
  { name, parser }: ProcedureFacts,
  id: string,
  optionalIds = true,
): Input {
  return {
    ...(parser && (exampleInput(parser, id, optionalIds) as Input)),
    ...NEEDED_FIELDS[name]?.(id),
  };
}

export function callProcedure(
  caller: Caller,
  { route: { method, path } }: ProcedureFacts,
  input: Input,
): Promise<Reply> {
  const filled = path.replace(/\{(\w+)\}/g, (_, field: string) =>
    String(input[field]),
  );
  if (method !== "GET") return caller.request(method, filled, input);
  const query = Object.entries(input)
    .filter(([field]) => !path.includes(`{${field}}`))
    .map(([field, value]): [string, string] => [
      Array.isArray(value) ? `${field}[]` : field,
      String(value),
    ]);
  return caller.request(
    method,
    `${filled}?${new URLSearchParams(query).toString()}`,
  );
}

/** Ids are random, and these are not. */
const ORDERING = [
  "ordinal",
  "created_at",
  "captured_at",
  "name",
  "display_name",
  "source_ref",
];

/** One id from each of the campaign's tables that has any, by table. In the sample it is the same record every time. */
export async function anIdOfEachKind(
  queries: Queries,
  campaignId: string,
): Promise<Record<string, string>> {
  const ids: Record<string, string> = {};
  for (const { name, perCampaign, columns } of await listTables(queries)) {
    if (!perCampaign || !columns.includes("id")) continue;
    const order = [...ORDERING.filter((each) => columns.includes(each)), "id"];
    const [row] = await queries.sql<{ id: string }>(
      `select id from "${name}" where campaign_id = $1 order by ${order.join()} limit 1`,
      [campaignId],
    );
    if (row) ids[name] = row.id;
  }
  return ids;
}
