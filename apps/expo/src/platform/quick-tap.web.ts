/** A browser counts quick clicks itself, at the speed that its user has chosen. */
export function isQuickTap({ detail }: UIEvent): boolean {
  return detail > 1;
}
