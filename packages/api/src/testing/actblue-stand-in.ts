import { json } from "node:stream/consumers";
import { stringify } from "csv-stringify/sync";

import { DAY_MS } from "@field/rules/platform/durations";

import type { StandIn } from "./stand-in";
import { startStandIn } from "./stand-in";

const COLUMNS = [
  "Receipt ID",
  "Date",
  "Amount",
  "Donor First Name",
  "Donor Last Name",
  "Donor Email",
  "Donor Phone",
  "Reserved",
  "Lineitem ID",
  "Recipient ID",
  "Reserved",
  "Disbursement ID",
  "Refund ID",
  "Fee",
];
const SIX_MONTHS_MS = 181 * DAY_MS;

interface CsvRequest {
  csv_type: string;
  date_range_start: string;
  date_range_end: string;
}

export interface ActBlueStandIn extends StandIn {
  keys: { clientUuid: string; clientSecret: string };
  /** Line items by column name. One with a "Refund ID" is in the refunds report alone. */
  rows: Record<string, string>[];
  requested: CsvRequest[];
  /** Asked before each API request. A status is sent in place of the answer, and an object as the answer. */
  interfere: (
    method: string,
  ) => number | object | undefined | Promise<undefined>;
}

/** ActBlue's CSV API as its notes describe it: each report is in progress once, and then has a download. */
export async function startActBlueStandIn(): Promise<ActBlueStandIn> {
  const polled = new Set<string>();
  const report = ({
    csv_type,
    date_range_start,
    date_range_end,
  }: CsvRequest): string =>
    stringify(
      actBlue.rows.filter(
        (row) =>
          row.Date! >= date_range_start &&
          row.Date! < date_range_end &&
          Boolean(row["Refund ID"]) === (csv_type === "refunded_contributions"),
      ),
      { header: true, columns: COLUMNS },
    );

  const server = await startStandIn(async (request, response) => {
    const send = (status: number, body: object = {}) =>
      response
        .writeHead(status, { "content-type": "application/json" })
        .end(JSON.stringify(body));
    const [, place, id = ""] = request.url!.split("/");
    if (place === "downloads")
      return request.headers.authorization
        ? send(400)
        : response.end(report(actBlue.requested[Number(id)]!));
    if (
      request.headers.authorization !==
      `Basic ${btoa(Object.values(actBlue.keys).join(":"))}`
    )
      return send(401);
    const fault = await actBlue.interfere(request.method!);
    if (fault)
      return typeof fault === "number" ? send(fault) : send(200, fault);
    if (request.method === "POST") {
      const asked = (await json(request)) as CsvRequest;
      if (
        Date.parse(asked.date_range_end) - Date.parse(asked.date_range_start) >
        SIX_MONTHS_MS
      )
        return send(422);
      return send(202, { id: String(actBlue.requested.push(asked) - 1) });
    }
    if (polled.has(id))
      return send(200, {
        id,
        status: "complete",
        download_url: `${server.url}/downloads/${id}`,
      });
    polled.add(id);
    return send(200, { id, status: "in_progress", download_url: null });
  });

  const actBlue: ActBlueStandIn = {
    ...server,
    keys: { clientUuid: "test-client", clientSecret: "test-actblue-secret" },
    rows: [],
    requested: [],
    interfere: () => undefined,
  };
  return actBlue;
}
