import { TRPCError } from "@trpc/server";
import type { Logger } from "pino";
import { ZodError } from "zod";

import { errorCode, isOutage } from "@field/db";

/** An error whose message is written for the user. */
export function refuse(code: TRPCError["code"], message: string): TRPCError {
  return new TRPCError({ code, message });
}

export function bodyTooLarge(): TRPCError {
  return refuse(
    "PAYLOAD_TOO_LARGE",
    /* i18n */ "The request is over the limit of 4 MB.",
  );
}

/** The row, or a 404. Another campaign's id gets the same answer as one that never existed. */
export function found<Row>(row: Row | null | undefined, what: string): Row {
  if (row === undefined || row === null)
    throw refuse("NOT_FOUND", /* i18n */ `That ${what} was not found.`);
  return row;
}

export function describeZodError({ issues: [issue] }: ZodError): string {
  const field = issue?.path.join(".");
  return `${field ? `${field}: ` : ""}${issue?.message}`;
}

/** Turns any failure into one that is safe and useful to show, and logs those that are the server's fault. */
export function explainError(
  error: TRPCError,
  log: Logger,
  procedure: string,
): TRPCError {
  if (error.code === "BAD_REQUEST" && error.cause instanceof ZodError)
    return refuse("BAD_REQUEST", describeZodError(error.cause));
  // tRPC's own refusal of a body has no words.
  if (error.message === "PAYLOAD_TOO_LARGE") return bodyTooLarge();
  if (error.code !== "INTERNAL_SERVER_ERROR") return error;
  logFailure(log, error.cause ?? error, { procedure });
  if (isOutage(error.cause))
    return refuse(
      "SERVICE_UNAVAILABLE",
      /* i18n */ "The server's database is unavailable or its disk is full. Try again shortly.",
    );
  // SQLSTATE class 22: a value that the database cannot hold, such as a NUL character.
  if (errorCode(error.cause)?.startsWith("22"))
    return refuse(
      "BAD_REQUEST",
      /* i18n */ "The request holds a value that cannot be stored.",
    );
  return refuse(
    "INTERNAL_SERVER_ERROR",
    /* i18n */ "Something went wrong on the server. Try again.",
  );
}

/** Logs a failure without its query's values, or whatever else its message quotes, which may be a voter's. */
export function logFailure(
  log: Logger,
  error: unknown,
  where: Record<string, string>,
): void {
  const frames =
    error instanceof Error
      ? error.stack?.replace(error.message, "").match(/(?<=\n {4}at ).+/g)
      : undefined;
  let root = error;
  while (root instanceof Error && root.cause instanceof Error)
    root = root.cause;
  const message =
    root instanceof ZodError
      ? describeZodError(root)
      : root instanceof Error
        ? root.message
        : "unknown failure";
  const code = errorCode(root);
  // The database quotes a value only in class 22; otherwise it quotes tables and constraints.
  const quotesSchema = /^(?!22)\d/.test(code ?? "");
  log.error(
    { ...where, code, frames },
    quotesSchema
      ? message
      : message.replace(/".*"/s, '"…"').replace(/(?<!\S)\S+@\S+/g, "…@…"),
  );
}
