import { headers } from "next/headers";

import type { RouterOutputs } from "@field/api";

export type FlyerContent = RouterOutputs["join"]["flyer"];

/** The flyer's words, or the API's reason why there is none. */
export async function fetchFlyer(
  code: string,
  key: string,
): Promise<FlyerContent | { message: string }> {
  const response = await fetch(
    `${(await headers()).get("x-own-origin")}/join/flyer`,
    {
      method: "POST",
      headers: { "content-type": "application/json" },
      body: JSON.stringify({ code, key }),
    },
  );
  return (await response.json()) as FlyerContent | { message: string };
}
