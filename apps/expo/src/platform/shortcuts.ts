/** Phones have no keyboard to take shortcuts from. */
export const isComputer = (): boolean => false;

export function onShortcut(_listener: (key: string) => boolean): () => void {
  return () => undefined;
}
