import { expect, test } from "vitest";

import { handOverMember } from "../../team/members/hand-over-member";
import {
  callerFor,
  changeSomething,
  forgetSnapshots,
  newCampaign,
  openSeason,
  seasonReadings,
  snapshotVoters,
  startAfresh,
} from "../../testing";

const VOTERS = 50;
const WEEKS = 22;
const CHANGES_A_WEEK = 25;

test("after a season of changes, all that is held in memory answers as a fresh load does, and as last week's snapshot does", async () => {
  const campaign = await newCampaign();
  const { server, admin, addMember, transact } = campaign;
  const volunteers = [
    await addMember("volunteer", "Ana"),
    await addMember("volunteer", "Ben"),
    await addMember("volunteer", "Ben again"),
  ];
  const season = await openSeason(
    server,
    { admin, volunteers },
    {
      size: VOTERS,
      seed: Number(process.env.SEASON_SEED ?? 1),
    },
  );
  const upsets = {
    6: () =>
      transact((scope) =>
        handOverMember(
          scope,
          season.volunteers.pop().memberId,
          volunteers[1].userId,
          "existing",
        ),
      ),
    3: () =>
      transact(({ sql, campaignId }) =>
        sql("delete from voter_change where campaign_id = $1", [campaignId]),
      ),
  };

  for (let week = 0; week < WEEKS; week++) {
    await (week % 2 ? snapshotVoters : forgetSnapshots)(campaign);
    for (let change = 0; change < CHANGES_A_WEEK; change++) {
      await season.random.pick(Object.values(seasonReadings(season)))(
        admin.trpc,
      );
      await changeSomething(season);
    }
    await upsets[week]?.();

    server.setClock(new Date());
    const fresh = await startAfresh(server);
    for (const [name, read] of Object.entries(seasonReadings(season)))
      expect(await read(admin.trpc), `${name} in week ${week}`).toEqual(
        await read(callerFor(fresh, admin.token).trpc),
      );
    await fresh.stop();
    server.setClock(null);
  }

  const [{ touched }] = await transact(({ sql, campaignId }) =>
    sql(
      "select sum(cardinality(ordinals)) as touched from voter_change where campaign_id = $1",
      [campaignId],
    ),
  );
  expect(touched).toBeGreaterThan(VOTERS * 10);
});
