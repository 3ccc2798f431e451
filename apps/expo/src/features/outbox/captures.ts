import type { AttemptCapture } from "@field/validators/attempts";

export interface Payloads {
  attempt: AttemptCapture;
  signature: {
    id: string;
    petitionId: string;
    name: string;
    address: string;
    dob: string;
    signatureImage: string;
    capturedAt: string;
  };
}

export interface SignatureReply {
  status: "pending" | "valid" | "invalid" | "duplicate";
  validCount: number;
  threshold: number;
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
