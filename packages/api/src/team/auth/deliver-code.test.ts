import { once } from "node:events";
import { text } from "node:stream/consumers";
import { SMTPServer } from "smtp-server";
import { afterAll, beforeAll, expect, test } from "vitest";

import { checkMail } from "../../platform/send-mail";
import { callerFor, startTestServer } from "../../testing";

const inbox = [];
const smtp = new SMTPServer({
  disabledCommands: ["STARTTLS"],
  allowInsecureAuth: true,
  disableReverseLookup: true,
  onAuth: ({ username, password }, _session, done) =>
    password === "p@ss"
      ? done(null, { user: username })
      : done(new Error("Wrong password")),
  onRcptTo: ({ address }, _session, done) =>
    done(address.startsWith("unknown") ? new Error("No such mailbox") : null),
  onData: async (stream, { envelope }, done) => {
    inbox.push({
      to: envelope.rcptTo.map(({ address }) => address),
      message: await text(stream),
    });
    done();
  },
});

let server;

beforeAll(async () => {
  await once(smtp.listen(0, "127.0.0.1"), "listening");
  const SMTP_URL = `smtp://mailer:p%40ss@127.0.0.1:${smtp.server.address().port}`;
  server = await startTestServer({
    environment: {
      SMTP_URL,
      MAIL_FROM: "Example <field@example.test>",
      LOG_LEVEL: "silent",
    },
  });
});
afterAll(() =>
  Promise.all([server.stop(), new Promise((done) => smtp.close(done))]),
);

test("with a mail server the code is mailed, not printed, and signs in", async () => {
  const [visitor, email] = [callerFor(server), "dana@example.test"];
  expect((await visitor.ok("GET", "/auth/options")).codeDelivery).toBe("mail");
  await visitor.ok("POST", "/auth/email-code", { email });
  expect(inbox).toEqual([
    {
      to: [email],
      message: expect.stringContaining("From: Example <field@example.test>"),
    },
  ]);
  expect(server.printed).toEqual([]);
  const [, code] = /Your sign-in code is (\d{6})/.exec(inbox[0].message);
  expect(
    (await visitor.request("POST", "/auth/verify", { email, code })).status,
  ).toBe(200);
});

test("the code is mailed in the language that it was asked for in", async () => {
  await fetch(`${server.url}/auth/email-code`, {
    method: "POST",
    headers: { "content-type": "application/json", "accept-language": "es-MX" },
    body: JSON.stringify({ email: "ana@example.test" }),
  });
  expect(inbox.pop().message).toMatch(/de acceso es \d{6}/);
});

test("mail that is refused is reported", async () => {
  expect(
    await callerFor(server).request("POST", "/auth/email-code", {
      email: "unknown@example.test",
    }),
  ).toMatchObject({
    status: 503,
    body: {
      message: "The code could not be sent. Check the address and try again.",
    },
  });
});

test("checking mail signs in, and sends only to an address that is given", async () => {
  const { settings } = server.services;
  const before = inbox.length;
  await checkMail(settings);
  await checkMail(settings, "operator@example.test");
  expect(inbox.slice(before)).toMatchObject([
    { to: ["operator@example.test"] },
  ]);
  await expect(checkMail(settings, "unknown@example.test")).rejects.toThrow(
    "No such mailbox",
  );
  const SMTP_URL = settings.SMTP_URL.replace("p%40ss", "wrong");
  await expect(checkMail({ ...settings, SMTP_URL })).rejects.toThrow(
    "Wrong password",
  );
});
