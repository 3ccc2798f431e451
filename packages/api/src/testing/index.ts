export { type Caller, callerFor } from "./caller";
export { eventually } from "./eventually";
export { filledQueue } from "./filled-queue";
export {
  CLIENTS,
  type IdentityStandIn,
  startIdentityStandIn,
} from "./identity-stand-in";
export { inventVoter } from "./invent-voter";
export { logACall } from "./log-a-call";
export { losingCommit } from "./losing-commit";
export { startModelStandIn } from "./model-stand-in";
export { providersAt } from "./providers-at";
export { changeSomething } from "./season/changes";
export { openSeason, type Season } from "./season/open-season";
export { seasonReadings } from "./season/readings";
export { hasSharedFiles, sharedFile } from "./shared-files";
export { askForCode, joinByCode, signInByEmail } from "./signing-in";
export { type StandIn, startStandIn } from "./stand-in";
export {
  newCampaign,
  newUser,
  type TestCampaign,
  type TestMember,
} from "./test-campaign";
export {
  startAfresh,
  startTestServer,
  TEST_SECRET_KEY,
  testServer,
  type TestServer,
} from "./test-server";
export { addToTotals } from "../contacts/member-totals/keep-totals";
export { followVoters } from "../phone/live/tell-callers";
export { geometryCache } from "../map/voter-index/layer-geometry";
export { addTestAttempts, addTestLayer, inSquare, nthSquare } from "./map-kit";
export { forgetSnapshots, snapshotVoters } from "./snapshots";
export { tableDigests } from "./table-digests";
export {
  finishedImport,
  importVoterFile,
  undoImport,
  uploadVoterFile,
} from "./import-voter-file";
export { inventVoterFile } from "./invent-voter-file";
export { ballotsOf } from "./ballots-of";
export { votersOf } from "./voters-of";
export {
  newPhoneBank,
  passMinutes,
  type PhoneBank,
  type TestCaller,
} from "./phone-bank";
export { weeklyShift } from "./weekly-shift";
export { LOWER_48, newCanvass } from "./canvass";
export { newPetitionDrive, SIGNERS, TEST_SIGNATURE } from "./petition-drive";
export {
  anIdOfEachKind,
  callProcedure,
  everyProcedure,
  inputFor,
} from "./every-procedure";
export { actBlueNotice, connectWebhooks } from "./actblue-notices";
export { startActBlueStandIn } from "./actblue-stand-in";
export { startPlaidStandIn } from "./plaid-stand-in";
export { donorTotals } from "./donor-totals";
export { linkedBank } from "./linked-bank";
export { workedCampaign } from "./worked-campaign";
export { workbook, workbookOfXml } from "./workbook";
export { listenLive, type LiveListener } from "./listen-live";
export { addKeptFields } from "../voters/kept/kept-fields";
export { writeKeptRows } from "../voters/kept/kept-rows";
