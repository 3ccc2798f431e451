import path from "node:path";
import type { z } from "zod";

import { settingsRegistry } from "./registry";

export type Settings = z.output<typeof settingsRegistry> & {
  PUBLIC_URL: string;
};

/** Checks the environment against the registry. Throws one line that names the first bad setting. */
export function readSettings(
  environment: Record<string, string | undefined>,
): Settings {
  const given = Object.entries(environment).filter(([, value]) =>
    value?.trim(),
  );
  const parsed = settingsRegistry.safeParse(Object.fromEntries(given));
  if (!parsed.success) {
    const [issue] = parsed.error.issues;
    throw new Error(`${String(issue?.path[0])} ${issue?.message}.`);
  }
  const { HOST, PORT, PUBLIC_URL, DATA_DIR } = parsed.data;
  return {
    ...parsed.data,
    DATA_DIR: path.resolve(DATA_DIR),
    PUBLIC_URL: PUBLIC_URL ?? localUrl(HOST, PORT),
  };
}

export function localUrl(host: string, port: number): string {
  if (host === "0.0.0.0" || host === "::") return `http://127.0.0.1:${port}`;
  return `http://${host.includes(":") ? `[${host}]` : host}:${port}`;
}

export function isLoopback(host: string): boolean {
  return /^(localhost|127(\.\d+){3}|\[?::1\]?)$/i.test(host);
}

/** True while no other machine can reach the server, directly or through a proxy. */
export function isPrivateToThisMachine(settings: Settings): boolean {
  return (
    isLoopback(settings.HOST) &&
    isLoopback(new URL(settings.PUBLIC_URL).hostname)
  );
}
