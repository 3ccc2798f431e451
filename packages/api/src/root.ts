import { assistantRouter } from "./assistant/router";
import { attemptsRouter } from "./contacts/attempts/router";
import { doNotCallRouter } from "./contacts/do-not-call/router";
import { followUpsRouter } from "./contacts/follow-ups/router";
import { scriptsRouter } from "./contacts/scripts/router";
import { turfsRouter } from "./doors/router";
import { callTimeRouter } from "./fundraising/call-time/router";
import { donorsRouter } from "./fundraising/donors/router";
import { actBlueRouter } from "./fundraising/integrations/actblue/router";
import { plaidRouter } from "./fundraising/integrations/plaid/router";
import { integrationsRouter } from "./fundraising/integrations/router";
import { basemapRouter } from "./map/basemap/router";
import { layersRouter } from "./map/layers/router";
import { listsRouter } from "./map/lists/router";
import { planRouter } from "./map/plan/router";
import { contestsRouter } from "./map/results/router";
import { voterSearchProcedures } from "./map/search/procedures";
import { tagsRouter } from "./map/tags/router";
import { appLinksRouter } from "./onboarding/app-links/router";
import { joinRouter } from "./onboarding/join/router";
import { assignmentsRouter } from "./overview/home/router";
import { morningRouter } from "./overview/morning/router";
import { voidsRouter } from "./overview/voids/router";
import { petitionsRouter } from "./petitions/router";
import { signaturesRouter } from "./petitions/signatures-router";
import { floorRouter } from "./phone/floor/router";
import { pairingRouter } from "./phone/pairing/router";
import { phoneReportsRouter } from "./phone/reports/router";
import { phoneRouter } from "./phone/router";
import { sittingRouter } from "./phone/sitting/router";
import { healthProcedure } from "./platform/http/health";
import { probeProcedure } from "./platform/http/probe";
import { router } from "./platform/trpc";
import { sampleRouter } from "./sample/router";
import { auditRouter } from "./team/audit/router";
import { authRouter } from "./team/auth/router";
import { campaignDataRouter } from "./team/campaign-data/router";
import { campaignsRouter } from "./team/campaigns/router";
import { devicesRouter } from "./team/devices/router";
import { invitesRouter } from "./team/invites/router";
import { liveRouter } from "./team/live/router";
import { meRouter } from "./team/me/router";
import { membersRouter } from "./team/members/router";
import { noticesRouter } from "./team/notices/router";
import { shiftsRouter } from "./team/shifts/router";
import { electionsRouter } from "./voters/elections/router";
import { importsRouter } from "./voters/imports/router";
import { fieldsRouter } from "./voters/kept/router";
import { voterRecordProcedures } from "./voters/records/procedures";
import { streetsRouter } from "./voters/streets/router";

export const fieldRouter = router({
  actBlue: actBlueRouter,
  appLinks: appLinksRouter,
  assignments: assignmentsRouter,
  assistant: assistantRouter,
  attempts: attemptsRouter,
  audit: auditRouter,
  auth: authRouter,
  callTime: callTimeRouter,
  campaignData: campaignDataRouter,
  campaigns: campaignsRouter,
  basemap: basemapRouter,
  contests: contestsRouter,
  devices: devicesRouter,
  doNotCall: doNotCallRouter,
  donors: donorsRouter,
  elections: electionsRouter,
  fields: fieldsRouter,
  followUps: followUpsRouter,
  floor: floorRouter,
  health: healthProcedure,
  probe: probeProcedure,
  layers: layersRouter,
  lists: listsRouter,
  live: liveRouter,
  imports: importsRouter,
  plaid: plaidRouter,
  plan: planRouter,
  integrations: integrationsRouter,
  invites: invitesRouter,
  join: joinRouter,
  me: meRouter,
  members: membersRouter,
  morning: morningRouter,
  notices: noticesRouter,
  pairing: pairingRouter,
  petitions: petitionsRouter,
  signatures: signaturesRouter,
  phoneReports: phoneReportsRouter,
  sample: sampleRouter,
  phone: phoneRouter,
  shifts: shiftsRouter,
  sitting: sittingRouter,
  streets: streetsRouter,
  scripts: scriptsRouter,
  tags: tagsRouter,
  turfs: turfsRouter,
  voids: voidsRouter,
  voters: router({ ...voterSearchProcedures, ...voterRecordProcedures }),
});

export type FieldRouter = typeof fieldRouter;
