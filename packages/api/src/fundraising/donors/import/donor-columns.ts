import { foldText } from "@field/rules/platform/fold-text";

import { unreadable } from "../../../platform/parsing/table-limits";

/** Headings without spaces, and without a leading "donor", "contribution" or the like. The first listed wins. */
const HEADINGS = {
  name: ["name", "fullname", "donor", "contributor"],
  firstName: ["firstname", "first", "givenname"],
  lastName: ["lastname", "last", "surname"],
  email: ["email", "emailaddress", "preferredemail"],
  phone: [
    "phone",
    "phonenumber",
    "preferredphone",
    "cell",
    "cellphone",
    "mobile",
    "mobilephone",
    "homephone",
    "telephone",
  ],
  amount: ["amount", "amountusd", "gift", "donation", "contribution"],
  date: ["date", "datereceived", "receiveddate", "receiptdate", "createdat"],
  preference: ["contactpreference", "preference"],
  band: ["capacityband", "band"],
  lineItemId: ["lineitemid"],
  recipientId: ["recipientid"],
  fee: ["fee"],
  payoutId: ["disbursementid"],
  refundId: ["refundid"],
  refundDate: ["refunddate"],
};
const PREFIX =
  /^(donor|contributor|contribution|donation|gift|transaction)(?=.)/;

type DonorField = keyof typeof HEADINGS;
export type DonorCells = Record<DonorField, string>;

export interface DonorColumns {
  cellsOf: (row: string[]) => DonorCells;
  ignored: string[];
}

/** Finds the columns by their headings. A file that could only be misread is refused. */
export function donorColumns(columns: string[]): DonorColumns {
  const written = columns.map((name) =>
    foldText(name).replace(/[ _]/g, "").replace(PREFIX, ""),
  );
  const places = Object.entries(HEADINGS).map(
    ([field, names]): [string, number] => [
      field,
      names.map((name) => written.indexOf(name)).find((at) => at >= 0) ?? -1,
    ],
  );
  const has = (field: DonorField): boolean =>
    places.some(([name, at]) => name === field && at >= 0);
  if (!has("name") && !has("lastName"))
    throw unreadable(
      "This file needs a header row with a Name column, or First name and Last name.",
    );
  if (has("amount") && !has("date"))
    throw unreadable(
      "This file has an Amount column, so it needs a Date column too.",
    );
  return {
    cellsOf: (row) =>
      Object.fromEntries(
        places.map(([field, at]) => [field, row[at] ?? ""]),
      ) as DonorCells,
    ignored: columns.filter(
      (_, column) => !places.some(([, at]) => at === column),
    ),
  };
}
