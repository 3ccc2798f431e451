import { randomUUID } from "node:crypto";

import { reserveOrdinals } from "@field/db";
import type { CampaignScope } from "@field/db";
import {
  EMPTY_TALLY,
  TALLY_KEYS,
} from "@field/validators/voters/import-fields";
import type { ImportTally } from "@field/validators/voters/import-fields";

import { readKeptRows } from "../../kept/kept-rows";
import { saveVotes } from "../history/save-votes";
import { lockingLookups } from "../matching/voter-lookups";
import type { VoterLookups } from "../matching/voter-lookups";
import { matchVoters } from "../matching/voter-matcher";
import type { Match } from "../matching/voter-matcher";
import type { Voter } from "../rows/person";
import type { PreparedBatch } from "../rows/prepare-batch";
import { Listings } from "../undoing/listings";
import { recordBatch, recordChanges } from "../undoing/undo-record";
import type { ImportRun } from "./import-run";
import { saveRejections } from "./save-rejections";
import { settleBatch } from "./settle-batch";
import type { Settled } from "./settle-batch";
import { VoterEdits } from "./voter-edits";

interface SaveOptions {
  /** Tells when the database has long work in hand. */
  onWriting?: () => void;
  /** Who the batch's rows are, where an admin has said so. */
  match?: Match<Voter>;
}

/** Saves a batch's voters, rejected rows and undo record. Returns the import's tally with them added, and who was saved. */
export async function saveBatch(
  scope: CampaignScope,
  run: ImportRun,
  before: ImportTally,
  batch: PreparedBatch,
  { onWriting, match }: SaveOptions = {},
): Promise<Pick<Settled, "tally" | "saved">> {
  // Takes the counter's lock, so that two imports cannot both find someone missing and add them.
  const nextOrdinal = await reserveOrdinals(scope, 0);
  const { edits, ...settled } = await decideBatch(
    lockingLookups(scope),
    run,
    batch,
    { nextOrdinal, match },
  );
  const { saved, removed, rejections } = settled;

  await edits.write(scope, onWriting);
  const added = [...edits.added].map(({ ordinal }) => ordinal);
  if (added.length > 0) await reserveOrdinals(scope, added.length);
  const withNewVotes = await saveVotes(scope, run.id, run.plan, saved);
  for (const row of saved)
    if (row.as === "unchanged" && withNewVotes.has(row.ordinal))
      row.as = "updated";
  await recordChanges(scope, run.id, edits.changes);
  await recordBatch(scope, run.id, {
    listings: new Listings(run.plan.choices, saved).bytes,
    added,
    removed,
  });
  await saveRejections(scope, run.id, rejections, before.rejected);
  return { tally: tallyWith(settled, before), saved };
}

/** Finds a batch's voters and works out its edits. Without `nextOrdinal`, they are not fit to be written. */
export async function decideBatch(
  lookups: VoterLookups<Voter>,
  run: ImportRun,
  batch: PreparedBatch,
  { nextOrdinal, match }: { nextOrdinal?: number; match?: Match<Voter> } = {},
): Promise<Settled & { edits: VoterEdits }> {
  const { scope } = lookups;
  const matcher = await matchVoters(
    lookups,
    batch.people.map(({ person }) => person),
    {
      isListed:
        run.plan.kind === "voters"
          ? (ordinal) => run.listed.has(ordinal)
          : undefined,
      everyoneHas:
        nextOrdinal === undefined
          ? undefined
          : await run.sourceOfEveryone(scope, nextOrdinal),
    },
  );
  if (match) matcher.find = () => match;
  if (match?.is === "known") matcher.candidates.add(match.voter);
  const ordinals = [...matcher.candidates.byOrdinal.keys()];
  const edits = new VoterEdits(
    await readKeptRows(scope, run.kept.slots.length > 0 ? ordinals : []),
  );

  let ordinal = nextOrdinal ?? Math.max(-1, ...ordinals) + 1;
  // Ids that start alike land together in the primary key, which keeps a large import steady.
  const idStart = randomUUID().slice(0, 8);
  const nextKeys = () => ({
    campaignId: scope.campaignId,
    id: idStart + randomUUID().slice(8),
    ordinal: ordinal++,
  });
  return { edits, ...settleBatch(run, batch, { matcher, edits, nextKeys }) };
}

export function tallyWith(
  { saved, tally }: Settled,
  before = EMPTY_TALLY,
): ImportTally {
  const sum = { ...EMPTY_TALLY, ...before };
  for (const key of TALLY_KEYS) sum[key] += tally[key];
  for (const { as } of saved) sum[as]++;
  return sum;
}
