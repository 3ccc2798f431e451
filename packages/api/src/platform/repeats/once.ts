import type { CampaignScope } from "@field/db";

/**
 * Wraps the work of the transaction that creates something. Its result, which must be plain JSON, commits with it,
 * and a repeat of the request gets that result instead. Only a `correctable` route runs again, with `earlier`.
 */
export type Once = <Made>(
  work: (scope: CampaignScope, earlier?: NoInfer<Made>) => Promise<Made>,
) => (scope: CampaignScope) => Promise<Made>;

/** For work that no request can repeat, such as building the sample. */
export const everyTime: Once = (work) => work;
