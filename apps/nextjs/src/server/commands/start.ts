import inspector from "node:inspector";

import { firstRunLink, logFailure } from "@field/api";
import type { Settings } from "@field/env";

import { startServer } from "../start-server";
import { startWatchdog } from "../watchdog";

/** Serves until the process is told to stop. */
export async function start(
  settings: Settings,
  { demo }: { demo?: boolean },
): Promise<void> {
  const server = await startServer(settings, { inMemory: demo ?? false });
  // Node would print the whole error, with a failed query's values.
  process.on("uncaughtException", (error, origin) => {
    logFailure(server.services.log, error, { origin });
    process.exit(1);
  });
  // A debugger's breakpoint would look like a freeze.
  if (!inspector.url()) startWatchdog();
  const link = await firstRunLink(server.services);
  console.log(`Campaign Field is ready at ${settings.PUBLIC_URL}/app/`);
  if (link)
    console.log(
      `New here? This link opens a sample campaign, once, with no form to fill:\n\n  ${link}\n`,
    );
  if (demo) console.log("This is a demo: everything is lost when it stops.");
  // A terminal's Ctrl-C reaches us twice when a script passes it on, so the handlers stay.
  await new Promise((resolve) =>
    process.on("SIGINT", resolve).on("SIGTERM", resolve),
  );
  await server.stop();
}
