import { sampleCallBlock } from "../call-time/sample";
import { sampleDonors } from "../donors/sample";
import { sampleInvite } from "../invites/sample";
import { samplePetition } from "../petitions/sample";
import { samplePhoneBank } from "../phone/sample";
import { sampleScripts } from "../scripts/sample";
import { sampleTurfs } from "../turfs/sample";
import type { SampleStep } from "./sample-step";
import { sampleTownMap } from "./town-map";

/** In order: streets and boundaries, list, script, phone assignment and its history, invite, then the rest. */
export const sampleSteps: SampleStep[] = [
  sampleTownMap,
  sampleScripts,
  samplePhoneBank,
  sampleInvite,
  sampleTurfs,
  samplePetition,
  sampleDonors,
  sampleCallBlock,
];
