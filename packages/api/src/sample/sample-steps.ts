import type { SampleStep } from "./sample-step";
import { sampleCallBlock } from "./steps/call-time";
import { sampleDonors } from "./steps/donors";
import { sampleInvite } from "./steps/invite";
import { samplePetition } from "./steps/petition";
import { samplePhoneBank } from "./steps/phone-bank";
import { sampleRace } from "./steps/race";
import { sampleScripts } from "./steps/scripts";
import { sampleShifts } from "./steps/shifts";
import { sampleTownMap } from "./steps/town-map";
import { sampleTurfs } from "./steps/turfs";
import { sampleVoteHistory } from "./steps/vote-history";

/** In order: streets and boundaries, list, script, phone assignment and its history, invite, then the rest. */
export const sampleSteps: SampleStep[] = [
  sampleTownMap,
  sampleVoteHistory,
  sampleScripts,
  samplePhoneBank,
  sampleInvite,
  sampleShifts,
  sampleTurfs,
  sampleRace,
  samplePetition,
  sampleDonors,
  sampleCallBlock,
];
