/** No two of these look alike: 0, O, 1, I and L are absent, and so is one of each pair in `LOOK_ALIKES`. */
export const CODE_ALPHABET = "23456789ACDEFGHJKMNPQRTVWXY";
export const CODE_LENGTH = 6;

const LOOK_ALIKES: Record<string, string> = { B: "8", S: "5", U: "V", Z: "2" };

export interface InviteEntry {
  code: string;
  /** A link's long secret, which exempts it from the limits on guessing. */
  key?: string;
  /** The server that a link belongs to. */
  server?: string;
}

/** Forgives case, spaces, dashes and a misread character. */
export function normalizeCode(typed: string): string {
  return typed
    .normalize("NFKC")
    .toUpperCase()
    .replace(/[^A-Z0-9]/g, "")
    .replace(/[BSUZ]/g, (letter) => LOOK_ALIKES[letter]!);
}

/** Reads a typed code, or an invite link with or without a message around it. */
export function readInvite(text: string): InviteEntry {
  const code = /[?&]code=([\w-]+)/i.exec(text)?.[1];
  if (!code) return { code: normalizeCode(text) };
  return {
    code: normalizeCode(code),
    key: /[?&]key=(\w+)/i.exec(text)?.[1],
    server: /(https?:\/\/[^\s/?#@]+)\/app\/join\b/i.exec(text)?.[1],
  };
}

/** The link opens the Join form itself: a page or redirect in between would cost a slow phone seconds. */
export function inviteLink({
  server,
  code,
  key,
}: Required<InviteEntry>): string {
  return `${server}/app/join?code=${code}&key=${key}`;
}

/** "ACD EFG", which is easier to read across a room. The space never breaks a line. */
export function spacedCode(code: string): string {
  return `${code.slice(0, CODE_LENGTH / 2)}\u00A0${code.slice(CODE_LENGTH / 2)}`;
}

/** The printable page for an invite link. */
export function flyerLink(link: string): string {
  return link.replace("/app/join?", "/flyer?");
}

/** What to type into a browser to reach an invite link's server. */
export function typedAddress(link: string): string {
  return link.replace(/^https:\/\/|\/app\/join.*/g, "");
}
