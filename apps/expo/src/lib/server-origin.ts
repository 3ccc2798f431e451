/** The origin of a typed or linked server address, or `null` if it is not a web address. */
export function serverOrigin(address: string): string | null {
  const text = address.trim();
  try {
    const url = new URL(text.includes("://") ? text : `https://${text}`);
    return /^https?:$/.test(url.protocol) && url.hostname ? url.origin : null;
  } catch {
    return null;
  }
}
