import { emptySnapshot } from "@field/db/testing";

/** Makes the empty database once, before the workers race to. */
export async function setup(): Promise<void> {
  if (!process.env.TEST_POSTGRES_URL) await emptySnapshot();
}
