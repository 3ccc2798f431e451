import { expect, test } from "../support";
import { chromiumOptions } from "../support/browser";
import { logMiss, watchDialer } from "../support/caller";
import { phoneBankInvite, VOTER_NAME } from "../support/phone-bank-invite";

// A name other than localhost makes the loopback server an insecure origin, as on an office's Wi-Fi.
test.use({
  launchOptions: {
    ...chromiumOptions(),
    args: [
      "--host-resolver-rules=MAP office.test 127.0.0.1, MAP * ~NOTFOUND",
      "--no-proxy-server",
      "--disable-3d-apis",
    ],
  },
});

test("on plain HTTP and without WebGL, a volunteer joins and logs a call", async ({
  open,
  server,
}) => {
  const { url } = await phoneBankInvite(server);
  const page = await open(null, url.replace("127.0.0.1", "office.test"));
  expect(await page.evaluate(() => isSecureContext)).toBe(false);
  await page.getByLabel("Your name").fill("Cher");
  await page.getByRole("button", { name: "Join", exact: true }).click();
  await page.getByRole("button", { name: "Start calling" }).click();
  await expect(page.getByText(VOTER_NAME).first()).toBeVisible();

  const upload = page.waitForResponse(
    (reply) =>
      reply.url().endsWith("phone.next") &&
      reply.request().postData()!.includes("no_answer"),
  );
  await watchDialer(page);
  await logMiss(page);
  const { result } = await (await upload).json();
  expect(result.data.receipt).toMatchObject({
    accepted: [expect.any(String)],
    rejected: [],
  });
});
