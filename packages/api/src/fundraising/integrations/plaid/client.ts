import { TRPCError } from "@trpc/server";
import { isAxiosError } from "axios";
import pRetry from "p-retry";
import type { PlaidApi, PlaidError } from "plaid";

import type { Settings } from "@field/env";

import { refuse } from "../../../platform/errors";
import { isPassing } from "../../../platform/jobs/is-passing";

const TIMEOUT_MS = 30_000;
const RETRIES_IN_A_JOB = 4;

/** A failed call, in words for the user. It carries nothing of the request, which holds secrets. */
class PlaidFailure extends TRPCError {
  constructor(
    readonly status: number | undefined,
    readonly plaidCode: string | undefined,
  ) {
    super({
      code: "BAD_GATEWAY",
      message: status
        ? `Plaid answered with error ${plaidCode ?? status}. Try again later.`
        : "Plaid could not be reached. Try again later.",
    });
  }
}

export function plaidCodeOf(error: unknown): string | undefined {
  return error instanceof PlaidFailure ? error.plaidCode : undefined;
}

export function hasPlaid({ PLAID_CLIENT_ID, PLAID_SECRET }: Settings): boolean {
  return Boolean(PLAID_CLIENT_ID && PLAID_SECRET);
}

/** One call through Plaid's SDK. Given a job's signal, it backs off and tries again; a waiting user gets the first answer. */
export async function askPlaid<Reply>(
  settings: Settings,
  ask: (
    plaid: PlaidApi,
    options: { signal: AbortSignal },
  ) => Promise<{ data: Reply }>,
  jobSignal?: AbortSignal,
): Promise<Reply> {
  if (!hasPlaid(settings))
    throw refuse(
      "PRECONDITION_FAILED",
      "Bank links are off. Whoever runs this server must set PLAID_CLIENT_ID and PLAID_SECRET.",
    );
  const plaid = (await import("./sdk")).plaidApi(settings);
  const attempt = async (): Promise<Reply> => {
    const signal = AbortSignal.any([
      AbortSignal.timeout(TIMEOUT_MS),
      ...(jobSignal ? [jobSignal] : []),
    ]);
    try {
      return (await ask(plaid, { signal })).data;
    } catch (error) {
      const response = isAxiosError<Partial<PlaidError> | null>(error)
        ? error.response
        : undefined;
      throw new PlaidFailure(
        response?.status,
        response?.data?.error_code?.slice(0, 80),
      );
    }
  };
  return pRetry(attempt, {
    retries: jobSignal ? RETRIES_IN_A_JOB : 0,
    minTimeout: settings.DONOR_SYNC_PAUSE_MS,
    signal: jobSignal,
    shouldRetry: (error) =>
      error instanceof PlaidFailure && isPassing(error.status),
  });
}
