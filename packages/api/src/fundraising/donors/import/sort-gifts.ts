// A file's rows have no ids, so only the rest of the file tells a row read again from a second gift.
import { groupBy, sumBy } from "es-toolkit";

import { nameKeyOf } from "../ledger/person";
import type { IncomingGift } from "../ledger/record-gifts";

/** A gift that an earlier file brought. */
export interface FiledGift {
  id: string;
  sourceRef: string;
  importId: string | null;
  fileName: string | null;
  nameKey: string;
  email: string | null;
  phone: string | null;
  cents: number;
  date: string;
}

export interface Likeness {
  gift: IncomingGift;
  like: FiledGift;
}

export interface SortedGifts {
  fresh: IncomingGift[];
  repeats: Likeness[];
  corrections: Likeness[];
  questions: Likeness[];
}

type Facts = Pick<FiledGift, "nameKey" | "email" | "phone" | "cents" | "date">;

/** So many equal rows are no coincidence. */
const SURE_REPEATS = 3;

const whoIs = ({ nameKey, email }: Facts): string[] =>
  email ? [email, nameKey] : [nameKey];

/** What stays equal when one thing in a row is corrected. */
const WITH_ANOTHER = {
  amount: (gift: Facts) => whoIs(gift).map((who) => `${who} ${gift.date}`),
  name: ({ nameKey, phone, date, cents }: Facts) =>
    [...nameKey.split(" "), ...(phone ? [phone] : [])].map(
      (part) => `${part} ${date} ${cents}`,
    ),
  date: (gift: Facts) => whoIs(gift).map((who) => `${who} ${gift.cents}`),
};

/** "Donors (1).xlsx" is "donors.csv" saved again. */
const stemOf = (fileName: string | null): string | undefined =>
  fileName?.toLowerCase().replace(/( ?\(\d+\))?\.\w+$/, "");

/** Pairs rows with filed gifts that share a key, and takes both out of their sets. */
function pairOff(
  rows: Set<IncomingGift>,
  filed: Set<FiledGift>,
  keysOf: (gift: Facts) => string[],
): Likeness[] {
  if (rows.size === 0 || filed.size === 0) return [];
  const byKey = new Map<string, FiledGift[]>();
  for (const like of filed)
    for (const key of keysOf(like))
      if (!byKey.get(key)?.push(like)) byKey.set(key, [like]);
  return [...rows].flatMap((gift) => {
    const facts = {
      ...gift,
      ...gift.person,
      nameKey: nameKeyOf(gift.person.name),
    };
    for (const alike of keysOf(facts).map((key) => byKey.get(key) ?? []))
      for (let like = alike.pop(); like; like = alike.pop())
        if (filed.delete(like) && rows.delete(gift)) return { gift, like };
    return [];
  });
}

export function sortGifts(
  fileName: string,
  gifts: IncomingGift[],
  filed: FiledGift[],
): SortedGifts {
  const [rows, unseen] = [new Set(gifts), new Set(filed)];
  const byRef = new Map(filed.map((like) => [like.sourceRef, like]));
  const pairs = {
    equal: gifts.flatMap((gift) => {
      const like = [gift.sourceRef, ...(gift.earlierRefs ?? [])]
        .map((ref) => byRef.get(ref))
        .find(Boolean);
      if (!like) return [];
      rows.delete(gift);
      unseen.delete(like);
      return { gift, like };
    }),
    corrected: [
      ...pairOff(rows, unseen, WITH_ANOTHER.amount),
      ...pairOff(rows, unseen, WITH_ANOTHER.name),
    ],
    // Monthly donors look just like this, so it is never taken for a correction unasked.
    redated: pairOff(rows, unseen, WITH_ANOTHER.date),
  };

  const sorted: SortedGifts = {
    fresh: [...rows],
    repeats: [],
    corrections: [],
    questions: [],
  };
  const put = (where: keyof SortedGifts, some: Likeness[]): void => {
    for (const pair of some)
      if (where === "fresh") sorted.fresh.push(pair.gift);
      else sorted[where].push(pair);
  };
  for (const earlier of Object.values(
    groupBy(filed, (like) => like.importId ?? ""),
  )) {
    const [equal = [], corrected = [], redated = []] = Object.values(pairs).map(
      (all) => all.filter(({ like }) => like.importId === earlier[0]!.importId),
    );
    const isSure = equal.length >= SURE_REPEATS;
    const hasItsName = stemOf(earlier[0]!.fileName) === stemOf(fileName);
    const holdsMostOfIt =
      2 * sumBy([equal, corrected], ({ length }) => length) >
      Math.min(earlier.length, isSure ? gifts.length : Infinity);
    const isCopy = holdsMostOfIt && (isSure || hasItsName);
    const repeatsIt =
      isCopy || (holdsMostOfIt && pairs.equal.length >= SURE_REPEATS);
    const ifUnsure = holdsMostOfIt ? "questions" : "fresh";
    put(repeatsIt ? "repeats" : "questions", equal);
    put(isCopy ? "corrections" : ifUnsure, corrected);
    put(ifUnsure, redated);
  }
  // In the file's order, so that the first name under an email is the donor's.
  const fresh = new Set(sorted.fresh);
  return { ...sorted, fresh: gifts.filter((gift) => fresh.has(gift)) };
}
