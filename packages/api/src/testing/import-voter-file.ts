import type { ImportReport, Review } from "@field/validators/voters/imports";

import type { ImportSettings } from "../voters/imports/review/review-import";
import type { Caller } from "./caller";
import { eventually } from "./eventually";

type Content = Uint8Array | string | Blob;

export async function uploadVoterFile(
  admin: Caller,
  content: Content,
): Promise<Review> {
  const { status, body } = await admin.upload<Review>("/imports", {
    name: "voters.csv",
    content,
  });
  if (status !== 200)
    throw new Error(`The upload gave ${status}: ${JSON.stringify(body)}`);
  return body;
}

export function finishedImport(
  admin: Caller,
  id: string,
  timeoutMs?: number,
): Promise<ImportReport> {
  return eventually(async () => {
    const report = await admin.ok<ImportReport>(
      "GET",
      `/imports/${id}?rejectedLimit=50`,
    );
    return !["running", "undoing"].includes(report.status) && report;
  }, timeoutMs);
}

/** Uploads a file, runs it, and waits for its report. */
export async function importVoterFile(
  admin: Caller,
  content: Content,
  settings: Omit<ImportSettings, "id"> = {},
): Promise<ImportReport> {
  const { id } = await uploadVoterFile(admin, content);
  await admin.ok("POST", `/imports/${id}/run`, settings);
  return finishedImport(admin, id);
}

export async function undoImport(
  admin: Caller,
  id: string,
  timeoutMs?: number,
): Promise<ImportReport> {
  await admin.ok("POST", `/imports/${id}/undo`, {});
  return finishedImport(admin, id, timeoutMs);
}
