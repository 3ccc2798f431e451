import { createTransport } from "nodemailer";

import { EMAIL_CODE_MINUTES } from "@field/auth";

import { logFailure, refuse } from "../../platform/errors";
import { perServer } from "../../platform/services";
import type { Services } from "../../platform/services";

const TIMEOUT_MS = 10_000;

const mailerOf = perServer(({ settings }) =>
  createTransport({
    url: settings.SMTP_URL,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  }),
);

/** Mails the code, or prints it in the operator's terminal where no mail server is set. */
export async function deliverCode(
  services: Services,
  email: string,
  code: string,
): Promise<void> {
  const { SMTP_URL, MAIL_FROM, PUBLIC_URL } = services.settings;
  if (!SMTP_URL) return services.print(`Sign-in code for ${email}: ${code}`);
  try {
    await mailerOf(services).sendMail({
      from: MAIL_FROM ?? {
        name: "Campaign Field",
        address: `no-reply@${senderDomain(PUBLIC_URL)}`,
      },
      to: { name: "", address: email },
      subject: `${code} is your Campaign Field code`,
      text: `Your sign-in code is ${code}\n\nIt works once, for ${EMAIL_CODE_MINUTES} minutes.\nIf you did not ask for it, ignore this message.\n`,
    });
  } catch (error) {
    logFailure(services.log, error, { service: "mail" });
    throw refuse(
      "SERVICE_UNAVAILABLE",
      "The code could not be sent. Check the address and try again.",
    );
  }
}

/** Mail servers refuse a bare IP address after the @. */
function senderDomain(publicUrl: string): string {
  const { hostname } = new URL(publicUrl);
  return /[a-z]$/.test(hostname) ? hostname : "localhost";
}
