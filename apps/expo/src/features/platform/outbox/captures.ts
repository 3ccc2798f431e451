import type { AttemptCapture } from "@field/validators/contacts/attempts";
import type {
  SignatureCapture,
  SignatureReply,
} from "@field/validators/petitions/petitions";

export interface Payloads {
  attempt: AttemptCapture;
  signature: SignatureCapture;
}

export type CaptureKind = keyof Payloads;

/** A capture as screens see it. */
export interface Capture<Kind extends CaptureKind = CaptureKind> {
  id: string;
  kind: Kind;
  payload: Payloads[Kind];
  state: "pending" | "synced" | "refused";
  /** Why the server refused it. */
  reason?: string;
  /** The server's verdict on a synced signature. */
  reply?: SignatureReply;
}
