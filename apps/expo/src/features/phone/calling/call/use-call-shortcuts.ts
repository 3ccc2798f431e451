import { hasTrait } from "@field/validators/platform/outcomes";

import type { CallView } from "../call-view";
import { COMMON_OUTCOMES } from "../result/OutcomeTiles";
import { useShortcuts } from "../use-shortcuts";

/** The keys that act on the call itself. Those that open or focus a part live with that part. */
export function useCallShortcuts({
  store,
  state,
  result,
  edit,
  actions,
}: CallView): void {
  useShortcuts(state.isOpen, {
    ...Object.fromEntries(
      COMMON_OUTCOMES.map(({ outcome }, position) => [
        position + 1,
        () => edit({ outcome }),
      ]),
    ),
    c: () => actions.call(store),
    q:
      hasTrait(result.outcome, "conversation") &&
      (() => edit({ quality: !result.quality })),
    s: () => actions.skip(store),
    n: () => actions.next(store),
    "mod+enter": () => actions.next(store),
  });
}
