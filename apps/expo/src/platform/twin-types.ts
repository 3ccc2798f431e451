// The types that a module and its web twin share. A twin cannot import them from the module that it replaces.
import type { LngLat } from "@field/rules/platform/bounds";

export interface PickedFile {
  name: string;
  size?: number;
  /** What goes into a multipart form: a reference to the file, never its contents. */
  part: Blob;
}

export interface Fix {
  at: LngLat;
  /** Degrees from north, while walking. */
  heading?: number;
}

export type LocationPermission = "granted" | "denied" | "unasked";

export interface AppleCredential {
  idToken: string | null;
  authorizationCode?: string;
  name?: string;
}

export interface NoticeTarget {
  campaignId: string;
  path: string;
}

export interface Reminder {
  id: string;
  title: string;
  body: string;
  at: Date;
}
