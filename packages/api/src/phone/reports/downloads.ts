import { and, eq } from "drizzle-orm";

import { vanExport } from "@field/db/schema/phone/van-exports";

import type { RawReply } from "../../platform/context";
import { found } from "../../platform/errors";
import { csvDownload } from "../../platform/files/downloads";
import type { CsvCell } from "../../platform/files/downloads";
import { recordAction } from "../../team";
import { askedQuestions } from "./asked-questions";
import { exportedCalls, filedCalls } from "./exported-calls";
import type { CallColumn } from "./exported-calls";
import { openReport } from "./open-report";
import type { Reader } from "./open-report";
import { plainColumns } from "./plain-columns";
import { LEFT_OUT_HEADER, leftOutCalls } from "./van/left-out-calls";
import { vanColumns } from "./van/van-columns";

function recordExport(
  { transact, member }: Reader,
  what: string,
): Promise<void> {
  return transact((scope) =>
    recordAction(scope, member.id, "export", `Exported ${what}`),
  );
}

function callsDownload(
  name: string,
  read: (columns: CallColumn[]) => AsyncIterable<CsvCell[][]>,
  columns: CallColumn[],
): RawReply {
  return csvDownload(
    name,
    columns.map(({ title }) => title),
    read(columns),
  );
}

export async function plainDownload(
  reader: Reader,
  assignmentId: string,
): Promise<RawReply> {
  const { name, tally } = await openReport(reader, assignmentId);
  const questions = await reader.transact((scope) =>
    askedQuestions(scope, tally),
  );
  await recordExport(reader, `the calls of “${name}”`);
  return callsDownload(
    `${name} calls`,
    (columns) =>
      exportedCalls(
        reader.transact,
        { assignmentId, where: "a.stands" },
        columns,
      ),
    plainColumns(questions),
  );
}

export async function vanDownload(
  reader: Reader,
  fileId: string,
): Promise<RawReply> {
  const [file] = await reader.transact(({ db, campaignId }) =>
    db
      .select()
      .from(vanExport)
      .where(
        and(eq(vanExport.campaignId, campaignId), eq(vanExport.id, fileId)),
      ),
  );
  const { assignmentId, resultNames } = found(file, "file");
  const { name, tally } = await openReport(reader, assignmentId);
  const questions = await reader.transact((scope) =>
    askedQuestions(scope, tally),
  );
  await recordExport(reader, `calls of “${name}” for VAN`);
  return callsDownload(
    `${name} for VAN`,
    (columns) => filedCalls(reader.transact, fileId, columns),
    vanColumns(resultNames, questions),
  );
}

export async function leftOutDownload(
  reader: Reader,
  assignmentId: string,
): Promise<RawReply> {
  const { name } = await openReport(reader, assignmentId);
  await recordExport(
    reader,
    `the calls of “${name}” that VAN's files leave out`,
  );
  return csvDownload(
    `${name} left out of VAN`,
    LEFT_OUT_HEADER,
    leftOutCalls(reader.transact, assignmentId),
  );
}
