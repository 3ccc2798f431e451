import { emptySnapshot, postgresForTests } from "@field/db/testing";

/** Makes the empty database once, before the workers race to. */
export async function setup(): Promise<void> {
  if (!postgresForTests) await emptySnapshot();
}
