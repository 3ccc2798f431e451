import { randomBytes } from "~/platform/random-bytes";

/** A version 4 UUID. Browsers have no `randomUUID` on plain HTTP, such as an office's Wi-Fi. */
export function newId(): string {
  const hex = Array.from(randomBytes(16), (byte, place) => {
    const marked =
      place === 6
        ? (byte & 0x0f) | 0x40
        : place === 8
          ? (byte & 0x3f) | 0x80
          : byte;
    return marked.toString(16).padStart(2, "0");
  }).join("");
  return hex.replace(/^(.{8})(.{4})(.{4})(.{4})/, "$1-$2-$3-$4-");
}
