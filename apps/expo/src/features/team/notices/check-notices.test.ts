import { raiseNotification } from "~/platform/notifications";
import { signInAs } from "~/testing/sign-in-as";
import { standInServer } from "~/testing/stand-in-server";
import { checkNotices } from "./check-notices";

test("each notice that arrives after sign-in is raised once", async () => {
  signInAs("ana");
  const notices = [{ id: "1", text: "Waiting at sign-in", path: "/" }];
  standInServer(() => [200, { result: { data: { notices } } }]);
  await checkNotices();
  notices.push({ id: "2", text: "You have a new turf", path: "/canvass/7" });
  await checkNotices();
  await checkNotices();
  expect(jest.mocked(raiseNotification).mock.calls).toEqual([
    [
      "Rivera for Council",
      "You have a new turf",
      { campaignId: "campaign", path: "/canvass/7" },
    ],
  ]);
});
