export const canChangeServer = false;

export function readServer(): string {
  return location.origin;
}

export function writeServer(): never {
  throw new Error("A browser cannot change its server.");
}
