import { once } from "node:events";
import { text } from "node:stream/consumers";
import { SMTPServer } from "smtp-server";
import { expect, onTestFinished, test } from "vitest";

import { startTestServer, weeklyShift } from "../../testing";
import { shiftMailChore } from "./reminders";

test("a reminder is mailed once, the day before, in its reader's language, and a cancellation at once", async () => {
  const inbox = [];
  let isBusy = false;
  const smtp = new SMTPServer({
    disabledCommands: ["STARTTLS", "AUTH"],
    disableReverseLookup: true,
    onRcptTo: (_to, _session, done) =>
      done(
        isBusy
          ? Object.assign(new Error("Later"), { responseCode: 451 })
          : null,
      ),
    onData: async (stream, { envelope }, done) => {
      inbox.push([envelope.rcptTo[0].address, await text(stream)]);
      done();
    },
  });
  await once(smtp.listen(0, "127.0.0.1"), "listening");
  const server = await startTestServer({
    runsChores: false,
    environment: {
      SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}`,
      LOG_LEVEL: "silent",
    },
  });
  onTestFinished(() => server.stop().then(() => smtp.close()));
  const mailAt = async (time) => {
    server.setClock(time);
    await Promise.all([1, 2].map(() => shiftMailChore.run(server.services)));
    const byAddress = Object.fromEntries(inbox);
    expect(inbox.splice(0)).toHaveLength(Object.keys(byAddress).length);
    return byAddress;
  };

  const { id, code, admin, bank, join } = await weeklyShift({}, server);
  const [ana, ben] = [await bank.addCaller("Ana"), await join("Ben")];
  await join("Cy, who gave no address");
  await ana.ok("PATCH", "/me/contact", { email: "ana@example.test" });
  await ben.ok("PATCH", "/me/contact", { email: "ben@example.test" });
  await fetch(`${server.url}/me/shifts/${id}`, {
    method: "PUT",
    headers: { ...ana.headers, "accept-language": "es-MX" },
  });

  expect(await mailAt("2030-03-04T17:00-06:00")).toEqual({});
  isBusy = true;
  expect(await mailAt("2030-03-04T18:05-06:00")).toEqual({});
  isBusy = false;
  const reminders = await mailAt("2030-03-04T18:10-06:00");
  expect(reminders).toEqual({
    "ana@example.test": expect.stringMatching(
      /Recordatorio: Call night.*martes, 5 de marzo/s,
    ),
    "ben@example.test": expect.stringMatching(
      /Reminder: Call night.*Tuesday, March 5\D+6:00/s,
    ),
  });
  expect(reminders["ben@example.test"].replaceAll("=\r\n", "")).toContain(code);
  expect(await mailAt("2030-03-05T09:00-06:00")).toEqual({});

  await admin.ok("DELETE", `/shifts/${id}`);
  expect(
    (await mailAt("2030-03-05T09:05-06:00"))["ben@example.test"],
  ).toContain("Canceled: Call night");
  expect(await mailAt("2030-03-05T09:10-06:00")).toEqual({});
});
