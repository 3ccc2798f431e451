import { existsSync, readdirSync } from "node:fs";
import path from "node:path";

import { freeMb } from "@field/db";
import { isPrivateToThisMachine, settingsRegistry } from "@field/env";
import type { Settings } from "@field/env";

import { WEB_APP_FOLDER } from "../locations";
import { withDatabase } from "./data-commands";

type Finding = [level: "ok" | "note" | "FAIL", text: string];

const LOW_DISK_GB = 2;

/** Says what is set, what is off and what is wrong, without printing any setting's value. */
export async function doctor(settings: Settings): Promise<void> {
  const given = Object.keys(settingsRegistry.shape).filter(
    (name) => process.env[name],
  );
  const findings: Finding[] = [
    ["ok", `Settings are valid. Set: ${given.join(", ") || "none"}.`],
    existsSync(path.join(WEB_APP_FOLDER, "index.html"))
      ? ["ok", "The web app is built."]
      : ["FAIL", "The web app is not built. Run npm start."],
    reach(settings),
    settings.SMTP_URL
      ? ["ok", "Sign-in codes go by mail."]
      : [
          "note",
          "No SMTP_URL: sign-in codes are printed in the server's terminal.",
        ],
    ...(settings.POSTGRES_URL
      ? [await postgres(settings)]
      : dataFolder(settings)),
  ];
  for (const [level, text] of findings)
    console.log(`${level.padEnd(5)}${text}`);
  if (findings.some(([level]) => level === "FAIL"))
    throw new Error("Something needs fixing; see FAIL above.");
}

function reach(settings: Settings): Finding {
  if (isPrivateToThisMachine(settings))
    return [
      "note",
      "Only this computer can reach the server. Use --lan, or set PUBLIC_URL behind a proxy.",
    ];
  if (!settings.PUBLIC_URL.startsWith("https:"))
    return [
      "note",
      "PUBLIC_URL is plain HTTP: GPS and reopening offline need HTTPS.",
    ];
  return settings.TRUSTED_PROXIES.length
    ? ["ok", "Phones reach the server over HTTPS."]
    : [
        "note",
        "No TRUSTED_PROXIES: every visitor shares the proxy's rate limits.",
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
