export const canChangeServer = false;

export function readServer(): string {
  return location.origin;
}

export function writeServer(_origin: string): never {
  throw new Error("A browser cannot change its server.");
}
