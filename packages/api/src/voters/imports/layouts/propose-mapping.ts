import type { OfficeLevel } from "@field/validators/platform/enums";
import { IMPORT_FIELDS } from "@field/validators/voters/import-fields";
import type { Mapping } from "@field/validators/voters/import-fields";

import { COMMON_DISTRICTS, COMMON_NAMES } from "./common-names";
import type { Layout } from "./layout";
import { alternatives, headerKey } from "./recognize-layout";

/** Proposes each field's columns from the layout, then from common names. The district suits the office. */
export function proposeMapping(
  columns: string[],
  layout: Layout | undefined,
  level: OfficeLevel,
): Mapping {
  const byKey = new Map(
    columns.toReversed().map((column) => [headerKey(column), column]),
  );
  const own = { ...layout?.fields, district: layout?.districts?.[level] };
  const common = { ...COMMON_NAMES, district: COMMON_DISTRICTS[level] };

  const mapping: Mapping = {};
  for (const field of IMPORT_FIELDS) {
    const found = [own[field], common[field]]
      .flatMap((source) => (source ? alternatives(source) : []))
      .map((keys) => keys.flatMap((key) => byKey.get(key) ?? []))
      .find((present) => present.length > 0);
    if (found) mapping[field] = found;
  }

  if (mapping.lastName) delete mapping.fullName;
  if (!mapping.precinct) delete mapping.county;
  // Beside a home address, an election date is only the last one voted in.
  if (mapping.address) delete mapping.electionDate;
  if (!mapping.electionDate) return mapping;
  const { externalId, electionDate, electionType, voteMethod } = mapping;
  return { externalId, electionDate, electionType, voteMethod };
}

export function isMailingColumn(column: string): boolean {
  return /(?<!e.?)mail.*(add|street)|^m_?address/i.test(column);
}
