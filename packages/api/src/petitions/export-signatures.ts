import { SIGNATURE_WORDS } from "@field/rules/petitions/petition-progress";
import { fullName } from "@field/rules/platform/name-case";
import type { ReviewedSignature } from "@field/validators/petitions/petitions";

import type { RawReply } from "../platform/context";
import { csvDownload } from "../platform/files/downloads";
import type { CsvCell } from "../platform/files/downloads";
import type { Transact } from "../platform/services";
import { recordAction } from "../team";
import { readSignatures } from "./read-signatures";
import type { OpenPetition } from "./review-petition";

const ROWS_PER_PAGE = 1_000;

const COLUMNS: Record<string, (signature: ReviewedSignature) => CsvCell> = {
  "Signature ID": ({ id }) => id,
  Name: ({ name }) => name,
  Address: ({ address }) => address,
  "Date of birth": ({ dob }) => dob,
  Status: ({ status }) => SIGNATURE_WORDS[status],
  [SIGNATURE_WORDS.outside]: ({ isOutside }) => (isOutside ? "Yes" : ""),
  "Voter ID": ({ voter }) => voter?.externalId,
  "Voter name": ({ voter }) => voter && fullName(voter),
  "Voter address": ({ voter }) => voter?.address,
  "Collected by": ({ collector }) => collector,
  "Collected at": ({ capturedAt }) => capturedAt,
  [SIGNATURE_WORDS.doubtful]: ({ isDoubtful }) => (isDoubtful ? "Yes" : ""),
  "Decided by": ({ decision }) => decision?.by,
  "Decided at": ({ decision }) => decision?.at,
};

export async function exportSignatures(
  transact: Transact,
  memberId: string,
  opened: OpenPetition,
): Promise<RawReply> {
  const { title } = opened.petition;
  await transact((scope) =>
    recordAction(
      scope,
      memberId,
      "export",
      `Exported the signatures of "${title}"`,
    ),
  );
  async function* pages(): AsyncGenerator<CsvCell[][]> {
    let cursor: string | null = null;
    do {
      const page = await transact((scope) =>
        readSignatures(scope, opened, { cursor }, ROWS_PER_PAGE),
      );
      yield page.signatures.map((signature) =>
        Object.values(COLUMNS).map((cell) => cell(signature)),
      );
      cursor = page.nextCursor;
    } while (cursor);
  }
  return csvDownload(title, Object.keys(COLUMNS), pages());
}
