import { expect, test } from "vitest";

import { newPhoneBank } from "../testing";
import { handOverMember } from "./hand-over-member";
import { currentMember } from "./team";

test("someone who joined twice can still correct the calls of their other self", async () => {
  const bank = await newPhoneBank(1);
  const [twin, kept] = [await bank.addCaller(), await bank.addCaller()];
  await twin.claim();
  const supersedes = await twin.log(bank.voters[0]!, "refused");
  await bank.campaign.transact(async (scope) => {
    const account = await currentMember(scope, { id: kept.memberId });
    await handOverMember(scope, twin.memberId, account!.userId!, "existing");
  });
  await kept.log(bank.voters[0]!, "talked", { supersedes });
  expect(await bank.reasons()).toEqual({ talked: 1 });
});
