import { createTransport } from "nodemailer";

import { EMAIL_CODE_MINUTES } from "@field/auth";
import type { Settings } from "@field/env";
import type { AppLanguage } from "@field/rules/platform/app-languages";
import { inLanguage, t } from "@field/rules/platform/translate";

import { logFailure, refuse } from "../../platform/errors";
import { perServer } from "../../platform/services";
import type { Services } from "../../platform/services";

const TIMEOUT_MS = 10_000;

function openMailer({ SMTP_URL, MAIL_FROM, PUBLIC_URL }: Settings) {
  return createTransport(
    {
      url: SMTP_URL,
      connectionTimeout: TIMEOUT_MS,
      greetingTimeout: TIMEOUT_MS,
      socketTimeout: TIMEOUT_MS,
    },
    {
      from: MAIL_FROM ?? {
        name: "Campaign Field",
        address: `no-reply@${senderDomain(PUBLIC_URL)}`,
      },
    },
  );
}

const mailerOf = perServer(({ settings }) => openMailer(settings));

/** Rejects unless the mail server lets us sign in and, given an address, takes a message for it. */
export async function checkMail(
  settings: Settings,
  email?: string,
): Promise<void> {
  const mailer = openMailer(settings);
  await (email
    ? mailer.sendMail({
        to: { name: "", address: email },
        subject: "Campaign Field can send mail",
        text: "Sign-in codes will arrive as this message did.\n",
      })
    : mailer.verify());
}

/** Mails the code, or prints it in the operator's terminal where no mail server is set. */
export async function deliverCode(
  services: Services,
  email: string,
  code: string,
  language: AppLanguage,
): Promise<void> {
  if (!services.settings.SMTP_URL)
    return services.print(`Sign-in code for ${email}: ${code}`);
  try {
    await mailerOf(services).sendMail({
      to: { name: "", address: email },
      ...(await inLanguage(language, () => ({
        subject: t("{code} is your Campaign Field code", { code }),
        text: t(
          "Your sign-in code is {code}\n\nIt works once, for {minutes} minutes.\nIf you did not ask for it, ignore this message.\n",
          { code, minutes: EMAIL_CODE_MINUTES },
        ),
      }))),
    });
  } catch (error) {
    logFailure(services.log, error, { service: "mail" });
    throw refuse(
      "SERVICE_UNAVAILABLE",
      /* i18n */ "The code could not be sent. Check the address and try again.",
    );
  }
}

/** Mail servers refuse a bare IP address after the @. */
function senderDomain(publicUrl: string): string {
  const { hostname } = new URL(publicUrl);
  return /[a-z]$/.test(hostname) ? hostname : "localhost";
}
