import { compactDecrypt, CompactEncrypt } from "jose";

/** Encrypts with AES-256-GCM. The key is a `keyedDigest`. */
export function sealText(key: string, text: string): Promise<string> {
  return new CompactEncrypt(Buffer.from(text))
    .setProtectedHeader({ alg: "dir", enc: "A256GCM" })
    .encrypt(Buffer.from(key, "hex"));
}

export async function unsealText(key: string, sealed: string): Promise<string> {
  const { plaintext } = await compactDecrypt(sealed, Buffer.from(key, "hex"));
  return Buffer.from(plaintext).toString();
}
