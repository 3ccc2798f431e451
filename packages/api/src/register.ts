// The one place where a higher domain plugs into a lower one, which may not import it.

import { forgetHistory } from "./assistant/history";
import { attemptChannels } from "./contacts/attempts/attempt-channel";
import { remarkSaysVoted } from "./contacts/attempts/mark-voters";
import { mergeAttempts } from "./contacts/attempts/merge-attempts";
import { blocksChanged } from "./contacts/do-not-call/edit-numbers";
import { prospectReferred } from "./contacts/follow-ups/grant-wishes";
import {
  moveFollowUps,
  releaseFollowUps,
} from "./contacts/follow-ups/update-follow-up";
import { moveTotals } from "./contacts/member-totals/keep-totals";
import { watchInvitesChore } from "./contacts/warnings/watch-invites";
import { watchMembersChore } from "./contacts/warnings/watch-members";
import { doorChannel } from "./doors/door-channel";
import { joinTurfs, mergeInTurfs } from "./doors/join-turfs";
import { warmTurfsChore } from "./doors/turf-board";
import { turfProvider } from "./doors/turf-provider";
import { moveLoggedCalls } from "./fundraising/call-time/log-call";
import { relinkProspects } from "./fundraising/call-time/prospects-from-list";
import { addProspect } from "./fundraising/donors/add-prospect";
import { warmDonorsChore } from "./fundraising/donors/search/find-donors";
import { actBlueSyncJob } from "./fundraising/integrations/actblue/sync-job";
import { dailySyncChore } from "./fundraising/integrations/daily-sync";
import { finishLinksJob } from "./fundraising/integrations/plaid/receive-webhook";
import { bankSyncJob } from "./fundraising/integrations/plaid/sync-job";
import {
  unlinkBankJob,
  unlinkEveryBank,
} from "./fundraising/integrations/plaid/unlink-job";
import { warmOutlinesChore } from "./map/layers/approximate-shapes";
import { areasOfHome } from "./map/layers/areas-of-home";
import { fillNewPrecincts } from "./map/layers/fill-precincts";
import { dropFromLists, mergeInLists } from "./map/lists/follow-voters";
import { listGrew } from "./map/lists/refresh-list";
import {
  snapshotVotersChore,
  warmVotersChore,
} from "./map/voter-index/open-index";
import { pruneSnapshotsChore } from "./map/voter-index/snapshot/stored-snapshots";
import { settleVoidsChore } from "./overview/voids/settle-void";
import {
  matchCorrectedSigner,
  matchImportedSigners,
  unmatchSigners,
} from "./petitions/match-signatures";
import { petitionProvider } from "./petitions/petition-provider";
import { mergeSignatures } from "./petitions/rejudge-signatures";
import { followListsChore } from "./phone/banks/follow-lists";
import { moveCaptaincies } from "./phone/floor/captain";
import { greetOrganizer } from "./phone/floor/open-floor";
import { followBlocks } from "./phone/follow-do-not-call-results";
import {
  followVoters,
  greetCaller,
  withdrawNumbers,
} from "./phone/live/tell-callers";
import { phoneBankProvider } from "./phone/phone-bank-provider";
import { phoneChannel } from "./phone/phone-channel";
import { mergeEntries } from "./phone/queue/merge-entries";
import { fillQueuesChore, wakeQueuesChore } from "./phone/queue/queue-chores";
import { warmReportsChore } from "./phone/reports/open-report";
import { warmStandingsChore } from "./phone/standings/count-standings";
import { statisticsChore } from "./phone/statistics-chore";
import {
  backupMissed,
  nightlyBackupChore,
} from "./platform/backups/nightly-backup";
import type { Chore, Job } from "./platform/jobs/job";
import { pruneChore, vacuumChore } from "./platform/jobs/upkeep";
import { unfinishedSamplesChore } from "./sample/unfinished-samples-chore";
import { assignmentProviders } from "./team/assignments/assignment-provider";
import { eraseCampaignJob } from "./team/campaign-data/erase-campaign";
import {
  campaignEnding,
  memberLostAccess,
  memberRetired,
  membersMerged,
  windowArrived,
} from "./team/events";
import { lapsedRemovalsChore } from "./team/members/removals";
import { notifyAdmins } from "./team/notices/notify";
import { shiftMailChore } from "./team/shifts/reminders";
import { leaveComingShifts, moveSignUps } from "./team/shifts/sign-ups";
import { currentElectionChore } from "./voters/elections/already-voted";
import {
  electionChanged,
  voterCorrected,
  voterMoving,
  votersChanged,
  votersDeleted,
  votersMerged,
  votersPlaced,
  votersUndone,
} from "./voters/events";
import { abandonedUploadsChore, importJob } from "./voters/imports/import-job";
import { undoImportJob } from "./voters/imports/undoing/undo-import";

backupMissed.listen(notifyAdmins);
memberLostAccess.listen(forgetHistory);
membersMerged.listen(moveTotals, moveLoggedCalls, moveSignUps);
membersMerged.listen(moveFollowUps, moveCaptaincies);
memberRetired.listen(releaseFollowUps, leaveComingShifts);
prospectReferred.listen(addProspect);
campaignEnding.listen(unlinkEveryBank);
votersChanged.listen(followVoters);
votersDeleted.listen(dropFromLists);
votersPlaced.listen(fillNewPrecincts);
votersPlaced.listen(matchImportedSigners);
votersUndone.listen(unmatchSigners);
voterCorrected.listen(matchCorrectedSigner);
voterMoving.listen(areasOfHome);
electionChanged.listen(remarkSaysVoted);
votersMerged.listen(mergeAttempts);
votersMerged.listen(mergeEntries);
votersMerged.listen(mergeInLists);
votersMerged.listen(mergeInTurfs);
votersMerged.listen(mergeSignatures);
votersMerged.listen(relinkProspects);
listGrew.listen(joinTurfs);
blocksChanged.listen(followBlocks);
// After the queue has followed the change.
blocksChanged.listen(withdrawNumbers);
windowArrived.listen(greetCaller, greetOrganizer);

assignmentProviders.push(phoneBankProvider, turfProvider, petitionProvider);

Object.assign(attemptChannels, {
  phone: phoneChannel,
  door: doorChannel,
} satisfies typeof attemptChannels);

export const jobs: Job<unknown>[] = [
  importJob,
  undoImportJob,
  eraseCampaignJob,
  actBlueSyncJob,
  bankSyncJob,
  finishLinksJob,
  unlinkBankJob,
];

export const chores: Chore[] = [
  abandonedUploadsChore,
  unfinishedSamplesChore,
  currentElectionChore,
  dailySyncChore,
  nightlyBackupChore,
  pruneChore,
  lapsedRemovalsChore,
  shiftMailChore,
  vacuumChore,
  statisticsChore,
  fillQueuesChore,
  followListsChore,
  wakeQueuesChore,
  settleVoidsChore,
  watchMembersChore,
  watchInvitesChore,
  warmVotersChore,
  snapshotVotersChore,
  pruneSnapshotsChore,
  warmDonorsChore,
  warmOutlinesChore,
  warmStandingsChore,
  warmReportsChore,
  warmTurfsChore,
];
