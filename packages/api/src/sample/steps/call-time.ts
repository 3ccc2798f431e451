import { addHours } from "date-fns/addHours";
import { startOfHour } from "date-fns/startOfHour";

import type { CallInput } from "@field/validators/fundraising/call-time";

import { createBlock, logCall, readBlock } from "../../fundraising";
import type { SampleStep } from "../sample-step";

const RESULTS: Pick<CallInput, "outcome" | "pledge">[] = [
  { outcome: "pledged", pledge: "500" },
  { outcome: "no_answer" },
  { outcome: "callback" },
  { outcome: "pledged", pledge: "250" },
  { outcome: "declined" },
];

/** A block that is under way. */
export const sampleCallBlock: SampleStep = async ({
  services,
  transact,
  admin,
}) => {
  const start = startOfHour(services.now());
  const { id } = await createBlock(
    { services, transact, member: admin },
    {
      start: start.toISOString(),
      end: addHours(start, 2).toISOString(),
      size: 20,
      from: { search: { capacityBand: "250_1k" } },
    },
  );
  await transact(async (scope) => {
    const { prospects } = await readBlock(scope, id);
    for (const [at, result] of RESULTS.entries())
      await logCall(scope, admin.id, {
        ...result,
        id,
        donorId: prospects[at]!.id,
      });
  });
};
