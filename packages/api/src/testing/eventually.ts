import { setTimeout as sleep } from "node:timers/promises";

/** Asks until the answer is truthy, and returns it. */
export async function eventually<Value>(
  ask: () => Promise<Value | false | null | undefined>,
  timeoutMs = 90_000,
): Promise<Value> {
  for (
    const deadline = Date.now() + timeoutMs;
    Date.now() < deadline;
    await sleep(50)
  ) {
    const answer = await ask();
    if (answer) return answer;
  }
  throw new Error(`Still waiting after ${timeoutMs} ms for ${ask.toString()}`);
}
