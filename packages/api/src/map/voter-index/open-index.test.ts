import { setTimeout as sleep } from "node:timers/promises";
import { expect, onTestFinished, test, vi } from "vitest";

import { newCampaign } from "../../testing";
import { countBits } from "./columns/bitset";
import { openIndex } from "./open-index";

test("an index follows writes without being rebuilt, and is dropped once its campaign is idle", async () => {
  const { id, server, addVoters } = await newCampaign();
  const first = await openIndex(server.services, id);
  await addVoters(3);
  expect(await openIndex(server.services, id)).toBe(first);

  const later = vi
    .spyOn(performance, "now")
    .mockReturnValue(performance.now() + 31 * 60_000);
  onTestFinished(() => later.mockRestore());
  // The cache keeps the time that it last read for a millisecond.
  await sleep(5);
  const rebuilt = await openIndex(server.services, id);
  expect(rebuilt === first).toBe(false);
  expect(countBits(rebuilt.voters.active.bits)).toBe(3);
});
