import { existsSync, readdirSync } from "node:fs";
import path from "node:path";

import { checkMail } from "@field/api";
import { freeMb } from "@field/db";
import { settingsRegistry } from "@field/env";
import type { Settings } from "@field/env";

import { WEB_APP_FOLDER } from "../locations";
import { checkPublicUrl } from "./check-public-url";
import type { Finding } from "./check-public-url";
import { withDatabase } from "./data-commands";

const LOW_DISK_GB = 2;

/** Says what is set, what is off and what is wrong, without printing any setting's value. */
export async function doctor(
  settings: Settings,
  email?: string,
): Promise<void> {
  const given = Object.keys(settingsRegistry.shape).filter(
    (name) => process.env[name],
  );
  const findings: Finding[] = [
    ["ok", `Settings are valid. Set: ${given.join(", ") || "none"}.`],
    existsSync(path.join(WEB_APP_FOLDER, "index.html"))
      ? ["ok", "The web app is built."]
      : ["FAIL", "The web app is not built. Run npm start."],
    ...(await checkPublicUrl(settings)),
    await mail(settings, email),
    ...(settings.POSTGRES_URL
      ? [await postgres(settings)]
      : dataFolder(settings)),
  ];
  for (const [level, text] of findings)
    console.log(`${level.padEnd(5)}${text}`);
  if (findings.some(([level]) => level === "FAIL"))
    throw new Error("Something needs fixing; see FAIL above.");
}

async function mail(settings: Settings, email?: string): Promise<Finding> {
  if (!settings.SMTP_URL)
    return [
      email ? "FAIL" : "note",
      "No SMTP_URL: sign-in codes are printed in the server's terminal.",
    ];
  try {
    await checkMail(settings, email);
  } catch (error) {
    const { response, code } = error as { response?: string; code?: string };
    return [
      "FAIL",
      `Mail cannot be sent (${response ?? code}). Check SMTP_URL and MAIL_FROM.`,
    ];
  }
  return [
    "ok",
    email
      ? `The mail server took a message for ${email}. See that it arrives, and not as spam.`
      : "The mail server answers. To send a message, run doctor with your email address.",
  ];
}

function postgres(settings: Settings): Promise<Finding> {
  return withDatabase(settings, ({ engine }) =>
    Promise.resolve<Finding>([
      "ok",
      `The ${engine} database answers and is up to date.`,
    ]),
  ).catch((error: Error) => ["FAIL", error.message]);
}

function dataFolder({ DATA_DIR }: Settings): Finding[] {
  if (!existsSync(DATA_DIR))
    return [["note", `The first start will create ${DATA_DIR}.`]];
  const freeGb = Math.floor(freeMb(DATA_DIR) / 1024);
  const backups = path.join(DATA_DIR, "backups");
  const newest = existsSync(backups)
    ? readdirSync(backups).sort().at(-1)
    : undefined;
  return [
    [
      freeGb < LOW_DISK_GB ? "FAIL" : "ok",
      `${DATA_DIR} has ${freeGb} GB free.`,
    ],
    newest
      ? ["ok", `The newest backup is ${newest}.`]
      : ["note", "There is no nightly backup yet."],
  ];
}
