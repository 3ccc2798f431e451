import { sql } from "drizzle-orm";

import { ATTEMPT_LIMITS } from "@field/validators/contacts/contact-options";
import type { Answers } from "@field/validators/contacts/scripts";

// PostgreSQL spells JSON a little longer than it arrives.
const MOST_BYTES = ATTEMPT_LIMITS.answersBytes * 1.2;

/**
 * SQL for an attempt's answers, read as none where they are larger than a capture may be: a database can hold
 * megabytes of them from before that limit. The first test spares unpacking the largest.
 */
export function storedAnswers(column: string): string {
  return `case when pg_column_size(${column}) > ${MOST_BYTES} then '{}'::jsonb
    when octet_length(${column}::text) > ${MOST_BYTES} then '{}'::jsonb else ${column} end`;
}

/** The same as a column for Drizzle. */
export const STORED_ANSWERS = sql<Answers>`${sql.raw(storedAnswers("attempt.answers"))}`;
