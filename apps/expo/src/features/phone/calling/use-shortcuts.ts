import { useEffect, useEffectEvent } from "react";

import { deviceStore } from "~/lib/device-store";
import { onShortcut } from "~/platform/shortcuts";

/** Single keys get in the way of some screen readers and speech input, so they can be turned off. */
export const SHORTCUTS_OFF = "call-shortcuts-off";

export function useShortcuts(
  isActive: boolean,
  actions: Record<string, (() => unknown) | false>,
): void {
  const press = useEffectEvent((key: string) => {
    const action = actions[key];
    if (!action || deviceStore.get(SHORTCUTS_OFF)) return false;
    action();
    return true;
  });
  useEffect(
    () => (isActive ? onShortcut((key) => press(key)) : undefined),
    [isActive],
  );
}
