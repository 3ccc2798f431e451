import { readFile } from "node:fs/promises";

import { joinByCode } from "@field/api/testing";

import { accessibilityFaults, DESKTOP, expect, test } from "../support";
import {
  choose,
  phoneBank,
  press,
  voterOnScreen,
  watchDialer,
} from "../support/caller";

const FIRST_NIGHT = "2030-03-05T18:05-06:00";
const CHICAGO = { timezoneId: "America/Chicago" };

test("a Spanish-speaking newcomer goes from a shift's link through practice and calls to the next shift, and the organizer sees it", async ({
  campaign,
  open,
  server,
}) => {
  server.setClock(FIRST_NIGHT);
  const bank = await phoneBank(
    campaign,
    ["Bea", "Cal", "Dee"].map((firstName) => ({ firstName })),
  );
  const organizer = await open(campaign.admin, "/team", {
    ...CHICAGO,
    viewport: DESKTOP,
  });
  await organizer.clock.setSystemTime(FIRST_NIGHT);
  await press(organizer, "New shift");
  await organizer.getByLabel("Shift name").fill("Noche de llamadas");
  await organizer.getByLabel("Date", { exact: true }).fill("03052030");
  await press(organizer, /^Repeats/);
  await choose(organizer, "Weekly, for 3 weeks");
  await press(organizer, "Save shift");
  const link = await organizer.getByTestId("invite-link").innerText();

  const ana = await open(null, link, { ...CHICAGO, locale: "es-MX" });
  const setClocks = (time: string) => {
    server.setClock(time);
    return ana.clock.setSystemTime(time);
  };
  await setClocks(FIRST_NIGHT);
  await watchDialer(ana);
  await expect(ana.getByText("Desde casa")).toBeVisible();
  await ana.getByLabel("Tu nombre").fill("Dra. Ana Ruiz");
  await press(ana, "Unirme");
  await press(ana, "Ahora no");
  await expect(ana.getByRole("heading", { name: "Hola, Ana" })).toBeVisible();

  const call = async (voter: string) => {
    await expect(voterOnScreen(ana)).toContainText(voter);
    await press(ana, /^Llamar \(/);
    await choose(ana, "No contestó");
    await press(ana, "Siguiente");
  };
  await press(ana, /^Hacer una llamada de práctica/);
  await call("Alex");
  await press(ana, "Empezar a llamar");
  await call("Bea");
  await call("Cal");
  await press(ana, "Terminar");

  const nextWeek = ana.getByRole("group", { name: /^Noche de llamadas, 12/ });
  await nextWeek.getByRole("button", { name: "Inscribirme" }).click();
  const saved = ana.waitForEvent("download");
  await nextWeek.getByRole("button", { name: "Agregar al calendario" }).click();
  expect(await readFile(await (await saved).path(), "utf8")).toContain(
    "DTSTART:20300312T230000Z",
  );
  await ana.getByLabel("Número de celular").fill("555");
  await press(ana, "Guardar mis datos");
  await expect(ana.getByText("con su código de área")).toBeVisible();
  expect(await accessibilityFaults(ana)).toEqual([]);
  await ana.getByLabel("Número de celular").fill("850 555 0142");
  await press(ana, "Guardar mis datos");
  expect(await bank.results()).toHaveLength(2);

  await expect(organizer.getByTestId("attendee")).toHaveText(/Ana Ruiz.*Came/);
  await press(organizer, "Close");
  await expect(organizer.getByTestId("member").first()).toContainText(
    /555-0142.*Spanish.*1 shift kept/,
  );
  await press(organizer, "Message 3");
  await choose(organizer, "Español");
  await expect(organizer.getByRole("textbox", { name: "Message" })).toHaveValue(
    /^Hola/,
  );
  expect(await accessibilityFaults(organizer)).toEqual([]);
  await press(organizer, "Text Dra. Ana Ruiz");
  await expect(organizer.getByText(/^Hola, Ana\. Soy/)).toContainText(link);

  await setClocks("2030-03-12T18:05-05:00");
  await ana.goto(link);
  await call("Example");
  await press(ana, "Terminar");
  await expect(ana.getByRole("button", { name: "Inscribirme" })).toBeVisible();
  await expect(ana.getByLabel("Número de celular")).toBeHidden();

  server.setClock("2030-03-13T12:00Z");
  await joinByCode(campaign, "Ana Ruiz", link);
  await organizer.reload();
  await expect(organizer.getByTestId("invite")).toContainText(
    "1started work1came back",
  );
  await press(organizer, "Merge");
  await press(organizer, "Merge for good");
  await expect(
    organizer.getByTestId("member").filter({ hasText: "Ana" }),
  ).toHaveText([/2 shifts kept/]);
});

test("a transparent photo gets a white background", async ({
  campaign,
  open,
}) => {
  const page = await open(campaign.admin, "/profile");
  const clear = await page.evaluate(() =>
    document.createElement("canvas").toDataURL(),
  );
  const chooser = page.waitForEvent("filechooser");
  await press(page, "Add photo");
  await (
    await chooser
  ).setFiles({
    name: "clear.png",
    mimeType: "image/png",
    buffer: Buffer.from(clear.split(",")[1], "base64"),
  });
  const pixel = await page
    .getByTestId("avatar")
    .locator("img")
    .evaluate(async (image: HTMLImageElement) => {
      await image.decode();
      const drawing = document.createElement("canvas").getContext("2d");
      drawing.drawImage(image, 0, 0);
      return [...drawing.getImageData(9, 9, 1, 1).data];
    });
  expect(pixel).toEqual([255, 255, 255, 255]);
});
