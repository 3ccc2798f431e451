import type { Vocabulary } from "@field/rules/assistant/redact";
import { wordsOf } from "@field/rules/assistant/redact";

import { openIndex } from "../../map";
import type { Reader } from "../reader";
import { ENGLISH_WORDS } from "./english-words";

/** The people whom the voter index does not hold. */
const OTHER_PEOPLE = `
  select concat_ws(' ',
    (select string_agg(name, ' ') from donor where campaign_id = $1),
    (select string_agg(name, ' ') from donor_alias where campaign_id = $1),
    (select string_agg(display_name, ' ') from member where campaign_id = $1),
    (select string_agg(first_name || ' ' || last_name, ' ') from voter where campaign_id = $1 and not active)) as names`;

const wordsSoFar = new WeakMap<object, { seen: number; words: Set<string> }>();

/** A column's distinct values only grow, so each is split into words once. */
function wordsIn({ values }: { values: (string | null)[] }): Set<string> {
  const known = wordsSoFar.get(values) ?? { seen: 0, words: new Set<string>() };
  wordsSoFar.set(values, known);
  for (; known.seen < values.length; known.seen++)
    for (const word of wordsOf(values[known.seen] ?? "")) known.words.add(word);
  return known.words;
}

/** The words of every name and street in the campaign, whoever is asking. */
export async function campaignVocabulary({
  services,
  member,
  read,
}: Reader): Promise<Vocabulary> {
  const { voters } = await openIndex(services, member.campaignId);
  const [others] = await read(({ sql, campaignId }) =>
    sql<{ names: string }>(OTHER_PEOPLE, [campaignId]),
  );
  const names = [
    wordsIn(voters.firstName),
    wordsIn(voters.lastName),
    new Set(wordsOf(others!.names)),
  ];
  return {
    english: ENGLISH_WORDS,
    names: { has: (word) => names.some((words) => words.has(word)) },
    streets: wordsIn(voters.street),
  };
}
