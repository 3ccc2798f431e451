import type { InsertedVoter } from "@field/db";
import type { SeededRandom } from "@field/rules/platform/seeded-random";

import type { Membership } from "../platform/identify";
import type { Services, Transact } from "../platform/services";

/** The sample campaign so far. Later steps build on the ids that earlier ones leave in `made`. */
export interface SampleBuild {
  services: Services;
  transact: Transact;
  random: SeededRandom;
  admin: Membership;
  /** Invented volunteers, who have no account. */
  volunteers: Membership[];
  voters: InsertedVoter[];
  made: {
    precinctLayerId?: string;
    listId?: string;
    scriptId?: string;
    phoneAssignmentId?: string;
  };
}

/** One feature's share of the sample campaign. */
export type SampleStep = (build: SampleBuild) => Promise<void>;
