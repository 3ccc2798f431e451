import { createHash } from "node:crypto";

import { nameKeyOf } from "../ledger/person";
import type { IncomingGift } from "../ledger/record-gifts";

type FileGift = Pick<IncomingGift, "person" | "date" | "cents">;
type Identity = string | [nameKey: string, phone: string | null];

interface FileReferences {
  /** Two equal rows are two gifts, yet reading the file again gives the same two references. */
  own: (gift: FileGift) => string;
  /** What an earlier copy of the file, without this donor's email or phone, called the gift. Ask once every row has its own. */
  earlier: (gift: FileGift) => string[];
}

/** The fullest first. */
function identities({ person: { name, email, phone } }: FileGift): Identity[] {
  const nameKey = nameKeyOf(name);
  const all: (Identity | null)[] = [
    email,
    phone ? [nameKey, phone] : null,
    [nameKey, null],
  ];
  return all.filter((identity) => identity !== null);
}

/** What a file that has one more row just like this one calls that row. */
export function nextReference(sourceRef: string): string {
  return sourceRef.replace(/\d+$/, (count) => String(Number(count) + 1));
}

/** The same for the references of equal rows. */
export function likenessOf(sourceRef: string): string {
  return sourceRef.replace(/\d+$/, "");
}

/** Names the gifts of one file whose rows have no ids. */
export function fileReferences(): FileReferences {
  const counts = new Map<string, number>();
  const next = (identity: Identity, { date, cents }: FileGift): string => {
    const digest = createHash("sha256")
      .update(JSON.stringify([identity, date, cents]))
      .digest("base64url")
      .slice(0, 22);
    counts.set(digest, (counts.get(digest) ?? 0) + 1);
    return `file:${digest}:${counts.get(digest)}`;
  };
  return {
    own: (gift) => next(identities(gift)[0]!, gift),
    earlier: (gift) =>
      identities(gift)
        .slice(1)
        .map((identity) => next(identity, gift)),
  };
}
