import { createTransport } from "nodemailer";

import type { Settings } from "@field/env";

import { perServer } from "./services";
import type { Services } from "./services";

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

export interface Mail {
  subject: string;
  text: string;
}

/** Sends through the operator's mail server. The caller checks that there is one. */
export async function sendMail(
  services: Services,
  address: string,
  mail: Mail,
): Promise<void> {
  await mailerOf(services).sendMail({ ...mail, to: { name: "", address } });
}

/** Mail servers refuse a bare IP address after the @. */
function senderDomain(publicUrl: string): string {
  const { hostname } = new URL(publicUrl);
  return /[a-z]$/.test(hostname) ? hostname : "localhost";
}
