import type { Limits } from "../read-limits";
import type { Reader } from "../reader";

/** Whatever a person wrote enters a report through `name` or `quote`, which keep it from a model. */
export interface ReportRequest extends Reader {
  question: string;
  limits: Limits;
  /** For the name of a turf or a member. */
  name: (text: string) => string;
  /** For other written text, such as a note or an answer. */
  quote: (text: string) => string;
}

export interface Report {
  /** Plain sentences. */
  facts: string[];
  /** For a model to summarize. */
  notes?: string[];
}
