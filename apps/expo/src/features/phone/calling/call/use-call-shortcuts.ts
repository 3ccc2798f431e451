import { hasTrait } from "@field/validators/platform/outcomes";

import type { CallView } from "../call-view";
import { COMMON_OUTCOMES } from "../result/common-outcomes";
import { saveAndNext, skip } from "../session/finish-call";
import { placeCall } from "../session/place-call";
import { useShortcuts } from "../use-shortcuts";

/** The keys that act on the call itself. Those that open or focus a part live with that part. */
export function useCallShortcuts({
  store,
  state,
  result,
  edit,
}: CallView): void {
  useShortcuts(state.isOpen, {
    ...Object.fromEntries(
      COMMON_OUTCOMES.map(({ outcome }, position) => [
        position + 1,
        () => edit({ outcome }),
      ]),
    ),
    c: () => placeCall(store),
    q:
      hasTrait(result.outcome, "conversation") &&
      (() => edit({ quality: !result.quality })),
    s: () => skip(store),
    n: () => saveAndNext(store),
    "mod+enter": () => saveAndNext(store),
  });
}
