export const isComputer = (): boolean => matchMedia("(pointer: fine)").matches;

/**
 * Reports keys pressed outside text inputs and dialogs, in lower case, and "mod+enter" from anywhere.
 * The listener says whether it used the key. Gives the unsubscribe.
 */
export function onShortcut(listener: (key: string) => boolean): () => void {
  const handle = (event: KeyboardEvent) => {
    if (
      event.repeat ||
      event.altKey ||
      document.querySelector("[aria-modal=true]")
    )
      return;
    const input =
      event.target instanceof HTMLElement &&
      event.target.closest<HTMLElement>("input, textarea");
    const hasModifier = event.ctrlKey || event.metaKey;
    if (input && event.key === "Escape") input.blur();
    if (hasModifier ? event.key !== "Enter" : input) return;
    if (!listener(hasModifier ? "mod+enter" : event.key.toLowerCase())) return;
    // Or the next shortcut would be typed into it.
    if (input) input.blur();
    event.preventDefault();
    event.stopPropagation();
  };
  // In the capture phase, because react-native-web's inputs stop their key events from bubbling.
  addEventListener("keydown", handle, true);
  return () => removeEventListener("keydown", handle, true);
}
