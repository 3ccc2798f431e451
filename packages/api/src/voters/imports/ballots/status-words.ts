import type { BallotStatus } from "@field/validators/voters/ballot-options";

const HOW =
  "( (early|in person|by mail|absentee|cured|exception|(and )?(accepted|counted)|on time|timely))*";

/** The first that fits counts. A vote is known only by the whole phrase, since a word more may reverse it. */
const PHRASES: [BallotStatus, RegExp][] = [
  [
    "accepted",
    new RegExp(
      `^(accept(ed)?|acc|(early )?voted?|early voting|in person|counted|tabulated|cast|cured|good|valid|ok|(signature )?verified|received|returned)${HOW}$`,
    ),
  ],
  [
    "sent",
    /^((re ?)?(sent|mailed|issued)( to voter)?|provided|outstanding|in transit|unreturned|not (yet )?(returned|received))$/,
  ],
  [
    "requested",
    /^(requested|applied|not (yet )?(sent|mailed|issued)|(application|request)( (received|approved|accepted|processed))?)$/,
  ],
  [
    "none",
    /^(no|none)$|\b(spoil(ed)?|cancell?ed|void(ed)?|undeliverable|surrendered|replaced|duplicate)\b|^(application|request) (rejected|denied)/,
  ],
  [
    "rejected",
    /^(rej|reject(ed)?|challenged?|not (accepted|counted))\b|\b((pending|needs?|for) cur(e|ing)|cure (needed|required|pending)|curable|deficient|defective|unsigned|incomplete|noncompliant|too late|after deadline|not properly notarized|id not provided|voter error|(no|missing|bad|invalid) (signature|sig|id|witness|date|secrecy)|(signature|sig) (missing|different|mismatch|does not match))\b/,
  ],
];

/** What a status means wherever it is used. Undefined for a bare letter, or words that offices use differently. */
export function statusInWords(cell: string): BallotStatus | undefined {
  const words = cell
    .toLowerCase()
    .replace(/[^a-z\d]+/g, " ")
    .replace(/\bballot\b ?/, "")
    .trim();
  return PHRASES.find(([, pattern]) => pattern.test(words))?.[0];
}
