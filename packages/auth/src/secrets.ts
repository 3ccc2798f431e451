import {
  createHash,
  createHmac,
  randomBytes,
  timingSafeEqual,
} from "node:crypto";

export function randomSecret(): string {
  return randomBytes(24).toString("base64url");
}

/** How a secret that is too long to guess is stored. It needs no key, so it outlasts a change of key. */
export function secretHash(secret: string): string {
  return createHash("sha256").update(secret).digest("hex");
}

/** A digest that only the holder of the server's key can make. `purpose` keeps one kind from passing as another. */
export function keyedDigest(
  secretKey: string,
  purpose: string,
  value: string,
): string {
  return createHmac("sha256", secretKey)
    .update(`${purpose}\n${value}`)
    .digest("hex");
}

/** Compares in constant time. */
export function sameSecret(given: string, expected: string): boolean {
  const [a, b] = [Buffer.from(given), Buffer.from(expected)];
  return a.length === b.length && timingSafeEqual(a, b);
}
