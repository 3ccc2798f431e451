import { appLinksRouter } from "./app-links/router";
import { assignmentsRouter } from "./assignments/router";
import { assistantRouter } from "./assistant/router";
import { attemptsRouter } from "./attempts/router";
import { auditRouter } from "./audit/router";
import { authRouter } from "./auth/router";
import { basemapRouter } from "./basemap/router";
import { callTimeRouter } from "./call-time/router";
import { campaignDataRouter } from "./campaign-data/router";
import { campaignsRouter } from "./campaigns/router";
import { conversationsRouter } from "./conversations/router";
import { devicesRouter } from "./devices/router";
import { doNotCallRouter } from "./do-not-call/router";
import { donorsRouter } from "./donors/router";
import { healthProcedure } from "./http/health";
import { importsRouter } from "./imports/router";
import { actBlueRouter } from "./integrations/actblue/router";
import { plaidRouter } from "./integrations/plaid/router";
import { integrationsRouter } from "./integrations/router";
import { invitesRouter } from "./invites/router";
import { joinRouter } from "./join/router";
import { layersRouter } from "./layers/router";
import { listsRouter } from "./lists/router";
import { meRouter } from "./me/router";
import { membersRouter } from "./members/router";
import { noticesRouter } from "./notices/router";
import { petitionsRouter } from "./petitions/router";
import { signaturesRouter } from "./petitions/signatures-router";
import { phoneReportsRouter } from "./phone-reports/router";
import { phoneRouter } from "./phone/router";
import { sampleRouter } from "./sample/router";
import { scriptsRouter } from "./scripts/router";
import { streetsRouter } from "./streets/router";
import { router } from "./trpc";
import { turfsRouter } from "./turfs/router";
import { voidsRouter } from "./voids/router";
import { votersRouter } from "./voters/router";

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
  conversations: conversationsRouter,
  devices: devicesRouter,
  doNotCall: doNotCallRouter,
  donors: donorsRouter,
  health: healthProcedure,
  layers: layersRouter,
  lists: listsRouter,
  imports: importsRouter,
  plaid: plaidRouter,
  integrations: integrationsRouter,
  invites: invitesRouter,
  join: joinRouter,
  me: meRouter,
  members: membersRouter,
  notices: noticesRouter,
  petitions: petitionsRouter,
  signatures: signaturesRouter,
  phoneReports: phoneReportsRouter,
  sample: sampleRouter,
  phone: phoneRouter,
  streets: streetsRouter,
  scripts: scriptsRouter,
  turfs: turfsRouter,
  voids: voidsRouter,
  voters: votersRouter,
});

export type FieldRouter = typeof fieldRouter;
