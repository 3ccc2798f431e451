import { isAxiosError } from "axios";

import { fromServer } from "@field/rules/platform/translate";

import { canChangeServer } from "~/platform/server-address";
import { TRPCClientError } from "./trpc-library";

const UNREACHABLE =
  /* i18n */ "Can't reach the server. Check your connection and try again.";
const OFF_THE_WIFI =
  /* i18n */ "Can't reach the server. Join your campaign's Wi-Fi. On an iPhone, also turn on Local Network for this app in Settings.";
const TOO_SLOW = /* i18n */ "The server took too long to answer. Try again.";
const UNKNOWN = /* i18n */ "Something went wrong. Try again.";

/** The HTTP failure behind an error, whether it came through tRPC or REST. */
function httpFailure(error: unknown) {
  const cause = error instanceof TRPCClientError ? error.cause : error;
  return isAxiosError<unknown>(cause) ? cause : undefined;
}

function messageIn(body: unknown): string | undefined {
  if (body instanceof ArrayBuffer) {
    try {
      return messageIn(JSON.parse(new TextDecoder().decode(body)));
    } catch {
      return undefined;
    }
  }
  const message = (body as { message?: unknown } | null)?.message;
  return typeof message === "string" ? message : undefined;
}

/** The status that the server answered with; `undefined` if it never answered. */
export function errorStatus(error: unknown): number | undefined {
  const data =
    error instanceof TRPCClientError
      ? (error.data as { httpStatus?: number } | undefined)
      : undefined;
  return data?.httpStatus ?? httpFailure(error)?.response?.status;
}

function englishMessage(error: unknown): string {
  const failure = httpFailure(error);
  if (!failure) return messageIn(error) ?? UNKNOWN;
  if (failure.response) return messageIn(failure.response.data) ?? UNKNOWN;
  if (failure.code === "ECONNABORTED") return TOO_SLOW;
  const isLocal =
    canChangeServer && failure.config?.baseURL?.startsWith("http:");
  return isLocal ? OFF_THE_WIFI : UNREACHABLE;
}

const NAMED_FIELD = /^((?:\w+\.)*(\w+): )(.*)/;

/** A plain sentence to show for any failure. */
export function errorMessage(error: unknown): string {
  const message = englishMessage(error);
  const named = NAMED_FIELD.exec(message);
  return named ? named[1] + fromServer(named[3]!) : fromServer(message);
}

/** A refusal's message, and the field at fault where the server names one, as in "changes.zip: …". */
export function fieldFault(error: unknown): {
  field?: string;
  message: string;
} {
  const message = errorMessage(error);
  const named = NAMED_FIELD.exec(message);
  return named ? { field: named[2], message: named[3]! } : { message };
}
